import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, radius, spacing } from './theme';

interface CardProps {
  /** For ListRow children, which bring their own vertical padding. */
  isList?: boolean;
  children: ReactNode;
}

export function Card({ isList, children }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isList && styles.list]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radius.regular,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
}));
