import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { ITEM_COLORS, pickItemColor } from '../../core/items/colors';
import type { Item } from '../../core/items/model';
import { compareNewestFirst } from '../../store/itemDocument';
import { ITEM_BATCH_SIZE, type ItemStore } from '../../store/itemStore';

/** More rows than a screen shows. */
const FIRST_PAGE_SIZE = 20;

interface ItemsState {
  /** Saved Items, newest first. */
  items: readonly Item[];
  /** False while `items` holds only the newest ones. */
  isComplete: boolean;
}

const isSaved = (item: Item) => item.status === 'saved';

/** The in-memory list of saved Items. It resolves after one page, whatever the library's size. */
export async function createItemList(itemStore: ItemStore) {
  const state = createStore<ItemsState>(() => ({ items: [], isComplete: false }));
  const loadQueue = pLimit(1);
  /** Null marks a deleted Item, which a page that was read earlier must not bring back. */
  const itemsById = new Map<string, Item | null>();
  let isPublishScheduled = false;

  function publishItems(isComplete = state.getState().isComplete) {
    isPublishScheduled = false;
    const items = [...itemsById.values()].filter((item) => item !== null).sort(compareNewestFirst);
    state.setState({ items, isComplete });
  }

  itemStore.watchChanges((itemId, item) => {
    if (item && !isSaved(item)) return;
    itemsById.set(itemId, item);
    // One update for all the Items of a commit, still before the commit's promise resolves.
    if (!isPublishScheduled) void Promise.resolve().then(() => publishItems());
    isPublishScheduled = true;
  });

  function addReadItems(readItems: Item[], isComplete: boolean) {
    for (const item of readItems) {
      if (isSaved(item) && !itemsById.has(item.id)) itemsById.set(item.id, item);
    }
    publishItems(isComplete);
  }

  const firstPage = await itemStore.listItems(FIRST_PAGE_SIZE);
  addReadItems(firstPage, firstPage.length < FIRST_PAGE_SIZE);

  /** Reads in batches, and updates `state` once so that screens render once. */
  async function loadRemainingItems() {
    const readItems: Item[] = [];
    let batch: Item[];
    do {
      batch = await itemStore.listItems(ITEM_BATCH_SIZE, readItems.at(-1) ?? firstPage.at(-1));
      readItems.push(...batch);
    } while (batch.length === ITEM_BATCH_SIZE);
    addReadItems(readItems, true);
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

  return { state, listAllItems, createColorPicker };
}

export type ItemList = Awaited<ReturnType<typeof createItemList>>;
