import { isSamePosition, type Position } from './position';

/** Visits each edge of a closed ring, starting with the one from its last element to its first. */
export function forEachEdge<T>(ring: readonly T[], visitEdge: (start: T, end: T) => void): void {
  let start = ring.at(-1);
  ring.forEach((end) => {
    if (start) visitEdge(start, end);
    start = end;
  });
}

/** Removes the edges of zero length from a closed ring. A ring of one position becomes empty. */
export function removeRepeats<T extends Position>(ring: readonly T[]): T[] {
  const corners: T[] = [];
  forEachEdge(ring, (start, end) => {
    if (!isSamePosition(start, end)) corners.push(end);
  });
  return corners;
}
