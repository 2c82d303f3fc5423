import { getDistanceM } from '../geo/distance';
import type { Position } from '../geo/position';
import { blendPositions } from './blendPositions';
import { getAccuracyM, getElapsedS } from './fixQuality';
import type { Sample } from './smoothFixes';

/** Rest or movement has to last this long to count. */
export const CONFIRMATION_S = 5;

const MIN_REST_SPEED_MPS = 0.18;
const MAX_REST_SPEED_MPS = 0.3;
/** The drift radius, in accuracy radii, grows between these as a stop lasts longer. */
const MIN_DRIFT_RATIO = 1.5;
const MAX_DRIFT_RATIO = 3;
const DRIFT_GROWTH_S = 60;
/** Rough fixes drift farther than their reported accuracy suggests. */
const DRIFT_ROUGHNESS_RATIO = 10;
const MAX_ROUGH_DRIFT_M = 5;
/** Drift is a random walk: its squared displacement grows by at most this much per second. */
const MIN_DIFFUSION_M2PS = 4;
const DIFFUSION_ROUGHNESS_RATIO = 100;
const MAX_DEPARTURE_SAMPLE_COUNT = 90;
const MIN_CLEARANCE_M = 2;

/** A period without movement that began at `timestampMs`. */
export interface Stop {
  timestampMs: number;
  /** The mean of its still samples. */
  center: Position;
  sampleCount: number;
  /** The last still sample and those after it, which are either drift or the user leaving. */
  departure: readonly Sample[];
}

export function isStill({ speedMps, roughnessM }: Sample): boolean {
  return speedMps < Math.min(MAX_REST_SPEED_MPS, MIN_REST_SPEED_MPS + roughnessM);
}

export function createStop(sample: Sample): Stop {
  const { lat, lon } = sample;
  return {
    timestampMs: sample.timestampMs,
    center: { lat, lon },
    sampleCount: 1,
    departure: [sample],
  };
}

export function extendStop(stop: Stop, sample: Sample): Stop {
  if (!isStill(sample)) {
    return {
      ...stop,
      departure: [...stop.departure.slice(1 - MAX_DEPARTURE_SAMPLE_COUNT), sample],
    };
  }
  // The center must not follow a user who moves away very slowly.
  if (getDistanceM(stop.center, sample) > MIN_DRIFT_RATIO * getAccuracyM(sample))
    return { ...stop, departure: [sample] };

  const sampleCount = stop.sampleCount + 1;
  const center = blendPositions(stop.center, sample, 1 / sampleCount);
  return { timestampMs: stop.timestampMs, center, sampleCount, departure: [sample] };
}

/** True when `sample` is too far from `stop`, or got away from it too fast, to be drift. */
export function hasLeftStop(stop: Stop, sample: Sample): boolean {
  const offsetM = getDistanceM(stop.center, sample);
  const growth = Math.min(1, getElapsedS(stop, sample) / DRIFT_GROWTH_S);
  const driftRatio = MIN_DRIFT_RATIO + (MAX_DRIFT_RATIO - MIN_DRIFT_RATIO) * growth;
  if (offsetM > driftRatio * getAccuracyM(sample) + growth * getRoughDriftM(sample)) return true;

  const start = stop.departure[0] ?? sample;
  const durationS = getElapsedS(start, sample);
  if (durationS < CONFIRMATION_S) return false;
  const progressM = Math.min(offsetM, getDistanceM(start, sample));
  const roughnessM = sample.isDopplerMoving ? 0 : sample.roughnessM;
  const diffusionM2ps = MIN_DIFFUSION_M2PS + DIFFUSION_ROUGHNESS_RATIO * roughnessM ** 2;
  return progressM ** 2 > diffusionM2ps * durationS;
}

/** The departure without its samples around `point`, whose drift would add a hook to the track. */
export function getClearDeparture({ departure }: Stop, point: Position): Sample[] {
  const clearIndex = departure.findIndex(
    (sample) => getDistanceM(point, sample) > Math.max(MIN_CLEARANCE_M, getRoughDriftM(sample)),
  );
  return departure.slice(clearIndex);
}

function getRoughDriftM({ roughnessM }: Sample): number {
  return Math.min(MAX_ROUGH_DRIFT_M, DRIFT_ROUGHNESS_RATIO * roughnessM);
}
