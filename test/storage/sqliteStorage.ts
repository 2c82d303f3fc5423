import Database from 'better-sqlite3';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { SqliteConnection } from '../../src/adapters/native/sqlite/documentTable';
import { createSqliteRxStorage } from '../../src/adapters/native/sqlite/sqliteRxStorage';
import type { Storage } from '../../src/ports/storage';

/** expo-sqlite's asynchronous API on real SQLite. Like a native call, each one yields first. */
export function createSqliteConnection(database: Database.Database): SqliteConnection {
  return {
    async execAsync(sql) {
      await yieldToEventLoop();
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      await yieldToEventLoop();
      return database.prepare(sql).run(parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: unknown[]) {
      await yieldToEventLoop();
      return database.prepare(sql).all(parameters) as Row[];
    },
  };
}

/** The phone's storage on an SQLite file, or in memory by default. */
export function createSqliteStorage(path = ':memory:') {
  const database = new Database(path);
  const connection = createSqliteConnection(database);
  const storage: Storage = {
    rxStorage: createSqliteRxStorage(() => Promise.resolve(connection)),
    databaseName: `sqlite-${crypto.randomUUID()}`,
    isMultiInstance: false,
  };
  return { ...storage, database, connection };
}
