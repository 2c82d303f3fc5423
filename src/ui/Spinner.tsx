import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useColors } from './theme';

export function Spinner({ label = 'Loading' }: { label?: string }) {
  const colors = useColors();
  return (
    <ActivityIndicator aria-label={label} size="large" color={colors.primary} style={styles.fill} />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, padding: spacing.xl } });
