import { createRunningTotals } from '../geo/runningTotals';
import type { Totals, Vertex } from '../items/model';
import { createLoopTracker, type LoopClosure } from '../tracking/loopTracker';
import { createRunningMargin } from '../tracking/runningMargin';
import type { RecordingKind } from './step';

export interface TrackMeasurement extends Totals {
  areaMarginM2: number | null;
  /** Set once an area's walk is back at its start. The figures then leave out the overshoot. */
  closure: LoopClosure | null;
}

export type Track = ReturnType<typeof createTrack>;

/** The vertices of a recording with their running figures. Only its end changes, in place. */
export function createTrack(kind: RecordingKind) {
  const vertices: Vertex[] = [];
  const totals = createRunningTotals(kind);
  const margin = kind === 'area' ? createRunningMargin() : null;
  const loop = kind === 'area' ? createLoopTracker() : null;
  /** How many of `vertices` are in `totals`. */
  let totalledCount = 0;

  function moveTotalsTo(vertexCount: number): void {
    for (; totalledCount > vertexCount; totalledCount--) totals.removeLast();
    vertices.slice(totalledCount, vertexCount).forEach(totals.append);
    totalledCount = vertexCount;
  }

  function getCountedVertexCount(): number {
    return loop?.getClosure()?.vertexCount ?? vertices.length;
  }

  function replaceTail(keepCount: number, appended: readonly Vertex[]): void {
    moveTotalsTo(Math.min(totalledCount, keepCount));
    while (vertices.length > keepCount) {
      vertices.pop();
      margin?.removeLast();
      loop?.removeLast();
    }
    for (const vertex of appended) {
      vertices.push(vertex);
      margin?.append(vertex);
      loop?.append(vertex, false);
    }
  }

  /** Protects every vertex so far from being trimmed as overshoot. */
  function pinLastVertex(): void {
    const last = vertices.at(-1);
    if (!last) return;
    loop?.removeLast();
    loop?.append(last, true);
  }

  function getMeasurement(): TrackMeasurement {
    const vertexCount = getCountedVertexCount();
    moveTotalsTo(vertexCount);
    return {
      ...totals.getTotals(),
      areaMarginM2: margin?.getMarginM2(vertexCount) ?? null,
      closure: loop?.getClosure() ?? null,
    };
  }

  return {
    vertices: vertices as readonly Vertex[],
    replaceTail,
    pinLastVertex,
    getMeasurement,
    /** A copy without the overshoot: what Finish saves. */
    copyCountedVertices: () => vertices.slice(0, getCountedVertexCount()),
  };
}
