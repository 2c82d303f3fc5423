import type { UnitSystem } from '../settings';
import { formatNumber } from './formatNumber';
import {
  AREA_UNITS_M2,
  getSmallLengthUnit,
  LENGTH_UNITS_M,
  selectAreaUnit,
  selectLengthUnit,
  selectMarginUnit,
  selectSecondAreaUnit,
  type AreaUnit,
  type LengthUnit,
} from './units';

/** A measurement in parts, for layouts that style the number and the unit differently. */
export interface Readout {
  value: string;
  unit: string;
  /** The same measurement in a second unit, such as "5.26 ha". */
  secondary: string | null;
}

export function formatLengthIn(lengthM: number, unit: LengthUnit, decimalCount = 2): string {
  return `${formatNumber(lengthM / LENGTH_UNITS_M[unit], decimalCount)} ${unit}`;
}

function formatAreaIn(areaM2: number, unit: AreaUnit): string {
  return `${formatNumber(areaM2 / AREA_UNITS_M2[unit])} ${unit}`;
}

export function getLengthReadout(lengthM: number, units: UnitSystem): Readout {
  const unit = selectLengthUnit(lengthM, units);
  const smallUnit = getSmallLengthUnit(units);
  const secondary = unit === smallUnit ? null : formatLengthIn(lengthM, smallUnit);
  return { value: formatNumber(lengthM / LENGTH_UNITS_M[unit]), unit, secondary };
}

export function getAreaReadout(areaM2: number, units: UnitSystem): Readout {
  const unit = selectAreaUnit(areaM2, units);
  const secondUnit = selectSecondAreaUnit(areaM2, units);
  const secondary = secondUnit && formatAreaIn(areaM2, secondUnit);
  return { value: formatNumber(areaM2 / AREA_UNITS_M2[unit]), unit, secondary };
}

function formatReadout({ value, unit, secondary }: Readout): string {
  return secondary ? `${value} ${unit} (${secondary})` : `${value} ${unit}`;
}

/** "0.28 mi" */
export function formatLength(lengthM: number, units: UnitSystem): string {
  return formatLengthIn(lengthM, selectLengthUnit(Math.abs(lengthM), units));
}

/** "0.28 mi (1,456.00 ft)" */
export function formatLengthWithSecondUnit(lengthM: number, units: UnitSystem): string {
  return formatReadout(getLengthReadout(lengthM, units));
}

/** Whole metres or feet, such as "13 ft", for accuracies and altitudes. */
export function formatWholeLength(lengthM: number, units: UnitSystem): string {
  return formatLengthIn(lengthM, getSmallLengthUnit(units), 0);
}

/** "52,573.43 sq m" */
export function formatArea(areaM2: number, units: UnitSystem): string {
  return formatAreaIn(areaM2, selectAreaUnit(Math.abs(areaM2), units));
}

/** "52,573.43 sq m (5.26 ha)" */
export function formatAreaWithSecondUnit(areaM2: number, units: UnitSystem): string {
  return formatReadout(getAreaReadout(areaM2, units));
}

function formatTwoSignificantDigits(value: number): string {
  const roundedValue = Number(value.toPrecision(2));
  const decimalCount = roundedValue > 0 ? 1 - Math.floor(Math.log10(roundedValue)) : 0;
  return formatNumber(roundedValue, Math.max(0, Math.min(4, decimalCount)));
}

/** A difference from `areaM2` in the unit of its margin, so that the two can be compared. */
export function formatAreaDifference(
  differenceM2: number,
  areaM2: number,
  units: UnitSystem,
): string {
  return formatAreaIn(differenceM2, selectMarginUnit(areaM2, units));
}

/** "± 800 sq m (1.5%)". A margin is an estimate, so it has two digits. */
export function formatAreaMargin(marginM2: number, areaM2: number, units: UnitSystem): string {
  const unit = selectMarginUnit(areaM2, units);
  const margin = `± ${formatTwoSignificantDigits(marginM2 / AREA_UNITS_M2[unit])} ${unit}`;
  if (areaM2 <= 0) return margin;
  return `${margin} (${formatTwoSignificantDigits((100 * marginM2) / areaM2)}%)`;
}
