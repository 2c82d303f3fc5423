import { runSteps } from '../steps';
import { parseMeters, toPositions } from '../../../test/shapes';
import { clampToBounds } from './bounds';
import { getBearingDeg, getDistanceM } from './distance';
import { getFlatPlaneAreaInSteps } from './flatPlane';
import { createLocalPlane } from './localPlane';
import { simplifyPositions } from './simplify';
import { unwrapPositions } from './unwrap';

test('distance and bearing match GeographicLib', () => {
  const [start, end] = toPositions([45, 10], [45.001, 10.001]);
  expect(getDistanceM(start, end)).toBeCloseTo(136.26);
  expect(getBearingDeg(start, end)).toBeCloseTo(35.35);
});

test('a bearing to the west is positive', () => {
  expect(getBearingDeg({ lat: 0, lon: 1 }, { lat: 0, lon: 0 })).toBe(270);
});

test.each([
  ['at the prime meridian', 0, 0.001],
  ['across the antimeridian', 179.9995, -179.9995],
])('the flat-plane estimate of a square %s uses the mean sphere', (_, west, east) => {
  const ring = toPositions([0, west], [0, east], [0.001, east], [0.001, west]);
  expect(runSteps(getFlatPlaneAreaInSteps([ring]))).toBeCloseTo(12_364.35);
});

describe('across the antimeridian', () => {
  test('unwrapped longitudes are continuous', () => {
    const positions = unwrapPositions(toPositions([0, 179], [0, -179], [0, 178]));
    expect(positions.map(({ lon }) => lon)).toEqual([179, 181, 178]);
  });

  test('a local plane round-trips a position', () => {
    const { toPlane, toPosition } = createLocalPlane({ lat: 0, lon: 179.999 });
    const point = toPlane({ lat: 0, lon: -179.999 });
    expect(point.x).toBeCloseTo(222.64);
    expect(toPosition(point).lon).toBeCloseTo(-179.999, 9);
  });

  test('a position inside the bounds is not moved', () => {
    const position = { lat: 0, lon: -179.5 };
    expect(clampToBounds(position, { west: 179, south: -1, east: 181, north: 1 })).toEqual(
      position,
    );
  });
});

describe('simplifyPositions', () => {
  const line = parseMeters('0,0 10,0.5 20,0 30,40 40,0');

  test('drops positions within the tolerance', () => {
    const simplified = simplifyPositions(line, { maxCount: 10, toleranceM: 1 });
    expect(simplified).toEqual([line[0], line[2], line[3], line[4]]);
  });

  test('keeps the most significant corner when the count is limited', () => {
    expect(simplifyPositions(line, { maxCount: 3 })).toEqual([line[0], line[3], line[4]]);
  });
});
