import { Geodesic } from 'geographiclib-geodesic';
import {
  ECCENTRICITY_SQUARED,
  ELLIPSOID_AREA_M2,
  EQUATORIAL_RADIUS_M,
  getZoneAreaM2,
  RADIANS_PER_DEGREE,
  WGS84,
} from './ellipsoid';
import type { Position } from './position';
import { getLonDeltaDeg } from './unwrap';

/** Quantities that are additive over geodesic edges. Every length and area derives from them. */
export interface EdgeSums {
  lengthM: number;
  /** The signed area between the edges and the equator. */
  equatorAreaM2: number;
  /** For a closed ring, ±360 if it encircles a pole and otherwise 0. */
  lonDeltaDeg: number;
}

/** Up to this span in latitude and longitude, the series in `addEdge` errs by under 0.3 mm. */
const MAX_SHORT_EDGE_DEG = 0.04;

export function createEdgeSums(): EdgeSums {
  return { lengthM: 0, equatorAreaM2: 0, lonDeltaDeg: 0 };
}

/** Adds the geodesic from `start` to `end` to `sums`, in place. */
export function addEdge(sums: EdgeSums, start: Position, end: Position): void {
  const latDeltaDeg = end.lat - start.lat;
  const lonDeltaDeg = getLonDeltaDeg(start.lon, end.lon);
  sums.lonDeltaDeg += lonDeltaDeg;

  if (Math.abs(latDeltaDeg) > MAX_SHORT_EDGE_DEG || Math.abs(lonDeltaDeg) > MAX_SHORT_EDGE_DEG) {
    const outputMask = Geodesic.DISTANCE | Geodesic.AREA;
    const geodesic = WGS84.Inverse(start.lat, start.lon, end.lat, end.lon, outputMask);
    sums.lengthM += geodesic.s12 ?? NaN;
    sums.equatorAreaM2 += geodesic.S12 ?? NaN;
    return;
  }

  // A Taylor expansion of the geodesic about its middle latitude, which needs no iteration.
  const latDeltaRad = latDeltaDeg * RADIANS_PER_DEGREE;
  const lonDeltaRad = lonDeltaDeg * RADIANS_PER_DEGREE;
  const sinLat = Math.sin(start.lat * RADIANS_PER_DEGREE + latDeltaRad / 2);
  const sinLatSquared = sinLat * sinLat;
  const radiusDivisor = 1 - ECCENTRICITY_SQUARED * sinLatSquared;
  const normalRadiusM = EQUATORIAL_RADIUS_M / Math.sqrt(radiusDivisor);
  const meridianRadiusM = (normalRadiusM * (1 - ECCENTRICITY_SQUARED)) / radiusDivisor;
  const northM = meridianRadiusM * latDeltaRad;
  const unscaledEastM = normalRadiusM * lonDeltaRad;
  const eastSquaredM2 = unscaledEastM * unscaledEastM * (1 - sinLatSquared);
  const northSquaredM2 = northM * northM;
  const curvatureTermM2 =
    eastSquaredM2 / 12 + (northSquaredM2 * ((3 * normalRadiusM) / meridianRadiusM - 2)) / 8;

  sums.lengthM += Math.sqrt(eastSquaredM2 + northSquaredM2);
  sums.equatorAreaM2 += lonDeltaRad * (getZoneAreaM2(sinLat) + sinLat * curvatureTermM2);
}

/** The sums over the edges between consecutive positions, without a closing edge. */
export function sumEdges(positions: readonly Position[]): EdgeSums {
  const sums = createEdgeSums();
  let previous: Position | undefined;
  positions.forEach((position) => {
    if (previous) addEdge(sums, previous, position);
    previous = position;
  });
  return sums;
}

/** The sums over the edges of `ring`, including the one from its last position to its first. */
export function sumRingEdges(ring: readonly Position[]): EdgeSums {
  const sums = sumEdges(ring);
  const first = ring[0];
  const last = ring.at(-1);
  if (first && last) addEdge(sums, last, first);
  return sums;
}

/** The area of the smaller side of a closed ring: positive if the ring is counterclockwise. */
export function getSignedAreaM2(ringSums: EdgeSums): number {
  const poleTurnCount = Math.round(ringSums.lonDeltaDeg / 360);
  const areaM2 = (poleTurnCount * ELLIPSOID_AREA_M2) / 2 - ringSums.equatorAreaM2;
  return areaM2 - ELLIPSOID_AREA_M2 * Math.round(areaM2 / ELLIPSOID_AREA_M2);
}

/** The area and perimeter of a ring whose edges do not cross. */
export function measureSimpleRing(ring: readonly Position[]) {
  const sums = sumRingEdges(ring);
  return { areaM2: Math.abs(getSignedAreaM2(sums)), perimeterM: sums.lengthM };
}
