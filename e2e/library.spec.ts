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

test('the keyboard and the back button navigate', async ({ app }) => {
  await seedItem(app, PARCEL_SAMPLE);
  await getButton(app, /^Parcel/).press('Enter');
  await getButton(app, 'More tools').press('Enter');
  await getButton(app, 'Duplicate').hover();
  await app.keyboard.press('Escape');
  await expect(app.getByRole('dialog')).toBeHidden();
  await app.goBack();
  await expect(app.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('Space selects a radio and toggles a switch', async ({ app }) => {
  await pressButton(app, 'Settings');
  for (const control of [app.getByRole('radio', { name: 'Imperial' }), app.getByRole('switch')]) {
    await control.press('Space');
    await expect(control).toBeChecked();
  }
});

test('the back button withdraws the question of the screen that it closes', async ({ app }) => {
  await seedItem(app, PARCEL_SAMPLE);
  await openItem(app, 'Parcel');
  await pressButton(app, 'Delete');
  await expect(app.getByRole('dialog')).toBeVisible();
  await app.goBack();
  await expect(app.getByRole('dialog')).toBeHidden();
});

test('a reload with unsaved changes asks first', async ({ app }) => {
  await pressButton(app, 'New Point');
  await app.getByLabel('Name', { exact: true }).fill('Gate');
  const dialogTypes = [];
  app.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });
  await app.reload();
  expect(dialogTypes).toEqual(['beforeunload']);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('units start as Imperial', async ({ app }) => {
    await seedItem(app, PARCEL_SAMPLE);
    await expect(app.getByText('12.99 acres')).toBeVisible();
  });
});
