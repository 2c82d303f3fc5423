import { toSafeFileName } from '../../core/formats/fileName';
import type { Item } from '../../core/items/model';
import { OUTBOX_DIRECTORY, type Files } from '../../ports/files';

/** The base name for an export of `items`: the Item's name, or "3 records". */
export function getExportName(items: readonly Item[]): string {
  return items.length === 1 && items[0] ? toSafeFileName(items[0].name) : `${items.length} records`;
}

/**
 * Streams a file for another app and returns its path. Each file has its own directory, because
 * that app may still be reading an earlier file of the same name. A failure leaves no file.
 */
export async function writeOutboxFile(
  files: Files,
  fileName: string,
  writeContent: (append: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
): Promise<string> {
  const path = `${OUTBOX_DIRECTORY}/${crypto.randomUUID()}/${fileName}`;
  const writer = await files.createWriter(path);
  try {
    await writeContent((bytes) => writer.append(bytes)).finally(() => writer.close());
    return path;
  } catch (error) {
    await files.removeFile(path);
    throw error;
  }
}
