import { getDistanceM } from '../geo/distance';
import { RADIANS_PER_DEGREE } from '../geo/ellipsoid';
import { createLocalPlane, getSegmentDistanceM, type PlanePoint } from '../geo/localPlane';
import type { Position } from '../geo/position';
import type { Fix } from './fix';
import { getAccuracyM, getElapsedS } from './fixQuality';
import { smoothMeasurements, type Estimate, type Measurement } from './kalmanSmoother';
import { getMedian } from './median';

/** The position noise that the smoother assumes: a multiple of the roughness, within limits. */
const MIN_NOISE_M = 0.05;
const NOISE_ROUGHNESS_RATIO = 3;
const MAX_NOISE_ACCURACY_RATIO = 0.5;
/** The share of a chord's length by which a real route bends away from it. */
const BEND_CHORD_RATIO = 0.06;
const MIN_ROUGHNESS_OFFSET_COUNT = 5;

/** A receiver's position converges more slowly than its reported accuracy. */
const WARM_UP_S = 10;
const WARM_UP_ACCURACY_RATIO = 3;
/** A fix whose accuracy radius is this many times the best nearby one gets less weight. */
const POOR_ACCURACY_RATIO = 3;

const VELOCITY_NOISE_MPS = 0.3;
/** Drift and noise rarely reach this speed. */
const CLEAR_SPEED_MPS = 0.5;
const WALKING_SPEED_MPS = 1.5;
/** In m²/s³: between turns, a walker's velocity changes by about 0.2 m/s in a second. */
const WALKING_ACCELERATION_DENSITY = 0.03;
/** A real turn is about this many times sharper than it is after smoothing. */
const TURN_SHARPNESS_RATIO = 2;
const MAX_SPEED_RATIO = 100;

/** Seconds, per metre of roughness, on each side of a sample over which its speed is measured. */
const SPEED_SPAN_ROUGHNESS_RATIO = 20;
const MAX_SPEED_SPAN_S = 8;

/** A fix after smoothing. */
export interface Sample extends Position {
  timestampMs: number;
  accuracyM: number | null;
  altitudeM: number | null;
  speedMps: number;
  /** The scatter of the raw positions around this sample. */
  roughnessM: number;
  /** True when the receiver's own speed, which does not drift with its position, shows movement. */
  isDopplerMoving: boolean;
}

/**
 * Smooths consecutive `fixes` only as much as their own roughness calls for: most phones already
 * smooth their fixes, and smoothing those again cuts real bends. `firstFix` began the track.
 */
export function smoothFixes(fixes: readonly Fix[], firstFix: Fix): Sample[] {
  const latestFix = fixes.at(-1) ?? firstFix;
  const plane = createLocalPlane(latestFix);
  const points = fixes.map(plane.toPlane);
  const roughnessM = getRoughnessM(points);
  const bestAccuracyM = Math.min(...fixes.map(getAccuracyM));
  const scatterM = Math.min(
    NOISE_ROUGHNESS_RATIO * roughnessM,
    MAX_NOISE_ACCURACY_RATIO * bestAccuracyM,
  );
  const initialErrorM =
    WARM_UP_ACCURACY_RATIO * Math.max(0, getAccuracyM(firstFix) - bestAccuracyM);

  // Some phones report an unknown speed as 0.
  const hasDoppler = fixes.some((fix) => fix.speedMps);

  const measurements = points.map(({ x, y }, index): Measurement => {
    const fix = fixes[index] ?? latestFix;
    const timeS = getElapsedS(firstFix, fix);
    const warmUpM = initialErrorM * Math.exp(-timeS / WARM_UP_S);
    const poorAccuracyM = Math.max(0, getAccuracyM(fix) - POOR_ACCURACY_RATIO * bestAccuracyM);
    const speedMps =
      fix.speedMps || getChordSpeedMps(fixes[index - 3] ?? fix, fixes[index + 2] ?? latestFix);
    const speedRatio = Math.min(MAX_SPEED_RATIO, Math.max(1, speedMps / WALKING_SPEED_MPS));
    return {
      x,
      y,
      timeS,
      positionVariance: (MIN_NOISE_M + scatterM + warmUpM + poorAccuracyM) ** 2,
      velocity: hasDoppler ? getDopplerVelocity(fix) : null,
      velocityVariance: (VELOCITY_NOISE_MPS * speedRatio) ** 2,
      // The fourth power keeps the smoothed stretch equally long in metres at any speed.
      accelerationDensity: WALKING_ACCELERATION_DENSITY * speedRatio ** 4,
    };
  });

  const estimates = smoothPreservingTurns(measurements);
  // The rougher the fixes, the longer it takes for real movement to stand out from drift.
  const spanS = Math.min(MAX_SPEED_SPAN_S, SPEED_SPAN_ROUGHNESS_RATIO * roughnessM);
  const spanCount = fixes.filter((fix) => getElapsedS(fix, latestFix) <= spanS).length - 1;
  return estimates.map((estimate, index) => {
    const start = estimates[Math.max(0, index - spanCount)] ?? estimate;
    const end = estimates[index + spanCount] ?? estimates.at(-1) ?? estimate;
    const { timestampMs, accuracyM, altitudeM, speedMps } = fixes[index] ?? latestFix;
    const { lat, lon } = plane.toPosition(estimate);
    return {
      lat,
      lon,
      timestampMs,
      accuracyM,
      altitudeM,
      speedMps: getSmoothedSpeedMps(start, end),
      roughnessM,
      isDopplerMoving: (speedMps ?? 0) > CLEAR_SPEED_MPS,
    };
  });
}

/** A first pass finds the turns, and the second allows more acceleration in them. */
function smoothPreservingTurns(measurements: readonly Measurement[]): Estimate[] {
  const estimates = smoothMeasurements(measurements);
  return smoothMeasurements(
    measurements.map((measurement, index) => {
      const from = estimates[index - 1];
      const to = estimates[index];
      if (!from || !to) return measurement;
      const changeMps = Math.hypot(to.velocityX - from.velocityX, to.velocityY - from.velocityY);
      const turnDensity = (TURN_SHARPNESS_RATIO * changeMps) ** 2 / (to.timeS - from.timeS);
      return { ...measurement, accelerationDensity: measurement.accelerationDensity + turnDensity };
    }),
  );
}

/** The median offset of a point from the chord between its neighbours, beyond a plausible bend. */
function getRoughnessM(points: readonly PlanePoint[]): number {
  const offsetsM: number[] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) return;
    const chordM = Math.hypot(next.x - previous.x, next.y - previous.y);
    offsetsM.push(getSegmentDistanceM(point, previous, next) - BEND_CHORD_RATIO * chordM);
  });
  return offsetsM.length < MIN_ROUGHNESS_OFFSET_COUNT ? 0 : Math.max(0, getMedian(offsetsM));
}

function getChordSpeedMps(from: Fix, to: Fix): number {
  return from === to ? 0 : getDistanceM(from, to) / getElapsedS(from, to);
}

function getDopplerVelocity({ speedMps, headingDeg }: Fix): PlanePoint | null {
  if (speedMps === 0) return { x: 0, y: 0 };
  if (speedMps === null || headingDeg === null) return null;
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return { x: speedMps * Math.sin(headingRad), y: speedMps * Math.cos(headingRad) };
}

function getSmoothedSpeedMps(start: Estimate, end: Estimate): number {
  if (start === end) return Math.hypot(end.velocityX, end.velocityY);
  return Math.hypot(end.x - start.x, end.y - start.y) / (end.timeS - start.timeS);
}
