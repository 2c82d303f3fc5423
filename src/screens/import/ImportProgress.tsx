import { useStore } from 'zustand';
import { ProgressBar } from '../../ui/ProgressBar';
import { useServices } from '../servicesContext';

const PHASE_LABELS = { reading: 'Reading…', saving: 'Saving…' };

export function ImportProgress() {
  const { fileImport } = useServices();
  const progress = useStore(fileImport.state, (state) => state.progress);
  if (!progress) return null;
  return (
    <ProgressBar
      label={PHASE_LABELS[progress.phase]}
      fraction={progress.fraction}
      onCancel={fileImport.cancelTask}
    />
  );
}
