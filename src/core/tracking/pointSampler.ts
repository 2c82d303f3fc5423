import { getDistanceM } from '../geo/distance';
import type { Position } from '../geo/position';
import type { Preferences } from '../settings';
import { getAccuracyM, getElapsedS, SIGNAL_GAP_S } from './fixQuality';
import { blendPositions } from './blendPositions';
import type { Sample } from './smoothFixes';

const REST_SPEED_MPS = 0.3;
const MIN_REST_S = 5;
const CORNER_DETOUR_RATIO = 0.1;
const MIN_STEP_M = 1;
const MIN_DRIFT_RATIO = 1.5;
const MAX_DRIFT_RATIO = 3;
const DRIFT_GROWTH_S = 60;
const MIN_DIFFUSION = 4;
const DIFFUSION_RATIO = 60;
const MIN_DEPARTURE_M = 4;
const MAX_DEPARTURE_SAMPLE_COUNT = 60;

export type TrackSpacing = Pick<Preferences, 'trackDistanceM' | 'trackIntervalS'>;

export interface TrackPoint extends Position {
  timestampMs: number;
  accuracyM: number | null;
  altitudeM: number | null;
  followsGap: boolean;
}

interface Stop {
  center: Position;
  sampleCount: number;
  timestampMs: number;
}

export interface PointSampler {
  points: TrackPoint[];
  isLastPointPinned: boolean;
  previous: Sample | null;
  previousIntervalS: number;
  isMoving: boolean;
  stop: Stop | null;
  corner: Sample | null;
  departure: readonly Sample[];
}

export function createPointSampler(pinnedPoint: TrackPoint | null): PointSampler {
  return {
    points: pinnedPoint ? [pinnedPoint] : [],
    isLastPointPinned: pinnedPoint !== null,
    previous: null,
    previousIntervalS: SIGNAL_GAP_S,
    isMoving: false,
    stop: null,
    corner: null,
    departure: [],
  };
}

export function addSamples(
  initial: PointSampler,
  samples: readonly Sample[],
  spacing: TrackSpacing,
): PointSampler {
  const sampler = { ...initial, points: [...initial.points] };
  for (const sample of samples) {
    const { previous } = sampler;
    const lastPoint = sampler.points.at(-1);
    const intervalS = previous ? getElapsedS(previous, sample) : SIGNAL_GAP_S;
    const isGap = intervalS > SIGNAL_GAP_S && intervalS > 3 * sampler.previousIntervalS;
    if (!lastPoint) {
      appendPoint(sampler, sample);
      sampler.stop = extendStop(null, sample);
    } else if (previous && isGap && getDistanceM(previous, sample) > 2 * getAccuracyM(sample)) {
      appendEndPoint(sampler);
      appendPoint(sampler, sample, true);
      sampler.isMoving = true;
      sampler.stop = null;
    } else if (sampler.isMoving) addMovingSample(sampler, sample, spacing);
    else addRestingSample(sampler, sample, lastPoint, spacing);
    sampler.previous = sample;
    sampler.previousIntervalS = intervalS;
  }
  return sampler;
}

export function appendEndPoint(sampler: PointSampler): void {
  const { previous, isMoving } = sampler;
  if (previous && isMoving && getStepM(sampler, previous) >= MIN_STEP_M)
    appendPoint(sampler, previous);
}

export function isAtRest({ isMoving, stop, previous }: PointSampler): boolean {
  return (
    !isMoving && stop !== null && previous !== null && getElapsedS(stop, previous) >= MIN_REST_S
  );
}

function getStepM(sampler: PointSampler, position: Position): number {
  return getDistanceM(sampler.points.at(-1) ?? position, position);
}

function addMovingSample(sampler: PointSampler, sample: Sample, spacing: TrackSpacing): void {
  if (
    sample.speedMps < REST_SPEED_MPS &&
    getDistanceM(sampler.previous ?? sample, sample) < getAccuracyM(sample)
  ) {
    const stop = extendStop(sampler.stop, sample);
    sampler.stop = stop;
    if (getElapsedS(stop, sample) >= MIN_REST_S) {
      if (getStepM(sampler, stop.center) >= MIN_STEP_M)
        appendPoint(sampler, { ...sample, ...stop.center });
      sampler.isMoving = false;
      sampler.departure = [];
      sampler.corner = null;
    }
    return;
  }
  sampler.stop = null;
  const getDetourM = (via: Sample | null) =>
    via ? getStepM(sampler, via) + getDistanceM(via, sample) - getStepM(sampler, sample) : 0;
  if (getDetourM(sampler.previous) >= getDetourM(sampler.corner)) sampler.corner = sampler.previous;
  if (sampler.corner && getDetourM(sampler.corner) > CORNER_DETOUR_RATIO * spacing.trackDistanceM) {
    appendPoint(sampler, sampler.corner);
  }
  const stepM = getStepM(sampler, sample);
  const isDue = getElapsedS(sampler.points.at(-1) ?? sample, sample) >= spacing.trackIntervalS;
  if (stepM >= (isDue ? MIN_STEP_M : spacing.trackDistanceM)) appendPoint(sampler, sample);
}

function addRestingSample(
  sampler: PointSampler,
  sample: Sample,
  lastPoint: TrackPoint,
  spacing: TrackSpacing,
): void {
  const isSlow = sample.speedMps < REST_SPEED_MPS;
  const departure = isSlow
    ? [sample]
    : [...sampler.departure, sample].slice(-MAX_DEPARTURE_SAMPLE_COUNT);
  sampler.departure = departure;
  const start = departure[0] ?? sample;
  const offsetM = getDistanceM(lastPoint, sample);
  const progressM = Math.min(offsetM, getDistanceM(start, sample));
  const diffusion =
    MIN_DIFFUSION + (sample.hasVelocity ? 0 : DIFFUSION_RATIO * sample.roughnessM ** 2);
  const growth = Math.min(1, getElapsedS(sampler.stop ?? sample, sample) / DRIFT_GROWTH_S);
  const radiusM =
    getAccuracyM(sample) * (MIN_DRIFT_RATIO + (MAX_DRIFT_RATIO - MIN_DRIFT_RATIO) * growth);
  if (
    offsetM > radiusM ||
    (progressM > MIN_DEPARTURE_M && progressM ** 2 > diffusion * getElapsedS(start, sample))
  ) {
    sampler.isMoving = true;
    sampler.stop = null;
    if (departure.length > 1) sampler.previous = null;
    for (const departed of departure) {
      addMovingSample(sampler, departed, spacing);
      sampler.previous = departed;
    }
  } else if (isSlow) {
    sampler.stop = extendStop(sampler.stop, sample);
    if (!sampler.isLastPointPinned)
      sampler.points[sampler.points.length - 1] = { ...lastPoint, ...sampler.stop.center };
  }
}

function extendStop(stop: Stop | null, sample: Sample): Stop {
  const sampleCount = (stop?.sampleCount ?? 0) + 1;
  const center = blendPositions(stop?.center ?? sample, sample, 1 / sampleCount);
  return { center, sampleCount, timestampMs: (stop ?? sample).timestampMs };
}

function appendPoint(sampler: PointSampler, sample: Sample, followsGap = false): void {
  const { lat, lon, timestampMs, accuracyM, altitudeM } = sample;
  sampler.points.push({ lat, lon, timestampMs, accuracyM, altitudeM, followsGap });
  sampler.isLastPointPinned = false;
  sampler.corner = null;
}
