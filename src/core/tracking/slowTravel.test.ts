import { filterFixes, recordArea } from '../../../test/filterFixes';
import {
  createSquareRoute,
  parseRoute,
  simulateFixes,
  simulateLine,
} from '../../../test/simulateFixes';
import { sumEdges } from '../geo/edgeSums';

test.each([
  [0.05, 'exact fixes', {}],
  [0.2, 'an accuracy of 20 m', { accuracyM: 20 }],
  [0.15, 'drift', { driftM: 1, correlationS: 200 }],
])('a 30 m walk at %f m/s with %s keeps its length', (speedMps, _, noise) => {
  const { lengthM } = sumEdges(filterFixes(simulateLine(30, { speedMps, ...noise })));
  expect(Math.abs(lengthM - 30)).toBeLessThan(3);
});

test('a walk at 0.15 m/s gets a point every 10 s once it is detected', () => {
  const vertices = filterFixes(simulateLine(30, { speedMps: 0.15 }));
  const [earlier, later] = vertices.slice(-3).map((vertex) => Date.parse(vertex.recordedAt));
  expect(later - earlier).toBe(10_000);
});

test.each([
  ['at 0.15 m/s', createSquareRoute(10), { speedMps: 0.15 }, 100],
  ['of 5 m × 5 m', createSquareRoute(5), { speedMps: 0.7 }, 25],
  [
    'with long stops',
    parseRoute('0,0,30 10,0,70 10,10,70 0,10,70 0,0'),
    { speedMps: 0.8, jitterM: 0.5 },
    100,
  ],
])('a walk round a garden %s is not taken for drift', (_, route, options, expectedM2) => {
  const { areaM2 } = recordArea(simulateFixes(route, options)).getSummary();
  expect(Math.abs(areaM2 / expectedM2 - 1)).toBeLessThan(0.1);
});
