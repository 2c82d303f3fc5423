import { getBounds, getBoundsCenter } from '../geo/bounds';
import { createLocalPlane } from '../geo/localPlane';
import type { Bounds } from '../geo/position';
import { simplifyPositions } from '../geo/simplify';
import type { ShapeVertex } from './scene';
import { getMetersPerPixel } from './viewport';

const MAX_RUN_LENGTH = 128;
const LINE_TOLERANCE_PX = 0.75;
const COARSE_VERTEX_COUNT = 4;

/**
 * Consecutive vertices of one part with no gap between them. Work is cached per run, so an append
 * or a drag recomputes one run however long the shape is.
 */
export interface Run {
  /** The index of `first` in the shape's vertices. */
  startIndex: number;
  part: number;
  first: ShapeVertex;
  last: ShapeVertex;
  vertices: readonly ShapeVertex[];
  bounds: Bounds;
  longestEdgeM: number;
  /** The vertices that make a visible difference to the line at `zoom`. */
  getLine(zoom: number): readonly ShapeVertex[];
  /** A few vertices that stand for the run while it is off screen. */
  getCoarseLine(): readonly ShapeVertex[];
  /** Indexes into `vertices` that are at least `spacingM` apart along the line. */
  getSpacedOffsets(spacingM: number): readonly number[];
}

type RunGeometry = Omit<Run, 'startIndex'>;

const geometryByFirstVertex = new WeakMap<ShapeVertex, RunGeometry>();

/** `distancesM` holds the approximate distance along the line from `first` to each vertex. */
function measureEdges(first: ShapeVertex, vertices: readonly ShapeVertex[]) {
  const { toPlane } = createLocalPlane(first);
  let previous = { x: 0, y: 0 };
  let totalM = 0;
  let longestEdgeM = 0;
  const distancesM = vertices.map((vertex) => {
    const point = toPlane(vertex);
    const edgeM = Math.sqrt((point.x - previous.x) ** 2 + (point.y - previous.y) ** 2);
    previous = point;
    longestEdgeM = Math.max(longestEdgeM, edgeM);
    totalM += edgeM;
    return totalM;
  });
  return { distancesM, longestEdgeM };
}

function selectSpacedOffsets(distancesM: readonly number[], spacingM: number): number[] {
  const offsets: number[] = [];
  let nextDistanceM = 0;
  distancesM.forEach((distanceM, offset) => {
    if (distanceM < nextDistanceM) return;
    offsets.push(offset);
    nextDistanceM = distanceM + spacingM;
  });
  return offsets;
}

function createGeometry(first: ShapeVertex, vertices: readonly ShapeVertex[]): RunGeometry {
  const last = vertices.at(-1) ?? first;
  const { distancesM, longestEdgeM } = measureEdges(first, vertices);
  let line = { zoomLevel: NaN, vertices };
  let coarseLine: ShapeVertex[] | undefined;
  let spaced = { spacingM: NaN, offsets: [0] };
  return {
    part: first.part,
    first,
    last,
    vertices,
    bounds: getBounds(vertices) as Bounds,
    longestEdgeM,

    getLine(zoom) {
      const zoomLevel = Math.ceil(zoom);
      if (line.zoomLevel !== zoomLevel) {
        const metersPerPixel = getMetersPerPixel({ center: first, zoom: zoomLevel });
        const limits = { maxCount: Infinity, toleranceM: LINE_TOLERANCE_PX * metersPerPixel };
        line = { zoomLevel, vertices: simplifyPositions(vertices, limits) };
      }
      return line.vertices;
    },

    getCoarseLine() {
      const stride = Math.max(1, Math.floor(vertices.length / COARSE_VERTEX_COUNT));
      coarseLine ??= vertices.filter((vertex, index) => index % stride === 0 || vertex === last);
      return coarseLine;
    },

    getSpacedOffsets(spacingM) {
      if (spaced.spacingM !== spacingM) {
        spaced = { spacingM, offsets: selectSpacedOffsets(distancesM, spacingM) };
      }
      return spaced.offsets;
    },
  };
}

function canExtendRun(part: number, runLength: number, next: ShapeVertex | undefined): boolean {
  return runLength < MAX_RUN_LENGTH && next?.part === part && !next.followsGap;
}

function isCurrent(run: RunGeometry, vertices: readonly ShapeVertex[], startIndex: number) {
  const runVertices = run.vertices;
  for (let offset = runVertices.length - 1; offset > 0; offset--) {
    if (runVertices[offset] !== vertices[startIndex + offset]) return false;
  }
  return !canExtendRun(run.part, runVertices.length, vertices[startIndex + runVertices.length]);
}

function getGeometry(first: ShapeVertex, vertices: readonly ShapeVertex[], startIndex: number) {
  const cachedGeometry = geometryByFirstVertex.get(first);
  if (cachedGeometry && isCurrent(cachedGeometry, vertices, startIndex)) return cachedGeometry;

  let runLength = 1;
  while (canExtendRun(first.part, runLength, vertices[startIndex + runLength])) runLength++;
  const geometry = createGeometry(first, vertices.slice(startIndex, startIndex + runLength));
  geometryByFirstVertex.set(first, geometry);
  return geometry;
}

export function splitIntoRuns(vertices: readonly ShapeVertex[]): Run[] {
  const runs: Run[] = [];
  let startIndex = 0;
  for (let first = vertices[0]; first; first = vertices[startIndex]) {
    const geometry = getGeometry(first, vertices, startIndex);
    runs.push({ ...geometry, startIndex });
    startIndex += geometry.vertices.length;
  }
  return runs;
}

export function getRunsBounds(runs: readonly Pick<Run, 'bounds'>[]): Bounds | null {
  // The centre keeps each step under 180 degrees, so that longitudes unwrap in the right direction.
  const diagonals = runs.flatMap(({ bounds }) => [
    { lat: bounds.south, lon: bounds.west },
    getBoundsCenter(bounds),
    { lat: bounds.north, lon: bounds.east },
  ]);
  return getBounds(diagonals);
}
