import { UserError } from './userError';

/** How SQLite, browsers, Android and iOS describe a write that failed for lack of space. */
const STORAGE_FULL_PATTERN = /disk is full|QuotaExceeded|ENOSPC|no space left|enough space/i;

/** Rethrows `error`, as a UserError if its cause is a full disk. */
export function rethrowWriteError(error: unknown): never {
  if (!STORAGE_FULL_PATTERN.test(String(error))) throw error;
  throw new UserError(
    'Storage is full. Free up some space and try again. What you saved before is safe.',
    { cause: error },
  );
}
