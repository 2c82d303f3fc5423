import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createReadableFile } from '../../../dev/standIns/memoryFiles';
import { openTestServices } from '../../../test/storage/openTestServices';
import { createDraft, createWalk } from '../../../test/storage/sampleItems';

const NO_ITEMS = { added: 0, updated: 0, kept: 0, damaged: 0 };
const vertices = createWalk(600);

const toFile = (bytes) => createReadableFile('backup.zip', bytes);

async function readBackup({ backup, adapters }) {
  return adapters.files.readFile((await backup.createBackup()).attachment.path);
}

/** A device with an area that has two photos and a path that has none, and an empty device. */
async function openDevices() {
  const source = await openTestServices();
  const photos = [
    await source.photos.importPhoto('gate', vertices[2].id),
    await source.photos.importPhoto('view', null),
  ];
  const details = { name: 'Süd & "Nord" 🌲', notes: 'Line 1\nLine 2', deedAreaM2: 5000 };
  const area = await source.items.createItem(createDraft({ ...details, vertices, photos }));
  await source.items.createItem(createDraft({ kind: 'path', name: 'Trail' }));
  await source.settings.updateSettings({ units: 'imperial', premium: true });
  return { source, area, target: await openTestServices(), archive: await readBackup(source) };
}

async function readEverything({ items, adapters: { files } }) {
  const paths = (await files.listFiles('photos')).map((entry) => entry.path).sort();
  return {
    items: await items.loadItems((await items.listAllItems()).map((item) => item.id)),
    files: await Promise.all(
      paths.map(async (path) => [path, strFromU8(await files.readFile(path))]),
    ),
  };
}

function replaceInArchive(archive, pattern, replacement) {
  const replaceText = (text) => text.replaceAll(pattern, replacement);
  const entries = Object.entries(unzipSync(archive)).map(([name, bytes]) => [
    replaceText(name),
    strToU8(replaceText(strFromU8(bytes))),
  ]);
  return toFile(zipSync(Object.fromEntries(entries)));
}

test('backup, wipe, restore gives the same Items and photo files', async () => {
  const { source, target, archive } = await openDevices();
  expect(await target.backup.restoreBackup(toFile(archive))).toEqual({ ...NO_ITEMS, added: 2 });
  expect(await readEverything(target)).toEqual(await readEverything(source));
});

test('restoring twice makes no duplicates', async () => {
  const { target, archive } = await openDevices();
  await target.backup.restoreBackup(toFile(archive));
  expect(await target.backup.restoreBackup(toFile(archive))).toEqual({ ...NO_ITEMS, kept: 2 });
  expect(await target.items.listAllItems()).toHaveLength(2);
});

test('a newer Item on the device is kept', async () => {
  const { source, area, archive } = await openDevices();
  await source.items.updateItem(area.id, { name: 'Newer' });
  await source.backup.restoreBackup(toFile(archive));
  expect((await source.items.getItem(area.id)).name).toBe('Newer');
});

test('an older Item on the device is replaced, with its photo files', async () => {
  const { source, target, area, archive } = await openDevices();
  await target.backup.restoreBackup(toFile(archive));
  const photos = [area.photos[0], await source.photos.importPhoto('pond', null)];
  await source.items.saveEdit(area.id, { vertices: createWalk(5), photos });
  await target.backup.restoreBackup(toFile(await readBackup(source)));
  expect(await readEverything(target)).toEqual(await readEverything(source));
});

test('preferences are restored, except those already set on the device', async () => {
  const { target, archive } = await openDevices();
  await target.settings.updateSettings({ trackDistanceM: 20 });
  await target.backup.restoreBackup(toFile(archive));
  expect(target.settings.state.getState()).toMatchObject({ units: 'imperial', trackDistanceM: 20 });
});

