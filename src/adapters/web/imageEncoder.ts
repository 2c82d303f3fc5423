import { UserError } from '../../core/userError';
import {
  JPEG_QUALITY,
  UNREADABLE_IMAGE_MESSAGE,
  type ImageEncoder,
} from '../../ports/imageEncoder';
import { renderJpeg } from './canvasJpeg';
import { readBlobBytes } from './readableFile';

/** Decodes off the main thread, applying the EXIF orientation. */
async function decodeImage(sourceUri: string): Promise<ImageBitmap> {
  const blob = await (await fetch(sourceUri)).blob();
  try {
    return await createImageBitmap(blob);
  } catch (cause) {
    throw new UserError(UNREADABLE_IMAGE_MESSAGE, { cause });
  }
}

export function createWebImageEncoder(): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, maxSidePx) {
      const bitmap = await decodeImage(sourceUri);
      try {
        const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
        const width = Math.max(1, Math.round(bitmap.width * scale));
        const height = Math.max(1, Math.round(bitmap.height * scale));
        const blob = await renderJpeg(bitmap, { width, height, quality: JPEG_QUALITY });
        return { bytes: await readBlobBytes(blob), width, height };
      } finally {
        bitmap.close();
      }
    },
  };
}
