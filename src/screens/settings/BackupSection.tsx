import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { useServices } from '../servicesContext';
import { describeError } from '../widgets/showError';
import { useLongAction } from '../widgets/useLongAction';
import { describeBackup, describeRestore, type BackupMessage } from './backupMessages';

const RESTORE_STOPPED: BackupMessage = {
  title: 'Restore stopped',
  message: 'Run it again to add the remaining records.',
  hasProblem: true,
};

/** Shown in a banner rather than a toast, since users look away during a long task. */
function describeFailure(title: string, error: unknown): BackupMessage {
  return { title, message: describeError(error), hasProblem: true };
}

export function BackupSection() {
  const { backup } = useServices();
  const [result, setResult] = useState<BackupMessage | null>(null);

  const createBackup = useLongAction(async (options) => {
    setResult(null);
    try {
      const created = await backup.createBackup(options);
      setResult(describeBackup(created, await backup.shareBackup(created.attachment)));
    } catch (error) {
      if (!options.signal?.aborted) setResult(describeFailure('Backup failed', error));
    }
  });

  const restoreBackup = useLongAction(async (options) => {
    setResult(null);
    const file = await backup.pickBackupFile();
    if (!file) return;
    try {
      setResult(describeRestore(await backup.restoreBackup(file, options)));
    } catch (error) {
      setResult(
        options.signal?.aborted ? RESTORE_STOPPED : describeFailure('Restore failed', error),
      );
    }
  });

  const activeAction = [createBackup, restoreBackup].find((action) => action.isBusy);
  const isBusy = activeAction !== undefined;
  return (
    <Section title="Backup">
      <Card isList>
        <ListRow
          icon={Archive}
          label="Create backup"
          description="One file with all saved records, photos and preferences. Keep it off this device."
          disabled={isBusy}
          onPress={createBackup.run}
        />
        <ListRow
          icon={ArchiveRestore}
          label="Restore backup"
          description="Adds the records from a backup file. Newer records here are kept."
          disabled={isBusy}
          onPress={restoreBackup.run}
        />
      </Card>
      {activeAction && (
        <ProgressBar
          label={createBackup.isBusy ? 'Backing up…' : 'Restoring…'}
          fraction={activeAction.fraction}
          onCancel={activeAction.cancel}
        />
      )}
      {result && (
        <Banner
          tone={result.hasProblem ? 'warning' : 'primary'}
          title={result.title}
          message={result.message}
        />
      )}
    </Section>
  );
}
