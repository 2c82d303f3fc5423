import * as ExpoLocation from 'expo-location';
import * as ScreenOrientation from 'expo-screen-orientation';
import type { Compass, CompassReading } from '../../ports/compass';
import { startRenewingSubscription } from './renewingSubscription';

const { Orientation } = ScreenOrientation;

/** The sensors measure where the top of the device points, whichever way the screen is rotated. */
const SCREEN_OFFSET_DEG = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** Other negative values are valid: Android adds a westerly declination without wrapping. */
const UNKNOWN_TRUE_HEADING = -1;
/** On expo-location's scale of 0 to 3, 2 means an error of at most 35°. */
const MIN_CALIBRATED_ACCURACY = 2;

function toReading(
  { trueHeading, magHeading, accuracy }: ExpoLocation.LocationHeadingObject,
  orientation: ScreenOrientation.Orientation,
): CompassReading {
  const hasTrueHeading = trueHeading !== UNKNOWN_TRUE_HEADING;
  const deviceHeadingDeg = hasTrueHeading ? trueHeading : magHeading;
  return {
    headingDeg: (deviceHeadingDeg + SCREEN_OFFSET_DEG[orientation] + 360) % 360,
    reference: hasTrueHeading ? 'true' : 'magnetic',
    needsCalibration: accuracy < MIN_CALIBRATED_ACCURACY,
  };
}

async function subscribeToHeading(listener: (reading: CompassReading) => void) {
  // expo-location gives no heading without the location permission.
  if (!(await ExpoLocation.getForegroundPermissionsAsync()).granted) return null;
  let orientation = await ScreenOrientation.getOrientationAsync();
  const headingSubscription = await ExpoLocation.watchHeadingAsync((heading) =>
    listener(toReading(heading, orientation)),
  );
  const orientationSubscription = ScreenOrientation.addOrientationChangeListener((event) => {
    orientation = event.orientationInfo.orientation;
  });
  return {
    remove() {
      headingSubscription.remove();
      orientationSubscription.remove();
    },
  };
}

export function createNativeCompass(): Compass {
  return {
    watchHeading: (listener) =>
      startRenewingSubscription(
        () => subscribeToHeading(listener),
        (error) => console.warn('Compass subscription failed', error),
      ),
  };
}
