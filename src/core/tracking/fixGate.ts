import { getDistanceM } from '../geo/distance';
import { isValidPosition } from '../geo/position';
import type { Fix } from './fix';
import { getAccuracyM, getElapsedS, MAX_ACCURACY_M, SIGNAL_GAP_S } from './fixQuality';

/** A step is a jump when it exceeds this tolerance plus the distance that the user can cover. */
const JUMP_TOLERANCE_M = 6;
const JUMP_TOLERANCE_ACCURACY_RATIO = 0.5;
const SPEED_GAIN_RATIO = 1.5;
const MAX_ACCELERATION_MPS2 = 4;
const MAX_SPEED_GAIN_MPS = 40;
/** The number of fixes that the recent speed is measured over. */
const HISTORY_FIX_COUNT = 6;
/** A jump that lasts this long is a real change of position, not a reflection. */
const MAX_HOLD_S = 10;
const MAX_HELD_FIX_COUNT = 20;

/** The first stage of the track filter: rejects unusable fixes, jumps and bad first fixes. */
export interface FixGate {
  latestTimestampMs: number;
  acceptedCount: number;
  /** False until three consecutive fixes agree; there is no track to test against before. */
  isEstablished: boolean;
  /** The latest accepted fixes, oldest first. */
  history: readonly Fix[];
  /** The fixes since a jump, held until the track returns or the jump persists. */
  held: readonly Fix[];
}

export interface GateResult {
  gate: FixGate;
  accepted: readonly Fix[];
  /** True when the track began with bad fixes, and `accepted` supersedes all earlier ones. */
  isRestart: boolean;
}

export function createFixGate(): FixGate {
  return {
    latestTimestampMs: -Infinity,
    acceptedCount: 0,
    isEstablished: false,
    history: [],
    held: [],
  };
}

export function stepFixGate(previousGate: FixGate, fix: Fix): GateResult {
  if (!isUsable(fix) || !(fix.timestampMs > previousGate.latestTimestampMs)) {
    return { gate: previousGate, accepted: [], isRestart: false };
  }
  const gate = { ...previousGate, latestTimestampMs: fix.timestampMs };
  const lastAccepted = gate.history.at(-1);
  if (!gate.isEstablished || !lastAccepted) return acceptInitialFix(gate, fix);

  const speedMps = getRecentSpeedMps(gate.history);
  const lastHeld = gate.held.at(-1);
  const continuesJump = lastHeld !== undefined && !isJump(lastHeld, fix, speedMps);
  if (!continuesJump && !isJump(lastAccepted, fix, speedMps)) return acceptFixes(gate, [fix]);

  const held = [...gate.held, fix];
  const isAcceleration =
    held.length === 2 && getSteadySpeedMps(lastAccepted, lastHeld ?? fix, fix) !== null;
  if (isAcceleration) return acceptFixes({ ...gate, history: [] }, held);
  if (getElapsedS(gate.held[0] ?? fix, fix) < MAX_HOLD_S && held.length < MAX_HELD_FIX_COUNT) {
    return { gate: { ...gate, held }, accepted: [], isRestart: false };
  }
  return held.length > gate.acceptedCount
    ? restartTrack(gate, held)
    : acceptFixes({ ...gate, history: [] }, held);
}

/** Accepts `fix` at once. The first three fixes that agree discard earlier ones that contradict them. */
function acceptInitialFix(gate: FixGate, fix: Fix): GateResult {
  const [second, first, suspect] = [...gate.history].reverse();
  if (!first || !second || isCachedFix(first, second, fix)) return acceptFixes(gate, [fix]);
  const speedMps = getSteadySpeedMps(first, second, fix);
  if (speedMps === null) return acceptFixes(gate, [fix]);

  const established = { ...gate, isEstablished: true, history: [first, second] };
  const hasBadStart =
    suspect !== undefined &&
    speedMps < MAX_SPEED_GAIN_MPS &&
    (isCachedFix(suspect, first, second) || isJump(suspect, first, speedMps));
  return hasBadStart
    ? restartTrack(established, [first, second, fix])
    : acceptFixes(established, [fix]);
}

/** Phones begin with their last known position, which can be hours older than the fixes after it. */
function isCachedFix(fix: Fix, next: Fix, afterNext: Fix): boolean {
  const isOld = getElapsedS(fix, next) > SIGNAL_GAP_S && getElapsedS(next, afterNext) < MAX_HOLD_S;
  return isOld && getDistanceM(fix, next) > 2 * getAccuracyM(next);
}

/** The speed over three consecutive fixes, or null if one of their two steps is a jump. */
function getSteadySpeedMps(a: Fix, b: Fix, c: Fix): number | null {
  const speedMps = Math.min(getSpeedMps(a, b), getSpeedMps(b, c), getSpeedMps(a, c));
  return isJump(a, b, speedMps) || isJump(b, c, speedMps) ? null : speedMps;
}

function acceptFixes(gate: FixGate, accepted: Fix[]): GateResult {
  const history = [...gate.history, ...accepted].slice(-HISTORY_FIX_COUNT);
  const acceptedCount = gate.acceptedCount + accepted.length;
  return { gate: { ...gate, acceptedCount, history, held: [] }, accepted, isRestart: false };
}

function restartTrack(gate: FixGate, accepted: Fix[]): GateResult {
  return { ...acceptFixes({ ...gate, acceptedCount: 0, history: [] }, accepted), isRestart: true };
}

/** False for invalid coordinates, and for (0, 0), which receivers report without a position. */
export function hasPosition(fix: Fix): boolean {
  return isValidPosition(fix) && !(fix.lat === 0 && fix.lon === 0);
}

function isUsable(fix: Fix): boolean {
  return hasPosition(fix) && getAccuracyM(fix) <= MAX_ACCURACY_M;
}

/** True when `to` is out of reach from `from` for a user who travels at about `speedMps`. */
function isJump(from: Fix, to: Fix, speedMps: number): boolean {
  const intervalS = getIntervalS(from, to);
  const speedGainMps = Math.min((MAX_ACCELERATION_MPS2 * intervalS) / 2, MAX_SPEED_GAIN_MPS);
  const reachM = (SPEED_GAIN_RATIO * speedMps + speedGainMps) * intervalS;
  const accuracyM = Math.min(getAccuracyM(from), getAccuracyM(to));
  const toleranceM = JUMP_TOLERANCE_M + JUMP_TOLERANCE_ACCURACY_RATIO * accuracyM;
  return getDistanceM(from, to) > reachM + toleranceM;
}

function getRecentSpeedMps(fixes: readonly Fix[]): number {
  const speedsMps = fixes.slice(1).map((fix, index) => getSpeedMps(fixes[index] ?? fix, fix));
  return speedsMps.reduce((sum, speedMps) => sum + speedMps, 0) / speedsMps.length;
}

function getSpeedMps(from: Fix, to: Fix): number {
  return getDistanceM(from, to) / getIntervalS(from, to);
}

/** At least a second, because some platforms timestamp a fix on delivery, in bursts. */
function getIntervalS(from: Fix, to: Fix): number {
  return Math.max(1, getElapsedS(from, to));
}
