import { concatBytes } from '@noble/hashes/utils.js';
import type { EncodedImage } from '../../ports/imageEncoder';

// Marker codes from ITU-T T.81, table B.1.
const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
/** Baseline, extended sequential and progressive. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const FIRST_APPLICATION_MARKER = 0xffe0;
/** JFIF, the ICC profile and Adobe's colour transform, which decoders need. */
const COLOR_MARKERS = [0xffe0, 0xffe2, 0xffee];

/** Removes EXIF (with its GPS tags and orientation), XMP, IPTC and comments, without decoding. */
export function stripJpegMetadata(jpeg: Uint8Array): EncodedImage {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  if (view.getUint16(0) !== START_OF_IMAGE) throw new Error('Missing JPEG start-of-image marker');

  const segments = [jpeg.subarray(0, 2)];
  let size: { width: number; height: number } | null = null;
  let offset = 2;
  while (view.getUint16(offset) !== START_OF_SCAN) {
    const marker = view.getUint16(offset);
    const endOffset = offset + 2 + view.getUint16(offset + 2);
    if (START_OF_FRAME_MARKERS.includes(marker)) {
      size = { height: view.getUint16(offset + 5), width: view.getUint16(offset + 7) };
    }
    if (marker < FIRST_APPLICATION_MARKER || COLOR_MARKERS.includes(marker)) {
      segments.push(jpeg.subarray(offset, endOffset));
    }
    offset = endOffset;
  }
  if (!size) throw new Error('Missing JPEG start-of-frame segment');
  return { ...size, bytes: concatBytes(...segments, jpeg.subarray(offset)) };
}
