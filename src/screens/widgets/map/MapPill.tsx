import { View, type Role } from 'react-native';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStylesHook, radius, spacing, type Tone } from '../../../ui/theme';

interface MapPillProps {
  icon: IconGlyph;
  tone: Tone;
  label: string;
  /** Set it for a notice that screen readers should announce when it appears. */
  role?: Role;
}

/** A short status over the map. */
export function MapPill({ icon, tone, label, role }: MapPillProps) {
  const styles = useStyles();
  return (
    <View role={role} style={[styles.pill, tone === 'onPrimary' && styles.filledPill]}>
      <Icon glyph={icon} tone={tone} size={18} />
      <Text variant="captionStrong" tone={tone} isCompact style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.large,
    backgroundColor: colors.overlay,
    borderWidth: 1,
    borderColor: colors.divider,
    pointerEvents: 'none',
  },
  filledPill: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
