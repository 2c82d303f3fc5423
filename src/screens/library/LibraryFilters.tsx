import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SortOrder } from '../../core/items/query';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { MenuSheet } from '../../ui/MenuSheet';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, layout, Row } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { size } from '../../ui/theme';
import type { LibraryQuery } from './useLibraryQuery';

const KIND_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'area', label: 'Areas' },
  { value: 'path', label: 'Paths' },
  { value: 'point', label: 'Points' },
] as const;

const SORT_OPTIONS: Record<SortOrder, { label: string; description: string }> = {
  newest: { label: 'Newest', description: 'The latest record first' },
  nearest: { label: 'Nearest', description: 'By distance from where you are' },
  name: { label: 'Name', description: 'A to Z' },
  size: { label: 'Size', description: 'The largest areas, then the longest paths' },
};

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
        <Button
          icon={ArrowUpDown}
          layout="stacked"
          label={SORT_OPTIONS[query.order].label}
          accessibilityLabel={`Sort: ${SORT_OPTIONS[query.order].label}`}
          onPress={() => setIsSortMenuOpen(true)}
          style={styles.sortButton}
        />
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
        options={(Object.keys(SORT_OPTIONS) as SortOrder[]).map((order) => ({
          ...SORT_OPTIONS[order],
          trailing: order === query.order && <Icon glyph={Check} tone="primary" />,
          onSelect: () => onChange({ ...query, order }),
        }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  sortButton: { minWidth: size.largeTarget, minHeight: size.target, paddingVertical: 0 },
});
