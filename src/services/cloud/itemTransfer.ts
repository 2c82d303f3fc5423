import crc32 from 'crc-32';
import { encodeChunks } from '../../core/formats/encodeChunks';
import type { Item, LoadedItem, Photo } from '../../core/items/model';
import { createCheckpoint } from '../../core/longTask';
import { CSV_PATH, formatExportKey, getPhotoPath } from '../../core/protocol/exportKey';
import { getDeviceId } from '../../core/protocol/identity';
import {
  getMissingPhotos,
  getOrphanedPhotoIds,
  type CloudCopy,
} from '../../core/sharing/cloudCopy';
import { OfflineError } from '../../core/sharing/offlineError';
import { UserError } from '../../core/userError';
import type { Device } from '../../ports/device';
import type { ExportStore } from '../../ports/exportStore';
import type { Files } from '../../ports/files';
import type { ItemsService } from '../items/createItemsService';
import type { ExportRecordStore } from '../sharing/exportRecordStore';
import type { SendRequest } from './requestSender';

interface Dependencies {
  device: Pick<Device, 'getSecret'>;
  exportStore: ExportStore;
  files: Files;
  items: ItemsService;
  records: ExportRecordStore;
  sendRequest: SendRequest;
}

const CHECKSUM_SLICE_BYTES = 65_536;

/** The checksum is a CRC, because a cryptographic hash of a large CSV takes seconds on Hermes. */
async function encodeCsv(loadedItem: LoadedItem) {
  const { generateCsv } = await import('../../core/formats/csv/writeCsv');
  const bytes = await encodeChunks(generateCsv([loadedItem]));
  const checkpoint = createCheckpoint();
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += CHECKSUM_SLICE_BYTES) {
    checksum = crc32.buf(bytes.subarray(offset, offset + CHECKSUM_SLICE_BYTES), checksum);
    await checkpoint(offset / bytes.length);
  }
  return { bytes, checksum };
}

function omitIds(ids: string[], omittedIds: string[]): string[] {
  return ids.filter((id) => !omittedIds.includes(id));
}

export type ItemTransfer = ReturnType<typeof createItemTransfer>;

/**
 * Moves single files. A request can take effect although its answer is lost, so each one is
 * preceded by a write that marks the remote file as unknown, and followed by one that settles it.
 */
export function createItemTransfer(dependencies: Dependencies) {
  const { device, exportStore, files, items, records, sendRequest } = dependencies;

  async function getKey(itemId: string, path: string): Promise<string> {
    return formatExportKey({ deviceId: getDeviceId(await device.getSecret()), itemId, path });
  }

  /** Returns null when the photo has just been deleted. */
  async function readPhoto(item: Item, photo: Photo): Promise<Uint8Array | null> {
    try {
      return await files.readFile(photo.localUri);
    } catch (cause) {
      const currentItem = await items.getItem(item.id);
      if (!currentItem?.photos.some(({ id }) => id === photo.id)) return null;
      throw new UserError(`A photo of "${item.name}" cannot be read. Remove it in Edit.`, {
        cause,
      });
    }
  }

  async function uploadPhoto(item: Item, photo: Photo): Promise<void> {
    const bytes = await readPhoto(item, photo);
    if (!bytes) return;
    const remoteKey = await getKey(item.id, getPhotoPath(photo.id));
    await records.updateCopy(item.id, (copy) => ({
      attemptedPhotoIds: [...new Set([...copy.attemptedPhotoIds, photo.id])],
    }));
    await items.setPhotoUploads(item.id, [photo.id], { uploadState: 'uploading' });
    try {
      await sendRequest((signal) => exportStore.put(remoteKey, bytes, signal));
    } catch (error) {
      const uploadState = error instanceof OfflineError ? 'local' : 'failed';
      await items.setPhotoUploads(item.id, [photo.id], { uploadState });
      throw error;
    }
    await items.setPhotoUploads(item.id, [photo.id], { uploadState: 'uploaded', remoteKey });
    await records.updateCopy(item.id, (copy) => ({
      uploadedPhotoIds: [...copy.uploadedPhotoIds, photo.id],
    }));
  }

  async function uploadCsv(itemId: string, remoteChecksum: number | undefined): Promise<void> {
    const loadedItem = await items.loadItem(itemId);
    if (!loadedItem) return;
    const { bytes, checksum } = await encodeCsv(loadedItem);
    if (checksum !== remoteChecksum) {
      const key = await getKey(itemId, CSV_PATH);
      await records.updateCopy(itemId, () => ({ csv: null }));
      await sendRequest((signal) => exportStore.put(key, bytes, signal));
    }
    const itemUpdatedAt = loadedItem.item.updatedAt;
    const exportedAt = new Date().toISOString();
    await records.updateCopy(itemId, () => ({ csv: { checksum, itemUpdatedAt, exportedAt } }));
  }

  /** The uploads that would make the Item's copy current. The CSV is last, as it names the photos. */
  async function planUploads(itemId: string): Promise<(() => Promise<void>)[]> {
    const item = await items.getItem(itemId);
    if (!item) return [];
    const copy = await records.copies.getDocument(itemId);
    const photoUploads = getMissingPhotos(copy, item).map(
      (photo) => () => uploadPhoto(item, photo),
    );
    if (copy?.csv?.itemUpdatedAt === item.updatedAt) return photoUploads;
    return [...photoUploads, () => uploadCsv(itemId, copy?.csv?.checksum)];
  }

  async function removeFile(itemId: string, path: string): Promise<void> {
    const key = await getKey(itemId, path);
    await sendRequest((signal) => exportStore.remove(key, signal));
  }

  /** Removes the remote files of a discarded copy, a deleted Item or deleted photos. */
  async function removeOrphans(copy: CloudCopy): Promise<void> {
    const item = copy.isDiscarded ? null : await items.getItem(copy.id);
    const photoIds = getOrphanedPhotoIds(copy, item);
    if (item && photoIds.length === 0) return;
    await records.updateCopy(copy.id, ({ uploadedPhotoIds }) => ({
      uploadedPhotoIds: omitIds(uploadedPhotoIds, photoIds),
      ...(!item && { csv: null, link: null }),
    }));
    await items.setPhotoUploads(copy.id, photoIds, { uploadState: 'local', remoteKey: null });
    // The CSV is first, because removing it revokes the link.
    if (!item) await removeFile(copy.id, CSV_PATH);
    for (const photoId of photoIds) {
      await removeFile(copy.id, getPhotoPath(photoId));
      await records.updateCopy(copy.id, ({ attemptedPhotoIds }) => ({
        attemptedPhotoIds: omitIds(attemptedPhotoIds, [photoId]),
      }));
    }
    if (!item) await records.copies.removeDocument(copy.id);
  }

  return { planUploads, removeOrphans };
}
