import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import type { Storage } from '../../ports/storage';

export function createWebStorage(): Storage {
  // Exempts the origin's data from eviction. Not awaited, because Firefox prompts the user.
  void navigator.storage.persist();
  return {
    // Chromium's default durability acknowledges a transaction before it reaches the disk.
    rxStorage: getRxStorageDexie({ chromeTransactionDurability: 'strict' }),
    databaseName: 'gps-area-mapping',
    isMultiInstance: true,
  };
}
