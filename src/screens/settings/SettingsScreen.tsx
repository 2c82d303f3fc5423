import { StyleSheet } from 'react-native';
import { COORDINATE_FORMAT_LABELS, formatPosition } from '../../core/coordinates/formatPosition';
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../../core/disclaimer';
import {
  TRACK_DISTANCE_RANGE_M,
  TRACK_INTERVAL_RANGE_S,
  type Preferences,
} from '../../core/settings';
import { formatWholeLength } from '../../core/units/format';
import { Card } from '../../ui/Card';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Row } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useServices } from '../servicesContext';
import { showError } from '../widgets/showError';
import { useSettings } from '../widgets/useSettings';
import { BackupSection } from './BackupSection';
import { IntegerSettingField } from './IntegerSettingField';
import { OfflineMapsSection } from './OfflineMapsSection';
import { PremiumSection } from './PremiumSection';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
] as const;
const UNIT_EXAMPLES = { imperial: 'ft, mi, sq ft, acres, sq mi', metric: 'm, km, sq m, ha, sq km' };

const MAP_STYLE_OPTIONS = [
  { value: 'street', label: 'Street' },
  { value: 'satellite', label: 'Satellite' },
] as const;

const COORDINATE_FORMAT_OPTIONS = [
  { value: 'decimal', label: 'DD' },
  { value: 'degreesMinutes', label: 'DM' },
  { value: 'dms', label: 'DMS' },
  { value: 'utm', label: 'UTM' },
  { value: 'mgrs', label: 'MGRS' },
] as const;
const EXAMPLE_POSITION = { lat: 48.20575, lon: 9.11315 };

export function SettingsScreen() {
  const services = useServices();
  const settings = useSettings();

  function savePreferences(patch: Partial<Preferences>) {
    services.settings.updateSettings(patch).catch(showError);
  }

  return (
    <Screen title="Settings">
      <ScrollBody>
        <Section title="Units">
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={settings.units}
            onChange={(units) => savePreferences({ units })}
          />
          <Text variant="caption" tone="muted">
            {UNIT_EXAMPLES[settings.units]}
          </Text>
        </Section>
        <Section title="Coordinates">
          <SegmentedControl
            label="Coordinate format"
            options={COORDINATE_FORMAT_OPTIONS}
            value={settings.coordinateFormat}
            onChange={(coordinateFormat) => savePreferences({ coordinateFormat })}
          />
          <Text variant="caption" tone="muted">
            {COORDINATE_FORMAT_LABELS[settings.coordinateFormat]}:{' '}
            {formatPosition(EXAMPLE_POSITION, settings.coordinateFormat)}
          </Text>
        </Section>
        <Section title="Auto-track">
          <Card>
            <SwitchRow
              label="Add points as I move"
              description="After this distance or this time, whichever comes first. Standing still adds no length."
              value={settings.autoTrack}
              onChange={(autoTrack) => savePreferences({ autoTrack })}
            />
            <Row gap="md" style={styles.fields}>
              <IntegerSettingField
                label="Distance (metres)"
                hint={
                  settings.units === 'imperial'
                    ? `About ${formatWholeLength(settings.trackDistanceM, 'imperial')}`
                    : undefined
                }
                value={settings.trackDistanceM}
                range={TRACK_DISTANCE_RANGE_M}
                onChange={(trackDistanceM) => savePreferences({ trackDistanceM })}
              />
              <IntegerSettingField
                label="Interval (seconds)"
                value={settings.trackIntervalS}
                range={TRACK_INTERVAL_RANGE_S}
                onChange={(trackIntervalS) => savePreferences({ trackIntervalS })}
              />
            </Row>
          </Card>
        </Section>
        <Section title="Default map style">
          <SegmentedControl
            label="Default map style"
            options={MAP_STYLE_OPTIONS}
            value={settings.mapStyle}
            onChange={(mapStyle) => savePreferences({ mapStyle })}
          />
        </Section>
        <OfflineMapsSection />
        <BackupSection />
        <PremiumSection />
        <Section title="Disclaimer">
          <Text tone="muted">{`${DISCLAIMER_TITLE}. ${DISCLAIMER_TEXT}`}</Text>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
