export interface History<T> {
  past: readonly T[];
  present: T;
  future: readonly T[];
  /** Consecutive changes with the same key, such as keystrokes in one field, form one step. */
  mergeKey: string | null;
}

/** A step holds one pointer per vertex, so this bounds the history at tens of megabytes. */
const MAX_UNDO_COUNT = 100;

export function createHistory<T>(present: T): History<T> {
  return { past: [], present, future: [], mergeKey: null };
}

export function recordChange<T>(
  history: History<T>,
  present: T,
  mergeKey: string | null = null,
): History<T> {
  if (present === history.present) return history;
  const isMerged = mergeKey !== null && mergeKey === history.mergeKey;
  const past = isMerged ? history.past : [...history.past, history.present].slice(-MAX_UNDO_COUNT);
  return { past, present, future: [], mergeKey };
}

export function undoChange<T>(history: History<T>): History<T> {
  const present = history.past.at(-1);
  if (present === undefined) return history;
  const future = [history.present, ...history.future];
  return { past: history.past.slice(0, -1), present, future, mergeKey: null };
}

export function redoChange<T>(history: History<T>): History<T> {
  const [present, ...future] = history.future;
  if (present === undefined) return history;
  return { past: [...history.past, history.present], present, future, mergeKey: null };
}
