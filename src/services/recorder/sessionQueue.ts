import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Fix } from '../../core/tracking/fix';
import type { UnfinishedItemsService } from '../items/createUnfinishedItemsService';
import type { RecorderState, RecordingSnapshot } from './recorderState';
import type { Session } from './sessions';

function createSnapshot(session: Session): RecordingSnapshot {
  const { itemId, name, color, target, recording } = session;
  const { vertices, getVerticesToCheck } = recording;
  const isInterrupted = session.interruption !== null;
  const details = { itemId, name, color, target, isInterrupted, vertices, getVerticesToCheck };
  return { ...recording.getSummary(), ...details };
}

interface Dependencies {
  unfinishedItems: Pick<UnfinishedItemsService, 'updateTail'>;
  onTaskEnd: (session: Session | null) => void;
}

/** Runs fixes and taps one at a time, and shows their result only once it is stored. */
export function createSessionQueue({ unfinishedItems, onTaskEnd }: Dependencies) {
  const state = createStore<RecorderState>(() => ({
    recording: null,
    restoreError: null,
    writeError: null,
    isForegroundOnly: false,
  }));
  const limit = pLimit(1);
  let currentSession: Session | null = null;
  /** The fixes at the end of the queue, if their task has not started. */
  let openBatch: { fixes: Fix[]; completion: Promise<void> } | null = null;

  function enqueueTask<Result>(
    task: (session: Session | null) => Promise<Result>,
  ): Promise<Result> {
    openBatch = null;
    return limit(async () => {
      try {
        return await task(currentSession);
      } finally {
        onTaskEnd(currentSession);
      }
    });
  }

  /** Fixes that wait with no tap between them share one task, so slow storage builds no backlog. */
  function enqueueFixes(
    fixes: readonly Fix[],
    task: (session: Session, fixes: Fix[]) => Promise<void>,
  ): Promise<void> {
    if (!openBatch) {
      const batchFixes: Fix[] = [];
      const completion = enqueueTask(async (session) => {
        if (openBatch?.fixes === batchFixes) openBatch = null;
        if (session) await task(session, batchFixes);
      });
      openBatch = { fixes: batchFixes, completion };
    }
    for (const fix of fixes) openBatch.fixes.push(fix);
    return openBatch.completion;
  }

  function setSession(session: Session | null): void {
    currentSession?.releaseLock();
    currentSession = session;
    state.setState({ recording: session && createSnapshot(session), writeError: null });
  }

  /** Resolves with false, and keeps the changes for the next call, when the write fails. */
  async function commitSession(session: Session): Promise<boolean> {
    const change = session.recording.getUnstoredChange();
    try {
      if (change) await unfinishedItems.updateTail(session.itemId, change);
    } catch (cause) {
      state.setState({ writeError: { cause } });
      return false;
    }
    session.recording.markStored();
    state.setState({ recording: createSnapshot(session), writeError: null });
    return true;
  }

  return { state, enqueueTask, enqueueFixes, setSession, commitSession };
}
