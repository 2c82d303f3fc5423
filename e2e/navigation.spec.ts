import { PARCEL } from '../test/fieldCases';
import { expect, getButton, openItem, pressButton, seedItem, test } from './support/fixtures';

const PARCEL_SAMPLE = { kind: 'area', name: 'Parcel', parts: [PARCEL] };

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

test('a menu option that is pressed before its sheet has slid in still runs', async ({ app }) => {
  await seedItem(app, PARCEL_SAMPLE);
  await app.evaluate(() => {
    new MutationObserver((_, observer) => {
      const option = document.querySelector('button[aria-label="Size"]');
      if (!option) return;
      observer.disconnect();
      option.click();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await pressButton(app, 'Sort: Newest');
  await expect(getButton(app, 'Sort: Size')).toBeVisible();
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

test('the dev panel starts a simulated walk and closes', async ({ app }) => {
  await pressButton(app, 'Dev panel');
  await pressButton(app, 'Walk a field');
  await expect(app.getByText(/^Recording · [1-9]/)).toBeVisible();
  await expect(app.getByRole('dialog')).toBeHidden();
});
