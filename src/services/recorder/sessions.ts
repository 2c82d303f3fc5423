import { MAX_VERTEX_COUNT } from '../../core/items/model';
import type { Item, LoadedItem, RecordingTarget } from '../../core/items/model';
import { loadRecording, type Recording } from '../../core/recording/recording';
import { VERTEX_LIMIT_MESSAGE, type RecordingKind } from '../../core/recording/step';
import type { LoadedTarget } from '../../core/recording/target';
import { runStepsAsync } from '../../core/steps';
import { UserError } from '../../core/userError';
import type { Locks } from '../../ports/locks';
import type { ItemsService } from '../items/createItemsService';
import type { UnfinishedItemsService } from '../items/createUnfinishedItemsService';
import { requireItem } from '../items/itemChanges';

/** Keeps another tab from adopting a new Item before its creator has locked it. */
const OPENING_LOCK = 'recorder-opening';

/** A recording that this instance of the app has locked. */
export interface Session {
  itemId: string;
  name: string;
  color: string;
  target: LoadedTarget | null;
  recording: Recording;
  /**
   * Null unless the session was restored and awaits Resume. Whether background fixes still belong
   * to it is `undecided` until the first of them arrives.
   */
  interruption: 'undecided' | 'stillTracking' | 'stopped' | null;
  releaseLock: () => void;
}

export interface SessionDependencies {
  items: Pick<ItemsService, 'getItem' | 'loadItem' | 'deleteItem' | 'getNextName' | 'updateItem'>;
  unfinishedItems: UnfinishedItemsService;
  locks: Locks;
}

/** Opens and saves sessions. A lock per Item keeps two browser tabs from recording the same one. */
export function createSessions({ items, unfinishedItems, locks }: SessionDependencies) {
  async function loadTarget({ itemId, mode }: RecordingTarget): Promise<LoadedTarget | null> {
    const loadedItem = await items.loadItem(itemId);
    return loadedItem && { ...loadedItem, mode };
  }

  async function createSession(loadedItem: LoadedItem, releaseLock: () => void): Promise<Session> {
    const { id: itemId, name, color } = loadedItem.item;
    const target = loadedItem.item.target ? await loadTarget(loadedItem.item.target) : null;
    // A database call lets input through between the steps; a timer would freeze in the background.
    const recording = await runStepsAsync(loadRecording(loadedItem, target), async () => {
      await items.getItem(itemId);
    });
    return { itemId, name, color, target, recording, interruption: null, releaseLock };
  }

  /** Null when another tab is recording the Item, or has just finished or discarded it. */
  async function openSession(itemId: string): Promise<Session | null> {
    const releaseLock = await locks.tryAcquire(`recording-${itemId}`);
    if (!releaseLock) return null;
    let session: Session | null = null;
    try {
      const loadedItem = await items.loadItem(itemId);
      if (loadedItem && loadedItem.item.status !== 'saved') {
        session = await createSession(loadedItem, releaseLock);
      }
      return session;
    } finally {
      if (!session) releaseLock();
    }
  }

  function openNewSession(fields: Parameters<typeof unfinishedItems.createUnfinishedItem>[0]) {
    return locks.runExclusive(OPENING_LOCK, async () => {
      const item = await unfinishedItems.createUnfinishedItem(fields);
      return requireItem(await openSession(item.id));
    });
  }

  async function startSession(kind: RecordingKind): Promise<Session> {
    return openNewSession({ kind, name: await items.getNextName(kind) });
  }

  async function startTargetSession(target: RecordingTarget): Promise<Session> {
    const { kind, name, color, vertexCount } = requireItem(await items.getItem(target.itemId));
    if (kind === 'point' || (kind === 'path' && target.mode === 'exclusion')) {
      throw new Error(`Mode "${target.mode}" does not apply to an Item of kind "${kind}"`);
    }
    if (vertexCount >= MAX_VERTEX_COUNT) throw new UserError(VERTEX_LIMIT_MESSAGE);
    return openNewSession({ kind, name, color, target });
  }

  function restoreSession(): Promise<Session | null> {
    return locks.runExclusive(OPENING_LOCK, async () => {
      for (const item of await unfinishedItems.findUnfinishedItems()) {
        const session = await openSession(item.id);
        if (session) return { ...session, interruption: 'undecided' };
      }
      return null;
    });
  }

  /** One commit. A recording whose target was deleted becomes an Item of its own. */
  async function saveSession({ itemId, target, recording }: Session): Promise<Item> {
    const targetItem =
      target &&
      (await unfinishedItems.finishIntoTarget(itemId, (current) =>
        recording.getFinalVertices({ ...current, mode: target.mode }),
      ));
    if (targetItem) return targetItem;
    return unfinishedItems.finishItem(itemId, { vertices: recording.getFinalVertices(null) });
  }

  async function isSessionEmpty({ itemId, recording }: Session): Promise<boolean> {
    return recording.getSummary().addedCount === 0 && !(await items.getItem(itemId))?.photos.length;
  }

  return { startSession, startTargetSession, restoreSession, saveSession, isSessionEmpty };
}
