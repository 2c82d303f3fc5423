import pLimit from 'p-limit';
import { isQueuedCloudJob, type ExportJob } from '../../core/sharing/exportJob';
import { OfflineError } from '../../core/sharing/offlineError';
import type { Locks } from '../../ports/locks';
import type { Network } from '../../ports/network';
import type { ExportRecordStore } from '../sharing/exportRecordStore';
import type { ItemTransfer } from './itemTransfer';
import type { RetryPolicy } from './requestSender';

export interface QueueState {
  /** As of the queue's last pass. */
  isOnline: boolean;
  /** Null unless this tab is running a job. */
  progress: { jobId: string; sentFileCount: number; totalFileCount: number } | null;
}

interface Dependencies {
  locks: Locks;
  network: Network;
  records: ExportRecordStore;
  transfer: ItemTransfer;
  retryPolicy: RetryPolicy;
  setState: (patch: Partial<QueueState>) => void;
}

/** Keeps no work in memory: each pass reads what is left to do from the store. */
export function createExportQueue(dependencies: Dependencies) {
  const { locks, network, records, transfer, retryPolicy, setState } = dependencies;
  const passQueue = pLimit(1);
  let lastPass = Promise.resolve();
  let isRemovalDue = false;
  let removalRetryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Planned anew for each file, so that a cancellation, an edit or a deletion applies at once. */
  async function findNextUpload(jobId: string, itemId: string) {
    const job = await records.jobs.getDocument(jobId);
    return job?.itemIds.includes(itemId) ? (await transfer.planUploads(itemId))[0] : undefined;
  }

  async function uploadItems({ id: jobId, itemIds }: ExportJob): Promise<void> {
    let totalFileCount = 0;
    for (const itemId of itemIds) totalFileCount += (await transfer.planUploads(itemId)).length;
    let sentFileCount = 0;
    for (const itemId of itemIds) {
      let uploadFile = await findNextUpload(jobId, itemId);
      while (uploadFile) {
        totalFileCount = Math.max(totalFileCount, sentFileCount + 1);
        setState({ progress: { jobId, sentFileCount, totalFileCount } });
        await uploadFile();
        sentFileCount++;
        // A link shows a deleted Item or photo until it is removed, so that does not wait for the job.
        if (isRemovalDue) await removeAllOrphans();
        uploadFile = await findNextUpload(jobId, itemId);
      }
    }
  }

  async function runJob(job: ExportJob): Promise<void> {
    try {
      await records.setJobState(job.id, 'running');
      await uploadItems(job);
      await records.setJobState(job.id, 'done');
    } catch (error) {
      if (error instanceof OfflineError) await records.setJobState(job.id, 'pending');
      else await records.failJob(job.id, error);
    } finally {
      setState({ progress: null });
    }
  }

  /** A removal that fails stays in its CloudCopy, and the next pass tries it again. */
  async function removeAllOrphans(): Promise<void> {
    isRemovalDue = false;
    clearTimeout(removalRetryTimer);
    try {
      for (const copy of await records.copies.listDocuments()) await transfer.removeOrphans(copy);
    } catch (error) {
      if (error instanceof OfflineError) return;
      console.warn('Failed to remove a cloud copy', error);
      removalRetryTimer = setTimeout(startPass, retryPolicy.removalRetryDelayMs);
    }
  }

  async function runPass(): Promise<void> {
    const isOnline = await network.isOnline();
    setState({ isOnline });
    if (!isOnline) return;
    // Removals come first, because they free the quota that a job may need.
    await removeAllOrphans();
    const jobs = (await records.jobs.listDocuments()).filter(isQueuedCloudJob);
    jobs.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    for (const job of jobs) await runJob(job);
    // A file can have been deleted just before its upload was recorded in the CloudCopy.
    if (jobs.length > 0) await removeAllOrphans();
  }

  /** Resolves after a pass that starts after this call. Only one tab runs a pass at a time. */
  function requestPass(): Promise<void> {
    isRemovalDue = true;
    if (passQueue.pendingCount === 0) {
      lastPass = passQueue(() => locks.runExclusive('cloudExport', runPass));
    }
    return lastPass;
  }

  function startPass(): void {
    requestPass().catch((error: unknown) => console.warn('The export queue failed', error));
  }

  return { requestPass, startPass };
}
