const MAX_JITTER_MS = 1000;

/** Relates a fix's timestamp to the device's clock, which can be minutes off without a network. */
export interface FixTiming {
  timestampMs: number;
  receivedAtMs: number;
  /** How far the device's clock is ahead of the timestamps. */
  clockOffsetMs: number;
}

export function getFixTiming(
  previous: FixTiming | null,
  timestampMs: number,
  receivedAtMs: number,
): FixTiming {
  if (!previous) return { timestampMs, receivedAtMs, clockOffsetMs: 0 };
  const intervalMs = timestampMs - previous.timestampMs;
  const receivedIntervalMs = receivedAtMs - previous.receivedAtMs;
  // Cached and batched fixes do not arrive at the rate of their timestamps.
  const isLive =
    Math.abs(receivedIntervalMs - intervalMs) < Math.min(intervalMs / 2, MAX_JITTER_MS);
  const clockOffsetMs = isLive ? receivedAtMs - timestampMs : previous.clockOffsetMs;
  return { timestampMs, receivedAtMs, clockOffsetMs };
}

export function getFixAgeS(timing: FixTiming, nowMs: number): number {
  const takenAtMs = Math.min(timing.timestampMs + timing.clockOffsetMs, timing.receivedAtMs);
  return (nowMs - takenAtMs) / 1000;
}
