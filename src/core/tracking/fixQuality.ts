import { getDistanceM } from '../geo/distance';
import type { Vertex } from '../items/model';
import type { Fix } from './fix';

type TimedPosition = Pick<Fix, 'lat' | 'lon' | 'timestampMs' | 'accuracyM'>;

/** A fix with a larger accuracy radius never becomes an automatic point. */
export const MAX_ACCURACY_M = 30;

/** After this long without a usable fix, the signal counts as lost. */
export const SIGNAL_GAP_S = 30;
/** Where fixes are always sparse, a gap has to be this many times longer than the usual interval. */
const GAP_INTERVAL_RATIO = 3;

/** The errors of two fixes t seconds apart have the correlation exp(-t / ERROR_CORRELATION_S). */
export const ERROR_CORRELATION_S = 120;

const ASSUMED_ACCURACY_M = 5;

/** The reported accuracy radius, or that of a typical phone when it is missing or 0. */
export function getAccuracyM({ accuracyM }: { accuracyM: number | null }): number {
  return accuracyM || ASSUMED_ACCURACY_M;
}

export function getElapsedS(from: { timestampMs: number }, to: { timestampMs: number }): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}

export function isSignalGap(
  previous: TimedPosition,
  next: TimedPosition,
  usualIntervalS: number,
): boolean {
  const minGapS = Math.max(
    SIGNAL_GAP_S,
    GAP_INTERVAL_RATIO * Math.min(usualIntervalS, SIGNAL_GAP_S),
  );
  // Some platforms deliver no fixes at rest, and no ground is missed then.
  return (
    getElapsedS(previous, next) > minGapS && getDistanceM(previous, next) > 2 * getAccuracyM(next)
  );
}

/** The time of the fix that a vertex came from; null if it is not from GPS. */
export function getGpsTimestampMs({ source, recordedAt }: Vertex): number | null {
  return source === 'gps' && recordedAt !== null ? Date.parse(recordedAt) : null;
}
