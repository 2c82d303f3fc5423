import type { Feature, FeatureCollection } from 'geojson';
import type { Position } from '../geo/position';
import { splitIntoParts } from '../items/parts';
import { findLongEdges, type ScreenEdge } from './edges';
import {
  collectFeatures,
  createFeature,
  toLineCoordinates,
  toLonLat,
  type FeatureRole,
} from './features';
import { listHandles } from './handles';
import { splitIntoLobes } from './lobes';
import { getRunsBounds, splitIntoRuns, type Run } from './runs';
import type { MapHit, MapShape } from './scene';
import {
  DETAIL_MARGIN_PX,
  doBoundsIntersect,
  getBoundsSizePx,
  getViewBounds,
  type Viewport,
} from './viewport';

const MIN_LABELED_EDGE_PX = 72;
/** A smaller shape would vanish, so it is drawn as a point. */
const MIN_OUTLINE_SIZE_PX = 4;

export interface ShapeSide extends ScreenEdge {
  shapeId: string;
}

export interface ShapeDrawing {
  features: FeatureCollection;
  handles: MapHit[];
  /** The sides that are long enough on screen for a length label. */
  sides: ShapeSide[];
}

/** Joins the runs of one part into stretches with a signal and the gaps between them. */
function tracePart(runs: readonly Run[], isArea: boolean, viewport: Viewport) {
  const detailBounds = getViewBounds(viewport, DETAIL_MARGIN_PX);
  let stretch: Position[] = [];
  const stretches = [stretch];
  const gaps: Position[][] = [];
  for (const run of runs) {
    const previous = stretch.at(-1);
    if (previous && run.first.followsGap) {
      gaps.push([previous, run.first]);
      stretch = [];
      stretches.push(stretch);
    }
    const isNearScreen = doBoundsIntersect(run.bounds, detailBounds);
    stretch.push(...(isNearScreen ? run.getLine(viewport.zoom) : run.getCoarseLine()));
  }

  const ring = isArea ? stretches.flat() : [];
  const [start] = ring;
  if (!start || ring.length < 3) return { stretches, gaps, ring: null };
  stretch.push(start);
  return { stretches, gaps, ring: [...ring, start] };
}

function listPolygons([outline, ...holeRings]: (Position[] | null)[]): Position[][][] {
  if (!outline) return [];
  const holes = holeRings.filter((ring) => ring !== null);
  return splitIntoLobes(outline, holes);
}

function drawOutline(shape: MapShape, runs: readonly Run[], viewport: Viewport): Feature[] {
  const { kind, color, lineStyle = 'solid' } = shape;
  const origin = runs[0]?.first;
  const bounds = getRunsBounds(runs);
  if (!origin || !bounds) return [];
  const isTiny = getBoundsSizePx(bounds, viewport.zoom) < MIN_OUTLINE_SIZE_PX;
  if (kind === 'point' || (isTiny && lineStyle === 'solid' && !shape.showsVertices)) {
    return [createFeature('point', { type: 'Point', coordinates: toLonLat(origin) }, color)];
  }

  const parts = splitIntoParts(runs).map((part) => tracePart(part, kind === 'area', viewport));
  const crossesAntimeridian = bounds.west <= -180 || bounds.east >= 180;
  const toCoordinates = (line: Position[]) =>
    crossesAntimeridian ? toLineCoordinates(line, origin.lon) : line.map(toLonLat);
  const drawLines = (
    role: FeatureRole,
    type: 'Polygon' | 'MultiLineString',
    lines: Position[][],
  ) => {
    const coordinates = lines.filter((line) => line.length >= 2).map(toCoordinates);
    return coordinates.length > 0 ? [createFeature(role, { type, coordinates }, color)] : [];
  };
  const polygons = lineStyle === 'thin' ? [] : listPolygons(parts.map((part) => part.ring));
  const stretches = parts.flatMap((part) => part.stretches);
  const gaps = parts.flatMap((part) => part.gaps);

  return [
    ...polygons.flatMap((rings) => drawLines('fill', 'Polygon', rings)),
    ...drawLines(lineStyle, 'MultiLineString', stretches),
    ...drawLines('dashed', 'MultiLineString', gaps),
  ];
}

function drawHandles(handles: readonly MapHit[], color: string): Feature[] {
  return (['vertex', 'midpoint'] as const).flatMap((role) => {
    const coordinates = handles
      .filter((handle) => handle.type === role)
      .map((handle) => toLonLat(handle.position));
    if (coordinates.length === 0) return [];
    return [createFeature(role, { type: 'MultiPoint', coordinates }, color)];
  });
}

/** The result holds only the detail that `viewport` shows, so its size does not follow the input's. */
export function drawShapes(shapes: readonly MapShape[], viewport: Viewport): ShapeDrawing {
  const drawings = shapes.map((shape) => {
    const runs = splitIntoRuns(shape.vertices);
    const handles = listHandles(shape, runs, viewport);
    const edgeOptions = { isRing: shape.kind === 'area', minLengthPx: MIN_LABELED_EDGE_PX };
    const edges = shape.showsSideLengths ? findLongEdges(runs, viewport, edgeOptions) : [];
    return {
      features: [...drawOutline(shape, runs, viewport), ...drawHandles(handles, shape.color)],
      handles,
      sides: edges.map((edge) => ({ ...edge, shapeId: shape.id })),
    };
  });
  return {
    features: collectFeatures(drawings.flatMap((drawing) => drawing.features)),
    handles: drawings.flatMap((drawing) => drawing.handles),
    sides: drawings.flatMap((drawing) => drawing.sides),
  };
}
