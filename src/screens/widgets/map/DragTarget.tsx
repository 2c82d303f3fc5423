import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import type { Position } from '../../../core/geo/position';
import {
  getMetersPerPixel,
  getOffsetPosition,
  toScreenPoint,
  type Viewport,
} from '../../../core/map/viewport';
import { size } from '../../../ui/theme';
import type { DragHandle } from './mapPanelProps';

interface DragTargetProps {
  handle: DragHandle;
  viewport: Viewport;
  onTouch: () => void;
}

/**
 * An invisible touch target over the selected point, which the map itself draws. MapLibre Native's
 * own draggable annotation needs a long press first; this moves at once, on every platform.
 */
export function DragTarget({ handle, viewport, onTouch }: DragTargetProps) {
  const [startPosition, setStartPosition] = useState<Position | null>(null);
  const origin = startPosition ?? handle.position;
  const { x, y } = toScreenPoint(origin, viewport);

  function toPointer({ translationX, translationY }: PanGestureHandlerEventPayload) {
    const camera = { center: origin, zoom: viewport.zoom };
    return {
      position: getOffsetPosition(camera, { x: translationX, y: translationY }),
      metersPerPixel: getMetersPerPixel(camera),
    };
  }

  const gesture = Gesture.Pan()
    .withTestId('drag-handle')
    .runOnJS(true)
    .minDistance(2)
    .onBegin(() => {
      setStartPosition(handle.position);
      onTouch();
    })
    .onUpdate((event) => handle.onDrag(toPointer(event)))
    .onEnd((event) => handle.onDragEnd(toPointer(event)))
    .onFinalize(() => setStartPosition(null));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Selected point"
        accessibilityHint="Drag to move it"
        collapsable={false}
        style={[styles.target, { left: x, top: y }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    margin: -size.target / 2,
    cursor: 'pointer',
  },
});
