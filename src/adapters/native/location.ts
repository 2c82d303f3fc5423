import * as ExpoLocation from 'expo-location';
import type { Location, LocationAccess, LocationObserver } from '../../ports/location';
import type { Unsubscribe } from '../../ports/unsubscribe';
import {
  setBackgroundHandler,
  startBackgroundTracking,
  stopBackgroundTracking,
} from './locationTask';
import { startRenewingSubscription } from './renewingSubscription';
import { toFix } from './toFix';

const WATCH_OPTIONS: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Declining Android's network-location dialog would fail the watch although GPS works.
  mayShowUserSettingsDialog: false,
};

function watchFixes(observer: LocationObserver): Unsubscribe {
  const reportError = () => observer.onError();
  const reportLocation = (location: ExpoLocation.LocationObject) => {
    const fix = toFix(location);
    if (fix) observer.onFix(fix);
  };
  return startRenewingSubscription(
    () => ExpoLocation.watchPositionAsync(WATCH_OPTIONS, reportLocation, reportError),
    reportError,
  );
}

export function createNativeLocation(): Location {
  let wasPromptDeclined = false;

  async function getAccess(): Promise<LocationAccess> {
    // Checked first, because iOS reports the permission as denied while the services are off.
    if (!(await ExpoLocation.hasServicesEnabledAsync())) return 'disabled';
    const { granted, canAskAgain, android, ios } =
      await ExpoLocation.getForegroundPermissionsAsync();
    // An expired "Only this time" grant on Android reads as denied, but may be requested again.
    if (!granted) return canAskAgain && !wasPromptDeclined ? 'undetermined' : 'denied';
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'
      ? 'approximate'
      : 'granted';
  }

  async function requestAccess(): Promise<LocationAccess> {
    const { granted } = await ExpoLocation.requestForegroundPermissionsAsync();
    wasPromptDeclined = !granted;
    return getAccess();
  }

  return {
    getAccess,
    requestAccess,
    watchFixes,
    startBackgroundTracking,
    stopBackgroundTracking,
    setBackgroundHandler,
  };
}
