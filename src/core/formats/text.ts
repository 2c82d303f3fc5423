import { splitIntoBatches } from '../batches';

const ELEMENTS_PER_CHUNK = 1000;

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

/** Formats a long list in chunks, so that a writer's caller can stream it and yield in between. */
export function* formatInChunks<T>(
  elements: readonly T[],
  formatElement: (element: T, index: number) => string,
  separator = '',
): Generator<string> {
  let index = 0;
  for (const batch of splitIntoBatches(elements, ELEMENTS_PER_CHUNK)) {
    if (index > 0) yield separator;
    yield batch.map((element) => formatElement(element, index++)).join(separator);
  }
}
