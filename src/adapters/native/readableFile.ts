import { FileMode, type File } from 'expo-file-system';
import type { ReadableFile } from '../../ports/files';

/** Most of expo-file-system is synchronous; this turns its exceptions into rejections. */
export function runAsPromise<T>(task: () => T): Promise<T> {
  return new Promise((resolve) => resolve(task()));
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function toReadableFile(file: File): ReadableFile {
  if (!file.exists) throw new Error(`File does not exist: ${file.name}`);
  return {
    name: file.name,
    sizeBytes: file.size,
    readRange: (offset, length) => runAsPromise(() => readRange(file, offset, length)),
  };
}
