import { createStore } from 'zustand/vanilla';
import { cloudCopySchema, createCloudCopy, type CloudCopy } from '../../core/sharing/cloudCopy';
import type { ExportRecords } from '../../core/sharing/cloudStatus';
import {
  createExportJob,
  exportJobSchema,
  type ExportChannel,
  type ExportJob,
} from '../../core/sharing/exportJob';
import { UserError } from '../../core/userError';
import type { Store } from '../../store/openStore';

function indexById<T extends { id: string }>(documents: T[]): Map<string, T> {
  return new Map(documents.map((document) => [document.id, document]));
}

function applyChange<T>(documents: ReadonlyMap<string, T>, id: string, document: T | null) {
  const nextDocuments = new Map(documents);
  if (document) nextDocuments.set(id, document);
  else nextDocuments.delete(id);
  return nextDocuments;
}

export type ExportRecordStore = Awaited<ReturnType<typeof openExportRecordStore>>;

/** The durable ExportJobs and CloudCopies. `state` mirrors them, and can lag behind another tab. */
export async function openExportRecordStore(store: Store) {
  const [jobs, copies] = await Promise.all([
    store.openCollection({ name: 'exportJobs', schema: exportJobSchema }),
    store.openCollection({ name: 'cloudCopies', schema: cloudCopySchema }),
  ]);
  const initialRecords = {
    jobs: indexById(await jobs.listDocuments()),
    copies: indexById(await copies.listDocuments()),
  };
  const state = createStore<ExportRecords>(() => initialRecords);
  jobs.watchChanges((id, job) =>
    state.setState((records) => ({ jobs: applyChange(records.jobs, id, job) })),
  );
  copies.watchChanges((id, copy) =>
    state.setState((records) => ({ copies: applyChange(records.copies, id, copy) })),
  );

  return {
    state,
    jobs,
    copies,

    /** Also removes the channel's earlier jobs, except cloud jobs that can still run or be retried. */
    async addJob(channel: ExportChannel, itemIds: readonly string[]): Promise<ExportJob> {
      for (const job of await jobs.listDocuments()) {
        const isResumable = job.channel === 'cloud' && job.state !== 'done';
        if (job.channel === channel && !isResumable) await jobs.removeDocument(job.id);
      }
      const job = createExportJob(channel, itemIds);
      await jobs.putDocument(job);
      return job;
    },

    async setJobState(jobId: string, state: 'pending' | 'running' | 'done') {
      await jobs.updateDocument(jobId, (job) => job && { ...job, state });
    },

    async failJob(jobId: string, cause: unknown) {
      const error = cause instanceof UserError ? cause.message : String(cause);
      await jobs.updateDocument(jobId, (job) => job && { ...job, state: 'failed' as const, error });
    },

    /** Creates the copy if it does not exist. */
    updateCopy(itemId: string, getPatch: (copy: CloudCopy) => Partial<CloudCopy>) {
      return copies.updateDocument(itemId, (storedCopy) => {
        const copy = storedCopy ?? createCloudCopy(itemId);
        return { ...copy, ...getPatch(copy) };
      });
    },
  };
}
