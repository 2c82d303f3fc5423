import { compareWithDeed, parseDeedAreaM2 } from './deed';

test.each([
  ['5.26', 'ha', 52_600],
  ['5,26', 'ha', 52_600],
  ['5,260', 'ha', 52_600],
  ['52,600', 'sq m', 52_600],
  ['52.600', 'sq m', 52_600],
  ['52 600,5', 'sq m', 52_600.5],
  ['1,052,600.5', 'sq m', 1_052_600.5],
  ['.5', 'acres', 2023.4282],
])('reads %j %s as %d m² for a measured 52,573 m²', (text, unit, expectedAreaM2) => {
  expect(parseDeedAreaM2(text, unit, 52_573).value).toBeCloseTo(expectedAreaM2, 4);
});

test.each(['', '0', '-3', 'five', '1.2.3', '1e5', '9'.repeat(20)])('rejects %j', (text) => {
  expect(parseDeedAreaM2(text, 'ha', 52_573).ok).toBe(false);
});

test('states the difference and its direction', () => {
  const item = { areaM2: 9500, areaMarginM2: null, deedAreaM2: 10_000 };
  expect(compareWithDeed(item, 'metric').difference).toBe('500.00 sq m (5.0%) less than the deed');
});

test.each([
  [600, true],
  [400, false],
  [null, null],
])('a 500 m² difference with margin %p has isWithinMargin %p', (areaMarginM2, expected) => {
  const item = { areaM2: 10_500, areaMarginM2, deedAreaM2: 10_000 };
  expect(compareWithDeed(item, 'metric').isWithinMargin).toBe(expected);
});

test('a small difference keeps the unit of the margin', () => {
  const item = { areaM2: 40_405, areaMarginM2: 800, deedAreaM2: 40_000 };
  expect(compareWithDeed(item, 'imperial').difference).toMatch(/^0\.10 acres/);
});
