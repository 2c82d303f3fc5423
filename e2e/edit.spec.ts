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
import { getFittedPagePoint, waitForMap } from './support/map';

function getStoredItem(page, itemId) {
  return page.evaluate((id) => globalThis.devControls.services.items.getItem(id), itemId);
}

async function clickParcelAt(page, position) {
  await waitForMap(page);
  const point = await getFittedPagePoint(page, PARCEL, position);
  await page.mouse.click(point.x, point.y);
  return point;
}

test('check 7: deleting the middle point recalculates the length and updatedAt', async ({
  app,
}) => {
  const parts = [
    [
      [45, 10],
      [45.0005, 10.002],
      [45.001, 10],
    ],
  ];
  const itemId = await seedItem(app, { kind: 'path', name: 'Detour', parts });
  const { updatedAt } = await getStoredItem(app, itemId);
  await openItem(app, 'Detour');

  await pressButton(app, 'Edit');
  await app.getByRole('radio', { name: 'Points' }).click();
  await pressButton(app, 'Delete point 2');
  await pressButton(app, 'Save');

  await expect(getButton(app, 'Edit')).toBeVisible();
  await expect(getVisibleText(app, '111.13 m').first()).toBeVisible();
  const item = await getStoredItem(app, itemId);
  expect(item.lengthM).toBeCloseTo(111.13);
  expect(Date.parse(item.updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
});

test('the area follows a dragged corner, and Save stores it', async ({ app }) => {
  const itemId = await seedItem(app, { kind: 'area', name: 'Field', parts: [PARCEL] });
  await openItem(app, 'Field');
  await pressButton(app, 'Edit');
  const corner = await clickParcelAt(app, PARCEL[2]);
  const center = await getFittedPagePoint(app, PARCEL, [45.001, 10.0015]);

  await app.getByRole('img', { name: 'Selected point' }).hover();
  await app.mouse.down();
  await app.mouse.move(corner.x - 3, corner.y);
  await app.mouse.move(center.x, center.y, { steps: 4 });
  // A corner at the centre halves the 5.26 ha, give or take the pixels that start the gesture.
  await expect(app.getByTestId('edit-totals')).toContainText(/\(2\.[5-7]\d ha\)/);
  await app.mouse.up();
  await expect(getButton(app, 'Undo')).toBeEnabled();
  await pressButton(app, 'Save');

  await expect(getButton(app, 'Edit')).toBeVisible();
  expect((await getStoredItem(app, itemId)).areaM2 / 52_573.43).toBeCloseTo(0.5, 1);
});

test('a split between two corners shows both areas before saving', async ({ app }) => {
  await seedItem(app, { kind: 'area', name: 'Field', parts: [PARCEL] });
  await openItem(app, 'Field');
  await pressButton(app, 'More tools');
  await pressButton(app, 'Split');

  await clickParcelAt(app, PARCEL[0]);
  await clickParcelAt(app, PARCEL[2]);

  await expect(getVisibleText(app, '(2.63 ha)')).toHaveCount(2);
  await expect(getButton(app, 'Save parts')).toBeEnabled();
});
