import { useMemo } from 'react';
import { listCrossingMarkers } from '../../core/map/itemMarkers';
import type { MapShape } from '../../core/map/scene';
import { MapPanel } from '../widgets/map/MapPanel';
import type { MapPanelProps } from '../widgets/map/mapPanelProps';
import type { EditSession } from './useEditSession';
import { useVertexDrag } from './useVertexDrag';

interface DraftMapProps extends Pick<MapPanelProps, 'ref' | 'onPress'> {
  session: EditSession;
}

export function DraftMap({ session, ...mapProps }: DraftMapProps) {
  const { kind, color, vertices } = session.draft;
  const { referenceShapes } = session.snapping;
  const { breakdown } = session.measurement;
  const isSelecting = session.tool === 'select';
  const { step: dragStep, handle: dragHandle } = useVertexDrag(session);

  const movedVertex = session.tool === 'move' ? session.selection?.vertex : undefined;
  const markers = useMemo(() => {
    const markers = listCrossingMarkers(breakdown?.crossings ?? []);
    if (movedVertex) markers.push({ id: 'moved', kind: 'target', position: movedVertex });
    return markers;
  }, [breakdown, movedVertex]);

  const shapes = useMemo(() => {
    const shape: MapShape = {
      id: 'draft',
      kind,
      color,
      vertices: dragStep?.vertices ?? vertices,
      showsVertices: true,
      showsMidpoints: isSelecting,
      showsSideLengths: true,
    };
    return [...referenceShapes, shape];
  }, [referenceShapes, kind, color, vertices, dragStep, isSelecting]);

  return (
    <MapPanel
      {...mapProps}
      shapes={shapes}
      markers={markers}
      dragHandle={dragHandle}
      hasCrosshair={!isSelecting}
    />
  );
}
