import { normalizeMangoQuery, prepareQuery, rxStorageWriteErrorToRxError } from 'rxdb';
import type { BulkWriteRow, MangoQuery, RxCollection, RxDatabase, RxDocumentData } from 'rxdb';
import * as z from 'zod/mini';
import { rethrowWriteError } from '../core/storageFull';
import { toRxCollectionCreator } from './collectionDefinition';
import type { CollectionDefinition, Identified } from './collectionDefinition';

/** A document with RxDB's revision metadata. */
export type Stored<T> = RxDocumentData<T>;

export type Write<T> =
  { previous: Stored<T> | undefined; next: T } | { previous: Stored<T>; next: null };

export type Table<T extends Identified> = Awaited<ReturnType<typeof openTable<T>>>;

const WRITES_PER_DRAIN = 32;

export function stripMetadata<T>(stored: Stored<T>): T {
  const { _attachments, _deleted, _meta, _rev, ...document } = stored;
  return document as T;
}

/**
 * Reads and writes one RxDB collection through its RxStorage instance, without locking. RxQuery
 * is avoided: it answers from a cache that lags behind other tabs, keeps results in memory, and
 * waits on a timer when it races a write, while timers are frozen in the background.
 */
export async function openTable<T extends Identified>(
  database: RxDatabase,
  definition: CollectionDefinition<T>,
) {
  const { name, schema } = definition;
  const collections = await database.addCollections({ [name]: toRxCollectionCreator(definition) });
  const collection = collections[name] as RxCollection<T>;
  const { storageInstance } = collection;
  let writeCount = 0;

  function prepareTableQuery(query: MangoQuery) {
    const { jsonSchema } = collection.schema;
    return prepareQuery<T>(jsonSchema, normalizeMangoQuery<T>(jsonSchema, query as MangoQuery<T>));
  }

  function toWriteRow({ previous, next }: Write<T>): BulkWriteRow<T> {
    if (next) {
      const { error } = schema.safeParse(next);
      if (error) throw new Error(`Invalid ${name} document ${next.id}: ${z.prettifyError(error)}`);
    }
    // A tombstone keeps only its id, so that deleted content is gone at once.
    const content = next ?? ({ id: previous?.id } as T);
    const metadata = { _deleted: !next, _attachments: {}, _meta: { lwt: 1 }, _rev: '' };
    return { previous, document: { ...content, ...metadata } };
  }

  /**
   * RxDB buffers every change event until a timer fires or a query runs. Without this query, a
   * recording in the background would keep each revision of its Item in memory.
   */
  async function drainChangeEvents() {
    await collection.findByIds(['']).exec();
  }

  /** Documents in ascending order of the indexed `field`. */
  async function readRange(
    field: keyof T & string,
    bounds: { $gt: string } | { $eq: string },
    limit?: number,
  ): Promise<Stored<T>[]> {
    const selector = { _deleted: false, [field]: bounds };
    const index = ['_deleted', field];
    const query = prepareTableQuery({ selector, index, sort: [{ [field]: 'asc' }], limit });
    return (await storageInstance.query(query)).documents;
  }

  async function countDocuments(isDeleted: boolean) {
    const query = prepareTableQuery({
      selector: { _deleted: isDeleted },
      index: ['_deleted', 'id'],
    });
    return (await storageInstance.count(query)).count;
  }

  return {
    async readOne(id: string): Promise<Stored<T> | undefined> {
      return (await storageInstance.findDocumentsById([id], false))[0];
    },

    async readMany(ids: string[]): Promise<Map<string, Stored<T>>> {
      const documents = await storageInstance.findDocumentsById(ids, false);
      return new Map(documents.map((document) => [document.id, document]));
    },

    readRange,

    async forEachBatch(batchSize: number, visit: (batch: Stored<T>[]) => Promise<void> | void) {
      let lastId: string | undefined = '';
      while (lastId !== undefined) {
        const batch = await readRange('id', { $gt: lastId }, batchSize);
        await visit(batch);
        lastId = batch[batchSize - 1]?.id;
      }
    },

    /** Commits all `writes` in one transaction. */
    async commitWrites(writes: Write<T>[]): Promise<void> {
      if (writes.length === 0) return;
      if (++writeCount % WRITES_PER_DRAIN === 0) await drainChangeEvents();
      const { error } = await storageInstance
        .bulkWrite(writes.map(toWriteRow), database.token)
        .catch(rethrowWriteError);
      if (error[0]) throw rxStorageWriteErrorToRxError(error[0]);
    },

    watchWrites(listener: (id: string, document: T | null, isLocal: boolean) => void) {
      const subscription = collection.eventBulks$.subscribe(({ events, context }) => {
        for (const { documentId, documentData, operation } of events) {
          const document = operation === 'DELETE' ? null : stripMetadata(documentData as Stored<T>);
          listener(documentId, document, context === database.token);
        }
      });
      return () => subscription.unsubscribe();
    },

    countLiveDocuments: () => countDocuments(false),

    async purgeTombstones(minimumCount: number): Promise<void> {
      if ((await countDocuments(true)) >= minimumCount) await storageInstance.cleanup(0);
    },
  };
}
