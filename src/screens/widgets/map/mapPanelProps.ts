import type { ReactNode, Ref } from 'react';
import type { Bounds, Position } from '../../../core/geo/position';
import type { MapFocus } from '../../../core/map/camera';
import type {
  MapMarker,
  MapPointer,
  MapPress,
  MapShape,
  UserLocation,
} from '../../../core/map/scene';
import type { Viewport } from '../../../core/map/viewport';

export interface DragHandle {
  position: Position;
  onDrag: (pointer: MapPointer) => void;
  onDragEnd: (pointer: MapPointer) => void;
}

export interface MapPanelHandle {
  fitBounds(bounds: Bounds): void;
  centerOn(position: Position): void;
  /** Pans to `position` only if it is off screen or close to the edge. */
  revealPosition(position: Position): void;
  /** Resolves a press under the crosshair. Like any press, it stops the camera's tracking. */
  getCenterPress(): MapPress | null;
}

export interface MapPanelProps {
  ref?: Ref<MapPanelHandle>;
  /** The map redraws when this array's identity changes. Later shapes draw above earlier ones. */
  shapes: readonly MapShape[];
  markers?: readonly MapMarker[];
  userLocation?: UserLocation | null;
  /** Defaults to `shapes`. */
  focus?: MapFocus;
  dragHandle?: DragHandle | null;
  hasCrosshair?: boolean;
  onPress?: (press: MapPress) => void;
  onMarkerPress?: (marker: MapMarker) => void;
  /** Called when the shapes first show. */
  onReady?: () => void;
  onViewportChange?: (viewport: Viewport) => void;
  /** Drawn over the map's top left corner, such as an accuracy pill. */
  children?: ReactNode;
}
