import {
  decodeBackupItem,
  decodeManifest,
  decodeVertexLines,
  getEntryPaths,
  MANIFEST_PATH,
  MAX_ENTRY_BYTES,
  NOT_A_BACKUP_MESSAGE,
} from './backupFormat';
import type { ByteSource } from '../formats/zip/zipDirectory';
import { openZip } from '../formats/zip/zipReader';
import type { PhotoContent } from '../items/photos';
import { scaleCheckpoint, type Checkpoint } from '../longTask';
import { UserError } from '../userError';

/** One Item's entries are missing, damaged or invalid. The other Items can still be read. */
export class DamagedItemError extends Error {
  override name = 'DamagedItemError';
}

async function hasZipSignature(source: ByteSource): Promise<boolean> {
  return String.fromCharCode(...(await source.readRange(0, 2))) === 'PK';
}

/** Entries are looked up by paths built from validated ids; the archive's own names are not used. */
export async function openBackup(source: ByteSource) {
  const zip = (await hasZipSignature(source)) ? await openZip(source) : null;
  if (!zip?.entries.has(MANIFEST_PATH)) throw new UserError(NOT_A_BACKUP_MESSAGE);
  const readEntry = (path: string, maxBytes: number, checkpoint?: Checkpoint) =>
    zip.readFile(path, { maxBytes, checkpoint });

  async function readItemEntries<T>(
    itemId: string,
    read: (paths: ReturnType<typeof getEntryPaths>) => Promise<T>,
  ): Promise<T> {
    try {
      return await read(getEntryPaths(itemId));
    } catch (cause) {
      throw new DamagedItemError(`Item ${itemId} of the backup is unreadable`, { cause });
    }
  }

  return {
    ...decodeManifest(await readEntry(MANIFEST_PATH, MAX_ENTRY_BYTES.manifest)),

    readItem: (itemId: string) =>
      readItemEntries(itemId, async (paths) =>
        decodeBackupItem(await readEntry(paths.item, MAX_ENTRY_BYTES.item)),
      ),

    readVertices: (itemId: string, checkpoint: Checkpoint) =>
      readItemEntries(itemId, async (paths) => {
        const unzipCheckpoint = scaleCheckpoint(checkpoint, 0, 0.5);
        const bytes = await readEntry(paths.vertices, MAX_ENTRY_BYTES.vertices, unzipCheckpoint);
        return decodeVertexLines(bytes, scaleCheckpoint(checkpoint, 0.5, 1));
      }),

    readPhoto: (itemId: string, photoId: string): Promise<PhotoContent> =>
      readItemEntries(itemId, async (paths) => ({
        image: await readEntry(paths.getImage(photoId), MAX_ENTRY_BYTES.photo),
        thumbnail: await readEntry(paths.getThumbnail(photoId), MAX_ENTRY_BYTES.photo),
      })),
  };
}

export type BackupReader = Awaited<ReturnType<typeof openBackup>>;
