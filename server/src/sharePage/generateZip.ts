import { Zip, ZipPassThrough } from 'fflate';
import { posix } from 'node:path';
import type { FileRepository, StoredFile } from '../database/fileRepository';

/** Reads only as fast as the result is consumed. Entries are named as in the CSV's photo_files. */
export async function* generateZip(
  files: FileRepository,
  storedFiles: StoredFile[],
): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  for (const file of storedFiles) {
    const entry = new ZipPassThrough(posix.basename(file.path));
    zip.add(entry);
    for await (const slice of files.readContent(file)) {
      entry.push(slice);
      yield* pendingChunks.splice(0);
    }
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
  yield* pendingChunks;
}
