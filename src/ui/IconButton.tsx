import { Icon, type IconGlyph } from './Icon';
import { createStylesHook, radius, size, type Tone } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Gives the button a background and a shadow, for use over a map or photo. */
  isFloating?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, tone, isFloating, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, isFloating && styles.floating]}>
      <Icon glyph={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.regular,
  },
  floating: { backgroundColor: colors.overlay, boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)' },
}));
