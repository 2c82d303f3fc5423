import * as z from 'zod/mini';

export const TRACK_DISTANCE_RANGE_M = { min: 1, max: 1000 };
export const TRACK_INTERVAL_RANGE_S = { min: 1, max: 600 };

function createIntegerSchema({ min, max }: { min: number; max: number }) {
  return z.int().check(z.gte(min), z.lte(max));
}

/** The settings that the user chooses, and that a backup carries. */
export const preferencesSchema = z.object({
  units: z.enum(['imperial', 'metric']),
  mapStyle: z.enum(['satellite', 'street']),
  coordinateFormat: z.enum(['decimal', 'degreesMinutes', 'dms', 'utm', 'mgrs']),
  autoTrack: z.boolean(),
  trackDistanceM: createIntegerSchema(TRACK_DISTANCE_RANGE_M),
  trackIntervalS: createIntegerSchema(TRACK_INTERVAL_RANGE_S),
  /** An XYZ URL template that replaces the default satellite imagery. */
  customTileUrl: z.nullable(z.string()),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type UnitSystem = Preferences['units'];
export type MapStyle = Preferences['mapStyle'];
export type CoordinateFormat = Preferences['coordinateFormat'];

export interface Settings extends Preferences {
  disclaimerAccepted: boolean;
  premium: boolean;
}

/** ISO 3166-1 codes of the regions where land is commonly measured in acres and miles. */
const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

export function createDefaultSettings(regionCode: string | null): Settings {
  return {
    units: IMPERIAL_REGION_CODES.includes(regionCode ?? '') ? 'imperial' : 'metric',
    mapStyle: 'street',
    coordinateFormat: 'decimal',
    autoTrack: false,
    trackDistanceM: 5,
    trackIntervalS: 10,
    customTileUrl: null,
    disclaimerAccepted: false,
    premium: false,
  };
}
