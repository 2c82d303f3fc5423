import { clampToBounds } from '../geo/bounds';
import { createLocalPlane } from '../geo/localPlane';
import type { Position } from '../geo/position';
import type { Item } from '../items/model';

/** A press this close to a corner lands on it. */
const SNAP_RADIUS_PX = 14;
/** Keeps a press on a zoomed-out map from jumping to an unrelated corner. */
const MAX_SNAP_RADIUS_M = 100;

export function getSnapRadiusM(metersPerPixel: number): number {
  return Math.min(MAX_SNAP_RADIUS_M, SNAP_RADIUS_PX * metersPerPixel);
}

function findWithinRadius<T>(
  candidates: readonly T[],
  getPosition: (candidate: T) => Position | null,
  origin: Position,
  radiusM: number,
): T[] {
  const { toPlane } = createLocalPlane(origin);
  const matches: { candidate: T; distanceM: number }[] = [];
  for (const candidate of candidates) {
    const position = getPosition(candidate);
    if (!position) continue;
    const { x, y } = toPlane(position);
    const distanceM = Math.hypot(x, y);
    if (distanceM <= radiusM) matches.push({ candidate, distanceM });
  }
  return matches.sort((a, b) => a.distanceM - b.distanceM).map(({ candidate }) => candidate);
}

/** The Items whose bounds are within `radiusM` of `origin`, nearest first. */
export function findNearbyItems(items: readonly Item[], origin: Position, radiusM: number): Item[] {
  const getNearestPosition = ({ bounds }: Item) => bounds && clampToBounds(origin, bounds);
  return findWithinRadius(items, getNearestPosition, origin, radiusM);
}

/** The exact coordinates of the nearest corner within `radiusM`, or else those of `position`. */
export function snapToCorner(
  position: Position,
  corners: readonly Position[],
  radiusM: number,
): Position {
  const [nearest = position] = findWithinRadius(corners, (corner) => corner, position, radiusM);
  return { lat: nearest.lat, lon: nearest.lon };
}
