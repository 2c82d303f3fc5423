import { getCenter } from 'geolib';
import { getZoneAreaM2, RADIANS_PER_DEGREE } from './ellipsoid';
import type { PlanePoint } from './localPlane';
import type { Position } from './position';

/** The squared radius of the authalic sphere, whose surface area equals the ellipsoid's. */
const SPHERE_RADIUS_SQUARED_M2 = getZoneAreaM2(1);
const CENTER_SAMPLE_COUNT = 64;
/** Keeps the scale finite at the antipode of the centre. */
const SCALE_DIVISOR_OFFSET = 1 + 1e-12;

function estimateCenter(positions: readonly Position[]): Position {
  const stride = Math.ceil(positions.length / CENTER_SAMPLE_COUNT);
  const samples = positions.filter((_, index) => index % stride === 0);
  const center = getCenter(samples.map(({ lat, lon }): [number, number] => [lon, lat]));
  return center ? { lat: center.latitude, lon: center.longitude } : { lat: 0, lon: 0 };
}

/**
 * The Lambert azimuthal equal-area projection of the ellipsoid, centred on `positions`. Areas in
 * its plane equal areas on the ground, and it is continuous at the poles and the antimeridian.
 */
export function createEqualAreaProjection(
  positions: readonly Position[],
): (position: Position) => PlanePoint {
  const center = estimateCenter(positions);
  const sinCenter =
    getZoneAreaM2(Math.sin(center.lat * RADIANS_PER_DEGREE)) / SPHERE_RADIUS_SQUARED_M2;
  const cosCenter = Math.sqrt(1 - sinCenter * sinCenter);

  return ({ lat, lon }) => {
    const sinLat = getZoneAreaM2(Math.sin(lat * RADIANS_PER_DEGREE)) / SPHERE_RADIUS_SQUARED_M2;
    const cosLat = Math.sqrt(1 - sinLat * sinLat);
    const lonRad = (lon - center.lon) * RADIANS_PER_DEGREE;
    const meridianComponent = cosLat * Math.cos(lonRad);
    const cosDistance = sinCenter * sinLat + cosCenter * meridianComponent;
    const scaleM = Math.sqrt((2 * SPHERE_RADIUS_SQUARED_M2) / (SCALE_DIVISOR_OFFSET + cosDistance));
    return {
      x: scaleM * cosLat * Math.sin(lonRad),
      y: scaleM * (cosCenter * sinLat - sinCenter * meridianComponent),
    };
  };
}
