import { getDistanceM } from '../geo/distance';
import type { Position } from '../geo/position';
import type { Preferences } from '../settings';
import { getAccuracyM, getElapsedS, isSignalGap, SIGNAL_GAP_S } from './fixQuality';
import { closesKnot } from './knots';
import {
  getSlowDeparture,
  MAX_SLOW_SPEED_MPS,
  NO_SLOW_TRAVEL,
  updateSlowTravel,
  type SlowTravel,
} from './slowTravel';
import type { Sample } from './smoothFixes';
import {
  CONFIRMATION_S,
  extendStop,
  getClearDeparture,
  hasLeftStop,
  isStill,
  type Stop,
} from './stop';
import { toTrackPoint, type TrackPoint } from './trackPoint';

/** A corner gets its own point when cutting it would lose this share of `trackDistanceM`. */
const CORNER_DETOUR_RATIO = 0.05;
const MIN_STEP_M = 1;
/** Slow travel can pass for a stop for this long, and pulls the stop's center along meanwhile. */
const MAX_SLOW_DEPARTURE_S = 300;

export interface TrackOptions extends Pick<Preferences, 'trackDistanceM' | 'trackIntervalS'> {
  /** Knots are removed from an area's outline, up to this timestamp. By default they stay. */
  removesKnotsUntilMs?: number;
}

/** The last stage of the track filter: chooses which smoothed samples become points. */
export interface PointSampler {
  points: TrackPoint[];
  /** A point that the sampler continues from, and never moves. */
  pinnedPoint: TrackPoint | null;
  previous: Sample | null;
  previousIntervalS: number;
  isMoving: boolean;
  /** While `isMoving`, a stop that is not confirmed yet. */
  stop: Stop | null;
  /** The sample since the last point that makes the longest detour. */
  corner: Sample | null;
  slowTravel: SlowTravel;
}

export function createPointSampler(): PointSampler {
  return {
    points: [],
    pinnedPoint: null,
    previous: null,
    previousIntervalS: SIGNAL_GAP_S,
    isMoving: false,
    stop: null,
    corner: null,
    slowTravel: NO_SLOW_TRAVEL,
  };
}

/** Returns a new sampler. The functions below change that copy in place. */
export function addSamples(
  initial: PointSampler,
  samples: readonly Sample[],
  options: TrackOptions,
): PointSampler {
  const sampler = { ...initial, points: [...initial.points] };
  for (const sample of samples) {
    const previous = sampler.previous ?? sampler.pinnedPoint;
    sampler.slowTravel = updateSlowTravel(sampler.slowTravel, sample);
    if (!previous) {
      appendPoint(sampler, sample, options);
      sampler.stop = extendStop(null, sample);
    } else if (isSignalGap(previous, sample, sampler.previousIntervalS)) {
      sampler.points = [...getCompletedPoints(sampler), toTrackPoint(sample, true)];
      Object.assign(sampler, { isMoving: true, stop: null, corner: null });
    } else if (sampler.isMoving) {
      addMovingSample(sampler, sample, options);
    } else {
      addRestingSample(sampler, sample, options);
    }
    if (sampler.previous && previous) sampler.previousIntervalS = getElapsedS(previous, sample);
    sampler.previous = sample;
  }
  return sampler;
}

/** The points, continued to the latest sample. */
export function getCompletedPoints(sampler: PointSampler): TrackPoint[] {
  const { points, previous, isMoving } = sampler;
  const hasMoved = previous && isMoving && getStepM(sampler, previous) >= MIN_STEP_M;
  return hasMoved && !closesKnot(points, previous) ? [...points, toTrackPoint(previous)] : points;
}

export function isAtRest({ isMoving, stop, previous }: PointSampler): boolean {
  if (isMoving || !stop || !previous) return false;
  return stop.sampleCount > 1 && getElapsedS(stop, previous) >= CONFIRMATION_S;
}

