import { measureSimpleRing } from '../geo/edgeSums';
import type { Position } from '../geo/position';
import { getLonDeltaDeg } from '../geo/unwrap';
import { getAccuracyM } from './fixQuality';

export const MAX_KNOT_POINT_COUNT = 12;
const MAX_KNOT_AREA_M2 = 40;

/**
 * Drift around a stop can tie a small loop into an outline. Returns how many of the last `points`
 * form such a loop with the edge to `next`: one that is too small for GPS to resolve.
 */
export function countKnotPoints(
  points: readonly Position[],
  next: Position & { accuracyM: number | null },
): number {
  const last = points.at(-1);
  for (let count = MAX_KNOT_POINT_COUNT; count >= 2; count--) {
    const start = points[points.length - count - 1];
    const end = points[points.length - count];
    if (!last || !start || !end) continue;
    if (!isSeparating(start, end, last, next) || !isSeparating(last, next, start, end)) continue;
    const maxAreaM2 = Math.min(MAX_KNOT_AREA_M2, getAccuracyM(next) ** 2);
    if (measureSimpleRing(points.slice(-count)).areaM2 < maxAreaM2) return count;
  }
  return 0;
}

/** True when `a` and `b` lie on opposite sides of the line through `start` and `end`. */
function isSeparating(start: Position, end: Position, a: Position, b: Position): boolean {
  return getSide(start, end, a) * getSide(start, end, b) < 0;
}

function getSide(start: Position, end: Position, point: Position): number {
  return (
    getLonDeltaDeg(start.lon, end.lon) * (point.lat - start.lat) -
    getLonDeltaDeg(start.lon, point.lon) * (end.lat - start.lat)
  );
}
