import { measureSimpleRing } from '../geo/edgeSums';
import type { Position } from '../geo/position';
import { getLonDeltaDeg } from '../geo/unwrap';
import { getAccuracyM } from './fixQuality';

export const MAX_KNOT_POINT_COUNT = 12;
/** A loop is a knot when it is smaller than this many squared accuracy radii, within these limits. */
const KNOT_AREA_RATIO = 1.5;
const MIN_KNOT_AREA_M2 = 10;
const MAX_KNOT_AREA_M2 = 60;
/** How many vertices on each side of a ring's closing edge are checked for crossings. */
const CLOSING_VERTEX_COUNT = 8;

/** The first `vertexCount` vertices, without those before `startIndex`. */
export interface VertexRange {
  startIndex: number;
  vertexCount: number;
}

/**
 * Drift around a stop can tie a knot into an outline: a loop too small for GPS to resolve. True
 * when the edge from the last of `points` to `next` closes one.
 */
export function closesKnot(
  points: readonly Position[],
  next: Position & { accuracyM: number | null },
): boolean {
  const recent = points.slice(-MAX_KNOT_POINT_COUNT - 1);
  const edgeIndex = findCrossedEdge(recent, recent.at(-1) ?? next, next);
  if (edgeIndex < 0) return false;
  const driftAreaM2 = KNOT_AREA_RATIO * getAccuracyM(next) ** 2;
  const limitM2 = Math.min(MAX_KNOT_AREA_M2, Math.max(MIN_KNOT_AREA_M2, driftAreaM2));
  return measureSimpleRing(recent.slice(edgeIndex + 1)).areaM2 < limitM2;
}

/** Leaves out the fewest of a ring's last and first vertices that stop its two ends from crossing. */
export function trimClosingKnot(ring: readonly Position[], vertexCount: number): VertexRange {
  const sideCount = Math.min(CLOSING_VERTEX_COUNT, Math.ceil(vertexCount / 3));
  for (let trimmedCount = 0; trimmedCount < sideCount; trimmedCount++) {
    for (let startIndex = 0; startIndex <= trimmedCount; startIndex++) {
      const endIndex = vertexCount - (trimmedCount - startIndex);
      const tail = ring.slice(vertexCount - sideCount, endIndex);
      const line = [...tail, ...ring.slice(startIndex, sideCount)];
      const hasCrossing = tail.some(
        (start, index) => findCrossedEdge(line, start, line[index + 1] ?? start) >= 0,
      );
      if (!hasCrossing) return { startIndex, vertexCount: endIndex };
    }
  }
  return { startIndex: 0, vertexCount };
}

/** The index of the first edge of `line` that the edge from `start` to `end` crosses, or -1. */
function findCrossedEdge(line: readonly Position[], start: Position, end: Position): number {
  return line.findIndex((edgeStart, index) => {
    const edgeEnd = line[index + 1];
    return (
      edgeEnd !== undefined &&
      isSeparating(start, end, edgeStart, edgeEnd) &&
      isSeparating(edgeStart, edgeEnd, start, end)
    );
  });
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
