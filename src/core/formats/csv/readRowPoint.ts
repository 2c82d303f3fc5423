import type { Axis } from '../../coordinates/parseAngle';
import { parseCoordinate } from '../../coordinates/parseCoordinate';
import { parsePosition } from '../../coordinates/parsePosition';
import type { ParseResult } from '../../coordinates/parseResult';
import type { Position } from '../../geo/position';
import { LENGTH_UNITS_M } from '../../units/units';
import { normalizeKey } from '../attributes';
import type { FilePoint } from '../feature';
import { parseOptionalNumber } from '../values';
import { hasAxisColumns, LON_FIRST_PATTERN, normalizeSign } from './columns';
import type { Layout } from './findLayout';

type Row = readonly string[];

const FEET_PATTERN = /(?:\b|\d)(?:ft|feet)\b/i;
const UNIT_PATTERN = /(?:m|ft|feet)$/i;

export function getCell(row: Row, index: number): string {
  return index === -1 ? '' : (row[index]?.trim() ?? '');
}

/** "Longitude (°W)" makes unsigned values western. "Longitude E/W" says nothing. */
function getHeaderHemisphere(headerCell: string): string {
  const words = normalizeKey(headerCell).match(/\b([nsew]|north|south|east|west)\b/g) ?? [];
  return words.length === 1 && /^[sw]/.test(words[0]) ? words[0] : '';
}

/** A coordinate may be spread over columns for degrees, minutes, seconds and hemisphere. */
function createAxisReader({ columns, header }: Layout, axis: Axis) {
  const minutesIndex = columns[`${axis}Minutes`];
  const secondsIndex = columns[`${axis}Seconds`];
  const hemisphereIndex = columns[`${axis}Hemisphere`];
  const headerHemisphere = getHeaderHemisphere(getCell(header, columns[axis]));
  return (row: Row) => {
    let text = normalizeSign(getCell(row, columns[axis]));
    if (minutesIndex !== -1 && !/[.,]\d*[1-9]/.test(text)) {
      text += ` ${getCell(row, minutesIndex) || 0} ${getCell(row, secondsIndex)}`;
    }
    const hemisphere = getCell(row, hemisphereIndex) || headerHemisphere;
    if (hemisphere && !/[nsew]/i.test(text)) text += ` ${hemisphere}`;
    return parseCoordinate(text, axis);
  };
}

function createPairReader({ columns, header }: Layout) {
  const isLonFirst = LON_FIRST_PATTERN.test(normalizeKey(getCell(header, columns.position)));
  return (row: Row) => parsePosition(getCell(row, columns.position), isLonFirst ? 'lon' : 'lat');
}

function createPositionReader(layout: Layout): (row: Row) => ParseResult<Position> {
  const { columns } = layout;
  if (!hasAxisColumns(columns)) return createPairReader(layout);
  const readLat = createAxisReader(layout, 'lat');
  const readLon = createAxisReader(layout, 'lon');
  return (row) => {
    if (!getCell(row, columns.lat) || !getCell(row, columns.lon)) {
      return { ok: false, error: 'The latitude or longitude is empty' };
    }
    const lat = readLat(row);
    const lon = readLon(row);
    if (!lat.ok) return lat;
    return lon.ok ? { ok: true, value: { lat: lat.value, lon: lon.value } } : lon;
  };
}

function createLengthReader({ columns, header }: Layout, index: number) {
  const isColumnInFeet = FEET_PATTERN.test(normalizeKey(getCell(header, index)));
  return (row: Row): number | null => {
    const cell = getCell(row, index);
    if (cell === '') return null;
    // The latitude shows the row's decimal mark, which decides what "1,234" means.
    const hasDecimalComma = getCell(row, columns.lat).includes(',');
    const digits = cell.replace(hasDecimalComma ? /\s|\.(?=\d{3}\b)/g : /\s|,(?=\d{3}\b)/g, '');
    const length = parseOptionalNumber(digits.replace(UNIT_PATTERN, '')) ?? NaN;
    return isColumnInFeet || FEET_PATTERN.test(cell) ? length * LENGTH_UNITS_M.ft : length;
  };
}

export function createPointReader(layout: Layout): (row: Row) => ParseResult<FilePoint> {
  const { columns } = layout;
  const readPosition = createPositionReader(layout);
  const readAltitudeM = createLengthReader(layout, columns.altitude);
  const readAccuracyM = createLengthReader(layout, columns.accuracy);

  function readTime(row: Row): string {
    const time = getCell(row, columns.time);
    return /^\d{4}/.test(time) ? time : `${getCell(row, columns.date)} ${time}`.trim();
  }

  return (row) => {
    // Surplus cells shift the columns, so that other numbers could pass for coordinates.
    if (row.slice(layout.header.length).some((cell) => cell.trim() !== '')) {
      return {
        ok: false,
        error: 'It has more cells than the header. Put quotes around values with commas',
      };
    }
    const position = readPosition(row);
    if (!position.ok) return position;
    const { lat, lon } = position.value;
    return {
      ok: true,
      value: {
        lat,
        lon,
        altitudeM: readAltitudeM(row),
        accuracyM: readAccuracyM(row),
        time: readTime(row),
      },
    };
  };
}
