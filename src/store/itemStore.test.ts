import fc from 'fast-check';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, openTestServices } from '../../test/storage/openTestServices';
import { createDraft, createWalk } from '../../test/storage/sampleItems';
import { createStorageAdapters } from '../../test/storage/storageAdapters';

const tailUpdates = fc.array(
  fc.record({
    removeCount: fc.oneof(fc.nat(2), fc.nat(400)),
    appendCount: fc.oneof(fc.nat(3), fc.constantFrom(28, 32, 33, 256, 260), fc.nat(600)),
  }),
  { minLength: 8, maxLength: 16 },
);

test('any sequence of tail updates stores the same vertices as an array', async () => {
  const { unfinishedItems, items, countChunks } = await openTestServices();
  const property = fc.asyncProperty(tailUpdates, async (updates) => {
    const { id } = await unfinishedItems.createUnfinishedItem({ kind: 'path', name: 'Trail' });
    let expected = [];
    for (const [index, { removeCount, appendCount }] of updates.entries()) {
      const keepCount = Math.max(0, expected.length - removeCount);
      const appended = createWalk(appendCount, index);
      await unfinishedItems.updateTail(id, { keepCount, appended });
      expected = [...expected.slice(0, keepCount), ...appended];
    }
    expect(JSON.stringify((await items.loadItem(id)).vertices)).toBe(JSON.stringify(expected));
    await items.deleteItem(id);
    expect(countChunks()).toBe(0);
  });
  await fc.assert(property, { seed: 7, numRuns: 20 });
});

test('recording works while timers are frozen', async () => {
  const { unfinishedItems, items } = await openTestServices();
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
  const vertices = createWalk(100);
  const { id } = await unfinishedItems.createUnfinishedItem({ kind: 'path', name: 'Trail' });
  for (const [keepCount, vertex] of vertices.entries()) {
    await unfinishedItems.updateTail(id, { keepCount, appended: [vertex] });
  }
  const loaded = await items.loadItem(id);
  setTimeoutSpy.mockRestore();
  expect(loaded.vertices).toEqual(vertices);
});

test.each([{ lat: NaN }, { lon: 181 }, { altitudeM: Infinity }, { recordedAt: '<b> 2026' }])(
  'a vertex with %p is refused before anything is written',
  async (invalidField) => {
    const { unfinishedItems, items } = await openTestServices();
    const { id } = await unfinishedItems.createUnfinishedItem({ kind: 'path', name: 'Trail' });
    const appended = [{ ...createWalk(1)[0], ...invalidField }];
    await expect(unfinishedItems.updateTail(id, { keepCount: 0, appended })).rejects.toThrow(
      'invalid field',
    );
    expect((await items.loadItem(id)).vertices).toEqual([]);
  },
);

test('a total of NaN is refused', async () => {
  const { unfinishedItems } = await openTestServices();
  const { id } = await unfinishedItems.createUnfinishedItem({ kind: 'path', name: 'Trail' });
  const update = { keepCount: 0, appended: [], fields: { lengthM: NaN } };
  await expect(unfinishedItems.updateTail(id, update)).rejects.toThrow('lengthM');
});

describe('on a full disk', () => {
  const largeEdit = { vertices: createWalk(6000, 1) };

  async function failToSaveEdit() {
    const app = await openTestServices();
    const { database } = app.adapters.storage;
    const item = await app.items.createItem(createDraft({ vertices: createWalk(300) }));
    // Room for the first batch of chunks, but not for the second.
    database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true }) + 160}`);
    await expect(app.items.saveEdit(item.id, largeEdit)).rejects.toThrow('Storage is full');
    return { ...app, item, freeSpace: () => database.pragma('max_page_count = 100000') };
  }

  test('the saved Item is unchanged after a relaunch', async () => {
    const { adapters, item } = await failToSaveEdit();
    const { items } = await openTestServices(adapters);
    expect(await items.loadItem(item.id)).toEqual({ item, vertices: createWalk(300) });
  });

  test('the edit succeeds once there is space', async () => {
    const { items, item, freeSpace } = await failToSaveEdit();
    freeSpace();
    await items.saveEdit(item.id, largeEdit);
    expect((await items.loadItem(item.id)).vertices).toHaveLength(6000);
  });

  test('the sweep frees the chunks of the failed edit', async () => {
    const { maintenance, countChunks } = await failToSaveEdit();
    expect(countChunks()).toBeGreaterThan(2);
    await maintenance.runStartupTasks();
    expect(countChunks()).toBe(2);
  });
});

test('a database that cannot be opened is reported and left untouched', async () => {
  const directory = createTemporaryDirectory();
  const databasePath = path.join(directory, 'database.db');
  const content = 'damaged '.repeat(1000);
  writeFileSync(databasePath, content);
  await expect(openTestServices(createStorageAdapters(directory))).rejects.toMatchObject({
    message: 'file is not a database',
  });
  expect(readFileSync(databasePath, 'utf8')).toBe(content);
});

test('the database and its journal keep nothing of a deleted Item but ids', async () => {
  const directory = createTemporaryDirectory();
  const { items } = await openTestServices(createStorageAdapters(directory));
  const vertices = createWalk(300);
  function findTraces() {
    const content = readdirSync(directory)
      .map((name) => readFileSync(path.join(directory, name), 'latin1'))
      .join();
    return ['Deer stand', String(vertices[7].lat)].filter((trace) => content.includes(trace));
  }
  const item = await items.createItem(createDraft({ name: 'Deer stand', vertices }));
  expect(findTraces()).toHaveLength(2);
  await items.deleteItem(item.id);
  expect(findTraces()).toEqual([]);
});

test('a missing chunk is an error, not a shorter Item', async () => {
  const { items, adapters } = await openTestServices();
  const item = await items.createItem(createDraft({ vertices: createWalk(600) }));
  adapters.storage.database.exec(`DELETE FROM "chunks-0" WHERE id LIKE '%:1'`);
  await expect(items.loadItem(item.id)).rejects.toThrow('is missing');
});
