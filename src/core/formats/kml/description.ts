import { decodeEntities } from '../xml/parseXml';

const TAG_PATTERN = /<[a-z/!][^<>]*>/gi;
const HIDDEN_CONTENT_PATTERN = /<(script|style)\b[^]*?(?:<\/\1>|$)/gi;
const LINE_END_PATTERN = /<(?:br|\/(?:p|div|tr|li|h\d))\b[^<>]*>/gi;

/** A KML description is HTML. This keeps its words and line breaks. */
export function convertHtmlToText(html: string): string {
  if (html.search(TAG_PATTERN) === -1) return decodeEntities(html);
  const text = html
    .replace(HIDDEN_CONTENT_PATTERN, '')
    .replace(/\s+|<\/t[dh]>/gi, ' ')
    .replace(LINE_END_PATTERN, '\n')
    .replace(TAG_PATTERN, '');
  const lines = text.split('\n').map((line) => line.replace(/ +/g, ' ').trim());
  return decodeEntities(lines.filter((line) => line !== '').join('\n'));
}

/** Escapes only what HTML would interpret, because GIS tools show a description verbatim. */
export function convertTextToHtml(text: string): string {
  return text.replace(/&(?=[a-z#])/gi, '&amp;').replace(/<(?=[a-z/!?])/gi, '&lt;');
}
