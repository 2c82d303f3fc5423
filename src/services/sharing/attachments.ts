import type { Photo } from '../../core/items/model';
import type { Checkpoint } from '../../core/longTask';
import type { Adapters } from '../../ports/adapters';
import type { Attachment } from '../../ports/sharing';
import { writeOutboxFile } from '../fileExport/outbox';

const MIN_PHOTO_SIDE_PX = 320;
/** Aims below the size limit, so that most photos fit after one encoding. */
const SHRINK_MARGIN = 0.9;

export function toPhotoAttachment(photo: Photo): Attachment {
  return { path: photo.localUri, mimeType: 'image/jpeg' };
}

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function createAttachmentBuilder({
  files,
  imageEncoder,
}: Pick<Adapters, 'files' | 'imageEncoder'>) {
  async function getTotalBytes(attachments: readonly Attachment[]): Promise<number> {
    let totalBytes = 0;
    for (const { path } of attachments) totalBytes += (await files.openFile(path)).sizeBytes;
    return totalBytes;
  }

  /** A JPEG's size is roughly proportional to its pixel count. */
  async function shrinkPhoto(photo: Photo, maxBytes: number): Promise<Uint8Array> {
    let bytes = await files.readFile(photo.localUri);
    let sidePx = Math.max(photo.width, photo.height);
    while (bytes.length > maxBytes && sidePx > MIN_PHOTO_SIDE_PX) {
      const scale = SHRINK_MARGIN * Math.sqrt(maxBytes / bytes.length);
      sidePx = Math.max(MIN_PHOTO_SIDE_PX, Math.floor(sidePx * scale));
      ({ bytes } = await imageEncoder.encodeJpeg(await files.resolveUri(photo.localUri), sidePx));
    }
    return bytes;
  }

  /** The copies keep their file names, which the CSV refers to. */
  async function writeSmallerCopies(
    photos: Photo[],
    maxTotalBytes: number,
    checkpoint: Checkpoint,
  ) {
    const copies: Attachment[] = [];
    let remainingBytes = maxTotalBytes;
    for (const [index, photo] of photos.entries()) {
      await checkpoint(index / photos.length);
      const bytes = await shrinkPhoto(photo, remainingBytes / (photos.length - index));
      remainingBytes = Math.max(0, remainingBytes - bytes.length);
      const path = await writeOutboxFile(files, getFileName(photo.localUri), (append) =>
        append(bytes),
      );
      copies.push({ ...toPhotoAttachment(photo), path });
    }
    return copies;
  }

  async function writeZip(fileName: string, attachments: Attachment[], checkpoint: Checkpoint) {
    const { createZipWriter } = await import('../../core/formats/zip/zipWriter');
    const path = await writeOutboxFile(files, fileName, async (append) => {
      const zip = createZipWriter(append);
      for (const [index, { path }] of attachments.entries()) {
        await checkpoint(index / attachments.length);
        await zip.addFile(getFileName(path), await files.readFile(path), { compress: false });
      }
      await zip.finish();
    });
    return { path, mimeType: 'application/zip' };
  }

  return { getTotalBytes, writeSmallerCopies, writeZip };
}
