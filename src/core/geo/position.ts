/** WGS84 coordinates in decimal degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** `east` exceeds 180 when the box crosses the antimeridian, so `west <= east` always holds. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function isSamePosition(a: Position, b: Position): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

/** False for NaN too, since every comparison with NaN is false. */
export function isValidPosition({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}
