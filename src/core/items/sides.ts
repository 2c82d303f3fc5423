import { getBearingDeg, getDistanceM } from '../geo/distance';
import type { Position } from '../geo/position';
import type { ItemKind } from './model';

export interface Side {
  lengthM: number;
  /** Clockwise from true north. */
  bearingDeg: number;
}

/** The side from the vertex at `index` to the next one; null at the end of a path's segment. */
export function getSide(
  kind: ItemKind,
  vertices: readonly (Position & { part: number })[],
  index: number,
): Side | null {
  const start = vertices[index];
  if (!start) return null;
  let end = vertices[index + 1];
  if (end?.part !== start.part) {
    end = kind === 'area' ? vertices.find(({ part }) => part === start.part) : undefined;
  }
  if (!end) return null;
  return { lengthM: getDistanceM(start, end), bearingDeg: getBearingDeg(start, end) };
}

/** "35.35°". A bearing that rounds up to 360° reads 0°. */
export function formatBearing(bearingDeg: number): string {
  return `${(Number(bearingDeg.toFixed(2)) % 360).toFixed(2)}°`;
}
