import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { getDistanceM } from '../geo/distance';
import { createArchiveStyle } from './archiveStyle';
import { createCustomStyle, normalizeTileUrl, validateTileUrl } from './customTiles';
import { drawUserLocation } from './drawPointers';
import { collectFeatures } from './features';
import { composeStyle, embedOverlays } from './mapStyle';
import { WORLD_OUTLINE } from './worldOutline';

const TILE_URL = 'https://a.tiles.example.com/{z}/{x}/{y}.png';

function buildStyle(baseStyle, scheme = 'light') {
  const empty = collectFeatures([]);
  const overlayData = { world: empty, grid: empty, shapes: empty, user: empty };
  return embedOverlays(composeStyle(baseStyle, scheme), overlayData);
}

function getArchiveStyle(tileKind, vectorLayerIds) {
  return createArchiveStyle({ tileKind, vectorLayerIds }, 'file:///a.pmtiles', 'dark').style;
}

test.each([
  ['no tiles', null],
  ['custom tiles', createCustomStyle(TILE_URL).style],
  ['a raster archive', getArchiveStyle('raster', [])],
  ['a Protomaps archive', getArchiveStyle('vector', ['earth', 'roads', 'water'])],
  ['any other vector archive', getArchiveStyle('vector', ['parcels', 'waterway', 'landuse'])],
])('the style for %s is valid and needs no fonts', (_name, baseStyle) => {
  const style = buildStyle(baseStyle, 'dark');
  expect(validateStyleMin(style)).toEqual([]);
  expect(style.layers.filter((layer) => layer.type === 'symbol')).toEqual([]);
});

test('tiles draw above the grid and below the shapes', () => {
  const { layers } = buildStyle(createCustomStyle(TILE_URL).style);
  expect([...new Set(layers.flatMap((layer) => layer.source ?? []))]).toEqual([
    'overlay-world',
    'overlay-grid',
    'raster-0',
    'overlay-shapes',
    'overlay-user',
  ]);
});

test('no edge of the world outline wraps round the globe', () => {
  const rings = WORLD_OUTLINE.features
    .slice(1)
    .flatMap(({ geometry }) => geometry.coordinates.flat());
  const stepsDeg = rings.flatMap((ring) =>
    ring.slice(1).map(([lon], index) => Math.abs(lon - ring[index][0])),
  );
  expect(rings.length).toBeGreaterThan(170);
  expect(Math.max(...stepsDeg)).toBeLessThan(180);
});

test("the accuracy circle has the fix's radius on the ground", () => {
  const fix = { lat: 60, lon: 10, accuracyM: 25 };
  const [ring] = drawUserLocation(fix).features[0].geometry.coordinates;
  const radiiM = ring.map(([lon, lat]) => getDistanceM(fix, { lat, lon }));
  expect(radiiM).toEqual(Array(49).fill(expect.closeTo(25)));
});

describe('a custom tile address', () => {
  test.each([
    ` ${TILE_URL}\n`,
    'Https://a.tiles.example.com/%7Bz%7D/%7Bx%7D/%7By%7D.png',
    'https://{s}.tiles.example.com/{Z}/{X}/{Y}.png',
  ])('pasted as %j is understood', (text) => {
    expect(normalizeTileUrl(text)).toBe(TILE_URL);
  });

  test.each([
    ['tiles.example.com/{z}/{x}/{y}', /full address/],
    ['file:///tiles/{z}/{x}/{y}', /full address/],
    ['http://tiles.example.com/{z}/{x}/{y}', /must start with https/],
    ['https://tiles.example.com/{z}/1/2.png', /lacks {x}, {y}/],
  ])('%s is refused with its cause', (url, expectedMessage) => {
    expect(validateTileUrl(url)).toMatch(expectedMessage);
  });

  test('is credited by its host alone, so that no key shows on the map', () => {
    expect(createCustomStyle(`${TILE_URL}?key=secret`).credit).toBe('a.tiles.example.com');
  });
});
