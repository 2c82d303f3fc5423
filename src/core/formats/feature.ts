import type { Position } from '../geo/position';

/** A position as a file states it, not yet validated. An unreadable number is NaN. */
export interface FilePoint extends Position {
  altitudeM: number | null;
  accuracyM?: number | null;
  /** Unparsed; empty where the file gives none. */
  time: string;
}

export interface Geometry {
  points: FilePoint[];
  /** The segments of one path. */
  lines: FilePoint[][];
  /** Each polygon is its outline followed by its holes. */
  polygons: FilePoint[][][];
}

/** What every reader produces: a waypoint, track, placemark, GeoJSON feature or table row. */
export interface Feature extends Geometry {
  name: string;
  notes: string;
}

/** Tells the user that `subject` was skipped or changed, and why. */
export interface Notice {
  subject: string;
  reason: string;
}

export interface FileContent {
  features: Feature[];
  notices: Notice[];
  /** True when the features are table rows, which can be points, a path or an area. */
  isPlainTable?: boolean;
}

export const PROJECTED_REASON =
  'The coordinates are projected (metres or feet), not latitude and longitude. ' +
  'Export the file again as WGS 84 (EPSG:4326).';

export function createFeature(fields: Partial<Feature>): Feature {
  const { name = '', notes = '', points = [], lines = [], polygons = [] } = fields;
  return { name, notes, points, lines, polygons };
}
