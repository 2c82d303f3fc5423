import { getBoundsCenter } from './bounds';
import { createLocalPlane } from './localPlane';
import type { Bounds, Position } from './position';

/** Keeps the scale finite for a single point or a straight north-south or east-west line. */
const MIN_EXTENT_M = 1;

/** SVG user units, with `y` growing downward. */
export interface DrawingPoint {
  x: number;
  y: number;
}

export interface Drawing {
  toPoint: (position: Position) => DrawingPoint;
  toPathData: (parts: readonly (readonly Position[])[], isClosed: boolean) => string;
  metersPerUnit: number;
}

/** A north-up drawing, to scale, that centres `bounds` in a frame. */
export function fitDrawing(
  bounds: Bounds,
  { width, height, padding }: { width: number; height: number; padding: number },
): Drawing {
  const { toPlane } = createLocalPlane(getBoundsCenter(bounds));
  const corner = toPlane({ lat: bounds.north, lon: bounds.east });
  const metersPerUnit = Math.max(
    Math.max(2 * Math.abs(corner.x), MIN_EXTENT_M) / (width - 2 * padding),
    Math.max(2 * corner.y, MIN_EXTENT_M) / (height - 2 * padding),
  );

  function toPoint(position: Position): DrawingPoint {
    const { x, y } = toPlane(position);
    return { x: width / 2 + x / metersPerUnit, y: height / 2 - y / metersPerUnit };
  }

  function toPathData(parts: readonly (readonly Position[])[], isClosed: boolean): string {
    return parts
      .map((part) => part.map(toPoint).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`))
      .map((points) => `M${points.join('L')}${isClosed ? 'Z' : ''}`)
      .join('');
  }

  return { toPoint, toPathData, metersPerUnit };
}
