import TinyQueue from 'tinyqueue';
import { createLocalPlane, getSegmentDistanceM, type PlanePoint } from './localPlane';
import type { Position } from './position';

interface Candidate<T> extends PlanePoint {
  position: T;
  isKept: boolean;
}

/** A run of candidates between two kept ones, and the one that is farthest from their chord. */
interface Span<T> {
  candidates: Candidate<T>[];
  farthestIndex: number;
  deviationM: number;
}

/** Projects `positions`, skipping inner ones that are within `spacingM` of the previous result. */
function createCandidates<T extends Position>(
  positions: readonly T[],
  origin: Position,
  spacingM: number,
): Candidate<T>[] {
  const { toPlane } = createLocalPlane(origin);
  const candidates: Candidate<T>[] = [];
  let previous: PlanePoint = { x: Infinity, y: Infinity };
  positions.forEach((position, index) => {
    const point = toPlane(position);
    const offsetM = Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y);
    if (offsetM < spacingM && index < positions.length - 1) return;
    candidates.push({ x: point.x, y: point.y, position, isKept: false });
    previous = point;
  });
  return candidates;
}

/**
 * Douglas-Peucker simplification, most significant corner first. Returns a subsequence with both
 * ends, stopping at `maxCount` elements or when the line is within about `toleranceM` of the input.
 */
export function simplifyPositions<T extends Position>(
  positions: readonly T[],
  { maxCount, toleranceM = 0 }: { maxCount: number; toleranceM?: number },
): T[] {
  const origin = positions[0];
  if (!origin) return [];

  const spans = new TinyQueue<Span<T>>([], (a, b) => b.deviationM - a.deviationM);

  function keepEnds(candidates: Candidate<T>[]): void {
    const start = candidates[0];
    const end = candidates.at(-1);
    if (!start || !end) return;
    start.isKept = true;
    end.isKept = true;
    const span = { candidates, farthestIndex: 0, deviationM: 0 };
    candidates.forEach((candidate, index) => {
      const deviationM = getSegmentDistanceM(candidate, start, end);
      if (deviationM <= span.deviationM) return;
      span.deviationM = deviationM;
      span.farthestIndex = index;
    });
    if (span.deviationM > toleranceM) spans.push(span);
  }

  const allCandidates = createCandidates(positions, origin, toleranceM);
  keepEnds(allCandidates);
  for (let keptCount = 2; keptCount < maxCount; keptCount++) {
    const span = spans.pop();
    if (!span) break;
    keepEnds(span.candidates.slice(0, span.farthestIndex + 1));
    keepEnds(span.candidates.slice(span.farthestIndex));
  }
  return allCandidates.filter(({ isKept }) => isKept).map(({ position }) => position);
}
