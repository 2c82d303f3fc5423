import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { size as sizes, useColors, type Tone } from './theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  tone?: Tone;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ glyph: Glyph, tone = 'text', size = sizes.icon }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={size} />
    </View>
  );
}
