import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import pLimit from 'p-limit';
import { addRxPlugin, createRxDatabase, getAllCollectionDocuments, type RxStorage } from 'rxdb';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { UserError } from '../core/userError';
import { createCollection, type Collection, type RunExclusive } from './collection';
import { getVersion, type CollectionDefinition, type Identified } from './collectionDefinition';
import { ITEMS } from './itemDocument';
import { createItemStore, type ItemStore } from './itemStore';
import { openTable, type Table } from './table';
import { CHUNKS } from './vertexChunks';

/** Tombstones hold only an id, and purging reads a whole IndexedDB table, so it is done rarely. */
const MIN_PURGED_TOMBSTONE_COUNT = 500;

interface StoreDependencies {
  storage: {
    rxStorage: RxStorage<unknown, unknown>;
    databaseName: string;
    isMultiInstance: boolean;
  };
  locks: { runExclusive<T>(name: string, task: () => Promise<T>): Promise<T> };
}

export interface Store {
  items: ItemStore;
  /** Call it once for each collection name. */
  openCollection<T extends Identified>(definition: CollectionDefinition<T>): Promise<Collection<T>>;
  /** Removes unreferenced vertex chunks and accumulated tombstones. */
  sweepDatabase(): Promise<void>;
  /** Waits for queued writes. RxDB allows 13 open collections in a process, so tests call this. */
  close(): Promise<void>;
}

/** RxDB's default needs `crypto.subtle`, which Hermes lacks. */
function hashText(input: string | ArrayBuffer | Blob): Promise<string> {
  if (typeof input !== 'string') throw new TypeError('hashText: input must be a string');
  return Promise.resolve(bytesToHex(sha256(utf8ToBytes(input))));
}

/** Rejects when the database cannot be opened, and leaves it untouched. It can be called again. */
export async function openStore({ storage, locks }: StoreDependencies): Promise<Store> {
  addRxPlugin(RxDBMigrationSchemaPlugin);
  const database = await createRxDatabase({
    name: storage.databaseName,
    storage: storage.rxStorage,
    multiInstance: storage.isMultiInstance,
    hashFunction: hashText,
    eventReduce: false,
    closeDuplicates: true,
  });

  const queue = pLimit(1);
  const runExclusive: RunExclusive = (task) => queue(() => locks.runExclusive('database', task));
  const tables: Pick<Table<Identified>, 'purgeTombstones'>[] = [];

  const storedCollections = await getAllCollectionDocuments(database.internalStore);

  /** RxDB would open an empty collection, and the sweep would then remove every photo. */
  function refuseNewerVersion(name: string, version: number) {
    if (storedCollections.some(({ data }) => data.name === name && data.version > version)) {
      throw new UserError('Your records were saved by a newer version of the app. Update the app.');
    }
  }

  async function addTable<T extends Identified>(definition: CollectionDefinition<T>) {
    refuseNewerVersion(definition.name, getVersion(definition));
    const table = await openTable(database, definition);
    tables.push(table);
    return table;
  }

  const [itemTable, chunkTable] = await Promise.all([addTable(ITEMS), addTable(CHUNKS)]);
  const items = createItemStore(itemTable, chunkTable, runExclusive);

  return {
    items,

    async openCollection(definition) {
      return createCollection(await addTable(definition), runExclusive);
    },

    async sweepDatabase() {
      await items.sweepChunks();
      for (const table of tables) {
        await runExclusive(() => table.purgeTombstones(MIN_PURGED_TOMBSTONE_COUNT));
      }
    },

    async close() {
      await queue(() => database.close());
    },
  };
}
