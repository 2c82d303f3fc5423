import { rethrowWriteError } from '../core/storageFull';
import type { Files } from '../ports/files';

export type ContentWriter<Result> = (
  append: (bytes: Uint8Array) => Promise<void>,
) => Promise<Result>;

/** Streams `writeContent` to `path`, and resolves with its result. A failure leaves no file. */
export async function writeStreamedFile<Result>(
  files: Files,
  path: string,
  writeContent: ContentWriter<Result>,
): Promise<Result> {
  const writer = await files.createWriter(path).catch(rethrowWriteError);
  try {
    const result = await writeContent((bytes) => writer.append(bytes));
    await writer.close();
    return result;
  } catch (error) {
    // Closing a failed writer can fail too, which would hide the cause.
    await Promise.allSettled([writer.close()]);
    await files.removeFile(path);
    rethrowWriteError(error);
  }
}
