import { getDistanceM } from '../geo/distance';
import { getSignedAreaM2, sumEdges, sumRingEdges } from '../geo/edgeSums';
import type { Position } from '../geo/position';
import type { Totals, Vertex } from '../items/model';
import { measureGeometry } from '../items/summarize';
import type { EditDraft } from './editDraft';

export interface DragStep {
  /** One array, updated in place by each step. */
  vertices: readonly Vertex[];
  totals: Totals;
}

/** Within both limits a full measurement, crossings included, fits in a frame. */
const MAX_EXACT_VERTEX_COUNT = 100;
const MAX_EXACT_LENGTH_M = 50_000;

function createPathTotals(segment: Vertex[], index: number, startTotals: Totals) {
  const neighbors = [segment[index - 1], segment[index + 1]].filter((vertex) => !!vertex);
  const getAdjacentLengthM = (position: Position) =>
    neighbors.reduce((sumM, neighbor) => sumM + getDistanceM(neighbor, position), 0);

  return (start: Position, position: Position): Totals => ({
    ...startTotals,
    lengthM: startTotals.lengthM + getAdjacentLengthM(position) - getAdjacentLengthM(start),
  });
}

function createAreaTotals(ring: Vertex[], index: number, startTotals: Totals) {
  const getOpenTotals = createPathTotals(ring, index, startTotals);
  const ringAreaM2 = getSignedAreaM2(sumRingEdges(ring));

  return (start: Vertex, position: Position): Totals => {
    const previous = ring.at(index - 1) ?? start;
    const next = ring[(index + 1) % ring.length] ?? start;
    const sweptAreaM2 = getSignedAreaM2(sumRingEdges([previous, position, next, start]));
    const addedAreaM2 = Math.abs(ringAreaM2 + sweptAreaM2) - Math.abs(ringAreaM2);
    const isHole = start.part !== 0;
    const areaM2 = Math.max(0, (startTotals.areaM2 ?? 0) + (isHole ? -addedAreaM2 : addedAreaM2));
    if (isHole) return { ...startTotals, areaM2 };

    const addedLengthM =
      sumEdges([previous, position, next]).lengthM - sumEdges([previous, start, next]).lengthM;
    const perimeterM = (startTotals.perimeterM ?? 0) + addedLengthM;
    return { ...getOpenTotals(start, position), areaM2, perimeterM };
  };
}

/**
 * Starts a drag of `vertex`, and returns the function that takes each step in O(1). On a large
 * shape a step measures only the two moved edges, so it does not account for new crossings.
 */
export function createVertexDrag(draft: EditDraft, vertex: Vertex, startTotals: Totals) {
  const vertices = draft.vertices.slice();
  const vertexIndex = vertices.indexOf(vertex);
  const line = vertices.filter(({ part }) => part === vertex.part);
  const createTotals = draft.kind === 'area' ? createAreaTotals : createPathTotals;
  const getTotals = createTotals(line, line.indexOf(vertex), startTotals);

  return function moveTo({ lat, lon }: Position): DragStep {
    vertices[vertexIndex] = { ...vertex, lat, lon };
    const totals = getTotals(vertex, { lat, lon });
    const isSmall =
      vertices.length <= MAX_EXACT_VERTEX_COUNT && totals.lengthM <= MAX_EXACT_LENGTH_M;
    return { vertices, totals: isSmall ? measureGeometry(draft.kind, vertices).totals : totals };
  };
}
