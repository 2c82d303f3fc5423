import type { LocationObject, LocationObjectCoords } from 'expo-location';
import { Platform } from 'react-native';
import type { Fix } from '../../core/tracking/fix';

type OptionalValues = Pick<Fix, 'accuracyM' | 'altitudeM' | 'speedMps' | 'headingDeg'>;

function toNonNegativeOrNull(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** Core Location marks an invalid value with a negative number. */
function readIosValues(coords: LocationObjectCoords): OptionalValues {
  return {
    accuracyM: toNonNegativeOrNull(coords.accuracy),
    altitudeM: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
    speedMps: toNonNegativeOrNull(coords.speed),
    headingDeg: toNonNegativeOrNull(coords.heading),
  };
}

/**
 * Android reports a missing value as exactly 0, and expo-location does not expose `hasSpeed()`.
 * Treating a true 0 as unknown loses little, whereas treating a missing speed as 0 would make a
 * moving user look stationary.
 */
function readAndroidValues(coords: LocationObjectCoords): OptionalValues {
  return {
    accuracyM: coords.accuracy || null,
    altitudeM: coords.altitude || null,
    speedMps: coords.speed || null,
    headingDeg: coords.heading || null,
  };
}

/** Returns null for an iOS reading whose negative accuracy marks its coordinates as invalid. */
export function toFix({ coords, timestamp }: LocationObject): Fix | null {
  if ((coords.accuracy ?? 0) < 0) return null;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: Math.round(timestamp),
    ...(Platform.OS === 'ios' ? readIosValues(coords) : readAndroidValues(coords)),
  };
}
