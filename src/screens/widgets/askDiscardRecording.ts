import { formatCount } from '../../core/units/formatNumber';
import type { RecordingSnapshot } from '../../services/recorder/recorderState';
import { askConfirmation } from '../../ui/dialog';

export function askDiscardRecording({ addedCount, target }: RecordingSnapshot): Promise<boolean> {
  const loss = `This deletes ${formatCount(addedCount, 'point')} and any photos taken with this recording.`;
  return askConfirmation({
    title: 'Discard this recording?',
    message: target ? `${loss} The saved record stays as it was.` : loss,
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}
