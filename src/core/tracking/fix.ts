import type { Position } from '../geo/position';

/** One GPS reading. Adapters convert each platform's sentinel for "unknown" to null. */
export interface Fix extends Position {
  /** Milliseconds since the Unix epoch, as reported with the reading. */
  timestampMs: number;
  /** Horizontal accuracy radius. */
  accuracyM: number | null;
  altitudeM: number | null;
  speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  headingDeg: number | null;
}
