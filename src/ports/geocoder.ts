import type { Position } from '../core/geo/position';

export interface Place extends Position {
  name: string;
  /** Empty when unknown. */
  city: string;
  /** Empty when unknown. */
  country: string;
}

export const MAX_PLACE_COUNT = 5;

export interface Geocoder {
  /** Resolves with at most `MAX_PLACE_COUNT` places. */
  search(text: string): Promise<Place[]>;
}
