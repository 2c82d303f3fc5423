import { openDatabaseAsync } from 'expo-sqlite';
import type { Storage } from '../../ports/storage';
import { createSqliteRxStorage } from './sqlite/sqliteRxStorage';

const DATABASE_NAME = 'gps-area-mapping';

export function createNativeStorage(): Storage {
  return {
    rxStorage: createSqliteRxStorage(() => openDatabaseAsync(`${DATABASE_NAME}.db`)),
    databaseName: DATABASE_NAME,
    isMultiInstance: false,
  };
}
