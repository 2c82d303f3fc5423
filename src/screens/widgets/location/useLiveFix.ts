import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { isStaleAge } from '../../../core/recording/fixStatus';
import type { Fix } from '../../../core/tracking/fix';
import type { LocationState } from '../../../services/location/createLocationService';
import { useServices } from '../../servicesContext';

const TICK_INTERVAL_MS = 1000;

export interface LiveFix {
  access: LocationState['access'];
  /** False while the permission or the location services are missing. */
  canUseGps: boolean;
  /** Null before the first fix, and whenever `canUseGps` is false. */
  fix: Fix | null;
  /** The fix's age once it is too old to trust, and null until then. */
  staleAgeS: number | null;
}

/** Keeps the GPS on while the calling screen has the focus. Call it once, in the screen. */
export function useLiveFix(): LiveFix {
  const { location } = useServices();
  const { access, canUseGps, fix } = useStore(location.state);
  const [staleReading, setStaleReading] = useState<{ fix: Fix; ageS: number } | null>(null);

  useFocusEffect(
    useCallback(() => {
      function updateAge() {
        const reading = location.getReading();
        setStaleReading(reading && isStaleAge(reading.ageS) ? reading : null);
      }
      const stopWatch = location.watchFixes(updateAge);
      const timer = setInterval(() => {
        // Timers keep running during background tracking, when nothing should render.
        if (AppState.currentState === 'background') return;
        updateAge();
        // No platform reports that access has come back while the app stays in the foreground.
        if (!location.state.getState().canUseGps) void location.refreshAccess();
      }, TICK_INTERVAL_MS);
      updateAge();
      return () => {
        clearInterval(timer);
        stopWatch();
      };
    }, [location]),
  );

  const staleAgeS = staleReading?.fix === fix ? staleReading.ageS : null;
  return { access, canUseGps, fix, staleAgeS };
}
