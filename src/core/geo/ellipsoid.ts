import { Geodesic } from 'geographiclib-geodesic';

export const WGS84 = Geodesic.WGS84;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const EQUATORIAL_RADIUS_M = 6_378_137;

const FLATTENING = 1 / 298.257223563;
export const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING);
const ECCENTRICITY = Math.sqrt(ECCENTRICITY_SQUARED);
const HALF_POLAR_RADIUS_SQUARED_M2 = (EQUATORIAL_RADIUS_M ** 2 * (1 - ECCENTRICITY_SQUARED)) / 2;

/** The signed area between the equator and a parallel, per radian of longitude. */
export function getZoneAreaM2(sinLat: number): number {
  const scaledSinLat = ECCENTRICITY * sinLat;
  return (
    HALF_POLAR_RADIUS_SQUARED_M2 *
    (sinLat / (1 - scaledSinLat * scaledSinLat) + Math.atanh(scaledSinLat) / ECCENTRICITY)
  );
}

export const ELLIPSOID_AREA_M2 = 4 * Math.PI * getZoneAreaM2(1);
