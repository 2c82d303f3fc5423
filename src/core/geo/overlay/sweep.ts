import TinyQueue from 'tinyqueue';
import type { Steps } from '../../steps';
import { addCoverage, createCoverage, type Coverage } from './coverage';
import { getEdgeX, type Corner, type Edge } from './planeEdges';
import { createSkipList, type ListNode } from './skipList';

/** Two adjacent edges that exchange their order at `y`. */
export interface Swap {
  y: number;
  left: Edge;
  right: Edge;
}

const EVENTS_PER_STEP = 2000;

function getLeftNeighbor(edge: Edge | undefined): Edge | undefined {
  return edge?.node?.previous[0]?.value;
}

function getRightNeighbor(edge: Edge | undefined): Edge | undefined {
  return edge?.node?.next[0]?.value;
}

function attachEdge(edge: Edge, node: ListNode<Edge>): void {
  const left = node.previous[0]?.value;
  node.value = edge;
  edge.node = node;
  edge.outlineWinding = (left?.outlineWinding ?? 0) + edge.outlineStep;
  edge.holeWinding = (left?.holeWinding ?? 0) + edge.holeStep;
}

/**
 * A Bentley-Ottmann sweep in ascending y, in O((n + k) log n) for n corners and k crossings.
 * `coverage` is null if there are more than `maxSwapCount` crossings. Sorts `corners` in place.
 *
 * Two edges swap only if they are out of order where the first of them ends, so each pair swaps at
 * most once. Rounding can therefore misplace a sliver of negligible area, but cannot cause a loop.
 */
export function* sweepCorners(
  corners: Corner[],
  maxSwapCount: number,
): Steps<{ coverage: Coverage | null; swaps: Swap[] }> {
  const coverage = createCoverage();
  const activeEdges = createSkipList<Edge>();
  const pendingSwaps = new TinyQueue<Swap>([], (a, b) => a.y - b.y);
  const swaps: Swap[] = [];

  /** By Green's theorem, an edge adds the integral of x dy to the region on its left. */
  function measureEdge(edge: Edge, y: number): void {
    const { outlineWinding, holeWinding, measuredY } = edge;
    const areaM2 = getEdgeX(edge, (measuredY + y) / 2) * (y - measuredY);
    addCoverage(coverage, outlineWinding - edge.outlineStep, holeWinding - edge.holeStep, areaM2);
    addCoverage(coverage, outlineWinding, holeWinding, -areaM2);
    edge.measuredY = y;
  }

  function scheduleSwap(left: Edge | undefined, right: Edge | undefined, y: number): void {
    if (!left || !right) return;
    const endY = left.top.y < right.top.y ? left.top.y : right.top.y;
    const endOverlap = getEdgeX(left, endY) - getEdgeX(right, endY);
    if (endOverlap <= 0) return;
    const gap = Math.max(0, getEdgeX(right, y) - getEdgeX(left, y));
    const crossingY = y + ((endY - y) * gap) / (gap + endOverlap);
    pendingSwaps.push({ y: Math.min(crossingY, endY), left, right });
  }

  function applySwap(swap: Swap): void {
    const { y, left, right } = swap;
    const leftNode = left.node;
    const rightNode = right.node;
    // The edges may have ended, swapped or been separated since the swap was scheduled.
    if (!leftNode || !rightNode || leftNode.next[0] !== rightNode) return;
    measureEdge(left, y);
    measureEdge(right, y);
    attachEdge(right, leftNode);
    attachEdge(left, rightNode);
    swaps.push(swap);
    scheduleSwap(getLeftNeighbor(right), right, y);
    scheduleSwap(left, getRightNeighbor(left), y);
  }

  function insertEdgePair(left: Edge, right: Edge, { x, y }: Corner): void {
    const predecessor = activeEdges.findLastNode((edge) => {
      const edgeX = getEdgeX(edge, y);
      return edgeX === x ? edge.slope < left.slope : edgeX < x;
    });
    const leftNode = activeEdges.insertAfter(predecessor, left);
    attachEdge(left, leftNode);
    attachEdge(right, activeEdges.insertAfter(leftNode, right));
    scheduleSwap(predecessor.value, left, y);
    scheduleSwap(right, getRightNeighbor(right), y);
  }

  function replaceEdge(ending: Edge, starting: Edge, y: number): void {
    measureEdge(ending, y);
    if (ending.node) attachEdge(starting, ending.node);
    ending.node = null;
    scheduleSwap(getLeftNeighbor(starting), starting, y);
    scheduleSwap(starting, getRightNeighbor(starting), y);
  }

  /** Searches in both directions at once, so the cost is the number of edges between the two. */
  function isLeftOf(edge: Edge, other: Edge): boolean {
    let onLeft = getLeftNeighbor(edge);
    let onRight = getRightNeighbor(edge);
    while (onRight && onRight !== other && onLeft !== other) {
      onLeft = getLeftNeighbor(onLeft);
      onRight = getRightNeighbor(onRight);
    }
    return onRight === other;
  }

  function removeEdgePair(left: Edge, right: Edge, y: number): void {
    // Any edge between the pair passes through their common corner.
    let between = getRightNeighbor(left);
    while (between && between !== right) {
      applySwap({ y, left, right: between });
      between = getRightNeighbor(left);
    }
    scheduleSwap(getLeftNeighbor(left), getRightNeighbor(right), y);
    for (const edge of [left, right]) {
      measureEdge(edge, y);
      if (edge.node) activeEdges.removeNode(edge.node);
      edge.node = null;
    }
  }

  function visitCorner(corner: Corner): void {
    const { incoming, outgoing, y } = corner;
    if (!incoming || !outgoing) return;
    if (incoming.top === corner && outgoing.top === corner) {
      if (isLeftOf(incoming, outgoing)) removeEdgePair(incoming, outgoing, y);
      else removeEdgePair(outgoing, incoming, y);
    } else if (incoming.top === corner) replaceEdge(incoming, outgoing, y);
    else if (outgoing.top === corner) replaceEdge(outgoing, incoming, y);
    else if (incoming.slope < outgoing.slope) insertEdgePair(incoming, outgoing, corner);
    else insertEdgePair(outgoing, incoming, corner);
  }

  let eventCount = 0;
  for (const corner of corners.sort((a, b) => a.y - b.y)) {
    for (let swap = pendingSwaps.peek(); swap && swap.y <= corner.y; swap = pendingSwaps.peek()) {
      pendingSwaps.pop();
      applySwap(swap);
      if (swaps.length > maxSwapCount) break;
      if (++eventCount % EVENTS_PER_STEP === 0) yield;
    }
    if (swaps.length > maxSwapCount) return { coverage: null, swaps };
    visitCorner(corner);
    if (++eventCount % EVENTS_PER_STEP === 0) yield;
  }
  return { coverage, swaps };
}
