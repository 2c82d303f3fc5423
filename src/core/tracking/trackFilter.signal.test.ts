import { createFilterDriver, filterFixes } from '../../../test/filterFixes';
import { fromMeters } from '../../../test/shapes';
import { parseRoute, simulateFixes, simulateLine, START_MS } from '../../../test/simulateFixes';
import { getDestination, getDistanceM } from '../geo/distance';
import { sumEdges } from '../geo/edgeSums';

const getLengthM = (vertices) => sumEdges(vertices).lengthM;
const shiftFix = (fix, distanceM) => ({ ...fix, ...getDestination(fix, 0, distanceM) });

describe('bad fixes', () => {
  function filterCorruptedWalk(startIndex, count, corruptFix) {
    const fixes = simulateFixes([
      [0, 0, 10],
      [100, 0],
    ]);
    const isCorrupt = (index) => index >= startIndex && index < startIndex + count;
    return filterFixes(fixes.map((fix, index) => (isCorrupt(index) ? corruptFix(fix) : fix)));
  }

  test.each([
    [
      'a first fix 1 km off that claims 10 m',
      0,
      1,
      (fix) => ({ ...shiftFix(fix, 1000), accuracyM: 10 }),
    ],
    [
      'a cached first fix',
      0,
      1,
      (fix) => ({ ...shiftFix(fix, 900), timestampMs: START_MS - 3_600_000 }),
    ],
    ['a second fix 200 m off', 1, 1, (fix) => shiftFix(fix, 200)],
    ['(0, 0) between good fixes', 40, 1, (fix) => ({ ...fix, lat: 0, lon: 0 })],
    ['a NaN latitude', 40, 1, (fix) => ({ ...fix, lat: NaN })],
    ['a 25 m jump', 40, 1, (fix) => shiftFix(fix, 25)],
    ['a 40 m jump that lasts 8 s', 40, 8, (fix) => shiftFix(fix, 40)],
    ['20 s of accuracy worse than 30 m', 40, 20, (fix) => ({ ...shiftFix(fix, 9), accuracyM: 31 })],
    ['an out-of-order fix', 40, 1, (fix) => ({ ...shiftFix(fix, 9), timestampMs: START_MS })],
  ])('%s is dropped', (_, startIndex, count, corruptFix) => {
    expect(getLengthM(filterCorruptedWalk(startIndex, count, corruptFix))).toBeCloseTo(100, 0);
  });

  test.each([2, 3, 4, 5, 6, 8])('the first %i fixes are dropped when 500 m off', (count) => {
    expect(getLengthM(filterCorruptedWalk(0, count, (fix) => shiftFix(fix, 500)))).toBeCloseTo(
      100,
      0,
    );
  });

  test.each([2, 3, 4, 5, 6])('a jump at fix %i is dropped', (index) => {
    expect(getLengthM(filterCorruptedWalk(index, 1, (fix) => shiftFix(fix, 500)))).toBeCloseTo(
      100,
      0,
    );
  });

  test.each([5, 10])('a 60 m jump among fixes %i s apart is dropped', (intervalS) => {
    const fixes = simulateLine(200, { intervalS });
    fixes[8] = shiftFix(fixes[8], 60);
    expect(getLengthM(filterFixes(fixes))).toBeCloseTo(200, 0);
  });

  test('a bad first fix after a tunnel is dropped', () => {
    const fixes = simulateLine(3000, { speedMps: 30 });
    const received = [...fixes.slice(0, 20), shiftFix(fixes[70], 400), ...fixes.slice(71)];
    expect(getLengthM(filterFixes(received))).toBeCloseTo(3000, 0);
  });

  test('the turning point among sparse fixes is not a jump', () => {
    const fixes = simulateFixes(parseRoute('0,0 300,0 0,0'), { intervalS: 60 });
    expect(getLengthM(filterFixes(fixes))).toBeCloseTo(600, 0);
  });

  test('positions that repeat with new timestamps add no length', () => {
    const fixes = simulateLine(100).map(({ timestampMs }, index, line) => ({
      ...line[index - (index % 5)],
      timestampMs,
    }));
    expect(getLengthM(filterFixes(fixes))).toBeCloseTo(100, 0);
  });

  test('the track follows a jump that persists', () => {
    const vertices = filterCorruptedWalk(40, Infinity, (fix) => shiftFix(fix, 60));
    expect(getDistanceM(vertices.at(-1), fromMeters([[100, 60]])[0])).toBeLessThan(1);
  });

  test('a sudden steady speed is not a jump', () => {
    const fixes = simulateFixes(
      [
        [0, 0, 10],
        [120, 0],
      ],
      { speedMps: 20 },
    );
    expect(getLengthM(filterFixes(fixes))).toBeCloseTo(120, 0);
  });

  test('repeated fixes change nothing', () => {
    const fixes = simulateLine(60, { driftM: 3 });
    const repeatedFixes = fixes.flatMap((fix) => [fix, fix]);
    expect(getLengthM(filterFixes(repeatedFixes))).toBe(getLengthM(filterFixes(fixes)));
  });
});

describe('signal gaps', () => {
  const getGapIndexes = (vertices) =>
    vertices.flatMap((vertex, index) => (vertex.followsGap ? [index] : []));

  test('the edge over two minutes without a fix is marked', () => {
    const fixes = simulateLine(250);
    const vertices = filterFixes([...fixes.slice(0, 41), ...fixes.slice(160)]);
    const gapLengthsM = getGapIndexes(vertices).map((index) =>
      getDistanceM(vertices[index - 1], vertices[index]),
    );
    expect(gapLengthsM).toEqual([expect.closeTo(150, 0)]);
  });

  test('a gap of a day during a drive leaves the length exact', () => {
    const fixes = simulateLine(3000, { speedMps: 30, hasDoppler: true });
    for (const fix of fixes.slice(50)) fix.timestampMs += 86_400_000;
    expect(getLengthM(filterFixes(fixes))).toBeCloseTo(3000, 0);
  });

  test('a steady fix a minute has no gaps', () => {
    expect(getGapIndexes(filterFixes(simulateLine(600, { intervalS: 60 })))).toEqual([]);
  });

  test('the edge from a vertex recorded before a relaunch is marked', () => {
    const fixes = simulateLine(250);
    const driver = createFilterDriver();
    driver.addPinnedVertex(filterFixes(fixes.slice(0, 1))[0]);
    driver.addFixes(fixes.slice(160));
    expect(getGapIndexes(driver.vertices)).toEqual([1]);
  });
});
