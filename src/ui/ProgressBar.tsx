import { View } from 'react-native';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { createStylesHook, radius } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel?: () => void;
}

export function ProgressBar({ label, fraction, onCancel }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(Math.max(fraction, 0), 1));
  return (
    <Row>
      <Column
        fills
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
      {onCancel && <Button label="Cancel" variant="plain" onPress={onCancel} />}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.divider },
  fill: { height: 8, borderRadius: radius.round, backgroundColor: colors.primary },
}));
