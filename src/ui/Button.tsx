import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { radius, size, spacing, useColors, type Colors, type Tone } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', tone: 'onPrimary' },
  tonal: { fill: 'primarySurface', tone: 'primary' },
  secondary: { fill: 'surface', tone: 'text' },
  danger: { fill: 'dangerSurface', tone: 'danger' },
  plain: { fill: null, tone: 'primary' },
} as const satisfies Record<string, { fill: keyof Colors | null; tone: Tone }>;

const DISABLED_VARIANT = { fill: 'surface', tone: 'muted' } as const;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** A second line, such as the reason why the button is disabled. */
  caption?: string;
  icon?: IconGlyph;
  variant?: ButtonVariant;
  /** `stacked` puts the icon above a small label, for rows of three or more buttons. */
  layout?: 'regular' | 'large' | 'stacked';
  disabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  caption,
  icon,
  variant = 'secondary',
  layout = 'regular',
  disabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
  ...pressHandlers
}: ButtonProps) {
  const colors = useColors();
  const { fill, tone } = disabled && variant !== 'plain' ? DISABLED_VARIANT : VARIANTS[variant];
  const textProps = { tone, isCompact: true, style: styles.label };
  return (
    <Touchable
      {...pressHandlers}
      aria-label={accessibilityLabel}
      accessibilityHint={caption}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      // The caption of a disabled button says why, so it keeps its full contrast.
      dimsWhenDisabled={caption === undefined}
      style={[styles.button, styles[layout], fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!isBusy && icon && <Icon glyph={icon} tone={tone} />}
      <View style={styles.labels}>
        <Text variant={LABEL_VARIANTS[layout]} {...textProps}>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" {...textProps}>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const LABEL_VARIANTS = {
  regular: 'bodyStrong',
  large: 'figure',
  stacked: 'captionStrong',
} as const;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: size.target,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.regular,
  },
  regular: { minHeight: size.target },
  large: { minHeight: size.largeTarget },
  stacked: {
    flexDirection: 'column',
    alignSelf: 'stretch',
    gap: 2,
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  labels: { flexShrink: 1, maxWidth: '100%' },
  label: { textAlign: 'center' },
});
