import { useState } from 'react';
import { isSamePosition, type Position } from '../../core/geo/position';
import type { MapPointer } from '../../core/map/scene';
import { useServices } from '../servicesContext';
import type { DragHandle } from './map/mapPanelProps';
import { showError } from './showError';

const NO_POSITIONS: readonly Position[] = [];

/** A line or ring that the user is drawing on the map, one press at a time. */
export function useSketch(snapPointer: (pointer: MapPointer) => Promise<Position>) {
  const { device } = useServices();
  const [positions, setPositions] = useState(NO_POSITIONS);

  function appendPosition(position: Position) {
    device.vibrate('tap');
    setPositions((previous) =>
      previous.some((other) => isSamePosition(other, position))
        ? previous
        : [...previous, position],
    );
  }

  function replacePosition(index: number, position: Position) {
    setPositions((previous) =>
      previous.map((other, otherIndex) => (otherIndex === index ? position : other)),
    );
  }

  function createDragHandle(index: number): DragHandle | null {
    const position = positions[index];
    if (!position) return null;
    return {
      position,
      onDrag: (pointer) => replacePosition(index, pointer.position),
      onDragEnd: (pointer) =>
        void snapPointer(pointer).then((snapped) => replacePosition(index, snapped), showError),
    };
  }

  return {
    positions,
    addPoint: (pointer: MapPointer) => void snapPointer(pointer).then(appendPosition, showError),
    createDragHandle,
    removeLastPoint: () => setPositions((previous) => previous.slice(0, -1)),
    clearPoints: () => setPositions(NO_POSITIONS),
  };
}
