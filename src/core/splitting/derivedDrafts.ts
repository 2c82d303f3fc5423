import { isSamePosition } from '../geo/position';
import { ITEM_COLORS } from '../items/colors';
import type { ItemDraft } from '../items/draft';
import { getMissingPointCount, MINIMUM_POINTS_MESSAGES } from '../items/minimumPoints';
import type { Item, LoadedItem, Vertex } from '../items/model';
import { addNameSuffix } from '../items/names';
import { detachOrphanedPhotos } from '../items/photos';
import { createLoopTracker } from '../tracking/loopTracker';
import { UserError } from '../userError';
import type { Piece } from './splitArea';

export function getPieceColor(pieceIndex: number): string {
  return (ITEM_COLORS[pieceIndex % ITEM_COLORS.length] ?? ITEM_COLORS[0]).hex;
}

/** A point's photos go to each piece that has the point, and all other photos to every piece. */
export function createPieceDrafts(item: Item, pieces: readonly Piece[]): ItemDraft[] {
  const photos = detachOrphanedPhotos(
    item.photos,
    pieces.flatMap((piece) => piece.vertices),
  );
  return pieces.map(({ vertices }, index) => {
    const vertexIds = new Set(vertices.map((vertex) => vertex.id));
    return {
      kind: 'area',
      name: addNameSuffix(item.name, ` part ${index + 1}`),
      notes: item.notes,
      color: getPieceColor(index),
      vertices,
      photos: photos.filter(({ vertexId }) => vertexId === null || vertexIds.has(vertexId)),
    };
  });
}

/** Drops what a walk retraced after passing its start, and a last vertex that repeats the first. */
function closeRing(vertices: readonly Vertex[]): Vertex[] {
  const loopTracker = createLoopTracker();
  for (const vertex of vertices) loopTracker.append(vertex, vertex.source !== 'gps');
  const ring = vertices.slice(0, loopTracker.getClosure()?.vertexCount);
  const [first, last] = [ring[0], ring.at(-1)];
  if (first && last && isSamePosition(first, last)) ring.pop();
  return ring.map((vertex) => ({ ...vertex, part: 0 }));
}

/** Joins a path's segments into one outline. */
export function createAreaDraftFromPath({ item, vertices }: LoadedItem): ItemDraft {
  const ring = closeRing(vertices);
  if (getMissingPointCount('area', ring) > 0) throw new UserError(MINIMUM_POINTS_MESSAGES.area);
  return {
    kind: 'area',
    name: addNameSuffix(item.name, ' area'),
    notes: item.notes,
    vertices: ring,
    photos: detachOrphanedPhotos(item.photos, ring),
  };
}
