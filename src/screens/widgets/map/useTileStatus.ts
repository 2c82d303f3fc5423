import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { getNextTileStatus, type TileEvent, type TileStatus } from '../../../core/map/tileStatus';

const SLOW_TILES_TIMEOUT_MS = 8000;

export function useTileStatus() {
  // Renderers report at every frame. Unlike useReducer, a store renders only on a real change.
  const [store] = useState(() => createStore<TileStatus>(() => 'loading'));
  const tileStatus = useStore(store);
  const reportTileEvent = useCallback(
    (event: TileEvent) => store.setState((status) => getNextTileStatus(status, event)),
    [store],
  );

  useEffect(() => {
    if (tileStatus !== 'loading') return;
    const timer = setTimeout(() => reportTileEvent('timeout'), SLOW_TILES_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tileStatus, reportTileEvent]);

  return { tileStatus, reportTileEvent };
}
