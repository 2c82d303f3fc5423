import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, layout } from './Stack';
import { Text } from './Text';
import { readableColumn, spacing } from './theme';

interface EmptyStateProps {
  picture?: ReactNode;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps) {
  return (
    <Column style={styles.container}>
      {picture}
      <Text variant="title" role="heading" aria-level={2} style={layout.centeredText}>
        {title}
      </Text>
      <Text tone="muted" style={layout.centeredText}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    ...readableColumn,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
});
