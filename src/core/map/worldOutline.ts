import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature as decodeTopology } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import countries from 'world-atlas/countries-110m.json';
import { collectFeatures, createFeature, toLineCoordinates } from './features';

const WORLD_RING = [
  [-180, -86],
  [180, -86],
  [180, 86],
  [-180, 86],
  [-180, -86],
];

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
export const WORLD_OUTLINE = decodeWorldOutline();
