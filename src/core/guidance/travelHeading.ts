import { getBearingDeg, getDistanceM } from '../geo/distance';
import type { Fix } from '../tracking/fix';
import { getAccuracyM, getElapsedS } from '../tracking/fixQuality';

/** Below this speed a receiver's own heading is noise. */
const MIN_HEADING_SPEED_MPS = 0.6;
const MIN_BASELINE_M = 3;
/** After standing this long, the user may face any way. */
const MAX_HEADING_AGE_S = 20;

/** The direction of travel, which aims the arrow on a device without a compass. */
export interface TravelHeading {
  /** Clockwise from true north; null until the user moves. */
  headingDeg: number | null;
  /** The fix at which the heading was last measured. */
  anchor: Fix;
}

export function updateTravelHeading(travel: TravelHeading | null, fix: Fix): TravelHeading {
  if (fix.headingDeg !== null && (fix.speedMps ?? 0) >= MIN_HEADING_SPEED_MPS) {
    return { headingDeg: fix.headingDeg, anchor: fix };
  }
  if (!travel) return { headingDeg: null, anchor: fix };

  const { anchor } = travel;
  const baselineM = Math.max(MIN_BASELINE_M, getAccuracyM(fix));
  if (getDistanceM(anchor, fix) >= baselineM) {
    return { headingDeg: getBearingDeg(anchor, fix), anchor: fix };
  }
  return getElapsedS(anchor, fix) > MAX_HEADING_AGE_S ? { headingDeg: null, anchor } : travel;
}
