import { createItemFromDraft } from '../../core/items/applyEdit';
import type { ItemEdit } from '../../core/items/draft';
import type { Item, LoadedItem, Vertex } from '../../core/items/model';
import { detachPhotos } from '../../core/items/photos';
import type { ItemStore } from '../../store/itemStore';
import { markUpdated, putEdit, requireItem } from './itemChanges';
import type { ItemList } from './itemList';

/** The vertices become the first `keepCount` stored ones followed by `appended`. */
interface TailUpdate {
  keepCount: number;
  appended: readonly Vertex[];
  fields?: Partial<Omit<Item, 'id' | 'photos'>>;
}

type NewRecording = Pick<Item, 'kind' | 'name' | 'target'> & Partial<Pick<Item, 'color'>>;

interface Dependencies {
  itemStore: ItemStore;
  itemList: ItemList;
}

/** Storage for recordings: Items whose status is `recording` or `paused`. */
export function createUnfinishedItemsService({ itemStore, itemList }: Dependencies) {
  async function createUnfinishedItem({ target, ...details }: NewRecording): Promise<Item> {
    const pickColor = itemList.createColorPicker();
    const item: Item = {
      ...createItemFromDraft({ ...details, vertices: [] }, pickColor(), new Date()),
      ...(target && { target }),
      status: 'recording',
    };
    await itemStore.runTransaction((transaction) => transaction.putItem(item));
    return item;
  }

  /** One idempotent commit, whose cost does not depend on `keepCount`. */
  function updateTail(itemId: string, { keepCount, appended, fields }: TailUpdate): Promise<Item> {
    return itemStore.runTransaction(async (transaction) => {
      const previous = requireItem(await transaction.getItem(itemId));
      if (previous.status === 'saved') throw new Error(`Item ${itemId} is already saved`);
      if (keepCount < 0 || keepCount > previous.vertexCount) {
        throw new RangeError(`keepCount ${keepCount} is outside 0..${previous.vertexCount}`);
      }
      const removedVertices = await transaction.getVertices(itemId, keepCount);
      const removedIds = new Set(removedVertices.map((vertex) => vertex.id));
      for (const vertex of appended) removedIds.delete(vertex.id);

      const item: Item = {
        ...markUpdated(previous),
        ...fields,
        vertexCount: keepCount + appended.length,
        photos: detachPhotos(previous.photos, removedIds),
      };
      await transaction.putTail(item, keepCount, appended);
      return item;
    });
  }

  /** Saves the recording as an Item of its own. */
  function finishItem(itemId: string, edit: Omit<ItemEdit, 'photos'>): Promise<Item> {
    return itemStore.runTransaction(async (transaction) => {
      const { target, cursor, ...recording } = requireItem(await transaction.getItem(itemId));
      return putEdit(transaction, { ...recording, status: 'saved' }, edit);
    });
  }

  /**
   * In one commit, gives the recording's target the merged vertices and the recording's photos,
   * and removes the recording. Resolves with null, and changes nothing, if the target is gone.
   */
  function finishIntoTarget(
    itemId: string,
    mergeVertices: (target: LoadedItem) => readonly Vertex[],
  ): Promise<Item | null> {
    return itemStore.runTransaction(async (transaction) => {
      const recording = requireItem(await transaction.getItem(itemId));
      const target = recording.target && (await transaction.getItem(recording.target.itemId));
      if (!target) return null;

      const targetVertices = await transaction.getVertices(target.id);
      const vertices = mergeVertices({ item: target, vertices: targetVertices });
      const photos = [...target.photos, ...recording.photos];
      await transaction.removeItem(itemId);
      return putEdit(transaction, target, { vertices, photos });
    });
  }

  return {
    createUnfinishedItem,
    updateTail,
    finishItem,
    finishIntoTarget,
    findUnfinishedItems: itemStore.findUnfinishedItems,
  };
}

export type UnfinishedItemsService = ReturnType<typeof createUnfinishedItemsService>;
