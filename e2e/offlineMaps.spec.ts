import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { namedFlavor } from '@protomaps/basemaps';
import { gzipSync } from 'node:zlib';
import { Compression, TileType } from 'pmtiles';
import { ITEM_COLORS } from '../src/core/items/colors';
import { createPmtiles } from '../test/createPmtiles';
import { PARCEL } from '../test/fieldCases';
import {
  expect,
  getVisibleText,
  openApp,
  pressButton,
  seedItem,
  test as baseTest,
} from './support/fixtures';
import { countMapPixels, expectMapColors, getMap, waitForMap } from './support/map';
import { createSolidTile, startTileServer } from './support/tileServer';

const TILE_COLOR = '#7744AA';
/** Over half of a map on the phone viewport. */
const MOST_OF_MAP_PIXEL_COUNT = 100_000;

const test = baseTest.extend({
  tileServer: async ({ app }, use) => {
    const tileServer = await startTileServer(TILE_COLOR);
    await pressButton(app, 'Settings');
    await app.getByRole('radio', { name: 'Satellite' }).click();
    await app.getByLabel('Custom tile address').fill(tileServer.urlTemplate);
    await pressButton(app, 'Back');
    await use(tileServer);
    tileServer.close();
  },
});

function createFullVectorTile(layerName) {
  const ring = [0, 1, 3, 2, 0].map((corner) => [4096 * (corner % 2), 4096 * (corner >> 1)]);
  const layer = { features: [{ type: 3, tags: {}, geometry: [ring] }] };
  return Buffer.from(fromGeojsonVt({ [layerName]: layer }, { version: 2, extent: 4096 }));
}

async function openParcelMap(page) {
  const itemId = await seedItem(page, { kind: 'area', name: 'Parcel', parts: [PARCEL] });
  await page.evaluate(async (itemId) => {
    await globalThis.devControls.services.premium.buyPremium();
    globalThis.devControls.navigation.navigate('ItemMap', { itemId });
  }, itemId);
  await waitForMap(page);
}

async function importArchive(page, buffer) {
  await pressButton(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import offline map');
  const file = { name: 'valley.pmtiles', mimeType: 'application/octet-stream', buffer };
  await (await fileChooser).setFiles(file);
  await expect(page.getByText(file.name, { exact: true })).toBeVisible();
}

async function panMap(page) {
  const { x, y } = await getMap(page).boundingBox();
  await page.mouse.move(x + 100, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 112, y + 100, { steps: 3 });
  await page.mouse.up();
}

test('an imported raster PMTiles file shows after a restart with the network off', async ({
  app,
}) => {
  await importArchive(app, createPmtiles({ tile: createSolidTile(TILE_COLOR) }));
  await app.context().setOffline(true);
  await app.reload();
  await app.getByRole('heading', { name: 'Settings' }).waitFor();

  await openParcelMap(app);

  await expectMapColors(app, [TILE_COLOR], MOST_OF_MAP_PIXEL_COUNT);
  await expect(getVisibleText(app, 'Map unavailable')).toBeHidden();
});

test('an imported vector PMTiles file shows with the network off', async ({ app }) => {
  await app.context().setOffline(true);
  const archive = createPmtiles({
    tile: gzipSync(createFullVectorTile('water')),
    tileType: TileType.Mvt,
    tileCompression: Compression.Gzip,
    metadata: { vector_layers: ['earth', 'roads', 'water'].map((id) => ({ id })) },
  });
  await importArchive(app, archive);

  await openParcelMap(app);

  await expectMapColors(app, [namedFlavor('light').water], MOST_OF_MAP_PIXEL_COUNT);
});

test('failed tiles leave the shape and a tag, and a pan retries them', async ({
  app,
  tileServer,
}) => {
  tileServer.isFailing = true;
  await openParcelMap(app);
  await expect(getVisibleText(app, 'Map unavailable')).toBeVisible();
  await expectMapColors(app, [ITEM_COLORS[0].hex], 1000);

  tileServer.isFailing = false;
  await panMap(app);

  await expectMapColors(app, [TILE_COLOR], MOST_OF_MAP_PIXEL_COUNT);
  await expect(getVisibleText(app, 'Map unavailable')).toBeHidden();
});

test('viewed tiles show without their server until the cache is cleared', async ({
  app,
  tileServer,
}) => {
  await openParcelMap(app);
  await expectMapColors(app, [TILE_COLOR], MOST_OF_MAP_PIXEL_COUNT);
  tileServer.isFailing = true;

  await app.reload();
  await expectMapColors(app, [TILE_COLOR], MOST_OF_MAP_PIXEL_COUNT);

  await pressButton(app, 'Back');
  await pressButton(app, 'Settings');
  await expect(getVisibleText(app, /^[1-9]\d* kB stored/)).toBeVisible();
  await pressButton(app, 'Clear viewed maps');
  await pressButton(app, 'Clear');
  await expect(getVisibleText(app, /^0 kB stored/)).toBeVisible();
  await openParcelMap(app);
  await expect(getVisibleText(app, 'Map unavailable')).toBeVisible();
  expect(await countMapPixels(app, [TILE_COLOR])).toEqual([0]);
});

test.describe('the production build, with the street provider mocked', () => {
  test.use({ serviceWorkers: 'block' });

  test('draws the street style, and again from its cache once the provider is gone', async ({
    page,
    productionUrl,
  }) => {
    const origin = 'https://tiles.openfreemap.org';
    const paint = { 'fill-color': TILE_COLOR };
    const style = {
      version: 8,
      sources: { openmaptiles: { type: 'vector', url: `${origin}/planet` } },
      layers: [
        { id: 'background', type: 'background' },
        { id: 'park', type: 'fill', source: 'openmaptiles', 'source-layer': 'park', paint },
      ],
    };
    let isProviderUp = true;
    await page.route(`${origin}/**`, (route) => {
      const { pathname } = new URL(route.request().url());
      if (isProviderUp && pathname === '/styles/liberty') return route.fulfill({ json: style });
      if (isProviderUp && pathname.startsWith('/planet/latest/')) {
        return route.fulfill({ body: createFullVectorTile('park') });
      }
      return route.abort();
    });
    await openApp(page, productionUrl);
    await pressButton(page, 'New Point');
    await expectMapColors(page, [TILE_COLOR], MOST_OF_MAP_PIXEL_COUNT);

    isProviderUp = false;
    await page.goto(productionUrl);
    await pressButton(page, 'New Point');

    await expectMapColors(page, [TILE_COLOR], MOST_OF_MAP_PIXEL_COUNT);
  });
});
