import AxeBuilder from '@axe-core/playwright';
import { PARCEL } from '../test/fieldCases';
import { test } from './support/exportServer';
import { expect, openItem, pressButton, seedItem } from './support/fixtures';
import { seedPhotos } from './support/seedPhotos';

const NAME = '<script>alert(1)</script>';

async function openShareSheet(page) {
  const itemId = await seedItem(page, { kind: 'area', name: NAME, parts: [PARCEL] });
  const photos = await seedPhotos(page, itemId, [2, null]);
  await openItem(page, NAME);
  await pressButton(page, 'Share');
  return { photos, sheet: page.getByRole('dialog', { name: 'Share' }) };
}

function getJobStates(page) {
  return page.evaluate(() => {
    const { jobs } = globalThis.devControls.services.cloud.records.getState();
    return [...jobs.values()].map((job) => job.state);
  });
}

async function createLink(scope) {
  await pressButton(scope, 'Make a link');
  return scope.getByText(/^http:/).textContent();
}

test('check 11: an offline export stays pending, then finishes; its link works until revoked', async ({
  app,
  browser,
  context,
}) => {
  const { sheet } = await openShareSheet(app);
  await context.setOffline(true);
  await pressButton(sheet, 'Export to cloud');
  await expect(sheet.getByText('Offline – try later')).toBeVisible();
  expect(await getJobStates(app)).toEqual(['pending']);

  await context.setOffline(false);
  await expect(sheet.getByText('Cloud copy is up to date')).toBeVisible();
  expect(await getJobStates(app)).toEqual(['done']);

  const recipientContext = await browser.newContext();
  const recipientPage = await recipientContext.newPage();
  await recipientPage.goto(await createLink(sheet));
  await expect(recipientPage.getByRole('heading', { level: 1 })).toHaveText(NAME);
  await expect(recipientPage.getByText('52,573.43 sq m')).toHaveCSS('font-weight', '700');
  await expect(recipientPage.getByAltText('Photo 2')).toHaveJSProperty('naturalWidth', 640);
  expect((await new AxeBuilder({ page: recipientPage }).analyze()).violations).toEqual([]);

  await pressButton(sheet, 'Revoke link');
  await pressButton(app, 'Revoke');
  await expect(sheet.getByText('Make a link')).toBeVisible();
  expect((await recipientPage.reload()).status()).toBe(404);
  await expect(recipientPage.getByText('This link no longer works')).toBeVisible();
  await recipientContext.close();
});

test('an export that a reload interrupts finishes with identical bytes', async ({
  app,
  context,
}) => {
  const { photos, sheet } = await openShareSheet(app);
  const secondUploadUrl = new RegExp(`/exports/.*${photos[1].name}`);
  // Leaves the request unanswered, so that the reload falls in the middle of the job.
  await context.route(secondUploadUrl, () => {}, { times: 1 });
  const secondUpload = app.waitForRequest(secondUploadUrl);
  await pressButton(sheet, 'Export to cloud');
  await secondUpload;
  await expect(sheet.getByText('Uploading file 2 of 3')).toBeVisible();

  await app.reload();
  const linkUrl = await createLink(app);
  for (const { name, bytes } of photos) {
    expect(await (await app.request.get(`${linkUrl}/photos/${name}`)).body()).toEqual(bytes);
  }
});
