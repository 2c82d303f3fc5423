import { MAX_PHOTO_SIDE_PX, type Photo } from '../../core/items/model';
import { getThumbnailPath } from '../../core/items/photos';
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

export function createPhotosService({ camera, files, imageEncoder, photoFiles }: Dependencies) {
  async function encodeImage(sourceUri: string, maxSidePx: number) {
    try {
      return await imageEncoder.encodeJpeg(sourceUri, maxSidePx);
    } catch (cause) {
      if (cause instanceof UserError) throw cause;
      throw new UserError('This picture could not be read. Try another one.', { cause });
    }
  }

  /** Stores a picture as an unsaved Photo: save it with an Item, or pass it to `discardUnsaved`. */
  async function importPhoto(sourceUri: string, vertexId: string | null): Promise<Photo> {
    const takenAt = new Date().toISOString();
    const { bytes, width, height } = await encodeImage(sourceUri, MAX_PHOTO_SIDE_PX);
    const thumbnail = await encodeImage(sourceUri, THUMBNAIL_SIDE_PX);
    return photoFiles.writeUnsaved(
      { vertexId, width, height, takenAt },
      { image: bytes, thumbnail: thumbnail.bytes },
    );
  }

  return {
    camera,
    importPhoto,
    discardUnsaved: photoFiles.discardUnsaved,
    resolvePhotoUri: (photo: Pick<Photo, 'id' | 'localUri'>, size: 'full' | 'thumbnail') =>
      files.resolveUri(size === 'full' ? photo.localUri : getThumbnailPath(photo.id)),
  };
}

export type PhotosService = ReturnType<typeof createPhotosService>;
