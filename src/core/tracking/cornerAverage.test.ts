import { ORIGIN } from '../../../test/shapes';
import { simulateFixes } from '../../../test/simulateFixes';
import { getDestination, getDistanceM } from '../geo/distance';
import { addCornerFix, SETTLE_DURATION_S } from './cornerAverage';

const simulateRest = (durationS, options) => simulateFixes([[0, 0, durationS]], options);
const averageFixes = (fixes) => fixes.reduce(addCornerFix, null);

test('the average converges on the true position', () => {
  expect(getDistanceM(averageFixes(simulateRest(60, { jitterM: 3 })).fix, ORIGIN)).toBeLessThan(1);
});

test('the average works across the antimeridian', () => {
  const origin = { lat: 0, lon: 180 };
  expect(
    getDistanceM(averageFixes(simulateRest(60, { jitterM: 3, origin })).fix, origin),
  ).toBeLessThan(1);
});

test('the accuracy improves with the duration, not with the fix rate', () => {
  const [slowM, fastM] = [2, 0.5].map(
    (intervalS) => averageFixes(simulateRest(60, { intervalS })).fix.accuracyM,
  );
  expect(slowM).toBeLessThan(4.6);
  expect(fastM).toBeCloseTo(slowM);
});

test('an accurate fix outweighs a poor one', () => {
  const [first, second] = simulateRest(1);
  const poorFix = { ...first, ...getDestination(ORIGIN, 0, 20), accuracyM: 25 };
  expect(getDistanceM(averageFixes([poorFix, second]).fix, ORIGIN)).toBeLessThan(1);
});

test.each([0, 10])('an outlier at index %i is left out', (index) => {
  const fixes = simulateRest(20);
  Object.assign(fixes[index], getDestination(ORIGIN, 0, 500));
  expect(averageFixes(fixes).fix).toMatchObject(ORIGIN);
});

test('the average settles after SETTLE_DURATION_S', () => {
  expect(averageFixes(simulateRest(SETTLE_DURATION_S - 1)).isSettled).toBe(false);
  expect(averageFixes(simulateRest(SETTLE_DURATION_S)).isSettled).toBe(true);
});

test('a cached first fix does not count toward the duration', () => {
  const fixes = simulateRest(5);
  fixes[0].timestampMs -= 600_000;
  expect(averageFixes(fixes).durationS).toBe(4);
});
