import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Position } from '../../../core/geo/position';
import { drawGrid } from '../../../core/map/drawGrid';
import { addSelection, drawUserLocation } from '../../../core/map/drawPointers';
import { drawShapes } from '../../../core/map/drawShapes';
import { collectFeatures } from '../../../core/map/features';
import { layOutLabels } from '../../../core/map/labels';
import { WORLD_OUTLINE_MAX_ZOOM } from '../../../core/map/overlayLayers';
import type { MapScene } from '../../../core/map/scene';
import type { Viewport } from '../../../core/map/viewport';
import { COMPACT_FONT_SCALE } from '../../../ui/theme';
import { showError } from '../showError';
import { useSettings } from '../useSettings';

const NO_FEATURES = collectFeatures([]);

function useWorldOutline(isShown: boolean) {
  const [outline, setOutline] = useState(NO_FEATURES);
  useEffect(() => {
    if (!isShown) return;
    import('../../../core/map/worldOutline').then(
      (module) => setOutline(module.WORLD_OUTLINE),
      showError,
    );
  }, [isShown]);
  return isShown ? outline : NO_FEATURES;
}

/** Each overlay keeps its identity until its own inputs change, so the renderer can skip it. */
export function useMapDrawing(
  { shapes, markers, userLocation }: MapScene,
  viewport: Viewport,
  { selection, showsBackdrop }: { selection: Position | null; showsBackdrop: boolean },
) {
  const { units } = useSettings();
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
  const { features, handles, sides } = useMemo(
    () => drawShapes(shapes, viewport),
    [shapes, viewport],
  );
  const shapeData = useMemo(() => addSelection(features, selection), [features, selection]);
  const user = useMemo(() => drawUserLocation(userLocation), [userLocation]);
  const grid = useMemo(
    () => (showsBackdrop ? drawGrid(viewport) : NO_FEATURES),
    [showsBackdrop, viewport],
  );
  const world = useWorldOutline(showsBackdrop && viewport.zoom < WORLD_OUTLINE_MAX_ZOOM);

  return {
    handles,
    overlayData: useMemo(
      () => ({ world, grid, shapes: shapeData, user }),
      [world, grid, shapeData, user],
    ),
    labels: useMemo(
      () => layOutLabels({ markers, sides }, viewport, { units, fontScale }),
      [markers, sides, viewport, units, fontScale],
    ),
  };
}
