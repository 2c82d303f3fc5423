import Crosshair from 'lucide-react-native/icons/crosshair';
import Undo from 'lucide-react-native/icons/undo-2';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { LoadedItem } from '../../core/items/model';
import type { MapPress, MapShape } from '../../core/map/scene';
import { createPieceDrafts, getPieceColor } from '../../core/splitting/derivedDrafts';
import { splitAreaInSteps } from '../../core/splitting/splitArea';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SplitLayout } from '../../ui/SplitLayout';
import { layout, Row } from '../../ui/Stack';
import { showToast } from '../../ui/toast';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { MapPanel } from '../widgets/map/MapPanel';
import type { MapPanelHandle } from '../widgets/map/mapPanelProps';
import { useAction } from '../widgets/useAction';
import { useDeferredResult } from '../widgets/useDeferredResult';
import { useSketch } from '../widgets/useSketch';
import { useSnapping } from '../widgets/useSnapping';
import { SplitSummary } from './SplitSummary';

/** Lines have a white casing in both themes. */
const CUT_LINE_COLOR = '#000000';

export function SplitEditor({ item, vertices }: LoadedItem) {
  const { items } = useServices();
  const navigation = useAppNavigation();
  const mapRef = useRef<MapPanelHandle>(null);
  const { snapPointer, referenceShapes } = useSnapping({ near: vertices[0] ?? null });
  const sketch = useSketch(snapPointer);
  const line = sketch.positions;
  const [selectedIndex, setSelectedIndex] = useState(0);

  const computeSplit = useCallback(
    () => splitAreaInSteps({ vertices, areaM2: item.areaM2 ?? 0 }, line),
    [vertices, item.areaM2, line],
  );
  const { result: split, isPending } = useDeferredResult(
    line.length < 2 ? null : computeSplit,
    vertices.length,
  );
  const pieces = split?.pieces.length && !isPending ? split.pieces : null;

  const shapes = useMemo((): MapShape[] => {
    const areaShapes = pieces?.map((piece, index): MapShape => ({
      id: `piece-${index}`,
      kind: 'area',
      color: getPieceColor(index),
      vertices: piece.vertices,
    })) ?? [{ id: 'whole', kind: 'area', color: item.color, vertices }];
    return [
      ...referenceShapes.filter(({ id }) => id !== item.id),
      ...areaShapes.map((shape) => ({ ...shape, showsSideLengths: true })),
      {
        id: 'cut',
        kind: 'path',
        color: CUT_LINE_COLOR,
        vertices: line.map((position) => ({ ...position, part: 0 })),
        lineStyle: 'dashed',
        showsVertices: true,
      },
    ];
  }, [referenceShapes, pieces, item, vertices, line]);

  const savePieces = useAction(async () => {
    if (!pieces) return;
    await items.createItems(createPieceDrafts(item, pieces));
    if (navigation.isFocused()) navigation.popToTop();
    showToast(`${pieces.length} parts saved. The original is kept.`, 'success');
  });

  function handlePress(press: MapPress) {
    setSelectedIndex(press.hit?.vertexIndex ?? line.length);
    if (!press.hit) sketch.addPoint(press);
  }

  function addPointAtCrosshair() {
    const press = mapRef.current?.getCenterPress();
    if (press) handlePress({ ...press, hit: null });
  }

  return (
    <Screen
      title="Split"
      isFullWidth
      actions={
        <IconButton
          icon={Undo}
          label="Undo last point"
          disabled={line.length === 0}
          onPress={sketch.removeLastPoint}
        />
      }
    >
      <SplitLayout
        map={
          <MapPanel
            ref={mapRef}
            shapes={shapes}
            hasCrosshair
            dragHandle={sketch.createDragHandle(Math.min(selectedIndex, line.length - 1))}
            onPress={handlePress}
          />
        }
        footer={
          <Row wraps>
            <Button
              variant="tonal"
              icon={Crosshair}
              label="Add here"
              onPress={addPointAtCrosshair}
              style={layout.grow}
            />
            <Button
              variant="primary"
              label="Save parts"
              disabled={!pieces}
              isBusy={savePieces.isBusy}
              onPress={() => savePieces.run()}
              style={layout.grow}
            />
          </Row>
        }
      >
        <SplitSummary split={split} isPending={isPending} totalAreaM2={item.areaM2 ?? 0} />
      </SplitLayout>
    </Screen>
  );
}
