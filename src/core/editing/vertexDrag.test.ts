import { createStarRing, ORIGIN, parseMeters, toVertices } from '../../../test/shapes';
import { interpolatePosition } from '../geo/distance';
import { measureGeometry } from '../items/summarize';
import { createVertexDrag } from './vertexDrag';

function startDrag(kind, vertices, index) {
  return createVertexDrag(
    { kind, vertices },
    vertices[index],
    measureGeometry(kind, vertices).totals,
  );
}

describe.each(['area', 'path'])('on a large %s', (kind) => {
  const vertices = toVertices(
    createStarRing(ORIGIN, Array(150).fill(500)),
    createStarRing(ORIGIN, Array(10).fill(50)),
  );

  test.each([0, 70, 149, 150, 155, 159])(
    'dragging vertex %d gives the totals of a full measurement',
    (index) => {
      const step = startDrag(
        kind,
        vertices,
        index,
      )(interpolatePosition(ORIGIN, vertices[index], 1.5));
      const expected = measureGeometry(kind, step.vertices).totals;
      for (const [name, value] of Object.entries(expected)) {
        expect(step.totals[name]).toEqual(value === null ? null : expect.closeTo(value));
      }
    },
  );
});

test('a small area dragged into a bow-tie shows the area of both lobes', () => {
  const moveTo = startDrag('area', toVertices(parseMeters('0,0 10,-10 20,0 0,20')), 1);
  expect(moveTo(parseMeters('20,20')[0]).totals.areaM2).toBeCloseTo(200);
});
