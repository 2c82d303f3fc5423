import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import { rateAccuracy } from '../../core/recording/fixStatus';
import { MapPill } from '../widgets/map/MapPill';
import { useSettings } from '../widgets/useSettings';
import type { RecorderStatus } from './recorderStatus';

/** Offers Finish for a closed loop, or says why fixes are arriving and points are not. */
export function WalkNotice({ recording, liveFix, isPaused, isLoopClosed }: RecorderStatus) {
  const { autoTrack } = useSettings();
  if (isLoopClosed) {
    const isPastStart = recording.closure?.isNearStart === false;
    const label = isPastStart ? 'Loop closed: overlap left out' : 'Back at the start: tap Finish';
    return <MapPill role="status" icon={Flag} tone="onPrimary" label={label} />;
  }
  if (!autoTrack || isPaused || !liveFix.fix || liveFix.staleAgeS !== null) return null;
  if (rateAccuracy(liveFix.fix) === 'Poor') {
    const label = 'Auto-track waits for better GPS';
    return <MapPill role="status" icon={CirclePause} tone="warning" label={label} />;
  }
  if (!recording.isAtRest) return null;
  return (
    <MapPill role="status" icon={CirclePause} tone="muted" label="Standing still: refining point" />
  );
}
