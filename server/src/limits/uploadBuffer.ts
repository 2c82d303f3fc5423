import type { IncomingMessage } from 'node:http';
import { BYTES_PER_MB } from '../config';
import { HttpError } from '../httpError';

/** The most that all uploads to one instance hold in memory together. */
const MAX_BUFFERED_BYTES = 96 * BYTES_PER_MB;

export type UploadBuffer = ReturnType<typeof createUploadBuffer>;

/** Counts bytes as they arrive, so that a client cannot reserve memory merely by declaring a size. */
export function createUploadBuffer(maxFileMb: number, maxBufferedBytes = MAX_BUFFERED_BYTES) {
  let bufferedBytes = 0;

  function checkFileSize(sizeBytes: number): void {
    if (sizeBytes > maxFileMb * BYTES_PER_MB) {
      throw new HttpError(413, `A file may be at most ${maxFileMb} MB`);
    }
  }

  return {
    /** Reads the body of `request`, which counts as buffered until `consumeBody` settles. */
    async readBody(
      request: IncomingMessage,
      consumeBody: (chunks: Buffer[], sizeBytes: number) => Promise<void>,
    ) {
      checkFileSize(Number(request.headers['content-length'] ?? 0));
      const chunks: Buffer[] = [];
      let sizeBytes = 0;
      try {
        const stream: AsyncIterable<Buffer> = request.iterator({ destroyOnReturn: false });
        for await (const chunk of stream) {
          chunks.push(chunk);
          sizeBytes += chunk.length;
          bufferedBytes += chunk.length;
          checkFileSize(sizeBytes);
          if (bufferedBytes > maxBufferedBytes) {
            throw new HttpError(503, 'Too many concurrent uploads', { 'retry-after': 5 });
          }
        }
        await consumeBody(chunks, sizeBytes);
      } finally {
        bufferedBytes -= sizeBytes;
        // Discards the rest of a refused body, since many clients read no answer until it is sent.
        request.resume();
      }
    },
  };
}
