import { createLocalPlane, type PlanePoint } from '../geo/localPlane';
import type { Position } from '../geo/position';
import {
  findIntersection,
  getPlaneDistanceM,
  getPointAlong,
  locatePoint,
  toSegments,
  type Segment,
} from '../splitting/planeGeometry';

/** These keep a redraw within a frame. Past either, the outline is drawn undivided. */
const MAX_OUTLINE_LENGTH = 500;
const MAX_COMPARISON_COUNT = 2000;

interface Edge {
  segment: Segment;
  minX: number;
  maxX: number;
  /** Two edges that cross share one point object. */
  crossings: PlanePoint[];
}

function createEdge(segment: Segment): Edge {
  const minX = Math.min(segment[0].x, segment[1].x);
  return { segment, minX, maxX: Math.max(segment[0].x, segment[1].x), crossings: [] };
}

/** The pairs of edges whose x ranges overlap, or none if there are too many to compare. */
function listCandidatePairs(edges: readonly Edge[]) {
  const pairs: { edge: Edge; other: Edge }[] = [];
  let activeEdges: Edge[] = [];
  for (const edge of [...edges].sort((a, b) => a.minX - b.minX)) {
    activeEdges = activeEdges.filter((other) => other.maxX >= edge.minX);
    for (const other of activeEdges) pairs.push({ edge, other });
    if (pairs.length > MAX_COMPARISON_COUNT) return [];
    activeEdges.push(edge);
  }
  return pairs;
}

/** The points of a closed `ring`, with each crossing inserted into both of its edges. */
function insertCrossings(ring: readonly PlanePoint[]): PlanePoint[] {
  const edges = toSegments(ring).map(createEdge);
  for (const { edge, other } of listCandidatePairs(edges)) {
    const fraction = findIntersection(edge.segment, other.segment);
    if (fraction === null || fraction <= 0 || fraction >= 1) continue;
    const crossing = getPointAlong(edge.segment, fraction);
    edge.crossings.push(crossing);
    other.crossings.push(crossing);
  }
  const points = ring.slice(0, 1);
  for (const { segment, crossings } of edges) {
    crossings.sort((a, b) => getPlaneDistanceM(segment[0], a) - getPlaneDistanceM(segment[0], b));
    points.push(...crossings, segment[1]);
  }
  return points;
}

/** Cuts off a closed loop wherever a point object occurs for the second time. */
function splitIntoLoops(points: readonly PlanePoint[]): PlanePoint[][] {
  const loops: PlanePoint[][] = [];
  const stack: PlanePoint[] = [];
  for (const point of points) {
    const earlierIndex = stack.indexOf(point);
    if (earlierIndex >= 0) loops.push([...stack.splice(earlierIndex), point]);
    stack.push(point);
  }
  return [...loops, stack];
}

/**
 * Divides a polygon of closed rings into polygons whose outlines do not cross themselves.
 * maplibre-gl would leave a bow-tie unfilled, or fill ground outside it.
 */
export function splitIntoLobes(outline: Position[], holes: Position[][]): Position[][][] {
  if (!outline[0] || outline.length > MAX_OUTLINE_LENGTH) return [[outline, ...holes]];
  const { toPlane, toPosition } = createLocalPlane(outline[0]);
  const points = insertCrossings(outline.map(toPlane));
  if (points.length === outline.length) return [[outline, ...holes]];
  return splitIntoLoops(points).map((lobe) => [
    lobe.map(toPosition),
    ...holes.filter(([corner]) => corner && locatePoint(toPlane(corner), [lobe]) !== 'outside'),
  ]);
}
