import type { Position } from '../geo/position';
import { findLongEdges } from './edges';
import type { Run } from './runs';
import type { MapHit, MapPress, MapShape } from './scene';
import {
  DETAIL_MARGIN_PX,
  doBoundsIntersect,
  getMetersPerPixel,
  getScreenDistancePx,
  getViewBounds,
  isWithinBounds,
  toScreenPoint,
  type Viewport,
} from './viewport';

/** Between dots, along the line and in a straight line; the two differ where a track winds. */
const DOT_SPACING_PX = 24;
const MIN_DOT_DISTANCE_PX = 16;
/** More dots than this would hide the line, so none is drawn. */
const MAX_DOT_COUNT = 600;
const MIN_MIDPOINT_EDGE_PX = 64;
const FINGER_RADIUS_PX = 24;

/** The vertices near the screen that are DOT_SPACING_PX apart along the line. */
function listSpacedVertices(runs: readonly Run[], viewport: Viewport) {
  const dotBounds = getViewBounds(viewport, DETAIL_MARGIN_PX / 2);
  const spacedVertices: { vertexIndex: number; position: Position }[] = [];
  for (const run of runs.filter(({ bounds }) => doBoundsIntersect(bounds, dotBounds))) {
    const metersPerPixel = getMetersPerPixel({ center: run.first, zoom: viewport.zoom });
    for (const offset of run.getSpacedOffsets(DOT_SPACING_PX * metersPerPixel)) {
      const position = run.vertices[offset];
      if (!position || !isWithinBounds(position, dotBounds)) continue;
      spacedVertices.push({ vertexIndex: run.startIndex + offset, position });
    }
    if (spacedVertices.length > MAX_DOT_COUNT) return [];
  }
  return spacedVertices;
}

/** Dots that would overlap are left out until the user zooms in. The last vertex always has one. */
function listVertexHandles(shapeId: string, runs: readonly Run[], viewport: Viewport): MapHit[] {
  const lastRun = runs.at(-1);
  if (!lastRun) return [];
  const lastIndex = lastRun.startIndex + lastRun.vertices.length - 1;
  const handles: MapHit[] = [];
  let previousPoint = { x: Infinity, y: Infinity };
  for (const { vertexIndex, position } of listSpacedVertices(runs, viewport)) {
    const point = toScreenPoint(position, viewport);
    if (vertexIndex === lastIndex) break;
    if (getScreenDistancePx(point, previousPoint) < MIN_DOT_DISTANCE_PX) continue;
    previousPoint = point;
    handles.push({ type: 'vertex', shapeId, vertexIndex, position });
  }
  handles.push({ type: 'vertex', shapeId, vertexIndex: lastIndex, position: lastRun.last });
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
