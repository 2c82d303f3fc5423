import { formatMissingPoints } from '../../core/items/minimumPoints';
import type { Item, RecordingTarget } from '../../core/items/model';
import type { PlacedPoint } from '../../core/recording/placedPoint';
import type { RecordingEvent, RecordingKind } from '../../core/recording/step';
import type { Fix } from '../../core/tracking/fix';
import { UserError } from '../../core/userError';
import type { Device } from '../../ports/device';
import type { SettingsService } from '../settings/createSettingsService';
import { createAutoTracking, type AutoTrackingDependencies } from './autoTracking';
import { applyFixes, getTrackingMode } from './fixIntake';
import { needsAlert } from './recorderState';
import { createSessionQueue } from './sessionQueue';
import { createSessions, type Session, type SessionDependencies } from './sessions';

interface Dependencies extends SessionDependencies, AutoTrackingDependencies {
  settings: Pick<SettingsService, 'state'>;
  device: Pick<Device, 'vibrate' | 'watchForeground'>;
}

/** The one open recording. It lives outside React, so it goes on whatever is on screen. */
export function createRecorderService(dependencies: Dependencies) {
  const { items, settings, device } = dependencies;
  const sessions = createSessions(dependencies);
  const { state, enqueueTask, enqueueFixes, setSession, commitSession } = createSessionQueue({
    unfinishedItems: dependencies.unfinishedItems,
    onTaskEnd: (session) =>
      autoTracking.setMode(getTrackingMode(session, settings.state.getState())),
  });
  const autoTracking = createAutoTracking(dependencies, {
    onFixes: recordFixes,
    onBackgroundResult: (isRefused) => state.setState({ isForegroundOnly: isRefused }),
  });

  function runInSession<Result>(task: (session: Session) => Promise<Result>): Promise<Result> {
    return enqueueTask((session) => {
      if (!session) throw new UserError('This recording has ended.');
      return task(session);
    });
  }

  /** Resolves with whether the result was stored; `state.writeError` says why not. */
  function commitEvent(event: RecordingEvent): Promise<boolean> {
    return runInSession((session) => {
      session.recording.applyEvent(event);
      if (event.type === 'resume' || event.type === 'pause') session.interruption = null;
      return commitSession(session);
    });
  }

  function recordFixes(fixes: Fix[]): Promise<void> {
    const currentSettings = settings.state.getState();
    return enqueueFixes(fixes, async (session, batch) => {
      if (getTrackingMode(session, currentSettings) === 'off') return;
      const before = state.getState();
      applyFixes(session, batch, currentSettings);
      // Most fixes change nothing, and then cost neither a write nor a render.
      const hasRestChanged = session.recording.isAtRest() !== before.recording?.isAtRest;
      if (session.recording.getUnstoredChange() || hasRestChanged) await commitSession(session);
      if (needsAlert(before, state.getState())) device.vibrate('alert');
    });
  }

  /** Adopts an unsaved Item that no other tab is recording. */
  function restoreRecording(): void {
    enqueueTask(async (session) => {
      if (!session) setSession(await sessions.restoreSession());
    }).then(
      () => state.setState({ restoreError: null }),
      (cause: unknown) => state.setState({ restoreError: { cause } }),
    );
  }

  async function deleteSession(session: Session): Promise<void> {
    await items.deleteItem(session.itemId);
    setSession(null);
    restoreRecording();
  }

  async function finishSession(session: Session): Promise<Item> {
    session.recording.applyEvent({ type: 'flush' });
    await commitSession(session);
    const { missingPointCount } = session.recording.getSummary();
    if (missingPointCount > 0) throw new UserError(formatMissingPoints(missingPointCount));
    const item = await sessions.saveSession(session);
    setSession(null);
    restoreRecording();
    return item;
  }

  settings.state.subscribe(({ autoTrack }, previous) => {
    if (autoTrack === previous.autoTrack) return;
    void enqueueTask(async (session) => {
      session?.recording.applyEvent({ type: 'flush' });
      if (session) await commitSession(session);
    });
  });
  // While away, the user may have freed storage, or closed the tab that was recording.
  device.watchForeground((isForeground) => {
    if (!isForeground) return;
    void enqueueTask(async (session) => session && commitSession(session));
    restoreRecording();
  });
  restoreRecording();

  return {
    state,

    /** Resolves with false, and changes nothing, while a recording with content is open. */
    start: (kind: RecordingKind) =>
      enqueueTask(async (session) => {
        if (session && !(await sessions.isSessionEmpty(session))) return false;
        if (session) await deleteSession(session);
        setSession(await sessions.startSession(kind));
        return true;
      }),

    /** Records into an Item of its own, so the saved Item stays untouched until `finish`. */
    continueItem: (itemId: string, mode: RecordingTarget['mode']) =>
      enqueueTask(async (session) => {
        if (session)
          throw new UserError(`Finish or discard the recording “${session.name}” first.`);
        setSession(await sessions.startTargetSession({ itemId, mode }));
      }),

    addPoint: async (point: PlacedPoint) => {
      if (await commitEvent({ type: 'point', point })) device.vibrate('tap');
    },

    /** Resolves with the ID of the last vertex, which no later fix replaces. */
    pinLastVertex: () =>
      runInSession(async (session) => {
        session.recording.applyEvent({ type: 'pin' });
        await commitSession(session);
        return session.recording.vertices.at(-1)?.id ?? null;
      }),

    rename: (name: string) =>
      runInSession(async (session) => {
        session.name = (await items.updateItem(session.itemId, { name })).name;
        await commitSession(session);
      }),

    /** Ends a recording that holds nothing and is not waiting for automatic points. */
    discardIfEmpty: () =>
      enqueueTask(async (session) => {
        if (!session || getTrackingMode(session, settings.state.getState()) !== 'off') return;
        if (await sessions.isSessionEmpty(session)) await deleteSession(session);
      }),

    undoLastPoint: () => commitEvent({ type: 'undo' }),
    pause: () => commitEvent({ type: 'pause' }),
    resume: () => commitEvent({ type: 'resume' }),
    retryWrite: () => runInSession(commitSession),
    finish: () => runInSession(finishSession),
    discard: () => runInSession(deleteSession),
  };
}
