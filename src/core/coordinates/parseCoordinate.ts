import { normalizeNotation, parseAngle, parseDecimal, type Axis } from './parseAngle';
import type { ParseResult } from './parseResult';

export const MAX_COORDINATE_TEXT_LENGTH = 120;

const AXES = {
  lat: { name: 'Latitude', limitDeg: 90, letters: 'N or S', example: '40.015 or 40 0 54 N' },
  lon: { name: 'Longitude', limitDeg: 180, letters: 'E or W', example: '-105.27 or 105 16 12 W' },
};

export function checkRange(degrees: number, axis: Axis): ParseResult<number> {
  const { name, limitDeg } = AXES[axis];
  return Math.abs(degrees) <= limitDeg
    ? { ok: true, value: degrees === 0 ? 0 : degrees }
    : { ok: false, error: `${name} must be between -${limitDeg} and ${limitDeg}` };
}

/** Parses one latitude or longitude: decimal degrees, degrees and minutes, or DMS. */
export function parseCoordinate(text: string, axis: Axis): ParseResult<number> {
  const trimmedText = text.trim();
  const decimalDegrees = parseDecimal(trimmedText);
  if (!Number.isNaN(decimalDegrees)) return checkRange(decimalDegrees, axis);

  const { name, letters, example } = AXES[axis];
  if (!trimmedText) return { ok: false, error: `Enter a ${name.toLowerCase()}` };
  const angle =
    trimmedText.length <= MAX_COORDINATE_TEXT_LENGTH && parseAngle(normalizeNotation(trimmedText));
  if (!angle) return { ok: false, error: `${name} must be a number, such as ${example}` };
  if (angle.axis && angle.axis !== axis) return { ok: false, error: `${name} takes ${letters}` };
  return checkRange(angle.degrees, axis);
}
