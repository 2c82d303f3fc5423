import { filterFixes } from '../../../test/filterFixes';
import { createSquareRoute, simulateFixes } from '../../../test/simulateFixes';
import { findCrossings } from '../geo/crossings';
import { measureSimpleRing } from '../geo/edgeSums';
import { createLoopTracker } from './loopTracker';

const SQUARE = createSquareRoute(60);
const NOISE = { driftM: 1.5, accuracyM: 4, hasDoppler: true };

/** Reads "east,north east,north …" in metres. */
const parseRoute = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

function trackRoute(route, noise) {
  const vertices = filterFixes(simulateFixes(route, noise), { isRing: true });
  const tracker = createLoopTracker();
  vertices.forEach((vertex) => tracker.append(vertex, false));
  return { tracker, vertices, ring: vertices.slice(0, tracker.getClosure()?.vertexCount) };
}

test.each([
  ['one lap', SQUARE],
  ['an overshoot along the first side', [...SQUARE, [25, 0]]],
  ['an overshoot straight on', [...SQUARE, [0, -40]]],
  ['an overshoot from the middle of a side', parseRoute('30,0 60,0 60,60 0,60 0,0 55,0')],
  ['a walk across the plot after the lap', [...SQUARE, [40, 40]]],
  ['a double lap', createSquareRoute(60, 2)],
])('%s gives the area once and no crossing', (_, route) => {
  const { ring } = trackRoute(route, NOISE);
  expect(findCrossings(ring)).toEqual([]);
  expect(Math.abs(measureSimpleRing(ring).areaM2 / 3600 - 1)).toBeLessThan(0.08);
});

test('a double lap of a 10 m garden counts once', () => {
  const { ring } = trackRoute(createSquareRoute(10, 2), { speedMps: 1 });
  expect(measureSimpleRing(ring).areaM2).toBeCloseTo(100, -1);
});

test('isNearStart holds only near the start', () => {
  expect(trackRoute(SQUARE).tracker.getClosure().isNearStart).toBe(true);
  expect(trackRoute([...SQUARE, [40, 0]]).tracker.getClosure().isNearStart).toBe(false);
});

test.each([
  ['three sides', SQUARE.slice(0, 4)],
  ['a walk out and back', parseRoute('0,0 80,0 0,1')],
])('%s is not a closed loop', (_, route) => {
  expect(trackRoute(route).tracker.getClosure()).toBeNull();
});

test('ground that is enclosed after passing the start is kept', () => {
  const { ring } = trackRoute(parseRoute('0,0 60,0 60,60 -4,60 -4,4 -44,4 -44,-40 0,-40 0,0'));
  expect(measureSimpleRing(ring).areaM2).toBeCloseTo(64 * 60 + 44 * 40 + 40 * 4, -2);
});

test('poor accuracy does not close a loop that passes 30 m from the start', () => {
  const { ring } = trackRoute(parseRoute('0,0 100,0 100,100 0,100 0,30 -40,30 -40,0 0,0'), {
    accuracyM: 25,
  });
  expect(measureSimpleRing(ring).areaM2).toBeCloseTo(100 * 100 + 40 * 30, -2);
});

test('a pinned vertex in the overshoot is not trimmed', () => {
  const { tracker, vertices } = trackRoute([...SQUARE, [25, 0]]);
  tracker.removeLast();
  tracker.append(vertices.at(-1), true);
  expect(tracker.getClosure().vertexCount).toBe(vertices.length);
});

test('removing the last vertices reopens the loop', () => {
  const { tracker } = trackRoute(SQUARE);
  for (let count = 0; count < 5; count++) tracker.removeLast();
  expect(tracker.getClosure()).toBeNull();
});
