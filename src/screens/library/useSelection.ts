import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { subscribeToBackButton } from '../../ui/backButton';
import { useServices } from '../servicesContext';

/** `selectedIds` is null outside selection mode. */
export function useSelection() {
  const items = useStore(useServices().items.state, (state) => state.items);
  const [checkedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  // Leaves out the Items that were deleted after they were checked.
  const selectedIds = useMemo(
    () => checkedIds && new Set(items.map(({ id }) => id).filter((id) => checkedIds.has(id))),
    [items, checkedIds],
  );
  const isSelecting = selectedIds !== null;

  const toggleItem = useCallback((itemId: string) => {
    setSelectedIds((current) => {
      const next = new Set(current);
      if (!next.delete(itemId)) next.add(itemId);
      return next;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (isSelecting) return subscribeToBackButton(() => setSelectedIds(null));
    }, [isSelecting]),
  );

  return { selectedIds, setSelectedIds, toggleItem };
}
