export const JPEG_QUALITY = 0.8;
export const UNREADABLE_IMAGE_MESSAGE = 'This photo could not be read. Try a JPEG or PNG picture.';

export interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /**
   * An upright JPEG without metadata, shrunk to fit `maxSidePx` and never enlarged. Rejects with a
   * UserError when the source is not an image. The source is left in place.
   */
  encodeJpeg(sourceUri: string, maxSidePx: number): Promise<EncodedImage>;
}
