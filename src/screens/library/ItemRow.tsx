import { format } from 'date-fns/format';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo } from 'react';
import type { Position } from '../../core/geo/position';
import { formatMeasurement, KIND_LABELS } from '../../core/items/describe';
import type { Item } from '../../core/items/model';
import { getItemDistanceM } from '../../core/items/query';
import { formatLength } from '../../core/units/format';
import { formatCount } from '../../core/units/formatNumber';
import { Icon } from '../../ui/Icon';
import { Column, layout, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStylesHook, readableColumn, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { KIND_ICONS } from '../widgets/kindIcons';
import { ShapeOutline } from '../widgets/ShapeOutline';
import { useSettings } from '../widgets/useSettings';

const THUMBNAIL_SIZE = 72;

interface ItemRowProps {
  item: Item;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  /** The position to show the distance from. */
  origin: Position | null;
  onPress: (itemId: string) => void;
  onLongPress: (itemId: string) => void;
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { item, isSelected, origin, onPress, onLongPress } = props;
  const styles = useStyles();
  const settings = useSettings();
  const measurement = formatMeasurement(item, settings);
  const facts = [formatCount(item.vertexCount, 'point'), format(item.createdAt, 'd MMM yyyy')];
  if (origin) facts.push(`${formatLength(getItemDistanceM(item, origin), settings.units)} away`);

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={[item.name, KIND_LABELS[item.kind], measurement, ...facts].join(', ')}
      onPress={() => onPress(item.id)}
      onLongPress={() => onLongPress(item.id)}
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
});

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
