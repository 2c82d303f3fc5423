import { getBounds } from '../geo/bounds';
import { getDistanceM } from '../geo/distance';
import { sumEdges } from '../geo/edgeSums';
import { getAreaMarginInSteps } from '../tracking/areaMargin';
import { runSteps, type Steps } from '../steps';
import { getAreaBreakdownInSteps, type AreaBreakdown } from './areaBreakdown';
import type { GeometrySummary, ItemKind, Totals, Vertex } from './model';
import { splitIntoParts } from './parts';
import { createPreview } from './preview';

export interface Measurement {
  totals: Totals;
  /** Null unless the Item is an area. */
  breakdown: AreaBreakdown | null;
}

export function* measureGeometryInSteps(
  kind: ItemKind,
  vertices: readonly Vertex[],
): Steps<Measurement> {
  const parts = splitIntoParts(vertices);
  if (kind !== 'area') {
    const lengthM = parts.reduce((sumM, part) => sumM + sumEdges(part).lengthM, 0);
    return { totals: { areaM2: null, lengthM, perimeterM: null }, breakdown: null };
  }

  const [outline = []] = parts;
  const [first, last] = [outline[0], outline.at(-1)];
  const { lengthM } = sumEdges(outline);
  const perimeterM = lengthM + (first && last ? getDistanceM(last, first) : 0);
  yield;
  const breakdown = yield* getAreaBreakdownInSteps(vertices);
  return { totals: { areaM2: breakdown.netM2, lengthM, perimeterM }, breakdown };
}

export function* summarizeGeometryInSteps(
  kind: ItemKind,
  vertices: readonly Vertex[],
): Steps<GeometrySummary> {
  const { totals, breakdown } = yield* measureGeometryInSteps(kind, vertices);
  yield;
  const areaMarginM2 = kind === 'area' ? yield* getAreaMarginInSteps(vertices) : null;
  yield;
  return {
    ...totals,
    vertexCount: vertices.length,
    areaMarginM2,
    hasCrossing: breakdown !== null && breakdown.crossings.length > 0,
    bounds: getBounds(vertices),
    preview: createPreview(splitIntoParts(vertices)),
  };
}

export function measureGeometry(kind: ItemKind, vertices: readonly Vertex[]): Measurement {
  return runSteps(measureGeometryInSteps(kind, vertices));
}

export function summarizeGeometry(kind: ItemKind, vertices: readonly Vertex[]): GeometrySummary {
  return runSteps(summarizeGeometryInSteps(kind, vertices));
}
