import { getBearingDeg, getDestination, getDistanceM } from '../../src/core/geo/distance';
import type { Position } from '../../src/core/geo/position';
import type { Fix } from '../../src/core/tracking/fix';
import { START_POSITION } from './routes';

const WALKING_SPEED_MPS = 1.4;
const FIX_INTERVAL_MS = 1000;

/** Produces one fix per simulated second along a route, then stands at the route's end. */
export function createWalker() {
  let position = START_POSITION;
  let waypoints: Position[] = [];
  let timestampMs = 0;
  let fixCount = 0;

  function startRoute(route: Position[]): void {
    position = START_POSITION;
    waypoints = [...route];
  }

  /** Returns the heading, or null when standing. */
  function takeStep(): number | null {
    const [waypoint] = waypoints;
    if (!waypoint) return null;
    const headingDeg = getBearingDeg(position, waypoint);
    position = getDestination(position, headingDeg, WALKING_SPEED_MPS);
    if (getDistanceM(position, waypoint) < WALKING_SPEED_MPS) waypoints.shift();
    return headingDeg;
  }

  function createNextFix(accuracyM: number): Fix {
    const headingDeg = takeStep();
    fixCount++;
    // A sped-up walk runs ahead of the clock, and timestamps must never decrease.
    timestampMs = Math.max(timestampMs + FIX_INTERVAL_MS, Date.now());
    const driftM = 0.2 * accuracyM * Math.sin(fixCount / 23);
    return {
      ...getDestination(position, fixCount % 360, driftM),
      timestampMs,
      accuracyM,
      altitudeM: 310 + 18 * Math.sin(getDistanceM(START_POSITION, position) / 260),
      speedMps: headingDeg === null ? 0 : WALKING_SPEED_MPS,
      headingDeg,
    };
  }

  return { startRoute, createNextFix, isWalking: () => waypoints.length > 0 };
}
