import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { UserError } from '../../core/userError';
import { OfflineError } from '../../core/sharing/offlineError';
import { ExportStoreError } from '../../ports/exportStore';
import type { Network } from '../../ports/network';

export interface RetryPolicy {
  timeoutMs: number;
  /** One entry per retry. */
  backoffDelaysMs: readonly number[];
  /** From a removal's last retry to the next pass, since a removal has no Retry button. */
  removalRetryDelayMs: number;
}

export const DEFAULT_RETRY_POLICY: RetryPolicy = {
  timeoutMs: 30_000,
  backoffDelaysMs: [1000, 2000, 4000],
  removalRetryDelayMs: 60_000,
};

/** A longer `Retry-After` fails the job with the time to wait, instead of blocking the queue. */
const MAX_RETRY_AFTER_MS = 5 * 60_000;

/** `status` is null when no answer arrived. */
function isTransient(status: number | null): boolean {
  return status === null || status === 408 || status === 429 || status >= 500;
}

function isAuthFailure(status: number | null): boolean {
  return status === 401 || status === 403;
}

function describeFailure(status: number | null, retryAfterMs: number): string {
  if (status === null) return 'The cloud server did not answer. Check your connection.';
  if (isAuthFailure(status)) return 'The cloud server did not accept this device.';
  if (status === 413) {
    return 'Your cloud space is full, or a file is too large. Remove cloud copies that you no longer need.';
  }
  if (retryAfterMs > 0) {
    const delay = formatDistanceStrict(retryAfterMs, 0, { roundingMethod: 'ceil' });
    return `The cloud server is busy. Try again in ${delay}.`;
  }
  return `The cloud server could not do this (error ${status}). Try again later.`;
}

/** Rejects with an OfflineError, or with a UserError that gives the reason for the last failure. */
export type SendRequest = <T>(request: (signal: AbortSignal) => Promise<T>) => Promise<T>;

export function createRequestSender(network: Network, policy = DEFAULT_RETRY_POLICY): SendRequest {
  async function assertOnline() {
    if (!(await network.isOnline())) throw new OfflineError();
  }

  const sendWithTimeout: SendRequest = (request) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), policy.timeoutMs);
    return request(controller.signal).finally(() => clearTimeout(timer));
  };

  return async (request) => {
    const backoffDelaysMs = [...policy.backoffDelaysMs];
    let hasRetriedAuth = false;
    for (;;) {
      await assertOnline();
      try {
        return await sendWithTimeout(request);
      } catch (error) {
        if (error instanceof UserError) throw error;
        await assertOnline();
        const response = error instanceof ExportStoreError ? error : null;
        const status = response?.status ?? null;
        const retryAfterMs = response?.retryAfterMs ?? 0;
        if (isAuthFailure(status) && !hasRetriedAuth) {
          hasRetriedAuth = true;
          continue;
        }
        const backoffMs = backoffDelaysMs.shift();
        if (!isTransient(status) || backoffMs === undefined || retryAfterMs > MAX_RETRY_AFTER_MS) {
          throw new UserError(describeFailure(status, retryAfterMs), { cause: error });
        }
        await new Promise((resolve) => setTimeout(resolve, Math.max(backoffMs, retryAfterMs)));
      }
    }
  };
}
