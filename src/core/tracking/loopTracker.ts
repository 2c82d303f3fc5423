import {
  createLocalPlane,
  getSegmentDistanceM,
  type LocalPlane,
  type PlanePoint,
} from '../geo/localPlane';
import type { Vertex } from '../items/model';
import { getAccuracyM } from './fixQuality';
import { trimClosingKnot, type VertexRange } from './knots';

const START: PlanePoint = { x: 0, y: 0 };
/** Two passes are over the same ground within this many accuracy radii, between these limits. */
const TOLERANCE_ACCURACY_RATIO = 3;
const MIN_TOLERANCE_M = 8;
const MAX_TOLERANCE_M = 20;
/** Keeps the far side of a small plot from counting as its start. */
const MAX_RADIUS_EXTENT_RATIO = 0.35;
/** Ground that is enclosed after the lap counts from this mean width, as a share of the tolerance. */
const MIN_WIDTH_TOLERANCE_RATIO = 1 / 3;
/** A bend against the lap's direction is the way off the plot, up to this share of the lap's area. */
const MAX_LEAVING_LAP_SHARE = 1 / 3;
/** How many edges before and after the last match are searched for the retraced edge. */
const SEARCH_EDGE_COUNT = 16;
const MIN_CLOSING_EDGE_M = 1;

/** The vertices that form the ring; the rest enclose no new ground. */
export interface LoopClosure extends VertexRange {
  isNearStart: boolean;
}

/** Detects the return to the start of one ring. Every method is O(1). */
export interface LoopTracker {
  /** `isPinned` marks a vertex that must not be trimmed, such as one that the user placed. */
  append: (vertex: Vertex, isPinned: boolean) => void;
  removeLast: () => void;
  /** Null until the walk returns to its start, and again once it encloses new ground. */
  getClosure: () => LoopClosure | null;
}

/** The state after one vertex, in a plane whose origin is the ring's first vertex. */
interface Prefix extends PlanePoint {
  pinnedCount: number;
  /** The largest distance from the start so far. */
  extentM: number;
  signedAreaM2: number;
  isNearStart: boolean;
  lap: Lap | null;
}

interface Lap extends VertexRange {
  signedAreaM2: number;
  /** How closely the walk has passed the start; 0 once that pass is over. */
  missM: number;
  /** The edge of the lap that the walk last retraced, by the index of its first vertex. */
  edgeIndex: number;
  /** Where the walk last lay on the lap, with the area that it had swept by then. */
  contact: PlanePoint & { signedAreaM2: number };
}

