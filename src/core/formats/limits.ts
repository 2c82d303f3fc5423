import { formatNumber } from '../units/formatNumber';
import { UserError } from '../userError';

/** Applies to a text file, and to the sum of the unzipped map files in an archive. */
export const MAX_TEXT_BYTES = 50_000_000;
/** Higher than MAX_TEXT_BYTES, because an archive's photos are never read. */
export const MAX_ARCHIVE_BYTES = 1_000_000_000;
const MAX_NESTING_DEPTH = 100;
export const MAX_IMPORT_POINT_COUNT = 500_000;
export const MAX_IMPORT_ITEM_COUNT = 10_000;

export function assertNestingDepth(depth: number): void {
  if (depth <= MAX_NESTING_DEPTH) return;
  throw new UserError(`This file is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
}

export function assertPointCount(pointCount: number): void {
  if (pointCount <= MAX_IMPORT_POINT_COUNT) return;
  const limit = formatNumber(MAX_IMPORT_POINT_COUNT, 0);
  throw new UserError(`One import takes at most ${limit} points. Import a smaller part.`);
}
