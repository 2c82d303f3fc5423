import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../src/screens/routes';
import { useServices } from '../../src/screens/servicesContext';
import { KIND_ICONS } from '../../src/screens/widgets/kindIcons';
import { useAction } from '../../src/screens/widgets/useAction';
import { useSettings } from '../../src/screens/widgets/useSettings';
import { Button } from '../../src/ui/Button';
import { Card } from '../../src/ui/Card';
import { SegmentedControl } from '../../src/ui/SegmentedControl';
import { Sheet } from '../../src/ui/Sheet';
import { layout, Row } from '../../src/ui/Stack';
import { SwitchRow } from '../../src/ui/SwitchRow';
import { Text } from '../../src/ui/Text';
import { createStylesHook, radius, spacing } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/Touchable';
import type { Simulator } from '../simulator/createSimulator';
import type { RouteName } from '../simulator/routes';

const SPEED_OPTIONS = ['1', '10', '30'].map((value) => ({ value, label: `${value}× speed` }));
const GPS_OPTIONS = [
  { value: 'device', label: 'Real GPS' },
  { value: 'granted', label: 'Simulated' },
  { value: 'denied', label: 'Denied' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'disabled', label: 'Switched off' },
] as const;

export function DevPanel({ simulator }: { simulator: Simulator }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { recorder, settings } = useServices();
  const navigation = useAppNavigation();
  const { disclaimerAccepted } = useSettings();
  const { gps, speedUp, hasPoorAccuracy, isOffline } = useStore(simulator.state);
  const [isOpen, setIsOpen] = useState(false);
  const { setState } = simulator.state;

  const walk = useAction(async (name: RouteName) => {
    setIsOpen(false);
    simulator.returnToStart();
    await settings.updateSettings({ autoTrack: true });
    if (recorder.state.getState().recording) await recorder.resume();
    else await recorder.start(name === 'field' ? 'area' : 'path');
    navigation.navigate('Recorder', undefined, { pop: true });
    simulator.walkRoute(name);
  });

  if (!disclaimerAccepted) return null;
  return (
    <>
      <Touchable
        testID="dev-panel-button"
        hitSlop={spacing.lg}
        onPress={() => setIsOpen(true)}
        style={[styles.tab, { top: insets.top }]}
      >
        <Text variant="captionStrong" tone="warning" allowFontScaling={false}>
          Dev panel
        </Text>
      </Touchable>
      <Sheet title="Dev panel" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Row wraps>
          <Button
            label="Walk a field"
            icon={KIND_ICONS.area}
            variant="primary"
            onPress={() => walk.run('field')}
            style={layout.grow}
          />
          <Button
            label="Walk a trail"
            icon={KIND_ICONS.path}
            variant="tonal"
            onPress={() => walk.run('trail')}
            style={layout.grow}
          />
        </Row>
        <SegmentedControl
          label="Speed"
          options={SPEED_OPTIONS}
          value={String(speedUp)}
          onChange={(value) => setState({ speedUp: Number(value) })}
        />
        <Text variant="captionStrong" tone="muted">
          Location
        </Text>
        <SegmentedControl
          label="Location"
          options={GPS_OPTIONS}
          value={gps}
          onChange={(value) => setState({ gps: value })}
        />
        <Card isList>
          <SwitchRow
            label="Poor accuracy"
            value={hasPoorAccuracy}
            onChange={(value) => setState({ hasPoorAccuracy: value, gps: 'granted' })}
          />
          <SwitchRow
            label="Offline"
            value={isOffline}
            onChange={(value) => setState({ isOffline: value })}
          />
        </Card>
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  tab: {
    position: 'absolute',
    left: '38%',
    paddingHorizontal: spacing.sm,
    borderBottomLeftRadius: radius.regular,
    borderBottomRightRadius: radius.regular,
    backgroundColor: colors.warningSurface,
  },
}));
