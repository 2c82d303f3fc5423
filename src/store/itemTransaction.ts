import type { Item, LoadedItem, Vertex } from '../core/items/model';
import { createItemDocument, type ItemDocument } from './itemDocument';
import type { Stored, Table, Write } from './table';
import { EMPTY_LAYOUT, planLayout, type LayoutPlan, type VertexChunks } from './vertexChunks';

/** Reads see the state before the transaction. Each Item can be written once. */
export interface ItemTransaction {
  getItem(itemId: string): Promise<Item | null>;
  /** The Items that exist among `itemIds`, in one database call. */
  getItems(itemIds: string[]): Promise<Item[]>;
  /** The vertices from `startIndex` (default 0) to the end. */
  getVertices(itemId: string, startIndex?: number): Promise<Vertex[]>;
  /** Replaces the Item's fields and keeps its vertices. */
  putItem(item: Item): Promise<void>;
  /** Inserts an Item with a new id, which needs no read. */
  addLoadedItem(loadedItem: LoadedItem): void;
  /** Inserts or replaces the Item and all its vertices. */
  putLoadedItem(loadedItem: LoadedItem): Promise<void>;
  /** Keeps the first `keepCount` vertices and appends; the cost is independent of `keepCount`. */
  putTail(item: Item, keepCount: number, appended: readonly Vertex[]): Promise<void>;
  removeItem(itemId: string): Promise<void>;
  /** Lets input events run, by a database call: a timer would freeze in the background. */
  yieldToEventLoop: () => Promise<void>;
}

export type TransactionTask<Result> = (transaction: ItemTransaction) => Promise<Result> | Result;

/** Runs `task`, then commits all its Item writes at once. The caller holds the database lock. */
export async function runItemTransaction<Result>(
  table: Table<ItemDocument>,
  chunks: VertexChunks,
  task: TransactionTask<Result>,
): Promise<Result> {
  const documents = new Map<string, Stored<ItemDocument> | undefined>();
  const writes: Write<ItemDocument>[] = [];
  const plans: LayoutPlan[] = [];

  async function getDocument(itemId: string) {
    if (!documents.has(itemId)) documents.set(itemId, await table.readOne(itemId));
    return documents.get(itemId);
  }

  async function getLayout(itemId: string) {
    return (await getDocument(itemId))?.layout ?? EMPTY_LAYOUT;
  }

  function addWrite(item: Item, plan: LayoutPlan) {
    writes.push({ previous: documents.get(item.id), next: createItemDocument(item, plan.layout) });
    plans.push(plan);
  }

  const result = await task({
    async yieldToEventLoop() {
      await table.readOne('');
    },

    async getItem(itemId) {
      return (await getDocument(itemId))?.item ?? null;
    },

    async getItems(itemIds) {
      const found = await table.readMany(itemIds);
      for (const itemId of itemIds) documents.set(itemId, found.get(itemId));
      return [...found.values()].map(({ item }) => item);
    },

    async getVertices(itemId, startIndex) {
      return chunks.readVertices(itemId, await getLayout(itemId), startIndex);
    },

    async putItem(item) {
      addWrite(item, { layout: await getLayout(item.id) });
    },

    addLoadedItem({ item, vertices }) {
      addWrite(item, planLayout(item.id, EMPTY_LAYOUT, vertices));
    },

    async putLoadedItem({ item, vertices }) {
      addWrite(item, planLayout(item.id, await getLayout(item.id), vertices));
    },

    async putTail(item, keepCount, appended) {
      const layout = await getLayout(item.id);
      addWrite(item, await chunks.planTail(item.id, layout, keepCount, appended));
    },

    async removeItem(itemId) {
      const previous = await getDocument(itemId);
      if (!previous) return;
      writes.push({ previous, next: null });
      plans.push(planLayout(itemId, previous.layout, []));
    },
  });

  await chunks.writeChunks(plans.flatMap((plan) => plan.newChunks ?? []));
  await table.commitWrites(writes);
  const obsoleteChunkIds = plans.flatMap((plan) => plan.obsoleteChunkIds ?? []);
  // The commit has succeeded whatever happens here; the next sweep removes what is left.
  await chunks.removeChunks(obsoleteChunkIds).catch((error: unknown) => {
    console.warn('Failed to remove obsolete vertex chunks', error);
  });
  return result;
}
