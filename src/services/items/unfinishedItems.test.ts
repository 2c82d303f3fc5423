import { openTestServices } from '../../../test/storage/openTestServices';
import { createDraft, createWalk } from '../../../test/storage/sampleItems';

const VERTICES = createWalk(3, 1);
const appendVertices = (target) => [...target.vertices, ...VERTICES];

/** A recording of VERTICES, with a photo at the last one, that continues a saved path. */
async function startContinuation() {
  const app = await openTestServices();
  const { items, unfinishedItems, photos } = app;
  const savedPhoto = await photos.importPhoto('saved', null);
  const saved = await items.createItem(createDraft({ kind: 'path', photos: [savedPhoto] }));
  const target = { itemId: saved.id, mode: 'extend' };
  const { id } = await unfinishedItems.createUnfinishedItem({ kind: 'path', name: 'More', target });
  await unfinishedItems.updateTail(id, { keepCount: 0, appended: VERTICES });
  await items.addPhotos(id, [await photos.importPhoto('new', VERTICES[2].id)]);
  return { ...app, saved, id };
}

test('a relaunch finds a paused recording', async () => {
  const { unfinishedItems, adapters, id } = await startContinuation();
  await unfinishedItems.updateTail(id, {
    keepCount: 3,
    appended: [],
    fields: { status: 'paused' },
  });
  const relaunched = await openTestServices(adapters);
  expect(await relaunched.unfinishedItems.findUnfinishedItems()).toMatchObject([
    { id, status: 'paused', vertexCount: 3 },
  ]);
});

test('removing a vertex moves its photo to the whole Item', async () => {
  const { unfinishedItems, id } = await startContinuation();
  const item = await unfinishedItems.updateTail(id, { keepCount: 2, appended: [] });
  expect(item.photos).toMatchObject([{ vertexId: null }]);
});

test('replacing a vertex with one of the same id keeps its photo', async () => {
  const { unfinishedItems, id } = await startContinuation();
  const appended = [{ ...VERTICES[2], accuracyM: 2 }];
  const item = await unfinishedItems.updateTail(id, { keepCount: 2, appended });
  expect(item.photos).toMatchObject([{ vertexId: VERTICES[2].id }]);
});

test('a late tail update cannot change a finished Item', async () => {
  const { unfinishedItems, id } = await startContinuation();
  await unfinishedItems.finishItem(id, { vertices: VERTICES });
  await expect(unfinishedItems.updateTail(id, { keepCount: 0, appended: [] })).rejects.toThrow(
    'already saved',
  );
});

test('finishing into the target leaves one Item with all vertices and photos', async () => {
  const { unfinishedItems, readPhotoText, saved, id } = await startContinuation();
  const item = await unfinishedItems.finishIntoTarget(id, appendVertices);
  expect(item).toMatchObject({ id: saved.id, name: saved.name, vertexCount: 7 });
  expect(await Promise.all(item.photos.map(readPhotoText))).toEqual(['saved@2048', 'new@2048']);
  expect(await unfinishedItems.findUnfinishedItems()).toEqual([]);
});

test('finishing into a deleted target keeps the recording', async () => {
  const { unfinishedItems, items, saved, id } = await startContinuation();
  await items.deleteItem(saved.id);
  expect(await unfinishedItems.finishIntoTarget(id, appendVertices)).toBeNull();
  expect((await items.loadItem(id)).vertices).toEqual(VERTICES);
});
