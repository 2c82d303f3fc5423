import { getDistanceM } from '../geo/distance';
import type { Vertex } from '../items/model';
import type { Fix } from './fix';
import { createFixGate, stepFixGate, type FixGate } from './fixGate';
import {
  addSamples,
  appendEndPoint,
  createPointSampler,
  isAtRest,
  type PointSampler,
  type TrackPoint,
  type TrackSpacing,
} from './pointSampler';
import { smoothFixes } from './smoothFixes';

export type { TrackPoint, TrackSpacing };

/** The number of fixes that are smoothed together. */
const WINDOW_FIX_COUNT = 40;
/** Points that come from this many of the latest fixes are still revised. */
const REVISABLE_FIX_COUNT = 24;
const MIN_REVISION_M = 0.1;
const REVISION_INTERVAL_MS = 5000;

/** Turns raw fixes into automatic points. Immutable, and of bounded size. */
export interface TrackFilter {
  /** True while new fixes refine the last point instead of adding length. */
  isAtRest: boolean;
  gate: FixGate;
  window: readonly Fix[];
  /** The sampler after the fixes up to `finalUntilMs`, whose smoothing is final. */
  finalSampler: PointSampler;
  finalUntilMs: number;
  /** `finalSampler` continued through the later fixes. */
  draftSampler: PointSampler;
  /** The caller's copy of `draftSampler.points`, as of the last update that changed it. */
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
  const sampler = createPointSampler(null);
  return {
    isAtRest: false,
    gate: createFixGate(),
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
  spacing: TrackSpacing,
): TrackUpdate {
  const { gate, accepted, isRestart } = stepFixGate(previous.gate, fix);
  if (accepted.length === 0) return { filter: { ...previous, gate }, replacedCount: 0, points: [] };

  const fixes = isRestart ? accepted : [...previous.window, ...accepted];
  const samples = smoothFixes(fixes).filter((sample) => sample.timestampMs > previous.finalUntilMs);
  const finalSamples = samples.slice(0, -REVISABLE_FIX_COUNT);
  const finalSampler = addSamples(previous.finalSampler, finalSamples, spacing);
  const draftSampler = addSamples(finalSampler, samples.slice(-REVISABLE_FIX_COUNT), spacing);
  const filter = {
    ...previous,
    isAtRest: isAtRest(draftSampler),
    gate,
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
  const sampler = { ...filter.draftSampler, points: [...filter.draftSampler.points] };
  appendEndPoint(sampler);
  return emitPoints(filter, sampler.points);
}

/** Continues from `lastVertex`. No point that the caller holds now is replaced afterwards. */
export function pinTrackFilter(filter: TrackFilter, lastVertex: Vertex | null): TrackFilter {
  const timestampMs = filter.gate.latestTimestampMs;
  const sampler = createPointSampler(lastVertex && { ...lastVertex, timestampMs });
  return {
    ...filter,
    finalSampler: sampler,
    finalUntilMs: timestampMs,
    draftSampler: sampler,
    emittedPoints: sampler.points,
  };
}

function emitPoints(filter: TrackFilter, draftPoints: readonly TrackPoint[]): TrackUpdate {
  const { emittedPoints, finalSampler, draftSampler } = filter;
  let keptCount = 0;
  while (isSamePoint(emittedPoints[keptCount], draftPoints[keptCount])) keptCount++;
  const points = draftPoints.slice(keptCount);

  // Only the last of the final points can still move, so the others are forgotten.
  const forgottenCount = Math.max(0, finalSampler.points.length - 1);
  return {
    filter: {
      ...filter,
      finalSampler: { ...finalSampler, points: finalSampler.points.slice(forgottenCount) },
      draftSampler: { ...draftSampler, points: draftSampler.points.slice(forgottenCount) },
      emittedPoints: [...emittedPoints.slice(0, keptCount), ...points].slice(forgottenCount),
      emittedAtMs: filter.gate.latestTimestampMs,
    },
    replacedCount: emittedPoints.length - keptCount,
    points,
  };
}

function isSamePoint(a: TrackPoint | undefined, b: TrackPoint | undefined): boolean {
  if (!a || !b) return false;
  return a.followsGap === b.followsGap && getDistanceM(a, b) < MIN_REVISION_M;
}
