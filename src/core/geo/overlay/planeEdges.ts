import type { Steps } from '../../steps';
import { getDistanceM, interpolatePosition } from '../distance';
import { createEqualAreaProjection } from '../equalAreaPlane';
import type { PlanePoint } from '../localPlane';
import type { Position } from '../position';
import { forEachEdge, removeRepeats } from '../ring';
import type { ListNode } from './skipList';

export type Ring = readonly Position[];

export interface Corner extends PlanePoint {
  position: Position;
  incoming: Edge | null;
  outgoing: Edge | null;
}

/** A ring's edge in the equal-area plane, with `bottom.y < top.y`. */
export interface Edge {
  bottom: Corner;
  top: Corner;
  /** The change in x per unit of y. */
  slope: number;
  /** The changes in the two winding numbers on passing the edge from left to right. */
  outlineStep: number;
  holeStep: number;
  /** While the sweep line meets the edge: its list node, and the winding numbers on its right. */
  node: ListNode<Edge> | null;
  outlineWinding: number;
  holeWinding: number;
  /** The y up to which the edge has been added to the coverage. */
  measuredY: number;
}

/** A geodesic of this length is straight in the plane, to about 1e-7 of the ring's area. */
const STRAIGHT_EDGE_M = 2000;
const MAX_ADDED_CORNER_COUNT = 2000;
/** Tilts horizontal edges, which removes them as a special case and changes no displayed digit. */
const TILT_M = 1e-6;

export function getEdgeX(edge: Edge, y: number): number {
  return y === edge.top.y ? edge.top.x : edge.bottom.x + edge.slope * (y - edge.bottom.y);
}

/**
 * All holes share one winding number. Each adds its own large pseudo-random integer to it, so that
 * overlapping holes of opposite orientation do not cancel: it is 0 only outside every hole.
 */
function getHoleWeight(ringIndex: number): number {
  return Math.round((2 + Math.sin(ringIndex * ringIndex)) * 2 ** 32);
}

function getTaxicabLengthM(start: PlanePoint, end: PlanePoint): number {
  return Math.abs(end.x - start.x) + Math.abs(end.y - start.y);
}

function linkCorners(corners: Corner[], outlineWeight: number, holeWeight: number): void {
  corners.forEach((corner, index) => {
    const previous = corners[index - 1];
    const closing = index === corners.length - 1 ? corners[0] : undefined;
    while (corner.y === previous?.y || corner.y === closing?.y) corner.y += TILT_M;
  });
  forEachEdge(corners, (start, end) => {
    const isUpward = start.y < end.y;
    const bottom = isUpward ? start : end;
    const edge: Edge = {
      bottom,
      top: isUpward ? end : start,
      slope: (end.x - start.x) / (end.y - start.y),
      outlineStep: isUpward ? 0 - outlineWeight : outlineWeight,
      holeStep: isUpward ? 0 - holeWeight : holeWeight,
      node: null,
      outlineWinding: 0,
      holeWinding: 0,
      measuredY: bottom.y,
    };
    start.outgoing = edge;
    end.incoming = edge;
  });
}

/** Projects an outline (`rings[0]`) and its holes, and joins each ring's corners with edges. */
export function* createCorners(rings: readonly Ring[]): Steps<Corner[]> {
  const project = createEqualAreaProjection(rings[0] ?? []);

  function createCorner(position: Position): Corner {
    const { x, y } = project(position);
    return { x, y, position, incoming: null, outgoing: null };
  }

  function subdivideEdges(corners: Corner[], maxEdgeM: number): Corner[] {
    const subdivided: Corner[] = [];
    forEachEdge(corners, (start, end) => {
      if (getTaxicabLengthM(start, end) > maxEdgeM) {
        const pieceCount = Math.ceil(getDistanceM(start.position, end.position) / maxEdgeM);
        for (let piece = 1; piece < pieceCount; piece++) {
          const position = interpolatePosition(start.position, end.position, piece / pieceCount);
          subdivided.push(createCorner(position));
        }
      }
      subdivided.push(end);
    });
    return subdivided;
  }

  const projectedRings = rings.map((ring) => removeRepeats(ring).map(createCorner));
  yield;
  let curvedLengthM = 0;
  for (const corners of projectedRings) {
    forEachEdge(corners, (start, end) => {
      const lengthM = getTaxicabLengthM(start, end);
      if (lengthM > STRAIGHT_EDGE_M) curvedLengthM += lengthM;
    });
  }
  const maxEdgeM = Math.max(STRAIGHT_EDGE_M, curvedLengthM / MAX_ADDED_CORNER_COUNT);

  return projectedRings.flatMap((projectedRing, ringIndex) => {
    if (projectedRing.length < 3) return [];
    const corners = curvedLengthM > 0 ? subdivideEdges(projectedRing, maxEdgeM) : projectedRing;
    if (ringIndex === 0) linkCorners(corners, 1, 0);
    else linkCorners(corners, 0, getHoleWeight(ringIndex));
    return corners;
  });
}
