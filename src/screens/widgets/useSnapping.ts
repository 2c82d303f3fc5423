import pLimit from 'p-limit';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { findNearbyItems, getSnapRadiusM, snapToCorner } from '../../core/editing/snap';
import type { Position } from '../../core/geo/position';
import type { Item } from '../../core/items/model';
import { getPreviewVertices } from '../../core/map/itemDetail';
import type { MapPointer, MapShape } from '../../core/map/scene';
import { useServices } from '../servicesContext';

const REFERENCE_RADIUS_M = 20_000;
const MAX_REFERENCE_COUNT = 20;
const MAX_SNAP_ITEM_COUNT = 8;

function createReferenceShape(item: Item): MapShape {
  const { id, kind, color } = item;
  return { id, kind, color, vertices: getPreviewVertices(item), lineStyle: 'thin' };
}

interface SnappingOptions {
  /** Where the user is drawing; the saved Items around it become `referenceShapes`. */
  near: Position | null;
  /** The Item under edit, whose saved corners are out of date. */
  excludedItemId?: string;
}

/** Snaps map presses to the corners of saved Items, so that neighbours share exact boundaries. */
export function useSnapping({ near, excludedItemId }: SnappingOptions) {
  const { items } = useServices();
  const savedItems = useStore(items.state, (state) => state.items);
  const [enqueue] = useState(() => pLimit(1));
  // A changed Item is a new object, so its entry cannot go stale.
  const [cornerCache] = useState(() => new WeakMap<Item, readonly Position[]>());

  const otherItems = useMemo(
    () => savedItems.filter((item) => item.id !== excludedItemId),
    [savedItems, excludedItemId],
  );
  const referenceShapes = useMemo(() => {
    const nearbyItems = near ? findNearbyItems(otherItems, near, REFERENCE_RADIUS_M) : otherItems;
    return nearbyItems.slice(0, MAX_REFERENCE_COUNT).map(createReferenceShape);
  }, [otherItems, near]);

  async function loadCorners(item: Item): Promise<readonly Position[]> {
    const corners = cornerCache.get(item) ?? (await items.loadItem(item.id))?.vertices ?? [];
    cornerCache.set(item, corners);
    return corners;
  }

  /** Results arrive in the order of the calls. */
  function snapPointer({ position, metersPerPixel }: MapPointer): Promise<Position> {
    return enqueue(async () => {
      const radiusM = getSnapRadiusM(metersPerPixel);
      const nearbyItems = findNearbyItems(otherItems, position, radiusM);
      const corners = await Promise.all(nearbyItems.slice(0, MAX_SNAP_ITEM_COUNT).map(loadCorners));
      return snapToCorner(position, corners.flat(), radiusM);
    });
  }

  return { snapPointer, referenceShapes };
}
