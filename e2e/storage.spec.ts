import { readFileSync } from 'node:fs';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openItem,
  pressButton,
  seedItem,
  test,
} from './support/fixtures';

const FIELD = { kind: 'area', name: 'North field', vertexCount: 600 };

function importPhoto(page) {
  return page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
    return devControls.services.photos.importPhoto(canvas.toDataURL('image/jpeg'), null);
  });
}

function attachPhoto(page, itemId, photo) {
  return page.evaluate(
    ([id, photo]) => devControls.services.items.addPhotos(id, [photo]),
    [itemId, photo],
  );
}

function runStartupTasks(page) {
  return page.evaluate(() => devControls.services.maintenance.runStartupTasks());
}

function countPhotoFiles(page) {
  return page.evaluate(async () => (await devControls.adapters.files.listFiles('photos')).length);
}

/** The Item, its vertices and the SHA-256 of each photo file. */
function readStoredItem(page, itemId) {
  return page.evaluate(async (id) => {
    const loaded = await devControls.services.items.loadItem(id);
    const photoHashes = [];
    for (const photo of loaded.item.photos) {
      const bytes = await devControls.adapters.files.readFile(photo.localUri);
      photoHashes.push(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join());
    }
    return { ...loaded, photoHashes };
  }, itemId);
}

async function openSecondTab(page) {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await expect(getButton(tab, 'Settings')).toBeVisible();
  return tab;
}

test('a backup restores the same Item and photo on another device', async ({
  app,
  browser,
  devUrl,
}) => {
  const itemId = await seedItem(app, FIELD);
  await attachPhoto(app, itemId, await importPhoto(app));
  await pressButton(app, 'Settings');
  const [download] = await Promise.all([
    app.waitForEvent('download'),
    pressButton(app, 'Create backup'),
  ]);
  await expect(app.getByText('It holds 1 record and 1 photo.')).toBeVisible();

  const otherDevice = await browser.newPage();
  await openApp(otherDevice, devUrl);
  await pressButton(otherDevice, 'Settings');
  const [chooser] = await Promise.all([
    otherDevice.waitForEvent('filechooser'),
    pressButton(otherDevice, 'Restore backup'),
  ]);
  const buffer = readFileSync(await download.path());
  await chooser.setFiles({
    name: download.suggestedFilename(),
    mimeType: 'application/zip',
    buffer,
  });

  await expect(otherDevice.getByText('1 record added.')).toBeVisible();
  expect(await readStoredItem(otherDevice, itemId)).toEqual(await readStoredItem(app, itemId));
  await otherDevice.close();
});

test("two tabs see each other's changes", async ({ app }) => {
  const secondTab = await openSecondTab(app);
  const itemId = await seedItem(app, FIELD);
  await openItem(secondTab, FIELD.name);
  await secondTab.evaluate((id) => devControls.services.items.deleteItem(id), itemId);
  await expect(getVisibleText(app, 'No records yet')).toBeVisible();
});

test('two tabs that save the same Item at once leave one whole version', async ({ app }) => {
  const itemId = await seedItem(app, FIELD);
  const secondTab = await openSecondTab(app);

  async function saveEdits([id, firstCount]) {
    const { services, createSampleDraft } = devControls;
    for (let vertexCount = firstCount; vertexCount < firstCount + 10; vertexCount++) {
      await services.items.saveEdit(
        id,
        createSampleDraft({ kind: 'area', name: String(vertexCount), vertexCount }),
      );
      await services.maintenance.runStartupTasks();
    }
  }
  await Promise.all([
    app.evaluate(saveEdits, [itemId, 300]),
    secondTab.evaluate(saveEdits, [itemId, 900]),
  ]);

  const { item, vertices } = await readStoredItem(app, itemId);
  expect(['309', '909']).toContain(item.name);
  expect(vertices).toHaveLength(Number(item.name));
  for (const tab of [app, secondTab])
    await expect(tab.getByText(item.name, { exact: true })).toBeVisible();
});

test("an unsaved photo outlives another tab's sweep, but not its own tab", async ({ app }) => {
  const secondTab = await openSecondTab(app);
  await importPhoto(secondTab);
  await runStartupTasks(app);
  expect(await countPhotoFiles(app)).toBe(2);

  await secondTab.close();
  await expect.poll(() => runStartupTasks(app).then(() => countPhotoFiles(app))).toBe(0);
});
