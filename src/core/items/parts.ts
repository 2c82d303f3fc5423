/** Groups consecutive elements with equal `part`: a path's segments or an area's rings. */
export function splitIntoParts<T extends { part: number }>(vertices: readonly T[]): T[][] {
  const parts: T[][] = [];
  let currentPart: T[] = [];
  for (const vertex of vertices) {
    if (vertex.part !== currentPart[0]?.part) {
      currentPart = [];
      parts.push(currentPart);
    }
    currentPart.push(vertex);
  }
  return parts;
}
