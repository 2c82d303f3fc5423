export interface Total {
  label: string;
  figure: string;
  /** The same quantity in other units. */
  equivalents: string;
}

/** Matches a summary cell such as `area: 52573.43 sq m (12.9912 acres)`. */
const TOTAL_PATTERN = /^(\w{1,20}): ([\d.]{1,24}) ([a-z ]{1,8}) \(([\d.]{1,24}) ([a-z ]{1,8})\)/;

const LARGER_UNITS = new Map([
  ['m', { name: 'km', factor: 1000 }],
  ['ft', { name: 'mi', factor: 5280 }],
  ['sq m', { name: 'ha', factor: 10_000 }],
]);

function formatQuantity(value: number, unit: string): string {
  const options = { minimumFractionDigits: 2, maximumFractionDigits: value < 1 ? 4 : 2 };
  return `${value.toLocaleString('en-US', options)} ${unit}`;
}

/** Returns null when `value` is less than one larger unit. */
function formatInLargerUnit(value: number, unit: string): string | null {
  const largerUnit = LARGER_UNITS.get(unit);
  if (!largerUnit || value < largerUnit.factor) return null;
  return formatQuantity(value / largerUnit.factor, largerUnit.name);
}

/** Returns no element when `cell` holds no total. */
export function parseTotal(cell: string): Total[] {
  const [, label, metricText, metricUnit = '', imperialText, imperialUnit = ''] =
    TOTAL_PATTERN.exec(cell) ?? [];
  if (!label) return [];
  const [metricValue, imperialValue] = [Number(metricText), Number(imperialText)];
  const equivalents = [
    formatInLargerUnit(metricValue, metricUnit),
    formatInLargerUnit(imperialValue, imperialUnit) ?? formatQuantity(imperialValue, imperialUnit),
  ];
  const figure = formatQuantity(metricValue, metricUnit);
  return [{ label, figure, equivalents: equivalents.filter(Boolean).join(' · ') }];
}
