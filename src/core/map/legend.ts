import type { Item, ItemKind } from '../items/model';

export interface LegendEntry {
  item: Item;
  /** The Item's size as a fraction of the largest of its kind. */
  relativeSize: number;
}

export interface LegendTotals {
  /** Null when there is no area. Overlapping areas each count in full. */
  areaM2: number | null;
  /** Margins add up in full, because the errors of two walks need not be independent. */
  areaMarginM2: number | null;
  /** Of the paths only; null when there is none. */
  lengthM: number | null;
}

function getSize(item: Item): number {
  return item.areaM2 ?? item.lengthM;
}

function sumKnownValues(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length > 0 ? knownValues.reduce((sum, value) => sum + value) : null;
}

/** The Items of one kind, largest first. */
export function listLegendEntries(items: readonly Item[], kind: ItemKind): LegendEntry[] {
  const kindItems = items
    .filter((item) => item.kind === kind)
    .sort((a, b) => getSize(b) - getSize(a));
  const maxSize = kindItems[0] ? getSize(kindItems[0]) : 0;
  return kindItems.map((item) => ({ item, relativeSize: maxSize && getSize(item) / maxSize }));
}

export function sumLegendTotals(items: readonly Item[]): LegendTotals {
  return {
    areaM2: sumKnownValues(items.map((item) => item.areaM2)),
    areaMarginM2: sumKnownValues(items.map((item) => item.areaMarginM2)),
    lengthM: sumKnownValues(items.map((item) => (item.kind === 'path' ? item.lengthM : null))),
  };
}
