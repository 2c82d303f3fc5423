import type { Adapters } from '../ports/adapters';
import { openStore } from '../store/openStore';
import { createBackupService } from './backup/createBackupService';
import { createItemsService } from './items/createItemsService';
import { createUnfinishedItemsService } from './items/createUnfinishedItemsService';
import { createItemList } from './items/itemList';
import { createMaintenanceService } from './maintenance/createMaintenanceService';
import { createPhotosService } from './photos/createPhotosService';
import { createPhotoFiles } from './photos/photoFiles';
import { createSettingsService } from './settings/createSettingsService';

export type StorageAdapters = Pick<
  Adapters,
  'camera' | 'device' | 'filePicker' | 'files' | 'imageEncoder' | 'locks' | 'sharing' | 'storage'
>;

/** Opens the database and creates the services that own the user's data. */
export async function createStorageServices(adapters: StorageAdapters) {
  const { camera, device, filePicker, files, imageEncoder, locks, sharing } = adapters;
  const store = await openStore(adapters);
  const itemStore = store.items;
  const photoFiles = createPhotoFiles({ files, locks, itemStore });
  const [settings, itemList] = await Promise.all([
    createSettingsService({ store, device }),
    createItemList(itemStore),
  ]);

  return {
    store,
    settings,
    items: createItemsService({ itemStore, itemList, photoFiles }),
    unfinishedItems: createUnfinishedItemsService({ itemStore, itemList }),
    photos: createPhotosService({ camera, files, imageEncoder, photoFiles }),
    backup: createBackupService({
      filePicker,
      files,
      locks,
      sharing,
      itemStore,
      itemList,
      photoFiles,
      settings,
    }),
    maintenance: createMaintenanceService({ store, files, itemList, photoFiles }),
  };
}

export type StorageServices = Awaited<ReturnType<typeof createStorageServices>>;
