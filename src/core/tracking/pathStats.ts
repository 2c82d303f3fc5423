import { getDistanceM } from '../geo/distance';
import type { Vertex } from '../items/model';
import { splitIntoParts } from '../items/parts';
import { runSteps, type Steps } from '../steps';
import { summarizeElevation, type Elevation, type ProfilePoint } from './elevation';

/** An edge that is slower than this contains a stop. */
const MIN_MOVING_SPEED_MPS = 0.2;
/** An edge that takes this many times longer than the pace before it implies contains a stop. */
const STOP_DURATION_RATIO = 3;
const MIN_STOP_S = 12;
const STEP_VERTEX_COUNT = 5000;

export interface PathTiming {
  /** From the first point to the last, with stops and pauses. */
  durationS: number;
  movingTimeS: number;
  /** The mean speed while moving; null if there was no movement. */
  averageSpeedMps: number | null;
}

export interface PathStats {
  /** Null unless the points carry the times at which they were visited. */
  timing: PathTiming | null;
  /** Null unless at least two points carry an altitude. */
  elevation: Elevation | null;
}

/** A vertex with a time, at `distanceM` along the path. */
interface Visit {
  distanceM: number;
  timeS: number;
}

export function getPathStats(vertices: readonly Vertex[]): PathStats {
  return runSteps(getPathStatsInSteps(vertices));
}

export function* getPathStatsInSteps(vertices: readonly Vertex[]): Steps<PathStats> {
  const visitSegments: Visit[][] = [];
  const profileSegments: ProfilePoint[][] = [];
  let distanceM = 0;
  for (const segment of splitIntoParts(vertices)) {
    const visits: Visit[] = [];
    const profile: ProfilePoint[] = [];
    for (const [index, vertex] of segment.entries()) {
      if (index % STEP_VERTEX_COUNT === 0) yield;
      distanceM += getDistanceM(segment[index - 1] ?? vertex, vertex);
      const { source, recordedAt, altitudeM } = vertex;
      // The time of a typed or drawn point says when it was entered, not when it was visited.
      if (recordedAt !== null && (source === 'gps' || source === 'import')) {
        visits.push({ distanceM, timeS: Date.parse(recordedAt) / 1000 });
      }
      if (altitudeM !== null) profile.push({ distanceM, altitudeM });
    }
    visitSegments.push(visits);
    profileSegments.push(profile);
  }
  const timing = summarizeTiming(visitSegments);
  yield;
  return { timing, elevation: summarizeElevation(profileSegments) };
}

function summarizeTiming(segments: readonly Visit[][]): PathTiming | null {
  let startS = Infinity;
  let endS = -Infinity;
  let movingTimeS = 0;
  let movingLengthM = 0;
  for (const visits of segments) {
    let paceMps = 0;
    let previousSpeedMps = 0;
    visits.forEach((visit, index) => {
      startS = Math.min(startS, visit.timeS);
      endS = Math.max(endS, visit.timeS);
      const previous = visits[index - 1] ?? visit;
      const intervalS = visit.timeS - previous.timeS;
      if (intervalS <= 0) return;

      const lengthM = visit.distanceM - previous.distanceM;
      const speedMps = lengthM / intervalS;
      // No points are added at rest, so one edge holds both a stop and the travel after it.
      const hasStop = intervalS > MIN_STOP_S && speedMps * STOP_DURATION_RATIO < paceMps;
      const movingSpeedMps = hasStop ? paceMps : speedMps;
      if (movingSpeedMps >= MIN_MOVING_SPEED_MPS) {
        movingTimeS += lengthM / movingSpeedMps;
        movingLengthM += lengthM;
      }
      // The edge that leads into a stop is slow already.
      paceMps = Math.max(previousSpeedMps, speedMps);
      previousSpeedMps = speedMps;
    });
  }
  if (!(endS > startS)) return null;
  const averageSpeedMps = movingTimeS > 0 ? movingLengthM / movingTimeS : null;
  return { durationS: endS - startS, movingTimeS, averageSpeedMps };
}
