import type { Camera } from './camera';
import type { Compass } from './compass';
import type { Device } from './device';
import type { ExportStore } from './exportStore';
import type { FilePicker } from './filePicker';
import type { Files } from './files';
import type { Geocoder } from './geocoder';
import type { ImageEncoder } from './imageEncoder';
import type { Location } from './location';
import type { Locks } from './locks';
import type { MapView } from './mapView';
import type { Network } from './network';
import type { Printer } from './printer';
import type { Purchases } from './purchases';
import type { Sharing } from './sharing';
import type { Storage } from './storage';
import type { TileCache } from './tileCache';
import type { TileSource } from './tileSource';

/** Everything platform-specific. Each entry point passes one set to `createApp`. */
export interface Adapters {
  camera: Camera;
  compass: Compass;
  device: Device;
  /** Null in a build without the export server's address. */
  exportStore: ExportStore | null;
  filePicker: FilePicker;
  files: Files;
  geocoder: Geocoder;
  imageEncoder: ImageEncoder;
  loadMapView: () => Promise<MapView>;
  location: Location;
  locks: Locks;
  network: Network;
  printer: Printer;
  /** Null where there is no app store. */
  purchases: Purchases | null;
  sharing: Sharing;
  storage: Storage;
  tileCache: TileCache;
  tileSource: TileSource;
}
