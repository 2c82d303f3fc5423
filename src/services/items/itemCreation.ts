import { applyEdit, createItemFields } from '../../core/items/applyEdit';
import type { ItemDraft } from '../../core/items/draft';
import type { Item, LoadedItem, Photo } from '../../core/items/model';
import { createCheckpoint, scaleCheckpoint } from '../../core/longTask';
import type { Checkpoint, TaskOptions } from '../../core/longTask';
import { ITEM_BATCH_SIZE, type ItemStore } from '../../store/itemStore';
import type { PhotoFiles } from '../photos/photoFiles';
import type { ItemList } from './itemList';

const VERTICES_PER_TRANSACTION = 10_000;

interface Dependencies {
  itemStore: ItemStore;
  itemList: ItemList;
  photoFiles: PhotoFiles;
  deleteItems: (itemIds: readonly string[]) => Promise<void>;
}

/** Progress, cancellation and a recording's writes all happen between transactions. */
function* splitIntoTransactions(loadedItems: LoadedItem[]): Generator<LoadedItem[]> {
  let batch: LoadedItem[] = [];
  let vertexCount = 0;
  for (const loadedItem of loadedItems) {
    batch.push(loadedItem);
    vertexCount += loadedItem.vertices.length;
    if (batch.length < ITEM_BATCH_SIZE && vertexCount < VERTICES_PER_TRANSACTION) continue;
    yield batch;
    batch = [];
    vertexCount = 0;
  }
  if (batch.length > 0) yield batch;
}

export function createItemCreation({ itemStore, itemList, photoFiles, deleteItems }: Dependencies) {
  /** Replaces each photo that belongs to another Item or draft with a copy, added to `copies`. */
  async function copySharedPhotos(drafts: readonly ItemDraft[], copies: Photo[]) {
    const claimedIds = new Set<string>();
    const ownedDrafts: ItemDraft[] = [];
    for (const draft of drafts) {
      const photos: Photo[] = [];
      for (const photo of draft.photos ?? []) {
        const isShared = claimedIds.has(photo.id) || !photoFiles.isUnsaved(photo);
        const ownedPhoto = isShared ? await photoFiles.copyAsUnsaved(photo) : photo;
        if (isShared) copies.push(ownedPhoto);
        claimedIds.add(photo.id);
        photos.push(ownedPhoto);
      }
      ownedDrafts.push({ ...draft, photos });
    }
    return ownedDrafts;
  }

  async function measureDrafts(drafts: ItemDraft[], checkpoint: Checkpoint) {
    const pickColor = itemList.createColorPicker();
    const startMs = Date.now();
    const loadedItems: LoadedItem[] = [];
    for (const [index, draft] of drafts.entries()) {
      // One millisecond apart, so that the newest-first list keeps the order of `drafts`.
      const fields = createItemFields(draft, pickColor(), new Date(startMs - index));
      const item = await applyEdit(fields, draft, () => checkpoint(index / drafts.length));
      loadedItems.push({ item, vertices: draft.vertices });
    }
    return loadedItems;
  }

  async function insertItems(loadedItems: LoadedItem[], checkpoint: Checkpoint) {
    const insertedItems: Item[] = [];
    try {
      for (const batch of splitIntoTransactions(loadedItems)) {
        await itemStore.runTransaction((transaction) => {
          for (const loadedItem of batch) transaction.addLoadedItem(loadedItem);
        });
        insertedItems.push(...batch.map(({ item }) => item));
        // Outside the transaction: a checkpoint waits on a timer, which freezes in the background.
        await checkpoint(insertedItems.length / loadedItems.length);
      }
      return insertedItems;
    } catch (error) {
      await deleteItems(insertedItems.map((item) => item.id));
      throw error;
    }
  }

  async function copyPhotosAndInsert(drafts: readonly ItemDraft[], options: TaskOptions) {
    const checkpoint = createCheckpoint(options);
    const copies: Photo[] = [];
    try {
      const ownedDrafts = await copySharedPhotos(drafts, copies);
      const loadedItems = await measureDrafts(ownedDrafts, scaleCheckpoint(checkpoint, 0, 0.5));
      const save = insertItems(loadedItems, scaleCheckpoint(checkpoint, 0.5, 1));
      return await photoFiles.trackSave(copies, save);
    } catch (error) {
      await photoFiles.discardUnsaved(copies);
      throw error;
    }
  }

  /** Saves every draft or, after a failure or an abort, none. Each Item owns its photo files. */
  function createItems(drafts: readonly ItemDraft[], options: TaskOptions = {}): Promise<Item[]> {
    const photos = drafts.flatMap((draft) => draft.photos ?? []);
    return photoFiles.trackSave(photos, copyPhotosAndInsert(drafts, options));
  }

  async function createItem(draft: ItemDraft): Promise<Item> {
    const [item] = await createItems([draft]);
    return item as Item;
  }

  return { createItem, createItems };
}
