import * as z from 'zod/mini';
import type { Item } from '../core/items/model';
import { itemSchema } from '../core/items/schemas';
import type { CollectionDefinition } from './collectionDefinition';
import { vertexLayoutSchema, type VertexLayout } from './vertexChunks';

/** The only commit point: chunks and photo files count once this document refers to them. */
export interface ItemDocument {
  id: string;
  status: string;
  sortKey: string;
  item: Item;
  layout: VertexLayout;
}

export const ITEMS: CollectionDefinition<ItemDocument> = {
  name: 'items',
  schema: z.object({
    id: z.string(),
    status: z.string(),
    sortKey: z.string(),
    item: itemSchema,
    layout: vertexLayoutSchema,
  }),
  indexes: ['status', 'sortKey'],
};

/** The largest time of a Date. Subtracting any time of years 0 to 9999 leaves 16 digits. */
const MAX_TIME_MS = 8.64e15;

/** Unique, and ascending from the newest Item: RxDB reads an index in ascending order only. */
export function getSortKey(item: Item): string {
  return `${MAX_TIME_MS - Date.parse(item.createdAt)}:${item.id}`;
}

/** The order of `getSortKey`, without the cost of building the keys. */
export function compareNewestFirst(a: Item, b: Item): number {
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

export function createItemDocument(item: Item, layout: VertexLayout): ItemDocument {
  return { id: item.id, status: item.status, sortKey: getSortKey(item), item, layout };
}
