import type { UnitSystem } from '../settings';
import type { Fix } from '../tracking/fix';
import { getAccuracyM, MAX_ACCURACY_M } from '../tracking/fixQuality';
import { formatWholeLength } from '../units/format';

/** A walker is 14 m from a fix of this age, which is more than a good fix's error. */
const STALE_FIX_AGE_S = 10;
const GOOD_ACCURACY_M = 10;

export type AccuracyRating = 'Good' | 'Fair' | 'Poor';

export function isStaleAge(ageS: number): boolean {
  return ageS >= STALE_FIX_AGE_S;
}

/** A Poor fix never becomes an automatic point. */
export function rateAccuracy(fix: Pick<Fix, 'accuracyM'>): AccuracyRating {
  const accuracyM = getAccuracyM(fix);
  if (accuracyM > MAX_ACCURACY_M) return 'Poor';
  return accuracyM > GOOD_ACCURACY_M ? 'Fair' : 'Good';
}

/** "±4 m" */
export function formatAccuracy({ accuracyM }: Pick<Fix, 'accuracyM'>, units: UnitSystem): string {
  return accuracyM === null ? 'Accuracy unknown' : `±${formatWholeLength(accuracyM, units)}`;
}

/** "45 s", "2 min" or "3 h" */
export function formatFixAge(ageS: number): string {
  if (ageS < 60) return `${Math.floor(ageS)} s`;
  return ageS < 3600 ? `${Math.floor(ageS / 60)} min` : `${Math.floor(ageS / 3600)} h`;
}

/** Why a tap on `fix` needs the user's confirmation, or null when it needs none. */
export function getFixWarning(fix: Fix, ageS: number, units: UnitSystem) {
  const accuracyText = `The GPS position is only accurate to ${formatAccuracy(fix, units)}.`;
  const isPoor = rateAccuracy(fix) === 'Poor';
  if (isStaleAge(ageS)) {
    const ageText = `The last GPS fix is ${formatFixAge(ageS)} old, so it may not be where you are now.`;
    return { title: 'Old GPS position', message: isPoor ? `${ageText} ${accuracyText}` : ageText };
  }
  if (!isPoor) return null;
  return { title: 'Poor GPS accuracy', message: `${accuracyText} It improves under open sky.` };
}
