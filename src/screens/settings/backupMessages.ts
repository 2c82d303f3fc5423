import { formatCount } from '../../core/units/formatNumber';
import type { ShareOutcome } from '../../ports/sharing';
import type { RestoreCounts } from '../../services/backup/restoreBackup';
import type { BackupResult } from '../../services/backup/writeBackup';

export interface BackupMessage {
  title: string;
  message: string;
  hasProblem: boolean;
}

const formatRecords = (count: number) => formatCount(count, 'record');
const joinSentences = (sentences: (string | false)[]) => sentences.filter(Boolean).join(' ');

export function describeBackup(result: BackupResult, outcome: ShareOutcome): BackupMessage {
  if (outcome === 'cancelled') {
    return { title: 'Backup not saved', message: 'Sharing was cancelled.', hasProblem: true };
  }
  const { itemCount, photoCount, missingPhotoCount } = result;
  const isDownloaded = outcome === 'downloaded';
  return {
    title: isDownloaded ? 'Backup downloaded' : 'Backup created',
    message: joinSentences([
      `It holds ${formatRecords(itemCount)} and ${formatCount(photoCount, 'photo')}.`,
      missingPhotoCount > 0 &&
        `${formatCount(missingPhotoCount, 'photo')} could not be found on this device.`,
      // The phones' share sheets do not report whether the file was saved.
      !isDownloaded && 'Check that the file arrived where you sent it.',
    ]),
    hasProblem: missingPhotoCount > 0,
  };
}

export function describeRestore({ added, updated, kept, damaged }: RestoreCounts): BackupMessage {
  const message = joinSentences([
    added > 0 && `${formatRecords(added)} added.`,
    updated > 0 && `${formatRecords(updated)} updated.`,
    kept > 0 && `${formatRecords(kept)} already up to date.`,
    damaged > 0 && `${formatRecords(damaged)} could not be read. Try another copy of the backup.`,
  ]);
  return {
    title: damaged > 0 ? 'The backup is damaged' : 'Backup restored',
    message: message || 'It holds no records.',
    hasProblem: damaged > 0,
  };
}
