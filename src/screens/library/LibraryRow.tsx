import { memo } from 'react';
import type { Position } from '../../core/geo/position';
import type { Item } from '../../core/items/model';
import { getItemDistanceM } from '../../core/items/query';
import { formatLength } from '../../core/units/format';
import { formatDate } from '../../core/units/formatDate';
import { ItemRow } from '../widgets/ItemRow';
import { useSettings } from '../widgets/useSettings';

interface LibraryRowProps {
  item: Item;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  /** The position to show the distance from. */
  origin: Position | null;
  onPress: (itemId: string) => void;
  onLongPress: (itemId: string) => void;
}

export const LibraryRow = memo(function LibraryRow(props: LibraryRowProps) {
  const { item, isSelected, origin, onPress, onLongPress } = props;
  const { units } = useSettings();
  const extraFacts = [formatDate(item.createdAt)];
  if (origin) extraFacts.push(`${formatLength(getItemDistanceM(item, origin), units)} away`);

  return (
    <ItemRow
      item={item}
      extraFacts={extraFacts}
      isSelected={isSelected}
      onPress={() => onPress(item.id)}
      onLongPress={() => onLongPress(item.id)}
    />
  );
});
