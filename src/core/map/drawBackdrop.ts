import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature as decodeTopology } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import countries from 'world-atlas/countries-110m.json';
import { collectFeatures, createFeature, toLineCoordinates } from './features';
import {
  DETAIL_MARGIN_PX,
  fromMercatorY,
  getWorldSizePx,
  toMercatorY,
  type Viewport,
} from './viewport';

/** Past this zoom the 1:110 million coastline is off by more than a screen, so it is not drawn. */
export const WORLD_OUTLINE_MAX_ZOOM = 10;

const GRID_CELL_PX = 32;
const WORLD_RING = [
  [-180, -86],
  [180, -86],
  [180, 86],
  [-180, 86],
  [-180, -86],
];

let worldOutline: FeatureCollection | undefined;

/** The atlas is spherical, so the rings of Russia and Fiji jump at the antimeridian. */
function unwrapRing(ring: number[][]): number[][] {
  return toLineCoordinates(ring.map(([lon = 0, lat = 0]) => ({ lat, lon })));
}

function decodeWorldOutline(): FeatureCollection {
  const topology = countries as unknown as Topology<{ countries: GeometryCollection }>;
  const { features } = decodeTopology(topology, topology.objects.countries);
  const lands = features.map((country) => {
    const geometry = country.geometry as Polygon | MultiPolygon;
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    const coordinates = polygons.map((rings) => rings.map(unwrapRing));
    return createFeature('land', { type: 'MultiPolygon', coordinates });
  });
  const sea = createFeature('sea', { type: 'Polygon', coordinates: [WORLD_RING] });
  return collectFeatures([sea, ...lands]);
}

/** Land and borders from Natural Earth (public domain). */
export function getWorldOutline(): FeatureCollection {
  worldOutline ??= decodeWorldOutline();
  return worldOutline;
}

/** The multiples of `step` that cover `center ± reach`. */
function listMultiples(step: number, center: number, reach: number): number[] {
  const firstIndex = Math.floor((center - reach) / step);
  const length = Math.ceil((center + reach) / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Square cells that are fixed to the ground, so that movement shows without any tile. */
export function drawGrid({ center, zoom, widthPx, heightPx }: Viewport): FeatureCollection {
  const step = GRID_CELL_PX / getWorldSizePx(Math.floor(zoom));
  const getReach = (screenPx: number) => (screenPx / 2 + DETAIL_MARGIN_PX) / getWorldSizePx(zoom);
  const lons = listMultiples(step * 360, center.lon, Math.min(180, getReach(widthPx) * 360));
  const lats = listMultiples(step, toMercatorY(center.lat), getReach(heightPx)).map(fromMercatorY);
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const meridians = lons.map((lon) => [south, north].map((lat) => [lon, lat]));
  const parallels = lats.map((lat) => [west, east].map((lon) => [lon, lat]));
  const coordinates = [...meridians, ...parallels];
  return collectFeatures([createFeature('grid', { type: 'MultiLineString', coordinates })]);
}
