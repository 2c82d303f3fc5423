import { createInProcessLocks } from '../../src/adapters/native/locks';
import type { Adapters } from '../../src/ports/adapters';
import { blankTileSource } from './blankTileSource';
import { HeadlessMapView } from './headlessMapView';
import { createLocalExportStore } from './localExportStore';
import { localGeocoder } from './localGeocoder';
import { createLocalPurchases } from './localPurchases';
import { createManualLocation } from './manualLocation';
import { createManualNetwork } from './manualNetwork';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';

const doNothing = () => {};
const watchNothing = () => doNothing;
const resolveEmpty = () => Promise.resolve();

/** Adapters that touch no device, for tests and command-line tools. */
export function createMemoryAdapters() {
  const files = createMemoryFiles();
  return {
    camera: {
      requestAccess: () => Promise.resolve('unavailable'),
      Viewfinder: () => null,
      pickFromLibrary: () => Promise.resolve({ status: 'cancelled' }),
      releaseImage: doNothing,
    },
    compass: { watchHeading: watchNothing },
    device: {
      getRegionCode: () => null,
      vibrate: doNothing,
      keepScreenOn: watchNothing,
      copyText: resolveEmpty,
      openSettings: resolveEmpty,
      openDirections: resolveEmpty,
      watchForeground: watchNothing,
      getSecret: () => Promise.resolve('5e'.repeat(32)),
    },
    exportStore: createLocalExportStore(files),
    filePicker: { pickFiles: () => Promise.resolve([]), watchIncomingFiles: watchNothing },
    files,
    geocoder: localGeocoder,
    imageEncoder: {
      encodeJpeg: (sourceUri, maxSidePx) =>
        Promise.resolve({
          bytes: new TextEncoder().encode(sourceUri),
          width: maxSidePx,
          height: maxSidePx,
        }),
    },
    loadMapView: () => Promise.resolve(HeadlessMapView),
    location: createManualLocation(),
    locks: createInProcessLocks(),
    network: createManualNetwork(),
    printer: { exportPdf: resolveEmpty },
    purchases: createLocalPurchases(files),
    sharing: {
      composeEmail: () => Promise.resolve('handedOff'),
      composeTextMessage: () => Promise.resolve('handedOff'),
      shareFile: () => Promise.resolve('handedOff'),
    },
    storage: createMemoryStorage(),
    tileCache: { getSizeBytes: () => Promise.resolve(0), clearTiles: resolveEmpty },
    tileSource: blankTileSource,
  } satisfies Adapters;
}
