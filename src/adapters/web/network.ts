import type { Network } from '../../ports/network';

export function createWebNetwork(): Network {
  return {
    isOnline: () => Promise.resolve(navigator.onLine),

    watchConnectivity(listener) {
      const notifyListener = () => listener(navigator.onLine);
      window.addEventListener('online', notifyListener);
      window.addEventListener('offline', notifyListener);
      return () => {
        window.removeEventListener('online', notifyListener);
        window.removeEventListener('offline', notifyListener);
      };
    },
  };
}
