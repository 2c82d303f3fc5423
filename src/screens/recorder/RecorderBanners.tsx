import { useStore } from 'zustand';
import { VERTEX_LIMIT_MESSAGE } from '../../core/recording/step';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useServices } from '../servicesContext';
import { LocationBanner } from '../widgets/location/LocationBanner';
import { describeError } from '../widgets/showError';
import { useAction } from '../widgets/useAction';
import type { RecorderStatus } from './recorderStatus';

/** Shows only the most urgent banner, so that the map keeps its room on a small phone. */
export function RecorderBanners({ recording, liveFix }: RecorderStatus) {
  const { recorder } = useServices();
  const writeError = useStore(recorder.state, (state) => state.writeError);
  const isForegroundOnly = useStore(recorder.state, (state) => state.isForegroundOnly);
  const retryWrite = useAction(recorder.retryWrite);

  if (writeError) {
    const message = `${describeError(writeError.cause)} Keep the app open until this is saved.`;
    return (
      <Banner tone="danger" title="Latest changes not saved yet" message={message}>
        <Button label="Try again" isBusy={retryWrite.isBusy} onPress={() => retryWrite.run()} />
      </Banner>
    );
  }
  if (recording.isAtVertexLimit) {
    return (
      <Banner tone="warning" title="Paused: point limit reached" message={VERTEX_LIMIT_MESSAGE} />
    );
  }
  if (liveFix.access !== 'granted') return <LocationBanner access={liveFix.access} />;
  if (!isForegroundOnly) return null;
  return (
    <Banner
      tone="warning"
      title="Keep the screen on"
      message="Tracking with the screen off could not start."
    />
  );
}
