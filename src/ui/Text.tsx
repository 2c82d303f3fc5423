import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type Tone } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

const variantStyles = StyleSheet.create(typography);

export function Text({ variant = 'body', tone = 'text', style, ...props }: TextProps) {
  const colors = useColors();
  return <NativeText {...props} style={[variantStyles[variant], { color: colors[tone] }, style]} />;
}
