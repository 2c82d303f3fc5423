import { useMemo, useState } from 'react';
import type { Item, ItemKind } from '../../core/items/model';
import { listLegendEntries } from '../../core/map/legend';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Stack';
import { LegendRow } from './LegendRow';

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 50;

interface LegendGroupProps {
  kind: ItemKind;
  items: readonly Item[];
  selectedId: string | undefined;
  onSelect: (itemId: string) => void;
}

export function LegendGroup({ kind, items, selectedId, onSelect }: LegendGroupProps) {
  const entries = useMemo(() => listLegendEntries(items, kind), [items, kind]);
  const [rowCount, setRowCount] = useState(FIRST_PAGE_SIZE);
  if (entries.length === 0) return null;

  return (
    <Column gap="xs">
      {entries.slice(0, rowCount).map((entry) => (
        <LegendRow
          key={entry.item.id}
          {...entry}
          isSelected={entry.item.id === selectedId}
          onPress={() => onSelect(entry.item.id)}
        />
      ))}
      {entries.length > rowCount && (
        <Button
          label={`Show more ${kind}s (${entries.length - rowCount})`}
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
