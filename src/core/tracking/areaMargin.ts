import type { Vertex } from '../items/model';
import type { Steps } from '../steps';
import { createRunningMargin } from './runningMargin';

const STEP_VERTEX_COUNT = 5000;

/** The 95% margin of the area that `vertices` enclose, or null if none of them is from GPS. */
export function* getAreaMarginInSteps(vertices: readonly Vertex[]): Steps<number | null> {
  if (!vertices.some((vertex) => vertex.source === 'gps')) return null;
  const margin = createRunningMargin();
  for (let index = 0; index < vertices.length; index += STEP_VERTEX_COUNT) {
    if (index > 0) yield;
    vertices.slice(index, index + STEP_VERTEX_COUNT).forEach(margin.append);
  }
  return margin.getMarginM2();
}
