import type { Vertex, VertexSource } from './model';
import { isValidVertex } from './schemas';

/** Part of the database and backup formats: changing it needs a new version of both. */
type VertexRow = [
  id: string,
  lat: number,
  lon: number,
  part: number,
  accuracyM: number | null,
  altitudeM: number | null,
  recordedAt: string | null,
  source: VertexSource,
  followsGap: boolean,
];

function encodeRow(vertex: Vertex): VertexRow {
  if (!isValidVertex(vertex)) throw new Error(`Vertex ${vertex.id} has an invalid field`);
  const { id, lat, lon, part, accuracyM, altitudeM, recordedAt, source, followsGap } = vertex;
  return [id, lat, lon, part, accuracyM, altitudeM, recordedAt, source, followsGap];
}

// Indexed rather than destructured: array destructuring runs the slow iterator protocol.
function decodeRow(row: VertexRow): Vertex {
  return {
    id: row[0],
    lat: row[1],
    lon: row[2],
    part: row[3],
    accuracyM: row[4],
    altitudeM: row[5],
    recordedAt: row[6],
    source: row[7],
    followsGap: row[8],
  };
}

/** A JSON array of rows on one line. Throws on an invalid vertex. */
export function encodeVertices(vertices: readonly Vertex[]): string {
  return JSON.stringify(vertices.map(encodeRow));
}

export function decodeVertices(text: string): Vertex[] {
  return (JSON.parse(text) as VertexRow[]).map(decodeRow);
}
