import { addEdge, createEdgeSums } from './edgeSums';
import { WGS84 } from './ellipsoid';
import type { Position } from './position';

/** The length of the geodesic on the WGS84 ellipsoid. */
export function getDistanceM(start: Position, end: Position): number {
  const sums = createEdgeSums();
  addEdge(sums, start, end);
  return sums.lengthM;
}

/** The initial bearing, clockwise from true north, in [0, 360). */
export function getBearingDeg(start: Position, end: Position): number {
  const { azi1: azimuthDeg = NaN } = WGS84.Inverse(start.lat, start.lon, end.lat, end.lon);
  return (azimuthDeg + 360) % 360;
}

export function getDestination(origin: Position, bearingDeg: number, distanceM: number): Position {
  const { lat2 = NaN, lon2 = NaN } = WGS84.Direct(origin.lat, origin.lon, bearingDeg, distanceM);
  return { lat: lat2, lon: lon2 };
}

/** The position at `fraction` (0 to 1) of the geodesic from `start` to `end`. */
export function interpolatePosition(start: Position, end: Position, fraction: number): Position {
  const { azi1 = NaN, s12 = NaN } = WGS84.Inverse(start.lat, start.lon, end.lat, end.lon);
  return getDestination(start, azi1, s12 * fraction);
}
