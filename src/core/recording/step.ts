import { isSamePosition, isValidPosition } from '../geo/position';
import { createVertex } from '../items/createVertex';
import { MAX_VERTEX_COUNT, type RecordingCursor, type Vertex } from '../items/model';
import type { Fix } from '../tracking/fix';
import { isClockReset } from '../tracking/fixGate';
import type { TrackOptions } from '../tracking/pointSampler';
import {
  createTrackFilter,
  flushTrackFilter,
  pinTrackFilter,
  stepTrackFilter,
  type TrackFilter,
  type TrackUpdate,
} from '../tracking/trackFilter';
import { formatCount } from '../units/formatNumber';
import { UserError } from '../userError';
import { createGpsPoint, DUPLICATE_POINT_MESSAGE, type PlacedPoint } from './placedPoint';

export const VERTEX_LIMIT_MESSAGE = `A record holds at most ${formatCount(MAX_VERTEX_COUNT, 'point')}. Finish this one and start another.`;

export type RecordingKind = 'path' | 'area';
export type RecordingStatus = 'recording' | 'paused';

export interface RecordingState extends RecordingCursor {
  kind: RecordingKind;
  status: RecordingStatus;
  maxVertexCount: number;
  filter: TrackFilter;
}

export type RecordingEvent =
  | { type: 'fix'; fix: Fix; options: TrackOptions }
  | { type: 'point'; point: PlacedPoint }
  /** Stops the filter from refining the last vertex, because a photo is about to refer to it. */
  | { type: 'pin' }
  /** Automatic tracking ends, so the track is completed up to the last fix. */
  | { type: 'flush' }
  | { type: 'undo' }
  | { type: 'pause' }
  | { type: 'resume' };

/** The vertices become the first `keepCount` existing ones followed by `appended`. */
export interface Step {
  state: RecordingState;
  keepCount: number;
  appended: Vertex[];
}

/** Makes `filter` go on from `last`, unless the next vertex starts another part. */
function anchorFilter(
  filter: TrackFilter,
  last: Vertex | undefined,
  nextPart: number,
): TrackFilter {
  return pinTrackFilter(filter, last?.part === nextPart ? last : null);
}

export function createRecordingState(
  fields: Omit<RecordingState, 'filter'>,
  vertices: readonly Vertex[],
): RecordingState {
  return { ...fields, filter: anchorFilter(createTrackFilter(), vertices.at(-1), fields.nextPart) };
}

function applyTrackUpdate(state: RecordingState, update: TrackUpdate, vertexCount: number): Step {
  return {
    state: { ...state, filter: update.filter },
    keepCount: vertexCount - update.replacedCount,
    appended: update.points.map((point) =>
      createVertex({
        ...createGpsPoint(point),
        part: state.nextPart,
        followsGap: point.followsGap,
      }),
    ),
  };
}

function flushFilter(state: RecordingState, vertices: readonly Vertex[]): Step {
  const step = applyTrackUpdate(state, flushTrackFilter(state.filter), vertices.length);
  const last = step.appended.at(-1) ?? vertices[step.keepCount - 1];
  return {
    ...step,
    state: { ...state, filter: anchorFilter(createTrackFilter(), last, state.nextPart) },
  };
}

function placePoint(state: RecordingState, point: PlacedPoint, vertices: readonly Vertex[]): Step {
  if (!isValidPosition(point)) throw new RangeError(`Invalid position ${point.lat}, ${point.lon}`);
  if (vertices.length >= state.maxVertexCount) throw new UserError(VERTEX_LIMIT_MESSAGE);
  if (state.status === 'paused') throw new UserError('Resume the recording to add points.');
  const last = vertices.at(-1);
  if (last?.part === state.nextPart && isSamePosition(last, point)) {
    throw new UserError(DUPLICATE_POINT_MESSAGE);
  }

  const vertex = createVertex({ ...point, part: state.nextPart });
  const filter = pinTrackFilter(state.filter, vertex);
  return {
    state: { ...state, filter, pinnedCount: vertices.length + 1 },
    keepCount: vertices.length,
    appended: [vertex],
  };
}

function removeLastVertex(state: RecordingState, vertices: readonly Vertex[]): Step {
  const keepCount = Math.max(0, vertices.length - 1);
  const last = vertices[keepCount - 1];
  // A segment break outlives its first vertex, because the travel while paused still happened.
  const nextPart = last ? Math.min(state.nextPart, last.part + 1) : 0;
  const filter = anchorFilter(state.filter, last, nextPart);
  const pinnedCount = Math.min(state.pinnedCount, keepCount);
  return { state: { ...state, nextPart, filter, pinnedCount }, keepCount, appended: [] };
}

function resumeState(state: RecordingState, vertices: readonly Vertex[]): RecordingState {
  if (state.status === 'recording') return state;
  const last = vertices.at(-1);
  const nextPart = state.kind === 'path' && last ? last.part + 1 : 0;
  return {
    ...state,
    status: 'recording',
    nextPart,
    filter: anchorFilter(createTrackFilter(), last, nextPart),
  };
}

function applyEvent(
  state: RecordingState,
  event: RecordingEvent,
  vertices: readonly Vertex[],
): Step {
  const unchanged = { state, keepCount: vertices.length, appended: [] };
  switch (event.type) {
    case 'fix': {
      if (state.status === 'paused') return unchanged;
      if (isClockReset(state.filter.gate)) return flushFilter(state, vertices);
      const update = stepTrackFilter(state.filter, event.fix, event.options);
      return applyTrackUpdate(state, update, vertices.length);
    }
    case 'point':
      return placePoint(state, event.point, vertices);
    case 'pin': {
      const filter = anchorFilter(state.filter, vertices.at(-1), state.nextPart);
      return { ...unchanged, state: { ...state, filter, pinnedCount: vertices.length } };
    }
    case 'flush':
      return flushFilter(state, vertices);
    case 'undo':
      return removeLastVertex(state, vertices);
    case 'pause':
      return flushFilter({ ...state, status: 'paused' }, vertices);
    case 'resume':
      return { ...unchanged, state: resumeState(state, vertices) };
  }
}

/**
 * Decides what one fix or tap does to a recording. It reads only the end of `vertices`, so its cost
 * is constant. Throws a UserError for a point that cannot be added.
 */
export function stepRecording(
  state: RecordingState,
  event: RecordingEvent,
  vertices: readonly Vertex[],
): Step {
  const step = applyEvent(state, event, vertices);
  const freeCount = Math.max(0, state.maxVertexCount - step.keepCount);
  if (step.appended.length < freeCount) return step;
  return {
    state: { ...step.state, status: 'paused', filter: createTrackFilter() },
    keepCount: step.keepCount,
    appended: step.appended.slice(0, freeCount),
  };
}
