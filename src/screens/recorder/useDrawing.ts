import { useState } from 'react';
import type { MapPress } from '../../core/map/scene';
import { createManualPoint } from '../../core/recording/placedPoint';
import type { RecordingSnapshot } from '../../services/recorder/recorderState';
import { showToast } from '../../ui/toast';
import { useServices } from '../servicesContext';
import { showError } from '../widgets/showError';
import { useSnapping } from '../widgets/useSnapping';

export type Drawing = ReturnType<typeof useDrawing>;

/** Drawing is a mode, so that a stray touch on the map during a walk adds nothing. */
export function useDrawing(recording: RecordingSnapshot, isPaused: boolean) {
  const { recorder } = useServices();
  const [isOn, setIsOn] = useState(false);
  const { snapPointer, referenceShapes } = useSnapping({ near: recording.vertices[0] ?? null });

  function addPress(press: MapPress): void {
    const { kind, itemId, missingPointCount } = recording;
    // Tapping the first corner again is how other tools close a shape; here it would add a sliver.
    const isOnFirstCorner = press.hit?.shapeId === itemId && press.hit.vertexIndex === 0;
    if (kind === 'area' && missingPointCount === 0 && isOnFirstCorner) {
      showToast('The outline closes by itself. Tap Finish to save it.');
      return;
    }
    snapPointer(press)
      .then((position) => recorder.addPoint(createManualPoint(position, 'map')))
      .catch(showError);
  }

  return { isActive: isOn && !isPaused, setIsOn, addPress, referenceShapes };
}
