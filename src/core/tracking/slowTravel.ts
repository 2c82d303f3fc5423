import { getDistanceM } from '../geo/distance';
import type { Position } from '../geo/position';
import { blendPositions } from './blendPositions';
import { getElapsedS } from './fixQuality';
import type { Sample } from './smoothFixes';
import type { Stop } from './stop';

const CHECKPOINT_INTERVAL_S = 5;
/**
 * Steadiness is the distance covered over the mean deviation from constant velocity. Drift can look
 * steady for a short time, so a shorter window needs more of it.
 */
const WINDOWS = [
  { checkpointCount: 25, minSteadiness: 16 },
  { checkpointCount: 13, minSteadiness: 32 },
  { checkpointCount: 7, minSteadiness: 64 },
] as const;
const MIN_DISTANCE_M = 2;
export const MAX_SLOW_SPEED_MPS = 0.4;
const MIN_PROGRESS_M = 2;

/** Detects travel that is as slow as drift, by its constant speed and direction. */
export interface SlowTravel {
  /** One sample per CHECKPOINT_INTERVAL_S, oldest first. */
  checkpoints: readonly Sample[];
  isSteady: boolean;
}

export const NO_SLOW_TRAVEL: SlowTravel = { checkpoints: [], isSteady: false };

export function updateSlowTravel(travel: SlowTravel, sample: Sample): SlowTravel {
  const latest = travel.checkpoints.at(-1);
  if (latest && getElapsedS(latest, sample) < CHECKPOINT_INTERVAL_S) return travel;
  const checkpoints = [...travel.checkpoints, sample].slice(-WINDOWS[0].checkpointCount);
  const isSteady = WINDOWS.some(
    ({ checkpointCount, minSteadiness }) =>
      checkpoints.length >= checkpointCount &&
      getSteadiness(checkpoints.slice(-checkpointCount), sample) > minSteadiness,
  );
  return { checkpoints, isSteady };
}

/** The checkpoints that lead away from `point` during `stop`, without those that only drift around it. */
export function getSlowDeparture(
  { checkpoints }: SlowTravel,
  stop: Stop,
  point: Position,
): Sample[] {
  const departure: Sample[] = [];
  let reachedM = 0;
  for (const checkpoint of checkpoints) {
    const offsetM = getDistanceM(point, checkpoint);
    if (checkpoint.timestampMs > stop.timestampMs && offsetM > reachedM + MIN_PROGRESS_M) {
      departure.push(checkpoint);
      reachedM = offsetM;
    }
  }
  return departure;
}

/** 0 when `route`, which ends with `end`, is too short or too fast for slow travel. */
function getSteadiness(route: readonly Sample[], end: Sample): number {
  const start = route[0] ?? end;
  const distanceM = getDistanceM(start, end);
  const durationS = getElapsedS(start, end);
  if (distanceM < MIN_DISTANCE_M || distanceM > MAX_SLOW_SPEED_MPS * durationS) return 0;
  const deviationSumM = route.reduce((sumM, sample) => {
    const expected = blendPositions(start, end, getElapsedS(start, sample) / durationS);
    return sumM + getDistanceM(expected, sample);
  }, 0);
  return distanceM / (deviationSumM / route.length);
}
