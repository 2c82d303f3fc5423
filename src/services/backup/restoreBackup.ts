import type { BackupItem } from '../../core/backup/backupFormat';
import { DamagedItemError, openBackup, type BackupReader } from '../../core/backup/backupReader';
import { applyEdit, type ItemFields } from '../../core/items/applyEdit';
import type { Item, LoadedItem, Photo } from '../../core/items/model';
import { createCheckpoint, scaleCheckpoint } from '../../core/longTask';
import type { Checkpoint, TaskOptions } from '../../core/longTask';
import type { ReadableFile } from '../../ports/files';
import type { BackupDependencies } from './backupDependencies';

/** `kept`: the device has the same version of the Item, or a newer one. */
type ItemOutcome = 'added' | 'updated' | 'kept' | 'damaged';
export type RestoreCounts = Record<ItemOutcome, number>;

async function createItemRestorer(backup: BackupReader, dependencies: BackupDependencies) {
  const { itemStore, photoFiles } = dependencies;
  const usedPhotoIds = await itemStore.listPhotoIds();

  async function restorePhoto(
    itemId: string,
    fields: BackupItem['photos'][number],
    existing: Item | null,
  ): Promise<Photo> {
    const existingPhoto = existing?.photos.find((photo) => photo.id === fields.id);
    if (existingPhoto) return { ...existingPhoto, ...fields };
    // A backup must not be able to overwrite the files of another Item.
    const id = usedPhotoIds.has(fields.id) ? crypto.randomUUID() : fields.id;
    usedPhotoIds.add(id);
    return photoFiles.writeUnsaved({ ...fields, id }, await backup.readPhoto(itemId, fields.id));
  }

  /** Resolves with false if the Item has changed since `existing` was read. */
  function commitItem(restored: LoadedItem, existing: Item | null): Promise<boolean> {
    return itemStore.runTransaction(async (transaction) => {
      const current = await transaction.getItem(restored.item.id);
      if (current?.updatedAt !== existing?.updatedAt) return false;
      await transaction.putLoadedItem(restored);
      return true;
    });
  }

  return async function restoreItem(id: string, checkpoint: Checkpoint): Promise<ItemOutcome> {
    const fields = await backup.readItem(id);
    const existing = await itemStore.getItem(id);
    if (existing && existing.updatedAt >= fields.updatedAt) return 'kept';

    const stepCount = 1 + fields.photos.length;
    const vertices = await backup.readVertices(id, scaleCheckpoint(checkpoint, 0, 1 / stepCount));
    const photos: Photo[] = [];
    try {
      for (const photoFields of fields.photos) {
        await checkpoint((1 + photos.length) / stepCount);
        photos.push(await restorePhoto(id, photoFields, existing));
      }
      const itemFields: ItemFields = { ...fields, id, status: 'saved', photos };
      const item = await applyEdit(itemFields, { vertices }, () => checkpoint(1));
      if (!(await commitItem({ item, vertices }, existing))) return 'kept';
      photoFiles.markSaved(photos);
      await photoFiles.removeDroppedFiles(existing?.photos ?? [], photos);
      return existing ? 'updated' : 'added';
    } finally {
      await photoFiles.discardUnsaved(photos);
    }
  };
}

/** Each Item commits on its own, so a restore that stops early can simply be run again. */
export async function restoreBackup(
  dependencies: BackupDependencies,
  file: ReadableFile,
  options: TaskOptions,
): Promise<RestoreCounts> {
  const checkpoint = createCheckpoint(options);
  const backup = await openBackup(file);
  const restoreItem = await createItemRestorer(backup, dependencies);
  const counts: RestoreCounts = { added: 0, updated: 0, kept: 0, damaged: 0 };

  for (const [index, itemId] of backup.itemIds.entries()) {
    const [start, end] = [index / backup.itemIds.length, (index + 1) / backup.itemIds.length];
    try {
      counts[await restoreItem(itemId, scaleCheckpoint(checkpoint, start, end))]++;
    } catch (error) {
      if (!(error instanceof DamagedItemError)) throw error;
      counts.damaged++;
    }
    // Also rethrows a cancellation that the reader took for damage.
    await checkpoint(end);
  }
  await dependencies.settings.fillUnsetSettings(backup.preferences);
  return counts;
}
