import { isSamePosition, type Position } from '../geo/position';
import { createVertex } from '../items/createVertex';
import { getMissingPointCount, MINIMUM_POINTS_MESSAGES } from '../items/minimumPoints';
import type { Item, ItemKind, LoadedItem, Vertex } from '../items/model';
import { splitIntoParts } from '../items/parts';
import { detachPhotos } from '../items/photos';
import { DUPLICATE_POINT_MESSAGE } from '../recording/placedPoint';
import { UserError } from '../userError';

/** An Item's unsaved state. Each function here returns a new draft that shares unchanged data. */
export interface EditDraft extends Pick<Item, 'kind' | 'name' | 'notes' | 'color' | 'photos'> {
  vertices: readonly Vertex[];
}

export type Placement = Position & Pick<Vertex, 'source'>;

export function createEditDraft({ item, vertices }: LoadedItem): EditDraft {
  const { kind, name, notes, color, photos } = item;
  return { kind, name, notes, color, photos, vertices };
}

/** The vertex keeps its id, time and photos. What the GPS measured at its old position is dropped. */
export function moveVertex(draft: EditDraft, vertexId: string, placement: Placement): EditDraft {
  const index = draft.vertices.findIndex(({ id }) => id === vertexId);
  const vertex = draft.vertices[index];
  if (!vertex || isSamePosition(vertex, placement)) return draft;
  const { lat, lon, source } = placement;
  const vertices = draft.vertices.slice();
  vertices[index] = { ...vertex, lat, lon, source, accuracyM: null, altitudeM: null };
  return { ...draft, vertices };
}

export function assertDistinctFromNeighbors(
  { vertices }: EditDraft,
  index: number,
  position: Position,
): void {
  const isAtPosition = (vertex?: Vertex) => !!vertex && isSamePosition(vertex, position);
  if (isAtPosition(vertices[index - 1])) throw new UserError(DUPLICATE_POINT_MESSAGE);
  if (isAtPosition(vertices[index + 1]))
    throw new UserError('This point is the same as the next one.');
}

/** Both halves of an edge without a GPS signal stay marked as gaps. */
export function insertVertex(draft: EditDraft, index: number, vertex: Vertex): EditDraft {
  const vertices = draft.vertices.slice();
  const next = vertices[index];
  const followsGap = next?.part === vertex.part && next.followsGap;
  vertices.splice(index, 0, { ...vertex, followsGap });
  return { ...draft, vertices };
}

export function addHole(draft: EditDraft, corners: readonly Position[]): EditDraft {
  if (corners.length === 0) return draft;
  const part = (draft.vertices.at(-1)?.part ?? 0) + 1;
  const recordedAt = new Date().toISOString();
  const hole = corners.map((corner) =>
    createVertex({ ...corner, part, source: 'map', recordedAt }),
  );
  return { ...draft, vertices: draft.vertices.concat(hole) };
}

/** An edge that replaces one without a GPS signal is a gap too, so the margin still covers it. */
function omitVertices(line: readonly Vertex[], omittedIds: ReadonlySet<string>): Vertex[] {
  const keptVertices: Vertex[] = [];
  let hasGap = false;
  for (const vertex of line) {
    hasGap ||= vertex.followsGap;
    if (omittedIds.has(vertex.id)) continue;
    const followsGap = hasGap && keptVertices.length > 0;
    keptVertices.push(vertex.followsGap === followsGap ? vertex : { ...vertex, followsGap });
    hasGap = false;
  }
  return keptVertices;
}

/** Moves the photos of `deletedVertices` to the whole Item, and renumbers the remaining parts. */
export function deleteVertices(draft: EditDraft, deletedVertices: readonly Vertex[]): EditDraft {
  const deletedIds = new Set(deletedVertices.map(({ id }) => id));
  const vertices = splitIntoParts(draft.vertices)
    .map((line) => omitVertices(line, deletedIds))
    .filter((line) => line.length > 0)
    .flatMap((line, part) =>
      line.map((vertex) => (vertex.part === part ? vertex : { ...vertex, part })),
    );
  return { ...draft, vertices, photos: detachPhotos(draft.photos, deletedIds) };
}

function assertMinimumPoints(kind: ItemKind, vertices: readonly Vertex[]): void {
  if (getMissingPointCount(kind, vertices) > 0) throw new UserError(MINIMUM_POINTS_MESSAGES[kind]);
}

/**
 * What deleting `vertex` removes: itself, or its whole hole if too few of the hole's points would
 * remain. Throws if the Item would fall below its minimum.
 */
export function getDeletedVertices(
  { kind, vertices }: EditDraft,
  vertex: Vertex,
): readonly Vertex[] {
  const line = kind === 'area' ? vertices.filter(({ part }) => part === vertex.part) : vertices;
  const remaining = line.filter(({ id }) => id !== vertex.id);
  const isInHole = kind === 'area' && vertex.part !== 0;
  if (isInHole && getMissingPointCount(kind, remaining) > 0) return line;
  assertMinimumPoints(kind, remaining);
  return [vertex];
}

/** Moving one point onto another can leave a draft below the minimum, too. */
export function assertSavable({ kind, vertices }: EditDraft): void {
  assertMinimumPoints(kind, vertices);
  const holes = kind === 'area' ? splitIntoParts(vertices).slice(1) : [];
  if (holes.some((hole) => getMissingPointCount(kind, hole) > 0)) {
    throw new UserError('An exclusion needs at least 3 different points.');
  }
}
