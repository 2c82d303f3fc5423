import type { ShareLink } from '../core/sharing/cloudCopy';

/** The store answered, but not with success. Any other rejection means that no answer arrived. */
export class ExportStoreError extends Error {
  override name = 'ExportStoreError';
  readonly status: number;
  readonly retryAfterMs: number | null;

  constructor(status: number, retryAfterMs: number | null = null) {
    super(`The export store answered with status ${status}`);
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Each call makes one attempt. Timeouts (through `signal`) and retries are the caller's. */
export interface ExportStore {
  /** Resolves once the file is durable. Replaces an existing file. */
  put(key: string, file: Uint8Array, signal: AbortSignal): Promise<void>;
  /** Succeeds when the key does not exist. Removing an Item's CSV also revokes its link. */
  remove(key: string, signal: AbortSignal): Promise<void>;
  /** Replaces the Item's previous link. The Item's CSV must be stored. */
  createLink(itemId: string, signal: AbortSignal): Promise<ShareLink>;
  revokeLink(itemId: string, signal: AbortSignal): Promise<void>;
}
