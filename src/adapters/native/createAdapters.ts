import type { Adapters } from '../../ports/adapters';
import { createConfiguredExportStore } from '../http/httpExportStore';
import { createHttpTileSource } from '../http/httpTileSource';
import { createPhotonGeocoder } from '../http/photonGeocoder';
import { readTileSourceConfig } from '../http/tileSourceConfig';
import { createNativeCamera } from './camera';
import { createNativeCompass } from './compass';
import { createNativeDevice } from './device';
import { createNativeFilePicker } from './filePicker';
import { createNativeFiles } from './files';
import { createNativeImageEncoder } from './imageEncoder';
import { createNativeLocation } from './location';
import { createInProcessLocks } from './locks';
import { createNativeMap } from './map/createNativeMap';
import { createNativeNetwork } from './network';
import { createNativePrinter } from './printer';
import { createNativePurchases } from './purchases';
import { createNativeSharing } from './sharing';
import { createNativeStorage } from './storage';

export function createNativeAdapters(): Adapters {
  const files = createNativeFiles();
  const device = createNativeDevice();
  return {
    ...createNativeMap(),
    camera: createNativeCamera(),
    compass: createNativeCompass(),
    device,
    exportStore: createConfiguredExportStore(device),
    filePicker: createNativeFilePicker(),
    files,
    geocoder: createPhotonGeocoder(),
    imageEncoder: createNativeImageEncoder(),
    location: createNativeLocation(),
    locks: createInProcessLocks(),
    network: createNativeNetwork(),
    printer: createNativePrinter(),
    purchases: createNativePurchases(),
    sharing: createNativeSharing(),
    storage: createNativeStorage(),
    tileSource: createHttpTileSource(files, readTileSourceConfig()),
  };
}
