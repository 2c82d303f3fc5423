import { View } from 'react-native';
import { Column } from './Stack';
import { Text } from './Text';
import { createStylesHook, radius } from './theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(Math.max(fraction, 0), 1));
  return (
    <Column
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.divider },
  fill: { height: 8, borderRadius: radius.round, backgroundColor: colors.primary },
}));
