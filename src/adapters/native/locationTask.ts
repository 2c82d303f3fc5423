import * as ExpoLocation from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { Fix } from '../../core/tracking/fix';
import { toFix } from './toFix';

type BatchHandler = (fixes: Fix[]) => Promise<void>;

/** The platform stores this name across launches and updates. */
const TASK_NAME = 'auto-track';
/** Short, because the vibration for a closed loop waits for the batch. */
const ANDROID_BATCH_INTERVAL_MS = 3000;

const TASK_OPTIONS: ExpoLocation.LocationTaskOptions = {
  // Android takes both intervals from this preset; every other preset skips 25 m or more.
  accuracy: ExpoLocation.Accuracy.BestForNavigation,
  // The activity type for off-road travel at any speed.
  activityType: ExpoLocation.ActivityType.OtherNavigation,
  // Defaults to true on iOS, which stops updates at rest and never resumes them.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // Android delivers each background batch as a system job, and jobs pile up while the phone dozes.
  deferredUpdatesInterval: Platform.OS === 'android' ? ANDROID_BATCH_INTERVAL_MS : 0,
  foregroundService: {
    notificationTitle: 'Auto-track is on',
    notificationBody: 'Recording continues with the screen off.',
    notificationColor: '#0A5A32',
  },
};

let currentHandler: BatchHandler;
let signalHandlerReady: () => void;
const handlerReady = new Promise<void>((resolve) => {
  signalHandlerReady = resolve;
});

// Defined at module scope, because the platform can launch the bundle with no screen mounted.
defineTask<{ locations: ExpoLocation.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  // iOS reports a lost signal as an error and keeps trying; the foreground watch reports the rest.
  if (error) return;
  await handlerReady;
  await currentHandler(data.locations.map(toFix).filter((fix) => fix !== null));
});

export function setBackgroundHandler(handler: BatchHandler): void {
  currentHandler = handler;
  signalHandlerReady();
}

/** Needs only the foreground permission. Android rejects the call unless the app is visible. */
export function startBackgroundTracking(): Promise<void> {
  return ExpoLocation.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
}

export async function stopBackgroundTracking(): Promise<void> {
  // Both platforms reject stopping a task that is not registered.
  if (await ExpoLocation.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await ExpoLocation.stopLocationUpdatesAsync(TASK_NAME);
  }
}
