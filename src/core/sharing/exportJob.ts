import * as z from 'zod/mini';

export const exportJobSchema = z.object({
  id: z.string(),
  itemIds: z.array(z.string()),
  channel: z.enum(['email', 'sms', 'cloud', 'file']),
  state: z.enum(['pending', 'running', 'done', 'failed']),
  /** The reason for a failure, worded for the user. */
  error: z.nullable(z.string()),
  createdAt: z.string(),
});

export type ExportJob = z.infer<typeof exportJobSchema>;
export type ExportChannel = ExportJob['channel'];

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

/** A `running` job counts, because the process that ran it may have ended. */
export function isQueuedCloudJob({ channel, state }: ExportJob): boolean {
  return channel === 'cloud' && (state === 'pending' || state === 'running');
}
