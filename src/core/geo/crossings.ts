import { runSteps } from '../steps';
import { overlayRings } from './overlay/overlayRings';
import type { Position } from './position';

export const CROSSING_WARNING = 'area may be inaccurate: edges cross';

/** Where the closed `ring` crosses itself, in O(n log n). Edges that only touch do not cross. */
export function findCrossings(ring: readonly Position[]): Position[] {
  return runSteps(overlayRings([ring])).crossings;
}
