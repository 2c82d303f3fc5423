import { useCallback } from 'react';
import type { LoadedItem, Vertex } from '../../core/items/model';
import { measureGeometryInSteps, type Measurement } from '../../core/items/summarize';
import { useDeferredResult } from '../widgets/useDeferredResult';

interface DraftMeasurement extends Measurement {
  /** True while the figures are still those from before the last change. */
  isPending: boolean;
}

export function useMeasurement(
  original: LoadedItem,
  vertices: readonly Vertex[],
): DraftMeasurement {
  const { item } = original;
  const measure = useCallback(
    () => measureGeometryInSteps(item.kind, vertices),
    [item.kind, vertices],
  );
  // The stored totals say all there is about an unchanged shape without holes or crossings.
  const isStored = vertices === original.vertices && !item.hasCrossing && item.preview.length === 1;
  const { result, isPending } = useDeferredResult(isStored ? null : measure, vertices.length);
  return { totals: item, breakdown: null, ...result, isPending };
}
