import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from '../screens/routes';

/**
 * Connects the browser's history to the stack. A screen that is not listed gets a history entry
 * but reloads into the Library, so that a reload never starts a recording.
 */
export const linking: LinkingOptions<Routes> = {
  // On phones, incoming URLs are files to import.
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Library',
    screens: {
      Library: '',
      Details: 'items/:itemId',
      ItemMap: 'items/:itemId/map',
      Guide: { path: 'items/:itemId/guide/:vertexIndex', parse: { vertexIndex: Number } },
      Settings: 'settings',
    },
  },
};
