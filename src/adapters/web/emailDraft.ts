import { base64 } from '@scure/base';

export interface DraftAttachment {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

const CRLF = '\r\n';
/** Cannot occur in a part, because every body is base64 and every header value is encoded. */
const BOUNDARY = '=_gps-area-mapping';

function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** RFC 2047 encoded words. Nine code points a word keep each line within 76 characters. */
function encodeHeaderText(text: string): string {
  const words = text.match(/.{1,9}/gsu) ?? [];
  return words.map((word) => `=?UTF-8?B?${base64.encode(encodeUtf8(word))}?=`).join(`${CRLF} `);
}

/** A quoted string for a plain name, and an RFC 2231 extended value for any other. */
function encodeFileNameParameter(name: string): string {
  if (/^[\w .()-]+$/.test(name)) return `filename="${name}"`;
  const escapes = Array.from(encodeUtf8(name), (byte) => `%${byte.toString(16).padStart(2, '0')}`);
  return `filename*=UTF-8''${escapes.join('').toUpperCase()}`;
}

function formatPart(headers: string[], bytes: Uint8Array): string {
  const body = base64.encode(bytes).replace(/.{76}(?=.)/g, `$&${CRLF}`);
  const lines = [`--${BOUNDARY}`, ...headers, 'Content-Transfer-Encoding: base64', '', body, ''];
  return lines.join(CRLF);
}

/** An .eml file that mail programs open as an unsent message. */
export function createEmailDraft(email: {
  subject: string;
  body: string;
  attachments: DraftAttachment[];
}): Blob {
  const headers = [
    'X-Unsent: 1',
    `Subject: ${encodeHeaderText(email.subject)}`,
    'MIME-Version: 1.0',
    `Content-Type: multipart/mixed; boundary="${BOUNDARY}"`,
  ];
  const attachmentParts = email.attachments.map(({ name, mimeType, bytes }) => {
    const disposition = `Content-Disposition: attachment; ${encodeFileNameParameter(name)}`;
    return formatPart([`Content-Type: ${mimeType}`, disposition], bytes);
  });
  return new Blob(
    [
      headers.join(CRLF) + CRLF + CRLF,
      formatPart(['Content-Type: text/plain; charset=UTF-8'], encodeUtf8(email.body)),
      ...attachmentParts,
      `--${BOUNDARY}--${CRLF}`,
    ],
    { type: 'message/rfc822' },
  );
}
