import type { Fix } from '../../core/tracking/fix';
import type { Location, LocationAccess } from '../../ports/location';
import { createWakeLock } from './wakeLock';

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
  const wakeLock = createWakeLock();
  // Safari's permission state stays `prompt` after the user answers, so results are remembered.
  let observedAccess: LocationAccess = 'undetermined';
  let hasReceivedFix = false;

  function recordFix() {
    hasReceivedFix = true;
    observedAccess = 'granted';
  }

  function recordError(error: GeolocationPositionError) {
    if (error.code === error.PERMISSION_DENIED) observedAccess = 'denied';
    // After a first fix, POSITION_UNAVAILABLE means a lost signal and not a disabled provider.
    else if (error.code === error.POSITION_UNAVAILABLE && !hasReceivedFix)
      observedAccess = 'disabled';
    else observedAccess = 'granted';
  }

  async function getAccess(): Promise<LocationAccess> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state === 'prompt') return observedAccess;
    if (state === 'denied') return 'denied';
    return observedAccess === 'disabled' ? 'disabled' : 'granted';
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

    startBackgroundTracking: wakeLock.acquire,
    stopBackgroundTracking: wakeLock.release,

    setBackgroundHandler() {
      // Browsers deliver no fixes to a hidden page.
    },
  };
}
