import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatAccuracy, formatFixAge, rateAccuracy } from '../../../core/recording/fixStatus';
import { MapPill } from '../map/MapPill';
import { useSettings } from '../useSettings';
import type { LiveFix } from './useLiveFix';

const RATING_LOOKS = {
  Good: { icon: LocateFixed, tone: 'primary' },
  Fair: { icon: Locate, tone: 'warning' },
  Poor: { icon: TriangleAlert, tone: 'danger' },
} as const;

/** "±4 m Good", or why there is no such fix. */
export function AccuracyPill({ access, canUseGps, fix, staleAgeS }: LiveFix) {
  const { units } = useSettings();
  if (access !== null && !canUseGps)
    return <MapPill icon={LocateOff} tone="muted" label="No GPS" />;
  if (!fix) return <MapPill icon={Locate} tone="muted" label="Searching for GPS…" />;
  if (staleAgeS !== null) {
    const label = `Last fix ${formatFixAge(staleAgeS)} ago`;
    return <MapPill icon={ClockAlert} tone="warning" label={label} />;
  }
  const accuracy = formatAccuracy(fix, units);
  if (fix.accuracyM === null) return <MapPill icon={Locate} tone="muted" label={accuracy} />;
  const rating = rateAccuracy(fix);
  return <MapPill {...RATING_LOOKS[rating]} label={`${accuracy} ${rating}`} />;
}
