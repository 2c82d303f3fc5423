import type { Item, ItemKind, LoadedItem } from '../../core/items/model';
import { findNextName, getCopyName } from '../../core/items/names';
import type { ItemStore } from '../../store/itemStore';
import type { PhotoFiles } from '../photos/photoFiles';
import { createItemChanges, requireItem } from './itemChanges';
import { createItemCreation } from './itemCreation';
import type { ItemList } from './itemList';

interface Dependencies {
  itemStore: ItemStore;
  itemList: ItemList;
  photoFiles: PhotoFiles;
}

export function createItemsService(dependencies: Dependencies) {
  const { itemStore, itemList } = dependencies;
  const changes = createItemChanges(dependencies);
  const creation = createItemCreation({ ...dependencies, deleteItems: changes.deleteItems });

  /** In the order of `itemIds`, without the Items that no longer exist. */
  async function loadItems(itemIds: readonly string[]): Promise<LoadedItem[]> {
    const loadedItems: LoadedItem[] = [];
    for (const itemId of itemIds) {
      const loadedItem = await itemStore.loadItem(itemId);
      if (loadedItem) loadedItems.push(loadedItem);
    }
    return loadedItems;
  }

  async function duplicateItem(itemId: string): Promise<Item> {
    const { item, vertices } = requireItem(await itemStore.loadItem(itemId));
    const { kind, notes, deedAreaM2, photos } = item;
    const name = getCopyName(item.name);
    return creation.createItem({ kind, name, notes, deedAreaM2, photos, vertices });
  }

  async function getNextName(kind: ItemKind): Promise<string> {
    const items = [...(await itemList.listAllItems()), ...(await itemStore.findUnfinishedItems())];
    const usedNames = items.map((item) => item.name);
    return findNextName(kind, usedNames);
  }

  return {
    ...changes,
    ...creation,
    state: itemList.state,
    listAllItems: itemList.listAllItems,
    getItem: itemStore.getItem,
    loadItem: itemStore.loadItem,
    /** Reports Items of every status, from every tab; null after a deletion. */
    watchChanges: itemStore.watchChanges,
    deleteItem: (itemId: string) => changes.deleteItems([itemId]),
    loadItems,
    duplicateItem,
    getNextName,
  };
}

export type ItemsService = ReturnType<typeof createItemsService>;
