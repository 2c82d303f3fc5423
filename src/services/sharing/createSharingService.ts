import type { FileFormat } from '../../core/formats/fileFormats';
import { toSafeFileName } from '../../core/formats/fileName';
import type { Photo } from '../../core/items/model';
import { createCheckpoint, type Checkpoint, type TaskOptions } from '../../core/longTask';
import { EmailTooLargeError, MAX_EMAIL_BYTES, type EmailMode } from '../../core/sharing/emailSize';
import type { ExportChannel } from '../../core/sharing/exportJob';
import { formatSubject, formatSummary } from '../../core/sharing/messageText';
import { UserError } from '../../core/userError';
import type { Adapters } from '../../ports/adapters';
import type { Attachment, ShareOutcome } from '../../ports/sharing';
import type { CloudService } from '../cloud/createCloudService';
import type { FileExportService } from '../fileExport/createFileExportService';
import type { ItemsService } from '../items/createItemsService';
import type { SettingsService } from '../settings/createSettingsService';
import { createAttachmentBuilder, toPhotoAttachment } from './attachments';
import type { ExportRecordStore } from './exportRecordStore';

export interface ShareResult {
  outcome: ShareOutcome;
  /** True when the channel was unavailable and the system share sheet was used instead. */
  usedFallback: boolean;
}

interface Dependencies extends Pick<Adapters, 'files' | 'imageEncoder' | 'sharing'> {
  cloud: CloudService | null;
  fileExport: FileExportService;
  items: ItemsService;
  records: ExportRecordStore;
  settings: SettingsService;
}

export function createSharingService(dependencies: Dependencies) {
  const { cloud, fileExport, items, records, settings, sharing } = dependencies;
  const builder = createAttachmentBuilder(dependencies);

  async function runJob(
    channel: ExportChannel,
    itemIds: readonly string[],
    task: () => Promise<ShareResult>,
  ) {
    const job = await records.addJob(channel, itemIds);
    try {
      await records.setJobState(job.id, 'running');
      const result = await task();
      if (result.outcome === 'unavailable') throw new UserError('This device cannot share files.');
      if (result.outcome === 'cancelled') await records.failJob(job.id, 'Cancelled');
      else await records.setJobState(job.id, 'done');
      return result;
    } catch (error) {
      await records.failJob(job.id, error);
      throw error;
    }
  }

  async function attachFiles(
    csv: Attachment,
    photos: Photo[],
    mode: EmailMode,
    checkpoint: Checkpoint,
  ) {
    const maxPhotoBytes = MAX_EMAIL_BYTES - (await builder.getTotalBytes([csv]));
    if (mode === 'link') return maxPhotoBytes >= 0 ? [csv] : [];
    const photoFiles =
      mode === 'smaller'
        ? await builder.writeSmallerCopies(photos, maxPhotoBytes, checkpoint)
        : photos.map(toPhotoAttachment);
    const attachments = [csv, ...photoFiles];
    const totalBytes = await builder.getTotalBytes(attachments);
    if (totalBytes > MAX_EMAIL_BYTES && mode !== 'unlimited') {
      throw new EmailTooLargeError(totalBytes, mode === 'original' && maxPhotoBytes > 0);
    }
    return attachments;
  }

  function sendEmail(itemIds: readonly string[], mode: EmailMode, options: TaskOptions = {}) {
    return runJob('email', itemIds, async () => {
      const checkpoint = createCheckpoint(options);
      const links = mode === 'link' ? await exportWithLinks(itemIds) : undefined;
      const loadedItems = await items.loadItems(itemIds);
      const photos = loadedItems.flatMap(({ item }) => item.photos);
      const csv = await fileExport.exportItems(itemIds, 'csv', options);
      const attachments = await attachFiles(csv, photos, mode, checkpoint);
      const subject = formatSubject(loadedItems);
      const body = formatSummary(loadedItems, settings.state.getState().units, links);
      await checkpoint(1);
      const outcome = await sharing.composeEmail({ subject, body, attachments });
      if (outcome !== 'unavailable') return { outcome, usedFallback: false };

      // The share sheet takes one file and no text, so a link cannot stand in for the photos.
      const zipEntries = links ? [csv, ...photos.map(toPhotoAttachment)] : attachments;
      const zipName = `${toSafeFileName(subject)}.zip`;
      const file =
        photos.length > 0 ? await builder.writeZip(zipName, zipEntries, checkpoint) : csv;
      return { outcome: await sharing.shareFile(file), usedFallback: true };
    });
  }

  function exportWithLinks(itemIds: readonly string[]) {
    if (!cloud) throw new UserError('Cloud export is not set up.');
    return cloud.exportWithLinks(itemIds);
  }

  function sendTextMessage(itemIds: readonly string[], options: TaskOptions = {}) {
    return runJob('sms', itemIds, async () => {
      const body = formatSummary(await items.loadItems(itemIds), settings.state.getState().units);
      const attachment = await fileExport.exportItems(itemIds, 'csv', options);
      const outcome = await sharing.composeTextMessage({ body, attachment });
      if (outcome !== 'unavailable') return { outcome, usedFallback: false };
      return { outcome: await sharing.shareFile(attachment), usedFallback: true };
    });
  }

  function shareFile(itemIds: readonly string[], format: FileFormat, options: TaskOptions = {}) {
    return runJob('file', itemIds, async () => {
      const file = await fileExport.exportItems(itemIds, format, options);
      return { outcome: await sharing.shareFile(file), usedFallback: false };
    });
  }

  return { sendEmail, sendTextMessage, shareFile };
}
