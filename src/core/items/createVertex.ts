import type { Position } from '../geo/position';
import type { Vertex } from './model';

type VertexFields = Position & Pick<Vertex, 'source'> & Partial<Omit<Vertex, 'id'>>;

export function createVertex(fields: VertexFields): Vertex {
  return {
    id: crypto.randomUUID(),
    lat: fields.lat,
    lon: fields.lon,
    part: fields.part ?? 0,
    accuracyM: fields.accuracyM ?? null,
    altitudeM: fields.altitudeM ?? null,
    recordedAt: fields.recordedAt ?? null,
    source: fields.source,
    followsGap: fields.followsGap ?? false,
  };
}
