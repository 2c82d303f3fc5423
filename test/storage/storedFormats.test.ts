// The fixtures are data as users have it. Never regenerate one: add a migration and a new fixture.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createReadableFile } from '../../dev/standIns/memoryFiles';
import { openTestServices } from './openTestServices';
import { createWalk } from './sampleItems';
import { createStorageAdapters } from './storageAdapters';

const readFixture = (name) => readFileSync(path.join(__dirname, 'fixtures', name));

const EXPECTED_AREA = {
  item: {
    kind: 'area',
    name: 'North field',
    notes: 'By the gate',
    deedAreaM2: 2000,
    vertexCount: 40,
    photos: [{ vertexId: createWalk(40)[2].id, width: 2048, height: 1536 }],
  },
  vertices: createWalk(40).map((vertex) => ({
    ...vertex,
    lat: expect.closeTo(vertex.lat, 12),
    lon: expect.closeTo(vertex.lon, 12),
  })),
};

describe('a database of release 1.0', () => {
  function openFixture() {
    const adapters = createStorageAdapters();
    adapters.storage.database.exec(readFixture('release-1.0-database.sql').toString());
    return openTestServices(adapters);
  }

  test('has its saved Item', async () => {
    const { items } = await openFixture();
    const [{ id }] = await items.listAllItems();
    expect(await items.loadItem(id)).toMatchObject(EXPECTED_AREA);
  });

  test('has a recording that can be continued', async () => {
    const { items, unfinishedItems } = await openFixture();
    const [{ id }] = await unfinishedItems.findUnfinishedItems();
    await unfinishedItems.updateTail(id, { keepCount: 3, appended: createWalk(1, 1) });
    expect((await items.loadItem(id)).vertices).toHaveLength(4);
  });

  test('has its settings', async () => {
    const { settings } = await openFixture();
    expect(settings.state.getState()).toMatchObject({
      units: 'imperial',
      disclaimerAccepted: true,
    });
  });
});

test('a backup of release 1.0 restores', async () => {
  const { backup, items, readPhotoText } = await openTestServices();
  await backup.restoreBackup(createReadableFile('a.zip', readFixture('release-1.0-backup.zip')));
  const [item] = await items.listAllItems();
  expect(await items.loadItem(item.id)).toMatchObject(EXPECTED_AREA);
  expect(await readPhotoText(item.photos[0])).toBe('gate@2048');
});
