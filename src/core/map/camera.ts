import { getBounds, getBoundsCenter } from '../geo/bounds';
import { isSamePosition, type Bounds, type Position } from '../geo/position';
import { getRunsBounds, splitIntoRuns } from './runs';
import type { MapScene } from './scene';
import {
  clampZoom,
  CONTROLS_WIDTH_PX,
  DETAIL_MARGIN_PX,
  fromMercatorY,
  getWorldSizePx,
  isOnScreen,
  toMercatorY,
  toScreenPoint,
  type MapCamera,
  type ScreenSize,
  type Viewport,
} from './viewport';

/**
 * What the camera keeps in view until the user pans, zooms or edits, and again after Recentre:
 * the `shapes`, the `user`, the user's whole `walk` so far, or `all` of the markers and the user.
 */
export type MapFocus = 'shapes' | 'user' | 'walk' | 'all';

export interface CameraMove extends MapCamera {
  durationMs: number;
}

/** About 150 m across a phone: a few minutes' walk. */
export const WALKING_ZOOM = 17;

const EASE_DURATION_MS = 300;
const MAX_EASED_ZOOM_CHANGE = 3;
const MIN_CLOSE_UP_ZOOM = 10;
/** A walk of over about 2 km across is followed, not fitted. */
const MIN_WALK_ZOOM = 13;
const MAX_FIT_ZOOM = 19.5;
const FIT_PADDING_PX = CONTROLS_WIDTH_PX + 12;
const WORLD_CAMERA: MapCamera = { center: { lat: 25, lon: 0 }, zoom: 0.5 };

function getFitZoom(worldFraction: number, screenPx: number): number {
  const availablePx = Math.max(screenPx - 2 * FIT_PADDING_PX, screenPx / 2);
  return Math.log2(availablePx / (worldFraction * getWorldSizePx(0)));
}

export function fitCamera(bounds: Bounds, size: ScreenSize): MapCamera {
  const top = toMercatorY(bounds.north);
  const bottom = toMercatorY(bounds.south);
  const zoom = Math.min(
    getFitZoom((bounds.east - bounds.west) / 360, size.widthPx),
    getFitZoom(bottom - top, size.heightPx),
  );
  const isSinglePoint = zoom === Infinity;
  return {
    center: { lat: fromMercatorY((top + bottom) / 2), lon: getBoundsCenter(bounds).lon },
    zoom: isSinglePoint ? WALKING_ZOOM : clampZoom(Math.min(zoom, MAX_FIT_ZOOM)),
  };
}

/** Keeps `currentZoom`, unless it is too far out to tell one field from another. */
export function getCloseUpCamera(center: Position, currentZoom: number): MapCamera {
  return { center, zoom: currentZoom < MIN_CLOSE_UP_ZOOM ? WALKING_ZOOM : currentZoom };
}

export function isInClearView(position: Position, viewport: Viewport): boolean {
  return isOnScreen(toScreenPoint(position, viewport), viewport, -CONTROLS_WIDTH_PX);
}

/** Thin shapes are there for reference, and the camera does not try to show them. */
function listMainRuns({ shapes }: MapScene) {
  return shapes
    .filter((shape) => shape.lineStyle !== 'thin')
    .flatMap((shape) => splitIntoRuns(shape.vertices));
}

function getShapesBounds(scene: MapScene): Bounds | null {
  return (
    getRunsBounds(listMainRuns(scene)) ??
    getRunsBounds(scene.shapes.flatMap((shape) => splitIntoRuns(shape.vertices)))
  );
}

function getWalkCamera(scene: MapScene, user: Position, size: ScreenSize): MapCamera {
  const userBounds = { west: user.lon, south: user.lat, east: user.lon, north: user.lat };
  const bounds = getRunsBounds([...listMainRuns(scene), { bounds: userBounds }]) ?? userBounds;
  const { center, zoom } = fitCamera(bounds, size);
  if (zoom < MIN_WALK_ZOOM) return { center: user, zoom: MIN_WALK_ZOOM };
  return { center, zoom: Math.min(zoom, WALKING_ZOOM) };
}

export function followsUser(focus: MapFocus): boolean {
  return focus === 'user' || focus === 'walk';
}

function getMarkersAndUserBounds({ markers, userLocation }: MapScene): Bounds | null {
  const positions = markers.map((marker) => marker.position);
  return getBounds(userLocation ? [userLocation, ...positions] : positions);
}

/** Falls back to whatever else the scene holds, and to the whole world when it is empty. */
export function getFocusCamera(
  scene: MapScene,
  { focus, size, chosenZoom }: { focus: MapFocus; size: ScreenSize; chosenZoom?: number },
): MapCamera {
  const user = scene.userLocation;
  if (user && focus === 'walk' && chosenZoom === undefined) return getWalkCamera(scene, user, size);
  if (user && followsUser(focus)) return { center: user, zoom: chosenZoom ?? WALKING_ZOOM };
  const bounds =
    focus === 'all'
      ? (getMarkersAndUserBounds(scene) ?? getShapesBounds(scene))
      : (getShapesBounds(scene) ?? getMarkersAndUserBounds(scene));
  return bounds ? fitCamera(bounds, size) : WORLD_CAMERA;
}

/** A long move jumps, because animating it would download every tile on the way. */
export function planCameraMove(viewport: Viewport, target: MapCamera): CameraMove {
  const isNear =
    Math.abs(target.zoom - viewport.zoom) <= MAX_EASED_ZOOM_CHANGE &&
    isOnScreen(toScreenPoint(target.center, viewport), viewport, DETAIL_MARGIN_PX);
  return { center: target.center, zoom: target.zoom, durationMs: isNear ? EASE_DURATION_MS : 0 };
}

export function isSameCamera(a: MapCamera, b: MapCamera): boolean {
  return a.zoom === b.zoom && isSamePosition(a.center, b.center);
}
