import { memo, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { Subject } from 'rxjs';
import type { Position } from '../../../core/geo/position';
import {
  getMetersPerPixel,
  getOffsetPosition,
  toScreenPoint,
  type ScreenPoint,
  type Viewport,
} from '../../../core/map/viewport';
import { size } from '../../../ui/theme';
import type { DragHandle } from './mapPanelProps';

interface DragEvent {
  phase: 'touch' | 'move' | 'drop' | 'release';
  translation: ScreenPoint;
}

/** Built once per target: a new gesture object would reconfigure the native handler at each step. */
function createDragGesture() {
  const events = new Subject<DragEvent>();
  const createEmitter = (phase: DragEvent['phase']) => (event: PanGestureHandlerEventPayload) =>
    events.next({ phase, translation: { x: event.translationX, y: event.translationY } });
  const gesture = Gesture.Pan()
    .withTestId('drag-handle')
    .runOnJS(true)
    .minDistance(2)
    .onBegin(createEmitter('touch'))
    .onUpdate(createEmitter('move'))
    .onEnd(createEmitter('drop'))
    .onFinalize(createEmitter('release'));
  return { gesture, events };
}

const TouchArea = memo(function TouchArea({
  gesture,
  x,
  y,
}: ScreenPoint & { gesture: PanGesture }) {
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
});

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
  const [{ gesture, events }] = useState(createDragGesture);
  const [startPosition, setStartPosition] = useState<Position | null>(null);
  const origin = startPosition ?? handle.position;

  const handleEvent = useEffectEvent(({ phase, translation }: DragEvent) => {
    const camera = { center: origin, zoom: viewport.zoom };
    const position = getOffsetPosition(camera, translation);
    const pointer = { position, metersPerPixel: getMetersPerPixel(camera) };
    switch (phase) {
      case 'touch':
        setStartPosition(handle.position);
        return onTouch();
      case 'move':
        return handle.onDrag(pointer);
      case 'drop':
        return handle.onDragEnd(pointer);
      case 'release':
        return setStartPosition(null);
    }
  });

  useEffect(() => {
    const subscription = events.subscribe((event) => handleEvent(event));
    return () => subscription.unsubscribe();
  }, [events]);

  return <TouchArea gesture={gesture} {...toScreenPoint(origin, viewport)} />;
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