test('a backup holds no premium flag and no cloud key', async () => {
  const { source, area } = await openDevices();
  await source.items.setPhotoUploads(area.id, [area.photos[0].id], { remoteKey: 'exports/device' });
  const text = Buffer.concat(Object.values(unzipSync(await readBackup(source)))).toString();
  expect(text).not.toMatch(/premium|exports\//);
});

test('an edited backup cannot unlock Premium', async () => {
  const { target, archive } = await openDevices();
  await target.backup.restoreBackup(replaceInArchive(archive, '"units"', '"premium":true,"units"'));
  expect(target.settings.state.getState().premium).toBe(false);
});

test('a backup cannot claim the photo files of another Item', async () => {
  const { source, area, archive } = await openDevices();
  const otherId = crypto.randomUUID();
  await source.backup.restoreBackup(replaceInArchive(archive, area.id, otherId));
  await source.items.deleteItem(otherId);
  expect(await source.readPhotoText(area.photos[0])).toBe('gate@2048');
});

test.each([
  ['a photo id that is a path', (area) => [area.photos[1].id, '../../database']],
  ['markup as its color', (area) => [area.color, '<script>']],
  ['a latitude out of range', () => [String(vertices[550].lat), '91']],
  ['a missing photo entry', (area) => [`photos/${area.photos[1].id}`, 'other']],
  ['an oversized entry', () => ['"deedAreaM2": 5000', `${' '.repeat(1.1e6)}"deedAreaM2": 5000`]],
])('an Item with %s is skipped whole, and the rest is restored', async (_, getReplacement) => {
  const { target, area, archive } = await openDevices();
  const file = replaceInArchive(archive, ...getReplacement(area));
  expect(await target.backup.restoreBackup(file)).toEqual({ ...NO_ITEMS, added: 1, damaged: 1 });
  expect(await target.countPhotoFiles()).toBe(0);
});

const NEWER_MANIFEST = '{"format":"gps-area-mapping-backup","version":2}';

test.each([
  ['an empty file', new Uint8Array(), 'not a Gps Area Mapping backup'],
  ['a GPX file', strToU8('<gpx/>'), 'not a Gps Area Mapping backup'],
  ['another zip', zipSync({ 'doc.kml': strToU8('<kml/>') }), 'not a Gps Area Mapping backup'],
  ['a truncated zip', zipSync({ 'backup.json': strToU8('{}') }).slice(0, 40), 'incomplete'],
  ['a newer format', zipSync({ 'backup.json': strToU8(NEWER_MANIFEST) }), 'Update the app'],
])('%s is refused with its cause', async (_, bytes, expectedMessage) => {
  const { backup } = await openTestServices();
  await expect(backup.restoreBackup(toFile(bytes))).rejects.toThrow(expectedMessage);
});

test('a missing photo file is reported and does not prevent a backup', async () => {
  const { source, area } = await openDevices();
  await source.adapters.files.removeFile(area.photos[0].localUri);
  expect(await source.backup.createBackup()).toMatchObject({
    itemCount: 2,
    photoCount: 1,
    missingPhotoCount: 1,
  });
});

test('a photo without its thumbnail is still backed up', async () => {
  const { source, area } = await openDevices();
  await source.adapters.files.removeFile(`photos/${area.photos[0].id}.thumbnail.jpg`);
  expect(await source.backup.createBackup()).toMatchObject({ photoCount: 2 });
});

test('a cancelled backup leaves no file', async () => {
  const { source } = await openDevices();
  await expect(source.backup.createBackup({ signal: AbortSignal.abort() })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(await source.adapters.files.listFiles('outbox')).toEqual([]);
});

test('a restore that is cancelled between two photos leaves no part of their Item', async () => {
  const { target, area, archive } = await openDevices();
  const controller = new AbortController();
  const { writeFile } = target.adapters.files;
  target.adapters.files.writeFile = (...args) => writeFile(...args).then(() => controller.abort());
  await expect(
    target.backup.restoreBackup(toFile(archive), { signal: controller.signal }),
  ).rejects.toMatchObject({ name: 'AbortError' });
  expect(await target.items.getItem(area.id)).toBeNull();
  expect(await target.countPhotoFiles()).toBe(0);
});
