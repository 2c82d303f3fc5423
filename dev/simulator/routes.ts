import type { Position } from '../../src/core/geo/position';

export type RouteName = 'field' | 'trail';

/** Farmland west of Ames, Iowa, where the default imagery is sharp. */
export const START_POSITION: Position = { lat: 42.0105, lon: -93.7765 };

export const ROUTES: Record<RouteName, Position[]> = {
  field: [
    { lat: 42.0105, lon: -93.7746 },
    { lat: 42.0113, lon: -93.7742 },
    { lat: 42.0119, lon: -93.7751 },
    { lat: 42.0117, lon: -93.7765 },
    START_POSITION,
  ],
  trail: [
    { lat: 42.0112, lon: -93.7776 },
    { lat: 42.0121, lon: -93.7771 },
    { lat: 42.0127, lon: -93.7786 },
    { lat: 42.0136, lon: -93.7779 },
    { lat: 42.0141, lon: -93.7797 },
    { lat: 42.0153, lon: -93.7803 },
  ],
};
