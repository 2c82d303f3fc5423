import { getSignedAreaM2, sumRingEdges } from '../geo/edgeSums';
import { createEqualAreaProjection } from '../geo/equalAreaPlane';
import { isSamePosition, type Position } from '../geo/position';
import { forEachEdge, removeRepeats } from '../geo/ring';
import { getAreaBreakdownInSteps } from '../items/areaBreakdown';
import { createVertex } from '../items/createVertex';
import { MAX_VERTEX_COUNT, type Vertex } from '../items/model';
import { splitIntoParts } from '../items/parts';
import type { Steps } from '../steps';
import {
  createNode,
  getSharedGapIds,
  intersectLine,
  linkGraph,
  traceLoops,
  type GraphNode,
} from './cutGraph';
import {
  findIntersection,
  getPlaneDistanceM,
  getPointAlong,
  locatePoint,
  toSegments,
  TOUCH_DISTANCE_M,
} from './planeGeometry';

export interface Piece {
  vertices: Vertex[];
  areaM2: number;
}

export const SPLIT_PROBLEM_MESSAGES = {
  missesArea: 'The line does not divide the area. Draw it from one side to another.',
  lineCrossesItself: 'The line crosses itself. Undo its last point.',
  sharedSide:
    'The line crosses a side that an exclusion shares with another boundary. Move the line, or reshape the outline in Edit.',
  tooComplex: 'The line makes too many parts or points. Draw a simpler one.',
  invalidArea:
    'This area has edges that cross, or an exclusion that overlaps a boundary. Fix that in Edit first.',
};

export type SplitProblem = keyof typeof SPLIT_PROBLEM_MESSAGES;

export interface Split {
  /** Largest first; empty if there is a problem. */
  pieces: Piece[];
  problem: SplitProblem | null;
}

/** Each contact costs one pass over the rings. */
const MAX_CONTACT_COUNT = 100;
const MIN_LOOP_AREA_M2 = 1e-4;
const MAX_RELATIVE_AREA_ERROR = 1e-5;
/** Longer than any distance in the equal-area plane. */
const RAY_LENGTH_M = 3e7;

/** Moves `end` away from `neighbor` until it meets the outline, unless it is not inside it. */
function extendToOutline(end: GraphNode, neighbor: GraphNode, outline: GraphNode[]): void {
  if (locatePoint(end, [outline]) !== 'inside') return;
  let target = getPointAlong([neighbor, end], RAY_LENGTH_M / getPlaneDistanceM(neighbor, end));
  forEachEdge(outline, (...edge) => {
    const fraction = findIntersection(edge, [end, target]);
    if (fraction !== null) target = getPointAlong(edge, fraction);
  });
  Object.assign(end, target);
}

function crossesItself(line: readonly GraphNode[]): boolean {
  const segments = toSegments(line);
  return segments.some((segment, index) =>
    segments.slice(index + 2).some((other) => findIntersection(segment, other) !== null),
  );
}

/** True when `route` meets two rings at one point, where there is no ground between them to cut. */
function crossesSharedSide(route: readonly GraphNode[]): boolean {
  return toSegments(route).some(
    ([start, end]) => getPlaneDistanceM(start, end) <= TOUCH_DISTANCE_M,
  );
}

function getLoopAreaM2(loop: readonly GraphNode[]): number {
  return getSignedAreaM2(sumRingEdges(loop.map((node) => node.position)));
}

/** Groups loops into polygons: an outline followed by the holes inside it. */
function* groupLoops(loops: readonly GraphNode[][]): Steps<GraphNode[][][]> {
  const measuredLoops = loops.map((nodes) => ({ nodes, areaM2: getLoopAreaM2(nodes) }));
  const holes = measuredLoops.filter(({ areaM2 }) => areaM2 < -MIN_LOOP_AREA_M2);
  const outlines = measuredLoops.filter(({ areaM2 }) => areaM2 > MIN_LOOP_AREA_M2);

  function containsHole(outline: GraphNode[], hole: GraphNode[]): boolean {
    for (const node of hole) {
      const location = locatePoint(node, [outline]);
      if (location !== 'boundary') return location === 'inside';
    }
    return true;
  }

  const polygons: GraphNode[][][] = [];
  for (const { nodes: outline } of outlines) {
    const polygon = [outline];
    for (const { nodes: hole } of holes) {
      if (containsHole(outline, hole)) polygon.push(hole);
      yield;
    }
    polygons.push(polygon);
  }
  return polygons;
}

