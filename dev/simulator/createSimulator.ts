import { createStore } from 'zustand/vanilla';
import type { Position } from '../../src/core/geo/position';
import type { Adapters } from '../../src/ports/adapters';
import type { Location, LocationAccess } from '../../src/ports/location';
import type { Network } from '../../src/ports/network';
import { createManualLocation } from '../standIns/manualLocation';
import { createWalker } from './createWalker';
import { ROUTES, type RouteName } from './routes';

const GOOD_ACCURACY_M = 4;
const POOR_ACCURACY_M = 45;
const MIN_BATCH_INTERVAL_MS = 200;

export interface SimulatorState {
  /** `device` passes the real location through; the other values simulate that access state. */
  gps: 'device' | Exclude<LocationAccess, 'undetermined'>;
  speedUp: number;
  hasPoorAccuracy: boolean;
  isOffline: boolean;
}

export type Simulator = ReturnType<typeof createSimulator>;

/** Wraps the real Location and Network so that the dev panel can override them. */
export function createSimulator(real: Pick<Adapters, 'location' | 'network'>) {
  const state = createStore<SimulatorState>(() => ({
    gps: 'device',
    speedUp: 30,
    hasPoorAccuracy: false,
    isOffline: false,
  }));
  const simulatedLocation = createManualLocation();
  const walker = createWalker();
  let fixTimer: ReturnType<typeof setTimeout> | undefined;

  /** The batch grows with the elapsed time, so a slow machine walks at the same speed. */
  function scheduleFixBatch(): void {
    clearTimeout(fixTimer);
    const { gps, speedUp, hasPoorAccuracy } = state.getState();
    if (gps === 'device') return;
    const accuracyM = hasPoorAccuracy ? POOR_ACCURACY_M : GOOD_ACCURACY_M;
    const fixIntervalMs = walker.isWalking() ? 1000 / speedUp : 1000;
    const scheduledAtMs = Date.now();
    fixTimer = setTimeout(
      () => {
        const fixCount = Math.round((Date.now() - scheduledAtMs) / fixIntervalMs);
        const fixes = Array.from({ length: fixCount }, () => walker.createNextFix(accuracyM));
        scheduleFixBatch();
        for (const fix of fixes) simulatedLocation.emitFix(fix);
      },
      Math.max(fixIntervalMs, MIN_BATCH_INTERVAL_MS),
    );
  }

  state.subscribe(({ gps }, previous) => {
    if (gps !== 'device' && gps !== previous.gps) simulatedLocation.setAccess(gps);
    scheduleFixBatch();
  });

  function getActiveLocation(): Location {
    return state.getState().gps === 'device' ? real.location : simulatedLocation;
  }

  const location: Location = {
    getAccess: () => getActiveLocation().getAccess(),
    requestAccess: () => getActiveLocation().requestAccess(),
    startBackgroundTracking: () => getActiveLocation().startBackgroundTracking(),
    stopBackgroundTracking: () => real.location.stopBackgroundTracking(),
    setBackgroundHandler: (handler) => real.location.setBackgroundHandler(handler),
    watchFixes(observer) {
      let stopWatch = getActiveLocation().watchFixes(observer);
      const unsubscribe = state.subscribe(() => {
        stopWatch();
        stopWatch = getActiveLocation().watchFixes(observer);
      });
      return () => {
        unsubscribe();
        stopWatch();
      };
    },
  };

  const network: Network = {
    isOnline: async () => !state.getState().isOffline && (await real.network.isOnline()),
    watchConnectivity(listener) {
      const notifyListener = () => void network.isOnline().then(listener);
      const stopWatch = real.network.watchConnectivity(notifyListener);
      const unsubscribe = state.subscribe(notifyListener);
      return () => {
        unsubscribe();
        stopWatch();
      };
    },
  };

  function startRoute(route: Position[]): void {
    walker.startRoute(route);
    state.setState({ gps: 'granted' });
  }

  return {
    state,
    location,
    network,
    walkRoute: (name: RouteName) => startRoute(ROUTES[name]),
    returnToStart: () => startRoute([]),
  };
}
