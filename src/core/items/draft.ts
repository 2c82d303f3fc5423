import type { Item, Vertex } from './model';

/** The fields that change without touching the vertices. */
export type ItemDetails = Pick<Item, 'name' | 'notes' | 'color' | 'deedAreaM2'>;

/** Replaces an Item's vertices, and each other field that is present. */
export interface ItemEdit extends Partial<ItemDetails & Pick<Item, 'kind'>> {
  vertices: readonly Vertex[];
  photos?: Readonly<Item['photos']>;
}

/** An Item that has not been stored yet. */
export interface ItemDraft extends ItemEdit {
  kind: Item['kind'];
  name: string;
}
