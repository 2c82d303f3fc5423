import type { Photo } from '../../core/items/model';
import {
  createPhoto,
  getPhotoId,
  getPhotoPath,
  getThumbnailPath,
  PHOTO_DIRECTORY,
  type PhotoContent,
  type PhotoFields,
} from '../../core/items/photos';
import { rethrowWriteError } from '../../core/storageFull';
import type { Files } from '../../ports/files';
import type { Locks } from '../../ports/locks';
import type { ItemStore } from '../../store/itemStore';

interface Dependencies {
  files: Files;
  locks: Locks;
  itemStore: Pick<ItemStore, 'listPhotoIds'>;
}

interface UnsavedPhoto {
  releaseLock: () => void;
  /** The attempts so far to attach the photo to an Item. */
  saves: Promise<void>[];
}

/**
 * The life cycle of photo files. They are written before an Item refers to them and removed after
 * it has stopped. Until its Item is saved, a photo holds a lock that keeps every tab's sweep away.
 */
export function createPhotoFiles({ files, locks, itemStore }: Dependencies) {
  const unsavedPhotos = new Map<string, UnsavedPhoto>();

  const tryLockPhoto = (photoId: string) => locks.tryAcquire(`photo:${photoId}`);
  const isUnsaved = (photo: Photo) => unsavedPhotos.has(photo.id);

  function untrackPhotos(photos: readonly Photo[]) {
    for (const { id } of photos) {
      unsavedPhotos.get(id)?.releaseLock();
      unsavedPhotos.delete(id);
    }
  }

  /** Never rejects: no Item refers to these files, and the next sweep removes what is left. */
  async function removeFiles(photos: readonly Pick<Photo, 'id'>[]) {
    for (const path of photos.flatMap(({ id }) => [getPhotoPath(id), getThumbnailPath(id)])) {
      await files.removeFile(path).catch((error: unknown) => {
        console.warn(`Failed to remove ${path}`, error);
      });
    }
  }

  function removeDroppedFiles(previousPhotos: readonly Photo[], currentPhotos: readonly Photo[]) {
    const currentIds = new Set(currentPhotos.map((photo) => photo.id));
    return removeFiles(previousPhotos.filter((photo) => !currentIds.has(photo.id)));
  }

  /** Removes those of `photos` that no save, finished or in progress, has attached to an Item. */
  async function discardUnsaved(photos: readonly Photo[]) {
    await Promise.allSettled(photos.flatMap(({ id }) => unsavedPhotos.get(id)?.saves ?? []));
    const discardedPhotos = photos.filter(isUnsaved);
    untrackPhotos(discardedPhotos);
    await removeFiles(discardedPhotos);
  }

  /** The Photo gets another id if `fields.id` is locked, as during a sweep of its old files. */
  async function writeUnsaved(fields: PhotoFields, content: PhotoContent): Promise<Photo> {
    const releaseLock = await tryLockPhoto(fields.id);
    if (!releaseLock) return writeUnsaved({ ...fields, id: crypto.randomUUID() }, content);
    const photo = createPhoto(fields);
    unsavedPhotos.set(photo.id, { releaseLock, saves: [] });
    try {
      await files.writeFile(photo.localUri, content.image);
      await files.writeFile(getThumbnailPath(photo.id), content.thumbnail);
    } catch (error) {
      await discardUnsaved([photo]);
      rethrowWriteError(error);
    }
    return photo;
  }

  async function readContent(photo: Photo): Promise<PhotoContent> {
    const image = await files.readFile(photo.localUri);
    // An unreadable thumbnail must not keep the photo itself out of a backup or a copy.
    const thumbnail = await files.readFile(getThumbnailPath(photo.id)).catch(() => image);
    return { image, thumbnail };
  }

  async function copyAsUnsaved(photo: Photo): Promise<Photo> {
    return writeUnsaved({ ...photo, id: crypto.randomUUID() }, await readContent(photo));
  }

  /** Marks `photos` as saved when `save`, which attaches them to an Item, succeeds. */
  async function trackSave<Result>(photos: readonly Photo[], save: Promise<Result>) {
    const trackedSave = save.then(() => untrackPhotos(photos));
    for (const { id } of photos) unsavedPhotos.get(id)?.saves.push(trackedSave);
    await trackedSave;
    return save;
  }

  /** Removes the files that interrupted work left. `knownPhotos` only narrows the search. */
  async function sweepFiles(knownPhotos: readonly Photo[]) {
    const entries = await files.listFiles(PHOTO_DIRECTORY);
    const candidateIds = new Set(entries.map((entry) => getPhotoId(entry.path)));
    for (const photo of knownPhotos) candidateIds.delete(photo.id);

    const lockedPhotos: { id: string; releaseLock: () => void }[] = [];
    try {
      for (const id of candidateIds) {
        const releaseLock = await tryLockPhoto(id);
        if (releaseLock) lockedPhotos.push({ id, releaseLock });
      }
      if (lockedPhotos.length === 0) return;
      // Read while the locks are held: each of these photos is either saved by now or abandoned.
      const savedIds = await itemStore.listPhotoIds();
      await removeFiles(lockedPhotos.filter(({ id }) => !savedIds.has(id)));
    } finally {
      for (const { releaseLock } of lockedPhotos) releaseLock();
    }
  }

  return {
    isUnsaved,
    writeUnsaved,
    readContent,
    copyAsUnsaved,
    discardUnsaved,
    trackSave,
    markSaved: untrackPhotos,
    removeFiles,
    removeDroppedFiles,
    sweepFiles,
  };
}

export type PhotoFiles = ReturnType<typeof createPhotoFiles>;
