import type { Photo, Vertex } from '../../core/items/model';

/** Scans `vertices` once, and returns a function that names the point of a photo. */
export function createPhotoCaptioner(photos: readonly Photo[], vertices: readonly Vertex[]) {
  const captions = new Map(
    photos.map(({ vertexId }) => [vertexId, vertexId ? 'Point' : 'Whole record']),
  );
  vertices.forEach(({ id }, index) => {
    if (captions.has(id)) captions.set(id, `Point ${index + 1}`);
  });
  return (photo: Photo) => captions.get(photo.vertexId) ?? '';
}
