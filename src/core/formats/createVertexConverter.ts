import { wrapLon } from '../geo/unwrap';
import type { Vertex } from '../items/model';
import type { FilePoint } from './feature';
import type { ReportProblem } from './validateShapes';
import { parseTime } from './values';

/** Garmin units write 1e25 for an unknown altitude. */
const MAX_PLAUSIBLE_LENGTH_M = 1e8;
/** Every counter value of one import has as many digits as this one. */
const FIRST_COUNTER_VALUE = 1_000_000;

function toPlausibleLengthM(lengthM: number | null = null): number | null {
  return lengthM !== null && Math.abs(lengthM) < MAX_PLAUSIBLE_LENGTH_M ? lengthM : null;
}

/**
 * Returns a function that converts the points of one file. Their ids are one random UUID that ends
 * in a counter, because `crypto.randomUUID` is a native call on phones.
 */
export function createVertexConverter() {
  const idPrefix = crypto.randomUUID().slice(0, -String(FIRST_COUNTER_VALUE).length);
  let counter = FIRST_COUNTER_VALUE;

  return (point: FilePoint, part: number, report: ReportProblem): Vertex => {
    const recordedAt = point.time ? parseTime(point.time) : null;
    const altitudeM = toPlausibleLengthM(point.altitudeM);
    if (point.time && !recordedAt) report('Times not written like 2024-03-31 14:05 were left out.');
    if (altitudeM !== point.altitudeM) {
      report('Altitudes that are not usable numbers were left out.');
    }
    return {
      id: `${idPrefix}${counter++}`,
      lat: point.lat,
      lon: wrapLon(point.lon),
      part,
      accuracyM: toPlausibleLengthM(point.accuracyM),
      altitudeM,
      recordedAt,
      source: 'import',
      followsGap: false,
    };
  };
}
