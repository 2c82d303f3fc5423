import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import type { Storage } from '../../src/ports/storage';

/** A new, empty database. Opening the same Storage again finds its documents, as a relaunch does. */
export function createMemoryStorage(): Storage {
  return {
    rxStorage: getRxStorageMemory(),
    databaseName: `memory-${crypto.randomUUID()}`,
    isMultiInstance: false,
  };
}
