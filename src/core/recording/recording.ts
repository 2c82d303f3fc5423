import { getMissingPointCount } from '../items/minimumPoints';
import { MAX_VERTEX_COUNT, type Item, type LoadedItem, type Vertex } from '../items/model';
import type { Steps } from '../steps';
import type { Fix } from '../tracking/fix';
import type { TrackOptions } from '../tracking/pointSampler';
import { createRecordingState, stepRecording } from './step';
import type { RecordingEvent, RecordingKind, RecordingStatus } from './step';
import { getLeadingVertices, mergeIntoTarget, type LoadedTarget } from './target';
import { createTrack, type Track, type TrackMeasurement } from './track';

/** The crossing check waits for one more automatic change per this many vertices. */
const VERTICES_PER_SKIPPED_CHECK = 500;

export interface RecordingSummary extends TrackMeasurement {
  kind: RecordingKind;
  status: RecordingStatus;
  /** Includes the outline that is being extended, as the totals do. */
  vertexCount: number;
  /** The vertices that this recording added, which Undo can remove. */
  addedCount: number;
  missingPointCount: number;
  isAtVertexLimit: boolean;
  isAtRest: boolean;
}

interface StoredRecording {
  item: Item;
  target: LoadedTarget | null;
  track: Track;
  /** How many of the track's first vertices belong to `target`. */
  leadingCount: number;
  pinnedCount: number;
}

export type Recording = ReturnType<typeof createRecording>;

/** Measures the stored vertices, in steps because a restored recording can be long. */
export function* loadRecording(
  { item, vertices }: LoadedItem,
  target: LoadedTarget | null,
): Steps<Recording> {
  const allVertices = getLeadingVertices(target).concat(vertices);
  const leadingCount = allVertices.length - vertices.length;
  const pinnedCount = leadingCount + (item.cursor?.pinnedCount ?? 0);

  const track = createTrack(item.kind === 'area' ? 'area' : 'path');
  yield* track.appendInSteps(allVertices.slice(0, pinnedCount));
  track.pinLastVertex();
  yield* track.appendInSteps(allVertices.slice(pinnedCount));
  return createRecording({ item, target, track, leadingCount, pinnedCount });
}

/** An unsaved Item in memory: applies `stepRecording` to its track and notes what is not stored. */
function createRecording({ item, target, track, leadingCount, pinnedCount }: StoredRecording) {
  const { kind } = track;
  let state = createRecordingState(
    {
      kind,
      status: item.status === 'paused' ? 'paused' : 'recording',
      nextPart: item.cursor?.nextPart ?? 0,
      pinnedCount,
      maxVertexCount: MAX_VERTEX_COUNT - (target?.vertices.length ?? 0) + leadingCount,
    },
    track.vertices,
  );
  /** How many of the track's first vertices are as stored. */
  let unchangedCount = track.vertices.length;
  let hasUnstoredChange = false;
  let lastCheck: { vertices: Vertex[]; remainingChangeCount: number } | null = null;

  function applyEvent(event: RecordingEvent): void {
    if (event.type === 'undo' && track.vertices.length === leadingCount) return;
    const step = stepRecording(state, event, track.vertices);
    state = step.state;
    const isTailChanged = step.appended.length > 0 || step.keepCount < track.vertices.length;
    if (event.type === 'fix' && !isTailChanged) return;

    track.replaceTail(step.keepCount, step.appended);
    if (state.pinnedCount === track.vertices.length) track.pinLastVertex();
    unchangedCount = Math.min(unchangedCount, step.keepCount);
    hasUnstoredChange = true;
    if (event.type === 'fix' && lastCheck?.remainingChangeCount) lastCheck.remainingChangeCount--;
    else lastCheck = null;
  }

  function applyFix(fix: Fix, { trackDistanceM, trackIntervalS }: TrackOptions): void {
    // After the loop closes, a walk back along the outline would erase it, one knot at a time.
    const removesKnotsUntilMs = kind === 'area' ? (track.getClosedAtMs() ?? Infinity) : -Infinity;
    applyEvent({
      type: 'fix',
      fix,
      options: { trackDistanceM, trackIntervalS, removesKnotsUntilMs },
    });
  }

  /** What brings the stored Item up to date; it holds only the added vertices. */
  function getUnstoredChange() {
    if (!hasUnstoredChange) return null;
    const { status, nextPart, pinnedCount } = state;
    return {
      keepCount: unchangedCount - leadingCount,
      appended: track.vertices.slice(unchangedCount),
      fields: { status, cursor: { nextPart, pinnedCount: pinnedCount - leadingCount } },
    };
  }

  function markStored(): void {
    unchangedCount = track.vertices.length;
    hasUnstoredChange = false;
  }

  function getSummary(): RecordingSummary {
    return {
      ...track.getMeasurement(),
      kind,
      status: state.status,
      vertexCount: track.vertices.length,
      addedCount: track.vertices.length - leadingCount,
      missingPointCount: getMissingPointCount(kind, track.vertices),
      isAtVertexLimit: track.vertices.length >= state.maxVertexCount,
      isAtRest: state.filter.isAtRest,
    };
  }

  /** The vertices that Finish gives `currentTarget`, or a new Item when that is null. */
  function getFinalVertices(currentTarget: LoadedTarget | null): Vertex[] {
    const counted = track.copyCountedVertices();
    return currentTarget ? mergeIntoTarget(currentTarget, counted.slice(leadingCount)) : counted;
  }

  /**
   * The input of an area's crossing check. That check reads every vertex, so on a long track the
   * same array is returned for a proportional number of fixes. A tap always renews it.
   */
  function getVerticesToCheck(): readonly Vertex[] | null {
    if (kind !== 'area') return null;
    if (!lastCheck) {
      const vertices = getFinalVertices(target);
      const remainingChangeCount = Math.floor(vertices.length / VERTICES_PER_SKIPPED_CHECK);
      lastCheck = { vertices, remainingChangeCount };
    }
    return lastCheck.vertices;
  }

  return {
    vertices: track.vertices,
    getStatus: () => state.status,
    isAtRest: () => state.filter.isAtRest,
    applyEvent,
    applyFix,
    getUnstoredChange,
    markStored,
    getSummary,
    getFinalVertices,
    getVerticesToCheck,
  };
}
