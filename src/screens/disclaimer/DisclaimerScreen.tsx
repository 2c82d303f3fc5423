import Footprints from 'lucide-react-native/icons/footprints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../../core/disclaimer';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScrollBody } from '../../ui/Screen';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { useServices } from '../servicesContext';
import { FieldIllustration } from '../widgets/FieldIllustration';
import { useAction } from '../widgets/useAction';

/** In a shorter window the illustration would push the warning below the Accept button. */
const MIN_ILLUSTRATED_HEIGHT = 640;

export function DisclaimerScreen() {
  const { settings } = useServices();
  const isShortWindow = useIsShortWindow(MIN_ILLUSTRATED_HEIGHT);
  const accept = useAction(() => settings.updateSettings({ disclaimerAccepted: true }));
  return (
    <Screen
      title="Gps Area Mapping"
      leading={null}
      footer={
        <Button label="Accept" variant="primary" isBusy={accept.isBusy} onPress={accept.run} />
      }
    >
      <ScrollBody>
        {!isShortWindow && (
          <View style={styles.illustration}>
            <FieldIllustration />
          </View>
        )}
        <Banner tone="warning" title={DISCLAIMER_TITLE} message={DISCLAIMER_TEXT} />
        <View>
          <ListRow
            icon={Footprints}
            label="Walk, ride or drive round it"
            description="See the area and length as you go, and how close they are."
          />
          <ListRow
            icon={WifiOff}
            label="No signal needed"
            description="Each point is saved the moment it is recorded."
          />
          <ListRow
            icon={ShieldCheck}
            label="No account"
            description="Your records stay on this device until you share them."
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center' } });
