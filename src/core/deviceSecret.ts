import { bytesToHex } from '@noble/hashes/utils.js';

/** 256 random bits as 64 hex digits. */
export function createDeviceSecret(): string {
  return bytesToHex(crypto.getRandomValues(new Uint8Array(32)));
}
