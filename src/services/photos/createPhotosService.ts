import { MAX_PHOTO_COUNT, MAX_PHOTO_SIDE_PX, type Photo } from '../../core/items/model';
import { getThumbnailPath, PHOTO_LIMIT_MESSAGE } from '../../core/items/photos';
import { UserError } from '../../core/userError';
import type { Camera } from '../../ports/camera';
import type { Files } from '../../ports/files';
import type { ImageEncoder } from '../../ports/imageEncoder';
import type { PhotoFiles } from './photoFiles';

/** The shorter side of a 4:3 thumbnail fills a 96-point tile at 3 pixels a point. */
const THUMBNAIL_SIDE_PX = 384;

interface Dependencies {
  camera: Camera;
  files: Pick<Files, 'resolveUri'>;
  imageEncoder: ImageEncoder;
  photoFiles: PhotoFiles;
}

interface ImportOptions {
  vertexId: string | null;
  photoCount: number;
  onProgress?: (fraction: number) => void;
}

export function createPhotosService({ camera, files, imageEncoder, photoFiles }: Dependencies) {
  /**
   * Turns a temporary image from the camera or the library into an unsaved Photo. Save that with
   * an Item, or pass it to `discardUnsaved`.
   */
  async function importPhoto(sourceUri: string, vertexId: string | null): Promise<Photo> {
    const takenAt = new Date().toISOString();
    try {
      const { bytes, width, height } = await imageEncoder.encodeJpeg(sourceUri, MAX_PHOTO_SIDE_PX);
      const thumbnail = await imageEncoder.encodeJpeg(sourceUri, THUMBNAIL_SIDE_PX);
      return await photoFiles.writeUnsaved(
        { id: crypto.randomUUID(), vertexId, width, height, takenAt },
        { image: bytes, thumbnail: thumbnail.bytes },
      );
    } finally {
      camera.releaseImage(sourceUri);
    }
  }

  /** Imports as many images as fit beside `photoCount` others. A failure skips only its image. */
  async function importPhotos(sourceUris: readonly string[], options: ImportOptions) {
    const { vertexId, photoCount, onProgress } = options;
    const photos: Photo[] = [];
    const errors: unknown[] = [];
    for (const [index, sourceUri] of sourceUris.entries()) {
      onProgress?.(index / sourceUris.length);
      if (photoCount + photos.length >= MAX_PHOTO_COUNT) {
        camera.releaseImage(sourceUri);
        errors.push(new UserError(PHOTO_LIMIT_MESSAGE));
        continue;
      }
      try {
        photos.push(await importPhoto(sourceUri, vertexId));
      } catch (error) {
        errors.push(error);
      }
    }
    return { photos, errors };
  }

  return {
    camera,
    importPhoto,
    importPhotos,
    discardUnsaved: photoFiles.discardUnsaved,
    resolvePhotoUri: (photo: Pick<Photo, 'id' | 'localUri'>, size: 'full' | 'thumbnail') =>
      files.resolveUri(size === 'full' ? photo.localUri : getThumbnailPath(photo.id)),
  };
}
