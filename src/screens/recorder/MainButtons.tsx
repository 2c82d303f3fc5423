import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { formatMissingPoints } from '../../core/items/minimumPoints';
import { Button, type ButtonProps } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { spacing } from '../../ui/theme';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { useGpsPoint } from '../widgets/location/useGpsPoint';
import { useAction } from '../widgets/useAction';
import type { RecorderStatus } from './recorderStatus';

interface MainButtonsProps extends RecorderStatus {
  /** Null unless the user is drawing. */
  onAddAtCrosshair: (() => void) | null;
  onAverage: () => void;
}

export function MainButtons(props: MainButtonsProps) {
  const { recording, liveFix, isPaused, isLoopClosed, onAddAtCrosshair, onAverage } = props;
  const { recorder } = useServices();
  const navigation = useAppNavigation();
  const getGpsPoint = useGpsPoint();
  const { missingPointCount } = recording;

  const resume = useAction(recorder.resume);
  const addGpsPoint = useAction(async () => {
    const point = await getGpsPoint();
    if (point) await recorder.addPoint(point);
  });
  const finish = useAction(async () => {
    const item = await recorder.finish();
    navigation.popTo('Details', { itemId: item.id });
  });

  function getNextStep(): ButtonProps {
    if (isPaused) {
      const disabled = recording.isAtVertexLimit;
      return { icon: Play, label: 'Resume', disabled, onPress: () => resume.run() };
    }
    if (onAddAtCrosshair) return { icon: Crosshair, label: 'Add here', onPress: onAddAtCrosshair };
    return {
      icon: MapPinPlus,
      label: 'Add GPS point',
      disabled: !liveFix.fix,
      onPress: () => addGpsPoint.run(),
      onLongPress: onAverage,
    };
  }

  return (
    <Row gap="lg" style={styles.row}>
      <Button
        {...getNextStep()}
        layout="large"
        variant={isLoopClosed ? 'tonal' : 'primary'}
        style={styles.nextStep}
      />
      <Button
        label="Finish"
        layout="large"
        variant={isLoopClosed ? 'primary' : 'tonal'}
        caption={missingPointCount > 0 ? formatMissingPoints(missingPointCount) : undefined}
        disabled={missingPointCount > 0}
        isBusy={finish.isBusy}
        onPress={() => finish.run()}
        style={styles.finish}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  nextStep: { flex: 2, paddingHorizontal: spacing.sm },
  finish: { flex: 1, paddingHorizontal: spacing.xs },
});
