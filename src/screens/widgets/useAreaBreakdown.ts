import { useMemo } from 'react';
import type { AreaBreakdown } from '../../core/items/areaBreakdown';
import { getAreaBreakdownInSteps } from '../../core/items/areaBreakdown';
import type { Vertex } from '../../core/items/model';
import { useDeferredResult } from './useDeferredResult';

/** The crossings and holes of an area. Null without `vertices`, and until the first result. */
export function useAreaBreakdown(vertices: readonly Vertex[] | null): AreaBreakdown | null {
  const measure = useMemo(() => vertices && (() => getAreaBreakdownInSteps(vertices)), [vertices]);
  return useDeferredResult(measure, vertices?.length ?? 0).result;
}
