import { createStore } from 'zustand/vanilla';
import type { Fix } from '../../core/tracking/fix';
import type { Device } from '../../ports/device';
import type { Location, LocationAccess } from '../../ports/location';
import type { Unsubscribe } from '../../ports/unsubscribe';

export interface LocationState {
  /** Null until the platform has answered; `unavailable` when the query itself fails. */
  access: LocationAccess | 'unavailable' | null;
  fix: Fix | null;
  /** When `fix` was taken, on the device's clock and never in the future. */
  fixTakenAtMs: number | null;
}

export type LocationService = ReturnType<typeof createLocationService>;

interface Dependencies {
  location: Pick<Location, 'getAccess' | 'requestAccess' | 'watchFixes'>;
  device: Pick<Device, 'watchForeground' | 'openSettings'>;
}

/** Shares one platform watch among all consumers, and runs it only while there is one. */
export function createLocationService({ location, device }: Dependencies) {
  const state = createStore<LocationState>(() => ({ access: null, fix: null, fixTakenAtMs: null }));
  const subscriptions = new Set<{ onFix?: (fix: Fix) => void }>();
  let stopPlatformWatch: Unsubscribe | null = null;

  function publishFix(fix: Fix): void {
    state.setState({ fix, fixTakenAtMs: Math.min(fix.timestampMs, Date.now()) });
    for (const subscription of subscriptions) subscription.onFix?.(fix);
  }

  function syncPlatformWatch(): void {
    const { access } = state.getState();
    const shouldWatch =
      subscriptions.size > 0 && (access === 'granted' || access === 'approximate');
    if (shouldWatch) {
      stopPlatformWatch ??= location.watchFixes({
        onFix: publishFix,
        onError: () => void refreshAccess(),
      });
    } else {
      stopPlatformWatch?.();
      stopPlatformWatch = null;
    }
  }

  async function updateAccess(query: Promise<LocationAccess>): Promise<void> {
    state.setState({ access: await query.catch(() => 'unavailable' as const) });
    syncPlatformWatch();
  }

  /** Reads the access state again, without a prompt. */
  function refreshAccess(): Promise<void> {
    return updateAccess(location.getAccess());
  }

  /** Shows the system prompt when the platform still allows one. */
  function requestAccess(): Promise<void> {
    return updateAccess(location.requestAccess());
  }

  async function ensureAccess(): Promise<void> {
    await refreshAccess();
    if (state.getState().access === 'undetermined') await requestAccess();
  }

  /** Keeps `state` current until unsubscribed. The first use prompts for permission. */
  function watchFixes(onFix?: (fix: Fix) => void): Unsubscribe {
    const subscription = { onFix };
    subscriptions.add(subscription);
    if (subscriptions.size === 1) void ensureAccess();
    return () => {
      subscriptions.delete(subscription);
      syncPlatformWatch();
    };
  }

  // The user may have changed the permission in the system's settings.
  device.watchForeground((isForeground) => {
    if (isForeground && subscriptions.size > 0) void refreshAccess();
  });

  return { state, watchFixes, refreshAccess, requestAccess, openSettings: device.openSettings };
}
