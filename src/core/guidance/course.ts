import { getBearingDeg, getDistanceM } from '../geo/distance';
import type { Position } from '../geo/position';
import type { Fix } from '../tracking/fix';
import { getAccuracyM, MAX_ACCURACY_M } from '../tracking/fixQuality';

/** The arrival radius is the fix's accuracy radius, within these limits. */
const MIN_ARRIVAL_RADIUS_M = 3;
const MAX_ARRIVAL_RADIUS_M = 15;
/** An arrival ends only at this multiple of its radius, so that drift does not repeat it. */
const DEPARTURE_RADIUS_RATIO = 2;

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** The straight line from the user to a target. */
export interface Course {
  distanceM: number;
  /** Clockwise from true north. */
  bearingDeg: number;
}

export function getCourse(from: Position, target: Position): Course {
  return { distanceM: getDistanceM(from, target), bearingDeg: getBearingDeg(from, target) };
}

export function isAtTarget(fix: Fix, target: Position, wasAtTarget: boolean): boolean {
  const accuracyM = getAccuracyM(fix);
  if (!wasAtTarget && accuracyM > MAX_ACCURACY_M) return false;
  const radiusM = Math.min(MAX_ARRIVAL_RADIUS_M, Math.max(MIN_ARRIVAL_RADIUS_M, accuracyM));
  return getDistanceM(fix, target) <= (wasAtTarget ? DEPARTURE_RADIUS_RATIO : 1) * radiusM;
}

/** The shorter rotation from `fromDeg` to `toDeg`, in [-180, 180]; clockwise is positive. */
export function getTurnDeg(fromDeg: number, toDeg: number): number {
  const turnDeg = toDeg - fromDeg;
  return turnDeg - 360 * Math.round(turnDeg / 360);
}

/** The arrow in words. */
export function describeTurn(turnDeg: number): string {
  const side = turnDeg < 0 ? 'left' : 'right';
  if (Math.abs(turnDeg) <= 15) return 'Straight ahead';
  if (Math.abs(turnDeg) <= 60) return `Bear ${side}`;
  return Math.abs(turnDeg) <= 135 ? `Turn ${side}` : 'Turn around';
}

/** "NE" */
export function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(bearingDeg / 45)] ?? 'N';
}
