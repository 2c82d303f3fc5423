import { useEffect, useState } from 'react';
import type { Vertex } from '../../core/items/model';
import { hasReturnedToStart } from '../../core/recording/returnToStart';
import type { Fix } from '../../core/tracking/fix';
import type { RecordingSnapshot } from '../../services/recorder/recorderState';
import { useServices } from '../servicesContext';
import { useSettings } from '../widgets/useSettings';

/** The recorder sees fixes only under auto-track; otherwise the screen watches for the return. */
export function useIsLoopClosed(recording: RecordingSnapshot, fix: Fix | null): boolean {
  const { kind, vertices, closure, addedCount } = recording;
  const { device } = useServices();
  const { autoTrack } = useSettings();
  // Remembered per corner, so that drift at the edge of the radius does not vibrate again.
  const [returnedAfter, setReturnedAfter] = useState<Vertex>();
  const lastVertex = vertices.at(-1);
  // An outline that is being extended starts out closed, which is no reason to offer Finish.
  const canClose = kind === 'area' && addedCount > 0;
  const isClosed = canClose && (closure !== null || returnedAfter === lastVertex);

  if (canClose && !isClosed && !autoTrack && fix && hasReturnedToStart(vertices, fix)) {
    setReturnedAfter(lastVertex);
  }
  useEffect(() => {
    if (returnedAfter) device.vibrate('alert');
  }, [device, returnedAfter]);

  return isClosed;
}
