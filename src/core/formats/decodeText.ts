// Expo's TextDecoder supports only UTF-8. This entry point is the native one in browsers.
import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import type { Checkpoint } from '../longTask';
import { UserError } from '../userError';

const CHUNK_BYTES = 256 * 1024;
const XML_DECLARATION_PATTERN = /^\s*<\?xml[^>]*encoding\s*=\s*["']([^"']+)/i;

function getDeclaredEncoding(bytes: Uint8Array): string {
  const label = XML_DECLARATION_PATTERN.exec(String.fromCharCode(...bytes.subarray(0, 200)))?.[1];
  // A declaration that is readable as ASCII is not in UTF-16, although .NET writers say so.
  if (!label || /^utf-?16/i.test(label)) return 'utf-8';
  const encoding = normalizeEncoding(label);
  if (encoding && encoding !== 'replacement') return encoding;
  throw new UserError(`The text encoding ${label} is not supported. Save the file as UTF-8.`);
}

/** Decodes by the BOM, else the XML declaration, else as UTF-8. An encoding is never guessed. */
export async function decodeText(bytes: Uint8Array, checkpoint: Checkpoint): Promise<string> {
  const encoding = getBOMEncoding(bytes) ?? getDeclaredEncoding(bytes);
  const decoder = new TextDecoder(encoding, { fatal: true });
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await checkpoint(start / bytes.length);
    const end = start + CHUNK_BYTES;
    try {
      chunks.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch (cause) {
      throw new UserError(
        `This file's text encoding is not ${encoding.toUpperCase()}. ` +
          'Save it again as UTF-8 (in a spreadsheet, as "CSV UTF-8").',
        { cause },
      );
    }
  }
  return chunks.join('');
}
