import type { Axis } from '../../coordinates/parseAngle';
import { parseCoordinate } from '../../coordinates/parseCoordinate';
import { parsePastedPosition } from '../../coordinates/parsePosition';
import { findKeyIndexes, normalizeKey } from '../attributes';

/** Names a column of pairs whose longitude comes first. */
export const LON_FIRST_PATTERN = /\b((long?|lng|longitude) ?lat(itude)?|x ?y)\b/;

/** Each list is in order of preference, and matches the output of `normalizeKey`. */
const COLUMN_PATTERNS = {
  lat: [
    /^(lat|latitude)$/,
    /\b((gps)?lat(t?itud(e|ine)?|dd)?\d*|breite(ngrad)?|breedtegraad|breddegrad|szerokosc)\b|широта|[纬緯]度/,
    /^((point|gps|coord|utm) ?)?y( ?coord(inate)?| wgs ?84)?$|northing|utm n(orth)?$|hochwert/,
    /lat(itude)?$/,
  ],
  lon: [
    /^(lon|lng|long|longitude)$/,
    /\b((gps)?(long?|lng)(t?itud(e|ine)?|dd)?\d*|lae?nge(ngrad)?|lengtegraad|l(æ|e)ngdegrad|długosc)\b|долгота|[经経經]度/,
    /^((point|gps|coord|utm) ?)?x( ?coord(inate)?| wgs ?84)?$|easting|utm e(ast)?$|rechtswert/,
    /(long?|lng|longitude)$/,
  ],
  latHemisphere: [/^(n ?s|(gps ?)?lat(itude)? ?(ref|dir|direction|hem|hemisphere|ns))$/],
  lonHemisphere: [/^(e ?w|(gps ?)?long?(itude)? ?(ref|dir|direction|hem|hemisphere|ew))$/],
  latMinutes: [/^lat(itude)? ?(m|min|minutes)$/],
  lonMinutes: [/^long?(itude)? ?(m|min|minutes)$/],
  latSeconds: [/^lat(itude)? ?(s|sec|seconds)$/],
  lonSeconds: [/^long?(itude)? ?(s|sec|seconds)$/],
  position: [
    /\b([ck]oord[a-z]*|position|location|gps|lat(itude)? ?(long?|lng|longitude)|utm|mgrs)\b/,
    LON_FIRST_PATTERN,
  ],
  wkt: [/wkt|geo|shape|polygon|point|boundary|location|coordinates/],
  altitude: [/^(gps ?)?(altitude?|alt|elevation|elev|ele|hoe?he)\b/, /^(z|height)( m| ft)?$/],
  accuracy: [/^(horizontal |gps )?(accuracy|h ?acc)\b/],
  time: [/^(recorded at|date ?time|time ?stamp|time|zeit|utc time)( utc| gmt)?$/],
  date: [/^(utc )?date$/],
  item: [/^item$/],
  kind: [/^kind$/],
  seq: [/^seq$/],
};

type Role = keyof typeof COLUMN_PATTERNS;

/** The index of the column that has each role, or -1. */
export type Columns = Record<Role, number>;

/** These bound the work of trying every possible header row. */
const MAX_TESTED_COLUMN_COUNT = 6;
const MAX_TESTED_CELL_COUNT = 50;

const WKT_PATTERN = /^(SRID=\d+;)?((MULTI)?(POINT|LINESTRING|POLYGON)|GEOMETRYCOLLECTION)[ ZM]*\(/i;

/** Accounting number formats write -10.5 as (10.5) or 10.5-. */
export function normalizeSign(cell: string): string {
  return cell.replace(/^(?:\(([\d.,]+)\)|([\d.,]+)-)$/, '-$1$2');
}

const isCoordinate = (axis: Axis) => (cell: string) =>
  parseCoordinate(normalizeSign(cell), axis).ok;

/** Headers such as "location" are vague, so these roles must also fit the column's cells. */
const CELL_TESTS: Partial<Record<Role, (cell: string) => boolean>> = {
  lat: isCoordinate('lat'),
  lon: isCoordinate('lon'),
  position: (cell) => parsePastedPosition(cell)?.ok === true,
  wkt: (cell) => WKT_PATTERN.test(cell),
};

export function hasAxisColumns({ lat, lon }: Columns): boolean {
  return lat !== -1 && lon !== -1 && lat !== lon;
}

/** The first latitude and longitude columns by name alone, whatever their cells hold. */
export function findNamedAxisColumns(header: readonly string[]): number[] {
  const keys = header.map(normalizeKey);
  const [lat] = findKeyIndexes(keys, COLUMN_PATTERNS.lat);
  const [lon] = findKeyIndexes(keys, COLUMN_PATTERNS.lon);
  return lat === undefined || lon === undefined || lat === lon ? [] : [lat, lon];
}

function sampleNumericCells(rows: readonly string[][], index: number): string[] {
  const cells: string[] = [];
  for (const row of rows) {
    const cell = row[index] ?? '';
    if (/[\d\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/.test(cell)) cells.push(cell.trim());
    if (cells.length === MAX_TESTED_CELL_COUNT) break;
  }
  return cells;
}

export function findColumns(header: readonly string[], sampleRows: readonly string[][]): Columns {
  const keys = header.map(normalizeKey);
  function findColumn(role: Role): number {
    const testCell = CELL_TESTS[role];
    const indexes = findKeyIndexes(keys, COLUMN_PATTERNS[role]).slice(0, MAX_TESTED_COLUMN_COUNT);
    return (
      indexes.find((index) => !testCell || sampleNumericCells(sampleRows, index).some(testCell)) ??
      -1
    );
  }
  const roles = Object.keys(COLUMN_PATTERNS) as Role[];
  const columns = Object.fromEntries(roles.map((role) => [role, findColumn(role)])) as Columns;
  // Beside latitude and longitude, a WKT point only repeats them, perhaps in projected units.
  const hasRedundantWkt =
    hasAxisColumns(columns) &&
    !sampleRows.some((row) => /LINE|POLY|MULTI/i.test(row[columns.wkt] ?? ''));
  return hasRedundantWkt ? { ...columns, wkt: -1 } : columns;
}
