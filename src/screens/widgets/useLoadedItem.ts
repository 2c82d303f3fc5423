import { useEffect, useState } from 'react';
import type { LoadedItem } from '../../core/items/model';
import { useServices } from '../servicesContext';

export type LoadedItemState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'failed'; error: unknown }
  | ({ status: 'ready' } & LoadedItem);

/** Loads an Item with its vertices, and again after each saved change to it. */
export function useLoadedItem(itemId: string): LoadedItemState {
  const { items } = useServices();
  const [result, setResult] = useState<{ itemId: string; state: LoadedItemState }>();

  useEffect(() => {
    let latestRequestId = 0;
    let loadedUpdatedAt: string | undefined;

    async function loadState(): Promise<LoadedItemState> {
      try {
        const loadedItem = await items.loadItem(itemId);
        loadedUpdatedAt = loadedItem?.item.updatedAt;
        return loadedItem ? { status: 'ready', ...loadedItem } : { status: 'missing' };
      } catch (error) {
        return { status: 'failed', error };
      }
    }

    async function refreshState() {
      const requestId = ++latestRequestId;
      const state = await loadState();
      if (requestId === latestRequestId) setResult({ itemId, state });
    }

    void refreshState();
    const unsubscribe = items.watchChanges((changedId, item) => {
      if (changedId !== itemId) return;
      const isEdited = item?.status === 'saved' && item.updatedAt !== loadedUpdatedAt;
      if (!item || isEdited) void refreshState();
    });
    return () => {
      latestRequestId++;
      unsubscribe();
    };
  }, [items, itemId]);

  return result?.itemId === itemId ? result.state : { status: 'loading' };
}
