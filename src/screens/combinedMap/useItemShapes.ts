import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Item, LoadedItem } from '../../core/items/model';
import { getPreviewVertices, selectDetailedItemIds } from '../../core/map/itemDetail';
import type { MapShape } from '../../core/map/scene';
import type { Viewport } from '../../core/map/viewport';
import { useServices } from '../servicesContext';
import { showError } from '../widgets/showError';

/** Reads the Items in `itemIds` that it does not hold yet, and then releases all others. */
function useLoadedItems(itemIds: readonly string[]): LoadedItem[] {
  const { items } = useServices();
  const [loadedItems, setLoadedItems] = useState<LoadedItem[]>([]);

  const loadMissingItems = useEffectEvent(async () => {
    const keptItems = loadedItems.filter(({ item }) => itemIds.includes(item.id));
    const missingIds = itemIds.filter((id) => !keptItems.some(({ item }) => item.id === id));
    if (missingIds.length === 0) return loadedItems;
    return [...keptItems, ...(await items.loadItems(missingIds))];
  });

  const itemIdsKey = itemIds.join();
  useEffect(() => {
    let isCurrent = true;
    loadMissingItems().then((result) => isCurrent && setLoadedItems(result), showError);
    return () => {
      isCurrent = false;
    };
  }, [itemIdsKey]);

  return loadedItems;
}

/** Draws each Item from its stored preview until it is large enough on screen to need more. */
export function useItemShapes(items: readonly Item[], viewport: Viewport | undefined): MapShape[] {
  const loadedItems = useLoadedItems(viewport ? selectDetailedItemIds(items, viewport) : []);
  const previewShapes = useMemo(
    () =>
      items.map((item): MapShape => {
        const { id, kind, color } = item;
        return { id, kind, color, vertices: getPreviewVertices(item) };
      }),
    [items],
  );

  return useMemo(() => {
    const verticesById = new Map(loadedItems.map(({ item, vertices }) => [item.id, vertices]));
    return previewShapes.map((shape) => ({
      ...shape,
      vertices: verticesById.get(shape.id) ?? shape.vertices,
    }));
  }, [previewShapes, loadedItems]);
}
