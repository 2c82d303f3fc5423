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

/** The user's position with its accuracy circle, and the selected, draggable point. */
export function drawPointers(
  userLocation: UserLocation | null,
  selection: Position | null,
): FeatureCollection {
  const features: Feature[] = [];
  if (userLocation?.accuracyM) {
    features.push(drawAccuracyCircle(userLocation, userLocation.accuracyM));
  }
  if (userLocation) {
    features.push(createFeature('user', { type: 'Point', coordinates: toLonLat(userLocation) }));
  }
  if (selection) {
    features.push(createFeature('selection', { type: 'Point', coordinates: toLonLat(selection) }));
  }
  return collectFeatures(features);
}
