import { createStore } from 'zustand/vanilla';
import { getActiveLink, getOrphanedPhotoIds, type ShareLink } from '../../core/sharing/cloudCopy';
import { isQueuedCloudJob, type ExportJob } from '../../core/sharing/exportJob';
import { OfflineError } from '../../core/sharing/offlineError';
import { UserError } from '../../core/userError';
import type { Adapters } from '../../ports/adapters';
import { ExportStoreError, type ExportStore } from '../../ports/exportStore';
import type { ItemsService } from '../items/createItemsService';
import type { ExportRecordStore } from '../sharing/exportRecordStore';
import { createExportQueue, type QueueState } from './exportQueue';
import { createItemTransfer } from './itemTransfer';
import { createRequestSender, DEFAULT_RETRY_POLICY, type RetryPolicy } from './requestSender';

interface Dependencies extends Pick<Adapters, 'device' | 'files' | 'locks' | 'network'> {
  exportStore: ExportStore;
  items: ItemsService;
  records: ExportRecordStore;
  retryPolicy?: RetryPolicy;
}

export type CloudService = ReturnType<typeof createCloudService>;

/** Resumes unfinished uploads and removals at once, on reconnection and on return to the app. */
export function createCloudService(dependencies: Dependencies) {
  const { device, exportStore, items, locks, network, records } = dependencies;
  const { retryPolicy = DEFAULT_RETRY_POLICY } = dependencies;
  const state = createStore<QueueState>(() => ({ isOnline: true, progress: null }));
  const sendRequest = createRequestSender(network, retryPolicy);
  const transfer = createItemTransfer({ ...dependencies, sendRequest });
  const queue = createExportQueue({
    locks,
    network,
    records,
    transfer,
    retryPolicy,
    setState: state.setState,
  });

  function resumeQueue(): void {
    const { jobs, copies } = records.state.getState();
    if (copies.size === 0 && ![...jobs.values()].some(isQueuedCloudJob)) return;
    queue.startPass();
  }

  async function removeFromJobs(jobs: ExportJob[], itemIds: readonly string[]): Promise<void> {
    const removedIds = new Set(itemIds);
    for (const { id, channel } of jobs) {
      if (channel !== 'cloud') continue;
      await records.jobs.updateDocument(id, (job) => {
        const keptIds = job?.itemIds.filter((itemId) => !removedIds.has(itemId)) ?? [];
        return job && keptIds.length > 0 ? { ...job, itemIds: keptIds } : null;
      });
    }
  }

  /** A file that is being sent is finished first. */
  async function cancelExport(itemIds: readonly string[]): Promise<void> {
    await removeFromJobs(await records.jobs.listDocuments(), itemIds);
  }

  async function setDiscarded(itemIds: readonly string[], isDiscarded: boolean): Promise<void> {
    for (const copy of await records.copies.listDocuments()) {
      if (copy.isDiscarded === isDiscarded || !itemIds.includes(copy.id)) continue;
      if (isDiscarded && getActiveLink(copy)) await revokeLink(copy.id);
      await records.updateCopy(copy.id, () => ({ isDiscarded }));
    }
  }

  /** Revokes the Items' links and queues the removal of their remote files. The Items stay. */
  async function removeCopies(itemIds: readonly string[]): Promise<void> {
    await cancelExport(itemIds);
    await setDiscarded(itemIds, true).finally(resumeQueue);
  }

  /** Resolves with the job's ID once it is durable. It replaces the Items' earlier jobs. */
  async function exportItems(itemIds: readonly string[]): Promise<string> {
    await setDiscarded(itemIds, false);
    const earlierJobs = await records.jobs.listDocuments();
    const job = await records.addJob('cloud', itemIds);
    await removeFromJobs(earlierJobs, itemIds);
    resumeQueue();
    return job.id;
  }

  async function ensureLink(itemId: string): Promise<ShareLink> {
    const activeLink = getActiveLink(await records.copies.getDocument(itemId));
    if (activeLink) return activeLink;
    try {
      const link = await sendRequest((signal) => exportStore.createLink(itemId, signal));
      await records.updateCopy(itemId, () => ({ link }));
      return link;
    } catch (error) {
      const cause = error instanceof UserError && error.cause;
      if (!(cause instanceof ExportStoreError && cause.status === 404)) throw error;
      // The server lost the files, or the app's data was restored onto a device with a new secret.
      await records.updateCopy(itemId, () => ({ csv: null, uploadedPhotoIds: [] }));
      throw new UserError('The cloud copy is missing. Export it again.', { cause });
    }
  }

  /** Exports the Items, then returns their links by Item ID. */
  async function exportWithLinks(itemIds: readonly string[]): Promise<Map<string, ShareLink>> {
    const jobId = await exportItems(itemIds);
    await queue.requestPass();
    const job = await records.jobs.getDocument(jobId);
    if (job && isQueuedCloudJob(job)) throw new OfflineError();
    if (job?.state !== 'done') throw new UserError(job?.error ?? 'The export was cancelled.');
    const links = new Map<string, ShareLink>();
    for (const itemId of itemIds) links.set(itemId, await ensureLink(itemId));
    return links;
  }

  /** Not queued, so that a link never looks revoked while it still works. */
  async function revokeLink(itemId: string): Promise<void> {
    await sendRequest((signal) => exportStore.revokeLink(itemId, signal));
    await records.updateCopy(itemId, () => ({ link: null }));
  }

  network.watchConnectivity(resumeQueue);
  device.watchForeground((isForeground) => isForeground && resumeQueue());
  items.watchChanges((itemId, item) => {
    const copy = records.state.getState().copies.get(itemId);
    if (copy && (!item || getOrphanedPhotoIds(copy, item).length > 0)) resumeQueue();
  });
  resumeQueue();

  return {
    state,
    records: records.state,
    exportItems,
    cancelExport,
    removeCopies,
    exportWithLinks,
    ensureLink,
    revokeLink,
    /** Resolves when all queued work has finished, failed, or been deferred until reconnection. */
    drainQueue: () => queue.requestPass(),
  };
}
