import { RADIANS_PER_DEGREE } from '../geo/ellipsoid';
import { createLocalPlane, getSegmentDistanceM, type PlanePoint } from '../geo/localPlane';
import type { Position } from '../geo/position';
import type { Fix } from './fix';
import { getAccuracyM, getElapsedS } from './fixQuality';
import { smoothMeasurements, type Measurement } from './kalmanSmoother';
import { getMedian } from './median';

const MIN_NOISE_M = 0.05;
const NOISE_ROUGHNESS_RATIO = 8;
const NOISE_EXCESS_ACCURACY_RATIO = 1;
const MAX_NOISE_ACCURACY_RATIO = 2;
const VELOCITY_NOISE_MPS = 0.3;
const VELOCITY_NOISE_SPEED_RATIO = 0.1;
const WALKING_ACCELERATION_DENSITY = 0.05;
const WALKING_SPEED_MPS = 1.5;
const SPEED_EXPONENT = 3;
const MIN_ROUGHNESS_SAMPLE_COUNT = 5;

/** A fix after smoothing. */
export interface Sample extends Position {
  timestampMs: number;
  accuracyM: number | null;
  altitudeM: number | null;
  speedMps: number;
  roughnessM: number;
  hasVelocity: boolean;
}

export function smoothFixes(fixes: readonly Fix[]): Sample[] {
  const latest = fixes.at(-1);
  if (!latest) return [];
  const plane = createLocalPlane(latest);
  const points = fixes.map(plane.toPlane);
  const roughnessM = getRoughnessM(points);
  const bestAccuracyM = Math.min(...fixes.map(getAccuracyM));

  const measurements = fixes.map((fix, index): Measurement => {
    const { x, y } = plane.toPlane(fix);
    const noiseM =
      MIN_NOISE_M +
      Math.min(NOISE_ROUGHNESS_RATIO * roughnessM, MAX_NOISE_ACCURACY_RATIO * bestAccuracyM) +
      NOISE_EXCESS_ACCURACY_RATIO * (getAccuracyM(fix) - bestAccuracyM);
    const before = fixes[Math.max(0, index - 3)] ?? fix;
    const after = fixes[index + 2] ?? latest;
    const start = plane.toPlane(before);
    const end = plane.toPlane(after);
    const speedMps =
      Math.hypot(end.x - start.x, end.y - start.y) / (getElapsedS(before, after) || 1);
    return {
      x,
      y,
      timeS: getElapsedS(latest, fix),
      positionVariance: noiseM ** 2,
      velocity: getVelocity(fix),
      velocityVariance: (VELOCITY_NOISE_MPS + VELOCITY_NOISE_SPEED_RATIO * speedMps) ** 2,
      accelerationDensity:
        WALKING_ACCELERATION_DENSITY *
        Math.min(100, Math.max(1, speedMps / WALKING_SPEED_MPS)) ** SPEED_EXPONENT,
    };
  });

  return smoothMeasurements(measurements).map((estimate, index) => {
    const fix = fixes[index] ?? latest;
    const { lat, lon } = plane.toPosition(estimate);
    return {
      lat,
      lon,
      timestampMs: fix.timestampMs,
      accuracyM: fix.accuracyM,
      altitudeM: fix.altitudeM,
      speedMps: Math.hypot(estimate.velocityX, estimate.velocityY),
      roughnessM,
      hasVelocity: fix.speedMps !== null && fix.headingDeg !== null,
    };
  });
}

function getRoughnessM(points: readonly PlanePoint[]): number {
  const offsetsM: number[] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (previous && next) offsetsM.push(getSegmentDistanceM(point, previous, next));
  });
  if (offsetsM.length < MIN_ROUGHNESS_SAMPLE_COUNT) return 0;
  return getMedian(offsetsM);
}

function getVelocity({ speedMps, headingDeg }: Fix): PlanePoint | null {
  if (speedMps === 0) return { x: 0, y: 0 };
  if (speedMps === null || headingDeg === null) return null;
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return { x: speedMps * Math.sin(headingRad), y: speedMps * Math.cos(headingRad) };
}
