import { ECCENTRICITY_SQUARED, EQUATORIAL_RADIUS_M, RADIANS_PER_DEGREE } from './ellipsoid';
import type { Position } from './position';
import { getLonDeltaDeg, wrapLon } from './unwrap';

/** Metres east (`x`) and north (`y`) of a plane's origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface LocalPlane {
  toPlane: (position: Position) => PlanePoint;
  toPosition: (point: PlanePoint) => Position;
}

/**
 * An equirectangular plane that is true to scale at `origin`. At 45° latitude its east-west scale
 * drifts by 0.016% per kilometre north or south, so reported totals never come from it.
 */
export function createLocalPlane({ lat: originLat, lon: originLon }: Position): LocalPlane {
  const latRad = originLat * RADIANS_PER_DEGREE;
  const radiusDivisor = 1 - ECCENTRICITY_SQUARED * Math.sin(latRad) ** 2;
  const normalDegreeM = (EQUATORIAL_RADIUS_M / Math.sqrt(radiusDivisor)) * RADIANS_PER_DEGREE;
  const lonDegreeM = normalDegreeM * Math.cos(latRad);
  const latDegreeM = (normalDegreeM * (1 - ECCENTRICITY_SQUARED)) / radiusDivisor;

  return {
    toPlane: ({ lat, lon }) => ({
      x: getLonDeltaDeg(originLon, lon) * lonDegreeM,
      y: (lat - originLat) * latDegreeM,
    }),
    toPosition: ({ x, y }) => ({
      lat: Math.max(-90, Math.min(90, originLat + y / latDegreeM)),
      lon: wrapLon(originLon + x / lonDegreeM),
    }),
  };
}

/** The distance from `point` to the nearest point of the segment from `start` to `end`. */
export function getSegmentDistanceM(point: PlanePoint, start: PlanePoint, end: PlanePoint): number {
  const segmentX = end.x - start.x;
  const segmentY = end.y - start.y;
  const offsetX = point.x - start.x;
  const offsetY = point.y - start.y;
  const lengthSquared = segmentX * segmentX + segmentY * segmentY;
  const projection = offsetX * segmentX + offsetY * segmentY;
  const fraction = projection <= 0 ? 0 : Math.min(1, projection / lengthSquared);
  const gapX = offsetX - fraction * segmentX;
  const gapY = offsetY - fraction * segmentY;
  return Math.sqrt(gapX * gapX + gapY * gapY);
}
