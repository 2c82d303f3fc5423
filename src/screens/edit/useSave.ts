import { assertSavable } from '../../core/editing/editDraft';
import type { Item } from '../../core/items/model';
import { askConfirmation } from '../../ui/dialog';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { useAction } from '../widgets/useAction';
import { useLeaveGuard } from '../widgets/useLeaveGuard';
import type { EditSession } from './useEditSession';

const OVERWRITE_QUESTION = {
  title: 'Replace newer changes?',
  message:
    'This record was changed elsewhere after you began editing. Saving replaces those changes.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

/** The Save action, which then leaves the screen. Leaving with unsaved changes asks first. */
export function useSave(original: Item, { draft, hasChanges }: EditSession) {
  const { items } = useServices();
  const navigation = useAppNavigation();
  const allowLeaving = useLeaveGuard(hasChanges);

  return useAction(async () => {
    if (hasChanges) {
      assertSavable(draft);
      const stored = await items.getItem(original.id);
      const hasConflict = stored && stored.updatedAt !== original.updatedAt;
      if (hasConflict && !(await askConfirmation(OVERWRITE_QUESTION))) return;
      await items.saveEdit(original.id, draft, original);
    }
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });
}
