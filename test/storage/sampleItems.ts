import type { ItemDraft } from '../../src/core/items/draft';
import type { Vertex } from '../../src/core/items/model';

const START_MS = Date.UTC(2026, 0, 1);

/** A repeatable walk round a circle, in steps of about 5 m. Each `variant` is another circle. */
export function createWalk(vertexCount: number, variant = 0): Vertex[] {
  const radiusDeg = (vertexCount * 0.000045) / (2 * Math.PI);
  return Array.from({ length: vertexCount }, (_, index) => ({
    id: `${String(variant).padStart(8, '0')}-0000-4000-8000-${String(index).padStart(12, '0')}`,
    lat: 45 + variant / 1000 + radiusDeg * Math.sin((2 * Math.PI * index) / vertexCount),
    lon: 10 + radiusDeg * Math.cos((2 * Math.PI * index) / vertexCount),
    part: 0,
    accuracyM: 4,
    altitudeM: 120.5,
    recordedAt: new Date(START_MS + index * 4000).toISOString(),
    source: 'gps',
    followsGap: false,
  }));
}

export function createDraft(fields: Partial<ItemDraft> = {}): ItemDraft {
  return { kind: 'area', name: 'North field', vertices: createWalk(4), ...fields };
}
