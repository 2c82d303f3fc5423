import type { Position } from '../geo/position';
import { parseGridReference } from './gridReference';
import { findLink, findPairCandidates } from './mapLink';
import { normalizeNotation, parseAngle, type Angle, type Axis } from './parseAngle';
import { checkRange, MAX_COORDINATE_TEXT_LENGTH } from './parseCoordinate';
import type { ParseResult } from './parseResult';

/** Least ambiguous first, since commas and spaces also occur inside one coordinate. */
const PAIR_SEPARATORS = [/[;/|]|, | ,/g, / /g, /,/g, /(?=[NSEW])|(?<=[NSEW])/g];
/** Brackets and punctuation that are copied along with a pair. */
const ENCLOSURE_PATTERN = /^[([@]|[)\].,;]{1,2}$/g;

const NOT_A_PAIR = 'Enter a latitude and a longitude, such as 40.015, -105.27';
const AMBIGUOUS_PAIR = 'Put a semicolon between the latitude and the longitude';
const LINK_WITHOUT_POSITION =
  'This link holds no coordinates that the app can read. Open it and copy them from there';

function normalizePair(text: string): string {
  return normalizeNotation(text).replace(ENCLOSURE_PATTERN, '');
}

function findAnglePairs(notation: string, separator: RegExp): [Angle, Angle][] {
  const pairs: [Angle, Angle][] = [];
  for (const match of notation.matchAll(separator)) {
    const first = parseAngle(notation.slice(0, match.index).trim());
    const second = parseAngle(notation.slice(match.index + match[0].length).trim());
    if (first && second && !(first.axis && first.axis === second.axis)) pairs.push([first, second]);
  }
  const balancedPairs = pairs.filter(([a, b]) => a.componentCount === b.componentCount);
  return balancedPairs.length > 0 ? balancedPairs : pairs;
}

function toPosition([first, second]: [Angle, Angle], firstAxis: Axis): ParseResult<Position> {
  const isLonFirst = second.axis ? second.axis === 'lat' : (first.axis ?? firstAxis) === 'lon';
  const lat = checkRange((isLonFirst ? second : first).degrees, 'lat');
  const lon = checkRange((isLonFirst ? first : second).degrees, 'lon');
  if (!lat.ok) return lat;
  return lon.ok ? { ok: true, value: { lat: lat.value, lon: lon.value } } : lon;
}

function parsePair(text: string, firstAxis: Axis): ParseResult<Position> {
  if (text.length > MAX_COORDINATE_TEXT_LENGTH) return { ok: false, error: NOT_A_PAIR };
  const notation = normalizePair(text);
  for (const separator of PAIR_SEPARATORS) {
    const [pair, otherPair] = findAnglePairs(notation, separator);
    if (otherPair) return { ok: false, error: AMBIGUOUS_PAIR };
    if (pair) return toPosition(pair, firstAxis);
  }
  return { ok: false, error: NOT_A_PAIR };
}

/**
 * Parses a whole position: a pair of angles, UTM, MGRS, or a map link. `firstAxis` is the order of
 * a pair that has no hemisphere letters or labels.
 */
export function parsePosition(text: string, firstAxis: Axis = 'lat'): ParseResult<Position> {
  const link = findLink(text);
  if (!link) return parseGridReference(text.trim()) ?? parsePair(text.trim(), firstAxis);
  const results = findPairCandidates(link).map((pair) => parsePair(pair, 'lat'));
  return results.find((result) => result.ok) ?? { ok: false, error: LINK_WITHOUT_POSITION };
}

/**
 * Parses the text of a latitude field as a whole position. Returns null when it is meant as one
 * coordinate, valid or not: "41,25" and "37 30" are latitudes.
 */
export function parsePastedPosition(latitudeText: string): ParseResult<Position> | null {
  const result = parsePosition(latitudeText);
  if (!result.ok && result.error === NOT_A_PAIR) return null;
  return parseAngle(normalizePair(latitudeText)) ? null : result;
}
