import { useMemo, type Ref } from 'react';
import { listCrossingMarkers } from '../../core/map/itemMarkers';
import type { MapShape } from '../../core/map/scene';
import { getLeadingVertices } from '../../core/recording/target';
import type { RecordingSnapshot } from '../../services/recorder/recorderState';
import { AccuracyPill } from '../widgets/location/AccuracyPill';
import { MapPanel } from '../widgets/map/MapPanel';
import type { MapPanelHandle } from '../widgets/map/mapPanelProps';
import type { ShapeProblems } from '../widgets/ShapeWarnings';
import { useSettings } from '../widgets/useSettings';
import type { RecorderStatus } from './recorderStatus';
import type { Drawing } from './useDrawing';
import { WalkNotice } from './WalkNotice';

function createShapes(recording: RecordingSnapshot, showsCorners: boolean): MapShape[] {
  const { itemId, kind, color, vertices, closure, target } = recording;
  const shapes: MapShape[] = [];
  if (target) {
    const otherVertices = target.vertices.slice(getLeadingVertices(target).length);
    shapes.push({ id: 'target', kind, color, vertices: otherVertices });
  }
  if (closure) {
    const overshoot = vertices.slice(closure.vertexCount - 1);
    shapes.push({ id: 'overshoot', kind: 'path', color, vertices: overshoot, lineStyle: 'thin' });
  }
  shapes.push({
    id: itemId,
    kind,
    color,
    vertices: closure ? vertices.slice(closure.startIndex, closure.vertexCount) : vertices,
    showsVertices: showsCorners,
    showsSideLengths: showsCorners,
  });
  return shapes;
}

interface RecorderMapProps extends RecorderStatus {
  mapRef: Ref<MapPanelHandle>;
  drawing: Drawing;
  problems: ShapeProblems | null;
}

export function RecorderMap({ mapRef, drawing, problems, ...status }: RecorderMapProps) {
  const { recording, liveFix } = status;
  const { autoTrack } = useSettings();
  const { isActive: isDrawing, referenceShapes } = drawing;
  const isLastPointManual = (recording.vertices.at(-1)?.source ?? 'gps') !== 'gps';
  const showsCorners = !autoTrack || isDrawing || isLastPointManual;
  const followsUser = liveFix.fix !== null && !isLastPointManual;
  const userFocus = recording.kind === 'area' ? 'walk' : 'user';

  const shapes = useMemo(
    () => [...(isDrawing ? referenceShapes : []), ...createShapes(recording, showsCorners)],
    [recording, showsCorners, isDrawing, referenceShapes],
  );
  const markers = useMemo(() => listCrossingMarkers(problems?.crossings ?? []), [problems]);

  return (
    <MapPanel
      ref={mapRef}
      shapes={shapes}
      markers={markers}
      userLocation={liveFix.fix}
      focus={followsUser ? userFocus : 'shapes'}
      hasCrosshair={isDrawing}
      onPress={isDrawing ? drawing.addPress : undefined}
    >
      <AccuracyPill {...liveFix} />
      <WalkNotice {...status} />
    </MapPanel>
  );
}
