import * as z from 'zod/mini';
import type { Item } from '../items/model';

const shareLinkSchema = z.object({ url: z.string(), expiresAt: z.string() });

/**
 * What the export store holds of one Item. It outlives the Item until the remote files are
 * removed, so a deletion needs no queue entry of its own and cannot be lost.
 */
export const cloudCopySchema = z.object({
  /** The Item's ID. */
  id: z.string(),
  /** Photos that may exist remotely. An ID is added before its upload starts. */
  attemptedPhotoIds: z.array(z.string()),
  /** Photos that are known to exist remotely. */
  uploadedPhotoIds: z.array(z.string()),
  /** Null while the remote CSV's content is unknown. */
  csv: z.nullable(
    z.object({ checksum: z.number(), itemUpdatedAt: z.string(), exportedAt: z.string() }),
  ),
  link: z.nullable(shareLinkSchema),
  /** True when the user removed the copy but kept the Item. */
  isDiscarded: z.boolean(),
});

export type ShareLink = z.infer<typeof shareLinkSchema>;
export type CloudCopy = z.infer<typeof cloudCopySchema>;

export function createCloudCopy(itemId: string): CloudCopy {
  return {
    id: itemId,
    attemptedPhotoIds: [],
    uploadedPhotoIds: [],
    csv: null,
    link: null,
    isDiscarded: false,
  };
}

export function getMissingPhotos(copy: CloudCopy | null, item: Item) {
  return item.photos.filter((photo) => !copy?.uploadedPhotoIds.includes(photo.id));
}

/** Remote photos whose local photo was deleted. `item` is null when the Item was deleted. */
export function getOrphanedPhotoIds(copy: CloudCopy, item: Item | null): string[] {
  const localPhotoIds = new Set(item?.photos.map((photo) => photo.id));
  return copy.attemptedPhotoIds.filter((photoId) => !localPhotoIds.has(photoId));
}

export function isCopyCurrent(copy: CloudCopy | null, item: Item): boolean {
  return (
    copy?.csv?.itemUpdatedAt === item.updatedAt &&
    getMissingPhotos(copy, item).length === 0 &&
    getOrphanedPhotoIds(copy, item).length === 0
  );
}

export function getActiveLink(copy: CloudCopy | null): ShareLink | null {
  return copy?.link && Date.parse(copy.link.expiresAt) > Date.now() ? copy.link : null;
}
