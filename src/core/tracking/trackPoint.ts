import type { Position } from '../geo/position';
import type { Sample } from './smoothFixes';

/** An automatic point. */
export interface TrackPoint extends Position {
  timestampMs: number;
  accuracyM: number | null;
  altitudeM: number | null;
  /** True when the signal was lost on the way to this point. */
  followsGap: boolean;
}

export function toTrackPoint(sample: Sample, followsGap = false): TrackPoint {
  const { lat, lon, timestampMs, accuracyM, altitudeM } = sample;
  return { lat, lon, timestampMs, accuracyM, altitudeM, followsGap };
}
