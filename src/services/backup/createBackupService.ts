import type { TaskOptions } from '../../core/longTask';
import { UserError } from '../../core/userError';
import type { FilePicker } from '../../ports/filePicker';
import type { ReadableFile } from '../../ports/files';
import type { Locks } from '../../ports/locks';
import type { Attachment, Sharing } from '../../ports/sharing';
import type { BackupDependencies } from './backupDependencies';

const LOCK_NAME = 'backup';

interface Dependencies extends BackupDependencies {
  filePicker: Pick<FilePicker, 'pickFiles'>;
  locks: Locks;
  sharing: Pick<Sharing, 'shareFile'>;
}

export function createBackupService({ filePicker, locks, sharing, ...dependencies }: Dependencies) {
  return {
    async createBackup(options: TaskOptions = {}) {
      const { writeBackup } = await import('./writeBackup');
      return locks.runExclusive(LOCK_NAME, () => writeBackup(dependencies, options));
    },

    async shareBackup(attachment: Attachment) {
      const outcome = await sharing.shareFile(attachment);
      if (outcome === 'unavailable') {
        throw new UserError('No app on this device can save the backup file.');
      }
      return outcome;
    },

    async pickBackupFile(): Promise<ReadableFile | null> {
      return (await filePicker.pickFiles({ multiple: false }))[0] ?? null;
    },

    async restoreBackup(file: ReadableFile, options: TaskOptions = {}) {
      const { restoreBackup } = await import('./restoreBackup');
      return locks.runExclusive(LOCK_NAME, () => restoreBackup(dependencies, file, options));
    },
  };
}
