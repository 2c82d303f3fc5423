import { getDestination, interpolatePosition } from '../geo/distance';
import { isSamePosition, type Position } from '../geo/position';
import { createVertex } from '../items/createVertex';
import type { Vertex } from '../items/model';
import type { EditDraft } from './editDraft';

export type InsertionSide = 'before' | 'after';

/** How far from a vertex the new one lies when no edge gives it a direction. */
const DEFAULT_OFFSET_M = 10;
const EAST_DEG = 90;

function getInsertionPosition(
  { kind, vertices }: EditDraft,
  anchor: Vertex,
  step: 1 | -1,
): Position {
  const line = vertices.filter(({ part }) => part === anchor.part);
  const index = line.indexOf(anchor);
  const ahead = kind === 'area' ? line.at((index + step) % line.length) : line[index + step];
  const neighbor = ahead ?? line[index - step];
  if (!neighbor || isSamePosition(anchor, neighbor)) {
    return getDestination(anchor, EAST_DEG, DEFAULT_OFFSET_M);
  }
  return interpolatePosition(anchor, neighbor, ahead ? 0.5 : -0.5);
}

/**
 * A new vertex beside `anchor`, with its index: halfway along the edge, or past the end of a path.
 * It has no time, because the present time would corrupt the order of a recorded track.
 */
export function createInsertion(draft: EditDraft, anchor: Vertex, side: InsertionSide) {
  const position = getInsertionPosition(draft, anchor, side === 'after' ? 1 : -1);
  return {
    index: draft.vertices.indexOf(anchor) + (side === 'after' ? 1 : 0),
    vertex: createVertex({ ...position, part: anchor.part, source: 'map' }),
  };
}
