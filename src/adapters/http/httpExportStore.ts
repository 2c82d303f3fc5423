import { getContentType } from '../../core/protocol/exportKey';
import { createIdentityHeaders } from '../../core/protocol/identity';
import { linkResponseSchema } from '../../core/protocol/link';
import type { Device } from '../../ports/device';
import { ExportStoreError, type ExportStore } from '../../ports/exportStore';

interface ExportRequest {
  method: 'PUT' | 'POST' | 'DELETE';
  signal: AbortSignal;
  headers?: Record<string, string>;
  body?: Uint8Array;
}

/** `Retry-After` holds either a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number | null {
  if (header === null) return null;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs);
}

export function createHttpExportStore(
  serverUrl: string,
  device: Pick<Device, 'getSecret'>,
): ExportStore {
  const baseUrl = serverUrl.replace(/\/+$/, '');

  async function sendRequest(path: string, request: ExportRequest, expectedStatus: number) {
    // On phones the global fetch is expo/fetch, which passes a Uint8Array to native code as is.
    const response = await fetch(baseUrl + path, {
      ...(request as RequestInit),
      headers: { ...request.headers, ...createIdentityHeaders(await device.getSecret()) },
      credentials: 'omit',
    });
    // The status is matched exactly, because a captive portal answers any request with 200.
    if (response.status !== expectedStatus) {
      const retryAfterMs = parseRetryAfterMs(response.headers.get('retry-after'));
      throw new ExportStoreError(response.status, retryAfterMs);
    }
    return response;
  }

  return {
    async put(key, body, signal) {
      const headers = { 'content-type': getContentType(key) };
      await sendRequest(`/exports/${key}`, { method: 'PUT', headers, body, signal }, 204);
    },
    async remove(key, signal) {
      await sendRequest(`/exports/${key}`, { method: 'DELETE', signal }, 204);
    },
    async createLink(itemId, signal) {
      const response = await sendRequest(`/links/${itemId}`, { method: 'POST', signal }, 201);
      const { path, expiresAt } = linkResponseSchema.parse(await response.json());
      return { url: baseUrl + path, expiresAt };
    },
    async revokeLink(itemId, signal) {
      await sendRequest(`/links/${itemId}`, { method: 'DELETE', signal }, 204);
    },
  };
}

/** The store at the build's EXPO_PUBLIC_EXPORT_URL, or null when the variable is not set. */
export function createConfiguredExportStore(device: Pick<Device, 'getSecret'>): ExportStore | null {
  const serverUrl = process.env.EXPO_PUBLIC_EXPORT_URL;
  return serverUrl ? createHttpExportStore(serverUrl, device) : null;
}
