import type { Unsubscribe } from './unsubscribe';

export interface Network {
  isOnline(): Promise<boolean>;
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
