import { getDestination } from '../src/core/geo/distance';
import type { Position } from '../src/core/geo/position';
import { createVertex } from '../src/core/items/createVertex';
import type { ItemDraft } from '../src/core/items/draft';
import type { ItemKind, Vertex } from '../src/core/items/model';

const WALK_START_MS = Date.UTC(2026, 4, 17, 9);
const WALK_STEP_M = 5;
const WALK_STEP_MS = 4000;

export interface SampleItem {
  kind: ItemKind;
  name: string;
  /** Typed vertices as [lat, lon], one array per part. */
  parts?: [number, number][][];
  /** Without `parts`, a GPS walk of this many vertices is generated around `center`. */
  vertexCount?: number;
  center?: Position;
}

function generateWalk({ kind, vertexCount = 1, center = { lat: 45, lon: 10 } }: SampleItem) {
  const sweepRad = kind === 'area' ? 2 * Math.PI : Math.PI;
  const meanRadiusM = (vertexCount * WALK_STEP_M) / sweepRad;
  const phaseRad = 1000 * (center.lat + center.lon);
  return Array.from({ length: vertexCount }, (_, index): Vertex => {
    const angleRad = (sweepRad * index) / vertexCount;
    const radiusM =
      meanRadiusM * (1 + 0.15 * Math.sin(2 * angleRad + phaseRad) + 0.07 * Math.sin(5 * angleRad));
    return createVertex({
      ...getDestination(center, (angleRad * 180) / Math.PI, radiusM),
      source: 'gps',
      accuracyM: 4,
      altitudeM: 200 + 0.1 * meanRadiusM * Math.sin(1.5 * angleRad),
      recordedAt: new Date(WALK_START_MS + index * WALK_STEP_MS).toISOString(),
    });
  });
}

/** Builds an Item for tests, benchmarks and screenshots. */
export function createSampleDraft(sample: SampleItem): ItemDraft {
  const typedVertices = sample.parts?.flatMap((positions, part) =>
    positions.map(([lat, lon]) => createVertex({ lat, lon, part, source: 'manual' })),
  );
  return { kind: sample.kind, name: sample.name, vertices: typedVertices ?? generateWalk(sample) };
}
