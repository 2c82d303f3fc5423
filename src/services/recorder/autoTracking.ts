import pLimit from 'p-limit';
import { isStaleAge } from '../../core/recording/fixStatus';
import type { Fix } from '../../core/tracking/fix';
import type { Device } from '../../ports/device';
import type { Location } from '../../ports/location';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { LocationService } from '../location/createLocationService';

/** `inherited` leaves running the background updates that an earlier process started. */
export type TrackingMode = 'on' | 'off' | 'inherited';

export interface AutoTrackingDependencies {
  location: Pick<LocationService, 'state' | 'watchFixes' | 'getReading'>;
  backgroundLocation: Pick<
    Location,
    'startBackgroundTracking' | 'stopBackgroundTracking' | 'setBackgroundHandler'
  >;
  device: Pick<Device, 'watchForeground'>;
}

interface Listeners {
  onFixes: (fixes: Fix[]) => Promise<void>;
  onBackgroundResult: (isRefused: boolean) => void;
}

/** Supplies fixes from the foreground watch and the background task while auto-track is on. */
export function createAutoTracking(
  { location, backgroundLocation, device }: AutoTrackingDependencies,
  { onFixes, onBackgroundResult }: Listeners,
) {
  const enqueueTask = pLimit(1);
  let mode: TrackingMode = 'inherited';
  let stopWatch: Unsubscribe | null = null;
  /** Null while the platform's state is unknown. */
  let isBackgroundRequested: boolean | null = null;

  async function switchBackground(isOn: boolean): Promise<void> {
    try {
      if (isOn) await backgroundLocation.startBackgroundTracking();
      else await backgroundLocation.stopBackgroundTracking();
      onBackgroundResult(false);
    } catch (error) {
      console.warn(`Failed to switch background tracking ${isOn ? 'on' : 'off'}`, error);
      onBackgroundResult(isOn);
    }
  }

  function syncBackground(): void {
    const { access } = location.state.getState();
    if (mode === 'inherited' || (mode === 'on' && access === null)) return;
    const isOn = mode === 'on' && (access === 'granted' || isBackgroundRequested === true);
    if (isOn === isBackgroundRequested) return;
    isBackgroundRequested = isOn;
    void enqueueTask(switchBackground, isOn);
  }

  /** Begins with the fix on screen, because browsers send no other while the user stands still. */
  function startWatch(): Unsubscribe {
    const reading = location.getReading();
    if (reading && !isStaleAge(reading.ageS)) void onFixes([reading.fix]);
    return location.watchFixes((fix) => void onFixes([fix]));
  }

  function setMode(nextMode: TrackingMode): void {
    mode = nextMode;
    if (mode === 'on') {
      stopWatch ??= startWatch();
    } else {
      stopWatch?.();
      stopWatch = null;
    }
    syncBackground();
  }

  backgroundLocation.setBackgroundHandler(onFixes);
  location.state.subscribe(syncBackground);
  // Android starts the service only while the app is visible, and may have ended it meanwhile.
  device.watchForeground((isForeground) => {
    if (isForeground && isBackgroundRequested) void enqueueTask(switchBackground, true);
  });

  return { setMode };
}
