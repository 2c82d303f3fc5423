import { getDistanceM } from '../geo/distance';
import { isValidPosition } from '../geo/position';
import type { Fix } from './fix';
import { getAccuracyM, getElapsedS, MAX_ACCURACY_M, SIGNAL_GAP_S } from './fixQuality';

const JUMP_TOLERANCE_M = 6;
const JUMP_TOLERANCE_ACCURACY_RATIO = 0.5;
const SPEED_GAIN_RATIO = 1.5;
const MAX_ACCELERATION_MPS2 = 2;
const MAX_SPEED_GAIN_MPS = 40;
/** With fewer accepted fixes there is no track to test a new fix against. */
const HISTORY_FIX_COUNT = 6;
/** A jump that lasts this long is a real change of position, not a reflection. */
const MAX_HOLD_S = 10;
const MAX_HELD_FIX_COUNT = 20;

/** The first stage of the track filter: rejects unusable fixes, jumps and bad first fixes. */
export interface FixGate {
  latestTimestampMs: number;
  acceptedCount: number;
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
  return { latestTimestampMs: -Infinity, acceptedCount: 0, history: [], held: [] };
}

export function stepFixGate(previousGate: FixGate, fix: Fix): GateResult {
  if (!isUsable(fix) || !(fix.timestampMs > previousGate.latestTimestampMs)) {
    return { gate: previousGate, accepted: [], isRestart: false };
  }
  const gate = { ...previousGate, latestTimestampMs: fix.timestampMs };
  const lastAccepted = gate.history[HISTORY_FIX_COUNT - 1];
  if (!lastAccepted) return acceptInitialFix(gate, fix);

  const speedMps = getMeanSpeedMps(gate.history);
  const lastHeld = gate.held.at(-1);
  const continuesJump = lastHeld !== undefined && !isJump(lastHeld, fix, speedMps);
  if (!continuesJump && !isJump(lastAccepted, fix, speedMps)) return acceptFixes(gate, [fix]);

  const held = [...gate.held, fix];
  if (getElapsedS(gate.held[0] ?? fix, fix) < MAX_HOLD_S && held.length < MAX_HELD_FIX_COUNT) {
    return { gate: { ...gate, held }, accepted: [], isRestart: false };
  }
  return held.length > gate.acceptedCount ? restartTrack(gate, held) : acceptFixes(gate, held);
}

/** Accepts `fix` at once, and discards the fixes before the last three if those contradict them. */
function acceptInitialFix(gate: FixGate, fix: Fix): GateResult {
  const [suspect, first, second] = gate.history.slice(-3);
  if (!suspect || !first || !second) return acceptFixes(gate, [fix]);

  const speedMps = Math.min(getMeanSpeedMps([first, second]), getMeanSpeedMps([second, fix]));
  const isConsistent =
    speedMps < MAX_SPEED_GAIN_MPS &&
    !isJump(first, second, speedMps) &&
    !isJump(second, fix, speedMps);
  // Phones begin with their last known position, which can be hours old.
  const isCached =
    suspect === gate.history[0] &&
    getElapsedS(suspect, first) > SIGNAL_GAP_S &&
    getElapsedS(first, fix) < SIGNAL_GAP_S;
  return isConsistent && (isCached || isJump(suspect, first, speedMps))
    ? restartTrack(gate, [first, second, fix])
    : acceptFixes(gate, [fix]);
}

function acceptFixes(gate: FixGate, accepted: Fix[]): GateResult {
  const history = [...gate.history, ...accepted].slice(-HISTORY_FIX_COUNT);
  const acceptedCount = gate.acceptedCount + accepted.length;
  return { gate: { ...gate, acceptedCount, history, held: [] }, accepted, isRestart: false };
}

function restartTrack(gate: FixGate, accepted: Fix[]): GateResult {
  return { ...acceptFixes({ ...gate, acceptedCount: 0, history: [] }, accepted), isRestart: true };
}

function isUsable(fix: Fix): boolean {
  // Receivers report (0, 0) when they have no position.
  const isPlaceholder = fix.lat === 0 && fix.lon === 0;
  return isValidPosition(fix) && !isPlaceholder && getAccuracyM(fix) <= MAX_ACCURACY_M;
}

/** True when `to` is out of reach from `from` for a user who travels at about `speedMps`. */
function isJump(from: Fix, to: Fix, speedMps: number): boolean {
  const intervalS = getIntervalS(from, to);
  const speedGainMps = Math.min(MAX_ACCELERATION_MPS2 * intervalS, MAX_SPEED_GAIN_MPS);
  const reachM = (SPEED_GAIN_RATIO * speedMps + speedGainMps) * intervalS;
  const accuracyM = Math.min(getAccuracyM(from), getAccuracyM(to));
  const toleranceM = JUMP_TOLERANCE_M + JUMP_TOLERANCE_ACCURACY_RATIO * accuracyM;
  return getDistanceM(from, to) > reachM + toleranceM;
}

function getMeanSpeedMps(fixes: readonly Fix[]): number {
  let lengthM = 0;
  let durationS = 0;
  fixes.forEach((fix, index) => {
    const previous = fixes[index - 1];
    if (!previous) return;
    lengthM += getDistanceM(previous, fix);
    durationS += getIntervalS(previous, fix);
  });
  return lengthM / durationS;
}

/** At least a second, because some platforms timestamp a fix on delivery, in bursts. */
function getIntervalS(from: Fix, to: Fix): number {
  return Math.max(1, getElapsedS(from, to));
}
