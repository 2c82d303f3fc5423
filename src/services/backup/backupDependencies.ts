import type { Files } from '../../ports/files';
import type { ItemStore } from '../../store/itemStore';
import type { ItemList } from '../items/itemList';
import type { PhotoFiles } from '../photos/photoFiles';
import type { SettingsService } from '../settings/createSettingsService';

export interface BackupDependencies {
  files: Files;
  itemStore: ItemStore;
  itemList: ItemList;
  photoFiles: PhotoFiles;
  settings: SettingsService;
}
