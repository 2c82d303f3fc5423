export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Awaited between the steps of a long task. Rejects with an AbortError once it is cancelled. */
export type Checkpoint = (completedFraction: number) => Promise<void>;

const TIME_SLICE_MS = 50;

/** The checkpoint yields to the event loop once per time slice, so that input is not blocked. */
export function createCheckpoint({ signal, onProgress }: TaskOptions = {}): Checkpoint {
  let sliceStartMs = Date.now();
  return async (completedFraction) => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(completedFraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    // React Native's AbortSignal has no throwIfAborted.
    if (signal?.aborted) throw new DOMException('The task was cancelled', 'AbortError');
  };
}

/** Maps a subtask's progress onto the range from `start` to `end` of its parent's. */
export function scaleCheckpoint(checkpoint: Checkpoint, start: number, end: number): Checkpoint {
  return (completedFraction) => checkpoint(start + completedFraction * (end - start));
}
