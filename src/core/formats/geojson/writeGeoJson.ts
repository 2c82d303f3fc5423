import type { Position } from '../../geo/position';
import { getAreaBreakdown } from '../../items/areaBreakdown';
import type { LoadedItem, Vertex } from '../../items/model';
import { getLineStrings, getOrientedRings, getTotalAttributes } from '../exportShapes';
import { formatInChunks, formatMetres, formatUtcTime } from '../text';
import { cutLine, cutPolygon } from './antimeridian';

/** A position that was inserted at the antimeridian has no altitude or time. */
type Point = Position & Partial<Vertex>;
type Coordinates = Point | Coordinates[];

function formatCoordinates({ lat, lon, altitudeM = null }: Point): string {
  return altitudeM === null ? `[${lon},${lat}]` : `[${lon},${lat},${formatMetres(altitudeM)}]`;
}

function formatTime({ recordedAt }: Point): string {
  return recordedAt ? `"${formatUtcTime(recordedAt)}"` : 'null';
}

/** Writes nested JSON arrays, with `formatPoint` for each leaf. */
function* generateNested(
  value: Coordinates,
  formatPoint: (point: Point) => string,
): Generator<string> {
  if (!Array.isArray(value)) {
    yield formatPoint(value);
    return;
  }
  yield '[';
  if (Array.isArray(value[0])) {
    for (const [index, member] of value.entries()) {
      if (index > 0) yield ',';
      yield* generateNested(member, formatPoint);
    }
  } else {
    yield* formatInChunks(value as Point[], formatPoint, ',');
  }
  yield ']';
}

function getPolygons(vertices: readonly Vertex[]): Point[][][] {
  const rings = getOrientedRings(vertices);
  if (rings.every((ring) => cutLine(ring).length === 1)) return cutPolygon(rings);
  // Rings that cross have no consistent interior side, which cutting depends on.
  const { crossings, holeProblems } = getAreaBreakdown(vertices);
  return crossings.length + holeProblems.length > 0 ? [rings] : cutPolygon(rings);
}

function getGeometry({ item, vertices }: LoadedItem): { type: string; coordinates: Coordinates } {
  const toGeometry = (type: string, members: Coordinates[]) =>
    members.length === 1 && members[0]
      ? { type, coordinates: members[0] }
      : { type: `Multi${type}`, coordinates: members };

  if (item.kind === 'point') return toGeometry('Point', [...vertices]);
  if (item.kind === 'area') return toGeometry('Polygon', getPolygons(vertices));
  return toGeometry(
    'LineString',
    getLineStrings(vertices).flatMap((line) => cutLine(line)),
  );
}

function* generateFeature(loadedItem: LoadedItem): Generator<string> {
  const { item, vertices } = loadedItem;
  const { type, coordinates } = getGeometry(loadedItem);
  const properties = {
    name: item.name,
    description: item.notes,
    kind: item.kind,
    stroke: item.color,
    ...getTotalAttributes(item),
  };
  const members = Object.entries(properties).map(
    ([key, value]) => `"${key}":${JSON.stringify(value)}`,
  );

  yield `{"type":"Feature","properties":{${members.join(',')}`;
  if (vertices.some((vertex) => vertex.recordedAt !== null)) {
    yield item.kind === 'point' ? ',"time":' : ',"coordTimes":';
    yield* generateNested(coordinates, formatTime);
  }
  yield `},"geometry":{"type":"${type}","coordinates":`;
  yield* generateNested(coordinates, formatCoordinates);
  yield '}}';
}

export function* generateGeoJson(loadedItems: readonly LoadedItem[]): Generator<string> {
  yield '{"type":"FeatureCollection","features":[\n';
  for (const [index, loadedItem] of loadedItems.entries()) {
    if (index > 0) yield ',\n';
    yield* generateFeature(loadedItem);
  }
  yield '\n]}\n';
}
