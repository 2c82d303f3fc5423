import type { ReadableFile } from '../../ports/files';

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function toReadableFile(file: File): ReadableFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readRange: (offset, length) => readBlobBytes(file.slice(offset, offset + length)),
  };
}
