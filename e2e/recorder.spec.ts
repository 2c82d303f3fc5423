import { PARCEL } from '../test/fieldCases';
import { expect, getButton, getVisibleText, openApp, pressButton, test } from './support/fixtures';
import { typePoints } from './support/recorder';

async function readFigure(page, pattern) {
  const text = await getVisibleText(page, pattern).first().innerText();
  return Number(pattern.exec(text)[1].replaceAll(',', ''));
}

function expectWithin(actual, expected, fraction) {
  expect(Math.abs(actual / expected - 1)).toBeLessThan(fraction);
}

async function finishRecording(page) {
  await pressButton(page, 'Finish');
  await expect(getButton(page, 'Share')).toBeVisible();
}

test('check 2: Finish is disabled until an area has three points', async ({ app }) => {
  await pressButton(app, 'New Area');
  await typePoints(app, PARCEL.slice(0, 2));
  await expect(getButton(app, 'Finish')).toContainText('Add 1 more point');
  await expect(getButton(app, 'Finish')).toBeDisabled();

  await typePoints(app, [PARCEL[2]]);

  await expect(getButton(app, 'Finish')).toBeEnabled();
});

test('check 3: a typed square measures about 12,364 sq m and 445 m', async ({ app }) => {
  await pressButton(app, 'New Area');
  await typePoints(app, [
    [0, 0],
    [0, 0.001],
    [0.001, 0.001],
    [0.001, 0],
  ]);
  await finishRecording(app);

  expectWithin(await readFigure(app, /^([\d,.]+) sq m/), 12_364, 0.01);
  expectWithin(await readFigure(app, /^Perimeter\s*([\d,.]+) m$/), 445, 0.01);
});

test('check 5: with location denied, a path is entered by hand', async ({ page, devUrl }) => {
  // Granting an empty list denies every permission.
  await page.context().grantPermissions([]);
  await openApp(page, devUrl);
  await pressButton(page, 'New Path');

  await expect(getButton(page, 'Enable location')).toBeVisible();
  await expect(getButton(page, 'Add GPS point')).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Auto-track' })).toBeDisabled();

  await typePoints(page, [
    [45, 10],
    [45.001, 10],
  ]);
  await finishRecording(page);
  await expect(getVisibleText(page, '111.13 m').first()).toBeVisible();
});

test('check 6: a photo at the last point is counted on row 3', async ({ app }) => {
  await app.context().grantPermissions(['camera']);
  await pressButton(app, 'New Area');
  await typePoints(app, PARCEL.slice(0, 3));

  await pressButton(app, 'Photo');
  await pressButton(app, 'Take photo');
  await pressButton(app, 'Capture photo');
  await expect(app.getByText('1 photo added')).toBeVisible();
  await finishRecording(app);

  await expect(app.getByRole('button', { name: /^Point 2,.*, 0 photos$/ })).toBeAttached();
  await expect(app.getByRole('button', { name: /^Point 3,.*, 1 photo$/ })).toBeAttached();
});

test("a walk by the browser's geolocation survives a reload in the production build", async ({
  page,
  context,
  productionUrl,
}) => {
  async function addCorner(index) {
    const [latitude, longitude] = PARCEL[index];
    await context.setGeolocation({ latitude, longitude, accuracy: 4 });
    await expect(page.getByText(`${latitude.toFixed(6)}, ${longitude.toFixed(6)}`)).toBeVisible();
    await pressButton(page, 'Add GPS point');
    await expect(page.getByText(`Recording · ${index + 1} point`)).toBeVisible();
  }

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45, longitude: 9.9999, accuracy: 4 });
  await openApp(page, productionUrl);
  await pressButton(page, 'New Area');
  await expect(page.getByText('±4 m Good')).toBeVisible();
  await addCorner(0);
  await addCorner(1);

  await page.reload();
  await pressButton(page, 'Resume');
  await addCorner(2);
  await addCorner(3);
  await finishRecording(page);

  await expect(getVisibleText(page, '52,573.43 sq m')).toBeVisible();
  await expect(getVisibleText(page, /^± [\d,]+ sq m/)).toBeVisible();
});
