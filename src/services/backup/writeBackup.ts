import { format } from 'date-fns/format';
import {
  encodeBackupItem,
  encodeManifest,
  encodeVertexLines,
  getEntryPaths,
  MANIFEST_PATH,
} from '../../core/backup/backupFormat';
import { createZipWriter, type ZipWriter } from '../../core/formats/zip/zipWriter';
import type { LoadedItem } from '../../core/items/model';
import { PHOTO_DIRECTORY } from '../../core/items/photos';
import { createCheckpoint, scaleCheckpoint } from '../../core/longTask';
import type { Checkpoint, TaskOptions } from '../../core/longTask';
import { OUTBOX_DIRECTORY } from '../../ports/files';
import type { Attachment } from '../../ports/sharing';
import type { PhotoFiles } from '../photos/photoFiles';
import { writeStreamedFile } from '../writeStreamedFile';
import type { BackupDependencies } from './backupDependencies';

const BACKUP_DIRECTORY = `${OUTBOX_DIRECTORY}/backup`;
/** Photos make up most of a backup and do not shrink, and deflate is slow without a JIT compiler. */
const UNCOMPRESSED = { compress: false };

export interface BackupResult {
  attachment: Attachment;
  itemCount: number;
  photoCount: number;
  /** Photos whose files were no longer on the device. */
  missingPhotoCount: number;
}

async function* interleaveCheckpoints(chunks: Iterable<Uint8Array>, checkpoint: Checkpoint) {
  for (const chunk of chunks) {
    await checkpoint(0);
    yield chunk;
  }
}

async function addItem(
  zip: ZipWriter,
  photoFiles: PhotoFiles,
  loaded: LoadedItem,
  checkpoint: Checkpoint,
) {
  const { item, vertices } = loaded;
  const paths = getEntryPaths(item.id);
  const vertexLines = interleaveCheckpoints(encodeVertexLines(vertices), checkpoint);

  await zip.addFile(paths.item, encodeBackupItem(item), UNCOMPRESSED);
  await zip.addFile(paths.vertices, vertexLines, UNCOMPRESSED);
  for (const [index, photo] of item.photos.entries()) {
    await checkpoint(index / item.photos.length);
    const { image, thumbnail } = await photoFiles.readContent(photo);
    await zip.addFile(paths.getImage(photo.id), image, UNCOMPRESSED);
    await zip.addFile(paths.getThumbnail(photo.id), thumbnail, UNCOMPRESSED);
  }
}

async function writeArchive(zip: ZipWriter, source: BackupDependencies, checkpoint: Checkpoint) {
  const { files, itemStore, itemList, photoFiles, settings } = source;
  const listedItems = await itemList.listAllItems();
  const filePaths = new Set((await files.listFiles(PHOTO_DIRECTORY)).map(({ path }) => path));
  const itemIds: string[] = [];
  let photoCount = 0;
  let missingPhotoCount = 0;

  for (const [index, { id }] of listedItems.entries()) {
    const loaded = await itemStore.loadItem(id);
    if (!loaded) continue;
    const photos = loaded.item.photos.filter((photo) => filePaths.has(photo.localUri));
    const [start, end] = [index / listedItems.length, (index + 1) / listedItems.length];
    const item = { ...loaded.item, photos };
    await addItem(zip, photoFiles, { ...loaded, item }, scaleCheckpoint(checkpoint, start, end));
    itemIds.push(id);
    photoCount += photos.length;
    missingPhotoCount += loaded.item.photos.length - photos.length;
  }

  await zip.addFile(MANIFEST_PATH, encodeManifest(settings.state.getState(), itemIds));
  await zip.finish();
  return { itemCount: itemIds.length, photoCount, missingPhotoCount };
}

/** Streams every saved Item into a zip in the outbox, holding one photo in memory at a time. */
export async function writeBackup(
  dependencies: BackupDependencies,
  options: TaskOptions,
): Promise<BackupResult> {
  const { files } = dependencies;
  for (const { path } of await files.listFiles(BACKUP_DIRECTORY)) await files.removeFile(path);

  const path = `${BACKUP_DIRECTORY}/gps-area-mapping-${format(new Date(), 'yyyy-MM-dd')}.zip`;
  const counts = await writeStreamedFile(files, path, (append) =>
    writeArchive(createZipWriter(append), dependencies, createCheckpoint(options)),
  );
  return { ...counts, attachment: { path, mimeType: 'application/zip' } };
}
