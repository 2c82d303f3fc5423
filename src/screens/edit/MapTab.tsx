import { useMemo, useRef } from 'react';
import { listCrossingMarkers } from '../../core/map/itemMarkers';
import type { MapPress, MapShape } from '../../core/map/scene';
import { SplitLayout } from '../../ui/SplitLayout';
import { MapPanel } from '../widgets/map/MapPanel';
import type { MapPanelHandle } from '../widgets/map/mapPanelProps';
import { showError } from '../widgets/showError';
import { CrosshairControls } from './CrosshairControls';
import { PointControls } from './PointControls';
import { ShapeTotals } from './ShapeTotals';
import { ShapeWarnings } from './ShapeWarnings';
import type { EditSession } from './useEditSession';
import type { DraftMeasurement } from './useMeasurement';
import { useVertexDrag } from './useVertexDrag';

interface MapTabProps {
  session: EditSession;
  measurement: DraftMeasurement;
  onTypeCoordinates: (index: number) => void;
}

export function MapTab({ session, measurement, onTypeCoordinates }: MapTabProps) {
  const { draft, selection, tool } = session;
  const { kind, color, vertices } = draft;
  const { referenceShapes } = session.snapping;
  const { totals, breakdown, isPending } = measurement;
  const mapRef = useRef<MapPanelHandle>(null);
  const { step: dragStep, handle: dragHandle } = useVertexDrag(session, totals);

  const shapes = useMemo(() => {
    const shape: MapShape = {
      id: 'draft',
      kind,
      color,
      vertices: dragStep?.vertices ?? vertices,
      showsVertices: true,
      showsMidpoints: tool === 'select',
      showsSideLengths: true,
    };
    return [...referenceShapes, shape];
  }, [referenceShapes, kind, color, vertices, dragStep, tool]);

  const markers = useMemo(() => listCrossingMarkers(breakdown?.crossings ?? []), [breakdown]);

  function selectOrInsert({ hit }: MapPress) {
    const anchor = hit?.type === 'midpoint' ? vertices[hit.vertexIndex] : undefined;
    if (anchor) session.insertPoint(anchor, 'after');
    else if (kind !== 'point') session.selectIndex(hit?.vertexIndex ?? null);
  }

  function handlePress(press: MapPress) {
    if (tool === 'select') return selectOrInsert(press);
    if (tool === 'exclusion') return session.sketch.addPoint(press);
    if (selection) session.movePointToPointer(selection.vertex, press).catch(showError);
    session.closeTool();
  }

  function pressAtCrosshair() {
    const press = mapRef.current?.getCenterPress();
    if (press) handlePress(press);
  }

  function getExcludedM2(): number | null {
    // Shown from the start of a drawing, so that the map does not resize between its points.
    if (!breakdown?.holes.length) return tool === 'exclusion' ? 0 : null;
    const isDraggingHole = dragStep && selection?.vertex.part !== 0;
    return isDraggingHole
      ? breakdown.grossM2 - (dragStep.totals.areaM2 ?? 0)
      : breakdown.excludedM2;
  }

  return (
    <SplitLayout
      map={
        <MapPanel
          ref={mapRef}
          shapes={shapes}
          markers={markers}
          dragHandle={dragHandle}
          hasCrosshair={tool !== 'select'}
          onPress={handlePress}
        />
      }
      footer={
        tool === 'select' ? (
          <PointControls
            session={session}
            breakdown={breakdown}
            mapRef={mapRef}
            onTypeCoordinates={onTypeCoordinates}
          />
        ) : (
          <CrosshairControls session={session} onPressAtCrosshair={pressAtCrosshair} />
        )
      }
    >
      <ShapeTotals
        kind={kind}
        totals={dragStep?.totals ?? totals}
        excludedM2={getExcludedM2()}
        isPending={isPending}
      />
      {breakdown && tool === 'select' && <ShapeWarnings breakdown={breakdown} />}
    </SplitLayout>
  );
}
