import 'fake-indexeddb/auto';
import { createWebTileCache } from './tileCache';

const TILE_BYTES = 1000;
const DAY_MS = 86_400_000;
let cache, fetchMock, nowMs;

function serveTiles(cacheControl, status = 200) {
  const init = { status, headers: { 'Cache-Control': cacheControl } };
  fetchMock.mockImplementation(async () => new Response(new Uint8Array(TILE_BYTES), init));
}

/** Loads each tile on a later day than the one before. */
async function viewTiles(...urls) {
  for (const url of urls) {
    await cache.loadTile(url);
    nowMs += DAY_MS;
  }
}

async function listTilesAvailableOffline(...urls) {
  fetchMock.mockRejectedValue(new TypeError('Failed to fetch'));
  const results = await Promise.allSettled(urls.map((url) => cache.loadTile(url)));
  return urls.filter((_, index) => results[index].status === 'fulfilled');
}

beforeEach(async () => {
  nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  fetchMock = jest.spyOn(globalThis, 'fetch');
  serveTiles('max-age=31536000');
  cache = createWebTileCache(3.5 * TILE_BYTES);
  await cache.clearTiles();
});
afterEach(() => jest.restoreAllMocks());

test('a fresh tile is downloaded once', async () => {
  await viewTiles('a', 'a');
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('an expired tile is downloaded again', async () => {
  serveTiles('max-age=60');
  await viewTiles('a');
  await listTilesAvailableOffline('a');
  expect(fetchMock).toHaveBeenCalledTimes(2);
});

test.each([
  ['max-age=60', ['a']],
  ['max-age=60, must-revalidate', []],
  ['no-store', []],
])('a day after "%s", the tiles available offline are %j', async (cacheControl, expectedUrls) => {
  serveTiles(cacheControl);
  await viewTiles('a');
  expect(await listTilesAvailableOffline('a')).toEqual(expectedUrls);
});

test('at the size limit the least recently used tile goes', async () => {
  await viewTiles('a', 'b', 'c', 'a', 'd');
  expect(await listTilesAvailableOffline('a', 'b', 'c', 'd')).toEqual(['a', 'c', 'd']);
});

test('a missing tile rejects with its status, which makes MapLibre enlarge its parent', async () => {
  serveTiles('', 404);
  await expect(cache.loadTile('a')).rejects.toMatchObject({ status: 404 });
});
