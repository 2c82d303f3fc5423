import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { MAX_NAME_WIDTH_PX, PIN_SIZE_PX, type LabelContent } from '../../../core/map/labels';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStylesHook, radius, spacing } from '../../../ui/theme';

function Pin({ glyph }: { glyph: IconGlyph }) {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={styles.pinHead}>
        <Icon glyph={glyph} tone="onPrimary" size={18} />
      </View>
      <View style={styles.pinStem} />
    </View>
  );
}

/** Memoised by its text, because a drag step rebuilds every side but changes only two. */
const SideLength = memo(function SideLength({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.side}>
      <Text isCompact variant="captionStrong" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
});

export const MapLabelView = memo(function MapLabelView({ content }: { content: LabelContent }) {
  const styles = useStyles();
  switch (content.kind) {
    case 'name':
      return (
        <View style={[styles.name, { borderColor: content.color }]}>
          <View style={[styles.swatch, { backgroundColor: content.color }]} />
          <Text isCompact variant="captionStrong" numberOfLines={1} style={styles.nameText}>
            {content.label}
          </Text>
        </View>
      );
    case 'side':
      return <SideLength label={content.label} />;
    case 'crossing':
      return (
        <View accessible role="img" aria-label="Edges cross here" style={styles.crossing}>
          <Icon glyph={TriangleAlert} tone="warning" size={16} />
        </View>
      );
    case 'photo':
      return <Pin glyph={content.photoCount > 1 ? Images : Camera} />;
    case 'target':
      return <Pin glyph={Flag} />;
  }
});

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createStylesHook((colors) => ({
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: MAX_NAME_WIDTH_PX,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: radius.round,
    backgroundColor: colors.overlay,
  },
  nameText: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: radius.round },
  side: { paddingHorizontal: spacing.xs, borderRadius: 4, backgroundColor: colors.overlay },
  crossing: {
    ...centered,
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.warning,
    backgroundColor: colors.warningSurface,
  },
  pin: { width: PIN_SIZE_PX, height: PIN_SIZE_PX, alignItems: 'center' },
  pinHead: {
    ...centered,
    width: 36,
    height: 36,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
  pinStem: { flex: 1, width: 3, marginTop: -2, backgroundColor: colors.primary },
}));
