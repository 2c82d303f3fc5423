import { splitIntoBatches } from '../batches';
import { createRunningTotals } from '../geo/runningTotals';
import type { Totals, Vertex } from '../items/model';
import type { Steps } from '../steps';
import { getGpsTimestampMs } from '../tracking/fixQuality';
import type { VertexRange } from '../tracking/knots';
import { createLoopTracker, type LoopClosure } from '../tracking/loopTracker';
import { createRunningMargin } from '../tracking/runningMargin';
import type { RecordingKind } from './step';

const STEP_VERTEX_COUNT = 2500;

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
  /** The vertices that are in `totals` and `margin`. */
  let measured: VertexRange = { startIndex: 0, vertexCount: 0 };

  function setMeasuredRange({ startIndex, vertexCount }: VertexRange): void {
    const isSameStart = startIndex === measured.startIndex;
    const keptCount = isSameStart ? Math.min(vertexCount, measured.vertexCount) - startIndex : 0;
    for (let count = measured.vertexCount - measured.startIndex; count > keptCount; count--) {
      totals.removeLast();
      margin?.removeLast();
    }
    for (const vertex of vertices.slice(startIndex + keptCount, vertexCount)) {
      totals.append(vertex);
      margin?.append(vertex);
    }
    measured = { startIndex, vertexCount };
  }

  function getCountedRange(): VertexRange {
    return loop?.getClosure() ?? { startIndex: 0, vertexCount: vertices.length };
  }

  function replaceTail(keepCount: number, appended: readonly Vertex[]): void {
    setMeasuredRange({
      startIndex: Math.min(measured.startIndex, keepCount),
      vertexCount: Math.min(measured.vertexCount, keepCount),
    });
    while (vertices.length > keepCount) {
      vertices.pop();
      loop?.removeLast();
    }
    for (const vertex of appended) {
      vertices.push(vertex);
      loop?.append(vertex, false);
    }
  }

  function* appendInSteps(appended: readonly Vertex[]): Steps<void> {
    for (const batch of splitIntoBatches(appended, STEP_VERTEX_COUNT)) {
      replaceTail(vertices.length, batch);
      setMeasuredRange(getCountedRange());
      yield;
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
    setMeasuredRange(getCountedRange());
    return {
      ...totals.getTotals(),
      areaMarginM2: margin?.getMarginM2() ?? null,
      closure: loop?.getClosure() ?? null,
    };
  }

  function getClosedAtMs(): number | null {
    const closure = loop?.getClosure();
    const lastVertex = closure && vertices[closure.vertexCount - 1];
    return lastVertex ? getGpsTimestampMs(lastVertex) : null;
  }

  /** A copy without the overshoot: what Finish saves. */
  function copyCountedVertices(): Vertex[] {
    const { startIndex, vertexCount } = getCountedRange();
    return vertices.slice(startIndex, vertexCount);
  }

  return {
    kind,
    vertices: vertices as readonly Vertex[],
    replaceTail,
    appendInSteps,
    pinLastVertex,
    getMeasurement,
    getClosedAtMs,
    copyCountedVertices,
  };
}