function addMovingSample(sampler: PointSampler, sample: Sample, options: TrackOptions): void {
  const stepM = getDistanceM(sampler.previous ?? sampler.points.at(-1) ?? sample, sample);
  // Between sparse fixes the speed is also near zero where the route turns back.
  if (isStill(sample) && stepM < getAccuracyM(sample) && !sampler.slowTravel.isSteady) {
    sampler.stop = extendStop(sampler.stop, sample);
    updateCorner(sampler, sample);
    if (getElapsedS(sampler.stop, sample) >= CONFIRMATION_S)
      beginRest(sampler, sampler.stop, sample, options);
    return;
  }
  sampler.stop = null;
  addDuePoints(sampler, sample, options);
}

function addDuePoints(sampler: PointSampler, sample: Sample, options: TrackOptions): void {
  const detourM = updateCorner(sampler, sample);
  const { corner } = sampler;
  const isSharp = detourM > CORNER_DETOUR_RATIO * options.trackDistanceM;
  if (corner && isSharp) appendPoint(sampler, corner, options);
  const isDue = getElapsedS(sampler.points.at(-1) ?? sample, sample) >= options.trackIntervalS;
  if (getStepM(sampler, sample) >= (isDue ? MIN_STEP_M : options.trackDistanceM)) {
    appendPoint(sampler, sample, options);
  }
}

/** Updates `sampler.corner`, and returns the length that a straight edge to `sample` would lose. */
function updateCorner(sampler: PointSampler, sample: Sample): number {
  const getRouteM = (via: Sample | null) =>
    via ? getStepM(sampler, via) + getDistanceM(via, sample) : 0;
  const viaCornerM = getRouteM(sampler.corner);
  const viaPreviousM = getRouteM(sampler.previous);
  if (viaPreviousM >= viaCornerM) sampler.corner = sampler.previous;
  return Math.max(viaCornerM, viaPreviousM) - getStepM(sampler, sample);
}

function beginRest(sampler: PointSampler, stop: Stop, sample: Sample, options: TrackOptions): void {
  if (getStepM(sampler, stop.center) >= MIN_STEP_M) {
    appendPoint(sampler, { ...sample, ...stop.center, timestampMs: stop.timestampMs }, options);
  }
  sampler.isMoving = false;
  sampler.corner = null;
}

function addRestingSample(sampler: PointSampler, sample: Sample, options: TrackOptions): void {
  const stop = extendStop(sampler.stop, sample);
  if (sampler.slowTravel.isSteady || hasLeftStop(stop, sample)) {
    endRest(sampler, stop, sample, options);
  } else {
    sampler.stop = stop;
    moveLastPoint(sampler, stop.center, options);
  }
}

/** Fills in the points since the user set off. */
function endRest(sampler: PointSampler, stop: Stop, sample: Sample, options: TrackOptions): void {
  const isSlow = sample.speedMps < MAX_SLOW_SPEED_MPS;
  const hasCenterFollowed = isSlow && getElapsedS(stop, sample) < MAX_SLOW_DEPARTURE_S;
  if (hasCenterFollowed) moveLastPoint(sampler, stop.origin, options);
  const point = sampler.points.at(-1) ?? stop.center;
  const departure = isSlow
    ? [...getSlowDeparture(sampler.slowTravel, stop, point), sample]
    : getClearDeparture(stop, point);
  Object.assign(sampler, { isMoving: true, stop: null, previous: null });
  for (const departed of departure) {
    addDuePoints(sampler, departed, options);
    sampler.previous = departed;
  }
}

function moveLastPoint(sampler: PointSampler, { lat, lon }: Position, options: TrackOptions): void {
  const lastPoint = sampler.points.at(-1);
  if (!lastPoint || lastPoint === sampler.pinnedPoint) return;
  sampler.points.pop();
  pushPoint(sampler, { ...lastPoint, lat, lon }, options);
}

function appendPoint(sampler: PointSampler, sample: Sample, options: TrackOptions): void {
  pushPoint(sampler, toTrackPoint(sample), options);
  sampler.corner = null;
}

function pushPoint({ points }: PointSampler, point: TrackPoint, options: TrackOptions): void {
  const removesKnots = point.timestampMs <= (options.removesKnotsUntilMs ?? -Infinity);
  // Removing one point of a knot at a time keeps as much of the corner as possible.
  while (removesKnots && closesKnot(points, point)) points.pop();
  points.push(point);
}

function getStepM(sampler: PointSampler, position: Position): number {
  return getDistanceM(sampler.points.at(-1) ?? position, position);
}
