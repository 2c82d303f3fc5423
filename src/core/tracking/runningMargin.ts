import { createLocalPlane, type LocalPlane, type PlanePoint } from '../geo/localPlane';
import type { Vertex } from '../items/model';
import { ERROR_CORRELATION_S, getAccuracyM, getGpsTimestampMs } from './fixQuality';

const Z_SCORE_95 = 1.96;
/**
 * A fix's error per axis is MIN_SIGMA_M + SIGMA_ACCURACY_RATIO × accuracyM. That is about a 68% radius
 * at 5 m, and discounts more extreme claims, since the reported accuracy is itself an estimate.
 */
const MIN_SIGMA_M = 1.2;
const SIGMA_ACCURACY_RATIO = 0.4;
/** The independent error of a drawn point. Typed and imported coordinates are taken as exact. */
const DRAWN_SIGMA_M = 2;
/** The assumed mean offset of the boundary from an edge without signal, per metre of that edge. */
const GAP_OFFSET_RATIO = 0.1;
/** Reflections change with the surroundings, so errors also decorrelate over this distance. */
const ERROR_CORRELATION_M = 200;

/**
 * The state of a ring after one vertex. An error at vertex i changes the area in proportion to the
 * vector w(i) = sigma(i) × (p(i + 1) − p(i − 1)) / 2, so the area's variance is the sum of
 * w(i)·w(j) × correlation(i, j) over all pairs. The correlation decays exponentially with time,
 * which lets that sum grow one vertex at a time. The sums cover the interior vertices: those whose
 * neighbours do not depend on where the ring closes.
 */
interface Prefix extends PlanePoint {
  ring: Ring;
  /** The previous vertex of the ring; null at its first vertex, the plane's origin. */
  previous: Prefix | null;
  /** The vertex's GPS error; 0 for any other source. */
  sigmaM: number;
  isDrawn: boolean;
  timestampMs: number;
  hasGpsVertex: boolean;
  /** The correlation between the errors of this vertex and the ring's first. */
  startCorrelation: number;
  variance: number;
  /** The sum of w(i) × correlation(i, this vertex). */
  recentX: number;
  recentY: number;
  /** The sum of w(i) × correlation(i, first vertex). */
  earlyX: number;
  earlyY: number;
}

interface Ring {
  part: number;
  startIndex: number;
  plane: LocalPlane;
}

/** The 95% margin of an area's outline and holes. Every method is O(1). */
export interface RunningMargin {
  append: (vertex: Vertex) => void;
  removeLast: () => void;
  /** Null if no vertex is from GPS. */
  getMarginM2: () => number | null;
}

export function createRunningMargin(): RunningMargin {
  const prefixes: Prefix[] = [];

  /** The variance of all rings up to `last`, with the ring of `last` closed there. */
  function getClosedVariance(last: Prefix): number {
    const first = prefixes[last.ring.startIndex];
    const second = prefixes[last.ring.startIndex + 1];
    if (!last.previous || !first || !second) return last.variance;
    const { variance, earlyX, earlyY } = addInteriorVertex(last, first);
    return variance + getAddedVariance(first, getHalfChord(last, second), earlyX, earlyY);
  }

  function append(vertex: Vertex): void {
    const last = prefixes.at(-1);
    if (last?.ring.part === vertex.part) {
      prefixes.push(extendRing(last, vertex));
      return;
    }
    const prefix = startRing(vertex, prefixes.length);
    if (last) {
      prefix.variance = getClosedVariance(last);
      prefix.hasGpsVertex ||= last.hasGpsVertex;
    }
    prefixes.push(prefix);
  }

  function removeLast(): void {
    prefixes.pop();
  }

  function getMarginM2(): number | null {
    const last = prefixes.at(-1);
    if (prefixes.length < 3 || !last?.hasGpsVertex) return null;
    return Z_SCORE_95 * Math.sqrt(Math.max(0, getClosedVariance(last)));
  }

  return { append, removeLast, getMarginM2 };
}

function startRing(vertex: Vertex, startIndex: number): Prefix {
  return {
    x: 0,
    y: 0,
    ring: { part: vertex.part, startIndex, plane: createLocalPlane(vertex) },
    previous: null,
    sigmaM: getGpsSigmaM(vertex),
    isDrawn: vertex.source === 'map',
    timestampMs: getGpsTimestampMs(vertex) ?? 0,
    hasGpsVertex: vertex.source === 'gps',
    startCorrelation: 1,
    variance: 0,
    recentX: 0,
    recentY: 0,
    earlyX: 0,
    earlyY: 0,
  };
}

function extendRing(last: Prefix, vertex: Vertex): Prefix {
  const point = last.ring.plane.toPlane(vertex);
  const sums = addInteriorVertex(last, point);
  const edgeSquaredM2 = (point.x - last.x) ** 2 + (point.y - last.y) ** 2;
  const timestampMs = getGpsTimestampMs(vertex) ?? last.timestampMs;
  const intervalS = Math.abs(timestampMs - last.timestampMs) / 1000;
  const correlation = getCorrelation(intervalS, Math.sqrt(edgeSquaredM2));
  const gapVariance = vertex.followsGap ? (GAP_OFFSET_RATIO * edgeSquaredM2) ** 2 : 0;
  return {
    x: point.x,
    y: point.y,
    ring: last.ring,
    previous: last,
    sigmaM: getGpsSigmaM(vertex),
    isDrawn: vertex.source === 'map',
    timestampMs,
    hasGpsVertex: last.hasGpsVertex || vertex.source === 'gps',
    startCorrelation: last.startCorrelation * correlation,
    variance: sums.variance + gapVariance,
    recentX: sums.recentX * correlation,
    recentY: sums.recentY * correlation,
    earlyX: sums.earlyX,
    earlyY: sums.earlyY,
  };
}

/** The sums of `prefix` with its own vertex included, given the vertex that follows it. */
function addInteriorVertex(prefix: Prefix, next: PlanePoint) {
  if (!prefix.previous) return prefix;
  const halfChord = getHalfChord(prefix.previous, next);
  const weightX = prefix.sigmaM * halfChord.x;
  const weightY = prefix.sigmaM * halfChord.y;
  return {
    variance: prefix.variance + getAddedVariance(prefix, halfChord, prefix.recentX, prefix.recentY),
    recentX: prefix.recentX + weightX,
    recentY: prefix.recentY + weightY,
    earlyX: prefix.earlyX + weightX * prefix.startCorrelation,
    earlyY: prefix.earlyY + weightY * prefix.startCorrelation,
  };
}

/** One vertex's own variance, plus its covariance with the vertices summed in `sumX` and `sumY`. */
function getAddedVariance(
  { sigmaM, isDrawn }: Prefix,
  { x, y }: PlanePoint,
  sumX: number,
  sumY: number,
): number {
  const ownSigmaM = isDrawn ? DRAWN_SIGMA_M : sigmaM;
  return ownSigmaM * ownSigmaM * (x * x + y * y) + 2 * sigmaM * (x * sumX + y * sumY);
}

function getHalfChord(previous: PlanePoint, next: PlanePoint): PlanePoint {
  return { x: (next.x - previous.x) / 2, y: (next.y - previous.y) / 2 };
}

function getCorrelation(intervalS: number, distanceM: number): number {
  return Math.exp(-Math.max(intervalS / ERROR_CORRELATION_S, distanceM / ERROR_CORRELATION_M));
}

function getGpsSigmaM(vertex: Vertex): number {
  return vertex.source === 'gps' ? MIN_SIGMA_M + SIGMA_ACCURACY_RATIO * getAccuracyM(vertex) : 0;
}
