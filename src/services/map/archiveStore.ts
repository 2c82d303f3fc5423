import { strFromU8, strToU8 } from 'fflate';
import * as z from 'zod/mini';
import { archiveInfoSchema, type ArchiveInfo } from '../../core/map/archive';
import { createCheckpoint, type TaskOptions } from '../../core/longTask';
import type { Files, ReadableFile } from '../../ports/files';

const ARCHIVE_DIRECTORY = 'maps/archives';
const MANIFEST_PATH = 'maps/archive.json';
const COPY_CHUNK_BYTES = 2_000_000;

const archiveSchema = z.extend(archiveInfoSchema, {
  version: z.literal(1),
  path: z.string(),
  /** Maps open with this archive instead of the default map style. */
  isDefault: z.boolean(),
});

export type OfflineArchive = z.infer<typeof archiveSchema>;

/**
 * Keeps one PMTiles file and a manifest that describes it. The manifest is the commit point, so an
 * interrupted import leaves the previous archive in use. Callers must not overlap writes.
 */
export function createArchiveStore(files: Files) {
  async function readManifest(): Promise<OfflineArchive | null> {
    const entries = await files.listFiles('maps');
    if (!entries.some((entry) => entry.path === MANIFEST_PATH && entry.sizeBytes > 0)) return null;
    return archiveSchema.parse(JSON.parse(strFromU8(await files.readFile(MANIFEST_PATH))));
  }

  function writeManifest(archive: OfflineArchive): Promise<void> {
    return files.writeFile(MANIFEST_PATH, strToU8(JSON.stringify(archive)));
  }

  async function removeArchivesExcept(keptPath: string | undefined): Promise<void> {
    for (const { path } of await files.listFiles(ARCHIVE_DIRECTORY)) {
      if (path !== keptPath) await files.removeFile(path);
    }
  }

  async function copyFile(file: ReadableFile, path: string, options: TaskOptions) {
    const checkpoint = createCheckpoint(options);
    const writer = await files.createWriter(path);
    try {
      for (let offset = 0; offset < file.sizeBytes; offset += COPY_CHUNK_BYTES) {
        await checkpoint(offset / file.sizeBytes);
        await writer.append(await file.readRange(offset, COPY_CHUNK_BYTES));
      }
    } catch (error) {
      // Closing a failed writer can fail too, and must not hide the cause.
      await Promise.allSettled([writer.close()]);
      throw error;
    }
    await writer.close();
  }

  return {
    readManifest,
    writeManifest,

    /** Removes what an interrupted import left behind. */
    async removeOrphans(): Promise<void> {
      await removeArchivesExcept((await readManifest())?.path);
    },

    async replaceArchive(file: ReadableFile, info: ArchiveInfo, options: TaskOptions) {
      // Both renderers cache an archive's directories by its address, so each gets a new one.
      const path = `${ARCHIVE_DIRECTORY}/${crypto.randomUUID()}.pmtiles`;
      const archive: OfflineArchive = { ...info, version: 1, path, isDefault: true };
      try {
        await copyFile(file, path, options);
        await writeManifest(archive);
      } catch (error) {
        await files.removeFile(path);
        throw error;
      }
      await removeArchivesExcept(path);
      return archive;
    },

    async removeArchive(): Promise<void> {
      await files.removeFile(MANIFEST_PATH);
      await removeArchivesExcept(undefined);
    },
  };
}
