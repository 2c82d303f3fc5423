/** Mutual exclusion among all running instances of the app, such as two browser tabs. */
export interface Locks {
  /** Waits for the lock and holds it until `task` settles. Not reentrant. */
  runExclusive<T>(name: string, task: () => Promise<T>): Promise<T>;
  /** Resolves with a release function, or with null when the lock is already held. */
  tryAcquire(name: string): Promise<(() => void) | null>;
}
