import fc from 'fast-check';
import { PARCEL, POND } from '../../../test/fieldCases';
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
import { measureSimpleRing } from '../geo/edgeSums';
import { getAreaBreakdown } from './areaBreakdown';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const measureRings = (...rings) => getAreaBreakdown(toVertices(...rings));

/** An independent reference: cuts the plane into strips in which no edges cross. */
function measureByStrips(rings) {
  const edges = rings
    .flatMap((ring, ringIndex) =>
      ring.map(([x, y], index) => {
        const [endX, endY] = ring[(index + 1) % ring.length];
        const slope = (endX - x) / (endY - y);
        return { ringIndex, y, endY, slope, intercept: x - slope * y };
      }),
    )
    .filter(({ y, endY }) => y !== endY);
  const crossingYs = edges.flatMap((a) =>
    edges.map((b) => (b.intercept - a.intercept) / (a.slope - b.slope)),
  );
  const stripYs = [...new Set([...rings.flat().map(([, y]) => y), ...crossingYs])]
    .filter(Number.isFinite)
    .sort((a, b) => a - b);

  const areas = { grossM2: 0, netM2: 0 };
  stripYs.slice(1).forEach((topY, index) => {
    const middleY = (stripYs[index] + topY) / 2;
    const hits = edges
      .filter(({ y, endY }) => y < middleY !== endY < middleY)
      .map((edge) => ({ ...edge, x: edge.intercept + edge.slope * middleY }))
      .sort((a, b) => a.x - b.x);
    const windings = rings.map(() => 0);
    hits.forEach(({ ringIndex, x, y, endY }, hitIndex) => {
      windings[ringIndex] += Math.sign(endY - y);
      if (windings[0] === 0) return;
      const areaM2 = (hits[hitIndex + 1].x - x) * (topY - stripYs[index]);
      areas.grossM2 += areaM2;
      if (windings.slice(1).every((winding) => winding === 0)) areas.netM2 += areaM2;
    });
  });
  return areas;
}

describe('a ring that crosses itself', () => {
  test('is marked at the crossing', () => {
    const { crossings } = measureRings(parseMeters('0,0 20,20 20,0 0,20'));
    expect(crossings).toHaveLength(1);
    expect(getDistanceM(crossings[0], parseMeters('10,10')[0])).toBeLessThan(0.001);
  });

  test.each([
    ['a bow-tie', '0,0 20,20 20,0 0,20', 200],
    ['a bow-tie that crosses at a corner', '0,0 10,10 20,20 20,0 10,10 0,20', 200],
    ['two identical laps', '0,0 10,0 10,10 0,10 0,0 10,0 10,10 0,10', 100],
    ['an inner loop', '0,0 20,0 20,20 5,20 5,10 10,10 10,25 0,25', 450],
  ])('counts the ground of %s once', (_, ring, expectedM2) => {
    const { netM2, crossings } = measureRings(parseMeters(ring));
    expect(netM2).toBeCloseTo(expectedM2, 2);
    expect(crossings).not.toHaveLength(0);
  });

  test('is the sum of its lobes at the size of a continent', () => {
    const lobeM2 = measureSimpleRing(toPositions([0, 0], [20, 30], [-20, 30])).areaM2;
    const { netM2 } = measureRings(toPositions([-20, -30], [20, 30], [-20, 30], [20, -30]));
    expect(netM2 / (2 * lobeM2)).toBeCloseTo(1, 5);
  });
});

test.each([
  ['repeated points', '0,0 0,0 10,0 10,10 10,10 0,10 0,0', 100],
  ['collinear points', '0,0 5,0 10,0 10,5 10,10 0,10', 100],
  ['a spur walked out and back', '0,0 10,0 30,0 10,0 10,10 0,10', 100],
  ['a corner that touches an edge', '0,0 20,0 20,10 10,0 0,10', 100],
  ['two corners that touch', '0,0 10,10 20,0 20,20 10,10 0,20', 200],
  ['a keyhole', '0,0 30,0 30,30 0,30 0,0 10,10 10,20 20,20 20,10 10,10', 800],
  ['no width', '0,0 0,10 0,20', 0],
])('a ring with %s has no crossing', (_, ring, expectedM2) => {
  const { netM2, crossings } = measureRings(parseMeters(ring));
  expect(netM2).toBeCloseTo(expectedM2, 2);
  expect(crossings).toEqual([]);
});

