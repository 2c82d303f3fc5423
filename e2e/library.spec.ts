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

const SQUARE = [
  [0, 0],
  [0, 0.001],
  [0.001, 0.001],
  [0.001, 0],
];
const PARCEL_SAMPLE = { kind: 'area', name: 'Parcel', parts: [PARCEL] };

test('check 1: accepting the disclaimer opens the empty Library', async ({
  page,
  productionUrl,
}) => {
  await page.goto(productionUrl);
  await expect(page.getByText('unsuitable for critical uses')).toBeVisible();
  await pressButton(page, 'Accept');
  await expect(page.getByText('No records yet')).toBeVisible();
  for (const name of ['New Path', 'New Area', 'New Point']) {
    await expect(getButton(page, name)).toBeVisible();
  }
});

test('check 4: Imperial shows the square in acres and its lengths in feet', async ({ app }) => {
  await seedItem(app, { kind: 'area', name: 'Square', parts: [SQUARE] });
  await pressButton(app, 'Settings');
  await app.getByRole('radio', { name: 'Imperial' }).click();
  await pressButton(app, 'Back');
  await openItem(app, 'Square');
  await expect(getVisibleText(app, '3.04 acres')).toBeVisible();
  await expect(getVisibleText(app, 'Flat-plane estimate3.06 acres')).toBeVisible();
  await expect(getVisibleText(app, '0.28 mi (1,456.00 ft)')).toBeVisible();
  await expect(getButton(app, /^Point 1,/)).toContainText('365.22 ft');
});

test('check 12: a point row hands its position to the maps app', async ({ app, context }) => {
  await context.route('https://www.google.com/**', (route) => route.fulfill({ body: 'Maps' }));
  await seedItem(app, PARCEL_SAMPLE);
  await openItem(app, 'Parcel');
  await pressButton(app, /^Point 3,/);
  const mapsPagePromise = context.waitForEvent('page');
  await pressButton(app, 'Open in maps app');
  await expect(await mapsPagePromise).toHaveURL(
    /maps\/dir\/\?api=1&destination=45\.0020*,10\.0030*/,
  );
});

test('sorts the Library by distance from the user', async ({ app, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45, longitude: 10, accuracy: 5 });
  await seedItem(app, { kind: 'point', name: 'Near', parts: [[[45.001, 10]]] });
  await seedItem(app, { kind: 'point', name: 'Far', parts: [[[46, 10]]] });
  await pressButton(app, 'Sort: Newest');
  await pressButton(app, 'Nearest');
  const nearRow = getButton(app, /^Near, .*111\.13 m away/);
  await expect(nearRow).toBeVisible();
  expect((await nearRow.boundingBox()).y).toBeLessThan(
    (await getButton(app, /^Far,/).boundingBox()).y,
  );
});

test('the built app reloads a record with no network', async ({ app, context }) => {
  await seedItem(app, PARCEL_SAMPLE);
  await openItem(app, 'Parcel');
  await context.setOffline(true);
  await app.reload();
  await expect(getVisibleText(app, '917.60 m')).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('units start as Imperial', async ({ app }) => {
    await seedItem(app, PARCEL_SAMPLE);
    await expect(app.getByText('12.99 acres')).toBeVisible();
  });
});
