import type { Position } from '../geo/position';
import { splitIntoParts } from '../items/parts';
import type { Run } from './runs';
import {
  DETAIL_MARGIN_PX,
  doBoundsIntersect,
  getMetersPerPixel,
  getOffsetPosition,
  getViewBounds,
  isWithinBounds,
  toScreenPoint,
  type ScreenPoint,
  type Viewport,
} from './viewport';

interface Edge {
  startIndex: number;
  start: Position;
  end: Position;
}

export interface ScreenEdge extends Edge {
  /** The middle of the edge as drawn. */
  midpoint: Position;
  /** From `start` to `end`, in pixels. */
  vector: ScreenPoint;
}

function listInnerEdges({ startIndex, first, vertices }: Run): Edge[] {
  return vertices.slice(1).map((end, offset) => ({
    startIndex: startIndex + offset,
    start: vertices[offset] ?? first,
    end,
  }));
}

/** The edges that join the runs of one part, and the edge that closes a ring. */
function listJoiningEdges(partRuns: readonly Run[], isRing: boolean): Edge[] {
  const vertexCount = partRuns.reduce((count, run) => count + run.vertices.length, 0);
  const closingRun = isRing && vertexCount >= 3 ? partRuns[0] : undefined;
  return partRuns.flatMap((run, index) => {
    const end = (partRuns[index + 1] ?? closingRun)?.first;
    const startIndex = run.startIndex + run.vertices.length - 1;
    return end ? [{ startIndex, start: run.last, end }] : [];
  });
}

/** The edges of at least `minLengthPx` whose midpoint is on or near the screen. */
export function findLongEdges(
  runs: readonly Run[],
  viewport: Viewport,
  { isRing, minLengthPx }: { isRing: boolean; minLengthPx: number },
): ScreenEdge[] {
  const { zoom } = viewport;
  const detailBounds = getViewBounds(viewport, DETAIL_MARGIN_PX);
  const minLengthM = minLengthPx * getMetersPerPixel(viewport);
  const innerEdges = runs
    .filter((run) => run.longestEdgeM >= minLengthM && doBoundsIntersect(run.bounds, detailBounds))
    .flatMap(listInnerEdges);
  const joiningEdges = splitIntoParts(runs).flatMap((part) => listJoiningEdges(part, isRing));

  return [...innerEdges, ...joiningEdges].flatMap((edge) => {
    const startViewport = { center: edge.start, zoom, widthPx: 0, heightPx: 0 };
    const vector = toScreenPoint(edge.end, startViewport);
    if (Math.hypot(vector.x, vector.y) < minLengthPx) return [];
    const midpoint = getOffsetPosition(startViewport, { x: vector.x / 2, y: vector.y / 2 });
    return isWithinBounds(midpoint, detailBounds) ? [{ ...edge, midpoint, vector }] : [];
  });
}
