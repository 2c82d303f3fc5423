import type { StoreApi } from 'zustand/vanilla';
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
  checkArea: Recording['checkArea'];
}

export interface RecorderState {
  recording: RecordingSnapshot | null;
  /** False until the store has been searched for an interrupted recording. */
  isRestored: boolean;
  /** Why the latest changes are not stored. They stay in memory, and every event retries them. */
  writeError: { cause: unknown } | null;
  /** True when auto-track is on, but the platform refused to track with the screen off. */
  isForegroundOnly: boolean;
}

export type RecorderStore = StoreApi<RecorderState>;
