import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ColorScheme } from './baseStyle';
import {
  BACKDROP_COLORS,
  createOverlayLayers,
  type OverlayId,
  type OverlayLayer,
} from './overlayLayers';

/** At the default of 18, coordinates snap to a grid that shows at the deepest zoom. */
export const OVERLAY_MAX_ZOOM = 20;

export interface Overlay {
  id: OverlayId;
  sourceId: string;
  /**
   * The hidden layer of `style` below which `layers` belong. MapLibre Native on Android adds
   * sources in arbitrary order after a style change, so the order has to be fixed in the style.
   */
  slotLayerId: string;
  layers: OverlayLayer[];
}

export interface ComposedStyle {
  style: StyleSpecification;
  overlays: Overlay[];
}

export type OverlayData = Record<OverlayId, FeatureCollection>;

function isBackground(layer: LayerSpecification): boolean {
  return layer.type === 'background';
}

/** Vector styles paint the land with a background layer, which the grid would show over. */
export function hasOwnBackground(style: StyleSpecification): boolean {
  return style.layers.some(isBackground);
}

function createSlotLayer({ slotLayerId }: Overlay): LayerSpecification {
  return { id: slotLayerId, type: 'background', layout: { visibility: 'none' } };
}

/** With no `baseStyle` the result needs no network, so shapes draw at once. */
export function composeStyle(
  baseStyle: StyleSpecification | null,
  scheme: ColorScheme,
): ComposedStyle {
  const overlayLayers = createOverlayLayers(scheme);
  const createOverlay = (id: OverlayId): Overlay => ({
    id,
    sourceId: `overlay-${id}`,
    slotLayerId: `overlay-${id}-slot`,
    layers: overlayLayers[id],
  });
  const belowTiles = [createOverlay('world'), createOverlay('grid')];
  const aboveTiles = [createOverlay('shapes'), createOverlay('user')];
  // Other root properties are dropped: a projection or terrain would break the viewport's maths.
  const { sources = {}, layers = [], glyphs, sprite } = baseStyle ?? {};
  const groundPaint = { 'background-color': BACKDROP_COLORS[scheme].land };

  return {
    overlays: [...belowTiles, ...aboveTiles],
    style: {
      version: 8,
      sources,
      ...(glyphs && { glyphs }),
      ...(sprite && { sprite }),
      layers: [
        { id: 'overlay-ground', type: 'background', paint: groundPaint },
        ...layers.filter(isBackground),
        ...belowTiles.map(createSlotLayer),
        ...layers.filter((layer) => !isBackground(layer)),
        ...aboveTiles.map(createSlotLayer),
      ],
    },
  };
}

/** One self-contained style, for a renderer that can diff styles. */
export function embedOverlays(
  { style, overlays }: ComposedStyle,
  overlayData: OverlayData,
): StyleSpecification {
  const sources = { ...style.sources };
  for (const { id, sourceId } of overlays) {
    sources[sourceId] = { type: 'geojson', data: overlayData[id], maxzoom: OVERLAY_MAX_ZOOM };
  }
  const layers = style.layers.flatMap((layer): LayerSpecification[] => {
    const overlay = overlays.find(({ slotLayerId }) => slotLayerId === layer.id);
    return overlay?.layers.map((each) => ({ ...each, source: overlay.sourceId })) ?? [layer];
  });
  return { ...style, sources, layers };
}
