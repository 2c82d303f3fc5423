import LocateOff from 'lucide-react-native/icons/locate-off';
import { Banner } from '../../../ui/Banner';
import { showNotice } from '../../../ui/dialog';
import { Touchable } from '../../../ui/Touchable';
import { useServices } from '../../servicesContext';
import { useAction } from '../useAction';
import type { LiveFix } from './useLiveFix';

const PROBLEMS = {
  undetermined: {
    title: 'Enable location',
    message: 'Tap to let the app use GPS.',
  },
  denied: {
    title: 'Enable location',
    message: 'Tap to allow GPS in settings.',
  },
  disabled: { title: 'Enable location', message: 'It is off. Tap to switch it on.' },
  unavailable: { title: 'Enable location', message: 'GPS did not answer. Tap to check settings.' },
  approximate: {
    title: 'Enable precise location',
    message: 'Approximate location can be far off. Tap to allow precise location.',
  },
};

const BROWSER_INSTRUCTIONS =
  "Allow location for this site in your browser's settings, and check that location is switched on for this device.";

/** Says what keeps the GPS from working and links to its remedy; otherwise renders nothing. */
export function LocationBanner({ access }: Pick<LiveFix, 'access'>) {
  const { location, device } = useServices();

  const enableLocation = useAction(async () => {
    if (access === 'undetermined') return location.requestAccess();
    if (device.openSettings) {
      return device.openSettings(access === 'disabled' ? 'locationServices' : 'appPermissions');
    }
    await location.requestAccess();
    if (!location.state.getState().canUseGps) showNotice('Allow location', BROWSER_INSTRUCTIONS);
  });

  if (access === null || access === 'granted') return null;
  const { title, message } = PROBLEMS[access];
  return (
    <Touchable aria-label={title} accessibilityHint={message} onPress={() => enableLocation.run()}>
      <Banner tone="warning" icon={LocateOff} title={title} message={message} hasChevron />
    </Touchable>
  );
}
