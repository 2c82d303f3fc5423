import { simplifyPositions } from '../geo/simplify';
import { findMainCorners } from '../items/mainCorners';
import type { ItemKind, Vertex } from '../items/model';
import { splitIntoParts } from '../items/parts';

/** Up to this count, every vertex of a path's segment is a waypoint. */
const MAX_UNSIMPLIFIED_COUNT = 30;
/** Straight lines between a path's waypoints stay within sight of the trail. */
const TRAIL_SIMPLIFICATION = { toleranceM: 8, maxCount: 500 };

/**
 * The ascending indexes of the vertices that guidance steps through: a boundary's main corners or
 * a path's turns, and always `chosenIndex`.
 */
export function findWaypointIndexes(
  kind: ItemKind,
  vertices: readonly Vertex[],
  chosenIndex: number,
): number[] {
  const waypoints = new Set(
    splitIntoParts(vertices).flatMap((part) =>
      kind === 'area' ? findMainCorners(part, true) : findTurns(part),
    ),
  );
  const indexes: number[] = [];
  vertices.forEach((vertex, index) => {
    if (index === chosenIndex || waypoints.has(vertex)) indexes.push(index);
  });
  return indexes;
}

function findTurns(segment: Vertex[]): Vertex[] {
  return segment.length > MAX_UNSIMPLIFIED_COUNT
    ? simplifyPositions(segment, TRAIL_SIMPLIFICATION)
    : segment;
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
