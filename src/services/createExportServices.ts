import type { Adapters } from '../ports/adapters';
import { createCloudService } from './cloud/createCloudService';
import type { StorageServices } from './createStorageServices';
import type { FileExportService } from './fileExport/createFileExportService';
import { createSharingService } from './sharing/createSharingService';
import { openExportRecordStore } from './sharing/exportRecordStore';

interface Dependencies extends Pick<StorageServices, 'items' | 'settings' | 'store'> {
  fileExport: FileExportService;
}

/** `cloud` is null in a build without the server's address. */
export async function createExportServices(adapters: Adapters, dependencies: Dependencies) {
  const { fileExport, items, settings, store } = dependencies;
  const { exportStore } = adapters;
  const records = await openExportRecordStore(store);
  const cloud = exportStore && createCloudService({ ...adapters, exportStore, items, records });
  const sharing = createSharingService({
    ...adapters,
    cloud,
    fileExport,
    items,
    records,
    settings,
  });
  return { cloud, sharing };
}
