import type { Locks } from '../../ports/locks';

/** Web Locks, which the browser releases when a tab closes or crashes. */
export function createWebLocks(): Locks {
  return {
    runExclusive: async (name, task) => await navigator.locks.request(name, task),

    tryAcquire: (name) =>
      new Promise((resolve, reject) => {
        const holdLock = (lock: Lock | null) =>
          lock ? new Promise<void>((release) => resolve(release)) : resolve(null);
        navigator.locks.request(name, { ifAvailable: true }, holdLock).catch(reject);
      }),
  };
}
