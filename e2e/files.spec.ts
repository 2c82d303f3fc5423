import { readFile } from 'node:fs/promises';
import { PARCEL, POND } from '../test/fieldCases';
import { toKml, toKmlPolygon, toTable } from '../test/geoSamples';
import {
  expect,
  getButton,
  getVisibleText,
  openItem,
  pressButton,
  seedItem,
  test,
} from './support/fixtures';

test.use({ locale: 'de-DE' });

async function pickFile(page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import a file').first().click();
  await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

/** `files` holds [name, content] pairs. */
async function dropFiles(page, files) {
  const entries = files.map(([name, content]) => [name, [...Buffer.from(content)]]);
  const dataTransfer = await page.evaluateHandle((entries) => {
    const transfer = new DataTransfer();
    for (const [name, bytes] of entries)
      transfer.items.add(new File([new Uint8Array(bytes)], name));
    return transfer;
  }, entries);
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test('import: a picked file is previewed offline, and the chosen shapes are saved', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  const kml = toKml({
    Parcel: toKmlPolygon(PARCEL, POND),
    Pond: toKmlPolygon(POND),
    Dot: toKmlPolygon([[45, 10]]),
  });
  await pickFile(app, 'farm.kml', kml);
  await expect(getVisibleText(app, '52,573.43 sq m')).toBeVisible();
  await expect(getVisibleText(app, 'An area needs 3 different corners.')).toBeVisible();

  await app.getByRole('checkbox', { name: /^Pond/ }).click();
  await pressButton(app, 'Import 1 record');
  await expect(app.getByRole('heading', { name: 'Parcel' })).toBeVisible();
  await expect(getVisibleText(app, '48,192.29').first()).toBeVisible();
});

test('import: a dropped table becomes an area', async ({ app }) => {
  await dropFiles(app, [['corners.csv', toTable(PARCEL)]]);
  await app.getByRole('radio', { name: 'An area' }).click();
  await expect(app.getByRole('checkbox', { name: /^corners, Area, 52,573.43 sq m/ })).toBeVisible();
  await pressButton(app, 'Import 1 record');
  await expect(app.getByRole('heading', { name: 'corners' })).toBeVisible();
});

test('export: each format downloads, and imports again with the same name and area', async ({
  app,
}) => {
  const name = 'Süd & <Nord>, "A"';
  await seedItem(app, { kind: 'area', name, parts: [PARCEL, POND] });
  await openItem(app, name);
  await pressButton(app, 'Share');
  const files = [];
  for (const label of ['CSV', 'GPX', 'KML', 'KMZ', 'GeoJSON']) {
    const [download] = await Promise.all([app.waitForEvent('download'), pressButton(app, label)]);
    expect(download.suggestedFilename()).toBe(`Süd & Nord , A.${label.toLowerCase()}`);
    files.push([download.suggestedFilename(), await readFile(await download.path())]);
  }

  await dropFiles(app, files);
  await expect(app.getByRole('checkbox', { name: `${name}, Area, 48,192.29 sq m` })).toHaveCount(5);
  await pressButton(app, 'Import 5 records');
  await expect(getVisibleText(app, 'Imported 5 records')).toBeVisible();
});
