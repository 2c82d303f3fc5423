import type { Vertex } from '../items/model';
import { createRunningMargin } from './runningMargin';

/** The 95% margin of the area that `vertices` enclose, or null if none of them is from GPS. */
export function getAreaMarginM2(vertices: readonly Vertex[]): number | null {
  if (!vertices.some((vertex) => vertex.source === 'gps')) return null;
  return createRunningMargin(vertices).getMarginM2();
}
