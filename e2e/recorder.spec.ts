import { interpolatePosition } from '../src/core/geo/distance';
import { PARCEL } from '../test/fieldCases';
import { expect, getButton, getVisibleText, openApp, pressButton, test } from './support/fixtures';
import { typePoints } from './support/recorder';

const SIDE_FIX_COUNT = 5;
const HALFWAY_PERIMETER = /^Perimeter 78\d\.\d\d m/;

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

/** Moves the browser's position along one side of PARCEL, one fix at a time. */
async function walkSide(page, sideIndex) {
  const [start, end] = [...PARCEL, PARCEL[0]].slice(sideIndex).map(([lat, lon]) => ({ lat, lon }));
  for (let step = 1; step <= SIDE_FIX_COUNT; step++) {
    const { lat, lon } = interpolatePosition(start, end, step / SIDE_FIX_COUNT);
    await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 4 });
    await expect(page.getByText(`${lat.toFixed(6)}, ${lon.toFixed(6)}`)).toBeVisible();
  }
}

test("a walk by the browser's geolocation survives a reload in the production build", async ({
  page,
  context,
  productionUrl,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45, longitude: 10, accuracy: 4 });
  await openApp(page, productionUrl);
  await pressButton(page, 'New Area');
  await expect(page.getByText('±4 m Good')).toBeVisible();
  await pressButton(page, 'Add GPS point');
  await page.getByRole('switch', { name: 'Auto-track' }).click();
  await expect(page.getByRole('switch', { name: 'Auto-track' })).toBeChecked();
  await walkSide(page, 0);
  await walkSide(page, 1);
  await expect(getVisibleText(page, HALFWAY_PERIMETER)).toBeVisible();

  await page.reload();
  await pressButton(page, 'Resume');
  await expect(getVisibleText(page, HALFWAY_PERIMETER)).toBeVisible();
  await walkSide(page, 2);
  await walkSide(page, 3);
  await expect(page.getByText('Back at the start: tap Finish')).toBeVisible();
  await finishRecording(page);

  expectWithin(await readFigure(page, /^([\d,.]+) sq m/), 52_573.43, 0.005);
  await expect(getVisibleText(page, /^± [\d,]+ sq m/)).toBeVisible();
});
