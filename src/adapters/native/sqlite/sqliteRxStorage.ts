import pLimit from 'p-limit';
import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  INDEX_MAX,
  now,
  RXDB_VERSION,
} from 'rxdb';
import type {
  BulkWriteRow,
  EventBulk,
  PreparedQuery,
  RxDocumentData,
  RxStorage,
  RxStorageChangeEvent,
  RxStorageDefaultCheckpoint as Checkpoint,
  RxStorageInstance,
  RxStorageInstanceCreationParams,
} from 'rxdb';
import { Subject } from 'rxjs';
import { openDocumentTable, type SqliteConnection } from './documentTable';

/**
 * FULL makes a commit survive power loss. secure_delete overwrites deleted coordinates, which a
 * WAL file, unlike a truncated journal, would keep.
 */
const PRAGMAS =
  'PRAGMA journal_mode = TRUNCATE; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON';

async function createInstance<T>(
  connection: SqliteConnection,
  { databaseName, collectionName, schema }: RxStorageInstanceCreationParams<T, unknown>,
): Promise<RxStorageInstance<T, unknown, unknown, Checkpoint>> {
  const primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey) as Extract<keyof T, string>;
  const table = await openDocumentTable<T>(connection, {
    name: `${collectionName}-${schema.version}`,
    primaryKey,
    indexes: (schema.indexes ?? []).map((index) => [index].flat()),
  });
  const changes = new Subject<EventBulk<RxStorageChangeEvent<T>, Checkpoint>>();
  // A conflict check with its write, and even one SELECT, take several native calls.
  const queue = pLimit(1);

  const getId = (document: RxDocumentData<T>) => document[primaryKey] as string;
  const getCheckpoint = (document: RxDocumentData<T>) => ({
    id: getId(document),
    lwt: document._meta.lwt,
  });

  async function writeRows(rows: BulkWriteRow<T>[], context: string) {
    const stored = await table.selectByIds(rows.map((row) => getId(row.document)));
    const storedById = new Map(stored.map((document) => [getId(document), document]));
    const { bulkInsertDocs, bulkUpdateDocs, newestRow, eventBulk, errors } =
      categorizeBulkWriteRows<T>(instance, primaryKey, storedById, rows, context);
    if (newestRow) {
      const acceptedRows = [...bulkInsertDocs, ...bulkUpdateDocs];
      await table.replaceDocuments(acceptedRows.map((row) => row.document));
      changes.next({ ...eventBulk, checkpoint: getCheckpoint(newestRow.document) });
    }
    return { error: errors };
  }

  async function findDocuments({ query, queryPlan }: PreparedQuery<T>) {
    const endIndex = query.limit === undefined ? undefined : query.skip + query.limit;
    if (queryPlan.selectorSatisfiedByIndex && queryPlan.sortSatisfiedByIndex) {
      return (await table.selectRange(queryPlan, endIndex)).slice(query.skip);
    }
    return (await table.selectRange(queryPlan))
      .filter(getQueryMatcher(schema, query))
      .sort(getSortComparator(schema, query))
      .slice(query.skip, endIndex);
  }

  const instance: RxStorageInstance<T, unknown, unknown, Checkpoint> = {
    databaseName,
    collectionName,
    schema,
    internals: {},
    options: {},
    bulkWrite: (rows, context) => queue(writeRows, rows, context),
    query: async (preparedQuery) => ({ documents: await queue(findDocuments, preparedQuery) }),
    changeStream: () => changes.asObservable(),
    getAttachmentData: () => Promise.reject(new Error('SQLite storage has no attachments')),

    async findDocumentsById(ids, withDeleted) {
      const documents = await queue(() => table.selectByIds(ids));
      return documents.filter((document) => withDeleted || !document._deleted);
    },

    async count(preparedQuery) {
      return preparedQuery.queryPlan.selectorSatisfiedByIndex
        ? { mode: 'fast', count: await table.countRange(preparedQuery.queryPlan) }
        : { mode: 'slow', count: (await queue(findDocuments, preparedQuery)).length };
    },

    /** Schema migrations page through a collection with this method. */
    async getChangedDocumentsSince(limit, checkpoint = { lwt: 0, id: '' }) {
      const range = {
        index: ['_meta.lwt', primaryKey],
        startKeys: [checkpoint.lwt, checkpoint.id],
        endKeys: [INDEX_MAX, INDEX_MAX],
        inclusiveStart: false,
        inclusiveEnd: true,
      };
      const documents = await table.selectRange(range, limit);
      const lastDocument = documents.at(-1);
      return { documents, checkpoint: lastDocument ? getCheckpoint(lastDocument) : checkpoint };
    },

    async cleanup(minimumAgeMs) {
      await table.deleteTombstones(now() - minimumAgeMs);
      return true;
    },

    close: () => queue(() => changes.complete()),

    async remove() {
      await instance.close();
      await table.dropTable();
    },
  };
  return instance;
}

/**
 * An RxStorage on one SQLite connection, which stays open for the life of the process. RxDB's own
 * free SQLite storage is a trial that throws after 500 operations.
 */
export function createSqliteRxStorage(
  openConnection: () => Promise<SqliteConnection>,
): RxStorage<unknown, unknown> {
  const openQueue = pLimit(1);
  let connection: SqliteConnection | undefined;

  async function getConnection() {
    if (!connection) {
      const newConnection = await openConnection();
      await newConnection.execAsync(PRAGMAS);
      connection = newConnection;
    }
    return connection;
  }

  return {
    name: 'expo-sqlite',
    rxdbVersion: RXDB_VERSION,
    createStorageInstance: async (parameters) =>
      createInstance(await openQueue(getConnection), parameters),
  };
}
