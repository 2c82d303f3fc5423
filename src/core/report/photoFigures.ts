import { format } from 'date-fns/format';
import { getDistanceM } from '../geo/distance';
import type { Photo, Vertex } from '../items/model';
import type { UnitSystem } from '../settings';
import { formatWholeLength } from '../units/format';
import type { Corner } from './corners';

export interface ReportPhoto {
  photo: Photo;
  dataUri: string;
}

function locateVertex(vertex: Vertex | undefined, corners: Corner[], units: UnitSystem) {
  const [nearest] = vertex
    ? corners
        .map((corner) => ({ ...corner, distanceM: getDistanceM(vertex, corner.vertex) }))
        .sort((a, b) => a.distanceM - b.distanceM)
    : [];
  if (!nearest) return { cornerNumber: 0, caption: 'General view' };
  const { number, distanceM } = nearest;
  const caption =
    distanceM < 1
      ? `Corner ${number}`
      : `${formatWholeLength(distanceM, units)} from corner ${number}`;
  return { cornerNumber: number, caption };
}

/** Whole-item photos first, then the others in the order of their nearest corners. */
export function createPhotoFigures(
  photos: ReportPhoto[],
  {
    vertices,
    corners,
    units,
  }: { vertices: readonly Vertex[]; corners: Corner[]; units: UnitSystem },
) {
  const verticesById = new Map<string | null, Vertex>(
    vertices.map((vertex) => [vertex.id, vertex]),
  );
  return photos
    .map(({ photo, dataUri }) => ({
      ...locateVertex(verticesById.get(photo.vertexId), corners, units),
      date: format(photo.takenAt, 'd MMM yyyy'),
      dataUri,
    }))
    .sort((a, b) => a.cornerNumber - b.cornerNumber);
}
