import type { Position } from './position';

/** The shorter rotation from `fromLon` to `toLon`, in [-180, 180]; east is positive. */
export function getLonDeltaDeg(fromLon: number, toLon: number): number {
  const deltaDeg = toLon - fromLon;
  // Shifting each operand by 180 is exact near the antimeridian; shifting the result by 360 is not.
  if (deltaDeg > 180) return toLon - 180 - (fromLon + 180);
  if (deltaDeg < -180) return toLon + 180 - (fromLon - 180);
  return deltaDeg;
}

/** The equivalent of `lon` that is within 180 degrees of `referenceLon`. */
export function unwrapLon(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** The equivalent of `lon` in [-180, 180]. */
export function wrapLon(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : unwrapLon(lon, 0);
}

/**
 * Makes longitudes continuous across the antimeridian, so they may leave [-180, 180]. Pass the
 * same `referenceLon` for all parts of a shape. Unchanged elements keep their identity.
 */
export function unwrapPositions<T extends Position>(
  positions: readonly T[],
  referenceLon = positions[0]?.lon ?? 0,
): T[] {
  let previousLon = referenceLon;
  return positions.map((position) => {
    const lon = unwrapLon(position.lon, previousLon);
    previousLon = lon;
    return lon === position.lon ? position : { ...position, lon };
  });
}
