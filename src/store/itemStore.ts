import type { Item, LoadedItem } from '../core/items/model';
import { createCollection, type RunExclusive } from './collection';
import { compareNewestFirst, getSortKey, type ItemDocument } from './itemDocument';
import { runItemTransaction, type TransactionTask } from './itemTransaction';
import type { Table } from './table';
import { CHUNK_BATCH_SIZE, createVertexChunks, getChunkIds, getChunkOwnerId } from './vertexChunks';
import type { ChunkDocument } from './vertexChunks';

/** Item documents per database call. Input events are handled between calls. */
export const ITEM_BATCH_SIZE = 100;

export function createItemStore(
  itemTable: Table<ItemDocument>,
  chunkTable: Table<ChunkDocument>,
  runExclusive: RunExclusive,
) {
  const chunks = createVertexChunks(chunkTable);
  const documents = createCollection(itemTable, runExclusive);

  /** Atomic and durable. `task` must not call the store other than through its argument. */
  function runTransaction<Result>(task: TransactionTask<Result>) {
    return runExclusive(() => runItemTransaction(itemTable, chunks, task));
  }

  async function getItem(itemId: string): Promise<Item | null> {
    return (await itemTable.readOne(itemId))?.item ?? null;
  }

  function loadItem(itemId: string): Promise<LoadedItem | null> {
    return runTransaction(async (transaction) => {
      const item = await transaction.getItem(itemId);
      return item && { item, vertices: await transaction.getVertices(itemId) };
    });
  }

  /** Up to `limit` Items of any status, newest first, starting after `previousItem`. */
  async function listItems(limit: number, previousItem?: Item): Promise<Item[]> {
    const $gt = previousItem ? getSortKey(previousItem) : '';
    return (await itemTable.readRange('sortKey', { $gt }, limit)).map(({ item }) => item);
  }

  /** Newest first. */
  async function findUnfinishedItems(): Promise<Item[]> {
    const unfinished = await runExclusive(async () => [
      ...(await itemTable.readRange('status', { $eq: 'recording' })),
      ...(await itemTable.readRange('status', { $eq: 'paused' })),
    ]);
    return unfinished.map(({ item }) => item).sort(compareNewestFirst);
  }

  function watchChanges(listener: (itemId: string, item: Item | null) => void) {
    return documents.watchChanges((itemId, document) => listener(itemId, document?.item ?? null));
  }

  async function removeIfUnreferenced(chunkIds: string[]) {
    const owners = await itemTable.readMany([...new Set(chunkIds.map(getChunkOwnerId))]);
    const referencedIds = [...owners.values()].flatMap(({ id, layout }) =>
      getChunkIds(id, layout.chunkNumbers),
    );
    await chunks.removeChunks(chunkIds.filter((id) => !referencedIds.includes(id)));
  }

  /** Removes the chunks of interrupted writes, holding the lock for one batch at a time. */
  async function sweepChunks() {
    let referenceCount = 0;
    await itemTable.forEachBatch(ITEM_BATCH_SIZE, (batch) => {
      for (const { layout } of batch) referenceCount += layout.chunkNumbers.length;
    });
    if (referenceCount === (await chunkTable.countLiveDocuments())) return;
    await chunkTable.forEachBatch(CHUNK_BATCH_SIZE, (batch) =>
      runExclusive(() => removeIfUnreferenced(batch.map((chunk) => chunk.id))),
    );
  }

  return {
    runTransaction,
    getItem,
    loadItem,
    listItems,
    findUnfinishedItems,
    watchChanges,
    sweepChunks,

    /** The photo ids of all Items at one instant. Writes wait meanwhile. */
    listPhotoIds: () =>
      runExclusive(async () => {
        const photoIds = new Set<string>();
        await itemTable.forEachBatch(ITEM_BATCH_SIZE, (batch) => {
          for (const photo of batch.flatMap(({ item }) => item.photos)) photoIds.add(photo.id);
        });
        return photoIds;
      }),
  };
}

export type ItemStore = ReturnType<typeof createItemStore>;
