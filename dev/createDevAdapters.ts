import { createHttpExportStore } from '../src/adapters/http/httpExportStore';
import type { Adapters } from '../src/ports/adapters';
import type { Simulator } from './simulator/createSimulator';
import { blankTileSource } from './standIns/blankTileSource';
import { createLocalExportStore } from './standIns/localExportStore';
import { localGeocoder } from './standIns/localGeocoder';
import { createLocalPurchases } from './standIns/localPurchases';

/** Set by `npm run dev:offline` and `npm run build:dev-web`. */
const usesOfflineStandIns = process.env.EXPO_PUBLIC_DEV_OFFLINE === '1';

/** In a browser, the localStorage key `exportUrl` points an existing build at a server. */
function selectExportStore({ device, exportStore, files }: Adapters) {
  const serverUrl = 'localStorage' in globalThis && localStorage.getItem('exportUrl');
  if (serverUrl) return createHttpExportStore(serverUrl, device);
  return exportStore ?? createLocalExportStore(files);
}

export function createDevAdapters(realAdapters: Adapters, simulator: Simulator): Adapters {
  return {
    ...realAdapters,
    exportStore: selectExportStore(realAdapters),
    location: simulator.location,
    network: simulator.network,
    purchases: createLocalPurchases(realAdapters.files),
    ...(usesOfflineStandIns && { geocoder: localGeocoder, tileSource: blankTileSource }),
  };
}
