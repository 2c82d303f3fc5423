import type { Fix } from '../../core/tracking/fix';
import type { Location, LocationAccess } from '../../ports/location';
import type { Unsubscribe } from '../../ports/unsubscribe';
import { keepScreenOn } from './wakeLock';

const WATCH_OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };
/** The timeout starts once the prompt is answered, so this request never waits for a fix. */
const PROMPT_OPTIONS: PositionOptions = { timeout: 500, maximumAge: Infinity };

function toFiniteOrNull(value: number | null): number | null {
  return Number.isFinite(value) ? value : null;
}

function toFix({ coords, timestamp }: GeolocationPosition): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: timestamp,
    accuracyM: coords.accuracy,
    altitudeM: toFiniteOrNull(coords.altitude),
    speedMps: toFiniteOrNull(coords.speed),
    headingDeg: toFiniteOrNull(coords.heading),
  };
}

export function createWebLocation(): Location {
  let releaseWakeLock: Unsubscribe | null = null;
  // Safari's permission state stays `prompt` after the user answers, so results are remembered.
  let observedAccess: LocationAccess = 'undetermined';

  function recordFix() {
    observedAccess = 'granted';
  }

  function recordError(error: GeolocationPositionError) {
    observedAccess = error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
  }

  async function getAccess(): Promise<LocationAccess> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state === 'prompt') return observedAccess;
    // A denial despite the site's permission comes from the operating system. Only a new request
    // can tell whether it still applies, so it is reported once.
    const isDeniedBySystem = state === 'granted' && observedAccess === 'denied';
    observedAccess = 'undetermined';
    return isDeniedBySystem ? 'disabled' : state;
  }

  return {
    getAccess,

    async requestAccess() {
      await new Promise((resolve, reject) => {
        navigator.geolocation.getCurrentPosition(resolve, reject, PROMPT_OPTIONS);
      }).then(recordFix, recordError);
      return getAccess();
    },

    watchFixes(observer) {
      const watchId = navigator.geolocation.watchPosition(
        (position) => {
          recordFix();
          observer.onFix(toFix(position));
        },
        (error) => {
          recordError(error);
          observer.onError();
        },
        WATCH_OPTIONS,
      );
      return () => navigator.geolocation.clearWatch(watchId);
    },

    startBackgroundTracking() {
      releaseWakeLock ??= keepScreenOn();
      return Promise.resolve();
    },

    stopBackgroundTracking() {
      releaseWakeLock?.();
      releaseWakeLock = null;
      return Promise.resolve();
    },

    setBackgroundHandler() {
      // Browsers deliver no fixes to a hidden page.
    },
  };
}
