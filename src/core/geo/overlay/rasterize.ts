import type { Steps } from '../../steps';
import { addCoverage, createCoverage, type Coverage } from './coverage';
import { getEdgeX, type Corner } from './planeEdges';

const MIN_ROW_COUNT = 32;

function getExtent(corners: readonly Corner[]) {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  let totalEdgeHeight = 0;
  for (const { x, y, outgoing } of corners) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
    if (outgoing) totalEdgeHeight += outgoing.top.y - outgoing.bottom.y;
  }
  return { minX, minY, width: maxX - minX, height: maxY - minY, totalEdgeHeight };
}

/**
 * Estimates the coverage from winding numbers on a grid of about `sampleCount` points. The cost
 * does not depend on the number of crossings, which can be quadratic in the number of corners.
 */
export function* rasterizeCorners(
  corners: readonly Corner[],
  sampleCount: number,
): Steps<Coverage> {
  const { minX, minY, width, height, totalEdgeHeight } = getExtent(corners);
  const columnCount = Math.ceil(Math.sqrt(sampleCount));
  const edgesPerRow = totalEdgeHeight / height;
  const rowCount = Math.max(
    MIN_ROW_COUNT,
    Math.ceil(sampleCount / Math.max(columnCount, edgesPerRow)),
  );
  const cellWidth = width / columnCount;
  const cellHeight = height / rowCount;
  const rows = Array.from({ length: rowCount }, (_, rowIndex) => ({
    y: minY + (rowIndex + 0.5) * cellHeight,
    outlineSteps: new Float64Array(columnCount + 1),
    holeSteps: new Float64Array(columnCount + 1),
  }));

  for (const { outgoing: edge } of corners) {
    if (!edge) continue;
    const startRowIndex = Math.round((edge.bottom.y - minY) / cellHeight);
    const endRowIndex = Math.round((edge.top.y - minY) / cellHeight);
    for (const { y, outlineSteps, holeSteps } of rows.slice(startRowIndex, endRowIndex)) {
      const column = Math.round((getEdgeX(edge, y) - minX) / cellWidth);
      outlineSteps[column] = (outlineSteps[column] ?? 0) + edge.outlineStep;
      holeSteps[column] = (holeSteps[column] ?? 0) + edge.holeStep;
    }
    yield;
  }

  const coverage = createCoverage();
  for (const { outlineSteps, holeSteps } of rows) {
    let outlineWinding = 0;
    let holeWinding = 0;
    for (let column = 0; column < columnCount; column++) {
      outlineWinding += outlineSteps[column] ?? 0;
      holeWinding += holeSteps[column] ?? 0;
      addCoverage(coverage, outlineWinding, holeWinding, cellWidth * cellHeight);
    }
    yield;
  }
  return coverage;
}
