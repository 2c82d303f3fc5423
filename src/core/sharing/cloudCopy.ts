import type { Item } from '../items/model';

export interface ShareLink {
  url: string;
  expiresAt: string;
}

/**
 * What the export store holds of one Item. It outlives the Item until the remote files are
 * removed, so a deletion needs no queue entry of its own and cannot be lost.
 */
export interface CloudCopy {
  /** The Item's ID. */
  id: string;
  /** Photos that may exist remotely. An ID is added before its upload starts. */
  attemptedPhotoIds: string[];
  uploadedPhotoIds: string[];
  /** Digest of the remote CSV; null while its content is unknown. */
  csvDigest: string | null;
  /** `Item.updatedAt` as of the last complete export. */
  itemUpdatedAt: string | null;
  exportedAt: string | null;
  link: ShareLink | null;
}

export function createCloudCopy(itemId: string): CloudCopy {
  return {
    id: itemId,
    attemptedPhotoIds: [],
    uploadedPhotoIds: [],
    csvDigest: null,
    itemUpdatedAt: null,
    exportedAt: null,
    link: null,
  };
}

export function getMissingPhotos(copy: CloudCopy | undefined, item: Item) {
  return item.photos.filter((photo) => !copy?.uploadedPhotoIds.includes(photo.id));
}

/** Remote photos whose local photo was deleted. `item` is null when the Item was deleted. */
export function getOrphanedPhotoIds(copy: CloudCopy, item: Item | null): string[] {
  const localPhotoIds = new Set(item?.photos.map((photo) => photo.id));
  return copy.attemptedPhotoIds.filter((photoId) => !localPhotoIds.has(photoId));
}

export function isCopyCurrent(copy: CloudCopy | undefined, item: Item): boolean {
  return copy?.itemUpdatedAt === item.updatedAt && getMissingPhotos(copy, item).length === 0;
}

export function getActiveLink(copy: CloudCopy | undefined, nowMs = Date.now()): ShareLink | null {
  return copy?.link && Date.parse(copy.link.expiresAt) > nowMs ? copy.link : null;
}
