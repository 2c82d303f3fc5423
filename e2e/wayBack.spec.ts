import { getDestination } from '../src/core/geo/distance';
import { expect, getVisibleText, openItem, pressButton, test } from './support/fixtures';

const TRUCK = { lat: 45, lon: 10 };
const STEP_M = 6;

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: TRUCK.lat, longitude: TRUCK.lon, accuracy: 4 },
});

/** Delivers one fix, `northM` north of TRUCK. */
async function moveTo(page, northM) {
  const { lat, lon } = getDestination(TRUCK, 0, northM);
  await page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 4 });
  await page.waitForFunction(
    (lat) => globalThis.devControls.services.location.state.getState().fix?.lat === lat,
    lat,
  );
}

async function walkBetween(page, startM, endM) {
  const stepM = Math.sign(endM - startM) * STEP_M;
  for (let northM = startM; northM !== endM; northM += stepM) await moveTo(page, northM + stepM);
}

function turnCompass(page, headingDeg) {
  return page.evaluate((alpha) => {
    window.dispatchEvent(
      new DeviceOrientationEvent('deviceorientationabsolute', { alpha, absolute: true }),
    );
  }, 360 - headingDeg);
}

test('way back: a point marked during a recording is found again offline', async ({ app }) => {
  await app.context().setOffline(true);
  await pressButton(app, 'New Path');
  await pressButton(app, 'Add GPS point');
  await app.getByRole('switch', { name: 'Auto-track' }).click();
  await pressButton(app, 'More');
  // A fresh fix, because marking a point on one that is 10 s old asks first.
  await moveTo(app, 0);
  await app.getByRole('button', { name: 'Mark a point' }).click();
  await app.getByRole('textbox', { name: 'Name' }).fill('Truck');
  await pressButton(app, 'Save name');
  await walkBetween(app, 0, 60);

  await pressButton(app, 'Back');
  await openItem(app, 'Truck');
  await app.getByRole('button', { name: /^Point 1/ }).click();
  await app.getByRole('button', { name: 'Guide me' }).last().click();
  await expect(getVisibleText(app, '60.00 m')).toBeVisible();
  await expect(getVisibleText(app, '180.00° S from true north')).toBeVisible();

  await walkBetween(app, 60, 66);
  await expect(app.getByRole('img', { name: 'Arrow: Turn around' })).toBeVisible();
  await turnCompass(app, 90);
  await expect(app.getByRole('img', { name: 'Arrow: Turn right' })).toBeVisible();
  await turnCompass(app, 180);
  await walkBetween(app, 66, 0);
  await expect(getVisibleText(app, 'You have arrived')).toBeVisible();

  // The recording went on during the guidance: 66 m out and 66 m back.
  await pressButton(app, 'Back');
  await pressButton(app, 'Back');
  await app.getByRole('button', { name: /Path 1|Open/ }).click();
  await pressButton(app, 'Finish');
  await expect(app.getByRole('heading', { name: 'Path 1' })).toBeVisible();
  await expect(getVisibleText(app, /^1[23]\d\.\d\d m/).first()).toBeVisible();
});
