import fc from 'fast-check';
import {
  createRectangle,
  createStarRing,
  fromMeters,
  ORIGIN,
  parseMeters,
  toPositions,
  toVertices,
} from '../../../test/shapes';
import { getDistanceM } from '../geo/distance';
import { getAreaBreakdown } from '../items/areaBreakdown';
import { runSteps } from '../steps';
import { splitAreaInSteps } from './splitArea';

fc.configureGlobal({ seed: 1, numRuns: 200 });

const SQUARE = createRectangle(0, 0, 20, 20);
const L_SHAPE = parseMeters('0,0 20,0 20,10 10,10 10,20 0,20');
const U_SHAPE = parseMeters('0,0 30,0 30,20 20,20 20,5 10,5 10,20 0,20');

function splitRings(rings, line) {
  const vertices = toVertices(...rings);
  const areaM2 = getAreaBreakdown(vertices).netM2;
  return { vertices, areaM2, ...runSteps(splitAreaInSteps({ vertices, areaM2 }, line)) };
}

function expectValidPieces({ areaM2, pieces, problem }) {
  expect(problem).toBeNull();
  const breakdowns = pieces.map((piece) => getAreaBreakdown(piece.vertices));
  const sumM2 = breakdowns.reduce((sum, { netM2 }) => sum + netM2, 0);
  expect(Math.abs(sumM2 / areaM2 - 1)).toBeLessThan(1e-5);
  for (const breakdown of breakdowns)
    expect(breakdown).toMatchObject({ crossings: [], holeProblems: [] });
}

test.each([
  ['across a square', [SQUARE], '5,-5 5,25', [300, 100]],
  ['that stops inside the outline', [SQUARE], '5,8 5,12', [300, 100]],
  ['from edge to edge', [SQUARE], '5,0 5,20', [300, 100]],
  ['from corner to corner', [SQUARE], '0,0 20,20', [200, 200]],
  ['with a bend', [SQUARE], '10,-5 10,10 25,10', [300, 100]],
  ['with a bend on an edge', [SQUARE], '0,0 10,20 20,0', [200, 100, 100]],
  ['with a repeated point', [SQUARE], '5,8 5,8 5,12 5,12', [300, 100]],
  ['that ends at an inner corner', [L_SHAPE], '-5,10 10,10', [200, 100]],
  ['that continues along an edge', [L_SHAPE], '-5,10 25,10', [200, 100]],
  ['across both arms of a U', [U_SHAPE], '-5,10 35,10', [250, 100, 100]],
  ['across one arm of a U', [U_SHAPE], '2,10 8,10', [350, 100]],
  ['beside a hole', [SQUARE, createRectangle(10, 5, 15, 15)], '5,-5 5,25', [250, 100]],
  ['through a hole', [SQUARE, createRectangle(5, 5, 15, 15)], '8,-5 8,25', [170, 130]],
  ['that stops in a hole', [SQUARE, createRectangle(5, 5, 15, 15)], '8,-5 8,10', [170, 130]],
  ['along a hole', [SQUARE, createRectangle(5, 5, 15, 15)], '5,-5 5,25', [200, 100]],
])('a line %s gives the expected pieces', (_, rings, line, expectedAreasM2) => {
  const { pieces } = splitRings(rings, parseMeters(line));
  expect(pieces.map((piece) => piece.areaM2)).toEqual(
    expectedAreasM2.map((areaM2) => expect.closeTo(areaM2)),
  );
});

test.each([
  ['outside the area', [SQUARE], '30,0 30,20', 'missesArea'],
  ['along an edge', [SQUARE], '0,0 20,0', 'missesArea'],
  ['of one point', [SQUARE], '5,5', 'missesArea'],
  ['with a loop', [SQUARE], '-5,5 15,5 15,10 10,10 10,-5', 'lineCrossesItself'],
  ['across a shared side', [SQUARE, parseMeters('0,0 20,0 10,5')], '5,-5 5,25', 'sharedSide'],
  ['across a bow-tie', [parseMeters('0,0 20,20 20,0 0,20')], '5,-5 5,25', 'invalidArea'],
])('a line %s is refused', (_, rings, line, problem) => {
  expect(splitRings(rings, parseMeters(line))).toMatchObject({ pieces: [], problem });
});

describe('an edge without a GPS signal', () => {
  function markGap(ring, endIndex) {
    return ring.map((position, index) => ({ ...position, followsGap: index === endIndex }));
  }

  function sumGapLengthM({ vertices }) {
    return vertices.reduce(
      (sumM, vertex, index) =>
        vertex.followsGap ? sumM + getDistanceM(vertices[index - 1], vertex) : sumM,
      0,
    );
  }

  const hole = markGap(createRectangle(10, 5, 12, 15), 1);

  test.each([
    ['crosses it', [markGap(SQUARE, 1)], '5,-5 5,25', [15, 5]],
    ['crosses it in a clockwise ring', [markGap([...SQUARE].reverse(), 1)], '5,-5 5,25', [15, 5]],
    ['ends at its last vertex', [markGap(SQUARE, 2)], '0,10 20,20', [20, 0]],
    ['passes its hole', [SQUARE, hole], '5,-5 5,25', [2, 0]],
  ])('stays marked, and no other edge is, when the line %s', (_, rings, line, expectedM) => {
    const { pieces } = splitRings(rings, parseMeters(line));
    expect(pieces.map(sumGapLengthM)).toEqual(expectedM.map((lengthM) => expect.closeTo(lengthM)));
  });
});

test('a line through hundreds of spikes is refused', () => {
  const radiiM = Array.from({ length: 1000 }, (_, index) => (index % 2 ? 10 : 100));
  const { problem } = splitRings([createStarRing(ORIGIN, radiiM)], parseMeters('-200,50 200,50'));
  expect(problem).toBe('tooComplex');
});

test('an area the size of a continent splits without loss', () => {
  const outline = toPositions([-30, 150], [-30, -150], [20, -150], [20, 150]);
  expectValidPieces(splitRings([outline], toPositions([0, 170], [5, -175])));
});

test('the pieces of a concave area with holes sum to the whole within 0.001%', () => {
  const generateRadii = (min, max, minLength) =>
    fc.array(fc.integer({ min, max }), { minLength, maxLength: 24 });
  const coordinate = fc.integer({ min: -5, max: 5 }).map((step) => step * 10);
  // Ascending eastings keep the line from crossing itself.
  const line = fc
    .uniqueArray(fc.tuple(coordinate, coordinate), {
      minLength: 2,
      maxLength: 5,
      selector: ([x]) => x,
    })
    .map((offsets) => [...offsets].sort((a, b) => a[0] - b[0]));
  const origin = fc.constantFrom(ORIGIN, { lat: -17, lon: 180 });
  const holeCenters = [
    [-30, 0],
    [30, 0],
    [0, 50],
  ];

  fc.assert(
    fc.property(
      origin,
      generateRadii(100, 400, 8),
      fc.array(generateRadii(5, 25, 3), { maxLength: 3 }),
      line,
      (center, outlineRadiiM, holeRadiiM, offsets) => {
        const centers = fromMeters(holeCenters, center);
        const holes = holeRadiiM.map((radiiM, index) => createStarRing(centers[index], radiiM));
        const rings = [createStarRing(center, outlineRadiiM), ...holes];
        expectValidPieces(splitRings(rings, fromMeters(offsets, center)));
      },
    ),
  );
});
