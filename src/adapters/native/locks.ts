import type { Locks } from '../../ports/locks';

/** A phone runs one instance of the app, so its locks live in memory. */
export function createInProcessLocks(): Locks {
  /** For each held lock, a promise that resolves when its last waiter has released it. */
  const queueTails = new Map<string, Promise<void>>();

  function acquireLock(name: string): Promise<() => void> {
    const previousTail = queueTails.get(name) ?? Promise.resolve();
    return new Promise((grantLock) => {
      const tail = new Promise<void>((resolveTail) => {
        const releaseLock = () => {
          if (queueTails.get(name) === tail) queueTails.delete(name);
          resolveTail();
        };
        void previousTail.then(() => grantLock(releaseLock));
      });
      queueTails.set(name, tail);
    });
  }

  return {
    async runExclusive(name, task) {
      const releaseLock = await acquireLock(name);
      try {
        return await task();
      } finally {
        releaseLock();
      }
    },

    tryAcquire: (name) => (queueTails.has(name) ? Promise.resolve(null) : acquireLock(name)),
  };
}
