import { simplifyPositions } from '../geo/simplify';
import { findMainCorners } from '../items/mainCorners';
import type { ItemKind, Vertex } from '../items/model';
import { splitIntoParts } from '../items/parts';
import type { Steps } from '../steps';

/** Up to this count, every vertex of a path's segment is a waypoint. */
const MAX_UNSIMPLIFIED_COUNT = 30;
/** Straight lines between a path's waypoints stay within sight of the trail. */
const TRAIL_SIMPLIFICATION = { toleranceM: 8, maxCount: 500 };
const STEP_EDGE_COUNT = 2500;

/**
 * The ascending indexes of the vertices that guidance steps through: a boundary's main corners or
 * a path's turns, and always `chosenIndex`.
 */
export function* findWaypointIndexesInSteps(
  kind: ItemKind,
  vertices: readonly Vertex[],
  chosenIndex: number,
): Steps<number[]> {
  const waypoints = new Set<Vertex>();
  for (const part of splitIntoParts(vertices)) {
    yield;
    const corners = kind === 'area' ? findMainCorners(part, true) : yield* findTurns(part);
    corners.forEach((corner) => waypoints.add(corner));
  }
  yield;
  const indexes: number[] = [];
  vertices.forEach((vertex, index) => {
    if (index === chosenIndex || waypoints.has(vertex)) indexes.push(index);
  });
  return indexes;
}

function* findTurns(segment: Vertex[]): Steps<Vertex[]> {
  if (segment.length <= MAX_UNSIMPLIFIED_COUNT) return segment;
  const turns: Vertex[] = [];
  for (let index = 0; index < segment.length; index += STEP_EDGE_COUNT) {
    const section = segment.slice(index, index + STEP_EDGE_COUNT + 1);
    turns.push(...simplifyPositions(section, TRAIL_SIMPLIFICATION));
    yield;
  }
  return turns;
}

/** The waypoint before or after `vertexIndex`. A boundary wraps around; a path ends in null. */
export function getAdjacentWaypointIndex(
  kind: ItemKind,
  waypointIndexes: readonly number[],
  vertexIndex: number,
  step: -1 | 1,
): number | null {
  const offset = waypointIndexes.indexOf(vertexIndex) + step;
  const count = waypointIndexes.length;
  return waypointIndexes[kind === 'area' ? (offset + count) % count : offset] ?? null;
}
