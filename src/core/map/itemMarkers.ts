import { getBounds } from '../geo/bounds';
import type { Position } from '../geo/position';
import { unwrapPositions, wrapLon } from '../geo/unwrap';
import type { Item, Photo, Vertex } from '../items/model';
import { formatCount } from '../units/formatNumber';
import type { MapMarker } from './scene';

/** The middle of the widest span at the ring's middle latitude. A centroid can lie outside. */
function findInteriorPosition(ring: readonly Position[]): Position | undefined {
  const bounds = getBounds(ring);
  if (!bounds) return undefined;
  const lat = (bounds.south + bounds.north) / 2;
  const crossingLons = unwrapPositions(ring)
    .flatMap((end, index, positions) => {
      const start = positions.at(index - 1) ?? end;
      if (start.lat > lat === end.lat > lat) return [];
      return start.lon + ((lat - start.lat) / (end.lat - start.lat)) * (end.lon - start.lon);
    })
    .sort((a, b) => a - b);
  const [widestSpan] = crossingLons
    .flatMap((west, index) => (index % 2 ? [] : { west, east: crossingLons[index + 1] ?? west }))
    .sort((a, b) => b.east - b.west - (a.east - a.west));
  return widestSpan && { lat, lon: wrapLon((widestSpan.west + widestSpan.east) / 2) };
}

export function listNameMarkers(items: readonly Item[]): MapMarker[] {
  return items.flatMap(({ id, kind, name, color, preview: [outline = []] }) => {
    const interiorPosition = kind === 'area' ? findInteriorPosition(outline) : undefined;
    const position = interiorPosition ?? outline[Math.floor(outline.length / 2)];
    return position ? { kind: 'name', id, position, label: name, color } : [];
  });
}

/** One pin for each vertex with photos. A pin's `id` is that of its first photo. */
export function listPhotoMarkers(
  photos: readonly Photo[],
  vertices: readonly Vertex[],
): MapMarker[] {
  const photoVertexIds = new Set(photos.map((photo) => photo.vertexId));
  const markers: MapMarker[] = [];
  if (photos.length === 0) return markers;
  vertices.forEach((vertex, index) => {
    if (!photoVertexIds.has(vertex.id)) return;
    const photoIds = photos.filter((photo) => photo.vertexId === vertex.id).map(({ id }) => id);
    markers.push({
      kind: 'photo',
      id: photoIds[0] ?? vertex.id,
      position: vertex,
      label: `${formatCount(photoIds.length, 'photo')} at point ${index + 1}`,
      photoCount: photoIds.length,
    });
  });
  return markers;
}

export function listCrossingMarkers(crossings: readonly Position[]): MapMarker[] {
  return crossings.map((position, index) => ({ kind: 'crossing', id: String(index), position }));
}
