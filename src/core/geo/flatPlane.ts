import { getCenter } from 'geolib';
import type { Steps } from '../steps';
import { RADIANS_PER_DEGREE } from './ellipsoid';
import type { Position } from './position';
import { unwrapPositions } from './unwrap';

const MEAN_EARTH_RADIUS_M = 6_371_008.8;
const DEGREE_LENGTH_M = MEAN_EARTH_RADIUS_M * RADIANS_PER_DEGREE;

function* getRingAreaInSteps(ring: readonly Position[]): Steps<number> {
  const centroid = getCenter(ring.map(({ lat, lon }): [number, number] => [lon, lat]));
  yield;
  const positions = unwrapPositions(ring);
  let previous = positions.at(-1);
  if (!centroid || !previous) return 0;

  let shoelaceSumDeg2 = 0;
  for (const position of positions) {
    shoelaceSumDeg2 +=
      (position.lon - previous.lon) * (position.lat + previous.lat - 2 * centroid.latitude);
    previous = position;
  }
  const squareDegreeM2 = DEGREE_LENGTH_M ** 2 * Math.cos(centroid.latitude * RADIANS_PER_DEGREE);
  return (Math.abs(shoelaceSumDeg2) / 2) * squareDegreeM2;
}

/**
 * The shoelace area of the outline (`rings[0]`) less its holes, each on a spherical equirectangular
 * plane about its centroid. It is meaningless if edges cross or a ring encircles a pole.
 */
export function* getFlatPlaneAreaInSteps(rings: readonly (readonly Position[])[]): Steps<number> {
  const [outline = [], ...holes] = rings;
  let netAreaM2 = yield* getRingAreaInSteps(outline);
  for (const hole of holes) netAreaM2 -= yield* getRingAreaInSteps(hole);
  return Math.max(0, netAreaM2);
}
