import { createStore } from 'zustand/vanilla';
import type { Position } from '../../core/geo/position';
import { getTurnDeg, isAtTarget } from '../../core/guidance/course';
import { updateTravelHeading, type TravelHeading } from '../../core/guidance/travelHeading';
import { isStaleAge } from '../../core/recording/fixStatus';
import type { Fix } from '../../core/tracking/fix';
import type { Compass, CompassReading } from '../../ports/compass';
import type { Device } from '../../ports/device';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { LocationService } from '../location/createLocationService';

/** Compasses report many times a second, and a smaller change is not worth a render. */
const MIN_HEADING_CHANGE_DEG = 2;

export interface Heading {
  headingDeg: number;
  source: 'compass' | 'magneticCompass' | 'uncalibratedCompass' | 'travel';
}

export interface GuideState {
  /** Where the user faces; null without a compass until they move. */
  heading: Heading | null;
  hasArrived: boolean;
}

interface Dependencies {
  compass: Compass;
  device: Pick<Device, 'vibrate'>;
  location: Pick<LocationService, 'getReading' | 'watchFixes'>;
}

function chooseHeading(
  reading: CompassReading | null,
  travel: TravelHeading | null,
): Heading | null {
  if (reading && !reading.needsCalibration) {
    const source = reading.reference === 'true' ? 'compass' : 'magneticCompass';
    return { headingDeg: reading.headingDeg, source };
  }
  if (travel && travel.headingDeg !== null)
    return { headingDeg: travel.headingDeg, source: 'travel' };
  return reading && { headingDeg: reading.headingDeg, source: 'uncalibratedCompass' };
}

function isSameHeading(a: Heading | null, b: Heading | null): boolean {
  if (!a || !b) return a === b;
  return (
    a.source === b.source &&
    Math.abs(getTurnDeg(a.headingDeg, b.headingDeg)) < MIN_HEADING_CHANGE_DEG
  );
}

export function createGuideService({ compass, device, location }: Dependencies) {
  const state = createStore<GuideState>(() => ({ heading: null, hasArrived: false }));

  function getFreshFix(): Fix | null {
    const reading = location.getReading();
    return reading && !isStaleAge(reading.ageS) ? reading.fix : null;
  }

  /** Keeps `heading` current until unsubscribed. */
  function watchHeading(): Unsubscribe {
    let reading: CompassReading | null = null;
    const initialFix = getFreshFix();
    let travel = initialFix && updateTravelHeading(null, initialFix);

    function publishHeading(): void {
      const heading = chooseHeading(reading, travel);
      if (!isSameHeading(heading, state.getState().heading)) state.setState({ heading });
    }

    const stopCompass = compass.watchHeading((nextReading) => {
      reading = nextReading;
      publishHeading();
    });
    const stopFixes = location.watchFixes((fix) => {
      travel = updateTravelHeading(travel, fix);
      publishHeading();
    });
    publishHeading();
    return () => {
      stopCompass();
      stopFixes();
      state.setState({ heading: null });
    };
  }

  /** Keeps `hasArrived` current until unsubscribed, and vibrates when the user reaches `target`. */
  function watchArrival(target: Position): Unsubscribe {
    function updateArrival(): void {
      const fix = getFreshFix();
      if (!fix) return;
      const hadArrived = state.getState().hasArrived;
      const hasArrived = isAtTarget(fix, target, hadArrived);
      if (hasArrived === hadArrived) return;
      state.setState({ hasArrived });
      if (hasArrived) device.vibrate('alert');
    }

    const fix = getFreshFix();
    state.setState({ hasArrived: fix !== null && isAtTarget(fix, target, false) });
    const stopFixes = location.watchFixes(updateArrival);
    return () => {
      stopFixes();
      state.setState({ hasArrived: false });
    };
  }

  return { state, watchHeading, watchArrival };
}
