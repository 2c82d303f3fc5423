import { getMedian } from './median';

/** The profile is resampled at this spacing, as the median altitude within MEDIAN_RADIUS_M. */
const STATION_SPACING_M = 30;
const MEDIAN_RADIUS_M = 30;
/** A rise or fall counts once it reaches this height; GPS altitude drifts by several metres. */
const MIN_CLIMB_M = 10;
const MAX_PROFILE_POINT_COUNT = 200;

export interface ProfilePoint {
  /** The distance along the path. */
  distanceM: number;
  altitudeM: number;
}

export interface Elevation {
  climbM: number;
  descentM: number;
  minAltitudeM: number;
  maxAltitudeM: number;
  /** At most about 200 points in path order, with the highest and the lowest among them. */
  profile: ProfilePoint[];
}

/** The change in altitude between segments is not counted, like the distance between them. */
export function summarizeElevation(segments: readonly ProfilePoint[][]): Elevation | null {
  const smoothedSegments = segments.map(smoothProfile);
  const points = smoothedSegments.flat();
  if (points.length < 2) return null;

  const changesM = smoothedSegments.flatMap(findAltitudeChangesM);
  const profile = downsampleProfile(points);
  const altitudesM = profile.map((point) => point.altitudeM);
  return {
    climbM: changesM.reduce((sumM, changeM) => sumM + Math.max(0, changeM), 0),
    descentM: changesM.reduce((sumM, changeM) => sumM + Math.max(0, -changeM), 0),
    minAltitudeM: Math.min(...altitudesM),
    maxAltitudeM: Math.max(...altitudesM),
    profile,
  };
}

function smoothProfile(points: readonly ProfilePoint[]): ProfilePoint[] {
  const altitudesM = points.map((point) => point.altitudeM);
  const stations: ProfilePoint[] = [];
  let nextStationM = -Infinity;
  let startIndex = 0;
  let endIndex = 0;
  points.forEach(({ distanceM }, index) => {
    if (distanceM < nextStationM && index < points.length - 1) return;
    while ((points[startIndex]?.distanceM ?? Infinity) < distanceM - MEDIAN_RADIUS_M) startIndex++;
    while ((points[endIndex]?.distanceM ?? Infinity) <= distanceM + MEDIAN_RADIUS_M) endIndex++;
    stations.push({ distanceM, altitudeM: getMedian(altitudesM.slice(startIndex, endIndex)) });
    nextStationM = distanceM + STATION_SPACING_M;
  });
  return stations;
}

/** The signed heights of the rises and falls between turning points at least MIN_CLIMB_M apart. */
function findAltitudeChangesM(points: readonly ProfilePoint[]): number[] {
  const changesM: number[] = [];
  let lowM = Infinity;
  let highM = -Infinity;
  let direction = 0;
  for (const { altitudeM } of points) {
    const isReversal =
      (direction > 0 && highM - altitudeM >= MIN_CLIMB_M) ||
      (direction < 0 && altitudeM - lowM >= MIN_CLIMB_M);
    if (isReversal) {
      changesM.push(direction * (highM - lowM));
      direction = -direction;
      if (direction > 0) highM = altitudeM;
      else lowM = altitudeM;
    }
    lowM = Math.min(lowM, altitudeM);
    highM = Math.max(highM, altitudeM);
    if (direction === 0 && highM - lowM >= MIN_CLIMB_M) direction = altitudeM === highM ? 1 : -1;
  }
  if (direction !== 0) changesM.push(direction * (highM - lowM));
  return changesM;
}

/** Keeps both ends, and the lowest and the highest point of each bucket. */
function downsampleProfile(points: ProfilePoint[]): ProfilePoint[] {
  const bucketSize = Math.ceil((2 * points.length) / MAX_PROFILE_POINT_COUNT);
  const kept = new Set([points[0], points.at(-1)]);
  for (let index = 0; index < points.length; index += bucketSize) {
    const bucket = points.slice(index, index + bucketSize);
    kept.add(bucket.reduce((a, b) => (b.altitudeM < a.altitudeM ? b : a)));
    kept.add(bucket.reduce((a, b) => (b.altitudeM > a.altitudeM ? b : a)));
  }
  return points.filter((point) => kept.has(point));
}