export function createLoopTracker(): LoopTracker {
  const vertices: Vertex[] = [];
  const prefixes: Prefix[] = [];
  let plane: LocalPlane | undefined;

  function append(vertex: Vertex, isPinned: boolean): void {
    if (!plane || vertices.length === 0) plane = createLocalPlane(vertex);
    const point = plane.toPlane(vertex);
    const last = prefixes.at(-1);
    const prefix: Prefix = {
      x: point.x,
      y: point.y,
      pinnedCount: isPinned ? prefixes.length + 1 : (last?.pinnedCount ?? 0),
      extentM: Math.max(last?.extentM ?? 0, Math.hypot(point.x, point.y)),
      signedAreaM2: last ? last.signedAreaM2 + getTriangleAreaM2(last, point) : 0,
      isNearStart: false,
      lap: null,
    };
    vertices.push(vertex);
    prefixes.push(prefix);
    if (last) updateLap(last, prefix, getToleranceM(vertices[0] ?? vertex, vertex));
  }

  function updateLap(last: Prefix, next: Prefix, toleranceM: number): void {
    const radiusM = Math.min(toleranceM, MAX_RADIUS_EXTENT_RATIO * next.extentM);
    next.isNearStart = Math.hypot(next.x, next.y) < radiusM;
    const missM = getSegmentDistanceM(START, last, next);
    // A walk out and back along one line returns to the start too.
    const enclosesGround = Math.abs(last.signedAreaM2) > (radiusM * next.extentM) / 4;
    const hasLeftStart = last.extentM > MIN_TOLERANCE_M;
    if (hasLeftStart && enclosesGround && missM < (last.lap?.missM ?? radiusM)) {
      const isApproaching = next.x * (next.x - last.x) + next.y * (next.y - last.y) < 0;
      const includesNext = isApproaching && missM > MIN_CLOSING_EDGE_M;
      const range = trimClosingKnot(vertices, vertices.length - (includesNext ? 0 : 1));
      const { signedAreaM2 } = next;
      const contact = { ...START, signedAreaM2 };
      next.lap = { ...range, signedAreaM2, missM, edgeIndex: 0, contact };
    } else if (last.lap) {
      const lap = missM < radiusM ? last.lap : { ...last.lap, missM: 0 };
      next.lap = followLap(lap, next, toleranceM);
    }
  }

  /** Returns null once the walk has left the lap and encloses ground of its own. */
  function followLap(lap: Lap, next: Prefix, toleranceM: number): Lap | null {
    const { edgeIndex, distanceM } = findNearestEdge(lap, next);
    const isNearLap = distanceM < toleranceM;
    if ((!isNearLap || next.isNearStart) && enclosesNewGround(lap, next, toleranceM)) return null;
    // Everything around the start is near the lap, without retracing it.
    const isRetracing = isNearLap && distanceM < Math.hypot(next.x, next.y) / 2;
    return isRetracing ? { ...lap, edgeIndex, contact: next } : lap;
  }

  function findNearestEdge(lap: Lap, point: PlanePoint) {
    const nearest = { edgeIndex: lap.edgeIndex, distanceM: Infinity };
    const range = Math.min(SEARCH_EDGE_COUNT, lap.vertexCount);
    for (let offset = -range; offset <= range; offset++) {
      const edgeIndex = (lap.edgeIndex + offset + lap.vertexCount) % lap.vertexCount;
      const edgeEnd = prefixes[(edgeIndex + 1) % lap.vertexCount] ?? START;
      const distanceM = getSegmentDistanceM(point, prefixes[edgeIndex] ?? START, edgeEnd);
      if (distanceM < nearest.distanceM) Object.assign(nearest, { edgeIndex, distanceM });
    }
    return nearest;
  }

  function removeLast(): void {
    vertices.pop();
    prefixes.pop();
  }

  function getClosure(): LoopClosure | null {
    const last = prefixes.at(-1);
    if (!last?.lap) return null;
    const vertexCount = Math.max(last.lap.vertexCount, last.pinnedCount);
    const startIndex = last.pinnedCount > 0 ? 0 : last.lap.startIndex;
    return { startIndex, vertexCount, isNearStart: last.isNearStart };
  }

  return { append, removeLast, getClosure };
}

/** Judges the ground between the walk since `lap.contact` and its chord. */
function enclosesNewGround(lap: Lap, next: Prefix, toleranceM: number): boolean {
  const { contact } = lap;
  const sweptM2 = next.signedAreaM2 - contact.signedAreaM2 + getTriangleAreaM2(next, contact);
  const lapShare = sweptM2 / lap.signedAreaM2;
  if (!next.isNearStart && lapShare < 0 && lapShare > -MAX_LEAVING_LAP_SHARE) return false;

  const chordM = Math.hypot(next.x - contact.x, next.y - contact.y);
  const meanWidthM = Math.abs(sweptM2) / Math.max(chordM, toleranceM);
  return meanWidthM > MIN_WIDTH_TOLERANCE_RATIO * toleranceM;
}

function getToleranceM(a: Vertex, b: Vertex): number {
  const toleranceM = TOLERANCE_ACCURACY_RATIO * Math.max(getAccuracyM(a), getAccuracyM(b));
  return Math.min(MAX_TOLERANCE_M, Math.max(MIN_TOLERANCE_M, toleranceM));
}

/** The signed area of the triangle of the origin, `from` and `to`. */
function getTriangleAreaM2(from: PlanePoint, to: PlanePoint): number {
  return (from.x * to.y - to.x * from.y) / 2;
}
