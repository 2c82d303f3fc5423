import { clampToBounds } from '../geo/bounds';
import { getDistanceM } from '../geo/distance';
import type { Position } from '../geo/position';
import type { Item, ItemKind } from './model';

export type KindFilter = ItemKind | 'all';
export type SortOrder = 'newest' | 'nearest' | 'name' | 'size';

const searchKeys = new WeakMap<Item, string>();

/** Ignores case and accents, so that "foret" finds "Forêt". */
function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

function getSearchKey(item: Item): string {
  let searchKey = searchKeys.get(item);
  if (searchKey === undefined) {
    searchKey = toSearchKey(item.name);
    searchKeys.set(item, searchKey);
  }
  return searchKey;
}

/** Keeps the Items of `kind` whose name contains every word of `searchText`. */
export function filterItems(items: readonly Item[], kind: KindFilter, searchText: string) {
  let matches = kind === 'all' ? items : items.filter((item) => item.kind === kind);
  for (const word of toSearchKey(searchText).match(/\S+/g) ?? []) {
    matches = matches.filter((item) => getSearchKey(item).includes(word));
  }
  return matches;
}

/** The distance to the Item's bounding box, which is 0 inside it. */
export function getItemDistanceM({ bounds }: Item, origin: Position): number {
  return bounds ? getDistanceM(origin, clampToBounds(origin, bounds)) : Infinity;
}

function sortByKey<Key>(items: readonly Item[], getKey: (item: Item) => Key): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** Pads numbers so that "Area 2" precedes "Area 10". Intl.Collator is slow per call on Hermes. */
function getNameSortKey(item: Item): string {
  return getSearchKey(item).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

/** `newestFirst` is returned unchanged for `nearest` while `origin` is unknown. */
export function sortItems(
  newestFirst: readonly Item[],
  order: SortOrder,
  origin: Position | null,
): readonly Item[] {
  switch (order) {
    case 'newest':
      return newestFirst;
    case 'nearest':
      return origin
        ? sortByKey(newestFirst, (item) => getItemDistanceM(item, origin))
        : newestFirst;
    case 'name':
      return sortByKey(newestFirst, getNameSortKey);
    case 'size':
      return [...newestFirst].sort(
        (a, b) => (b.areaM2 ?? -1) - (a.areaM2 ?? -1) || b.lengthM - a.lengthM,
      );
  }
}
