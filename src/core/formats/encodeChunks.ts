import { createCheckpoint } from '../longTask';

/** Collects a writer's output as UTF-8 without blocking input. */
export async function encodeChunks(chunks: Iterable<string>): Promise<Uint8Array> {
  const checkpoint = createCheckpoint();
  const texts: string[] = [];
  for (const chunk of chunks) {
    texts.push(chunk);
    await checkpoint(0);
  }
  return new TextEncoder().encode(texts.join(''));
}
