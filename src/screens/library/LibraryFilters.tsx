import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import type { SortOrder } from '../../core/items/query';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { MenuSheet } from '../../ui/MenuSheet';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, layout, Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import type { LibraryQuery } from './useLibraryQuery';

const KIND_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'area', label: 'Areas' },
  { value: 'path', label: 'Paths' },
  { value: 'point', label: 'Points' },
] as const;

const SORT_OPTIONS: { order: SortOrder; label: string; description: string }[] = [
  { order: 'newest', label: 'Newest', description: 'The latest record first' },
  { order: 'nearest', label: 'Nearest', description: 'By distance from where you are' },
  { order: 'name', label: 'Name', description: 'A to Z' },
  { order: 'size', label: 'Size', description: 'The largest areas, then the longest paths' },
];

interface LibraryFiltersProps {
  query: LibraryQuery;
  onChange: (query: LibraryQuery) => void;
}

export function LibraryFilters({ query, onChange }: LibraryFiltersProps) {
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);
  return (
    <Column gap="sm">
      <Row>
        <TextField
          label="Search by name"
          isLabelHidden
          placeholder="Search by name"
          icon={Search}
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="always"
          value={query.searchText}
          onChangeText={(searchText) => onChange({ ...query, searchText })}
          style={layout.fill}
        />
        <IconButton icon={ArrowUpDown} label="Sort" onPress={() => setIsSortMenuOpen(true)} />
      </Row>
      <SegmentedControl
        label="Filter by kind"
        options={KIND_OPTIONS}
        value={query.kind}
        onChange={(kind) => onChange({ ...query, kind })}
      />
      <MenuSheet
        title="Sort by"
        isOpen={isSortMenuOpen}
        onClose={() => setIsSortMenuOpen(false)}
        options={SORT_OPTIONS.map(({ order, label, description }) => ({
          label,
          description,
          trailing: order === query.order && <Icon glyph={Check} tone="primary" />,
          onSelect: () => onChange({ ...query, order }),
        }))}
      />
    </Column>
  );
}
