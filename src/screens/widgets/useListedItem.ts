import { useStore } from 'zustand';
import type { Item } from '../../core/items/model';
import { useServices } from '../servicesContext';

/** A saved Item's totals and preview, which are at hand before any of its vertices is read. */
export function useListedItem(itemId: string): Item | undefined {
  return useStore(useServices().items.state, ({ items }) => items.find(({ id }) => id === itemId));
}
