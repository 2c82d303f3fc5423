import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScrollBody } from '../../ui/Screen';
import { ScreenList } from '../../ui/ScreenList';
import { Spinner } from '../../ui/Spinner';
import { Column } from '../../ui/Stack';
import { readableColumn, spacing } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { FieldIllustration } from '../widgets/FieldIllustration';
import { useFileImport } from '../widgets/useFileImport';
import { LibraryFilters } from './LibraryFilters';
import { LibraryRow } from './LibraryRow';
import { NearestNotice } from './NearestNotice';
import { NewItemButtons } from './NewItemButtons';
import { RecordingCard } from './RecordingCard';
import { SelectionActions } from './SelectionActions';
import { useLibraryQuery } from './useLibraryQuery';
import { useSelection } from './useSelection';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { query, setQuery, matches, origin, isComplete, hasItems } = useLibraryQuery();
  const { selectedIds, setSelectedIds, toggleItem } = useSelection();
  const fileImport = useFileImport();
  const openItem = useCallback(
    (itemId: string) => navigation.navigate('Details', { itemId }),
    [navigation],
  );

  const browsingChrome = {
    title: 'Library',
    leading: null,
    actions: (
      <>
        {hasItems && (
          <IconButton
            icon={ListChecks}
            label="Select for combined map"
            onPress={() => setSelectedIds(new Set())}
          />
        )}
        <IconButton icon={FileUp} label="Import a file" onPress={fileImport.run} />
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </>
    ),
    footer: <NewItemButtons />,
  };

  if (!hasItems && isComplete) {
    return (
      <Screen {...browsingChrome}>
        <ScrollBody>
          <RecordingCard />
          <EmptyState
            picture={<FieldIllustration />}
            title="No records yet"
            message="Walk round a field for its area, follow a trail for its length, or mark a spot to find again."
          />
        </ScrollBody>
      </Screen>
    );
  }

  const isAllSelected = matches.every((item) => selectedIds?.has(item.id));
  const selectionChrome = selectedIds && {
    title: `${selectedIds.size} selected`,
    leading: <IconButton icon={X} label="Cancel selection" onPress={() => setSelectedIds(null)} />,
    actions: (
      <Button
        label={isAllSelected ? 'Select none' : 'Select all'}
        variant="plain"
        onPress={() => setSelectedIds(new Set(isAllSelected ? [] : matches.map(({ id }) => id)))}
      />
    ),
    footer: <SelectionActions itemIds={[...selectedIds]} onDeleted={() => setSelectedIds(null)} />,
  };

  return (
    <Screen {...(selectionChrome ?? browsingChrome)}>
      <ScreenList
        data={matches}
        keyExtractor={(item) => item.id}
        ListHeaderComponent={
          <Column style={styles.listHeader}>
            <RecordingCard />
            <LibraryFilters query={query} onChange={setQuery} />
            {query.order === 'nearest' && !origin && <NearestNotice />}
          </Column>
        }
        ListEmptyComponent={
          isComplete ? (
            <EmptyState title="No matching records" message="Try another name or kind.">
              <Button
                label="Show all records"
                onPress={() => setQuery({ ...query, searchText: '', kind: 'all' })}
              />
            </EmptyState>
          ) : (
            <Spinner />
          )
        }
        renderItem={({ item }) => (
          <LibraryRow
            item={item}
            isSelected={selectedIds?.has(item.id)}
            origin={origin}
            onPress={selectedIds ? toggleItem : openItem}
            onLongPress={toggleItem}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {
    ...readableColumn,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
