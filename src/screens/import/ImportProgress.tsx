import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Column, Row } from '../../ui/Stack';
import { useServices } from '../servicesContext';

const PHASE_LABELS = { reading: 'Reading…', saving: 'Saving…' };

export function ImportProgress() {
  const { fileImport } = useServices();
  const progress = useStore(fileImport.state, (state) => state.progress);
  if (!progress) return null;
  return (
    <Row gap="lg">
      <Column fills>
        <ProgressBar label={PHASE_LABELS[progress.phase]} fraction={progress.fraction} />
      </Column>
      <Button label="Cancel" onPress={fileImport.cancelTask} />
    </Row>
  );
}
