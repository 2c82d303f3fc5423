import { ActivityIndicator, StyleSheet } from 'react-native';
import { size, spacing, useColors } from './theme';

/** Fills its parent, or takes the space of an IconButton when `isCompact`. */
export function Spinner({ label = 'Loading', isCompact }: { label?: string; isCompact?: boolean }) {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={label}
      size={isCompact ? 'small' : 'large'}
      color={colors.primary}
      style={isCompact ? styles.compact : styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, padding: spacing.xl },
  compact: { width: size.target },
});
