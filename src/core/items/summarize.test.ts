import { PARCEL, POND } from '../../../test/fieldCases';
import { createStarRing, ORIGIN, toPositions, toVertices } from '../../../test/shapes';
import { summarizeGeometry } from './summarize';

const BOW_TIE = [
  [0, 0],
  [0.001, 0.001],
  [0, 0.001],
  [0.001, 0],
];
const ACROSS_ANTIMERIDIAN = [
  [-16.8, -179.9995],
  [-16.8, 179.9995],
  [-16.799, 179.9995],
  [-16.799, -179.9995],
];

function summarizeParts(kind, ...parts) {
  return summarizeGeometry(kind, toVertices(...parts.map((part) => toPositions(...part))));
}

test('a path has a length and no area', () => {
  expect(
    summarizeParts('path', [
      [45, 10],
      [45.001, 10],
    ]),
  ).toMatchObject({ lengthM: expect.closeTo(111.13), areaM2: null, perimeterM: null });
});

test('the gap between two segments is not counted', () => {
  const { lengthM } = summarizeParts(
    'path',
    [
      [45, 10],
      [45.001, 10],
    ],
    [
      [45.011, 10],
      [45.012, 10],
    ],
  );
  expect(lengthM).toBeCloseTo(222.26);
});

test('an area is net of its holes, and its perimeter is the closed outline', () => {
  expect(summarizeParts('area', PARCEL, POND)).toMatchObject({
    areaM2: expect.closeTo(48_192.29),
    perimeterM: expect.closeTo(917.6),
    hasCrossing: false,
  });
});

test('a bow-tie has the area of both lobes and a crossing', () => {
  expect(summarizeParts('area', BOW_TIE)).toMatchObject({
    areaM2: expect.closeTo(6154.54),
    hasCrossing: true,
  });
});

test('a bow-tie without its last point has no crossing', () => {
  expect(summarizeParts('area', BOW_TIE.slice(0, 3)).hasCrossing).toBe(false);
});

test('an area across the antimeridian is one small piece', () => {
  expect(summarizeParts('area', ACROSS_ANTIMERIDIAN)).toMatchObject({
    areaM2: expect.closeTo(11_796.94),
    bounds: { west: expect.closeTo(179.9995, 9), east: expect.closeTo(180.0005, 9) },
  });
});

test('an area without vertices has zero totals', () => {
  expect(summarizeParts('area')).toMatchObject({
    areaM2: 0,
    perimeterM: 0,
    bounds: null,
    preview: [],
  });
});

test('the preview of a long walk is short and keeps its one far corner', () => {
  const ring = createStarRing(
    ORIGIN,
    Array.from({ length: 2000 }, (_, index) => (index === 777 ? 900 : 500)),
  );
  const [preview] = summarizeGeometry('area', toVertices(ring)).preview;
  expect(preview.length).toBeLessThanOrEqual(48);
  expect(preview).toContainEqual(ring[777]);
});
