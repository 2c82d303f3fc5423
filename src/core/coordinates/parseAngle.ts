export type Axis = 'lat' | 'lon';

export interface Angle {
  degrees: number;
  /** The axis that a hemisphere letter or a label names. */
  axis: Axis | null;
  /** 1 for decimal degrees, 2 with minutes, 3 with seconds. */
  componentCount: number;
}

const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]\d+)?$/i;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const ANGLE_PATTERN = new RegExp(
  [
    '^(LAT|LON)? ?([NSEW])? ?([+-])? ?',
    `${NUMBER}(?:(?: ?[°:] ?|[ -])${NUMBER}(?:(?: ?[':] ?|[ -])${NUMBER} ?"?| ?'?)| ?°?)`,
    ' ?([NSEW])?$',
  ].join(''),
);
/** Aviation and NMEA omit the separators, as in 391837N and 12350.683W. */
const PACKED_LAT_PATTERN = /(?<![\d.]|\d,)(\d\d)(\d\d)(\d\d)?(?=(?:\.\d+)? ?[NS])/g;
const PACKED_LON_PATTERN = /(?<![\d.]|\d,)(\d{3})(\d\d)(\d\d)?(?=(?:\.\d+)? ?[EW])/g;

function separateComponents(_: string, degrees: string, minutes: string, seconds = ''): string {
  return `${degrees} ${minutes} ${seconds}`.trimEnd();
}

/** Replaces typographic variants, words and non-Latin digits with one upper-case notation. */
export function normalizeNotation(text: string): string {
  return text
    .replace(/[º˚*]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u060c\u3001]/g, ',')
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?m( ?[\d.,]+) ?s/g, `$1'$2"`)
    .toUpperCase()
    .replace(/(\d) ?(?:DEGREES|DEG|D)(?![A-Z])/g, '$1°')
    .replace(/MINUTES|MIN/g, "'")
    .replace(/SECONDS|SEC/g, '"')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word.charAt(0))
    .replace(PACKED_LAT_PATTERN, separateComponents)
    .replace(PACKED_LON_PATTERN, separateComponents)
    .replace(/LAT(?:ITUDE|\.)?(?: ?[:=])?/g, 'LAT')
    .replace(/(?:LONGITUDE|LONG?\.?|LNG)(?: ?[:=])?/g, 'LON')
    .trim();
}

/** Parses a number with a decimal dot or comma. Returns NaN for any other text. */
export function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function getAxis(marker: string | undefined): Axis | null {
  if (!marker) return null;
  return ['N', 'S', 'LAT'].includes(marker) ? 'lat' : 'lon';
}

/** Parses the output of `normalizeNotation` as degrees with optional minutes and seconds. */
export function parseAngle(notation: string): Angle | null {
  const match = ANGLE_PATTERN.exec(notation);
  if (!match) return null;
  const [, label, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const hemisphere = prefix ?? suffix;
  const isSouthOrWest = hemisphere === 'S' || hemisphere === 'W';
  if (prefix && suffix) return null;
  if (sign && hemisphere && (sign === '-') !== isSouthOrWest) return null;

  const components = [degreesText, minutesText, secondsText]
    .filter((component) => component !== undefined)
    .map(parseDecimal);
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  // Writers that round seconds without carrying produce exactly 60.
  if (minutes >= 60 || seconds > 60) return null;
  if (!components.slice(0, -1).every(Number.isInteger)) return null;

  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return {
    degrees: sign === '-' || isSouthOrWest ? -magnitude : magnitude,
    axis: getAxis(hemisphere ?? label),
    componentCount: components.length,
  };
}
