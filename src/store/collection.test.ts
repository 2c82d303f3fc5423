import * as z from 'zod/mini';
import { openTestServices } from '../../test/storage/openTestServices';

const COUNTERS = { name: 'counters', schema: z.object({ id: z.string(), value: z.number() }) };

async function openCounters(counterCount = 0) {
  const app = await openTestServices();
  const counters = await app.store.openCollection(COUNTERS);
  for (let value = 0; value < counterCount; value++) {
    await counters.putDocument({ id: `counter-${String(value).padStart(3, '0')}`, value });
  }
  return { ...app, counters };
}

test('concurrent updates are applied one after another', async () => {
  const { counters } = await openCounters();
  const incrementCounter = () =>
    counters.updateDocument('a', (counter) => ({ id: 'a', value: (counter?.value ?? 0) + 1 }));
  await Promise.all(Array.from({ length: 20 }, incrementCounter));
  expect(await counters.getDocument('a')).toEqual({ id: 'a', value: 20 });
});

test('a removed id can be used again', async () => {
  const { counters } = await openCounters();
  await counters.putDocument({ id: 'a', value: 1 });
  await counters.removeDocument('a');
  await counters.putDocument({ id: 'a', value: 2 });
  expect(await counters.listDocuments()).toEqual([{ id: 'a', value: 2 }]);
});

test('watchChanges reports puts and removals', async () => {
  const { counters } = await openCounters();
  const listener = jest.fn();
  counters.watchChanges(listener);
  await counters.putDocument({ id: 'a', value: 1 });
  await counters.removeDocument('a');
  expect(listener.mock.calls).toEqual([
    ['a', { id: 'a', value: 1 }],
    ['a', null],
  ]);
});

test('the sweep purges accumulated tombstones and keeps live documents', async () => {
  const { counters, store, adapters } = await openCounters(501);
  for (const { id } of (await counters.listDocuments()).slice(1)) await counters.removeDocument(id);
  await store.sweepDatabase();
  const storedIds = adapters.storage.database.prepare('SELECT id FROM "counters-0"').pluck().all();
  expect(storedIds).toEqual(['counter-000']);
});

test('a migration converts every document and skips removed ones', async () => {
  const { counters, adapters } = await openCounters(25);
  await counters.removeDocument('counter-003');
  const expected = (await counters.listDocuments()).map(({ id, value }) => ({
    id,
    text: `${value}.0`,
  }));

  const { store } = await openTestServices(adapters);
  const migrated = await store.openCollection({
    name: 'counters',
    schema: z.object({ id: z.string(), text: z.string() }),
    migrations: [({ id, value }) => ({ id, text: value.toFixed(1) })],
  });
  expect(await migrated.listDocuments()).toEqual(expected);
});

test('a collection that a newer release has migrated is refused', async () => {
  const { adapters } = await openCounters(1);
  const newerApp = await openTestServices(adapters);
  await newerApp.store.openCollection({ ...COUNTERS, migrations: [(counter) => counter] });
  const olderApp = await openTestServices(adapters);
  await expect(olderApp.store.openCollection(COUNTERS)).rejects.toThrow('newer version');
});
