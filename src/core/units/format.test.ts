import {
  formatArea,
  formatAreaMargin,
  formatAreaWithSecondUnit,
  formatLengthWithSecondUnit,
} from './format';
import { formatNumber } from './formatNumber';

test.each([
  [999.5, 'metric', '999.50 m'],
  [1000, 'metric', '1.00 km (1,000.00 m)'],
  [160.9, 'imperial', '527.89 ft'],
  [160.94, 'imperial', '0.10 mi (528.02 ft)'],
  [443.7875, 'imperial', '0.28 mi (1,456.00 ft)'],
])('%d m in %s units reads %s', (lengthM, units, expected) => {
  expect(formatLengthWithSecondUnit(lengthM, units)).toBe(expected);
});

test.each([
  [999, 'metric', '999.00 sq m'],
  [52_573.43, 'metric', '52,573.43 sq m (5.26 ha)'],
  [1_000_000, 'metric', '1.00 sq km (100.00 ha)'],
  [1011, 'imperial', '10,882.31 sq ft'],
  [1012, 'imperial', '0.25 acres'],
  [52_573.43, 'imperial', '12.99 acres'],
  [2_589_989, 'imperial', '1.00 sq mi (640.00 acres)'],
])('%d m² in %s units reads %s', (areaM2, units, expected) => {
  expect(formatAreaWithSecondUnit(areaM2, units)).toBe(expected);
});

test('a negative difference takes the unit of its magnitude', () => {
  expect(formatArea(-52_573.43, 'imperial')).toBe('-12.99 acres');
});

test.each([
  ['metric', '± 800 sq m (1.5%)'],
  ['imperial', '± 0.20 acres (1.5%)'],
])('a margin in %s units has two significant digits', (units, expected) => {
  expect(formatAreaMargin(803, 52_573, units)).toBe(expected);
});

test('the margin of an area in square kilometres is in hectares', () => {
  expect(formatAreaMargin(6700, 2_000_000, 'metric')).toBe('± 0.67 ha (0.34%)');
});

test('a negative number that rounds to zero has no sign', () => {
  expect(formatNumber(-0.001)).toBe('0.00');
});
