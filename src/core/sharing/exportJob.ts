export type ExportChannel = 'email' | 'sms' | 'cloud' | 'file';
export type ExportJobState = 'pending' | 'running' | 'done' | 'failed';

export interface ExportJob {
  id: string;
  itemIds: string[];
  channel: ExportChannel;
  state: ExportJobState;
  /** The reason for a failure, worded for the user. */
  error: string | null;
  createdAt: string;
}

export function createExportJob(channel: ExportChannel, itemIds: readonly string[]): ExportJob {
  return {
    id: crypto.randomUUID(),
    itemIds: [...itemIds],
    channel,
    state: 'pending',
    error: null,
    createdAt: new Date().toISOString(),
  };
}

export function isJobActive(job: ExportJob): boolean {
  return job.state === 'pending' || job.state === 'running';
}
