import { createManualLocation } from '../../dev/standIns/manualLocation';
import { createStorageServices } from '../../src/services/createStorageServices';
import { createLocationService } from '../../src/services/location/createLocationService';
import { createRecorderService } from '../../src/services/recorder/createRecorderService';

/** Starts the recorder on the real store, as one process or browser tab does. Needs no jest. */
export async function launchRecorder(adapters) {
  const gps = createManualLocation();
  const vibrations = [];
  const foregroundListeners = [];
  const device = {
    vibrate: (pattern) => vibrations.push(pattern),
    watchForeground: (listener) => foregroundListeners.push(listener),
  };
  const services = await createStorageServices(adapters);
  const location = createLocationService({ location: gps, device });
  const recorder = createRecorderService({
    ...services,
    locks: adapters.locks,
    device,
    location,
    backgroundLocation: gps,
  });

  /** An empty batch passes through the recorder's queue behind everything that is in it. */
  async function waitUntilIdle() {
    await gps.emitBackgroundFixes([]);
    await new Promise(setImmediate);
  }

  await waitUntilIdle();
  return {
    ...services,
    adapters,
    gps,
    location,
    recorder,
    vibrations,
    waitUntilIdle,
    getRecording: () => recorder.state.getState().recording,
    async emitFixes(fixes) {
      await waitUntilIdle();
      for (const fix of fixes) {
        gps.emitFix(fix);
        await waitUntilIdle();
      }
    },
    async enterForeground() {
      foregroundListeners.forEach((listener) => listener(true));
      await waitUntilIdle();
    },
  };
}
