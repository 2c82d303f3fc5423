import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { ITEM_COLORS, pickItemColor } from '../../core/items/colors';
import type { Item } from '../../core/items/model';
import { getSortKey } from '../../store/itemDocument';
import { ITEM_BATCH_SIZE, type ItemStore } from '../../store/itemStore';

/** More rows than a screen shows. */
const FIRST_PAGE_SIZE = 20;

export interface ItemsState {
  /** Saved Items, newest first. */
  items: readonly Item[];
  /** False while `items` holds only the newest ones. */
  isComplete: boolean;
}

const isSaved = (item: Item) => item.status === 'saved';

function insertSorted(items: Item[], item: Item): void {
  const sortKey = getSortKey(item);
  const index = items.findIndex((other) => getSortKey(other) > sortKey);
  items.splice(index === -1 ? items.length : index, 0, item);
}

/** The in-memory list of saved Items. It resolves after one page, whatever the library's size. */
export async function createItemList(itemStore: ItemStore) {
  const state = createStore<ItemsState>(() => ({ items: [], isComplete: false }));
  const loadQueue = pLimit(1);
  /** Items that a change event has reported, which a page read earlier must not overwrite. */
  const changedIds = new Set<string>();
  let lastReadItem: Item | undefined;

  itemStore.watchChanges((itemId, item) => {
    if (item && !isSaved(item)) return;
    changedIds.add(itemId);
    const items = state.getState().items.filter(({ id }) => id !== itemId);
    if (item) insertSorted(items, item);
    state.setState({ items });
  });

  function appendItems(readItems: Item[], isComplete: boolean) {
    const listedItems = state.getState().items;
    const items = [...listedItems, ...readItems.filter(isSaved)].filter(
      ({ id }) => !changedIds.has(id),
    );
    for (const item of listedItems) {
      if (changedIds.has(item.id)) insertSorted(items, item);
    }
    lastReadItem = readItems.at(-1);
    state.setState({ items, isComplete });
  }

  /** Reads in batches, and updates `state` once so that screens render once. */
  async function loadRemainingItems() {
    const readItems: Item[] = [];
    let batch: Item[];
    do {
      batch = await itemStore.listItems(ITEM_BATCH_SIZE, readItems.at(-1) ?? lastReadItem);
      readItems.push(...batch);
    } while (batch.length === ITEM_BATCH_SIZE);
    appendItems(readItems, true);
  }

  /** Completes `state` if necessary, and resolves with every saved Item, newest first. */
  function listAllItems(): Promise<readonly Item[]> {
    return loadQueue(async () => {
      if (!state.getState().isComplete) await loadRemainingItems();
      return state.getState().items;
    });
  }

  /** Returns a function that gives each new Item a color unlike those of the Items before it. */
  function createColorPicker(): () => string {
    const newestItems = state.getState().items.slice(0, ITEM_COLORS.length - 1);
    let recentColors = newestItems.map((item) => item.color);
    return () => {
      const color = pickItemColor(recentColors);
      recentColors = [color, ...recentColors].slice(0, ITEM_COLORS.length - 1);
      return color;
    };
  }

  const firstPage = await itemStore.listItems(FIRST_PAGE_SIZE);
  appendItems(firstPage, firstPage.length < FIRST_PAGE_SIZE);
  return { state, listAllItems, createColorPicker };
}

export type ItemList = Awaited<ReturnType<typeof createItemList>>;
