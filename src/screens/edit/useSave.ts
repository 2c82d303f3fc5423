import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { assertSavable } from '../../core/editing/editDraft';
import type { Item } from '../../core/items/model';
import { askConfirmation } from '../../ui/dialog';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { useAction } from '../widgets/useAction';
import type { EditSession } from './useEditSession';

/** The Save action, which then leaves the screen. Leaving with unsaved changes asks first. */
export function useSave(original: Item, { draft, hasChanges }: EditSession) {
  const { items } = useServices();
  const navigation = useAppNavigation();
  const isSavedRef = useRef(false);

  const save = useAction(async () => {
    if (hasChanges) {
      assertSavable(draft);
      if (!(await confirmOverwrite())) return;
      await items.saveEdit(original.id, draft);
    }
    isSavedRef.current = true;
    navigation.goBack();
  });

  async function confirmOverwrite(): Promise<boolean> {
    const stored = await items.getItem(original.id);
    if (!stored || stored.updatedAt === original.updatedAt) return true;
    return askConfirmation({
      title: 'Replace newer changes?',
      message:
        'This record was changed elsewhere after you began editing. Saving replaces those changes.',
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  const confirmLeaving = useAction(async (leaveAction: NavigationAction) => {
    const isConfirmed = await askConfirmation({
      title: 'Discard changes?',
      message: 'Your changes to this record have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(leaveAction);
  });

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else if (!save.isBusy) confirmLeaving.run(data.action);
  });

  return save;
}
