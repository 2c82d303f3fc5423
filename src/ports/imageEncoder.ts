export interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface ImageEncoder {
  /** An upright JPEG without metadata, shrunk to fit `maxSidePx` and never enlarged. */
  encodeJpeg(sourceUri: string, maxSidePx: number): Promise<EncodedImage>;
}
