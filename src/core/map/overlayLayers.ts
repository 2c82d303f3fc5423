import type {
  CircleLayerSpecification,
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { ColorScheme } from './baseStyle';
import type { FeatureRole } from './features';

/** The app's own GeoJSON sources, from the bottom up. Tiles draw between `grid` and `shapes`. */
export type OverlayId = 'world' | 'grid' | 'shapes' | 'user';

type WithoutSource<T> = T extends unknown ? Omit<T, 'source'> : never;
export type OverlayLayer = WithoutSource<
  FillLayerSpecification | LineLayerSpecification | CircleLayerSpecification
>;

/** Past this zoom the 1:110 million coastline is off by more than a screen, so it is not drawn. */
export const WORLD_OUTLINE_MAX_ZOOM = 10;

export const BACKDROP_COLORS = {
  light: { land: '#ECEEEA', sea: '#CDD3D4', border: '#A9B1AA', grid: 'rgba(60, 74, 63, 0.14)' },
  dark: { land: '#222724', sea: '#0F1213', border: '#4A544C', grid: 'rgba(214, 226, 216, 0.12)' },
};

const WHITE = '#FFFFFF';
const INK = '#101510';
const LOCATION_BLUE = '#1668E3';
const SHAPE_COLOR: ExpressionSpecification = ['get', 'color'];
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

function selectRole(role: FeatureRole, layerName: string) {
  const filter: ExpressionSpecification = ['==', ['get', 'role'], role];
  return { id: `overlay-${role}-${layerName}`, filter };
}

function createFill(role: FeatureRole, paint: FillLayerSpecification['paint']): OverlayLayer {
  return { ...selectRole(role, 'fill'), type: 'fill', paint };
}

function createLine(role: FeatureRole, paint: LineLayerSpecification['paint']): OverlayLayer {
  return { ...selectRole(role, 'line'), type: 'line', layout: ROUND_LINE, paint };
}

function createCasing(role: FeatureRole, widthPx: number): OverlayLayer {
  const paint = { 'line-color': WHITE, 'line-width': widthPx };
  return { ...createLine(role, paint), ...selectRole(role, 'casing') };
}

function createDot(
  role: FeatureRole,
  radiusPx: number,
  fillColor: string | ExpressionSpecification,
  ring: { color: string | ExpressionSpecification; widthPx: number },
): OverlayLayer {
  const paint = {
    'circle-radius': radiusPx,
    'circle-color': fillColor,
    'circle-stroke-color': ring.color,
    'circle-stroke-width': ring.widthPx,
  };
  return { ...selectRole(role, 'dot'), type: 'circle', paint };
}

const SHAPE_LAYERS: OverlayLayer[] = [
  createCasing('thin', 4),
  createLine('thin', { 'line-color': SHAPE_COLOR, 'line-width': 2 }),
  createFill('fill', { 'fill-color': SHAPE_COLOR, 'fill-opacity': 0.2, 'fill-antialias': false }),
  createCasing('solid', 8),
  createCasing('dashed', 8),
  createLine('solid', { 'line-color': SHAPE_COLOR, 'line-width': 4 }),
  createLine('dashed', { 'line-color': SHAPE_COLOR, 'line-width': 4, 'line-dasharray': [1, 2.5] }),
  createDot('midpoint', 4, SHAPE_COLOR, { color: WHITE, widthPx: 3 }),
  createDot('point', 9, SHAPE_COLOR, { color: WHITE, widthPx: 3 }),
  createDot('vertex', 4, WHITE, { color: SHAPE_COLOR, widthPx: 2.5 }),
  {
    ...selectRole('selection', 'halo'),
    type: 'circle',
    paint: { 'circle-radius': 24, 'circle-color': '#FFC247', 'circle-opacity': 0.45 },
  },
  createDot('selection', 9, '#FFC247', { color: INK, widthPx: 3 }),
];

const USER_LAYERS: OverlayLayer[] = [
  createFill('accuracy', { 'fill-color': LOCATION_BLUE, 'fill-opacity': 0.14 }),
  createLine('accuracy', { 'line-color': LOCATION_BLUE, 'line-opacity': 0.5, 'line-width': 1 }),
  createDot('user', 7, LOCATION_BLUE, { color: WHITE, widthPx: 3 }),
];

export function createOverlayLayers(scheme: ColorScheme): Record<OverlayId, OverlayLayer[]> {
  const colors = BACKDROP_COLORS[scheme];
  const fadeStartZoom = WORLD_OUTLINE_MAX_ZOOM - 2;
  const fadeOut: ExpressionSpecification = [
    'interpolate',
    ['linear'],
    ['zoom'],
    ...[fadeStartZoom, 1],
    ...[WORLD_OUTLINE_MAX_ZOOM, 0],
  ];
  return {
    world: [
      createFill('sea', { 'fill-color': colors.sea, 'fill-opacity': fadeOut }),
      createFill('land', { 'fill-color': colors.land }),
      createLine('land', { 'line-color': colors.border, 'line-opacity': fadeOut }),
    ],
    grid: [createLine('grid', { 'line-color': colors.grid, 'line-width': 1 })],
    shapes: SHAPE_LAYERS,
    user: USER_LAYERS,
  };
}
