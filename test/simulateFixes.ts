import { randomLcg, randomNormal } from 'd3-random';
import { createLocalPlane } from '../src/core/geo/localPlane';
import { ORIGIN } from './shapes';

export const START_MS = Date.UTC(2026, 5, 1, 8);

/** The true position and velocity at each fix. A waypoint is [east, north, stopS?] in metres. */
function sampleRoute(waypoints, speedMps, intervalS) {
  const states = [];
  let legStartS = 0;
  function addLeg([x, y], velocityX, velocityY, durationS) {
    for (
      let timeS = states.length * intervalS;
      timeS <= legStartS + durationS;
      timeS += intervalS
    ) {
      const legS = timeS - legStartS;
      states.push({
        timeS,
        x: x + velocityX * legS,
        y: y + velocityY * legS,
        velocityX,
        velocityY,
      });
    }
    legStartS += durationS;
  }
  waypoints.forEach(([x, y, stopS], index) => {
    if (stopS) addLeg([x, y], 0, 0, stopS);
    const [nextX, nextY] = waypoints[index + 1] ?? [x, y];
    const durationS = Math.hypot(nextX - x, nextY - y) / speedMps;
    if (durationS) addLeg([x, y], (nextX - x) / durationS, (nextY - y) / durationS, durationS);
  });
  return states;
}

/**
 * The fixes of a trip along `waypoints`, each [east, north, stopS?] in metres. Per axis, `driftM`
 * is an error that is correlated over `correlationS`, and `jitterM` an independent one.
 */
export function simulateFixes(waypoints, options = {}) {
  const { speedMps = 1.25, intervalS = 1, origin = ORIGIN, seed = 1 } = options;
  const { driftM = 0, correlationS = 40, jitterM = 0, accuracyM = 5, hasDoppler = false } = options;
  const getNormal = randomNormal.source(randomLcg(seed))();
  const plane = createLocalPlane(origin);

  function createDrift(sigma, driftCorrelationS) {
    const correlation = Math.exp(-intervalS / driftCorrelationS);
    let value = sigma * getNormal();
    return () =>
      (value = correlation * value + sigma * Math.sqrt(1 - correlation ** 2) * getNormal());
  }
  const [getDriftX, getDriftY] = [0, 1].map(() => createDrift(driftM, correlationS));
  const [getVelocityErrorX, getVelocityErrorY] = [0, 1].map(() =>
    createDrift(0.05 * (driftM + jitterM), 5),
  );

  return sampleRoute(waypoints, speedMps, intervalS).map((state) => {
    const velocityX = state.velocityX + getVelocityErrorX();
    const velocityY = state.velocityY + getVelocityErrorY();
    return {
      ...plane.toPosition({
        x: state.x + getDriftX() + jitterM * getNormal(),
        y: state.y + getDriftY() + jitterM * getNormal(),
      }),
      timestampMs: START_MS + Math.round(state.timeS * 1000),
      accuracyM,
      altitudeM: null,
      speedMps: hasDoppler ? Math.hypot(velocityX, velocityY) : null,
      headingDeg: hasDoppler
        ? ((Math.atan2(velocityX, velocityY) * 180) / Math.PI + 360) % 360
        : null,
    };
  });
}

/** The waypoints of `lapCount` laps around a square, from and to its south-west corner. */
export function createSquareRoute(sideM, lapCount = 1) {
  const lap = [
    [sideM, 0],
    [sideM, sideM],
    [0, sideM],
    [0, 0],
  ];
  return [[0, 0], ...Array(lapCount).fill(lap).flat()];
}

/** The fixes of a straight trip to the east. */
export function simulateLine(lengthM, options) {
  return simulateFixes(
    [
      [0, 0],
      [lengthM, 0],
    ],
    options,
  );
}

/** Reads the waypoints "east,north[,stopS] east,north[,stopS] …". */
export function parseRoute(text) {
  return text.split(' ').map((waypoint) => waypoint.split(',').map(Number));
}
