import { createFilterDriver, filterFixes, recordArea } from '../../../test/filterFixes';
import { ORIGIN } from '../../../test/shapes';
import {
  createSquareRoute,
  simulateFixes,
  simulateLine,
  START_MS,
} from '../../../test/simulateFixes';
import { getDestination, getDistanceM } from '../geo/distance';
import { measureSimpleRing, sumEdges } from '../geo/edgeSums';
import { createVertex } from '../items/createVertex';

const SMOOTH_PHONE = { driftM: 1, correlationS: 200, accuracyM: 4 };

const getLengthM = (vertices) => sumEdges(vertices).lengthM;
const getRelativeError = (value, expected) => Math.abs(value / expected - 1);

describe('spacing', () => {
  test('the first fix becomes a point at once', () => {
    const driver = createFilterDriver();
    driver.addFixes(simulateLine(100).slice(0, 1));
    expect(driver.vertices).toMatchObject([ORIGIN]);
  });

  test('a point is added every trackDistanceM', () => {
    const options = { trackDistanceM: 19, trackIntervalS: 600 };
    expect(filterFixes(simulateLine(100), options)).toHaveLength(6);
  });

  test('a slow walk gets a point every trackIntervalS', () => {
    const vertices = filterFixes(simulateLine(20, { speedMps: 0.4 }));
    const timesS = vertices.map((vertex) => (Date.parse(vertex.recordedAt) - START_MS) / 1000);
    expect(timesS).toEqual([0, 10, 20, 30, 40, 50]);
  });

  test('finishing adds less than one trackDistanceM', () => {
    const driver = createFilterDriver();
    driver.addFixes(simulateLine(203, { driftM: 3 }));
    const liveLengthM = getLengthM(driver.vertices);
    driver.flushFilter();
    expect(Math.abs(getLengthM(driver.vertices) - liveLengthM)).toBeLessThan(5);
  });

  test('the state does not grow with the track', () => {
    const [shortSize, longSize] = [200, 1500].map((lengthM) => {
      const driver = createFilterDriver();
      driver.addFixes(simulateLine(lengthM, SMOOTH_PHONE));
      return JSON.stringify(driver.getFilter()).length;
    });
    expect(longSize / shortSize).toBeLessThan(1.2);
  });
});

describe.each([true, false])('length and area with hasDoppler %s', (hasDoppler) => {
  test('a 0.4 m/s walk keeps its length', () => {
    const fixes = simulateLine(100, { ...SMOOTH_PHONE, speedMps: 0.4, hasDoppler });
    expect(getRelativeError(getLengthM(filterFixes(fixes)), 100)).toBeLessThan(0.03);
  });

  test('switchbacks keep their length', () => {
    const route = Array.from({ length: 9 }, (_, index) => [(index % 2) * 24, index * 7]);
    const fixes = simulateFixes(route, { ...SMOOTH_PHONE, hasDoppler });
    expect(getRelativeError(getLengthM(filterFixes(fixes)), 200)).toBeLessThan(0.03);
  });

  test('hairpins keep most of their length under rough fixes', () => {
    const route = Array.from({ length: 11 }, (_, index) => [(index % 2) * 20, index * 3]);
    const fixes = simulateFixes(route, { jitterM: 0.3, hasDoppler });
    expect(getRelativeError(getLengthM(filterFixes(fixes)), 202)).toBeLessThan(0.07);
  });

  test('a 10 m × 10 m garden keeps its corners', () => {
    const fixes = simulateFixes(createSquareRoute(10), { speedMps: 0.9, jitterM: 0.1, hasDoppler });
    const { areaM2 } = measureSimpleRing(recordArea(fixes).ring);
    expect(getRelativeError(areaM2, 100)).toBeLessThan(0.07);
  });

  test('rough fixes add little length', () => {
    const fixes = simulateLine(300, { driftM: 3, jitterM: 1, hasDoppler });
    expect(getLengthM(fixes)).toBeGreaterThan(500);
    expect(getRelativeError(getLengthM(filterFixes(fixes)), 300)).toBeLessThan(0.05);
  });

  test.each([
    ['on foot at 5 Hz', 50, { intervalS: 0.2 }],
    ['on foot at one fix a minute', 300, { intervalS: 60 }],
    ['by bike', 240, { speedMps: 6, intervalS: 2 }],
    ['by car', 900, { speedMps: 30 }],
    ['across the antimeridian', 100, { origin: { lat: -16.8, lon: 179.9995 } }],
  ])('a square %s keeps its length', (_, sideM, options) => {
    const fixes = simulateFixes(createSquareRoute(sideM), {
      ...SMOOTH_PHONE,
      ...options,
      hasDoppler,
    });
    expect(getRelativeError(getLengthM(filterFixes(fixes)), 4 * sideM)).toBeLessThan(0.015);
  });
});

