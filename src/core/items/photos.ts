import { UserError } from '../userError';
import { MAX_PHOTO_COUNT, type Photo, type Vertex } from './model';

export const PHOTO_DIRECTORY = 'photos';
export const PHOTO_LIMIT_MESSAGE = `A record holds at most ${MAX_PHOTO_COUNT} photos. Remove one to add another.`;

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export function getThumbnailPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.thumbnail.jpg`;
}

/** The inverse of `getPhotoPath` and `getThumbnailPath`. */
export function getPhotoId(path: string): string {
  return path.slice(PHOTO_DIRECTORY.length + 1, path.indexOf('.'));
}

/** What a Photo keeps on another device or in another Item. */
export type PhotoFields = Pick<Photo, 'id' | 'vertexId' | 'width' | 'height' | 'takenAt'>;

export interface PhotoContent {
  image: Uint8Array;
  thumbnail: Uint8Array;
}

export function createPhoto(fields: PhotoFields): Photo {
  return { ...fields, localUri: getPhotoPath(fields.id), remoteKey: null, uploadState: 'local' };
}

export function assertPhotoCount(photoCount: number): void {
  if (photoCount > MAX_PHOTO_COUNT) throw new UserError(PHOTO_LIMIT_MESSAGE);
}

/** Moves each photo whose vertex is not in `vertices` to the whole Item. */
export function detachOrphanedPhotos(
  photos: readonly Photo[],
  vertices: readonly Vertex[],
): Photo[] {
  const missingIds = new Set(photos.map((photo) => photo.vertexId));
  for (const vertex of vertices) missingIds.delete(vertex.id);
  return detachPhotos(photos, missingIds);
}

/** Moves the photos of the vertices in `vertexIds` to the whole Item. */
export function detachPhotos(
  photos: readonly Photo[],
  vertexIds: ReadonlySet<string | null>,
): Photo[] {
  return photos.map((photo) =>
    vertexIds.has(photo.vertexId) ? { ...photo, vertexId: null } : photo,
  );
}
