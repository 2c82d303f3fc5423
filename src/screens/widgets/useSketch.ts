import { useState } from 'react';
import { isSamePosition, type Position } from '../../core/geo/position';
import type { MapPointer } from '../../core/map/scene';
import { useServices } from '../servicesContext';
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

  return {
    positions,
    addPoint: (pointer: MapPointer) => void snapPointer(pointer).then(appendPosition, showError),
    removeLastPoint: () => setPositions((previous) => previous.slice(0, -1)),
    clearPoints: () => setPositions(NO_POSITIONS),
  };
}
