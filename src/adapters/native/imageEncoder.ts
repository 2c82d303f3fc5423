import { getImageMetaData, Image } from 'react-native-compressor';
import { UserError } from '../../core/userError';
import {
  JPEG_QUALITY,
  UNREADABLE_IMAGE_MESSAGE,
  type ImageEncoder,
} from '../../ports/imageEncoder';
import { stripJpegMetadata } from './jpegMetadata';

/** `atob` is native code in Hermes, and skips the line breaks that Android inserts. */
function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

async function compressToBase64(sourceUri: string, maxSidePx: number): Promise<string> {
  try {
    // On iOS this rejects an undecodable file, for which `compress` raises a fatal NSException.
    await getImageMetaData(sourceUri);
    return await Image.compress(sourceUri, {
      // The manual method enlarges small images.
      compressionMethod: 'auto',
      maxWidth: maxSidePx,
      maxHeight: maxSidePx,
      quality: JPEG_QUALITY,
      output: 'jpg',
      // With URI output the library returns the untouched source whenever that has fewer bytes.
      returnableOutputType: 'base64',
    });
  } catch (cause) {
    throw new UserError(UNREADABLE_IMAGE_MESSAGE, { cause });
  }
}

export function createNativeImageEncoder(): ImageEncoder {
  return {
    // The library rotates the pixels upright, but on iOS it copies the source's GPS tags.
    encodeJpeg: async (sourceUri, maxSidePx) =>
      stripJpegMetadata(decodeBase64(await compressToBase64(sourceUri, maxSidePx))),
  };
}
