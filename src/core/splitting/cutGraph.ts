import { splitIntoBatches } from '../batches';
import { interpolatePosition } from '../geo/distance';
import type { PlanePoint } from '../geo/localPlane';
import type { Position } from '../geo/position';
import { forEachEdge } from '../geo/ring';
import type { Steps } from '../steps';
import {
  findIntersection,
  getPlaneDistanceM,
  getPointAlong,
  isTouching,
  locatePoint,
  toSegments,
  type Segment,
} from './planeGeometry';

/** A node of a planar graph in which the ground lies to the left of every directed edge. */
export interface GraphNode extends PlanePoint {
  position: Position;
  successors: GraphNode[];
  /** The edges without a GPS signal that the node lies on, each by the ID of its last vertex. */
  gapIds: string[];
}

/** The rings and the line (`route`), each with the nodes that they share (`contacts`) inserted. */
interface Cut {
  rings: readonly GraphNode[][];
  route: GraphNode[];
  contacts: Set<GraphNode>;
}

const NODES_PER_STEP = 5000;

export function createNode(position: Position, { x, y }: PlanePoint, gapIds: string[]): GraphNode {
  return { x, y, position, successors: [], gapIds };
}

export function getSharedGapIds(a: GraphNode, b: GraphNode): string[] {
  return a.gapIds.filter((gapId) => b.gapIds.includes(gapId));
}

/** Adds a node wherever `segment` crosses `ring`, and adds the nodes that it meets to `contacts`. */
function insertContacts(ring: GraphNode[], segment: Segment, contacts: GraphNode[]): GraphNode[] {
  const nodes: GraphNode[] = [];
  forEachEdge(ring, (start, end) => {
    if (isTouching(end, segment)) {
      contacts.push(end);
    } else {
      const fraction = findIntersection([start, end], segment);
      if (fraction !== null && !isTouching(start, segment)) {
        // A position on the geodesic itself leaves the ring's area unchanged.
        const position = interpolatePosition(start.position, end.position, fraction);
        const point = getPointAlong([start, end], fraction);
        const node = createNode(position, point, getSharedGapIds(start, end));
        contacts.push(node);
        nodes.push(node);
      }
    }
    nodes.push(end);
  });
  return nodes;
}

export function* intersectLine(
  line: readonly GraphNode[],
  rings: readonly GraphNode[][],
): Steps<Cut> {
  const route: GraphNode[] = [];
  const contacts = new Set<GraphNode>();
  let cutRings = rings;
  for (const segment of toSegments(line)) {
    const [start, end] = segment;
    const segmentContacts: GraphNode[] = [];
    cutRings = cutRings.map((ring) => insertContacts(ring, segment, segmentContacts));
    segmentContacts.sort((a, b) => getPlaneDistanceM(start, a) - getPlaneDistanceM(start, b));
    for (const contact of segmentContacts) {
      if (contact !== route.at(-1)) route.push(contact);
      contacts.add(contact);
    }
    if (locatePoint(end, cutRings) !== 'boundary') route.push(end);
    yield;
  }
  return { rings: cutRings, route, contacts };
}

/** Links the rings' edges, and in both directions each stretch of the route over the ground. */
export function* linkGraph({ rings, route, contacts }: Cut): Steps<void> {
  for (const ring of rings) forEachEdge(ring, (start, end) => start.successors.push(end));

  let isOverGround = false;
  for (const segment of toSegments(route)) {
    const [start, end] = segment;
    if (contacts.has(start)) {
      isOverGround = locatePoint(getPointAlong(segment, 0.5), rings) === 'inside';
      yield;
    }
    if (!isOverGround) continue;
    start.successors.push(end);
    end.successors.push(start);
  }
}

/** The successor of `node` that turns farthest left after arriving from `previous`. */
function findLeftmostSuccessor(previous: GraphNode, node: GraphNode): GraphNode {
  function getTurnRad(next: GraphNode): number {
    if (next === previous) return -Infinity;
    const [inX, inY] = [node.x - previous.x, node.y - previous.y];
    const [outX, outY] = [next.x - node.x, next.y - node.y];
    return Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY);
  }
  return node.successors.reduce((best, next) =>
    getTurnRad(next) > getTurnRad(best) ? next : best,
  );
}

/** The boundaries of the graph's faces: outlines run counterclockwise and holes clockwise. */
export function* traceLoops(nodes: readonly GraphNode[]): Steps<GraphNode[][]> {
  const untracedEdges = new Map<GraphNode, Set<GraphNode>>();
  for (const batch of splitIntoBatches(nodes, NODES_PER_STEP)) {
    for (const node of batch) untracedEdges.set(node, new Set(node.successors));
    yield;
  }

  const loops: GraphNode[][] = [];
  for (const [first, successors] of untracedEdges) {
    for (const second of successors) {
      yield;
      const loop: GraphNode[] = [];
      let [start, end] = [first, second];
      while (untracedEdges.get(start)?.delete(end)) {
        loop.push(start);
        [start, end] = [end, findLeftmostSuccessor(start, end)];
      }
      loops.push(loop);
    }
  }
  return loops;
}
