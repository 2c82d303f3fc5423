import type { UnitSystem } from '../settings';
import { LENGTH_UNITS_M, type LengthUnit } from '../units/units';

const MAP_BAR_WIDTH_PX = 110;
const UNITS: Record<UnitSystem, { small: LengthUnit; large: LengthUnit }> = {
  metric: { small: 'm', large: 'km' },
  imperial: { small: 'ft', large: 'mi' },
};

/** The longest bar of 1, 2 or 5 times a power of ten that fits. */
export function getScaleBar(
  metersPerPixel: number,
  units: UnitSystem,
  maxWidthPx = MAP_BAR_WIDTH_PX,
) {
  const maxLengthM = maxWidthPx * metersPerPixel;
  const { small, large } = UNITS[units];
  const unit = maxLengthM >= LENGTH_UNITS_M[large] ? large : small;
  const maxLength = maxLengthM / LENGTH_UNITS_M[unit];
  const powerOfTen = 10 ** Math.floor(Math.log10(maxLength));
  const length = ([5, 2].find((factor) => factor * powerOfTen <= maxLength) ?? 1) * powerOfTen;
  return {
    label: `${Number(length.toPrecision(1))} ${unit}`,
    widthPx: (length / maxLength) * maxWidthPx,
  };
}
