import { runSteps, runStepsAsync, type Steps } from '../steps';
import { formatNumber } from '../units/formatNumber';
import { UserError } from '../userError';
import type { ItemDetails, ItemDraft, ItemEdit } from './draft';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_VERTEX_COUNT } from './model';
import type { GeometrySummary, Item } from './model';
import { truncateText } from './names';
import { assertPhotoCount, detachOrphanedPhotos } from './photos';
import { summarizeGeometryInSteps } from './summarize';

/** An Item without the fields that are derived from its vertices. */
export type ItemFields = Omit<Item, keyof GeometrySummary>;

/** The current time, but always later than `item.updatedAt`, even if the clock was set back. */
export function getNextUpdatedAt(item: Pick<Item, 'updatedAt'>): string {
  return new Date(Math.max(Date.now(), Date.parse(item.updatedAt) + 1)).toISOString();
}

export function applyDetails<T extends ItemDetails>(item: T, change: Partial<ItemDetails>): T {
  const name = truncateText((change.name ?? item.name).trim(), MAX_NAME_LENGTH);
  if (name === '') throw new UserError('Enter a name.');
  return {
    ...item,
    name,
    notes: truncateText(change.notes ?? item.notes, MAX_NOTES_LENGTH),
    color: change.color ?? item.color,
    deedAreaM2: change.deedAreaM2 === undefined ? item.deedAreaM2 : change.deedAreaM2,
  };
}

function* applyEditInSteps(item: ItemFields, edit: ItemEdit): Steps<Item> {
  const { vertices, kind = item.kind, photos = item.photos } = edit;
  if (vertices.length > MAX_VERTEX_COUNT) {
    throw new UserError(`A record holds at most ${formatNumber(MAX_VERTEX_COUNT, 0)} points.`);
  }
  assertPhotoCount(photos.length);
  return {
    ...applyDetails(item, edit),
    ...(yield* summarizeGeometryInSteps(kind, vertices)),
    kind,
    photos: detachOrphanedPhotos(photos, vertices),
  };
}

/** Recalculates the totals, awaiting `pause` between steps. Leaves `updatedAt` to the caller. */
export function applyEdit(item: ItemFields, edit: ItemEdit, pause: () => Promise<void>) {
  return runStepsAsync(applyEditInSteps(item, edit), pause);
}

/** The fields of a new Item before `draft` is applied to them. */
export function createItemFields(draft: ItemDraft, defaultColor: string, time: Date): ItemFields {
  return {
    id: crypto.randomUUID(),
    kind: draft.kind,
    name: draft.name,
    notes: '',
    status: 'saved',
    color: defaultColor,
    deedAreaM2: null,
    photos: [],
    createdAt: time.toISOString(),
    updatedAt: time.toISOString(),
  };
}

export function createItemFromDraft(draft: ItemDraft, defaultColor: string, time: Date): Item {
  return runSteps(applyEditInSteps(createItemFields(draft, defaultColor, time), draft));
}
