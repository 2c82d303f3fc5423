import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Bounds } from '../geo/position';
import type { MapStyle } from '../settings';

export type ColorScheme = 'light' | 'dark';

/** `offline` is the PMTiles archive that the user imported. */
export type BaseMap = MapStyle | 'offline';

export interface BaseStyle {
  style: StyleSpecification;
  /** Plain text that the map shows for as long as it shows the style. */
  credit: string;
}

export interface RasterTileSet {
  /** With `{z}`, `{x}` and `{y}` placeholders. */
  urlTemplate: string;
  tileSizePx: number;
  minZoom?: number;
  /** The last level that exists. The map enlarges its tiles beyond it. */
  maxZoom: number;
  bounds?: Bounds;
}

/** Later tile sets draw above earlier ones. */
export function createRasterStyle(tileSets: readonly RasterTileSet[]): StyleSpecification {
  const style: StyleSpecification = { version: 8, sources: {}, layers: [] };
  tileSets.forEach(({ urlTemplate, tileSizePx, minZoom = 0, maxZoom, bounds }, index) => {
    const id = `raster-${index}`;
    style.sources[id] = {
      type: 'raster',
      tiles: [urlTemplate],
      tileSize: tileSizePx,
      minzoom: minZoom,
      maxzoom: maxZoom,
      ...(bounds && { bounds: [bounds.west, bounds.south, bounds.east, bounds.north] }),
    };
    style.layers.push({ id, type: 'raster', source: id });
  });
  return style;
}
