import { getDistanceM } from '../geo/distance';
import type { Position } from '../geo/position';
import type { Vertex } from '../items/model';

const START_RADIUS_M = 10;

/** For a ring of tapped GPS corners, where no vertex follows the user back to the first one. */
export function hasReturnedToStart(ring: readonly Vertex[], user: Position): boolean {
  const [first, last] = [ring[0], ring.at(-1)];
  if (ring.length < 3 || first?.source !== 'gps' || last?.source !== 'gps') return false;
  return getDistanceM(first, user) < Math.min(START_RADIUS_M, getDistanceM(first, last) / 3);
}
