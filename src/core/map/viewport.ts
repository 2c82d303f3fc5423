import { EQUATORIAL_RADIUS_M, RADIANS_PER_DEGREE } from '../geo/ellipsoid';
import type { Bounds, Position } from '../geo/position';
import { unwrapLon, wrapLon } from '../geo/unwrap';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 22;
/** Detail is drawn this far past the screen's edges, so that a pan reveals finished content. */
export const DETAIL_MARGIN_PX = 256;
/** The strip along the right edge that the map's buttons cover. */
export const CONTROLS_WIDTH_PX = 60;

/** The width of the Web Mercator square at zoom 0, as MapLibre defines zoom. */
const WORLD_SIZE_PX = 512;
const MAX_MERCATOR_LAT = 85.051129;

/** North is always up and the map is never tilted, so these two fields define the view. */
export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface ScreenSize {
  widthPx: number;
  heightPx: number;
}

export type Viewport = MapCamera & ScreenSize;

/** Pixels right of and below the map's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** 0 at the top of the Web Mercator square and 1 at its bottom. */
export function toMercatorY(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function fromMercatorY(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

export function getWorldSizePx(zoom: number): number {
  return WORLD_SIZE_PX * 2 ** zoom;
}

export function clampZoom(zoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

export function getMetersPerPixel({ center, zoom }: MapCamera): number {
  const parallelM = 2 * Math.PI * EQUATORIAL_RADIUS_M * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return parallelM / getWorldSizePx(zoom);
}

/** Projects onto the copy of the world that is nearest to the viewport's centre. */
export function toScreenPoint(position: Position, viewport: Viewport): ScreenPoint {
  const { center, zoom, widthPx, heightPx } = viewport;
  const worldSizePx = getWorldSizePx(zoom);
  return {
    x: widthPx / 2 + ((unwrapLon(position.lon, center.lon) - center.lon) / 360) * worldSizePx,
    y: heightPx / 2 + (toMercatorY(position.lat) - toMercatorY(center.lat)) * worldSizePx,
  };
}

/** The position that is `offset` pixels from the camera's centre. */
export function getOffsetPosition({ center, zoom }: MapCamera, offset: ScreenPoint): Position {
  const worldSizePx = getWorldSizePx(zoom);
  return {
    lat: fromMercatorY(toMercatorY(center.lat) + offset.y / worldSizePx),
    lon: wrapLon(center.lon + (offset.x / worldSizePx) * 360),
  };
}

export function getScreenDistancePx(a: ScreenPoint, b: ScreenPoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function isOnScreen({ x, y }: ScreenPoint, size: ScreenSize, marginPx = 0): boolean {
  return (
    x >= -marginPx &&
    y >= -marginPx &&
    x <= size.widthPx + marginPx &&
    y <= size.heightPx + marginPx
  );
}

/** The longer side of `bounds` on screen. */
export function getBoundsSizePx({ west, south, east, north }: Bounds, zoom: number): number {
  const worldFraction = Math.max((east - west) / 360, toMercatorY(south) - toMercatorY(north));
  return worldFraction * getWorldSizePx(zoom);
}

/** The ground that the viewport shows, extended by `marginPx` on every side. */
export function getViewBounds(viewport: Viewport, marginPx = 0): Bounds {
  const { center, zoom, widthPx, heightPx } = viewport;
  const halfWidthDeg = ((widthPx / 2 + marginPx) / getWorldSizePx(zoom)) * 360;
  const halfHeightPx = heightPx / 2 + marginPx;
  return {
    west: center.lon - halfWidthDeg,
    south: getOffsetPosition(viewport, { x: 0, y: halfHeightPx }).lat,
    east: center.lon + halfWidthDeg,
    north: getOffsetPosition(viewport, { x: 0, y: -halfHeightPx }).lat,
  };
}

export function doBoundsIntersect(a: Bounds, b: Bounds): boolean {
  if (a.south > b.north || b.south > a.north) return false;
  const centerDistanceDeg = Math.abs(wrapLon((a.west + a.east - b.west - b.east) / 2));
  return centerDistanceDeg <= (a.east - a.west + b.east - b.west) / 2;
}

export function isWithinBounds({ lat, lon }: Position, bounds: Bounds): boolean {
  return doBoundsIntersect({ west: lon, south: lat, east: lon, north: lat }, bounds);
}

/** True once a moving camera is about to show content beyond what was drawn for `viewport`. */
export function hasLeftViewport(camera: MapCamera, viewport: Viewport): boolean {
  const center = { ...viewport, widthPx: 0, heightPx: 0 };
  return (
    Math.abs(camera.zoom - viewport.zoom) > 0.5 ||
    !isOnScreen(toScreenPoint(camera.center, center), center, DETAIL_MARGIN_PX / 2)
  );
}
