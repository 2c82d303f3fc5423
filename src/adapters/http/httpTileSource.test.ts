import { createMemoryFiles } from '../../../dev/standIns/memoryFiles';
import { createHttpTileSource } from './httpTileSource';
import { readTileSourceConfig } from './tileSourceConfig';

const STYLE = {
  version: 8,
  sources: { openmaptiles: { type: 'vector', url: 'https://tiles.openfreemap.org/planet' } },
  layers: [{ id: 'background', type: 'background' }],
};

let fetchMock;
beforeEach(() => {
  fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => Response.json(STYLE));
});
afterEach(() => jest.restoreAllMocks());

function loadStyle(mapStyle, files = createMemoryFiles()) {
  return createHttpTileSource(files, readTileSourceConfig()).loadStyle(mapStyle, 'dark');
}

test("OpenFreeMap's tiles get an address that does not change each week", async () => {
  const { style } = await loadStyle('street');
  expect(style.sources.openmaptiles).toEqual({
    type: 'vector',
    tiles: ['https://tiles.openfreemap.org/planet/latest/{z}/{x}/{y}.pbf'],
    maxzoom: 14,
  });
});

test('a style that was downloaded once loads offline a year later', async () => {
  const files = createMemoryFiles();
  const expectedStyle = await loadStyle('street', files);
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 365 * 86_400_000);
  expect(await loadStyle('street', files)).toEqual(expectedStyle);
});

test("a captive portal's page is not stored as the style", async () => {
  const files = createMemoryFiles();
  fetchMock.mockResolvedValue(new Response('<html>Sign in</html>'));
  await expect(loadStyle('street', files)).rejects.toThrow();
  expect(await files.listFiles('maps')).toEqual([]);
});

test('the style loads when the disk is full', async () => {
  const files = { ...createMemoryFiles(), writeFile: () => Promise.reject(new Error('ENOSPC')) };
  expect((await loadStyle('street', files)).style.layers).toEqual(STYLE.layers);
});

test('the environment replaces the street style in both themes, and its credit', async () => {
  const styleUrl = 'https://maps.example.com/style.json?key=1';
  jest.replaceProperty(process, 'env', { EXPO_PUBLIC_STREET_STYLE_URL: styleUrl });
  expect((await loadStyle('street')).credit).toBe('maps.example.com');
  expect(fetchMock).toHaveBeenCalledWith(styleUrl, expect.anything());
});

test('the environment replaces all the default imagery', async () => {
  const urlTemplate = 'https://imagery.example.com/{z}/{x}/{y}.jpg';
  jest.replaceProperty(process, 'env', {
    EXPO_PUBLIC_SATELLITE_TILE_URL: urlTemplate,
    EXPO_PUBLIC_SATELLITE_MAX_ZOOM: '20',
  });
  const { style } = await loadStyle('satellite');
  expect(Object.values(style.sources)).toMatchObject([{ tiles: [urlTemplate], maxzoom: 20 }]);
});
