import type { ReactNode } from 'react';
import { Column } from './Stack';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text variant="figure" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
