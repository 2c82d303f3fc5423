import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the free space along the parent's main axis. */
  fills?: boolean;
}

export function Column({ gap = 'md', fills, style, ...props }: StackProps) {
  const gapStyle = gap !== 'none' && { gap: spacing[gap] };
  return <View {...props} style={[gapStyle, fills && layout.fill, style]} />;
}

export function Row({ gap = 'sm', wraps, style, ...props }: StackProps & { wraps?: boolean }) {
  return <Column {...props} gap={gap} style={[styles.row, wraps && styles.wrapping, style]} />;
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Shares free space but keeps the content's size, so a wrapping Row can break before it. */
  grow: { flexGrow: 1, flexShrink: 1 },
  centeredText: { textAlign: 'center' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
