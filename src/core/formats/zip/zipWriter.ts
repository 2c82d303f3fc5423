import crc32 from 'crc-32';
import { Deflate, Zip, type ZipInputFile } from 'fflate';

export interface ZipWriter {
  /**
   * Appends one entry. Await each call before the next. Pass `compress: false` for data that is
   * already compressed, such as JPEG.
   */
  addFile(
    name: string,
    content: Uint8Array | Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
    options?: { compress?: boolean },
  ): Promise<void>;
  /** Writes the central directory. The archive is invalid without it. */
  finish(): Promise<void>;
}

const DEFLATE_METHOD = 8;

/** Streams an archive to `append`, as Zip64 where it exceeds 4 GiB or 65,535 entries. */
export function createZipWriter(append: (bytes: Uint8Array) => Promise<void>): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await append(chunk);
  }

  return {
    async addFile(name, content, { compress = true } = {}) {
      // Zip retains every entry, so the entry must not own its compressor, as ZipDeflate would.
      const entry: ZipInputFile = { filename: name, size: 0, crc: 0, compression: DEFLATE_METHOD };
      zip.add(entry);
      // Level 0, not the "stored" method: Java's ZipInputStream rejects streamed stored entries.
      const deflate = new Deflate({ level: compress ? 1 : 0 }, (chunk, isFinal) =>
        entry.ondata?.(null, chunk, isFinal),
      );
      for await (const chunk of ArrayBuffer.isView(content) ? [content] : content) {
        entry.size += chunk.length;
        entry.crc = crc32.buf(chunk, entry.crc);
        deflate.push(chunk);
        await flushChunks();
      }
      deflate.push(new Uint8Array(0), true);
      await flushChunks();
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
