import { isSamePosition, type Position } from '../geo/position';
import type { ItemKind } from './model';

export const MINIMUM_POINT_COUNTS: Record<ItemKind, number> = { point: 1, path: 2, area: 3 };

export const MINIMUM_POINTS_MESSAGES: Record<ItemKind, string> = {
  point: 'A point record needs its one point.',
  path: 'A path needs at least 2 different points.',
  area: 'An area needs at least 3 different points.',
};

/**
 * How many more distinct positions `vertices` need to form an Item of `kind`. For an area only the
 * first ring counts, so a hole is checked by passing its own vertices.
 */
export function getMissingPointCount(
  kind: ItemKind,
  vertices: readonly (Position & { part?: number })[],
): number {
  const minimumCount = MINIMUM_POINT_COUNTS[kind];
  const distinctPositions: Position[] = [];
  for (const vertex of vertices) {
    if (distinctPositions.length === minimumCount) break;
    if (kind === 'area' && vertex.part !== vertices[0]?.part) break;
    if (!distinctPositions.some((position) => isSamePosition(position, vertex))) {
      distinctPositions.push(vertex);
    }
  }
  return minimumCount - distinctPositions.length;
}

export function formatMissingPoints(missingCount: number): string {
  return `Add ${missingCount} more ${missingCount === 1 ? 'point' : 'points'}`;
}
