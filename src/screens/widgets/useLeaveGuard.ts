import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { askConfirmation } from '../../ui/dialog';
import { useAppNavigation } from '../routes';
import { useAction } from './useAction';

const DISCARD_QUESTION = {
  title: 'Discard changes?',
  message: 'Your changes have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before a screen with unsaved changes closes. Call the returned function after saving. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const isSavedRef = useRef(false);

  const confirmLeaving = useAction(async (action: NavigationAction) => {
    if (isSavedRef.current || (await askConfirmation(DISCARD_QUESTION)))
      navigation.dispatch(action);
  });
  usePreventRemove(hasChanges, ({ data }) => confirmLeaving.run(data.action));

  // A reload or a closed tab bypasses the navigator, so the browser has to ask.
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const preventUnload = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasChanges]);

  return function allowLeaving() {
    isSavedRef.current = true;
  };
}
