import type { Unsubscribe } from '../../ports/unsubscribe';

/** A battery saver may refuse the lock; the screen then turns off after its usual timeout. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  if (document.hidden || !('wakeLock' in navigator)) return null;
  return navigator.wakeLock.request('screen').catch(() => null);
}

export function keepScreenOn(): Unsubscribe {
  let wakeLockPromise = requestWakeLock();
  // The browser releases the lock whenever the page is hidden.
  const renewWakeLock = () => {
    wakeLockPromise = requestWakeLock();
  };
  document.addEventListener('visibilitychange', renewWakeLock);
  return () => {
    document.removeEventListener('visibilitychange', renewWakeLock);
    void wakeLockPromise.then((wakeLock) => wakeLock?.release());
  };
}
