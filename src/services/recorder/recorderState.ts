import type { Recording, RecordingSummary } from '../../core/recording/recording';
import type { LoadedTarget } from '../../core/recording/target';

/** The open recording as of its last successful write. */
export interface RecordingSnapshot extends RecordingSummary {
  itemId: string;
  name: string;
  color: string;
  target: LoadedTarget | null;
  /** True from a relaunch until the user chooses Resume. */
  isInterrupted: boolean;
  /** The recorder's own array, which changes in place so that no fix copies it. */
  vertices: Recording['vertices'];
  getVerticesToCheck: Recording['getVerticesToCheck'];
}

export interface RecorderState {
  recording: RecordingSnapshot | null;
  /** Why an interrupted recording could not be read. It stays in the store for the next attempt. */
  restoreError: { cause: unknown } | null;
  /** Why the latest changes are not stored. They stay in memory, and every event retries them. */
  writeError: { cause: unknown } | null;
  /** True when auto-track is on, but the platform refused to track with the screen off. */
  isForegroundOnly: boolean;
}

/** Whether fixes caused something that a user with the phone in a pocket should feel. */
export function needsAlert(before: RecorderState, after: RecorderState): boolean {
  const conditions = [
    (state: RecorderState) => state.recording?.closure,
    (state: RecorderState) => state.recording?.isAtVertexLimit,
    (state: RecorderState) => state.writeError,
  ];
  return conditions.some((getCondition) => !getCondition(before) && getCondition(after));
}
