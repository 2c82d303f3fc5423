import { getSegmentDistanceM, type PlanePoint } from '../geo/localPlane';
import { forEachEdge } from '../geo/ring';

export type Segment = readonly [start: PlanePoint, end: PlanePoint];

/** A line that passes this close to a corner or an edge touches it. */
export const TOUCH_DISTANCE_M = 0.005;

export function getPlaneDistanceM(a: PlanePoint, b: PlanePoint): number {
  return Math.hypot(b.x - a.x, b.y - a.y);
}

export function getPointAlong([start, end]: Segment, fraction: number): PlanePoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** The pairs of consecutive elements of an open line. */
export function toSegments<T>(line: readonly T[]): [start: T, end: T][] {
  return line.flatMap((start, index) =>
    line.slice(index + 1, index + 2).map((end): [T, T] => [start, end]),
  );
}

/** Positive where `point` is left of the infinite line through the segment. */
function getSide([start, end]: Segment, point: PlanePoint): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

export function isTouching(point: PlanePoint, segment: Segment): boolean {
  return getSegmentDistanceM(point, segment[0], segment[1]) <= TOUCH_DISTANCE_M;
}

/** The fraction of `edge` at which `segment` crosses it or ends on it, or null if it does not. */
export function findIntersection(edge: Segment, segment: Segment): number | null {
  const startSide = getSide(segment, edge[0]);
  const endSide = getSide(segment, edge[1]);
  if (startSide > 0 === endSide > 0) return null;
  const fraction = startSide / (startSide - endSide);
  return isTouching(getPointAlong(edge, fraction), segment) ? fraction : null;
}

export function locatePoint(
  point: PlanePoint,
  rings: readonly (readonly PlanePoint[])[],
): 'inside' | 'outside' | 'boundary' {
  let isInside = false;
  let isOnBoundary = false;
  const [minY, maxY] = [point.y - TOUCH_DISTANCE_M, point.y + TOUCH_DISTANCE_M];
  for (const ring of rings) {
    forEachEdge(ring, (start, end) => {
      if ((start.y < minY && end.y < minY) || (start.y > maxY && end.y > maxY)) return;
      if (isTouching(point, [start, end])) isOnBoundary = true;
      const spansPoint = start.y > point.y !== end.y > point.y;
      const isRightOfPoint = getSide([start, end], point) > 0 === end.y > start.y;
      if (spansPoint && isRightOfPoint) isInside = !isInside;
    });
  }
  if (isOnBoundary) return 'boundary';
  return isInside ? 'inside' : 'outside';
}
