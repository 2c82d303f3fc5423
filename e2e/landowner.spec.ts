import { readFile } from 'node:fs/promises';
import { PARCEL, POND } from '../test/fieldCases';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';
import { typePoints } from './support/recorder';

async function chooseTool(page, name) {
  await pressButton(page, 'More tools');
  await pressButton(page, name);
}

test('landowner: measures a parcel with a pond offline, and hands over the CSV and report', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await pressButton(app, 'New Area');
  await typePoints(app, PARCEL);
  await pressButton(app, 'Finish');
  await expect(getVisibleText(app, 'Flat-plane estimate')).toBeVisible();

  await chooseTool(app, 'Walk an exclusion');
  await typePoints(app, POND);
  await pressButton(app, 'Finish');
  await expect(getVisibleText(app, 'Gross area52,573.43 sq m')).toBeVisible();
  await expect(getVisibleText(app, 'Net area48,192.29 sq m')).toBeVisible();

  await chooseTool(app, 'Compare with deed');
  await app.getByLabel('Area in the deed').fill('4,8');
  await pressButton(app, 'Compare');
  await expect(getVisibleText(app, '192.29 sq m (0.4%) more than the deed')).toBeVisible();

  await pressButton(app, 'Share');
  const downloadPromise = app.waitForEvent('download');
  await pressButton(app, /CSV/);
  expect(await readFile(await (await downloadPromise).path(), 'utf8')).toMatch(/48,?192\.29 sq m/);
  await pressButton(app, 'Close');

  await chooseTool(app, 'PDF report');
  await pressButton(app, 'Create PDF');
  await expect(app.frameLocator('#print-frame').locator('header')).toContainText('48,192.29 sq m');
});
