import type { MapView } from '../../src/ports/mapView';

/** Draws nothing. Tests find it by type, read its props, and call them to act as the user. */
export const HeadlessMapView: MapView = () => null;
