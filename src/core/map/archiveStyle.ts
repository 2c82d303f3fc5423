import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { layers as createProtomapsLayers, namedFlavor } from '@protomaps/basemaps';
import type { ArchiveInfo } from './archive';
import type { BaseStyle, ColorScheme } from './baseStyle';

const SOURCE_ID = 'archive';
const PROTOMAPS_LAYER_IDS = ['earth', 'roads', 'water'];

/** From the bottom up. The patterns cover the OpenMapTiles and Shortbread schemas. */
const LAYER_THEMES = [
  { pattern: /land|park|sites/, light: '#CFE3C1', dark: '#24382A', fillOpacity: 0.6 },
  { pattern: /water|ocean/, light: '#A3CBE8', dark: '#1D3A52', fillOpacity: 1 },
  { pattern: /building/, light: '#D2C9C0', dark: '#3C3935', fillOpacity: 1 },
  { pattern: /transport|street|road/, light: '#9A8F80', dark: '#7D8078', fillOpacity: 0.4 },
  { pattern: /./, light: '#8A6FA8', dark: '#A08CBA', fillOpacity: 0.1 },
];

/** Draws the polygons and lines of any schema, such as a land registry's parcels. */
function createGenericLayers(layerIds: string[], scheme: ColorScheme): LayerSpecification[] {
  const findTheme = (layerId: string) => LAYER_THEMES.find(({ pattern }) => pattern.test(layerId));
  return LAYER_THEMES.flatMap((theme) =>
    layerIds
      .filter((layerId) => findTheme(layerId) === theme)
      .flatMap((layerId): LayerSpecification[] => [
        {
          id: `${SOURCE_ID}-${layerId}-fill`,
          type: 'fill',
          source: SOURCE_ID,
          'source-layer': layerId,
          filter: ['==', ['geometry-type'], 'Polygon'],
          paint: { 'fill-color': theme[scheme], 'fill-opacity': theme.fillOpacity },
        },
        {
          id: `${SOURCE_ID}-${layerId}-line`,
          type: 'line',
          source: SOURCE_ID,
          'source-layer': layerId,
          paint: {
            'line-color': theme[scheme],
            'line-width': ['interpolate', ['linear'], ['zoom'], 10, 0.5, 18, 3],
          },
        },
      ]),
  );
}

/** Neither style has text, because fonts would have to come from the network. */
function createVectorLayers(layerIds: string[], scheme: ColorScheme): LayerSpecification[] {
  if (!PROTOMAPS_LAYER_IDS.every((layerId) => layerIds.includes(layerId))) {
    return createGenericLayers(layerIds, scheme);
  }
  // Without a background layer the grid shows where the archive ends.
  return createProtomapsLayers(SOURCE_ID, namedFlavor(scheme)).filter(
    (layer) => layer.type !== 'background',
  );
}

export function createArchiveStyle(info: ArchiveInfo, uri: string, scheme: ColorScheme): BaseStyle {
  const url = `pmtiles://${uri}`;
  const isVector = info.tileKind === 'vector';
  return {
    credit: info.credit || info.name,
    style: {
      version: 8,
      sources: {
        [SOURCE_ID]: isVector ? { type: 'vector', url } : { type: 'raster', url, tileSize: 256 },
      },
      layers: isVector
        ? createVectorLayers(info.vectorLayerIds, scheme)
        : [{ id: SOURCE_ID, type: 'raster', source: SOURCE_ID }],
    },
  };
}
