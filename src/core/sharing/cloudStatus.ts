import type { Item } from '../items/model';
import { isCopyCurrent, type CloudCopy } from './cloudCopy';
import { isQueuedCloudJob, type ExportJob } from './exportJob';

export interface ExportRecords {
  jobs: ReadonlyMap<string, ExportJob>;
  /** By Item ID. */
  copies: ReadonlyMap<string, CloudCopy>;
}

export type CloudStatus =
  | { kind: 'notExported' | 'outdated' }
  | { kind: 'queued'; jobIds: string[] }
  | { kind: 'failed'; reason: string }
  | { kind: 'current'; exportedAt: string };

/** The status of one Item, or the combined status of several. */
export function getCloudStatus(items: readonly Item[], records: ExportRecords): CloudStatus {
  const getCopy = (item: Item) => {
    const copy = records.copies.get(item.id);
    return copy && !copy.isDiscarded ? copy : null;
  };
  const findJobs = (jobItems: readonly Item[]) => {
    const itemIds = new Set(jobItems.map((item) => item.id));
    return [...records.jobs.values()].filter(
      (job) => job.channel === 'cloud' && job.itemIds.some((itemId) => itemIds.has(itemId)),
    );
  };
  const queuedJobs = findJobs(items).filter(isQueuedCloudJob);
  if (queuedJobs.length > 0) return { kind: 'queued', jobIds: queuedJobs.map((job) => job.id) };

  const outdatedItems = items.filter((item) => !isCopyCurrent(getCopy(item), item));
  const reason = findJobs(outdatedItems).find((job) => job.state === 'failed')?.error;
  if (reason) return { kind: 'failed', reason };

  const exportTimes = items.flatMap((item) => getCopy(item)?.csv?.exportedAt ?? []);
  const exportedAt = exportTimes.sort().at(-1);
  if (exportedAt && outdatedItems.length === 0) return { kind: 'current', exportedAt };
  return { kind: outdatedItems.some(getCopy) ? 'outdated' : 'notExported' };
}
