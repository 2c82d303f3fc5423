import type { UnitSystem } from '../settings';

const FOOT_M = 0.3048;
const MILE_M = 1609.344;

/** The size of each unit in metres, keyed by its label. */
export const LENGTH_UNITS_M = { m: 1, km: 1000, ft: FOOT_M, mi: MILE_M };

/** The size of each unit in square metres, keyed by its label. */
export const AREA_UNITS_M2 = {
  'sq m': 1,
  ha: 10_000,
  'sq km': 1_000_000,
  'sq ft': FOOT_M ** 2,
  acres: 4046.8564,
  'sq mi': MILE_M ** 2,
};

export type LengthUnit = keyof typeof LENGTH_UNITS_M;
export type AreaUnit = keyof typeof AREA_UNITS_M2;

const MIN_HECTARE_AREA_M2 = 1000;

export function getSmallLengthUnit(units: UnitSystem): LengthUnit {
  return units === 'metric' ? 'm' : 'ft';
}

export function selectLengthUnit(lengthM: number, units: UnitSystem): LengthUnit {
  if (units === 'metric') return lengthM < LENGTH_UNITS_M.km ? 'm' : 'km';
  return lengthM < MILE_M / 10 ? 'ft' : 'mi';
}

export function selectAreaUnit(areaM2: number, units: UnitSystem): AreaUnit {
  if (units === 'metric') return areaM2 < AREA_UNITS_M2['sq km'] ? 'sq m' : 'sq km';
  if (areaM2 < 0.25 * AREA_UNITS_M2.acres) return 'sq ft';
  return areaM2 < 640 * AREA_UNITS_M2.acres ? 'acres' : 'sq mi';
}

/** The unit that land is traded in, where `selectAreaUnit` gives another one for a sizeable area. */
export function selectSecondAreaUnit(areaM2: number, units: UnitSystem): AreaUnit | null {
  if (units === 'metric') return areaM2 < MIN_HECTARE_AREA_M2 ? null : 'ha';
  return selectAreaUnit(areaM2, units) === 'sq mi' ? 'acres' : null;
}

/** The area's own unit, unless a GPS margin would be a tiny fraction of that unit. */
export function selectMarginUnit(areaM2: number, units: UnitSystem): AreaUnit {
  const unit = selectAreaUnit(areaM2, units);
  if (unit === 'sq km') return 'ha';
  return unit === 'sq mi' ? 'acres' : unit;
}
