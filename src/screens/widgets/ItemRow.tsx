import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { CROSSING_WARNING } from '../../core/geo/crossings';
import { formatMeasurement, KIND_LABELS } from '../../core/items/describe';
import type { GeometrySummary, Item } from '../../core/items/model';
import { formatCount } from '../../core/units/formatNumber';
import { Icon } from '../../ui/Icon';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStylesHook, readableColumn, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { KIND_ICONS } from './kindIcons';
import { ShapeOutline } from './ShapeOutline';
import { useSettings } from './useSettings';

const THUMBNAIL_SIZE = 72;

interface ItemRowProps {
  item: GeometrySummary & Pick<Item, 'name' | 'kind' | 'color'>;
  /** Shown after the point count. */
  extraFacts?: string[];
  /** Undefined for a row with no checkbox. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ItemRow({ item, extraFacts = [], isSelected, ...pressHandlers }: ItemRowProps) {
  const styles = useStyles();
  const measurement = formatMeasurement(item, useSettings());
  const facts = [formatCount(item.vertexCount, 'point'), ...extraFacts];
  const label = [item.name, KIND_LABELS[item.kind], measurement, ...facts];
  if (item.hasCrossing) label.push(CROSSING_WARNING);

  return (
    <Touchable
      {...pressHandlers}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label.join(', ')}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <ShapeOutline item={item} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
      <Column gap="none" fills>
        <Text numberOfLines={2}>{item.name}</Text>
        <Text variant="figure">{measurement}</Text>
        <Row gap="xs">
          <Icon glyph={KIND_ICONS[item.kind]} tone="muted" size={15} />
          <Text variant="caption" tone="muted" style={layout.fill}>
            {facts.join(' · ')}
          </Text>
        </Row>
        {item.hasCrossing && (
          <Text variant="caption" tone="warning">
            {CROSSING_WARNING}
          </Text>
        )}
      </Column>
      {isSelected !== undefined && (
        <Icon
          glyph={isSelected ? SquareCheck : Square}
          tone={isSelected ? 'primary' : 'muted'}
          size={26}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selectedRow: { backgroundColor: colors.primarySurface },
}));
