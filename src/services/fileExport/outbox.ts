import { toSafeFileName } from '../../core/formats/fileName';
import type { Item } from '../../core/items/model';
import { OUTBOX_DIRECTORY, type Files } from '../../ports/files';
import { writeStreamedFile, type ContentWriter } from '../writeStreamedFile';

/** The base name for an export of `items`: the Item's name, or "3 records". */
export function getExportName(items: readonly Item[]): string {
  return items.length === 1 && items[0] ? toSafeFileName(items[0].name) : `${items.length} records`;
}

/**
 * Streams a file for another app and returns its path. Each file has its own directory, because
 * that app may still be reading an earlier file of the same name.
 */
export async function writeOutboxFile(
  files: Files,
  fileName: string,
  writeContent: ContentWriter<void>,
): Promise<string> {
  const path = `${OUTBOX_DIRECTORY}/${crypto.randomUUID()}/${fileName}`;
  await writeStreamedFile(files, path, writeContent);
  return path;
}
