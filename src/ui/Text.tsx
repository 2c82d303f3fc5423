import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, typography, useColors, type Tone } from './theme';

export interface TextProps extends Omit<NativeTextProps, 'maxFontSizeMultiplier'> {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** Limits the text's growth to COMPACT_FONT_SCALE. */
  isCompact?: boolean;
}

const variantStyles = StyleSheet.create(typography);

export function Text({ variant = 'body', tone = 'text', isCompact, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE[variant]}
      style={[variantStyles[variant], { color: colors[tone] }, style]}
    />
  );
}
