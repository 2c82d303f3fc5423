import { expect, getButton, openApp, pressButton, test } from './support/fixtures';

test('Premium bought in Settings is still active after an offline reload', async ({
  app,
  context,
  devUrl,
}) => {
  await pressButton(app, 'Settings');
  await pressButton(app, 'Buy Premium');
  await expect(app.getByText('Premium is active')).toBeVisible();

  await context.setOffline(true);
  await app.goto(devUrl);
  await pressButton(app, 'Settings');

  await expect(app.getByText('Premium is active')).toBeVisible();
});

test('the production web build says that Premium is sold in the phone app', async ({
  page,
  productionUrl,
}) => {
  await openApp(page, productionUrl);
  await pressButton(page, 'Settings');

  await expect(page.getByText('Premium is sold in the phone app')).toBeVisible();
  await expect(getButton(page, 'Buy Premium')).toHaveCount(0);
});
