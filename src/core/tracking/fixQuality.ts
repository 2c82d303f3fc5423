/** A fix with a larger accuracy radius never becomes an automatic point. */
export const MAX_ACCURACY_M = 30;

/** After this long without a usable fix, the signal counts as lost. */
export const SIGNAL_GAP_S = 30;

const ASSUMED_ACCURACY_M = 8;
const MIN_ACCURACY_M = 0.1;

/** The reported accuracy radius, or that of a typical phone when none is reported. */
export function getAccuracyM({ accuracyM }: { accuracyM: number | null }): number {
  return Math.max(MIN_ACCURACY_M, accuracyM ?? ASSUMED_ACCURACY_M);
}

/** GPS error decays as exp(-t / ERROR_CORRELATION_S), so consecutive fixes share most of it. */
export const ERROR_CORRELATION_S = 60;

export function getElapsedS(from: { timestampMs: number }, to: { timestampMs: number }): number {
  return (to.timestampMs - from.timestampMs) / 1000;
}
