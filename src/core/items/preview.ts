import { getBounds, getBoundsDiagonalM } from '../geo/bounds';
import type { Position } from '../geo/position';
import { simplifyPositions } from '../geo/simplify';

const TARGET_POSITION_COUNT = 48;
const MIN_PART_POSITION_COUNT = 6;
const MAX_PART_COUNT = 24;
/** Detail below this fraction of a part's diagonal is invisible in a preview. */
const TOLERANCE_FRACTION = 1 / 400;

type Part = readonly Position[];

/** The first part, which is an area's outline, and the longest of the others, in their order. */
function selectParts(parts: readonly Part[]): Part[] {
  const otherParts = parts.slice(1).sort((a, b) => b.length - a.length);
  const selectedParts = new Set(otherParts.slice(0, MAX_PART_COUNT - 1));
  return parts.filter((part, index) => index === 0 || selectedParts.has(part));
}

function simplifyPart(part: Part, maxCount: number): Part {
  const bounds = part.length > maxCount ? getBounds(part) : null;
  if (!bounds) return part;
  const diagonalM = getBoundsDiagonalM(bounds);
  return simplifyPositions(part, { maxCount, toleranceM: diagonalM * TOLERANCE_FRACTION });
}

/** Reduces a shape of any size to a few dozen positions, for thumbnails. */
export function createPreview(parts: readonly Part[]): Position[][] {
  const selectedParts = selectParts(parts);
  const otherPartMaxCount = Math.max(
    MIN_PART_POSITION_COUNT,
    Math.floor(TARGET_POSITION_COUNT / selectedParts.length),
  );
  return selectedParts.map((part, index) => {
    const maxCount = index === 0 ? TARGET_POSITION_COUNT : otherPartMaxCount;
    return simplifyPart(part, maxCount).map(({ lat, lon }) => ({ lat, lon }));
  });
}
