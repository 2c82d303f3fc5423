import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const DEVICE_ID_HEADER = 'x-device-id';

/** The device ID is part of every key, so the credential is the secret that it is derived from. */
export function getDeviceId(secret: string): string {
  return bytesToHex(sha256(utf8ToBytes(secret))).slice(0, 32);
}

export function createIdentityHeaders(secret: string): Record<string, string> {
  return { authorization: `Bearer ${secret}`, [DEVICE_ID_HEADER]: getDeviceId(secret) };
}
