import { createLocalPlane, type PlanePoint } from '../geo/localPlane';
import type { Position } from '../geo/position';
import { findIntersection, getPointAlong } from '../splitting/planeGeometry';

/** The search is quadratic. Longer rings come from walks, whose small loops fill well enough. */
const MAX_RING_LENGTH = 24;

/** The first point at which the edge from the end of `trail` to `end` crosses `trail`. */
function findFirstCrossing(trail: readonly PlanePoint[], end: PlanePoint) {
  const edge = [trail.at(-1) ?? end, end] as const;
  const crossings = trail.slice(0, -2).flatMap((start, index) => {
    const fraction = findIntersection(edge, [start, trail[index + 1] ?? start]);
    return fraction !== null && fraction > 0 && fraction < 1 ? { index, fraction } : [];
  });
  const [first] = crossings.sort((a, b) => a.fraction - b.fraction);
  return first && { index: first.index, point: getPointAlong(edge, first.fraction) };
}

/**
 * Cuts a closed ring into closed rings that do not cross themselves. maplibre-gl would leave a
 * bow-tie unfilled, or fill ground outside it.
 */
export function splitIntoLobes(ring: Position[]): Position[][] {
  if (!ring[0] || ring.length > MAX_RING_LENGTH) return [ring];
  const { toPlane, toPosition } = createLocalPlane(ring[0]);
  const lobes: PlanePoint[][] = [];
  const trail: PlanePoint[] = [];
  for (const end of ring.map(toPlane)) {
    for (let hit = findFirstCrossing(trail, end); hit; hit = findFirstCrossing(trail, end)) {
      lobes.push([hit.point, ...trail.splice(hit.index + 1), hit.point]);
      trail.push(hit.point);
    }
    trail.push(end);
  }
  return lobes.length > 0 ? [...lobes, trail].map((lobe) => lobe.map(toPosition)) : [ring];
}
