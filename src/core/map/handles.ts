import type { Position } from '../geo/position';
import { findLongEdges } from './edges';
import type { Run } from './runs';
import type { MapHit, MapPress, MapShape } from './scene';
import {
  areBoundsOnScreen,
  DETAIL_MARGIN_PX,
  getMetersPerPixel,
  getScreenDistancePx,
  isOnScreen,
  toScreenPoint,
  type Viewport,
} from './viewport';

/** Between dots, along the line and in a straight line; the two differ where a track winds. */
const DOT_SPACING_PX = 24;
const MIN_DOT_DISTANCE_PX = 16;
const MIN_MIDPOINT_EDGE_PX = 64;
const FINGER_RADIUS_PX = 24;

/** Dots that would overlap along the line are left out until the user zooms in. */
function listVertexHandles(shapeId: string, runs: readonly Run[], viewport: Viewport): MapHit[] {
  const handles: MapHit[] = [];
  let previousPoint = { x: Infinity, y: Infinity };

  function addHandle(run: Run, offset: number, minDistancePx: number): void {
    const position = run.vertices[offset] ?? run.last;
    const point = toScreenPoint(position, viewport);
    if (getScreenDistancePx(point, previousPoint) <= minDistancePx) return;
    if (!isOnScreen(point, viewport, DETAIL_MARGIN_PX)) return;
    previousPoint = point;
    handles.push({ type: 'vertex', shapeId, vertexIndex: run.startIndex + offset, position });
  }

  for (const run of runs) {
    if (!areBoundsOnScreen(run.bounds, viewport, DETAIL_MARGIN_PX)) continue;
    const metersPerPixel = getMetersPerPixel({ center: run.first, zoom: viewport.zoom });
    for (const offset of run.getSpacedOffsets(DOT_SPACING_PX * metersPerPixel)) {
      addHandle(run, offset, MIN_DOT_DISTANCE_PX);
    }
  }
  // The newest point of a recording always shows.
  const lastRun = runs.at(-1);
  if (lastRun) addHandle(lastRun, lastRun.vertices.length - 1, 0);
  return handles;
}

function listMidpointHandles(shape: MapShape, runs: readonly Run[], viewport: Viewport): MapHit[] {
  const options = { isRing: shape.kind === 'area', minLengthPx: MIN_MIDPOINT_EDGE_PX };
  return findLongEdges(runs, viewport, options).map((edge) => ({
    type: 'midpoint',
    shapeId: shape.id,
    vertexIndex: edge.startIndex,
    position: edge.midpoint,
  }));
}

/** The same list is drawn and hit-tested, so a press can only hit what the user sees. */
export function listHandles(shape: MapShape, runs: readonly Run[], viewport: Viewport): MapHit[] {
  return [
    ...(shape.showsVertices ? listVertexHandles(shape.id, runs, viewport) : []),
    ...(shape.showsMidpoints ? listMidpointHandles(shape, runs, viewport) : []),
  ];
}

export function resolvePress(
  position: Position,
  handles: readonly MapHit[],
  viewport: Viewport,
): MapPress {
  const pressPoint = toScreenPoint(position, viewport);
  let hit: MapHit | null = null;
  let hitDistancePx = FINGER_RADIUS_PX;
  for (const handle of handles) {
    const distancePx = getScreenDistancePx(toScreenPoint(handle.position, viewport), pressPoint);
    // On a tie the later handle wins, because it is drawn on top.
    if (distancePx > hitDistancePx) continue;
    hit = handle;
    hitDistancePx = distancePx;
  }
  const metersPerPixel = getMetersPerPixel({ center: position, zoom: viewport.zoom });
  return { position, metersPerPixel, hit };
}
