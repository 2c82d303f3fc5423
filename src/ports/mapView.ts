import type { ComponentType, ReactElement } from 'react';
import type { Position } from '../core/geo/position';
import type { CameraMove } from '../core/map/camera';
import type { ComposedStyle, OverlayData } from '../core/map/mapStyle';
import type { MapCamera, ScreenPoint } from '../core/map/viewport';

/** A view that is pinned to the ground. Its text uses the platform's fonts, so it works offline. */
export interface MapAnnotation {
  id: string;
  position: Position;
  /** From `position` to the centre of `element`. */
  offset: ScreenPoint;
  element: ReactElement;
  /** Makes the annotation a button. */
  action?: { label: string; onPress: () => void };
}

export interface MapViewProps {
  composedStyle: ComposedStyle;
  overlayData: OverlayData;
  annotations: readonly MapAnnotation[];
  initialCamera: MapCamera;
  /** Each new value moves the camera once. Null leaves it where it is. */
  cameraMove: CameraMove | null;
  /** Failed tiles are requested again each time this changes. */
  retryCount: number;
  onGestureStart: () => void;
  onCameraMove: (camera: MapCamera) => void;
  onCameraIdle: (camera: MapCamera) => void;
  onPress: (position: Position) => void;
  /** Called when the shapes first show. It never waits for tiles. */
  onReady: () => void;
  /** `settle` means that every requested tile has loaded or failed. */
  onTileEvent: (event: 'request' | 'settle' | 'error') => void;
}

/** A renderer that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
