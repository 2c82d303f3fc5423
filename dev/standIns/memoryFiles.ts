import { concatBytes } from '@noble/hashes/utils.js';
import type { Files, ReadableFile } from '../../src/ports/files';

export function createReadableFile(name: string, bytes: Uint8Array): ReadableFile {
  return {
    name,
    sizeBytes: bytes.length,
    readRange: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

export function createMemoryFiles(): Files {
  const entries = new Map<string, { bytes: Uint8Array; modifiedAtMs: number }>();

  function readFile(path: string) {
    const entry = entries.get(path);
    return entry ? Promise.resolve(entry.bytes) : Promise.reject(new Error(`No file at ${path}`));
  }

  function writeFile(path: string, bytes: Uint8Array) {
    entries.set(path, { bytes: new Uint8Array(bytes), modifiedAtMs: Date.now() });
    return Promise.resolve();
  }

  return {
    readFile,
    writeFile,
    openFile: async (path) => createReadableFile(path.replace(/.*\//, ''), await readFile(path)),
    async createWriter(path) {
      const chunks: Uint8Array[] = [];
      await writeFile(path, new Uint8Array());
      return {
        append: (bytes) => Promise.resolve(void chunks.push(new Uint8Array(bytes))),
        close: () => writeFile(path, concatBytes(...chunks)),
      };
    },
    removeFile: (path) => Promise.resolve(void entries.delete(path)),
    listFiles: (directory) =>
      Promise.resolve(
        [...entries]
          .filter(([path]) => path.startsWith(`${directory}/`))
          .map(([path, { bytes, modifiedAtMs }]) => ({
            path,
            sizeBytes: bytes.length,
            modifiedAtMs,
          })),
      ),
    resolveUri: (path) => Promise.resolve(`memory:///${path}`),
  };
}
