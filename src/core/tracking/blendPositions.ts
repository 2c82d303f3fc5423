import type { Position } from '../geo/position';
import { getLonDeltaDeg, wrapLon } from '../geo/unwrap';

/** The weighted mean of two nearby positions, with `weight` (0 to 1) on `added`. */
export function blendPositions(mean: Position, added: Position, weight: number): Position {
  return {
    lat: mean.lat + weight * (added.lat - mean.lat),
    lon: wrapLon(mean.lon + weight * getLonDeltaDeg(mean.lon, added.lon)),
  };
}
