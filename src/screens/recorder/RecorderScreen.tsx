import { useEffect, useState } from 'react';
import type { RecordingSnapshot } from '../../services/recorder/recorderState';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Spinner } from '../../ui/Spinner';
import { showToast } from '../../ui/toast';
import type { ScreenProps } from '../routes';
import { useServices } from '../servicesContext';
import { describeError, showError } from '../widgets/showError';
import { useForegroundStore } from '../widgets/useForegroundStore';
import { RecorderView } from './RecorderView';

const NO_RECORDING_MESSAGE = 'Go back and choose New Path or New Area.';

export function RecorderScreen({ route }: ScreenProps<'Recorder'>) {
  const kind = route.params?.kind;
  const { recorder } = useServices();
  const { recording: openRecording } = useForegroundStore(recorder.state);
  const [isStarting, setIsStarting] = useState(kind !== undefined);
  const [emptyMessage, setEmptyMessage] = useState(NO_RECORDING_MESSAGE);
  // The last snapshot stays on screen during the transition after Finish or Discard.
  const [recording, setRecording] = useState<RecordingSnapshot | null>(null);
  if (!isStarting && openRecording && openRecording !== recording) setRecording(openRecording);

  useEffect(() => {
    async function startRecording() {
      if (!kind || (await recorder.start(kind))) return;
      showToast('Finish or discard this recording to start another.');
    }
    startRecording()
      .catch((error: unknown) => setEmptyMessage(describeError(error)))
      .finally(() => setIsStarting(false));
    return () => void recorder.discardIfEmpty().catch(showError);
  }, [recorder, kind]);

  if (recording) return <RecorderView key={recording.itemId} recording={recording} />;
  return (
    <Screen title="Recorder">
      {isStarting ? (
        <Spinner />
      ) : (
        <EmptyState title="Nothing is recording" message={emptyMessage} />
      )}
    </Screen>
  );
}
