import CircleDot from 'lucide-react-native/icons/circle-dot';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { formatCount } from '../../core/units/formatNumber';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { layout, Row } from '../../ui/Stack';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { askDiscardRecording } from '../widgets/askDiscardRecording';
import { describeError } from '../widgets/showError';
import { useAction } from '../widgets/useAction';
import { useForegroundStore } from '../widgets/useForegroundStore';

/** The way back into an open recording, and the choice to resume or discard an interrupted one. */
export function RecordingCard() {
  const { recorder } = useServices();
  const navigation = useAppNavigation();
  const { recording, writeError, restoreError } = useForegroundStore(recorder.state);

  const openRecorder = () => navigation.navigate('Recorder');
  const resume = useAction(async () => {
    await recorder.resume();
    openRecorder();
  });
  const discard = useAction(async () => {
    if (recording && (await askDiscardRecording(recording))) await recorder.discard();
  });

  if (!recording) {
    return (
      restoreError && (
        <Banner
          tone="danger"
          title="An unfinished recording could not be opened"
          message={describeError(restoreError.cause)}
        />
      )
    );
  }
  const message = `${recording.name} · ${formatCount(recording.addedCount, 'point')}`;

  if (recording.isInterrupted) {
    return (
      <Banner tone="warning" icon={CirclePause} title="Unfinished recording" message={message}>
        <Row wraps>
          <Button label="Discard" variant="plain" onPress={discard.run} />
          <Button label="View" variant="plain" onPress={openRecorder} />
          <Button label="Resume" variant="primary" onPress={resume.run} style={layout.grow} />
        </Row>
      </Banner>
    );
  }

  const status =
    recording.status === 'paused'
      ? ({ tone: 'warning', icon: CirclePause, title: 'Recording paused' } as const)
      : ({ tone: 'primary', icon: CircleDot, title: 'Recording in progress' } as const);
  const failure = { tone: 'danger', title: 'Latest changes not saved yet' } as const;
  return (
    <Banner {...(writeError ? failure : status)} message={message}>
      <Button label="Open recorder" variant="primary" onPress={openRecorder} />
    </Banner>
  );
}
