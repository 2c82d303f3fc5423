import { getDistanceM } from '../geo/distance';
import { isSamePosition, isValidPosition } from '../geo/position';
import type { Fix } from './fix';
import { getAccuracyM, getElapsedS, MAX_ACCURACY_M, SIGNAL_GAP_S } from './fixQuality';
import { getSpeedMps, isJump, MAX_SPEED_GAIN_MPS } from './jumps';

/** The number of fixes that the recent speed is measured over. */
const HISTORY_FIX_COUNT = 6;
/** A jump that lasts this long is a real change of position, not a reflection. */
const MAX_HOLD_S = 10;
const MAX_HELD_FIX_COUNT = 20;
/** A fix this close to the previous one in both time and space adds nothing but noise. */
const MIN_INTERVAL_S = 0.75;
const MIN_STEP_M = 2;
/** Some receivers repeat a position with new timestamps until they have the next one. */
const MIN_REPEAT_INTERVAL_S = 5;
/** This many fixes that lag by this long mean that the clock was set back. */
const CLOCK_RESET_FIX_COUNT = 3;
export const CLOCK_RESET_LAG_S = 60;

/** The first stage of the track filter: rejects unusable fixes, jumps and bad first fixes. */
export interface FixGate {
  latestTimestampMs: number;
  /**
   * The consecutive fixes that continue the track although their timestamps lag far behind. Null
   * during a late batch, whose fixes lag too, but begin where the user was then.
   */
  laggingCount: number | null;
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
    laggingCount: 0,
    acceptedCount: 0,
    isEstablished: false,
    history: [],
    held: [],
  };
}

export function stepFixGate(previousGate: FixGate, fix: Fix): GateResult {
  const lastAccepted = previousGate.history.at(-1);
  if (!isUsable(fix)) return acceptNothing(previousGate);
  if (!(fix.timestampMs > previousGate.latestTimestampMs)) {
    return acceptNothing(countLaggingFix(previousGate, fix));
  }
  if (lastAccepted && isRedundantFix(lastAccepted, fix)) return acceptNothing(previousGate);

  const gate = { ...previousGate, latestTimestampMs: fix.timestampMs, laggingCount: 0 };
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
    return acceptNothing({ ...gate, held });
  }
  return held.length > gate.acceptedCount
    ? restartTrack(gate, held)
    : acceptFixes({ ...gate, history: [] }, held);
}

/** True when `gate` would reject fixes until their timestamps catch up, and must be replaced. */
export function isClockReset(gate: FixGate): boolean {
  return (gate.laggingCount ?? 0) >= CLOCK_RESET_FIX_COUNT;
}

function countLaggingFix(gate: FixGate, fix: Fix): FixGate {
  const latest = gate.history.at(-1) ?? fix;
  if (gate.laggingCount === null || getElapsedS(fix, latest) <= CLOCK_RESET_LAG_S) return gate;
  const continuesTrack = getDistanceM(latest, fix) < 2 * MAX_ACCURACY_M;
  return { ...gate, laggingCount: continuesTrack ? gate.laggingCount + 1 : null };
}

function isRedundantFix(latest: Fix, fix: Fix): boolean {
  const minIntervalS = isSamePosition(latest, fix) ? MIN_REPEAT_INTERVAL_S : MIN_INTERVAL_S;
  return getElapsedS(latest, fix) < minIntervalS && getDistanceM(latest, fix) < MIN_STEP_M;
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

function acceptNothing(gate: FixGate): GateResult {
  return { gate, accepted: [], isRestart: false };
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

function getRecentSpeedMps(fixes: readonly Fix[]): number {
  const speedsMps = fixes.slice(1).map((fix, index) => getSpeedMps(fixes[index] ?? fix, fix));
  return speedsMps.reduce((sum, speedMps) => sum + speedMps, 0) / speedsMps.length;
}
