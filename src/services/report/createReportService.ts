import { base64 } from '@scure/base';
import { toSafeFileName } from '../../core/formats/fileName';
import { createCheckpoint, type TaskOptions } from '../../core/longTask';
import type { ReportPhoto } from '../../core/report/photoFigures';
import type { Adapters } from '../../ports/adapters';
import type { ItemsService } from '../items/createItemsService';
import { requireItem } from '../items/itemChanges';
import type { SettingsService } from '../settings/createSettingsService';

/** About 300 dots per inch at the printed size. */
const PHOTO_SIDE_PX = 700;

interface Dependencies extends Pick<Adapters, 'files' | 'imageEncoder' | 'printer'> {
  items: ItemsService;
  settings: SettingsService;
}

export function createReportService({
  files,
  imageEncoder,
  printer,
  items,
  settings,
}: Dependencies) {
  async function exportReport(itemId: string, options?: TaskOptions): Promise<void> {
    const checkpoint = createCheckpoint(options);
    const { renderReport } = await import('../../core/report/renderReport');
    const loadedItem = requireItem(await items.loadItem(itemId));
    const { name, photos } = loadedItem.item;

    const reportPhotos: ReportPhoto[] = [];
    for (const photo of photos) {
      const { bytes } = await imageEncoder.encodeJpeg(
        await files.resolveUri(photo.localUri),
        PHOTO_SIDE_PX,
      );
      reportPhotos.push({ photo, dataUri: `data:image/jpeg;base64,${base64.encode(bytes)}` });
      await checkpoint(reportPhotos.length / (photos.length + 1));
    }

    const html = renderReport(loadedItem, reportPhotos, settings.state.getState());
    await printer.exportPdf({ html, fileName: `${toSafeFileName(name)}.pdf` });
  }

  return { exportReport };
}
