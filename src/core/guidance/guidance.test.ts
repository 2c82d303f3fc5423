import { ORIGIN, toVertices } from '../../../test/shapes';
import { createSquareRoute, simulateFixes } from '../../../test/simulateFixes';
import { getDestination } from '../geo/distance';
import { runSteps } from '../steps';
import { describeTurn, formatCompassPoint, getCourse, getTurnDeg, isAtTarget } from './course';
import { updateTravelHeading } from './travelHeading';
import { findWaypointIndexesInSteps, getAdjacentWaypointIndex } from './waypoints';

describe('course', () => {
  test('(45, 10) to (45.001, 10.001) is 136.26 m at 35.35°', () => {
    expect(getCourse({ lat: 45, lon: 10 }, { lat: 45.001, lon: 10.001 })).toEqual({
      distanceM: expect.closeTo(136.26),
      bearingDeg: expect.closeTo(35.35),
    });
  });

  test.each([
    [355, 5, 'Straight ahead'],
    [350, 30, 'Bear right'],
    [10, 280, 'Turn left'],
    [90, 265, 'Turn around'],
  ])('heading %i° and bearing %i° read "%s"', (headingDeg, bearingDeg, expected) => {
    expect(describeTurn(getTurnDeg(headingDeg, bearingDeg))).toBe(expected);
  });

  test('bearings map to the nearest compass point', () => {
    expect([0, 35, 200, 350].map(formatCompassPoint)).toEqual(['N', 'NE', 'S', 'N']);
  });

  test.each([
    { distanceM: 4, accuracyM: 5, wasAtTarget: false, expected: true },
    { distanceM: 8, accuracyM: 5, wasAtTarget: false, expected: false },
    { distanceM: 8, accuracyM: 5, wasAtTarget: true, expected: true },
    { distanceM: 11, accuracyM: 5, wasAtTarget: true, expected: false },
    { distanceM: 20, accuracyM: 25, wasAtTarget: false, expected: false },
    { distanceM: 1, accuracyM: 500, wasAtTarget: false, expected: false },
  ])('isAtTarget: %j', ({ distanceM, accuracyM, wasAtTarget, expected }) => {
    const fix = { ...getDestination(ORIGIN, 0, distanceM), accuracyM };
    expect(isAtTarget(fix, ORIGIN, wasAtTarget)).toBe(expected);
  });
});

describe('travel heading', () => {
  const getHeadingDeg = (fixes) => fixes.reduce(updateTravelHeading, null).headingDeg;
  const simulateEastwardWalk = (stopS, options) =>
    simulateFixes(
      [
        [0, 0],
        [20, 0, stopS],
      ],
      options,
    );

  test("the receiver's heading is used from the first fix", () => {
    expect(getHeadingDeg(simulateEastwardWalk(0, { hasDoppler: true }).slice(0, 1))).toBe(90);
  });

  test('without it, the heading comes from the positions', () => {
    expect(getHeadingDeg(simulateEastwardWalk(0))).toBeCloseTo(90);
  });

  test('jitter at rest gives no heading', () => {
    expect(
      getHeadingDeg(simulateFixes([[0, 0, 15]], { jitterM: 0.5, hasDoppler: true })),
    ).toBeNull();
  });

  test('the heading expires during a long stop', () => {
    expect(getHeadingDeg(simulateEastwardWalk(30))).toBeNull();
  });
});

describe('waypoints', () => {
  const walkedSquare = toVertices(
    simulateFixes(createSquareRoute(100), { intervalS: 4 }).slice(0, -1),
  );

  test('a boundary gives its corners and the chosen vertex', () => {
    expect(runSteps(findWaypointIndexesInSteps('area', walkedSquare, 7))).toEqual([
      0, 7, 20, 40, 60,
    ]);
  });

  test('a path gives its turns and both ends', () => {
    expect(runSteps(findWaypointIndexesInSteps('path', walkedSquare, 0))).toEqual([
      0, 20, 40, 60, 79,
    ]);
  });

  test('a boundary wraps around', () => {
    expect(getAdjacentWaypointIndex('area', [0, 20, 40], 0, -1)).toBe(40);
    expect(getAdjacentWaypointIndex('area', [0, 20, 40], 40, 1)).toBe(0);
  });

  test('a path ends at its first and last vertex', () => {
    expect(getAdjacentWaypointIndex('path', [0, 20, 40], 0, -1)).toBeNull();
    expect(getAdjacentWaypointIndex('path', [0, 20, 40], 40, 1)).toBeNull();
  });
});
