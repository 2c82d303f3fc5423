import { createRectangle, toVertices } from '../../../test/shapes';
import { createSquareRoute, simulateFixes } from '../../../test/simulateFixes';
import { measureSimpleRing } from '../geo/edgeSums';
import { createGpsPoint } from '../recording/placedPoint';
import { runSteps } from '../steps';
import { getAreaMarginInSteps } from './areaMargin';
import { createRunningMargin } from './runningMargin';

/** One GPS point per fix around a square, without the return to its first corner. */
function simulateRing(sideM, options) {
  return simulateFixes(createSquareRoute(sideM), { intervalS: 8, ...options })
    .slice(0, -1)
    .map(createGpsPoint);
}

const getAreaMarginM2 = (vertices) => runSteps(getAreaMarginInSteps(vertices));
const getRingsMarginM2 = (...rings) => getAreaMarginM2(toVertices(...rings));

test.each([
  ['a walked outline', 8],
  ['four tapped corners', 80],
])('the margin of %s holds the truth about 95%% of the time', (_, intervalS) => {
  const trials = Array.from({ length: 300 }, (_, index) => {
    const ring = simulateRing(100, {
      intervalS,
      driftM: 3.2,
      correlationS: 100,
      seed: index / 300,
    });
    return Math.abs(measureSimpleRing(ring).areaM2 - 10_000) <= getRingsMarginM2(ring);
  });
  const coverage = trials.filter(Boolean).length / trials.length;
  expect(coverage).toBeGreaterThan(0.91);
  expect(coverage).toBeLessThan(0.99);
});

test('denser points do not shrink the margin', () => {
  const denseMarginM2 = getRingsMarginM2(simulateRing(100, { intervalS: 1 }));
  expect(denseMarginM2 / getRingsMarginM2(simulateRing(100))).toBeCloseTo(1, 1);
});

test('worse accuracy widens the margin', () => {
  const poorMarginM2 = getRingsMarginM2(simulateRing(100, { accuracyM: 20 }));
  expect(poorMarginM2).toBeGreaterThan(2.5 * getRingsMarginM2(simulateRing(100)));
});

test('a hole adds its own variance', () => {
  const [outline, hole] = [simulateRing(100), simulateRing(40)];
  const expectedM2 = Math.hypot(getRingsMarginM2(outline), getRingsMarginM2(hole));
  expect(getRingsMarginM2(outline, hole)).toBeCloseTo(expectedM2);
});

test('a signal gap widens the margin', () => {
  const corners = simulateRing(100, { intervalS: 80 });
  const withGap = corners.with(2, { ...corners[2], followsGap: true });
  expect(getRingsMarginM2(withGap)).toBeGreaterThan(2 * getRingsMarginM2(corners));
});

test('among GPS corners, a drawn one adds to the margin and a typed one does not', () => {
  const corners = simulateRing(100, { intervalS: 80 });
  const [typedM2, drawnM2] = ['manual', 'map'].map((source) =>
    getRingsMarginM2(corners.map((corner, index) => (index > 0 ? { ...corner, source } : corner))),
  );
  expect(typedM2).toBeCloseTo(1.96 * 3.2 * 50 * Math.SQRT2, 0);
  expect(drawnM2).toBeCloseTo(1.96 * Math.hypot(3.2, 2, 2, 2) * 50 * Math.SQRT2, 0);
});

test.each(['manual', 'search', 'map', 'import'])(
  'a shape from source %s has no margin',
  (source) => {
    const ring = createRectangle(0, 0, 50, 50).map((position) => ({
      ...position,
      source,
      accuracyM: 5,
    }));
    expect(getRingsMarginM2(ring)).toBeNull();
  },
);

test('removeLast restores the earlier margin', () => {
  const vertices = toVertices(simulateRing(100));
  const margin = createRunningMargin();
  vertices.forEach(margin.append);
  margin.removeLast();
  expect(margin.getMarginM2()).toBe(getAreaMarginM2(vertices.slice(0, -1)));
});
