import { getDistanceM } from '../geo/distance';
import { blendPositions } from './blendPositions';
import type { Fix } from './fix';
import { ERROR_CORRELATION_S, getAccuracyM, getElapsedS, SIGNAL_GAP_S } from './fixQuality';

/** How long the user stands still before the average counts as settled. */
export const SETTLE_DURATION_S = 20;
const SETTLE_FIX_COUNT = 3;
/** A fix farther from the mean than this many accuracy radii is an outlier. */
const OUTLIER_ACCURACY_RATIO = 3;
/** Outliers that persist this long mean that the user moved, or that the first fixes were bad. */
const MAX_OUTLIER_COUNT = 10;

export interface CornerAverage {
  /** The averaged position and its accuracy, with the latest timestamp. */
  fix: Fix;
  fixCount: number;
  durationS: number;
  isSettled: boolean;
  /** The sum of 1 / accuracyM² over the averaged fixes. */
  totalWeight: number;
  /** The number of consecutive fixes that were rejected. */
  outlierCount: number;
}

/** Adds `fix` to an average that weights each fix by its accuracy. Pass null to start one. */
export function addCornerFix(average: CornerAverage | null, fix: Fix): CornerAverage {
  const weight = getAccuracyM(fix) ** -2;
  if (!average) {
    return {
      fix,
      fixCount: 1,
      durationS: 0,
      isSettled: false,
      totalWeight: weight,
      outlierCount: 0,
    };
  }
  const mean = average.fix;
  if (fix.timestampMs <= mean.timestampMs) return average;
  // A lone fix before a gap is the phone's cached position.
  if (average.fixCount === 1 && getElapsedS(mean, fix) > SIGNAL_GAP_S)
    return addCornerFix(null, fix);

  const toleranceM = OUTLIER_ACCURACY_RATIO * Math.max(getAccuracyM(fix), getAccuracyM(mean));
  if (getDistanceM(mean, fix) > toleranceM) {
    const outlierCount = average.outlierCount + 1;
    const isMeanWrong = outlierCount > Math.min(average.fixCount, MAX_OUTLIER_COUNT);
    return isMeanWrong ? addCornerFix(null, fix) : { ...average, outlierCount };
  }

  const fixCount = average.fixCount + 1;
  const durationS = average.durationS + getElapsedS(mean, fix);
  const totalWeight = average.totalWeight + weight;
  // Consecutive fixes share most of their error, so time improves the mean and their number does not.
  const independentCount = Math.min(fixCount, 1 + durationS / (2 * ERROR_CORRELATION_S));
  return {
    fix: {
      ...fix,
      ...blendPositions(mean, fix, weight / totalWeight),
      accuracyM: Math.sqrt(fixCount / totalWeight / independentCount),
      altitudeM: blendAltitudes(mean.altitudeM, fix.altitudeM, weight / totalWeight),
    },
    fixCount,
    durationS,
    isSettled: durationS >= SETTLE_DURATION_S && fixCount >= SETTLE_FIX_COUNT,
    totalWeight,
    outlierCount: 0,
  };
}

function blendAltitudes(
  meanM: number | null,
  addedM: number | null,
  weight: number,
): number | null {
  if (meanM === null || addedM === null) return meanM ?? addedM;
  return meanM + weight * (addedM - meanM);
}
