import { getDistanceM } from '../geo/distance';
import type { Vertex } from '../items/model';
import type { Fix } from './fix';
import { createFixGate, stepFixGate, type FixGate } from './fixGate';
import { getGpsTimestampMs } from './fixQuality';
import { appendFix } from './jumps';
import { MAX_KNOT_POINT_COUNT } from './knots';
import {
  addSamples,
  createPointSampler,
  getCompletedPoints,
  isAtRest,
  type PointSampler,
  type TrackOptions,
} from './pointSampler';
import { smoothFixes } from './smoothFixes';
import { createStop } from './stop';
import type { TrackPoint } from './trackPoint';

/** The number of fixes that are smoothed together. */
const WINDOW_FIX_COUNT = 40;
/** Points from this many of the latest fixes are still revised. Exceeds what the gate can discard. */
const REVISABLE_FIX_COUNT = 24;
/** These two limit the writes that only revise points. */
const MIN_REVISION_M = 0.1;
const REVISION_INTERVAL_MS = 5000;

/**
 * Turns raw fixes into automatic points in three stages: gate, smoother and sampler. A point is
 * emitted at once and revised as later fixes arrive. The state is immutable and of bounded size.
 */
export interface TrackFilter {
  /** True while new fixes refine the last point instead of adding length. */
  isAtRest: boolean;
  gate: FixGate;
  firstFix: Fix | null;
  window: readonly Fix[];
  /** The sampler after the fixes up to `finalUntilMs`, whose smoothing is final. */
  finalSampler: PointSampler;
  finalUntilMs: number;
  /** `finalSampler` continued through the later fixes. */
  draftSampler: PointSampler;
  /** The caller's copy of `draftSampler.points`, as of `emittedAtMs`. */
  emittedPoints: readonly TrackPoint[];
  emittedAtMs: number;
}

/** The caller removes its last `replacedCount` points, then appends `points`. */
export interface TrackUpdate {
  filter: TrackFilter;
  replacedCount: number;
  points: TrackPoint[];
}

export function createTrackFilter(): TrackFilter {
  const sampler = createPointSampler();
  return {
    isAtRest: false,
    gate: createFixGate(),
    firstFix: null,
    window: [],
    finalSampler: sampler,
    finalUntilMs: -Infinity,
    draftSampler: sampler,
    emittedPoints: [],
    emittedAtMs: -Infinity,
  };
}

export function stepTrackFilter(
  previous: TrackFilter,
  fix: Fix,
  options: TrackOptions,
): TrackUpdate {
  const { gate, accepted, isRestart } = stepFixGate(previous.gate, fix);
  const [firstAccepted] = accepted;
  if (!firstAccepted) return { filter: { ...previous, gate }, replacedCount: 0, points: [] };

  const fixes = accepted.reduce<readonly Fix[]>(appendFix, isRestart ? [] : previous.window);
  const firstFix = isRestart ? firstAccepted : (previous.firstFix ?? firstAccepted);
  const samples = smoothFixes(fixes, firstFix).filter(
    (sample) => sample.timestampMs > previous.finalUntilMs,
  );
  const finalSamples = samples.slice(0, -REVISABLE_FIX_COUNT);
  const finalSampler = addSamples(previous.finalSampler, finalSamples, options);
  const draftSampler = addSamples(finalSampler, samples.slice(-REVISABLE_FIX_COUNT), options);
  const filter = {
    ...previous,
    isAtRest: isAtRest(draftSampler),
    gate,
    firstFix,
    window: fixes.slice(-WINDOW_FIX_COUNT),
    finalSampler,
    finalUntilMs: finalSamples.at(-1)?.timestampMs ?? previous.finalUntilMs,
    draftSampler,
  };

  const hasNewPoint = draftSampler.points.length > filter.emittedPoints.length;
  const isRevisionDue = fix.timestampMs - filter.emittedAtMs >= REVISION_INTERVAL_MS;
  return hasNewPoint || isRevisionDue || isRestart
    ? emitPoints(filter, draftSampler.points)
    : { filter, replacedCount: 0, points: [] };
}

/** Ends the track at the latest position. Call it before a pause and before finishing. */
export function flushTrackFilter(filter: TrackFilter): TrackUpdate {
  return emitPoints(filter, getCompletedPoints(filter.draftSampler));
}

/** Continues from `lastVertex`. No point that the caller holds now is replaced afterwards. */
export function pinTrackFilter(filter: TrackFilter, lastVertex: Vertex | null): TrackFilter {
  const lastFix = filter.window.at(-1) ?? (lastVertex && getVertexFix(lastVertex));
  // Infinity: without an earlier fix, the next one cannot end a signal gap.
  const timestampMs = lastFix?.timestampMs ?? Infinity;
  const sampler = createPointSampler();
  if (lastVertex) {
    sampler.pinnedPoint = { ...lastVertex, timestampMs };
    sampler.points = [sampler.pinnedPoint];
    sampler.previousIntervalS = filter.draftSampler.previousIntervalS;
    // The next point waits until the user moves, even if `lastVertex` was drawn far away.
    sampler.stop = lastFix && createStop(lastFix, []);
  }
  return {
    ...filter,
    finalSampler: sampler,
    finalUntilMs: filter.gate.latestTimestampMs,
    draftSampler: sampler,
    emittedPoints: sampler.points,
  };
}

function getVertexFix(vertex: Vertex) {
  const timestampMs = getGpsTimestampMs(vertex);
  return timestampMs === null ? null : { lat: vertex.lat, lon: vertex.lon, timestampMs };
}

function emitPoints(filter: TrackFilter, draftPoints: readonly TrackPoint[]): TrackUpdate {
  const { emittedPoints, finalSampler, draftSampler } = filter;
  const keptCount = countCommonPoints(emittedPoints, draftPoints);
  const points = draftPoints.slice(keptCount);

  // Points that can no longer change leave the state, which bounds its size.
  const finalCount = countCommonPoints(finalSampler.points, draftPoints);
  const droppedCount = Math.max(0, finalCount - MAX_KNOT_POINT_COUNT - 1);
  return {
    filter: {
      ...filter,
      finalSampler: { ...finalSampler, points: finalSampler.points.slice(droppedCount) },
      draftSampler: { ...draftSampler, points: draftSampler.points.slice(droppedCount) },
      emittedPoints: [...emittedPoints.slice(0, keptCount), ...points].slice(droppedCount),
      emittedAtMs: filter.gate.latestTimestampMs,
    },
    replacedCount: emittedPoints.length - keptCount,
    points,
  };
}

function countCommonPoints(a: readonly TrackPoint[], b: readonly TrackPoint[]): number {
  const index = a.findIndex((point, index) => !isSamePoint(point, b[index]));
  return index < 0 ? a.length : index;
}

function isSamePoint(a: TrackPoint, b: TrackPoint | undefined): boolean {
  return a === b || (a.followsGap === b?.followsGap && getDistanceM(a, b) < MIN_REVISION_M);
}
