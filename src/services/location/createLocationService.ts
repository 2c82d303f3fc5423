import { createStore } from 'zustand/vanilla';
import { getFixAgeS, getFixTiming, type FixTiming } from '../../core/recording/fixTiming';
import type { Fix } from '../../core/tracking/fix';
import { hasPosition } from '../../core/tracking/fixGate';
import type { Device } from '../../ports/device';
import type { Location, LocationAccess } from '../../ports/location';
import type { Unsubscribe } from '../../ports/unsubscribe';

export interface LocationState {
  /** Null until the platform has answered; `unavailable` when the query itself fails. */
  access: LocationAccess | 'unavailable' | null;
  canUseGps: boolean;
  /** The latest fix of the running watch. */
  fix: Fix | null;
}

export type LocationService = ReturnType<typeof createLocationService>;

interface Dependencies {
  location: Pick<Location, 'getAccess' | 'requestAccess' | 'watchFixes'>;
  device: Pick<Device, 'watchForeground'>;
}

/** Shares one platform watch among all consumers, and runs it only while there is one. */
export function createLocationService({ location, device }: Dependencies) {
  const state = createStore<LocationState>(() => ({ access: null, canUseGps: false, fix: null }));
  const subscriptions = new Set<{ onFix?: (fix: Fix) => void }>();
  let stopPlatformWatch: Unsubscribe | null = null;
  let fixTiming: FixTiming | null = null;

  function publishFix(fix: Fix): void {
    if (!hasPosition(fix)) return;
    fixTiming = getFixTiming(fixTiming, fix.timestampMs, Date.now());
    state.setState({ fix });
    for (const subscription of subscriptions) subscription.onFix?.(fix);
  }

  function getReading(): { fix: Fix; ageS: number } | null {
    const { fix } = state.getState();
    return fix && fixTiming && { fix, ageS: getFixAgeS(fixTiming, Date.now()) };
  }

  function syncPlatformWatch(): void {
    if (subscriptions.size > 0 && state.getState().canUseGps) {
      stopPlatformWatch ??= location.watchFixes({
        onFix: publishFix,
        onError: () => void refreshAccess(),
      });
    } else if (stopPlatformWatch) {
      stopPlatformWatch();
      stopPlatformWatch = null;
      state.setState({ fix: null });
    }
  }

  async function updateAccess(query: Promise<LocationAccess>): Promise<void> {
    const access = await query.catch(() => 'unavailable' as const);
    if (access !== state.getState().access) {
      state.setState({ access, canUseGps: access === 'granted' || access === 'approximate' });
    }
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

  return { state, watchFixes, getReading, refreshAccess, requestAccess };
}
