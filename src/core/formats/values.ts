import { parseDecimal } from '../coordinates/parseAngle';

/** The usual spelling, limited to values that are valid in every year. */
const VALID_UTC_TIME_PATTERN =
  /^\d{4}-(?!02-29|02-30)(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|30)T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{3})?Z$/;
const TIME_PATTERN =
  /^(\d{4})[-/](\d\d)[-/](\d\d)(?:[T ](\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?)? ?(?:Z|UTC|GMT|([+-]\d\d):?(\d\d)?)?$/i;
const UNIX_SECONDS_PATTERN = /^\d{10}(\.\d+)?$/;
const UNIX_MILLISECONDS_PATTERN = /^\d{13}$/;

/** Returns null for empty text and NaN for text that is not a number. */
export function parseOptionalNumber(text = ''): number | null {
  // Nearly every value is a plain non-zero number, which needs no pattern match.
  const value = Number(text);
  if (value) return value;
  const trimmedText = text.trim();
  return trimmedText === '' ? null : parseDecimal(trimmedText);
}

/** Converts a Unix or year-first time to ISO 8601 in UTC. No offset means UTC. */
export function parseTime(text: string): string | null {
  if (VALID_UTC_TIME_PATTERN.test(text))
    return text.includes('.') ? text : text.replace('Z', '.000Z');
  if (UNIX_SECONDS_PATTERN.test(text)) return new Date(Number(text) * 1000).toISOString();
  if (UNIX_MILLISECONDS_PATTERN.test(text)) return new Date(Number(text)).toISOString();
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, year, month, day, hour = '', minute = '00', second = '00', fraction = ''] = match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const offset = match[8] ? `${match[8]}:${match[9] ?? '00'}` : 'Z';
  const isoTime = `${year}-${month}-${day}T${hour.padStart(2, '0')}:${minute}:${second}.${milliseconds}${offset}`;
  const timeMs = Date.parse(isoTime);
  if (Number.isNaN(timeMs)) return null;
  // Date.parse accepts 31 February.
  if (Number(day) > 28 && new Date(`${year}-${month}-${day}`).getUTCDate() !== Number(day))
    return null;
  return offset === 'Z' ? isoTime : new Date(timeMs).toISOString();
}
