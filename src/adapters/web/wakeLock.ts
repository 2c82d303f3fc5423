/** Keeps the screen on. The browser drops the lock when the page is hidden, so it is renewed. */
export function createWakeLock() {
  let pendingSentinel: Promise<WakeLockSentinel | null> | null = null;

  function requestSentinel() {
    if (document.hidden || !('wakeLock' in navigator)) return;
    // A battery saver may refuse the lock; recording then continues for as long as the screen is on.
    pendingSentinel = navigator.wakeLock.request('screen').catch(() => null);
  }

  const acquire = async () => {
    document.addEventListener('visibilitychange', requestSentinel);
    if (!pendingSentinel) requestSentinel();
    await pendingSentinel;
  };

  const release = async () => {
    document.removeEventListener('visibilitychange', requestSentinel);
    const sentinel = pendingSentinel;
    pendingSentinel = null;
    await (await sentinel)?.release();
  };

  return { acquire, release };
}
