import { renameSync } from 'node:fs';
import { createTemporaryDirectory, openTestServices } from '../../../test/storage/openTestServices';
import { createDraft, createWalk } from '../../../test/storage/sampleItems';
import { createStorageAdapters } from '../../../test/storage/storageAdapters';

const vertices = createWalk(4);
const FILES_PER_PHOTO = 2;

async function saveItemWithPhoto(adapters?) {
  const app = await openTestServices(adapters);
  const photo = await app.photos.importPhoto('gate', vertices[3].id);
  const item = await app.items.createItem(createDraft({ vertices, photos: [photo] }));
  return { ...app, item, photo };
}

describe('importPhotos', () => {
  test('refuses the images that exceed the limit', async () => {
    const { photos } = await openTestServices();
    const result = await photos.importPhotos(['a', 'b', 'c'], { vertexId: null, photoCount: 98 });
    expect(result.photos).toHaveLength(2);
    expect(result.errors.map(String)).toEqual([expect.stringContaining('at most 100 photos')]);
  });

  test('skips only the image that cannot be read', async () => {
    const { photos, adapters, readPhotoText } = await openTestServices();
    jest.spyOn(adapters.imageEncoder, 'encodeJpeg').mockRejectedValueOnce(new Error('No image'));
    const result = await photos.importPhotos(['a', 'b'], { vertexId: null, photoCount: 0 });
    expect(await Promise.all(result.photos.map(readPhotoText))).toEqual(['b@2048']);
  });

  test('releases each temporary image, whether it failed, was added or was refused', async () => {
    const { photos, adapters } = await openTestServices();
    jest.spyOn(adapters.imageEncoder, 'encodeJpeg').mockRejectedValueOnce(new Error('No image'));
    const releaseImage = jest.spyOn(adapters.camera, 'releaseImage');
    await photos.importPhotos(['a', 'b', 'c'], { vertexId: null, photoCount: 99 });
    expect(releaseImage.mock.calls.flat()).toEqual(['a', 'b', 'c']);
  });
});

describe('no file is left', () => {
  test('when the disk fills up between the image and its thumbnail', async () => {
    const { photos, adapters, countPhotoFiles } = await openTestServices();
    const { writeFile } = adapters.files;
    jest
      .spyOn(adapters.files, 'writeFile')
      .mockImplementationOnce(writeFile)
      .mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));
    await expect(photos.importPhoto('a', null)).rejects.toThrow('Storage is full');
    expect(await countPhotoFiles()).toBe(0);
  });

  test('when the Item is deleted', async () => {
    const { items, item, countPhotoFiles } = await saveItemWithPhoto();
    await items.deleteItem(item.id);
    expect(await countPhotoFiles()).toBe(0);
  });

  test('when an edit removes the photo', async () => {
    const { items, item, countPhotoFiles } = await saveItemWithPhoto();
    await items.saveEdit(item.id, { vertices, photos: [] });
    expect(await countPhotoFiles()).toBe(0);
  });

  test('when an unsaved photo is discarded', async () => {
    const { photos, countPhotoFiles } = await openTestServices();
    await photos.discardUnsaved([await photos.importPhoto('a', null)]);
    expect(await countPhotoFiles()).toBe(0);
  });
});

test('discarding spares a photo whose Item is being created', async () => {
  const { photos, items, countPhotoFiles } = await openTestServices();
  const photo = await photos.importPhoto('a', null);
  await Promise.all([
    items.createItem(createDraft({ photos: [photo] })),
    photos.discardUnsaved([photo]),
  ]);
  expect(await countPhotoFiles()).toBe(FILES_PER_PHOTO);
});

test("the sweep spares another instance's unsaved photo", async () => {
  const { photos, adapters, countPhotoFiles } = await openTestServices();
  await photos.importPhoto('a', null);
  await (await openTestServices(adapters)).maintenance.runStartupTasks();
  expect(await countPhotoFiles()).toBe(FILES_PER_PHOTO);
});

test('a duplicate keeps its photos when the original is deleted', async () => {
  const { items, item, readPhotoText } = await saveItemWithPhoto();
  const duplicate = await items.duplicateItem(item.id);
  await items.deleteItem(item.id);
  expect(duplicate).toMatchObject({
    name: 'North field copy',
    photos: [{ vertexId: vertices[3].id }],
  });
  expect(await readPhotoText(duplicate.photos[0])).toBe('gate@2048');
});

test('deleting a vertex moves its photos to the whole Item', async () => {
  const { items, item, photo } = await saveItemWithPhoto();
  const edited = await items.saveEdit(item.id, { vertices: vertices.slice(0, 3) });
  expect(edited.photos).toEqual([{ ...photo, vertexId: null }]);
});

test('an edit keeps an upload that finished while it was open', async () => {
  const { items, item, photo } = await saveItemWithPhoto();
  await items.setPhotoUploads(item.id, [photo.id], { uploadState: 'uploaded', remoteKey: 'key' });
  const edited = await items.saveEdit(item.id, { vertices, photos: [photo] });
  expect(edited.photos).toMatchObject([{ uploadState: 'uploaded', remoteKey: 'key' }]);
});

test('an edit does not bring back a photo whose files are gone', async () => {
  const { items, item, photo } = await saveItemWithPhoto();
  await items.removePhoto(item.id, photo.id);
  expect((await items.saveEdit(item.id, { vertices, photos: [photo] })).photos).toEqual([]);
});

test('an edit keeps a photo that was added while it was open', async () => {
  const { items, photos, item } = await saveItemWithPhoto();
  const addedPhoto = await photos.importPhoto('pond', null);
  await items.addPhotos(item.id, [addedPhoto]);
  const edited = await items.saveEdit(item.id, { vertices, photos: [] }, item);
  expect(edited.photos).toEqual([addedPhoto]);
});

test('an upload does not change updatedAt', async () => {
  const { items, item, photo } = await saveItemWithPhoto();
  await items.setPhotoUploads(item.id, [photo.id], { uploadState: 'uploading' });
  expect((await items.getItem(item.id)).updatedAt).toBe(item.updatedAt);
});

test('addPhotos refuses photo 101', async () => {
  const { items, photos, item } = await saveItemWithPhoto();
  const result = await photos.importPhotos(Array(100).fill('a'), { vertexId: null, photoCount: 0 });
  await expect(items.addPhotos(item.id, result.photos)).rejects.toThrow('at most 100 photos');
});

test('photos still open after the documents directory has moved', async () => {
  const [oldDirectory, newDirectory] = [createTemporaryDirectory(), createTemporaryDirectory()];
  const { store, adapters } = await saveItemWithPhoto(createStorageAdapters(oldDirectory));
  await store.close();
  adapters.storage.database.close();
  renameSync(oldDirectory, newDirectory);

  const { items, readPhotoText } = await openTestServices(createStorageAdapters(newDirectory));
  const [item] = await items.listAllItems();
  expect(await readPhotoText(item.photos[0])).toBe('gate@2048');
});
