import { FILE_FORMATS, type FileFormat } from '../../core/formats/fileFormats';
import { createCheckpoint, type TaskOptions } from '../../core/longTask';
import { UserError } from '../../core/userError';
import type { Files } from '../../ports/files';
import type { Attachment } from '../../ports/sharing';
import type { ItemsService } from '../items/createItemsService';
import { getExportName, writeOutboxFile } from './outbox';

interface Dependencies {
  files: Files;
  items: Pick<ItemsService, 'loadItems'>;
}

export function createFileExportService({ files, items }: Dependencies) {
  async function exportItems(
    itemIds: readonly string[],
    format: FileFormat,
    options?: TaskOptions,
  ): Promise<Attachment> {
    const { writeGeoFile } = await import('../../core/formats/writeGeoFile');
    const loadedItems = await items.loadItems(itemIds);
    if (loadedItems.length === 0) throw new UserError('These records no longer exist.');

    const fileName = `${getExportName(loadedItems.map(({ item }) => item))}.${format}`;
    const path = await writeOutboxFile(files, fileName, (append) =>
      writeGeoFile(loadedItems, format, {
        append,
        readPhoto: (photo) => files.readFile(photo.localUri),
        checkpoint: createCheckpoint(options),
      }),
    );
    return { path, mimeType: FILE_FORMATS[format].mimeType };
  }

  return { exportItems };
}

export type FileExportService = ReturnType<typeof createFileExportService>;
