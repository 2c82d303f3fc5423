import type { Unsubscribe } from './unsubscribe';

export interface CompassReading {
  /** Where the top of the screen points, clockwise from north. */
  headingDeg: number;
  reference: 'true' | 'magnetic';
  needsCalibration: boolean;
}

export interface Compass {
  /** Never calls `listener` on a device without a compass. */
  watchHeading(listener: (reading: CompassReading) => void): Unsubscribe;
}
