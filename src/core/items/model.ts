import type { Bounds, Position } from '../geo/position';

export const MAX_VERTEX_COUNT = 50_000;
export const MAX_PHOTO_COUNT = 100;
export const MAX_PHOTO_SIDE_PX = 2048;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

export type ItemKind = 'path' | 'area' | 'point';
export type ItemStatus = 'recording' | 'paused' | 'saved';
export type VertexSource = 'gps' | 'manual' | 'search' | 'map' | 'import';
export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

/**
 * An element of an Item's vertex array, whose index is its sequence number. The array is sorted
 * by `part`, and a ring does not repeat its first vertex.
 */
export interface Vertex extends Position {
  id: string;
  /** A path's segment, or an area's ring: 0 is the outline and the rest are holes. */
  part: number;
  accuracyM: number | null;
  altitudeM: number | null;
  /** ISO 8601 in UTC; null where an imported point has no time. */
  recordedAt: string | null;
  source: VertexSource;
  /** True when the GPS signal was lost along the edge that ends at this vertex. */
  followsGap: boolean;
}

export interface Photo {
  id: string;
  /** Null for a whole-item photo. */
  vertexId: string | null;
  /** Relative to the documents directory, which moves when iOS updates the app. */
  localUri: string;
  width: number;
  height: number;
  takenAt: string;
  remoteKey: string | null;
  uploadState: UploadState;
}

export interface Totals {
  /** Net of holes; null unless the Item is an area. */
  areaM2: number | null;
  /** The sum over consecutive vertices within each segment (for an area, within its outline). */
  lengthM: number;
  /** The outline's length with its closing edge; null unless the Item is an area. */
  perimeterM: number | null;
}

/** Values derived from the vertices, stored so that lists never load vertices. */
export interface GeometrySummary extends Totals {
  vertexCount: number;
  /** 95% margin of `areaM2`; null unless the area was measured by GPS. */
  areaMarginM2: number | null;
  hasCrossing: boolean;
  /** Null while there is no vertex. */
  bounds: Bounds | null;
  /** The shape simplified to a few dozen positions, one array per part. */
  preview: Position[][];
}

/** The saved Item that a recording adds its vertices to when it finishes. */
export interface RecordingTarget {
  itemId: string;
  /** `extend` continues the path or the outline; `exclusion` adds a hole to the area. */
  mode: 'extend' | 'exclusion';
}

/** What the recorder needs, besides the vertices, to go on after a relaunch. */
export interface RecordingCursor {
  /** The part that the next vertex joins. */
  nextPart: number;
  /** The vertex count up to the last vertex that the user placed or photographed. */
  pinnedCount: number;
}

export interface Item extends GeometrySummary {
  id: string;
  kind: ItemKind;
  name: string;
  notes: string;
  status: ItemStatus;
  /** `#RRGGBB`. */
  color: string;
  /** The area stated in the deed, entered by the user for comparison. */
  deedAreaM2: number | null;
  photos: Photo[];
  /** Present only on an unsaved Item, which then holds just the added vertices and photos. */
  target?: RecordingTarget;
  /** Present only on an unsaved Item. */
  cursor?: RecordingCursor;
  createdAt: string;
  updatedAt: string;
}

export interface LoadedItem {
  item: Item;
  vertices: readonly Vertex[];
}
