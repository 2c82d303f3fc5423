import { getDestination } from '../src/core/geo/distance';
import { createLocalPlane } from '../src/core/geo/localPlane';
import { overlayRings } from '../src/core/geo/overlay/overlayRings';
import { createVertex } from '../src/core/items/createVertex';
import { runSteps } from '../src/core/steps';

export const ORIGIN = { lat: 45, lon: 10 };

export function toPositions(...latLonPairs) {
  return latLonPairs.map(([lat, lon]) => ({ lat, lon }));
}

/** Converts [east, north] offsets in metres from `origin` to positions. */
export function fromMeters(offsets, origin = ORIGIN) {
  const { toPosition } = createLocalPlane(origin);
  return offsets.map(([x, y]) => toPosition({ x, y }));
}

/** Reads "east,north east,north …" in metres from ORIGIN. */
export function parseMeters(text) {
  return fromMeters(text.split(' ').map((pair) => pair.split(',').map(Number)));
}

export function createRectangle(westM, southM, eastM, northM) {
  return fromMeters([
    [westM, southM],
    [eastM, southM],
    [eastM, northM],
    [westM, northM],
  ]);
}

/** A clockwise ring with one corner per radius at equal angles, whose edges never cross. */
export function createStarRing(center, radiiM) {
  return radiiM.map((radiusM, index) =>
    getDestination(center, (360 * index) / radiiM.length, radiusM),
  );
}

/** Each argument becomes one part. */
export function toVertices(...parts) {
  return parts.flatMap((positions, part) =>
    positions.map((position) => createVertex({ source: 'manual', ...position, part })),
  );
}

export function findCrossings(ring) {
  return runSteps(overlayRings([ring])).crossings;
}
