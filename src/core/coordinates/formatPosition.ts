import type { Position } from '../geo/position';
import type { CoordinateFormat } from '../settings';
import { formatGridReference } from './gridReference';
import type { Axis } from './parseAngle';

export const COORDINATE_FORMAT_LABELS: Record<CoordinateFormat, string> = {
  decimal: 'Decimal degrees',
  degreesMinutes: 'Degrees and minutes',
  dms: 'Degrees, minutes, seconds',
  utm: 'UTM',
  mgrs: 'MGRS',
};

/** Rounds before splitting, so that 59.9996′ carries into the degrees. */
function formatDegreesMinutes(degrees: number): string {
  const totalMinutes = Math.round(degrees * 60_000) / 1000;
  return `${Math.floor(totalMinutes / 60)}°${(totalMinutes % 60).toFixed(3).padStart(6, '0')}'`;
}

function formatDms(degrees: number): string {
  const totalSeconds = Math.round(degrees * 360_000) / 100;
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, '0');
  const seconds = (totalSeconds % 60).toFixed(2).padStart(5, '0');
  return `${Math.floor(totalSeconds / 3600)}°${minutes}'${seconds}"`;
}

/** Formats one axis. The grid formats have no form for one axis, so they give decimal degrees. */
function formatCoordinate(degrees: number, axis: Axis, format: CoordinateFormat): string {
  const hemisphere = (axis === 'lat' ? 'NS' : 'EW').charAt(degrees < 0 ? 1 : 0);
  if (format === 'degreesMinutes') return formatDegreesMinutes(Math.abs(degrees)) + hemisphere;
  if (format === 'dms') return formatDms(Math.abs(degrees)) + hemisphere;
  return degrees.toFixed(6).replace('-0.000000', '0.000000');
}

/** One line of text that `parsePosition` reads back. */
export function formatPosition(position: Position, format: CoordinateFormat): string {
  const isGrid = format === 'utm' || format === 'mgrs';
  return (
    (isGrid ? formatGridReference(position, format) : null) ??
    `${formatCoordinate(position.lat, 'lat', format)}, ${formatCoordinate(position.lon, 'lon', format)}`
  );
}