/** The IDs of the gaps that end or start at `ring[index]`. */
function listGapIds(ring: readonly Vertex[], index: number): string[] {
  return ring
    .slice(index, index + 2)
    .filter((vertex) => vertex.followsGap)
    .map((vertex) => vertex.id);
}

function isVertex(position: Position): position is Vertex {
  return 'id' in position;
}

/** An original vertex keeps its id, and with it its photos, the first time that it occurs. */
function* createPiece(polygon: readonly GraphNode[][]): Steps<Piece> {
  const recordedAt = new Date().toISOString();
  const usedIds = new Set<string>();
  const vertices = polygon.flatMap((loop, part) =>
    loop.map((node, index) => {
      const { position } = node;
      const previous = loop[index - 1];
      const followsGap = !!previous && getSharedGapIds(previous, node).length > 0;
      if (!isVertex(position) || usedIds.has(position.id)) {
        return createVertex({ source: 'map', recordedAt, ...position, part, followsGap });
      }
      usedIds.add(position.id);
      const isUnchanged = position.part === part && position.followsGap === followsGap;
      return isUnchanged ? position : { ...position, part, followsGap };
    }),
  );
  yield;
  const { netM2 } = yield* getAreaBreakdownInSteps(vertices);
  return { vertices, areaM2: netM2 };
}

function refuseSplit(problem: SplitProblem): Split {
  return { pieces: [], problem };
}

/**
 * Divides an area of `areaM2` along `linePositions`. An end of the line that stops inside the
 * outline is extended to it. The pieces sum to `areaM2`, or else the split is refused.
 */
export function* splitAreaInSteps(
  { vertices, areaM2 }: { vertices: readonly Vertex[]; areaM2: number },
  linePositions: readonly Position[],
): Steps<Split> {
  const project = createEqualAreaProjection(vertices);
  const rings = splitIntoParts(vertices).map((part) =>
    removeRepeats(part).map((vertex, index, ring) =>
      createNode(vertex, project(vertex), listGapIds(ring, index)),
    ),
  );
  yield;
  const [outline = [], ...holes] = rings;
  const isClockwise = getLoopAreaM2(outline) < 0;
  if (isClockwise) outline.reverse();
  for (const hole of holes) if (getLoopAreaM2(hole) > 0) hole.reverse();
  yield;

  const line = linePositions.map((position) => createNode(position, project(position), []));
  const segments = toSegments(line).filter(([a, b]) => !isSamePosition(a.position, b.position));
  const [firstSegment, lastSegment] = [segments[0], segments.at(-1)];
  if (!firstSegment || !lastSegment) return refuseSplit('missesArea');
  extendToOutline(firstSegment[0], firstSegment[1], outline);
  extendToOutline(lastSegment[1], lastSegment[0], outline);
  const cutLine = [firstSegment[0], ...segments.map(([, end]) => end)];
  if (crossesItself(cutLine)) return refuseSplit('lineCrossesItself');

  yield;
  const cut = yield* intersectLine(cutLine, rings);
  if (cut.contacts.size > MAX_CONTACT_COUNT) return refuseSplit('tooComplex');
  yield* linkGraph(cut);
  const loops = yield* traceLoops([...cut.rings.flat(), ...cut.route]);
  const polygons = yield* groupLoops(loops);

  // The pieces are numbered in the direction in which the area was walked.
  if (isClockwise) for (const loop of polygons.flat()) loop.reverse();
  const pieces: Piece[] = [];
  for (const polygon of polygons) pieces.push(yield* createPiece(polygon));
  pieces.sort((a, b) => b.areaM2 - a.areaM2);
  const errorM2 = pieces.reduce((sumM2, piece) => sumM2 + piece.areaM2, -areaM2);
  if (Math.abs(errorM2) > areaM2 * MAX_RELATIVE_AREA_ERROR) return refuseSplit('invalidArea');
  if (pieces.length < 2) {
    return refuseSplit(crossesSharedSide(cut.route) ? 'sharedSide' : 'missesArea');
  }
  if (pieces.some((piece) => piece.vertices.length > MAX_VERTEX_COUNT))
    return refuseSplit('tooComplex');
  return { pieces, problem: null };
}
