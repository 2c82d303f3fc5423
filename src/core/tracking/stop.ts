import { getDistanceM } from '../geo/distance';
import type { Position } from '../geo/position';
import { blendPositions } from './blendPositions';
import { getAccuracyM, getElapsedS } from './fixQuality';
import { getMedian } from './median';
import type { Sample } from './smoothFixes';

/** Rest or movement has to last this long to count. */
export const CONFIRMATION_S = 5;

const MIN_REST_SPEED_MPS = 0.18;
const MAX_REST_SPEED_MPS = 0.3;
/** The drift radius, in accuracy radii, grows between these as a stop lasts longer. */
const MIN_DRIFT_RATIO = 1.5;
const MAX_DRIFT_RATIO = 3;
const DRIFT_GROWTH_S = 60;
/** It grows by at most this multiple of the mean offset that the stop has shown so far. */
const DRIFT_SPREAD_RATIO = 5;
/** Rough fixes drift farther than their reported accuracy suggests. */
const DRIFT_ROUGHNESS_RATIO = 10;
const MAX_ROUGH_DRIFT_M = 5;
/** Drift is a random walk: its squared displacement grows by at most this much per second. */
const MIN_DIFFUSION_M2PS = 4;
const DIFFUSION_ROUGHNESS_RATIO = 100;
/** Fixes this smooth show the route itself, so a walk round a small plot counts at its full length. */
const MAX_SMOOTH_ROUGHNESS_M = 0.1;
const MIN_ROUTE_SAMPLE_COUNT = 10;
/** The receiver's own speed has to show movement for this many samples in a row. */
const DOPPLER_SAMPLE_COUNT = 3;
const MAX_DEPARTURE_SAMPLE_COUNT = 90;
const MIN_CLEARANCE_M = 2;

/** A period without movement that began at `origin` and `timestampMs`. */
export interface Stop {
  timestampMs: number;
  origin: Position;
  /** The mean of its still samples. */
  center: Position;
  sampleCount: number;
  /** The sum of those samples' distances from the center. */
  offsetSumM: number;
  /** The last still sample and those after it, which are either drift or the user leaving. */
  departure: readonly Sample[];
}

export function isStill({ speedMps, roughnessM }: Sample): boolean {
  return speedMps < Math.min(MAX_REST_SPEED_MPS, MIN_REST_SPEED_MPS + roughnessM);
}

export function createStop(start: Position & { timestampMs: number }, departure: Sample[]): Stop {
  const { lat, lon, timestampMs } = start;
  const origin = { lat, lon };
  return { timestampMs, origin, center: origin, sampleCount: 1, offsetSumM: 0, departure };
}

/** Pass null to begin a stop at `sample`. */
export function extendStop(stop: Stop | null, sample: Sample): Stop {
  if (!stop) return createStop(sample, [sample]);
  if (!isStill(sample)) {
    const departure = [...stop.departure, sample].slice(-MAX_DEPARTURE_SAMPLE_COUNT);
    return { ...stop, departure };
  }
  const offsetM = getDistanceM(stop.center, sample);
  // The center must not follow a user who moves away very slowly.
  if (offsetM > MIN_DRIFT_RATIO * getEffectiveAccuracyM(sample))
    return { ...stop, departure: [sample] };

  const sampleCount = stop.sampleCount + 1;
  const center = blendPositions(stop.center, sample, 1 / sampleCount);
  return {
    ...stop,
    center,
    sampleCount,
    offsetSumM: stop.offsetSumM + offsetM,
    departure: [sample],
  };
}

/** True when `sample` is too far from `stop`, or got away from it too fast, to be drift. */
export function hasLeftStop(stop: Stop, sample: Sample): boolean {
  const offsetM = getDistanceM(stop.center, sample);
  if (offsetM > getDriftRadiusM(stop, sample)) return true;

  const { departure } = stop;
  const start = departure[0] ?? sample;
  const durationS = getElapsedS(start, sample);
  if (durationS < CONFIRMATION_S) return false;
  const progressM =
    isSmooth(sample) && departure.length >= MIN_ROUTE_SAMPLE_COUNT
      ? durationS * getMedian(departure.map(({ speedMps }) => speedMps))
      : Math.min(offsetM, getDistanceM(start, sample));
  const isDopplerMoving = departure
    .slice(-DOPPLER_SAMPLE_COUNT)
    .every((departed) => departed.isDopplerMoving);
  const roughnessM = isDopplerMoving ? 0 : sample.roughnessM;
  const diffusionM2ps = MIN_DIFFUSION_M2PS + DIFFUSION_ROUGHNESS_RATIO * roughnessM ** 2;
  return progressM ** 2 > diffusionM2ps * durationS;
}

function getDriftRadiusM(stop: Stop, sample: Sample): number {
  const minRadiusM = MIN_DRIFT_RATIO * getEffectiveAccuracyM(sample);
  const maxRadiusM = MAX_DRIFT_RATIO * getEffectiveAccuracyM(sample) + getRoughDriftM(sample);
  const growth = Math.min(1, getElapsedS(stop, sample) / DRIFT_GROWTH_S);
  const radiusM = minRadiusM + growth * (maxRadiusM - minRadiusM);
  // A receiver that smooths its fixes can hold a position and then jump, so its spread says little.
  if (isSmooth(sample)) return radiusM;
  const spreadM = stop.offsetSumM / stop.sampleCount;
  return Math.min(radiusM, minRadiusM + DRIFT_SPREAD_RATIO * spreadM);
}

/** Rough fixes disprove a very small reported accuracy radius. */
function getEffectiveAccuracyM(sample: Sample): number {
  return Math.max(getAccuracyM(sample), getRoughDriftM(sample));
}

function isSmooth({ roughnessM }: Sample): boolean {
  return roughnessM < MAX_SMOOTH_ROUGHNESS_M;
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
