import type { Position } from '../geo/position';
import type { ItemKind } from '../items/model';

/** The fields of a Vertex that the map reads. */
export interface ShapeVertex extends Position {
  part: number;
  /** The edge that ends at this vertex is dashed. */
  followsGap?: boolean;
}

export interface MapShape {
  id: string;
  kind: ItemKind;
  color: string;
  /**
   * The array may be changed in place, but not its elements: the map finds what to redraw by
   * comparing vertices by identity.
   */
  vertices: readonly ShapeVertex[];
  /** `dashed` suits a cut or a bearing line, and `thin` an Item shown for reference. */
  lineStyle?: 'solid' | 'dashed' | 'thin';
  /** Draws pressable dots at the vertices. */
  showsVertices?: boolean;
  /** Draws pressable handles at the midpoints of the edges that are long enough on screen. */
  showsMidpoints?: boolean;
  showsSideLengths?: boolean;
}

export type MapMarker = { id: string; position: Position } & (
  | { kind: 'name'; label: string; color: string }
  | { kind: 'photo'; label: string; photoCount: number }
  | { kind: 'crossing' }
  | { kind: 'target' }
);

/** The fields of a Fix that the map reads. */
export interface UserLocation extends Position {
  accuracyM: number | null;
}

export interface MapScene {
  shapes: readonly MapShape[];
  markers: readonly MapMarker[];
  userLocation: UserLocation | null;
}

export interface MapHit {
  type: 'vertex' | 'midpoint';
  shapeId: string;
  /** For a midpoint, the edge's first vertex: a new vertex belongs at `vertexIndex + 1`. */
  vertexIndex: number;
  position: Position;
}

/** A position under a finger or the crosshair. The scale converts a pixel tolerance to metres. */
export interface MapPointer {
  position: Position;
  metersPerPixel: number;
}

export interface MapPress extends MapPointer {
  /** The nearest vertex dot or midpoint handle within a finger's radius. */
  hit: MapHit | null;
}
