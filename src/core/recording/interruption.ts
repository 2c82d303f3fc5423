import { getDistanceM } from '../geo/distance';
import type { Vertex } from '../items/model';
import type { Fix } from '../tracking/fix';

const MAX_RESTART_DELAY_MS = 5 * 60_000;
const MAX_REST_DISTANCE_M = 50;

/**
 * Whether the first `fix` after a process restart belongs to the same outing as `lastVertex`.
 * Background updates also come back when the user opens the app at home on the next day.
 */
export function isSameOuting(lastVertex: Vertex | undefined, fix: Fix): boolean {
  if (!lastVertex?.recordedAt) return true;
  return (
    fix.timestampMs - Date.parse(lastVertex.recordedAt) <= MAX_RESTART_DELAY_MS ||
    getDistanceM(lastVertex, fix) <= MAX_REST_DISTANCE_M
  );
}
