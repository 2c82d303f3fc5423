import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { radius, spacing, useColors } from './theme';

const DEFAULT_ICONS = { primary: Info, warning: TriangleAlert, danger: CircleAlert };

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  title: string;
  message?: string;
  icon?: IconGlyph;
  /** For a banner that is a link. */
  hasChevron?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function Banner({ tone, title, message, icon, hasChevron, children }: BannerProps) {
  const colors = useColors();
  return (
    <Column gap="sm" style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }]}>
      <Row role={tone === 'primary' ? 'status' : 'alert'} style={styles.content}>
        <Icon glyph={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
        <Column gap="none" fills>
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
          {message !== undefined && <Text variant="caption">{message}</Text>}
        </Column>
        {hasChevron && <Icon glyph={ChevronRight} tone={tone} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radius.regular },
  content: { alignItems: 'flex-start' },
});
