import Mgrs, { LatLon, Utm } from 'geodesy/mgrs.js';
import type { Position } from '../geo/position';
import type { ParseResult } from './parseResult';

const UTM_PATTERN =
  /^(?:UTM )?(?:ZONE )?(\d{1,2}) ?(NORTH|SOUTH|[C-X])[ ,;]*(\d{6,7}(?:[.,]\d+)?) ?M? ?E?[ ,;]+(\d{1,8}(?:[.,]\d+)?) ?M? ?N?$/;
const MGRS_PATTERN = /^(?:MGRS )?(\d{1,2}) ?([C-X]) ?([A-Z]) ?([A-Z]) ?(\d{1,10})(?: (\d{1,5}))?$/;

/** Latitude bands of 8° each, from 80°S. Band X spans 12°. */
const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
/** A 100 km grid square can extend this far beyond its band. */
const BAND_TOLERANCE_DEG = 1;
const ROW_LETTER_PERIOD_M = 2_000_000;

function toPosition(utm: Utm): Position {
  const { lat, lon } = utm.toLatLon();
  return { lat, lon };
}

function isInBand({ lat }: Position, band: string): boolean {
  const southDeg = BAND_LETTERS.indexOf(band) * 8 - 80;
  const northDeg = southDeg + (band === 'X' ? 12 : 8);
  return lat >= southDeg - BAND_TOLERANCE_DEG && lat <= northDeg + BAND_TOLERANCE_DEG;
}

function convertUtm([, zone, letter = '', easting = '', northing = '']: string[]): Position | null {
  const eastingM = Number(easting.replace(',', '.'));
  const northingM = Number(northing.replace(',', '.'));
  const convertIn = (hemisphere: 'N' | 'S') =>
    toPosition(new Utm(Number(zone), hemisphere, eastingM, northingM));

  if (letter === 'N' || letter === 'NORTH') return convertIn('N');
  if (letter === 'SOUTH') return convertIn('S');
  // "S" is both a northern band and the southern hemisphere. The band applies where it fits.
  if (letter === 'S')
    return convertIn(northingM >= 3_540_000 && northingM <= 4_435_000 ? 'N' : 'S');
  const position = convertIn(letter > 'N' ? 'N' : 'S');
  return isInBand(position, letter) ? position : null;
}

function convertMgrs(match: string[]): Position | null {
  const [, zone = '', band = '', column = '', row = '', firstDigits = '', lastDigits = ''] = match;
  const digits = firstDigits + lastDigits;
  const precision = digits.length / 2;
  if (!Number.isInteger(precision) || (lastDigits && lastDigits.length !== precision)) return null;
  const reference = Mgrs.parse(zone.padStart(2, '0') + band + column + row + digits);
  const utm = reference.toUtm();
  // Just north of 64°S, geodesy picks a repetition of the row letters that is one too far north.
  if (!isInBand(toPosition(utm), band)) utm.northing -= ROW_LETTER_PERIOD_M;
  const position = toPosition(utm);
  return isInBand(position, band) ? position : null;
}

/** Returns null when `text` has the shape of neither a UTM nor an MGRS reference. */
export function parseGridReference(text: string): ParseResult<Position> | null {
  const reference = text.toUpperCase().replace(/\s+/g, ' ');
  const utmMatch = UTM_PATTERN.exec(reference);
  const match = utmMatch ?? MGRS_PATTERN.exec(reference);
  if (!match) return null;
  try {
    const position = utmMatch ? convertUtm(match) : convertMgrs(match);
    if (position) return { ok: true, value: position };
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
  }
  const system = utmMatch ? 'UTM' : 'MGRS';
  return { ok: false, error: `Check the zone, letters and digits of this ${system} reference` };
}

/** Returns null in the polar regions, which UTM does not cover. */
export function formatGridReference({ lat, lon }: Position, system: 'utm' | 'mgrs'): string | null {
  // UTM spans 80°S to 84°N, but geodesy rejects zone corners within 0.1° of those limits.
  if (lat <= -79.9 || lat >= 83.9) return null;
  const utm = new LatLon(lat, lon === 180 ? -180 : lon).toUtm();
  const mgrs = utm.toMgrs();
  if (system === 'mgrs') return mgrs.toString();
  return `${utm.zone}${mgrs.band} ${Math.round(utm.easting)} ${Math.round(utm.northing)}`;
}
