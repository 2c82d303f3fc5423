import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { UnfinishedItemsService } from '../items/createUnfinishedItemsService';
import type { RecorderState, RecordingSnapshot } from './recorderState';
import type { Session } from './sessions';

function createSnapshot(session: Session): RecordingSnapshot {
  const { itemId, name, color, target, recording } = session;
  const { vertices, checkArea } = recording;
  const isInterrupted = session.interruption !== null;
  const details = { itemId, name, color, target, isInterrupted, vertices, checkArea };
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

  function enqueue<Result>(task: (session: Session | null) => Promise<Result>): Promise<Result> {
    return limit(async () => {
      try {
        return await task(currentSession);
      } finally {
        onTaskEnd(currentSession);
      }
    });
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

  return { state, enqueue, setSession, commitSession };
}
