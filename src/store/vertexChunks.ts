import * as z from 'zod/mini';
import { splitIntoBatches } from '../core/batches';
import type { Vertex } from '../core/items/model';
import { decodeVertices, encodeVertices } from '../core/items/vertexEncoding';
import type { CollectionDefinition } from './collectionDefinition';
import type { Table } from './table';

/** Part of the stored format: every chunk of an Item but the last holds exactly this many. */
const CHUNK_SIZE = 256;
const MAX_TAIL_SIZE = 32;
/** Left in the tail when it overflows, so that Undo and replacing the last vertex stay cheap. */
const MIN_TAIL_SIZE = 4;
/** Chunks per database call. Input events are handled between calls. */
export const CHUNK_BATCH_SIZE = 16;

const chunkSchema = z.object({ id: z.string(), vertices: z.string() });
export type ChunkDocument = z.infer<typeof chunkSchema>;
export const CHUNKS: CollectionDefinition<ChunkDocument> = { name: 'chunks', schema: chunkSchema };

/** Where an Item's vertices are: its immutable chunks in order, then the encoded tail. */
export const vertexLayoutSchema = z.object({
  // Checking each element would make the cost of an append grow with the track.
  chunkNumbers: z.custom<number[]>(Array.isArray),
  chunkedCount: z.int(),
  tail: z.string(),
});
export type VertexLayout = z.infer<typeof vertexLayoutSchema>;

export const EMPTY_LAYOUT: VertexLayout = { chunkNumbers: [], chunkedCount: 0, tail: '[]' };

export function getChunkIds(itemId: string, chunkNumbers: number[]): string[] {
  return chunkNumbers.map((chunkNumber) => getChunkId(itemId, chunkNumber));
}

function getChunkId(itemId: string, chunkNumber: number): string {
  return `${itemId}:${chunkNumber}`;
}

export function getChunkOwnerId(chunkId: string): string {
  return chunkId.slice(0, chunkId.lastIndexOf(':'));
}

interface NewChunk {
  id: string;
  vertices: Vertex[];
}

/** `newChunks` are written before the Item commits `layout`; obsolete ones are removed after. */
export interface LayoutPlan {
  layout: VertexLayout;
  newChunks?: NewChunk[];
  obsoleteChunkIds?: string[];
}

/** Plans the first `keptChunkCount` chunks of `layout`, all full, followed by `vertices`. */
export function planLayout(
  itemId: string,
  layout: VertexLayout,
  vertices: readonly Vertex[],
  keptChunkCount = 0,
): LayoutPlan {
  const tailStart = vertices.length > MAX_TAIL_SIZE ? vertices.length - MIN_TAIL_SIZE : 0;
  const batches = splitIntoBatches(vertices.slice(0, tailStart), CHUNK_SIZE);
  const firstNumber = (layout.chunkNumbers.at(-1) ?? -1) + 1;
  const newNumbers = batches.map((_, index) => firstNumber + index);
  return {
    layout: {
      chunkNumbers: layout.chunkNumbers.slice(0, keptChunkCount).concat(newNumbers),
      chunkedCount: keptChunkCount * CHUNK_SIZE + tailStart,
      tail: encodeVertices(vertices.slice(tailStart)),
    },
    newChunks: batches.map((batch, index) => ({
      id: getChunkId(itemId, firstNumber + index),
      vertices: batch,
    })),
    obsoleteChunkIds: getChunkIds(itemId, layout.chunkNumbers.slice(keptChunkCount)),
  };
}

/** Callers hold the database lock. */
export function createVertexChunks(table: Table<ChunkDocument>) {
  /** The vertices from `startIndex` to the end. */
  async function readVertices(itemId: string, layout: VertexLayout, startIndex = 0) {
    const tail = decodeVertices(layout.tail);
    if (startIndex >= layout.chunkedCount) return tail.slice(startIndex - layout.chunkedCount);

    const chunkNumbers = layout.chunkNumbers.slice(Math.floor(startIndex / CHUNK_SIZE));
    const vertices: Vertex[] = [];
    for (const ids of splitIntoBatches(getChunkIds(itemId, chunkNumbers), CHUNK_BATCH_SIZE)) {
      const chunks = await table.readMany(ids);
      for (const id of ids) {
        const chunk = chunks.get(id);
        if (!chunk) throw new Error(`Vertex chunk ${id} is missing`);
        vertices.push(...decodeVertices(chunk.vertices));
      }
    }
    return vertices.slice(startIndex % CHUNK_SIZE).concat(tail);
  }

  async function writeChunks(chunks: NewChunk[]) {
    for (const batch of splitIntoBatches(chunks, CHUNK_BATCH_SIZE)) {
      // An interrupted write can have left unreferenced chunks with these ids.
      const leftovers = await table.readMany(batch.map((chunk) => chunk.id));
      await table.commitWrites(
        batch.map(({ id, vertices }) => ({
          previous: leftovers.get(id),
          next: { id, vertices: encodeVertices(vertices) },
        })),
      );
    }
  }

  /** Plans the first `keepCount` vertices followed by `appended`; usually only the tail changes. */
  async function planTail(
    itemId: string,
    layout: VertexLayout,
    keepCount: number,
    appended: readonly Vertex[],
  ): Promise<LayoutPlan> {
    async function spliceFrom(startIndex: number) {
      const stored = await readVertices(itemId, layout, startIndex);
      return stored.slice(0, keepCount - startIndex).concat(appended);
    }

    const { chunkedCount } = layout;
    if (keepCount >= chunkedCount && keepCount + appended.length <= chunkedCount + MAX_TAIL_SIZE) {
      const tail = encodeVertices(await spliceFrom(chunkedCount));
      return { layout: { ...layout, tail } };
    }
    const keptChunkCount = Math.floor(Math.min(keepCount, chunkedCount) / CHUNK_SIZE);
    const vertices = await spliceFrom(keptChunkCount * CHUNK_SIZE);
    return planLayout(itemId, layout, vertices, keptChunkCount);
  }

  async function removeChunks(chunkIds: string[]) {
    for (const ids of splitIntoBatches(chunkIds, CHUNK_BATCH_SIZE)) {
      const chunks = [...(await table.readMany(ids)).values()];
      await table.commitWrites(chunks.map((previous) => ({ previous, next: null })));
    }
  }

  return { readVertices, planTail, writeChunks, removeChunks };
}

export type VertexChunks = ReturnType<typeof createVertexChunks>;
