import { parseCoordinate } from '../coordinates/parseCoordinate';
import { parsePastedPosition } from '../coordinates/parsePosition';
import type { Position } from '../geo/position';

/** The text of the Latitude and Longitude fields. */
export interface CoordinateEntry {
  latText: string;
  lonText: string;
}

export interface EntryResult {
  position: Position | null;
  latError: string | null;
  lonError: string | null;
}

/** Eight decimals resolve a millimetre. `toFixed` avoids the exponent that `String` can give. */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(8).replace(/\.?0+$/, '');
}

export function createEntry(position: Position | null): CoordinateEntry {
  if (!position) return { latText: '', lonText: '' };
  return { latText: formatDegrees(position.lat), lonText: formatDegrees(position.lon) };
}

/** Spreads a whole position in the latitude field over both fields. */
export function splitPair(entry: CoordinateEntry): CoordinateEntry {
  const pair = parsePastedPosition(entry.latText);
  return pair?.ok ? createEntry(pair.value) : entry;
}

export function parseEntry({ latText, lonText }: CoordinateEntry): EntryResult {
  const pair = parsePastedPosition(latText);
  if (pair && !pair.ok) return { position: null, latError: pair.error, lonError: null };
  if (pair && lonText.trim() === '')
    return { position: pair.value, latError: null, lonError: null };

  const lat = parseCoordinate(latText, 'lat');
  const lon = parseCoordinate(lonText, 'lon');
  return {
    position: lat.ok && lon.ok ? { lat: lat.value, lon: lon.value } : null,
    latError: lat.ok ? null : lat.error,
    lonError: lon.ok ? null : lon.error,
  };
}
