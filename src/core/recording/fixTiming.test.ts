import { getFixAgeS, getFixTiming } from './fixTiming';

const CLOCK_OFFSET_MS = 300_000;
const FIRST_TIMING = getFixTiming(null, 0, CLOCK_OFFSET_MS);

test("live fixes are fresh although the device's clock is 5 minutes ahead", () => {
  const nowMs = CLOCK_OFFSET_MS + 1100;
  expect(getFixAgeS(getFixTiming(FIRST_TIMING, 1000, nowMs), nowMs)).toBe(0);
});

test('old fixes that arrive together stay old', () => {
  const nowMs = CLOCK_OFFSET_MS;
  expect(getFixAgeS(getFixTiming(FIRST_TIMING, 1000, nowMs), nowMs)).toBe(299);
});