describe('rest', () => {
  test.each([
    ['drift', { driftM: 3, intervalS: 2 }],
    ['jitter', { jitterM: 3 }],
  ])('an hour with 3 m of %s adds under 25 m', (_, noise) => {
    expect(getLengthM(filterFixes(simulateFixes([[0, 0, 3600]], noise)))).toBeLessThan(25);
  });

  test('fixes at rest refine the last point', () => {
    const vertices = filterFixes(
      simulateFixes(
        [
          [-50, 0],
          [0, 0, 120],
        ],
        { jitterM: 3 },
      ),
    );
    expect(getDistanceM(vertices.at(-1), ORIGIN)).toBeLessThan(1);
  });

  test('isAtRest holds during a stop and not around it', () => {
    const fixes = simulateFixes(
      [
        [0, 0],
        [25, 0, 20],
        [50, 0],
      ],
      SMOOTH_PHONE,
    );
    const driver = createFilterDriver();
    const states = [0, 20, 40].map((index) => {
      driver.addFixes(fixes.slice(index, index + 20));
      return driver.getFilter().isAtRest;
    });
    expect(states).toEqual([false, true, false]);
  });

  test('a speed that is always 0 does not hide a walk', () => {
    const fixes = simulateLine(100).map((fix) => ({ ...fix, speedMps: 0, headingDeg: 0 }));
    expect(getLengthM(filterFixes(fixes))).toBeCloseTo(100, 0);
  });
});

describe('pinned vertices', () => {
  test('a vertex that the user placed is never replaced', () => {
    const fixes = simulateFixes(
      [
        [-50, 0],
        [0, 0, 60],
        [50, 0],
      ],
      { driftM: 3 },
    );
    const placedVertex = createVertex({ ...ORIGIN, source: 'gps' });
    const driver = createFilterDriver({ removesKnots: true });
    driver.addFixes(fixes.slice(0, 45));
    driver.addPinnedVertex(placedVertex);
    const pinnedVertices = [...driver.vertices];
    driver.addFixes(fixes.slice(45));
    expect(driver.vertices.length).toBeGreaterThan(pinnedVertices.length);
    expect(driver.vertices.slice(0, pinnedVertices.length)).toEqual(pinnedVertices);
  });

  test('no automatic point follows a distant drawn point while the user stands still', () => {
    const fixes = simulateFixes([[0, 0, 60]], SMOOTH_PHONE);
    const driver = createFilterDriver();
    driver.addFixes(fixes.slice(0, 20));
    driver.addPinnedVertex(createVertex({ ...getDestination(ORIGIN, 0, 80), source: 'map' }));
    driver.addFixes(fixes.slice(20));
    expect(driver.vertices.map((vertex) => vertex.source)).toEqual(['gps', 'map']);
  });
});

test.each([50, 1000, 20_000])('exact corners %i ms apart are kept as they are', (intervalMs) => {
  const corners = simulateFixes(createSquareRoute(100), { speedMps: 100 }).slice(0, 4);
  const fixes = corners.map((fix, index) => ({
    ...fix,
    timestampMs: START_MS + index * intervalMs,
  }));
  expect(getRelativeError(measureSimpleRing(filterFixes(fixes)).areaM2, 10_000)).toBeLessThan(
    0.001,
  );
});
