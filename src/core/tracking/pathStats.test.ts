import { randomLcg, randomNormal } from 'd3-random';
import { filterFixes } from '../../../test/filterFixes';
import { fromMeters, toVertices } from '../../../test/shapes';
import { simulateFixes, START_MS } from '../../../test/simulateFixes';
import { getPathStats } from './pathStats';

/** A straight walk at 1.25 m/s with one point per altitude. */
function createWalk(altitudesM, { stepM = 5, startS = 0, source = 'gps' } = {}) {
  return fromMeters(altitudesM.map((_, index) => [index * stepM, 0])).map((position, index) => ({
    ...position,
    source,
    altitudeM: altitudesM[index],
    recordedAt: new Date(START_MS + 1000 * (startS + (index * stepM) / 1.25)).toISOString(),
  }));
}

const getWalkStats = (...segments) => getPathStats(toVertices(...segments));
const createAltitudes = (length, getAltitudeM) =>
  Array.from({ length }, (_, index) => getAltitudeM(index));
const NO_ALTITUDES = Array(21).fill(null);

describe('timing', () => {
  test('a stop counts toward the duration but not the moving time', () => {
    const { timing } = getPathStats(
      filterFixes(
        simulateFixes([
          [0, 0],
          [100, 0, 200],
          [200, 0],
        ]),
      ),
    );
    expect(timing.durationS).toBe(360);
    expect(timing.movingTimeS).toBeCloseTo(160, -1);
    expect(timing.averageSpeedMps).toBeCloseTo(1.25, 1);
  });

  test('a pause between segments is not moving time', () => {
    const { timing } = getWalkStats(
      createWalk(NO_ALTITUDES),
      createWalk(NO_ALTITUDES, { startS: 200 }),
    );
    expect(timing).toMatchObject({ durationS: 280, movingTimeS: expect.closeTo(160) });
  });

  test('an imported track with a point a minute is all moving time', () => {
    const { timing } = getWalkStats(createWalk(NO_ALTITUDES, { stepM: 75, source: 'import' }));
    expect(timing.movingTimeS).toBeCloseTo(1200);
  });

  test('typed points have no timing', () => {
    expect(getWalkStats(createWalk(NO_ALTITUDES, { source: 'manual' })).timing).toBeNull();
  });
});

describe('elevation', () => {
  const createNoise = () => randomNormal.source(randomLcg(0.4))(0, 3);

  test('altitude noise on flat ground is not climb', () => {
    expect(getWalkStats(createWalk(createAltitudes(1000, createNoise()))).elevation.climbM).toBe(0);
  });

  test('a noisy hill gives its height as climb and as descent', () => {
    const getNoiseM = createNoise();
    const altitudesM = createAltitudes(
      801,
      (index) => 200 - Math.abs(index - 400) / 2 + getNoiseM(),
    );
    const { climbM, descentM } = getWalkStats(createWalk(altitudesM)).elevation;
    expect([climbM, descentM]).toEqual([expect.closeTo(200, -1), expect.closeTo(200, -1)]);
  });

  test.each([0, 50, 96])('a spike at index %i is not climb', (spikeIndex) => {
    const altitudesM = createAltitudes(97, (index) => (index === spikeIndex ? 0 : 300));
    expect(getWalkStats(createWalk(altitudesM, { stepM: 5.1 })).elevation).toMatchObject({
      climbM: 0,
      descentM: 0,
    });
  });

  test('sparse points keep their altitudes', () => {
    const { elevation } = getWalkStats(createWalk([100, 150, 120, 180], { stepM: 500 }));
    expect(elevation).toMatchObject({
      climbM: 110,
      descentM: 30,
      minAltitudeM: 100,
      maxAltitudeM: 180,
    });
  });

  test('the rise between segments is not climb', () => {
    expect(getWalkStats(createWalk([100, 100]), createWalk([900, 900])).elevation.climbM).toBe(0);
  });

  test('a long profile is down-sampled from end to end', () => {
    const { profile } = getWalkStats(
      createWalk(createAltitudes(5001, (index) => 50 * Math.sin(index / 90))),
    ).elevation;
    expect(profile.length).toBeLessThanOrEqual(202);
    expect([profile[0].distanceM, profile.at(-1).distanceM]).toEqual([
      0,
      expect.closeTo(25_000, 0),
    ]);
  });

  test('a path without altitudes has no elevation', () => {
    expect(getWalkStats(createWalk(NO_ALTITUDES)).elevation).toBeNull();
  });
});
