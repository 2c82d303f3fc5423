import { PARCEL, POND } from '../../test/fieldCases';
import { expect, getButton, getVisibleText, openItem, pressButton, seedItem } from './fixtures';
import { waitForMap } from './map';

async function closeSheet(page) {
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens each screen of the dev build in turn, and awaits `inspect(name)` on it. */
export async function visitEveryScreen(page, url, inspect) {
  async function inspectWhenVisible(name, locator) {
    await expect(locator).toBeVisible();
    await inspect(name);
  }

  async function visitMapScreen(buttonName) {
    await pressButton(page, buttonName);
    await waitForMap(page);
    await inspect(buttonName);
    await pressButton(page, 'Back');
  }

  await page.goto(url);
  await inspectWhenVisible('Disclaimer', getButton(page, 'Accept'));
  await pressButton(page, 'Accept');
  await inspectWhenVisible('Empty Library', page.getByText('No records yet'));
  await seedItem(page, { kind: 'path', name: 'Ridge trail', vertexCount: 200 });
  await seedItem(page, { kind: 'area', name: 'Mill pasture', parts: [PARCEL, POND] });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 44.999, longitude: 9.999, accuracy: 4 });
  await inspectWhenVisible('Library', page.getByText('Mill pasture'));

  await pressButton(page, 'New Area');
  await waitForMap(page);
  await inspect('Recorder');
  await pressButton(page, 'Type coordinates');
  await inspectWhenVisible('Manual point', page.getByLabel('Latitude'));
  await closeSheet(page);
  await pressButton(page, 'Back');
  await visitMapScreen('New Point');

  await openItem(page, 'Mill pasture');
  await inspectWhenVisible('Details', getVisibleText(page, 'Net area'));
  await pressButton(page, 'Share');
  await inspectWhenVisible('Share', getButton(page, 'E-mail'));
  await closeSheet(page);
  await pressButton(page, 'Delete');
  await inspectWhenVisible('Confirmation', getButton(page, 'Cancel'));
  await pressButton(page, 'Cancel');
  await visitMapScreen('Edit');
  await pressButton(page, 'More tools');
  await visitMapScreen('Split');
  await pressButton(page, 'View on map');
  await inspectWhenVisible('Upsell', getButton(page, /^Buy/));
  await visitMapScreen(/^Buy/);
  await page.getByRole('heading', { name: 'Points' }).scrollIntoViewIfNeeded();
  await pressButton(page, /^Point 1,/);
  await visitMapScreen('Guide me');
  await pressButton(page, 'Back');

  await pressButton(page, 'Select for combined map');
  await pressButton(page, 'Select all');
  await visitMapScreen('Combined Map');
  await inspect('Selection');
  await pressButton(page, 'Cancel selection');

  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Import a file');
  const buffer = Buffer.from('name,lat,lon\nGate,45,10\nOak,45.001,10\nWell,45,10.001\nBarn,,');
  await (await chooserPromise).setFiles({ name: 'farm.csv', mimeType: 'text/csv', buffer });
  await inspectWhenVisible('Import', getVisibleText(page, 'farm.csv').first());
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await inspectWhenVisible('Settings', page.getByRole('heading', { name: 'Units' }));
}
