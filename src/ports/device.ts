import type { Position } from '../core/geo/position';
import type { Unsubscribe } from './unsubscribe';

export interface Device {
  /** ISO 3166-1 alpha-2 code of the user's region. */
  getRegionCode(): string | null;
  /** `tap` confirms an action; `alert` is strong enough to notice in a pocket. */
  vibrate(pattern: 'tap' | 'alert'): void;
  /** Stops the screen from locking until unsubscribed. Each call holds its own lock. */
  keepScreenOn(): Unsubscribe;
  copyText(text: string): Promise<void>;
  /** Null in browsers, where a page cannot open its own permission settings. */
  openSettings: ((page: 'appPermissions' | 'locationServices') => Promise<void>) | null;
  /** Opens Google Maps directions to `destination`, or else the platform's maps app. */
  openDirections(destination: Position, label: string): Promise<void>;
  /** Repeats `true` when a system panel that can change permissions closes over the app. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** A random 256-bit secret as 64 hex digits, created on first use and kept on this device. */
  getSecret(): Promise<string>;
}
