import { getDistanceM } from './distance';
import type { Bounds, Position } from './position';
import { unwrapLon, wrapLon } from './unwrap';

/** The box around a line through `positions`, or null if there are none. */
export function getBounds(positions: readonly Position[]): Bounds | null {
  const first = positions[0];
  if (!first) return null;

  let lon = first.lon;
  let [west, south, east, north] = [lon, first.lat, lon, first.lat];
  for (const position of positions) {
    lon = unwrapLon(position.lon, lon);
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (position.lat < south) south = position.lat;
    if (position.lat > north) north = position.lat;
  }

  if (east - west >= 360) return { west: -180, south, east: 180, north };
  const shiftDeg = wrapLon(west) - west;
  return { west: west + shiftDeg, south, east: east + shiftDeg, north };
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Position {
  return { lat: (south + north) / 2, lon: wrapLon((west + east) / 2) };
}

export function getBoundsDiagonalM({ west, south, east, north }: Bounds): number {
  return getDistanceM({ lat: south, lon: west }, { lat: north, lon: east });
}

/** `position` itself if it is inside `bounds`, and otherwise the adjacent position on their edge. */
export function clampToBounds(position: Position, { west, south, east, north }: Bounds): Position {
  const lon = unwrapLon(position.lon, (west + east) / 2);
  return {
    lat: Math.max(south, Math.min(north, position.lat)),
    lon: wrapLon(Math.max(west, Math.min(east, lon))),
  };
}
