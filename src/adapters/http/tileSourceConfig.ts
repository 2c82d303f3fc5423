import type { RasterTileSet } from '../../core/map/baseStyle';
import type { TileSourceConfig } from './httpTileSource';

const OPENFREEMAP = {
  streetStyleUrls: {
    light: 'https://tiles.openfreemap.org/styles/liberty',
    dark: 'https://tiles.openfreemap.org/styles/dark',
  },
  streetCredit: 'OpenFreeMap © OpenMapTiles © OpenStreetMap',
};

const WORLD_IMAGERY: RasterTileSet = {
  urlTemplate: 'https://tiles.versatiles.org/tiles/satellite/{z}/{x}/{y}',
  tileSizePx: 512,
  maxZoom: 12,
};

const CONTIGUOUS_US_IMAGERY: RasterTileSet = {
  urlTemplate:
    'https://basemap.nationalmap.gov/arcgis/rest/services/USGSImageryOnly/MapServer/tile/{z}/{y}/{x}',
  tileSizePx: 256,
  minZoom: 12,
  maxZoom: 16,
  bounds: { west: -125, south: 24.4, east: -66.9, north: 49.4 },
};

/** Expo inlines each variable at build time, so each must be read by its full name. */
export function readTileSourceConfig(): TileSourceConfig {
  const config: TileSourceConfig = {
    ...OPENFREEMAP,
    satelliteTileSets: [WORLD_IMAGERY, CONTIGUOUS_US_IMAGERY],
    satelliteCredit: 'versatiles.org/sources · USDA, USGS',
  };

  const streetUrl = process.env.EXPO_PUBLIC_STREET_STYLE_URL;
  if (streetUrl) {
    const darkUrl = process.env.EXPO_PUBLIC_STREET_DARK_STYLE_URL || streetUrl;
    config.streetStyleUrls = { light: streetUrl, dark: darkUrl };
    config.streetCredit = process.env.EXPO_PUBLIC_STREET_CREDIT || new URL(streetUrl).hostname;
  }

  const urlTemplate = process.env.EXPO_PUBLIC_SATELLITE_TILE_URL;
  if (urlTemplate) {
    const maxZoom = Number(process.env.EXPO_PUBLIC_SATELLITE_MAX_ZOOM || 19);
    config.satelliteTileSets = [{ urlTemplate, tileSizePx: 256, maxZoom }];
    config.satelliteCredit =
      process.env.EXPO_PUBLIC_SATELLITE_CREDIT || new URL(urlTemplate).hostname;
  }
  return config;
}
