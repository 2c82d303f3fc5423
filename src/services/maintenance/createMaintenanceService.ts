import { OUTBOX_DIRECTORY, type Files } from '../../ports/files';
import type { Store } from '../../store/openStore';
import type { ItemList } from '../items/itemList';
import type { PhotoFiles } from '../photos/photoFiles';

/** A mail app can read an attachment long after the hand-off, when it next has a connection. */
const OUTBOX_RETENTION_MS = 24 * 60 * 60 * 1000;

interface Dependencies {
  store: Store;
  files: Files;
  itemList: ItemList;
  photoFiles: PhotoFiles;
}

export function createMaintenanceService({ store, files, itemList, photoFiles }: Dependencies) {
  async function sweepOutbox() {
    for (const { path, modifiedAtMs } of await files.listFiles(OUTBOX_DIRECTORY)) {
      if (Date.now() - modifiedAtMs > OUTBOX_RETENTION_MS) await files.removeFile(path);
    }
  }

  /** The work that launch skips: completes the Item list, then removes unreferenced data. */
  async function runStartupTasks(): Promise<void> {
    const savedItems = await itemList.listAllItems();
    const items = [...savedItems, ...(await store.items.findUnfinishedItems())];
    await sweepOutbox();
    await photoFiles.sweepFiles(items.flatMap((item) => item.photos));
    await store.sweepDatabase();
  }

  return { runStartupTasks };
}
