import type { Fix } from '../../src/core/tracking/fix';
import type { Location, LocationAccess, LocationObserver } from '../../src/ports/location';

/** A Location whose fixes and access state are set by its caller. */
export function createManualLocation() {
  const observers = new Set<LocationObserver>();
  let access: LocationAccess = 'granted';
  let isBackgroundTracking = false;
  let backgroundHandler: ((fixes: Fix[]) => Promise<void>) | undefined;

  function setBackgroundTracking(isTracking: boolean) {
    isBackgroundTracking = isTracking;
    return Promise.resolve();
  }

  const location: Location = {
    getAccess: () => Promise.resolve(access),
    requestAccess: () => Promise.resolve(access),
    watchFixes(observer) {
      observers.add(observer);
      return () => observers.delete(observer);
    },
    startBackgroundTracking: () => setBackgroundTracking(true),
    stopBackgroundTracking: () => setBackgroundTracking(false),
    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },
  };

  return {
    ...location,
    emitFix(fix: Fix) {
      if (access === 'granted') for (const observer of [...observers]) observer.onFix(fix);
    },
    async emitBackgroundFixes(fixes: Fix[]) {
      await backgroundHandler?.(fixes);
    },
    setAccess(nextAccess: LocationAccess) {
      access = nextAccess;
      for (const observer of [...observers]) observer.onError();
    },
    getObserverCount: () => observers.size,
    isBackgroundTracking: () => isBackgroundTracking,
  };
}
