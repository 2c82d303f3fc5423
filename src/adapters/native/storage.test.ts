import Database from 'better-sqlite3';
import { openDatabaseAsync } from 'expo-sqlite';
import * as z from 'zod/mini';
import { createSqliteConnection } from '../../../test/storage/sqliteStorage';
import { openStore } from '../../store/openStore';
import { createInProcessLocks } from './locks';
import { createNativeStorage } from './storage';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function createAdapters() {
  const database = new Database(':memory:');
  const connection = createSqliteConnection(database);
  openDatabaseAsync.mockReset().mockResolvedValue(connection);
  return { storage: createNativeStorage(), locks: createInProcessLocks(), database, connection };
}

test('all collections share one connection', async () => {
  const store = await openStore(createAdapters());
  await store.openCollection({ name: 'notes', schema: z.object({ id: z.string() }) });
  await store.close();
  expect(openDatabaseAsync.mock.calls).toEqual([['gps-area-mapping.db']]);
});

test('opening can be retried after a failure', async () => {
  const adapters = createAdapters();
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  await expect(openStore(adapters)).rejects.toThrow('unable to open');
  const store = await openStore(adapters);
  expect(await store.items.listItems(1)).toEqual([]);
  await store.close();
});

test('the first page of Items is read from an index without sorting', async () => {
  const adapters = createAdapters();
  const store = await openStore(adapters);
  const getAllAsync = jest.spyOn(adapters.connection, 'getAllAsync');
  await store.items.listItems(20);
  await store.close();

  const [sql, parameters] = getAllAsync.mock.calls[0];
  const plan = adapters.database.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(parameters);
  expect(plan.map((step) => step.detail)).toEqual([expect.stringMatching(/^SEARCH .*sortKey/)]);
  expect(parameters.at(-1)).toBe(20);
});
