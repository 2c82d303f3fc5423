import type { Feature, FeatureCollection } from 'geojson';
import { createLocalPlane } from '../geo/localPlane';
import type { Position } from '../geo/position';
import { collectFeatures, createFeature, toLineCoordinates, toLonLat } from './features';
import type { UserLocation } from './scene';

const CIRCLE_SEGMENT_COUNT = 48;

/** A polygon, unlike a circle layer, keeps its size on the ground at every zoom. */
function drawAccuracyCircle(center: Position, radiusM: number): Feature {
  const { toPosition } = createLocalPlane(center);
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angleRad = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return toPosition({ x: radiusM * Math.cos(angleRad), y: radiusM * Math.sin(angleRad) });
  });
  return createFeature('accuracy', { type: 'Polygon', coordinates: [toLineCoordinates(ring)] });
}

export function drawUserLocation(location: UserLocation | null): FeatureCollection {
  if (!location) return collectFeatures([]);
  const dot = createFeature('user', { type: 'Point', coordinates: toLonLat(location) });
  const circles = location.accuracyM ? [drawAccuracyCircle(location, location.accuracyM)] : [];
  return collectFeatures([...circles, dot]);
}

/** The selected point shares the shapes' source, so that a drag moves both in the same frame. */
export function addSelection(
  shapes: FeatureCollection,
  selection: Position | null,
): FeatureCollection {
  if (!selection) return shapes;
  const dot = createFeature('selection', { type: 'Point', coordinates: toLonLat(selection) });
  return collectFeatures([...shapes.features, dot]);
}
