import { escapeUTF8 } from 'entities/escape';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** XML 1.0 cannot represent these, even as character references. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Returns an empty string for empty `text`. */
export function formatTextElement(name: string, text: string): string {
  return text && `<${name}>${escapeUTF8(text.replace(FORBIDDEN_CHARACTERS, ''))}</${name}>`;
}
