import type { Adapters } from '../../ports/adapters';
import { createConfiguredExportStore } from '../http/httpExportStore';
import { createHttpTileSource } from '../http/httpTileSource';
import { createPhotonGeocoder } from '../http/photonGeocoder';
import { readTileSourceConfig } from '../http/tileSourceConfig';
import { createWebCamera } from './camera';
import { createWebCompass } from './compass';
import { createWebDevice } from './device';
import { createWebFilePicker } from './filePicker';
import { createWebFiles } from './files';
import { createWebImageEncoder } from './imageEncoder';
import { createWebLocation } from './location';
import { createWebLocks } from './locks';
import { createWebMap } from './map/createWebMap';
import { createWebNetwork } from './network';
import { createWebPrinter } from './printer';
import { createWebSharing } from './sharing';
import { createWebStorage } from './storage';

export function createWebAdapters(): Adapters {
  const files = createWebFiles();
  const device = createWebDevice();
  return {
    ...createWebMap(),
    camera: createWebCamera(),
    compass: createWebCompass(),
    device,
    exportStore: createConfiguredExportStore(device),
    filePicker: createWebFilePicker(),
    files,
    geocoder: createPhotonGeocoder(),
    imageEncoder: createWebImageEncoder(),
    location: createWebLocation(),
    locks: createWebLocks(),
    network: createWebNetwork(),
    printer: createWebPrinter(),
    purchases: null,
    sharing: createWebSharing(),
    storage: createWebStorage(),
    tileSource: createHttpTileSource(files, readTileSourceConfig()),
  };
}
