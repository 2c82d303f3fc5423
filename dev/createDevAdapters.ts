import type { Adapters } from '../src/ports/adapters';
import type { Simulator } from './simulator/createSimulator';
import { localGeocoder } from './standIns/localGeocoder';
import { createLocalPurchases } from './standIns/localPurchases';

/** Set by `npm run dev:offline` and `npm run build:dev-web`. */
const usesOfflineStandIns = process.env.EXPO_PUBLIC_OFFLINE_STAND_INS === '1';

export function createDevAdapters(realAdapters: Adapters, simulator: Simulator): Adapters {
  return {
    ...realAdapters,
    location: simulator.location,
    network: simulator.network,
    purchases: createLocalPurchases(realAdapters.files),
    ...(usesOfflineStandIns && { geocoder: localGeocoder }),
  };
}
