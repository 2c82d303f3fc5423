import { View } from 'react-native';
import { CROSSING_WARNING } from '../../core/geo/crossings';
import { formatMeasurement } from '../../core/items/describe';
import type { Item } from '../../core/items/model';
import type { LegendEntry } from '../../core/map/legend';
import type { Settings } from '../../core/settings';
import { formatAreaMargin, formatLength } from '../../core/units/format';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStylesHook, radius, size, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { KIND_ICONS } from '../widgets/kindIcons';
import { useSettings } from '../widgets/useSettings';

function formatCaption(item: Item, settings: Settings): string {
  const { kind, areaM2, areaMarginM2, perimeterM, hasCrossing } = item;
  if (kind === 'point') return formatMeasurement(item, settings);
  if (hasCrossing) return CROSSING_WARNING;
  const facts = [];
  if (areaM2 && areaMarginM2 !== null)
    facts.push(formatAreaMargin(areaMarginM2, areaM2, settings.units));
  if (perimeterM !== null) facts.push(`Perimeter ${formatLength(perimeterM, settings.units)}`);
  return facts.join(' · ');
}

interface LegendRowProps extends LegendEntry {
  isSelected: boolean;
  onPress: () => void;
}

export function LegendRow({ item, relativeSize, isSelected, onPress }: LegendRowProps) {
  const styles = useStyles();
  const settings = useSettings();
  const figure = item.kind === 'point' ? null : formatMeasurement(item, settings);
  const caption = formatCaption(item, settings);
  const KindIcon = KIND_ICONS[item.kind];
  const itemColor = { backgroundColor: item.color };
  return (
    <Touchable
      accessibilityHint="Zooms to it on the map"
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View aria-hidden style={[styles.swatch, itemColor]}>
        <KindIcon color="white" size={18} />
      </View>
      <Column gap="none" fills>
        <Row gap="none" wraps style={styles.heading}>
          <Text isCompact numberOfLines={2} style={layout.grow}>
            {item.name}
          </Text>
          {figure !== null && (
            <Text isCompact variant="bodyStrong">
              {figure}
            </Text>
          )}
        </Row>
        {figure !== null && (
          <View style={styles.track}>
            <View style={[styles.bar, itemColor, { width: `${relativeSize * 100}%` }]} />
          </View>
        )}
        {caption !== '' && (
          <Text isCompact variant="caption" tone={item.hasCrossing ? 'warning' : 'muted'}>
            {caption}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.target,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.regular,
  },
  selectedRow: { backgroundColor: colors.primarySurface },
  swatch: { padding: 7, borderRadius: radius.round },
  heading: { columnGap: spacing.sm },
  track: { marginVertical: 2, borderRadius: radius.round, backgroundColor: colors.divider },
  bar: { height: 6, minWidth: 6, borderRadius: radius.round },
}));
