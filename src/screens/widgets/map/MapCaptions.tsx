import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { getScaleBar } from '../../../core/map/scaleBar';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { createStylesHook, size, spacing } from '../../../ui/theme';
import { useSettings } from '../useSettings';
import { MapPill } from './MapPill';

interface MapCaptionsProps {
  metersPerPixel: number;
  credit: string | undefined;
  /** Says why there are no tiles. */
  notice: string | null;
  children: ReactNode;
}

/** Everything over the map's left side: `children` and the notice above, scale and credit below. */
export const MapCaptions = memo(function MapCaptions({
  metersPerPixel,
  credit,
  notice,
  children,
}: MapCaptionsProps) {
  const styles = useStyles();
  const scaleBar = getScaleBar(metersPerPixel, useSettings().units);
  return (
    <Column gap="xs" style={styles.captions}>
      {children}
      {notice !== null && <MapPill role="status" icon={CloudOff} tone="warning" label={notice} />}
      <View style={styles.footer}>
        <View accessible role="img" aria-label={`Scale: ${scaleBar.label}`} style={styles.plate}>
          <Text variant="captionStrong" isCompact>
            {scaleBar.label}
          </Text>
          <View style={[styles.scaleLine, { width: scaleBar.widthPx }]} />
        </View>
        {Boolean(credit) && (
          <View style={styles.plate}>
            <Text variant="caption" isCompact style={styles.credit}>
              {credit}
            </Text>
          </View>
        )}
      </View>
    </Column>
  );
});

const useStyles = createStylesHook((colors) => ({
  captions: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    right: size.target + spacing.md,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  footer: { marginTop: 'auto', alignItems: 'flex-start', gap: 2, pointerEvents: 'none' },
  plate: { paddingHorizontal: spacing.xs, borderRadius: 4, backgroundColor: `${colors.overlay}CC` },
  scaleLine: {
    height: 5,
    marginTop: -2,
    marginBottom: 3,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
  credit: { fontSize: 11, lineHeight: 15 },
}));
