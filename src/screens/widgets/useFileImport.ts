import { useCallback, useEffect } from 'react';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { showError } from './showError';
import { useAction } from './useAction';

/**
 * Opens the Import screen when a file is dropped or opened with the app, and returns the action
 * that shows the file picker. Call it once, in a screen that stays mounted.
 */
export function useFileImport() {
  const { fileImport } = useServices();
  const navigation = useAppNavigation();
  const openScreen = useCallback(() => navigation.navigate('Import'), [navigation]);
  useEffect(() => fileImport.watchIncomingFiles(openScreen, showError), [fileImport, openScreen]);
  return useAction(() => fileImport.pickFiles(openScreen));
}
