import { OfflineManager } from '@maplibre/maplibre-react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { MAX_TILE_CACHE_BYTES } from '../../../ports/tileCache';

/** iOS keeps the database in `Application Support/<bundle ID>/.mapbox`. */
function listDatabaseCandidates(): File[] {
  if (Platform.OS === 'android') return [new File(Paths.document, 'mbgl-offline.db')];
  const supportDirectory = new Directory(Paths.cache.parentDirectory, 'Application Support');
  const entries = supportDirectory.exists ? supportDirectory.list() : [];
  return entries
    .filter((entry) => entry instanceof Directory)
    .map((directory) => new File(directory, '.mapbox', 'cache.db'));
}

/** MapLibre Native has no call for the size of its ambient cache, so this reads the file's. */
export function getCacheSizeBytes(): number {
  return listDatabaseCandidates().find((file) => file.exists)?.size ?? 0;
}

/** The app has no offline packs, so the whole database can go, which also shrinks the file. */
export function clearCache(): Promise<void> {
  return OfflineManager.resetDatabase();
}

/** Call this before the first map: the library starts from a 50 MB limit at each launch. */
export function setCacheLimit(): Promise<void> {
  return OfflineManager.setMaximumAmbientCacheSize(MAX_TILE_CACHE_BYTES);
}
