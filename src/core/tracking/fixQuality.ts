import type { Vertex } from '../items/model';

/** A fix with a larger accuracy radius never becomes an automatic point. */
export const MAX_ACCURACY_M = 30;

/** After this long without a usable fix, the signal counts as lost. */
export const SIGNAL_GAP_S = 30;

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

/** The time of the fix that a vertex came from; null if it is not from GPS. */
export function getGpsTimestampMs({ source, recordedAt }: Vertex): number | null {
  return source === 'gps' && recordedAt !== null ? Date.parse(recordedAt) : null;
}
