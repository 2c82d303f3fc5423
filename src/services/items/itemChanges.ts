import { splitIntoBatches } from '../../core/batches';
import { applyDetails, applyEdit, getNextUpdatedAt } from '../../core/items/applyEdit';
import type { ItemDetails, ItemEdit } from '../../core/items/draft';
import type { Item, Photo } from '../../core/items/model';
import { assertPhotoCount } from '../../core/items/photos';
import { UserError } from '../../core/userError';
import { ITEM_BATCH_SIZE, type ItemStore } from '../../store/itemStore';
import type { ItemTransaction } from '../../store/itemTransaction';
import type { PhotoFiles } from '../photos/photoFiles';

interface Dependencies {
  itemStore: ItemStore;
  photoFiles: PhotoFiles;
}

/** Another tab can delete an Item at any time. */
export function requireItem<T>(item: T | null): T {
  if (!item) throw new UserError('This record has been deleted.');
  return item;
}

export function markUpdated(item: Item): Item {
  return { ...item, updatedAt: getNextUpdatedAt(item) };
}

export async function putEdit(transaction: ItemTransaction, previous: Item, edit: ItemEdit) {
  const item = markUpdated(await applyEdit(previous, edit, transaction.yieldToEventLoop));
  await transaction.putLoadedItem({ item, vertices: edit.vertices });
  return item;
}

/** Changes to existing Items. Each is one transaction. */
export function createItemChanges({ itemStore, photoFiles }: Dependencies) {
  /** Keeps the stored upload states, and the additions and removals of other tabs. */
  function mergePhotos(edited: readonly Photo[], stored: Photo[], original = stored) {
    const knownIds = new Set([...original, ...edited].map((photo) => photo.id));
    const existingPhotos = edited.flatMap((photo) =>
      photoFiles.isUnsaved(photo) ? [photo] : stored.filter(({ id }) => id === photo.id),
    );
    return [...existingPhotos, ...stored.filter((photo) => !knownIds.has(photo.id))];
  }

  /** `original` is the version that `edit` started from. Photos added since then are kept. */
  async function saveEdit(itemId: string, edit: ItemEdit, original?: Item): Promise<Item> {
    const save = itemStore.runTransaction(async (transaction) => {
      const previous = requireItem(await transaction.getItem(itemId));
      const photos = mergePhotos(edit.photos ?? previous.photos, previous.photos, original?.photos);
      return { previous, item: await putEdit(transaction, previous, { ...edit, photos }) };
    });
    const { previous, item } = await photoFiles.trackSave(edit.photos ?? [], save);
    await photoFiles.removeDroppedFiles(previous.photos, item.photos);
    return item;
  }

  function updateItem(itemId: string, change: Partial<ItemDetails>): Promise<Item> {
    return itemStore.runTransaction(async (transaction) => {
      const item = markUpdated(
        applyDetails(requireItem(await transaction.getItem(itemId)), change),
      );
      await transaction.putItem(item);
      return item;
    });
  }

  function addPhotos(itemId: string, photos: readonly Photo[]): Promise<Item> {
    const save = itemStore.runTransaction(async (transaction) => {
      const previous = requireItem(await transaction.getItem(itemId));
      const item = markUpdated({ ...previous, photos: [...previous.photos, ...photos] });
      // A recording's photos join those of its target when it finishes.
      const target = item.target && (await transaction.getItem(item.target.itemId));
      assertPhotoCount(item.photos.length + (target?.photos.length ?? 0));
      await transaction.putItem(item);
      return item;
    });
    return photoFiles.trackSave(photos, save);
  }

  async function removePhoto(itemId: string, photoId: string): Promise<Item> {
    const { previous, item } = await itemStore.runTransaction(async (transaction) => {
      const previous = requireItem(await transaction.getItem(itemId));
      const photos = previous.photos.filter((photo) => photo.id !== photoId);
      const item = markUpdated({ ...previous, photos });
      await transaction.putItem(item);
      return { previous, item };
    });
    await photoFiles.removeDroppedFiles(previous.photos, item.photos);
    return item;
  }

  /** Keeps `updatedAt`, and ignores an Item or a photo that no longer exists. */
  function setPhotoUploads(
    itemId: string,
    photoIds: readonly string[],
    upload: Partial<Pick<Photo, 'uploadState' | 'remoteKey'>>,
  ): Promise<void> {
    return itemStore.runTransaction(async (transaction) => {
      const item = await transaction.getItem(itemId);
      if (!item?.photos.some((photo) => photoIds.includes(photo.id))) return;
      const photos = item.photos.map((photo) =>
        photoIds.includes(photo.id) ? { ...photo, ...upload } : photo,
      );
      await transaction.putItem({ ...item, photos });
    });
  }

  async function deleteItems(itemIds: readonly string[]): Promise<void> {
    for (const batch of splitIntoBatches(itemIds, ITEM_BATCH_SIZE)) {
      const deletedItems = await itemStore.runTransaction(async (transaction) => {
        const items = await transaction.getItems(batch);
        for (const { id } of items) await transaction.removeItem(id);
        return items;
      });
      await photoFiles.removeFiles(deletedItems.flatMap((item) => item.photos));
    }
  }

  return { saveEdit, updateItem, addPhotos, removePhoto, setPhotoUploads, deleteItems };
}
