import type { Item } from '../items/model';
import type { ShapeVertex } from './scene';
import { doBoundsIntersect, getBoundsSizePx, getViewBounds, type Viewport } from './viewport';

/** Up to this size on screen, an Item's stored preview looks the same as its vertices. */
const MAX_PREVIEW_SIZE_PX = 128;
/** Bounds the memory that one map can take. */
const MAX_DETAILED_VERTEX_COUNT = 250_000;

export function getPreviewVertices({ preview }: Item): ShapeVertex[] {
  return preview.flatMap((positions, part) =>
    positions.map(({ lat, lon }) => ({ lat, lon, part })),
  );
}

function needsDetail({ bounds }: Item, viewport: Viewport): boolean {
  if (!bounds || !doBoundsIntersect(bounds, getViewBounds(viewport))) return false;
  return getBoundsSizePx(bounds, viewport.zoom) > MAX_PREVIEW_SIZE_PX;
}

/** The Items whose vertices are worth loading to draw `viewport`. */
export function selectDetailedItemIds(items: readonly Item[], viewport: Viewport): string[] {
  const itemIds: string[] = [];
  let vertexCount = 0;
  for (const item of items.filter((each) => needsDetail(each, viewport))) {
    vertexCount += item.vertexCount;
    if (vertexCount > MAX_DETAILED_VERTEX_COUNT) break;
    itemIds.push(item.id);
  }
  return itemIds;
}
