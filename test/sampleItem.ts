import { createSampleDraft } from '../dev/sampleItems';
import { createItemFromDraft } from '../src/core/items/applyEdit';

/** A LoadedItem for a SampleItem (dev/sampleItems.ts), without a store. */
export function createSampleItem(sample, itemFields = {}) {
  const draft = createSampleDraft({ name: 'Sample', ...sample });
  const item = createItemFromDraft(draft, '#1F6FEB', new Date(2026, 4, 17, 12));
  return { item: { ...item, ...itemFields }, vertices: draft.vertices };
}
