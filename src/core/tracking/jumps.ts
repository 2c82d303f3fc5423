import { getDistanceM } from '../geo/distance';
import type { Fix } from './fix';
import { getAccuracyM, getElapsedS } from './fixQuality';

/** A step is a jump when it exceeds this tolerance plus the distance that the user can cover. */
const JUMP_TOLERANCE_M = 6;
const JUMP_TOLERANCE_ACCURACY_RATIO = 0.5;
const SPEED_GAIN_RATIO = 1.5;
const MAX_ACCELERATION_MPS2 = 4;
export const MAX_SPEED_GAIN_MPS = 40;

/** True when `to` is out of reach from `from` for a user who travels at about `speedMps`. */
export function isJump(from: Fix, to: Fix, speedMps: number): boolean {
  const intervalS = getIntervalS(from, to);
  const speedGainMps = Math.min((MAX_ACCELERATION_MPS2 * intervalS) / 2, MAX_SPEED_GAIN_MPS);
  const reachM = (SPEED_GAIN_RATIO * speedMps + speedGainMps) * intervalS;
  return getDistanceM(from, to) > reachM + getToleranceM(from, to);
}

/**
 * Appends `next`, and drops the fix before it if that was a lone jump. After a long interval almost
 * any position is within reach, so only the following fix reveals such a jump.
 */
export function appendFix(fixes: readonly Fix[], next: Fix): Fix[] {
  const [earlier, previous, suspect] = fixes.slice(-3);
  if (!earlier || !previous || !suspect) return [...fixes, next];

  const speedMps = Math.max(
    getSpeedMps(earlier, previous),
    getSpeedMps(previous, next),
    next.speedMps ?? 0,
  );
  const intervalS = Math.min(getIntervalS(previous, suspect), getIntervalS(suspect, next));
  const reachM = SPEED_GAIN_RATIO * speedMps * intervalS + getToleranceM(previous, next);
  const detourM =
    getDistanceM(previous, suspect) + getDistanceM(suspect, next) - getDistanceM(previous, next);
  return [...(detourM > 2 * reachM ? fixes.slice(0, -1) : fixes), next];
}

export function getSpeedMps(from: Fix, to: Fix): number {
  return getDistanceM(from, to) / getIntervalS(from, to);
}

function getToleranceM(a: Fix, b: Fix): number {
  const accuracyM = Math.min(getAccuracyM(a), getAccuracyM(b));
  return JUMP_TOLERANCE_M + JUMP_TOLERANCE_ACCURACY_RATIO * accuracyM;
}

/** At least a second, because some platforms timestamp a fix on delivery, in bursts. */
function getIntervalS(from: Fix, to: Fix): number {
  return Math.max(1, getElapsedS(from, to));
}
