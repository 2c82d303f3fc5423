import { formatDuration, formatSpeed } from './formatMotion';

test.each([
  [45, '45 s'],
  [59.6, '1 min 0 s'],
  [725, '12 min 5 s'],
  [97_260, '27 h 1 min'],
])('formats %d seconds as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  ['metric', '5.0 km/h'],
  ['imperial', '3.1 mph'],
])('formats 1.4 m/s in %s units as %s', (units, expected) => {
  expect(formatSpeed(1.4, units)).toBe(expected);
});
