import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { size, spacing } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconGlyph;
  isDestructive?: boolean;
  /** Must not be interactive when the row has `onPress`. */
  trailing?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { label, description, icon, isDestructive, trailing, disabled, onPress } = props;
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <Icon glyph={icon} tone={isDestructive ? 'danger' : 'primary'} />}
      <Column gap="none" fills>
        <Text variant="bodyStrong" tone={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </Column>
      {trailing}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target + spacing.xs, paddingVertical: spacing.sm },
});
