import type { Steps } from '../../steps';
import { interpolatePosition } from '../distance';
import { measureSimpleRing } from '../edgeSums';
import type { Position } from '../position';
import { createCorners, type Ring } from './planeEdges';
import { rasterizeCorners } from './rasterize';
import { sweepCorners, type Swap } from './sweep';

export interface Overlay {
  /** The ground that the outline encloses, counted once (the non-zero winding rule). */
  enclosedM2: number;
  /** The union of the holes, inside and outside the enclosed ground. */
  holesInsideM2: number;
  holesOutsideM2: number;
  /** Where the outline crosses itself; an even sample of them if there are many. */
  crossings: Position[];
}

export const MAX_MARKED_CROSSING_COUNT = 50;
/** Beyond this many crossings the areas are estimated on a grid, which bounds the running time. */
const MAX_EXACT_CROSSING_COUNT = 100_000;
const GRID_SAMPLE_COUNT = 500_000;
/** Edges that overlap by less than the smallest displayed area touch; they do not cross. */
const MIN_CROSSED_AREA_M2 = 0.005;

function getSwapPosition({ y, left, right }: Swap): Position {
  // y determines a position best on the edge that is closer to vertical.
  const { bottom, top } = Math.abs(left.slope) < Math.abs(right.slope) ? left : right;
  return interpolatePosition(bottom.position, top.position, (y - bottom.y) / (top.y - bottom.y));
}

function getOutlineCrossings(swaps: readonly Swap[], maxCount: number): Position[] {
  const outlineSwaps = swaps.filter(
    ({ left, right }) => left.outlineStep * right.outlineStep !== 0,
  );
  const stride = Math.ceil(outlineSwaps.length / maxCount);
  return outlineSwaps.filter((_, index) => index % stride === 0).map(getSwapPosition);
}

/**
 * Overlays an outline (`rings[0]`) and its holes, which may cross themselves and each other. A
 * caller that makes many calls divides the work limits among them with `budgetFraction`.
 */
export function* overlayRings(rings: readonly Ring[], budgetFraction = 1): Steps<Overlay> {
  const corners = yield* createCorners(rings);
  yield;
  const { coverage, swaps } = yield* sweepCorners(
    corners,
    MAX_EXACT_CROSSING_COUNT * budgetFraction,
  );
  const { counterclockwiseM2, clockwiseM2, repeatedM2, holesInsideM2, holesOutsideM2 } =
    coverage ?? (yield* rasterizeCorners(corners, GRID_SAMPLE_COUNT * budgetFraction));

  // A ring that does not cross itself winds once, in one direction, around all that it encloses.
  const crossedAreaM2 = Math.min(counterclockwiseM2, clockwiseM2) + repeatedM2;
  const maxCrossingCount = MAX_MARKED_CROSSING_COUNT * budgetFraction;
  return {
    enclosedM2:
      crossedAreaM2 > 0
        ? counterclockwiseM2 + clockwiseM2 + repeatedM2
        : measureSimpleRing(rings[0] ?? []).areaM2,
    holesInsideM2,
    holesOutsideM2,
    crossings:
      crossedAreaM2 < MIN_CROSSED_AREA_M2 ? [] : getOutlineCrossings(swaps, maxCrossingCount),
  };
}
