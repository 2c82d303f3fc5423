import type { FilePoint, Geometry } from '../feature';
import { assertNestingDepth, assertPointCount } from '../limits';
import { parseOptionalNumber } from '../values';

export type JsonObject = Record<string, unknown>;

export function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function toNumber(value: unknown): number | null {
  if (typeof value === 'number') return value;
  return typeof value === 'string' ? parseOptionalNumber(value) : null;
}

function readPoint(position: unknown, time: unknown): FilePoint {
  const values = toArray(position);
  return {
    lat: toNumber(values[1]) ?? NaN,
    lon: toNumber(values[0]) ?? NaN,
    altitudeM: toNumber(values[2]),
    time: typeof time === 'string' || typeof time === 'number' ? String(time) : '',
  };
}

/** Maps an array together with the parallel array `times`. */
function readEach<T>(
  values: unknown,
  times: unknown,
  read: (value: unknown, time: unknown) => T,
): T[] {
  const valueList = toArray(values);
  const timeList = toArray(times);
  assertPointCount(valueList.length);
  return valueList.map((value, index) => read(value, timeList[index]));
}

const readLine = (positions: unknown, times: unknown) => readEach(positions, times, readPoint);
const readLines = (lines: unknown, times: unknown) => readEach(lines, times, readLine);

/** Adds a GeoJSON geometry to `target`. `times` is nested like the geometry's coordinates. */
export function collectGeoJsonGeometry(
  geometry: unknown,
  times: unknown,
  target: Geometry,
  depth = 1,
): void {
  assertNestingDepth(depth);
  const { type, coordinates, geometries } = toObject(geometry);
  const addPoint = (value: unknown, time: unknown) => target.points.push(readPoint(value, time));
  const addLine = (value: unknown, time: unknown) => target.lines.push(readLine(value, time));
  const addPolygon = (value: unknown, time: unknown) =>
    target.polygons.push(readLines(value, time));

  switch (typeof type === 'string' && type.trim().toLowerCase()) {
    case 'point':
      addPoint(coordinates, times);
      break;
    case 'multipoint':
      readEach(coordinates, times, addPoint);
      break;
    case 'linestring':
      addLine(coordinates, times);
      break;
    case 'multilinestring':
      readEach(coordinates, times, addLine);
      break;
    case 'polygon':
      addPolygon(coordinates, times);
      break;
    case 'multipolygon':
      readEach(coordinates, times, addPolygon);
      break;
    case 'geometrycollection':
      readEach(geometries, times, (member, time) =>
        collectGeoJsonGeometry(member, time, target, depth + 1),
      );
  }
}
