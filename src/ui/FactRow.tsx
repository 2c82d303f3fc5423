import { StyleSheet } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';
import { spacing } from './theme';

interface FactRowProps {
  label: string;
  value: string;
  isQuiet?: boolean;
}

export function FactRow({ label, value, isQuiet }: FactRowProps) {
  return (
    <Row accessible gap="none" wraps style={styles.row}>
      <Text variant={isQuiet ? 'caption' : 'body'} tone="muted">
        {label}
      </Text>
      <Text variant={isQuiet ? 'caption' : 'bodyStrong'} tone={isQuiet ? 'muted' : 'text'}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', columnGap: spacing.md },
});
