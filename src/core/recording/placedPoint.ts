import type { Position } from '../geo/position';
import type { Vertex } from '../items/model';
import type { Fix } from '../tracking/fix';

/** A position with its origin, before it joins an Item. */
export type PlacedPoint = Omit<Vertex, 'id' | 'part' | 'followsGap'>;

export const DUPLICATE_POINT_MESSAGE = 'This point is the same as the previous one.';

export function createGpsPoint(fix: Omit<Fix, 'speedMps' | 'headingDeg'>): PlacedPoint {
  const { lat, lon, accuracyM, altitudeM } = fix;
  const recordedAt = new Date(fix.timestampMs).toISOString();
  return { lat, lon, accuracyM, altitudeM, recordedAt, source: 'gps' };
}

export function createManualPoint(
  { lat, lon }: Position,
  source: 'manual' | 'search' | 'map',
): PlacedPoint {
  const recordedAt = new Date().toISOString();
  return { lat, lon, accuracyM: null, altitudeM: null, recordedAt, source };
}
