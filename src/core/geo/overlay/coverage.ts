/** The area of the plane, divided by how the outline and the holes wind around it. */
export interface Coverage {
  /** Enclosed by the outline once counterclockwise, once clockwise, or more than once. */
  counterclockwiseM2: number;
  clockwiseM2: number;
  repeatedM2: number;
  /** The union of the holes, inside and outside the outline. */
  holesInsideM2: number;
  holesOutsideM2: number;
}

export function createCoverage(): Coverage {
  return {
    counterclockwiseM2: 0,
    clockwiseM2: 0,
    repeatedM2: 0,
    holesInsideM2: 0,
    holesOutsideM2: 0,
  };
}

export function addCoverage(
  coverage: Coverage,
  outlineWinding: number,
  holeWinding: number,
  areaM2: number,
): void {
  if (outlineWinding === 1) coverage.counterclockwiseM2 += areaM2;
  else if (outlineWinding === -1) coverage.clockwiseM2 += areaM2;
  else if (outlineWinding !== 0) coverage.repeatedM2 += areaM2;

  if (holeWinding === 0) return;
  if (outlineWinding === 0) coverage.holesOutsideM2 += areaM2;
  else coverage.holesInsideM2 += areaM2;
}
