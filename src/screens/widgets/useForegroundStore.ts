import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

/**
 * `useStore` for state that keeps changing with the screen off. It renders nothing until the app
 * returns, because Android queues every background render in memory and replays them all then.
 */
export function useForegroundStore<State>(store: StoreApi<State>): State {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const notifyIfVisible = () => AppState.currentState !== 'background' && onChange();
      const unsubscribe = store.subscribe(notifyIfVisible);
      const appStateSubscription = AppState.addEventListener('change', notifyIfVisible);
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