describe('holes', () => {
  const outline = createRectangle(0, 0, 30, 30);

  test('a pond is subtracted from its parcel', () => {
    expect(measureRings(toPositions(...PARCEL), toPositions(...POND))).toMatchObject({
      grossM2: expect.closeTo(52_573.43),
      excludedM2: expect.closeTo(4381.14),
      netM2: expect.closeTo(48_192.29),
      holes: [{ part: 1, areaM2: expect.closeTo(4381.14) }],
      holeProblems: [],
    });
  });

  const hole = createRectangle(5, 5, 15, 15);
  test.each([
    ['outside the outline', [createRectangle(40, 0, 50, 10)], 0, ['outside']],
    ['across the outline', [createRectangle(25, 5, 35, 15)], 50, ['outside']],
    ['around the outline', [createRectangle(-5, -5, 35, 35)], 900, ['outside']],
    ['along the outline', [createRectangle(10, 0, 20, 10)], 100, []],
    ['beside another', [hole, createRectangle(15, 5, 25, 15)], 200, []],
    ['across another', [hole, createRectangle(10, 5, 20, 15)], 150, ['overlapping']],
    ['inside another', [hole, createRectangle(6, 6, 9, 9)], 100, ['overlapping']],
    ['over another of opposite direction', [hole, [...hole].reverse()], 100, ['overlapping']],
    ['with two points', [hole.slice(0, 2)], 0, []],
  ])('a hole %s excludes only enclosed ground, once', (_, holes, expectedM2, holeProblems) => {
    expect(measureRings(outline, ...holes)).toMatchObject({
      excludedM2: expect.closeTo(expectedM2),
      holeProblems,
      crossings: [],
    });
  });

  test('a hole that crosses itself is marked and excludes both lobes', () => {
    const { excludedM2, crossings } = measureRings(outline, parseMeters('5,5 25,25 25,5 5,25'));
    expect(excludedM2).toBeCloseTo(200, 2);
    expect(crossings).toHaveLength(1);
  });
});

test('rings on a coarse grid, full of shared corners and edges, match the reference', () => {
  const coordinate = fc.integer({ min: -3, max: 3 });
  const ring = fc.array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 14 });
  const origin = fc.constantFrom(ORIGIN, { lat: 0, lon: 0 }, { lat: -17, lon: 180 });
  fc.assert(
    fc.property(fc.array(ring, { minLength: 1, maxLength: 4 }), origin, (rings, center) => {
      const expected = measureByStrips(rings);
      const actual = measureRings(...rings.map((offsets) => fromMeters(offsets, center)));
      expect(actual.grossM2).toBeCloseTo(expected.grossM2, 2);
      expect(actual.netM2).toBeCloseTo(expected.netM2, 2);
    }),
  );
});

describe('worst-case rings', () => {
  test('a star of 10,000 long spikes has no crossing', () => {
    const radiiM = Array.from({ length: 20_000 }, (_, index) => (index % 2 ? 10 : 1000));
    expect(measureRings(createStarRing(ORIGIN, radiiM)).crossings).toEqual([]);
  });

  test('a ring with 30 million crossings is estimated within 1%', () => {
    const circle = createStarRing(ORIGIN, Array(10_007).fill(100));
    const { netM2, crossings } = measureRings(
      circle.map((_, index) => circle[(index * 3001) % circle.length]),
    );
    expect(Math.abs(netM2 / (Math.PI * 100 ** 2) - 1)).toBeLessThan(0.01);
    expect(crossings).not.toHaveLength(0);
  });
});
