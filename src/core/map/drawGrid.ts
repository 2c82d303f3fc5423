import type { FeatureCollection } from 'geojson';
import { collectFeatures, createFeature } from './features';
import {
  DETAIL_MARGIN_PX,
  fromMercatorY,
  getWorldSizePx,
  toMercatorY,
  type Viewport,
} from './viewport';

const GRID_CELL_PX = 32;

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
