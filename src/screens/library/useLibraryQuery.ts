import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { getDistanceM } from '../../core/geo/distance';
import type { Position } from '../../core/geo/position';
import { filterItems, sortItems, type KindFilter, type SortOrder } from '../../core/items/query';
import { useServices } from '../servicesContext';

/** Smaller movements are ignored, so that GPS drift does not reorder rows under a finger. */
const RESORT_DISTANCE_M = 15;

export interface LibraryQuery {
  searchText: string;
  kind: KindFilter;
  order: SortOrder;
}

function useSortOrigin(isEnabled: boolean): Position | null {
  const { location } = useServices();
  const [origin, setOrigin] = useState<Position | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      return location.watchFixes((fix) =>
        setOrigin((current) =>
          current && getDistanceM(current, fix) < RESORT_DISTANCE_M ? current : fix,
        ),
      );
    }, [isEnabled, location]),
  );
  return isEnabled ? origin : null;
}

export function useLibraryQuery() {
  const { items, isComplete } = useStore(useServices().items.state);
  const [query, setQuery] = useState<LibraryQuery>({
    searchText: '',
    kind: 'all',
    order: 'newest',
  });
  const { searchText, kind, order } = useDeferredValue(query);
  const origin = useSortOrigin(query.order === 'nearest');

  const sortedItems = useMemo(() => sortItems(items, order, origin), [items, order, origin]);
  const matches = useMemo(
    () => filterItems(sortedItems, kind, searchText),
    [sortedItems, kind, searchText],
  );
  return { query, setQuery, matches, origin, isComplete, hasItems: items.length > 0 };
}
