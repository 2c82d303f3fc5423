import { getSignedAreaM2, sumRingEdges } from '../geo/edgeSums';
import type { Item, Vertex } from '../items/model';
import { splitIntoParts } from '../items/parts';

/** An area's rings, each ending in its first vertex. */
export function getClosedRings(vertices: readonly Vertex[]): Vertex[][] {
  return splitIntoParts(vertices).map((ring) => ring.concat(ring.slice(0, 1)));
}

/** Closed rings as KML and GeoJSON require: the outline counterclockwise, holes clockwise. */
export function getOrientedRings(vertices: readonly Vertex[]): Vertex[][] {
  return getClosedRings(vertices).map((ring, index) => {
    const isCounterclockwise = getSignedAreaM2(sumRingEdges(ring)) >= 0;
    const isOutline = index === 0;
    return isCounterclockwise === isOutline ? ring : ring.reverse();
  });
}

/** A path's segments. A lone vertex is repeated, because a LineString needs two positions. */
export function getLineStrings(vertices: readonly Vertex[]): Vertex[][] {
  return splitIntoParts(vertices).map((line) => (line.length === 1 ? line.concat(line) : line));
}

/** The totals that apply to the Item's kind, as attributes for GIS tools. */
export function getTotalAttributes(item: Item): Record<string, number> {
  const roundTotal = (total: number | null) => Number((total ?? 0).toFixed(2));
  if (item.kind === 'point') return {};
  if (item.kind === 'path') return { length_m: roundTotal(item.lengthM) };
  return { area_m2: roundTotal(item.areaM2), perimeter_m: roundTotal(item.perimeterM) };
}
