import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, useState } from 'react';
import type { TaskOptions } from '../../core/longTask';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { Column, Row } from '../../ui/Stack';
import { showToast } from '../../ui/toast';
import { useServices } from '../servicesContext';
import { describeError } from '../widgets/showError';
import { useAction } from '../widgets/useAction';
import { describeBackup, describeRestore, type BackupMessage } from './backupMessages';

const BACKUP_TEXTS = {
  running: 'Backing up',
  failed: 'Backup failed',
  cancelled: 'Backup cancelled',
};
const RESTORE_TEXTS = {
  running: 'Restoring',
  failed: 'Restore failed',
  cancelled: 'Restore stopped. Run it again to add the remaining records.',
};

export function BackupSection() {
  const { backup } = useServices();
  const [task, setTask] = useState<{ label: string; controller: AbortController } | null>(null);
  const [fraction, setFraction] = useState(0);
  const [result, setResult] = useState<BackupMessage | null>(null);

  useEffect(() => () => task?.controller.abort(), [task]);

  async function runTask(
    texts: typeof BACKUP_TEXTS,
    run: (options: TaskOptions) => Promise<BackupMessage>,
  ) {
    const controller = new AbortController();
    setTask({ label: texts.running, controller });
    setFraction(0);
    setResult(null);
    try {
      setResult(await run({ signal: controller.signal, onProgress: setFraction }));
    } catch (error) {
      if (controller.signal.aborted) showToast(texts.cancelled);
      else setResult({ title: texts.failed, message: describeError(error), hasProblem: true });
    } finally {
      setTask(null);
    }
  }

  const createBackup = useAction(() =>
    runTask(BACKUP_TEXTS, async (options) => {
      const created = await backup.createBackup(options);
      return describeBackup(created, await backup.shareBackup(created.attachment));
    }),
  );

  const restoreBackup = useAction(async () => {
    const file = await backup.pickBackupFile();
    if (!file) return;
    await runTask(RESTORE_TEXTS, async (options) =>
      describeRestore(await backup.restoreBackup(file, options)),
    );
  });

  const isBusy = createBackup.isBusy || restoreBackup.isBusy;
  return (
    <Section title="Backup">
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
      {task && (
        <Row gap="md">
          <Column fills>
            <ProgressBar label={task.label} fraction={fraction} />
          </Column>
          <Button label="Cancel" onPress={() => task.controller.abort()} />
        </Row>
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
