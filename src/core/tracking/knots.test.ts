import { filterFixes } from '../../../test/filterFixes';
import { simulateFixes } from '../../../test/simulateFixes';
import { findCrossings } from '../geo/crossings';

/** Three sides of a square, with a loop of side `loopM` at the first corner. */
function countCrossings(loopM, isRing) {
  const route = [
    [0, 0],
    [40 + loopM, 0],
    [40 + loopM, -loopM],
    [40.3, -loopM],
    [40.3, 40],
    [0, 40],
  ];
  return findCrossings(filterFixes(simulateFixes(route, { speedMps: 0.9 }), { isRing })).length;
}

test('a 3 m loop is removed from an outline', () => {
  expect(countCrossings(3, true)).toBe(0);
});

test('a 15 m loop stays in an outline', () => {
  expect(countCrossings(15, true)).toBe(1);
});

test('a 3 m loop stays in a path', () => {
  expect(countCrossings(3, false)).toBe(1);
});
