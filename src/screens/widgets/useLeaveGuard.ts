import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { askConfirmation } from '../../ui/dialog';
import { useAppNavigation } from '../routes';

/** Asks before a screen with unsaved changes closes. Call the returned function after saving. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSavedRef.current) return navigation.dispatch(action);
    void askConfirmation({
      title: 'Discard changes?',
      message: 'Your changes have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  return function allowLeaving() {
    isSavedRef.current = true;
  };
}
