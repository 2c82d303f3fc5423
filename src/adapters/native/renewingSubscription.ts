import pLimit from 'p-limit';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../ports/unsubscribe';

interface Subscription {
  remove(): void;
}

/**
 * Subscribes now and again each time the app becomes active. An expo-location watch cannot start
 * without permission, and on iOS its first error ends it; the user fixes both outside the app.
 */
export function startRenewingSubscription(
  subscribe: () => Promise<Subscription | null>,
  onError: (error: unknown) => void,
): Unsubscribe {
  const enqueue = pLimit(1);
  let subscription: Subscription | null = null;
  let isStopped = false;

  function renewSubscription() {
    enqueue(async () => {
      subscription?.remove();
      subscription = null;
      if (!isStopped) subscription = await subscribe();
    }).catch(onError);
  }

  renewSubscription();
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') renewSubscription();
  });

  return () => {
    isStopped = true;
    appStateSubscription.remove();
    renewSubscription();
  };
}
