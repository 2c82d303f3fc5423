import type { ParseResult } from '../coordinates/parseResult';
import type { UnitSystem } from '../settings';
import { formatAreaDifference } from '../units/format';
import { formatNumber } from '../units/formatNumber';
import { AREA_UNITS_M2, type AreaUnit } from '../units/units';
import type { Item } from './model';

const EARTH_SURFACE_M2 = 5.1e14;

/** Each way to write a number, with the character that separates its thousands. */
const NUMBER_NOTATIONS = [
  { pattern: /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/, groupSeparator: ',' },
  { pattern: /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/, groupSeparator: '.' },
];

/**
 * Reads a typed area with a decimal dot or comma. "5,260" is valid both ways, 1,000 times apart,
 * so the value nearer to `measuredAreaM2` is returned, and the form shows it before saving.
 */
export function parseDeedAreaM2(
  text: string,
  unit: AreaUnit,
  measuredAreaM2: number,
): ParseResult<number> {
  const digits = text.replace(/[\s'’]/g, '').replace(/[.,]$/, '');
  const getMismatch = (areaM2: number) => Math.abs(Math.log(areaM2 / measuredAreaM2));
  const [areaM2] = NUMBER_NOTATIONS.filter(({ pattern }) => pattern.test(digits))
    .map(({ groupSeparator }) => Number(digits.replaceAll(groupSeparator, '').replace(',', '.')))
    .map((value) => value * AREA_UNITS_M2[unit])
    .sort((a, b) => getMismatch(a) - getMismatch(b));
  if (!areaM2) return { ok: false, error: 'Enter a number above 0, such as 12.5.' };
  if (areaM2 > EARTH_SURFACE_M2) return { ok: false, error: 'That is larger than the Earth.' };
  return { ok: true, value: areaM2 };
}

export interface DeedComparison {
  deedAreaM2: number;
  /** Null when the measurement claims no margin. */
  isWithinMargin: boolean | null;
  difference: string;
  verdict: string;
}

function describeVerdict(isWithinMargin: boolean | null): string {
  if (isWithinMargin === null) return 'This shape was not measured by GPS, so it has no margin.';
  return isWithinMargin
    ? 'Within the margin: GPS drift can explain the difference.'
    : 'Outside the margin: GPS drift alone is unlikely to explain the difference.';
}

export function compareWithDeed(
  { areaM2, areaMarginM2, deedAreaM2 }: Pick<Item, 'areaM2' | 'areaMarginM2' | 'deedAreaM2'>,
  units: UnitSystem,
): DeedComparison | null {
  if (areaM2 === null || deedAreaM2 === null) return null;
  const differenceM2 = Math.abs(areaM2 - deedAreaM2);
  const isWithinMargin = areaMarginM2 === null ? null : differenceM2 <= areaMarginM2;
  const percent = formatNumber((100 * differenceM2) / deedAreaM2, 1);
  const direction = areaM2 < deedAreaM2 ? 'less' : 'more';
  return {
    deedAreaM2,
    isWithinMargin,
    difference: `${formatAreaDifference(differenceM2, areaM2, units)} (${percent}%) ${direction} than the deed`,
    verdict: describeVerdict(isWithinMargin),
  };
}
