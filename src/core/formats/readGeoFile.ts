import type { Checkpoint } from '../longTask';
import { formatNumber } from '../units/formatNumber';
import { UserError } from '../userError';
import type { FileContent } from './feature';
import { MAX_ARCHIVE_BYTES, MAX_TEXT_BYTES } from './limits';
import { readArchive } from './readArchive';
import { readTextFile } from './readTextFile';
import type { ByteSource } from './zip/zipDirectory';

const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];

/** Reads a file of any supported format. A file that cannot be read is a UserError with the cause. */
export async function readGeoFile(
  source: ByteSource,
  checkpoint: Checkpoint,
): Promise<FileContent> {
  const isArchive = ZIP_SIGNATURES.includes(String.fromCharCode(...(await source.readRange(0, 4))));
  const maxBytes = isArchive ? MAX_ARCHIVE_BYTES : MAX_TEXT_BYTES;
  if (source.sizeBytes > maxBytes) {
    throw new UserError(
      `This file is larger than ${formatNumber(maxBytes / 1e6, 0)} MB. Export a smaller part of it.`,
    );
  }
  if (isArchive) return readArchive(source, checkpoint);
  return readTextFile(await source.readRange(0, source.sizeBytes), checkpoint);
}
