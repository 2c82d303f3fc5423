import type { Compass, CompassReading } from '../../ports/compass';

const MAX_CALIBRATED_ERROR_DEG = 35;

/** Safari reports its compass in prefixed fields, and only after a permission prompt. */
interface OrientationEvent extends DeviceOrientationEvent {
  webkitCompassHeading?: number;
  /** Negative while uncalibrated. */
  webkitCompassAccuracy?: number;
}

function getDeviceHeadingDeg(event: OrientationEvent): number | null {
  if (event.webkitCompassHeading !== undefined) return event.webkitCompassHeading;
  // `alpha` runs counterclockwise, and is relative to north only in absolute events.
  return event.absolute && event.alpha !== null ? 360 - event.alpha : null;
}

function toReading(event: OrientationEvent): CompassReading | null {
  const deviceHeadingDeg = getDeviceHeadingDeg(event);
  if (deviceHeadingDeg === null) return null;
  const errorDeg = event.webkitCompassAccuracy ?? 0;
  return {
    headingDeg: (deviceHeadingDeg + screen.orientation.angle) % 360,
    reference: 'magnetic',
    needsCalibration: errorDeg < 0 || errorDeg > MAX_CALIBRATED_ERROR_DEG,
  };
}

function requestSensorPermission() {
  const eventClass = window.DeviceOrientationEvent as
    { requestPermission?: () => Promise<PermissionState> } | undefined;
  // A refusal leaves the listener uncalled, as on a device without a compass.
  eventClass?.requestPermission?.().catch(() => 'denied');
}

export function createWebCompass(): Compass {
  return {
    watchHeading(listener) {
      const eventType =
        'ondeviceorientationabsolute' in window ? 'deviceorientationabsolute' : 'deviceorientation';
      const handleOrientation = (event: OrientationEvent) => {
        const reading = toReading(event);
        if (reading) listener(reading);
      };
      requestSensorPermission();
      window.addEventListener(eventType, handleOrientation);
      return () => window.removeEventListener(eventType, handleOrientation);
    },
  };
}
