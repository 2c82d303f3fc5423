import { createLocalPlane, getSegmentDistanceM, type PlanePoint } from '../geo/localPlane';
import type { Vertex } from '../items/model';
import { getAccuracyM } from './fixQuality';
import { findCrossedEdge } from './knots';

const START: PlanePoint = { x: 0, y: 0 };
/** Two passes are over the same ground within this many accuracy radii, between these limits. */
const TOLERANCE_ACCURACY_RATIO = 3;
const MIN_TOLERANCE_M = 8;
const MAX_TOLERANCE_M = 20;
/** Keeps the far side of a small plot from counting as its start. */
const MAX_RADIUS_EXTENT_RATIO = 0.35;
/** How many edges before and after the last match are searched for the retraced edge. */
const SEARCH_EDGE_COUNT = 16;
/** How many vertices on each side of the closing edge are checked for crossings. */
const SEAM_VERTEX_COUNT = 8;
const MIN_CLOSING_EDGE_M = 1;

export interface LoopClosure {
  /** The ring consists of its first `vertexCount` vertices; the rest enclose no new ground. */
  vertexCount: number;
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
  vertex: Vertex;
  pinnedCount: number;
  /** The largest distance from the start so far. */
  extentM: number;
  signedAreaM2: number;
  isNearStart: boolean;
  lap: Lap | null;
}

interface Lap {
  vertexCount: number;
  /** How closely the walk has passed the start; 0 once that pass is over. */
  missM: number;
  /** The edge of the lap that the walk last retraced, by the index of its first vertex. */
  edgeIndex: number;
  /** The last vertex that lay on the lap. */
  contactIndex: number;
}

export function createLoopTracker(): LoopTracker {
  const prefixes: Prefix[] = [];

  function append(vertex: Vertex, isPinned: boolean): void {
    const startVertex = prefixes[0]?.vertex ?? vertex;
    const point = createLocalPlane(startVertex).toPlane(vertex);
    const last = prefixes.at(-1);
    const prefix: Prefix = {
      x: point.x,
      y: point.y,
      vertex,
      pinnedCount: isPinned ? prefixes.length + 1 : (last?.pinnedCount ?? 0),
      extentM: Math.max(last?.extentM ?? 0, Math.hypot(point.x, point.y)),
      signedAreaM2: last ? last.signedAreaM2 + getTriangleAreaM2(last, point) : 0,
      isNearStart: false,
      lap: null,
    };
    prefixes.push(prefix);
    if (last) updateLap(last, prefix, getToleranceM(startVertex, vertex));
  }

  function updateLap(last: Prefix, next: Prefix, toleranceM: number): void {
    const radiusM = Math.min(toleranceM, MAX_RADIUS_EXTENT_RATIO * next.extentM);
    const missM = getSegmentDistanceM(START, last, next);
    // A walk out and back along one line returns to the start too.
    const enclosesGround = Math.abs(last.signedAreaM2) > (radiusM * next.extentM) / 4;
    const hasLeftStart = last.extentM > MIN_TOLERANCE_M;
    if (hasLeftStart && enclosesGround && missM < (last.lap?.missM ?? radiusM)) {
      const isApproaching = next.x * (next.x - last.x) + next.y * (next.y - last.y) < 0;
      const includesNext = isApproaching && missM > MIN_CLOSING_EDGE_M;
      const vertexCount = trimSeam(prefixes, prefixes.length - (includesNext ? 0 : 1));
      next.lap = { vertexCount, missM, edgeIndex: 0, contactIndex: prefixes.length - 1 };
    } else if (last.lap) {
      const lap = missM < radiusM ? last.lap : { ...last.lap, missM: 0 };
      next.lap = followLap(lap, next, toleranceM);
    }
    next.isNearStart = Math.hypot(next.x, next.y) < radiusM;
  }

  /** Returns null once the walk has left the lap and encloses ground of its own. */
  function followLap(lap: Lap, next: Prefix, toleranceM: number): Lap | null {
    const { edgeIndex, distanceM } = findNearestEdge(lap, next);
    if (distanceM < toleranceM) return { ...lap, edgeIndex, contactIndex: prefixes.length - 1 };

    const contact = prefixes[lap.contactIndex] ?? next;
    const excursionM2 = next.signedAreaM2 - contact.signedAreaM2 + getTriangleAreaM2(next, contact);
    const chordM = Math.hypot(next.x - contact.x, next.y - contact.y);
    return Math.abs(excursionM2) < (toleranceM * chordM) / 2 ? lap : null;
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
    prefixes.pop();
  }

  function getClosure(): LoopClosure | null {
    const last = prefixes.at(-1);
    if (!last?.lap) return null;
    const vertexCount = Math.max(last.lap.vertexCount, last.pinnedCount);
    return { vertexCount, isNearStart: last.isNearStart };
  }

  return { append, removeLast, getClosure };
}

function getToleranceM(a: Vertex, b: Vertex): number {
  const toleranceM = TOLERANCE_ACCURACY_RATIO * Math.max(getAccuracyM(a), getAccuracyM(b));
  return Math.min(MAX_TOLERANCE_M, Math.max(MIN_TOLERANCE_M, toleranceM));
}

/** Lowers `vertexCount` until the ring's end crosses neither its beginning nor itself. */
function trimSeam(prefixes: readonly Prefix[], vertexCount: number): number {
  const sideCount = Math.min(SEAM_VERTEX_COUNT, Math.ceil(vertexCount / 3));
  const head = prefixes.slice(0, sideCount).map(({ vertex }) => vertex);
  for (let count = vertexCount; count > vertexCount - sideCount; count--) {
    const tail = prefixes.slice(vertexCount - sideCount, count).map(({ vertex }) => vertex);
    const seam = [...tail, ...head];
    const hasCrossing = tail.some(
      (start, index) => findCrossedEdge(seam, start, seam[index + 1] ?? start) >= 0,
    );
    if (!hasCrossing) return count;
  }
  return vertexCount;
}

/** The signed area of the triangle of the origin, `from` and `to`. */
function getTriangleAreaM2(from: PlanePoint, to: PlanePoint): number {
  return (from.x * to.y - to.x * from.y) / 2;
}
