import { getBounds, getBoundsDiagonalM } from '../geo/bounds';
import type { Position } from '../geo/position';
import { simplifyPositions } from '../geo/simplify';

/** Up to this count, every vertex is a corner. */
const MAX_UNSIMPLIFIED_COUNT = 30;
const MAX_MAIN_CORNER_COUNT = 20;
/** A smaller deviation from a straight side is GPS drift, or too small to see on a plan. */
const MIN_TOLERANCE_M = 3;
const TOLERANCE_DIAGONAL_FRACTION = 0.012;

/** The vertices at which one ring or segment visibly turns, in their order. */
export function findMainCorners<T extends Position>(part: readonly T[], isRing: boolean): T[] {
  const bounds = part.length > MAX_UNSIMPLIFIED_COUNT ? getBounds(part) : null;
  if (!bounds) return [...part];
  const diagonalM = getBoundsDiagonalM(bounds);
  const corners = simplifyPositions(isRing ? [...part, ...part.slice(0, 1)] : part, {
    maxCount: MAX_MAIN_CORNER_COUNT,
    toleranceM: Math.max(MIN_TOLERANCE_M, diagonalM * TOLERANCE_DIAGONAL_FRACTION),
  });
  return isRing ? corners.slice(0, -1) : corners;
}
