import type { Checkpoint } from '../../longTask';
import { UserError } from '../../userError';
import { createEntryReader } from '../attributes';
import { createFeature, type Feature, type FileContent } from '../feature';
import { assertPointCount } from '../limits';
import { collectGeoJsonGeometry, toObject, type JsonObject } from './readGeoJsonGeometry';

/** CRS84, WGS_1984, and the EPSG codes of WGS 84 and of national systems within about 2 m of it. */
const WGS84_COMPATIBLE_CODES = [
  83, 84, 1984, 4326, 4979, 4258, 4937, 4269, 4152, 4759, 6318, 4617, 4283, 7844, 4167, 4674, 4686,
  4171, 4619, 6706, 4612, 6668, 4490, 4737, 4148,
];

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new UserError(`This file is not valid JSON (${(cause as Error).message}).`, { cause });
  }
}

/** RFC 7946 has no `crs` member, but GDAL and QGIS still write it. */
function assertWgs84({ crs }: JsonObject): void {
  const { name, code } = toObject(toObject(crs).properties);
  const identifier = name ?? code;
  if (typeof identifier !== 'string' && typeof identifier !== 'number') return;
  // A compound name lists the horizontal system first.
  const crsCode = /\d{4,6}|\d\d$/.exec(String(identifier))?.[0];
  if (!crsCode || WGS84_COMPATIBLE_CODES.includes(Number(crsCode))) return;
  throw new UserError(
    `This file uses projected or local coordinates (EPSG:${crsCode}). ` +
      'Export it again as WGS 84 latitude and longitude (EPSG:4326).',
  );
}

function listFeatures(root: JsonObject): unknown[] {
  if (root.type === 'Topology' || (root.spatialReference && !root.type)) {
    const format = root.type ? 'TopoJSON' : 'Esri JSON';
    throw new UserError(`This file is ${format}. Export it again as GeoJSON.`);
  }
  assertWgs84(root);
  return Array.isArray(root.features) ? root.features : [root];
}

function listScalarEntries(properties: JsonObject): [string, string][] {
  return Object.entries(properties)
    .filter((entry) => typeof entry[1] !== 'object')
    .map(([key, value]) => [key, String(value)]);
}

/** GeoJSON has no standard for times. These are the properties that converters from GPX write. */
function findTimes(properties: JsonObject): unknown {
  return (
    toObject(properties.coordinateProperties).times ??
    properties.coordTimes ??
    properties.time ??
    properties.timestamp
  );
}

export async function readGeoJson(text: string, checkpoint: Checkpoint): Promise<FileContent> {
  const sources = [parseJson(text)].flat().map(toObject).flatMap(listFeatures);
  assertPointCount(sources.length);
  const readEntries = createEntryReader();
  const features: Feature[] = [];
  for (const source of sources.map(toObject)) {
    await checkpoint(features.length / sources.length);
    const properties = toObject(source.properties);
    const feature = createFeature(readEntries(listScalarEntries(properties)));
    collectGeoJsonGeometry(source.geometry ?? source, findTimes(properties), feature);
    features.push(feature);
  }
  return { features, notices: [] };
}
