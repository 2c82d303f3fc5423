import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatMissingPoints } from '../../core/items/minimumPoints';
import { Button, type ButtonProps } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { spacing } from '../../ui/theme';
import { useAppNavigation } from '../routes';
import { useServices } from '../servicesContext';
import { useGpsPoint } from '../widgets/location/useGpsPoint';
import { useAction } from '../widgets/useAction';
import type { RecorderStatus } from './recorderStatus';

const MIN_FINISH_WIDTH = 70;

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
  // With large text the two buttons stack instead of breaking their words.
  const finishWidth = MIN_FINISH_WIDTH * useWindowDimensions().fontScale;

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
    if (onAddAtCrosshair)
      return { icon: Crosshair, label: 'Add point here', onPress: onAddAtCrosshair };
    return {
      icon: MapPinPlus,
      label: 'Add GPS point',
      disabled: !liveFix.fix,
      onPress: () => addGpsPoint.run(),
      onLongPress: onAverage,
    };
  }

  return (
    <Row wraps gap="lg" style={styles.row}>
      <Button
        {...getNextStep()}
        layout="large"
        variant={isLoopClosed ? 'tonal' : 'primary'}
        style={[styles.nextStep, { flexBasis: 2 * finishWidth }]}
      />
      <Button
        label="Finish"
        layout="large"
        variant={isLoopClosed ? 'primary' : 'tonal'}
        caption={missingPointCount > 0 ? formatMissingPoints(missingPointCount) : undefined}
        disabled={missingPointCount > 0}
        isBusy={finish.isBusy}
        onPress={() => finish.run()}
        style={[styles.finish, { flexBasis: finishWidth }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  nextStep: { flexGrow: 2, flexShrink: 1, paddingHorizontal: spacing.sm },
  finish: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
