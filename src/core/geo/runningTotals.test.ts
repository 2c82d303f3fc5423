import { PARCEL, POND } from '../../../test/fieldCases';
import { toPositions, toVertices } from '../../../test/shapes';
import { measureGeometry } from '../items/summarize';
import { createRunningTotals } from './runningTotals';

const vertices = toVertices(toPositions(...PARCEL), toPositions(...POND));

describe.each(['area', 'path'])('the running totals of kind %s', (kind) => {
  test('equal the batch totals after each vertex', () => {
    const runningTotals = createRunningTotals(kind);
    vertices.forEach((vertex, index) => {
      runningTotals.append(vertex);
      const { areaM2, ...lengths } = measureGeometry(kind, vertices.slice(0, index + 1)).totals;
      expect(runningTotals.getTotals()).toEqual({
        ...lengths,
        areaM2: areaM2 === null ? null : expect.closeTo(areaM2, 3),
      });
    });
  });

  test('return exactly to their earlier values when vertices are removed', () => {
    const runningTotals = createRunningTotals(kind, vertices);
    for (let count = vertices.length - 1; count >= 0; count--) {
      runningTotals.removeLast();
      const expected = createRunningTotals(kind, vertices.slice(0, count)).getTotals();
      expect(runningTotals.getTotals()).toEqual(expected);
    }
  });
});
