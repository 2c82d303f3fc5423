import { ITEM_COLORS } from '../src/core/items/colors';
import { PARCEL } from '../test/fieldCases';
import {
  expect,
  getButton,
  getVisibleText,
  openItem,
  pressButton,
  seedItem,
  test,
} from './support/fixtures';
import { expectMapColors, getMap, waitForMap } from './support/map';

const SAMPLES = [
  { kind: 'area', name: 'North field', parts: [PARCEL] },
  { kind: 'area', name: '東の畑', parts: [PARCEL.map(([lat, lon]) => [lat, lon + 0.004])] },
  { kind: 'path', name: 'Lane', parts: [[45, 45.001].map((lat) => [lat, 9.998])] },
];

async function openCombinedMap(page) {
  await pressButton(page, 'Select for combined map');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Combined Map');
}

test('check 8: the Combined Map shows three coloured shapes, name markers and a legend', async ({
  app,
}) => {
  const expectedColors = ITEM_COLORS.slice(0, 3).map(({ hex }) => hex);
  await app.evaluate(() => globalThis.devControls.services.premium.buyPremium());
  for (const sample of SAMPLES) {
    // All three are saved in one color, which the map must tell apart.
    await app.evaluate(
      ([itemId, color]) => globalThis.devControls.services.items.updateItem(itemId, { color }),
      [await seedItem(app, sample), expectedColors[0]],
    );
  }

  await openCombinedMap(app);

  await waitForMap(app);
  await expectMapColors(app, expectedColors, 40);
  for (const { name } of SAMPLES) await expect(getButton(getMap(app), name)).toBeVisible();
  await expect(
    getButton(app, 'North field 52,573.43 sq m (5.26 ha) Perimeter 917.60 m'),
  ).toBeVisible();
  await expect(getButton(app, 'Lane 111.13 m')).toBeVisible();
  await expect(getVisibleText(app, /Total area 105,146\.8\d sq m \(10\.51 ha\)/)).toBeVisible();
  await expect(getVisibleText(app, 'Total length 111.13 m')).toBeVisible();
});

test('check 9: a free user gets the upsell, and no map loads', async ({ app }) => {
  await seedItem(app, SAMPLES[0]);

  await openCombinedMap(app);

  await expect(getVisibleText(app, 'Unlock maps with Premium')).toBeVisible();
  await expect(app.getByTestId('map-panel')).toHaveCount(0);
  expect(app.workers()).toEqual([]);
});

test('an area across the antimeridian fills the Item Map in one piece', async ({ app }) => {
  const ring = [
    [-16.8, 179.9995],
    [-16.8, -179.9995],
    [-16.799, -179.9995],
    [-16.799, 179.9995],
  ];
  await app.evaluate(() => globalThis.devControls.services.premium.buyPremium());
  await seedItem(app, { kind: 'area', name: 'Taveuni', parts: [ring] });

  await openItem(app, 'Taveuni');
  await pressButton(app, 'View on map');

  // Four sides of about 250 px, with 2 to 4 px of pure color across each.
  await expectMapColors(app, [ITEM_COLORS[0].hex], 2100);
});
