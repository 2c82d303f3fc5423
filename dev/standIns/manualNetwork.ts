import { createStore } from 'zustand/vanilla';
import type { Network } from '../../src/ports/network';

/** A Network whose connectivity is set by its caller. */
export function createManualNetwork(): Network & { setOnline(isOnline: boolean): void } {
  const isOnline = createStore(() => true);
  return {
    isOnline: () => Promise.resolve(isOnline.getState()),
    watchConnectivity: (listener) => isOnline.subscribe(listener),
    setOnline: (value) => isOnline.setState(value),
  };
}
