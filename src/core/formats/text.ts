/** Cuts `text` to at most `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** The shortest text that reads back as `value`, without an exponent, which GPX forbids. */
export function formatDecimal(value: number): string {
  return value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(20) : String(value);
}

export function formatMetres(valueM: number): string {
  return String(Math.round(valueM * 1000) / 1000);
}

export function formatUtcTime(isoTime: string): string {
  return isoTime.replace('.000Z', 'Z');
}

const ELEMENTS_PER_CHUNK = 1000;

/** Formats a long list in chunks, so that a writer's caller can stream it and yield in between. */
export function* formatInChunks<T>(
  elements: readonly T[],
  formatElement: (element: T, index: number) => string,
): Generator<string> {
  for (let start = 0; start < elements.length; start += ELEMENTS_PER_CHUNK) {
    yield elements
      .slice(start, start + ELEMENTS_PER_CHUNK)
      .map((element, index) => formatElement(element, start + index))
      .join('');
  }
}
