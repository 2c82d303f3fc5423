import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { Position } from '../geo/position';
import { unwrapPositions } from '../geo/unwrap';

/** Selects the layers that draw a feature. */
export type FeatureRole =
  | 'sea'
  | 'land'
  | 'grid'
  | 'fill'
  | 'solid'
  | 'dashed'
  | 'thin'
  | 'point'
  | 'vertex'
  | 'midpoint'
  | 'accuracy'
  | 'user'
  | 'selection';

export function createFeature(role: FeatureRole, geometry: Geometry, color?: string): Feature {
  return { type: 'Feature', geometry, properties: color ? { role, color } : { role } };
}

export function collectFeatures(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function toLonLat({ lat, lon }: Position): [number, number] {
  return [lon, lat];
}

/** Longitudes continue past ±180, which makes MapLibre draw the line across the antimeridian. */
export function toLineCoordinates(positions: readonly Position[], referenceLon?: number) {
  return unwrapPositions(positions, referenceLon).map(toLonLat);
}
