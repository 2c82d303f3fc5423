import { filterFixes, recordArea } from '../../../test/filterFixes';
import { findCrossings } from '../../../test/shapes';
import { simulateFixes } from '../../../test/simulateFixes';

/** Three sides of a square, with a loop of side `loopM` at the first corner. */
function simulateLoopedCorner(loopM) {
  const route = [
    [0, 0],
    [40 + loopM, 0],
    [40 + loopM, -loopM],
    [40.3, -loopM],
    [40.3, 40],
    [0, 40],
  ];
  return simulateFixes(route, { speedMps: 0.9 });
}

test('a 3 m loop is removed from an outline', () => {
  expect(findCrossings(recordArea(simulateLoopedCorner(3)).ring)).toHaveLength(0);
});

test('a 15 m loop stays in an outline', () => {
  expect(findCrossings(recordArea(simulateLoopedCorner(15)).ring)).toHaveLength(1);
});

test('a 3 m loop stays in a path', () => {
  expect(findCrossings(filterFixes(simulateLoopedCorner(3)))).toHaveLength(1);
});
