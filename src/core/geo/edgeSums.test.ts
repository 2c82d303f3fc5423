import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';
import { createStarRing, toPositions } from '../../../test/shapes';
import { getDestination, getDistanceM } from './distance';
import { getSignedAreaM2, measureSimpleRing, sumRingEdges } from './edgeSums';
import { wrapLon } from './unwrap';

fc.configureGlobal({ seed: 1, numRuns: 100 });

const generateUniform = (min, max) =>
  fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9);
const anyPosition = fc.record({ lat: generateUniform(-90, 90), lon: generateUniform(-180, 180) });
const radiusFactors = fc.array(generateUniform(0.3, 1), {
  minLength: 3,
  maxLength: 60,
  size: 'max',
});

function getReferenceAreaM2(ring) {
  const polygon = Geodesic.WGS84.Polygon(false);
  for (const { lat, lon } of ring) polygon.AddPoint(lat, lon);
  return Math.abs(polygon.Compute(false, true).area);
}

function expectReferenceArea(ring) {
  const relativeError = measureSimpleRing(ring).areaM2 / getReferenceAreaM2(ring) - 1;
  expect(Math.abs(relativeError)).toBeLessThan(1e-5);
}

function expectReferenceDistance(start, end) {
  const { s12 } = Geodesic.WGS84.Inverse(start.lat, start.lon, end.lat, end.lon);
  expect(Math.abs(getDistanceM(start, end) - s12)).toBeLessThan(0.001);
}

describe('a length is within 1 mm of GeographicLib', () => {
  test('between any two positions', () => {
    fc.assert(fc.property(anyPosition, anyPosition, expectReferenceDistance));
  });

  test('on both sides of the limit for short edges', () => {
    const deltaDeg = generateUniform(-0.05, 0.05);
    fc.assert(
      fc.property(anyPosition, deltaDeg, deltaDeg, (start, latDeltaDeg, lonDeltaDeg) => {
        const end = { lat: start.lat + latDeltaDeg, lon: wrapLon(start.lon + lonDeltaDeg) };
        fc.pre(Math.abs(end.lat) <= 90);
        expectReferenceDistance(start, end);
      }),
      { numRuns: 1000 },
    );
  });

  test('between near antipodes', () => {
    expectReferenceDistance({ lat: 0, lon: 0 }, { lat: 0.5, lon: 179.7 });
  });
});

describe('an area is within 0.001% of GeographicLib', () => {
  const inhabited = fc.record({ lat: generateUniform(-85, 85), lon: generateUniform(-180, 180) });
  const onAntimeridian = fc.record({ lat: generateUniform(-85, 85), lon: fc.constant(180) });
  const atPole = fc.record({ lat: fc.constantFrom(-90, 90), lon: generateUniform(-180, 180) });

  test.each([
    ['a garden', inhabited, 3, 20],
    ['a field', inhabited, 20, 2000],
    ['an estate with short and long edges', anyPosition, 2000, 50_000],
    ['a continent', anyPosition, 50_000, 6_000_000],
    ['a garden across the antimeridian', onAntimeridian, 3, 20],
    ['an island across the antimeridian', onAntimeridian, 20, 500_000],
    ['a ring around a pole', atPole, 1000, 3_000_000],
  ])('for %s', (_, center, minRadiusM, maxRadiusM) => {
    fc.assert(
      fc.property(
        center,
        generateUniform(minRadiusM, maxRadiusM),
        radiusFactors,
        (origin, radiusM, factors) => {
          const radiiM = factors.map((factor) => factor * radiusM);
          expectReferenceArea(createStarRing(origin, radiiM));
        },
      ),
    );
  });

  test('for a sliver that is kilometres long and 1 m wide', () => {
    fc.assert(
      fc.property(
        inhabited,
        generateUniform(0, 360),
        generateUniform(1000, 8000),
        (start, bearingDeg, lengthM) => {
          const middle = getDestination(start, bearingDeg, lengthM / 2);
          const end = getDestination(start, bearingDeg, lengthM);
          expectReferenceArea([start, getDestination(middle, bearingDeg + 90, 1), end]);
        },
      ),
    );
  });

  test('for a ring with a corner at the pole', () => {
    expectReferenceArea(toPositions([90, 0], [80, 10], [80, 70]));
  });

  test('for a ring with an edge over the pole', () => {
    expectReferenceArea(toPositions([89, 0], [89, 180], [88, 90]));
  });
});

test('a counterclockwise ring has a positive signed area', () => {
  const ring = toPositions([0, 0], [0, 1], [1, 1]);
  expect(getSignedAreaM2(sumRingEdges(ring))).toBeGreaterThan(0);
});
