import { useRef } from 'react';
import type { MapPress } from '../../core/map/scene';
import { SplitLayout } from '../../ui/SplitLayout';
import type { MapPanelHandle } from '../widgets/map/mapPanelProps';
import { ShapeWarnings } from '../widgets/ShapeWarnings';
import { showError } from '../widgets/showError';
import { CrosshairControls } from './CrosshairControls';
import { DraftMap } from './DraftMap';
import { DraftTotals } from './DraftTotals';
import { PointControls } from './PointControls';
import type { EditSession } from './useEditSession';

interface MapTabProps {
  session: EditSession;
  onTypeCoordinates: (index: number) => void;
}

export function MapTab({ session, onTypeCoordinates }: MapTabProps) {
  const { draft, selection, tool } = session;
  const { breakdown } = session.measurement;
  const mapRef = useRef<MapPanelHandle>(null);

  function selectOrInsert({ hit }: MapPress) {
    const anchor = hit?.type === 'midpoint' ? draft.vertices[hit.vertexIndex] : undefined;
    if (anchor) session.insertPoint(anchor, 'after');
    else if (draft.kind !== 'point') session.selectIndex(hit?.vertexIndex ?? null);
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

  // The controls scroll with the totals, because with large text they alone can fill the panel.
  return (
    <SplitLayout
      map={<DraftMap ref={mapRef} session={session} onPress={handlePress} />}
      maxPanelHeight="55%"
    >
      <DraftTotals session={session} />
      {tool === 'select' ? (
        <>
          <ShapeWarnings problems={breakdown} />
          <PointControls session={session} mapRef={mapRef} onTypeCoordinates={onTypeCoordinates} />
        </>
      ) : (
        <CrosshairControls session={session} onPressAtCrosshair={pressAtCrosshair} />
      )}
    </SplitLayout>
  );
}
