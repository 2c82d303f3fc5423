import { View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { createStylesHook, radius } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the target, because the platforms' own switches are too small for gloves. */
export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={<SwitchIndicator isOn={value} />} />
    </Touchable>
  );
}

/** The look of a switch, for use inside a Touchable with the switch role. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.onTrack]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 44, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  onTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 18, height: 18, borderRadius: radius.round, backgroundColor: colors.background },
}));
