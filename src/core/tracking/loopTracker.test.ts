import { recordArea } from '../../../test/filterFixes';
import { findCrossings } from '../../../test/shapes';
import { createSquareRoute, parseRoute, simulateFixes } from '../../../test/simulateFixes';
import { measureSimpleRing } from '../geo/edgeSums';

const SQUARE = createSquareRoute(60);
const HOOKED_SQUARE = parseRoute('0,0 -5,0 -5,4 60,4 60,60 0,60 0,0');
const NOISE = { driftM: 1.5, accuracyM: 4, hasDoppler: true };

const walkRoute = (route, noise) => recordArea(simulateFixes(route, noise));
const getAreaError = (ring, expectedM2) =>
  Math.abs(measureSimpleRing(ring).areaM2 / expectedM2 - 1);

test.each([
  ['one lap', SQUARE],
  ['a lap that begins with a few steps the other way', HOOKED_SQUARE],
  ['an overshoot along the first side', [...SQUARE, [25, 0]]],
  ['an overshoot straight on', [...SQUARE, [0, -40]]],
  ['an overshoot that turns away from the plot', [...SQUARE, [0, -40], [-50, -40]]],
  ['an overshoot from the middle of a side', parseRoute('30,0 60,0 60,60 0,60 0,0 55,0')],
  ['a walk across the plot after the lap', [...SQUARE, [40, 40]]],
  ['a double lap', createSquareRoute(60, 2)],
  [
    'a second lap that swings wide of the start',
    [...SQUARE.slice(0, 4), ...parseRoute('-3,0 -2,-7 6,-10 30,-5 60,0 60,60')],
  ],
  ['a triple lap', createSquareRoute(60, 3)],
])('%s gives the area once and no crossing', (_, route) => {
  const { ring } = walkRoute(route, NOISE);
  expect(findCrossings(ring)).toEqual([]);
  expect(getAreaError(ring, 3600)).toBeLessThan(0.08);
});

test('a second lap in reverse does not cancel the first', () => {
  const route = [...SQUARE, ...[...SQUARE].reverse()];
  const { ring } = walkRoute(route, { driftM: 1, correlationS: 200, seed: 0.52 });
  expect(getAreaError(ring, 3600)).toBeLessThan(0.08);
});

test('a double lap of a 10 m garden counts once', () => {
  const { ring } = walkRoute(createSquareRoute(10, 2), { speedMps: 1 });
  expect(getAreaError(ring, 100)).toBeLessThan(0.02);
});

test.each([
  ['a second field', '0,0 60,0 60,60 -4,60 -4,4 -44,4 -44,-40 0,-40 0,0', 5760],
  [
    'a field after a small loop the other way',
    '0,0 -12,0 -12,12 0,12 0,0 200,0 200,200 0,200',
    40_000,
  ],
  ['the short end of a strip', '0,0 100,0 100,10 -14,10 -14,0 0,0', 1140],
  ['half of a strip, with its last side not walked', '0,0 100,0 100,10 -100,10 -100,0', 2000],
])('ground beyond a pass near the start is kept: %s', (_, route, expectedM2) => {
  expect(getAreaError(walkRoute(parseRoute(route)).ring, expectedM2)).toBeLessThan(0.01);
});

test('poor accuracy does not close a loop that passes 30 m from the start', () => {
  const route = parseRoute('0,0 100,0 100,100 0,100 0,30 -40,30 -40,0 0,0');
  expect(getAreaError(walkRoute(route, { accuracyM: 25 }).ring, 11_200)).toBeLessThan(0.01);
});

test('isNearStart holds only near the start', () => {
  expect(walkRoute(SQUARE).getSummary().closure.isNearStart).toBe(true);
  expect(walkRoute([...SQUARE, [40, 0]]).getSummary().closure.isNearStart).toBe(false);
});

test.each([
  ['three sides', SQUARE.slice(0, 4)],
  ['a walk out and back', parseRoute('0,0 80,0 0,1')],
])('%s is not a closed loop', (_, route) => {
  expect(walkRoute(route).getSummary().closure).toBeNull();
});

test('the live area leaves out trimmed first vertices, as Finish does', () => {
  const { ring, vertices, getSummary } = walkRoute(HOOKED_SQUARE);
  expect(ring).not.toContain(vertices[0]);
  expect(getSummary().areaM2).toBeCloseTo(measureSimpleRing(ring).areaM2);
});

test('a pinned vertex in the overshoot prevents all trimming', () => {
  const recording = walkRoute([...HOOKED_SQUARE, [0, -25]]);
  recording.applyEvent({ type: 'pin' });
  expect(recording.getFinalVertices(null)).toEqual(recording.vertices);
});

test('removing the last vertices reopens the loop', () => {
  const recording = walkRoute(SQUARE);
  for (let count = 0; count < 5; count++) recording.applyEvent({ type: 'undo' });
  expect(recording.getSummary().closure).toBeNull();
});
