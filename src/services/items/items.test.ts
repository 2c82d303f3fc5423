import { openTestServices } from '../../../test/storage/openTestServices';
import { createDraft, createWalk } from '../../../test/storage/sampleItems';
import { ITEM_COLORS } from '../../core/items/colors';

const createDrafts = (count) =>
  Array.from({ length: count }, (_, index) => createDraft({ name: `Area ${index + 1}` }));
const getNames = (items) => items.map((item) => item.name);

async function relaunchWithItems(count) {
  const { items, adapters } = await openTestServices();
  const createdItems = await items.createItems(createDrafts(count));
  return { ...(await openTestServices(adapters)), createdItems };
}

describe('the list', () => {
  test('holds only the first page after launch', async () => {
    const { items, createdItems } = await relaunchWithItems(30);
    expect(items.state.getState()).toEqual({ items: createdItems.slice(0, 20), isComplete: false });
  });

  test('is complete after the start-up tasks', async () => {
    const { items, maintenance, createdItems } = await relaunchWithItems(130);
    await maintenance.runStartupTasks();
    expect(items.state.getState()).toEqual({ items: createdItems, isComplete: true });
  });

  test('keeps changes that are made while it loads', async () => {
    const { items, createdItems } = await relaunchWithItems(130);
    await Promise.all([
      items.listAllItems(),
      items.updateItem(createdItems[50].id, { name: 'Renamed' }),
      items.deleteItem(createdItems[60].id),
    ]);
    const expectedNames = getNames(createdItems).with(50, 'Renamed').toSpliced(60, 1);
    expect(getNames(items.state.getState().items)).toEqual(expectedNames);
  });

  test('shows a recording only once it is finished', async () => {
    const { items, unfinishedItems } = await openTestServices();
    const { id } = await unfinishedItems.createUnfinishedItem({ kind: 'path', name: 'Trail' });
    expect(items.state.getState().items).toEqual([]);
    await unfinishedItems.finishItem(id, { vertices: createWalk(3) });
    expect(getNames(items.state.getState().items)).toEqual(['Trail']);
  });
});

describe('the default name', () => {
  test('is the lowest free number, also beyond the first page', async () => {
    const { items, createdItems } = await relaunchWithItems(30);
    await items.deleteItem(createdItems[24].id);
    expect(await items.getNextName('area')).toBe('Area 25');
  });

  test('skips the name of a recording', async () => {
    const { items, unfinishedItems } = await openTestServices();
    await unfinishedItems.createUnfinishedItem({ kind: 'path', name: 'Path 1' });
    expect(await items.getNextName('path')).toBe('Path 2');
  });
});

test('consecutive Items use every color before one repeats', async () => {
  const { items } = await openTestServices();
  for (const draft of createDrafts(ITEM_COLORS.length)) await items.createItem(draft);
  const colors = new Set(items.state.getState().items.map((item) => item.color));
  expect(colors.size).toBe(ITEM_COLORS.length);
});

test('a long name is cut between characters', async () => {
  const { items } = await openTestServices();
  const item = await items.createItem(createDraft({ name: `${'a'.repeat(59)}🌲` }));
  expect(item.name).toBe('a'.repeat(59));
});

test('an Item over the vertex limit is refused', async () => {
  const { items } = await openTestServices();
  const vertices = Array(50_001).fill(createWalk(1)[0]);
  await expect(items.createItem(createDraft({ vertices }))).rejects.toThrow(
    'at most 50,000 points',
  );
});

describe('createItems saves nothing', () => {
  test('when a late draft is invalid', async () => {
    const { items } = await openTestServices();
    const drafts = [...createDrafts(30), createDraft({ name: ' ' })];
    await expect(items.createItems(drafts)).rejects.toThrow('Enter a name');
    expect(await items.listAllItems()).toEqual([]);
  });

  test('when it is cancelled after the first commit', async () => {
    const { items } = await openTestServices();
    const controller = new AbortController();
    items.watchChanges(() => controller.abort());
    await expect(
      items.createItems(createDrafts(60), { signal: controller.signal }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(await items.listAllItems()).toEqual([]);
  });
});

describe('saveEdit', () => {
  test('recalculates the totals', async () => {
    const { items } = await openTestServices();
    const [first, second] = createWalk(2);
    const { id } = await items.createItem(createDraft({ kind: 'path' }));
    const vertices = [
      { ...first, lat: 45, lon: 10 },
      { ...second, lat: 45.001, lon: 10 },
    ];
    expect((await items.saveEdit(id, { vertices })).lengthM).toBeCloseTo(111.13, 2);
  });

  test('advances updatedAt even if the clock was set back', async () => {
    const { items } = await openTestServices();
    const item = await items.createItem(createDraft());
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2020, 0, 1));
    const edited = await items.saveEdit(item.id, { vertices: createWalk(5) });
    nowSpy.mockRestore();
    expect(Date.parse(edited.updatedAt)).toBeGreaterThan(Date.parse(item.updatedAt));
  });

  test('does not bring back a deleted Item', async () => {
    const { items } = await openTestServices();
    const { id } = await items.createItem(createDraft());
    await items.deleteItem(id);
    await expect(items.saveEdit(id, { vertices: createWalk(5) })).rejects.toThrow('deleted');
  });
});
