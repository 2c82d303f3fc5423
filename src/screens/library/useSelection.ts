import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { subscribeToBackButton } from '../../ui/backButton';

/** `selectedIds` is null outside selection mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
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
