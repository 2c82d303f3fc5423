import type { Fix } from '../core/tracking/fix';
import type { Unsubscribe } from './unsubscribe';

/** `approximate`: only coarse location is granted. `disabled`: location services are off. */
export type LocationAccess = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'disabled';

export interface LocationObserver {
  onFix(fix: Fix): void;
  /** The watch reported an error; `getAccess` gives the cause. */
  onError(): void;
}

export interface Location {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt when the platform still allows one. */
  requestAccess(): Promise<LocationAccess>;
  /** Delivers fixes while the app is in the foreground. */
  watchFixes(observer: LocationObserver): Unsubscribe;
  /**
   * Keeps fixes arriving while the user is not looking: on phones with the screen off, through the
   * background handler; in browsers by holding a screen wake lock, through `watchFixes`.
   */
  startBackgroundTracking(): Promise<void>;
  stopBackgroundTracking(): Promise<void>;
  /**
   * Batches can be late, unsorted, and overlap `watchFixes`. The platform keeps the process alive
   * until the handler's promise settles. Batches that arrive before this call wait for it.
   */
  setBackgroundHandler(handler: (fixes: Fix[]) => Promise<void>): void;
}
