import { bundleChild, runChild } from './killHarness';
import { createTemporaryDirectory, openTestServices } from './openTestServices';
import { createDraft, createWalk } from './sampleItems';
import { createStorageAdapters } from './storageAdapters';

const EXPECTED_STATES = {
  Old: { vertices: createWalk(600), photos: ['kept@2048', 'removed@2048'], chunkCount: 3 },
  New: { vertices: createWalk(4500, 1), photos: ['kept@2048', 'added@2048'], chunkCount: 18 },
  Deleted: { vertices: [], photos: [], chunkCount: 0 },
};

let bundlePath;

beforeAll(async () => {
  bundlePath = await bundleChild(require.resolve('./changeItemChild.ts'));
});

async function createOldItem(directory) {
  const { items, photos, store } = await openTestServices(createStorageAdapters(directory));
  const itemPhotos = [
    await photos.importPhoto('kept', null),
    await photos.importPhoto('removed', null),
  ];
  const { vertices } = EXPECTED_STATES.Old;
  const item = await items.createItem(createDraft({ name: 'Old', vertices, photos: itemPhotos }));
  await store.close();
  return item.id;
}

/** Relaunches, checks that the Item is whole and nothing else is left, and returns its state. */
async function verifyState(directory, itemId) {
  const app = await openTestServices(createStorageAdapters(directory));
  await app.maintenance.runStartupTasks();
  const loaded = await app.items.loadItem(itemId);
  const stateName = loaded?.item.name ?? 'Deleted';
  const expected = EXPECTED_STATES[stateName];

  expect(JSON.stringify(loaded?.vertices ?? [])).toBe(JSON.stringify(expected.vertices));
  expect(await Promise.all((loaded?.item.photos ?? []).map(app.readPhotoText))).toEqual(
    expected.photos,
  );
  expect(await app.countPhotoFiles()).toBe(2 * expected.photos.length);
  expect(app.countChunks()).toBe(expected.chunkCount);
  await app.store.close();
  return stateName;
}

test.each([
  ['edit', 'New'],
  ['delete', 'Deleted'],
])('SIGKILL before any write of %s leaves the state Old or %s', async (operation, finalState) => {
  const statesAfterKill = new Set();
  for (let writeIndex = 0; ; writeIndex++) {
    const directory = createTemporaryDirectory();
    const itemId = await createOldItem(directory);
    const { wasKilled } = await runChild(bundlePath, [directory, operation, String(writeIndex)]);
    if (!wasKilled) break;
    statesAfterKill.add(await verifyState(directory, itemId));
  }
  expect([...statesAfterKill]).toEqual(['Old', finalState]);
});
