import CircleDot from 'lucide-react-native/icons/circle-dot';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { formatFixAge } from '../../core/recording/fixStatus';
import { formatCount } from '../../core/units/formatNumber';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useSettings } from '../widgets/useSettings';
import type { RecorderStatus } from './recorderStatus';

const POINT_NOUNS = { extend: 'new point', exclusion: 'exclusion point' };

function describeActivity({ liveFix, isPaused }: RecorderStatus, autoTrack: boolean) {
  const { fix, staleAgeS } = liveFix;
  if (isPaused) return { icon: Pause, tone: 'warning', label: 'Paused' } as const;
  if (autoTrack && (!fix || staleAgeS !== null)) {
    const label = staleAgeS === null ? 'No fix yet' : `No fix for ${formatFixAge(staleAgeS)}`;
    return { icon: LocateOff, tone: 'warning', label } as const;
  }
  return { icon: CircleDot, tone: 'primary', label: 'Recording' } as const;
}

export function RecorderTitle({ onRename, ...status }: RecorderStatus & { onRename: () => void }) {
  const { name, target, addedCount } = status.recording;
  const { icon, tone, label } = describeActivity(status, useSettings().autoTrack);
  return (
    <Column gap="none">
      <Row>
        <Text isCompact variant="title" role="heading" numberOfLines={1} style={styles.text}>
          {name}
        </Text>
        {!target && <Icon glyph={Pencil} tone="muted" size={16} />}
      </Row>
      <Row gap="xs">
        <Icon glyph={icon} tone={tone} size={14} />
        <Text isCompact variant="captionStrong" tone={tone} style={styles.text}>
          {`${label} · ${formatCount(addedCount, target ? POINT_NOUNS[target.mode] : 'point')}`}
        </Text>
      </Row>
      {/* An overlay, because screen readers skip a heading that is inside a button. */}
      {!target && (
        <Touchable aria-label="Rename" onPress={onRename} style={StyleSheet.absoluteFill} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
