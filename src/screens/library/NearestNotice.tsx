import { Text } from '../../ui/Text';
import { LocationBanner } from '../widgets/location/LocationBanner';
import { useLiveFix } from '../widgets/location/useLiveFix';

/** Says why the list cannot be sorted by distance yet. */
export function NearestNotice() {
  const { access, canUseGps } = useLiveFix();
  if (!canUseGps) return <LocationBanner access={access} />;
  return (
    <Text variant="caption" tone="muted" role="status">
      Finding your position to sort by distance…
    </Text>
  );
}
