import { strFromU8, strToU8 } from 'fflate';
import * as z from 'zod/mini';
import { splitIntoBatches } from '../batches';
import { MAX_PHOTO_COUNT, MAX_VERTEX_COUNT, type Item, type Vertex } from '../items/model';
import { isValidVertex, itemSchema, photoSchema } from '../items/schemas';
import { decodeVertices, encodeVertices } from '../items/vertexEncoding';
import type { Checkpoint } from '../longTask';
import { preferencesSchema, type Preferences } from '../settings';
import { UserError } from '../userError';

const FORMAT_NAME = 'gps-area-mapping-backup';
const FORMAT_VERSION = 1;
const VERTICES_PER_LINE = 500;
const NEWLINE_BYTE = 0x0a;

export const MANIFEST_PATH = 'backup.json';
export const NOT_A_BACKUP_MESSAGE =
  'This file is not a Gps Area Mapping backup. To add a GPX, KML or CSV file, use Import.';

/** Unzipped sizes, each well above the largest entry that the app writes. */
export const MAX_ENTRY_BYTES = { manifest: 10e6, item: 1e6, vertices: 20e6, photo: 20e6 };

export function getEntryPaths(itemId: string) {
  return {
    item: `items/${itemId}/item.json`,
    vertices: `items/${itemId}/vertices.jsonl`,
    getImage: (photoId: string) => `items/${itemId}/photos/${photoId}.jpg`,
    getThumbnail: (photoId: string) => `items/${itemId}/thumbnails/${photoId}.jpg`,
  };
}

/** Ids become parts of file paths and cloud keys. */
const idSchema = z.guid().check(z.lowercase());

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

// Parsing drops unknown keys, which keeps the premium flag out in both directions.
const manifestSchema = z.extend(headerSchema, {
  preferences: z.partial(preferencesSchema),
  itemIds: z.array(idSchema),
});

/** Totals are left out: restoring recalculates them from the vertices. */
const backupItemSchema = z.extend(
  z.pick(itemSchema, {
    kind: true,
    name: true,
    notes: true,
    color: true,
    deedAreaM2: true,
    createdAt: true,
    updatedAt: true,
  }),
  {
    photos: z
      .array(
        z.extend(
          z.pick(photoSchema, { vertexId: true, width: true, height: true, takenAt: true }),
          {
            id: idSchema,
          },
        ),
      )
      .check(z.maxLength(MAX_PHOTO_COUNT)),
  },
);

export type BackupItem = z.infer<typeof backupItemSchema>;

const encodeJson = (value: unknown) => strToU8(JSON.stringify(value, null, 2));
const decodeJson = (bytes: Uint8Array): unknown => JSON.parse(strFromU8(bytes));

export function encodeManifest(preferences: Preferences, itemIds: string[]): Uint8Array {
  const manifest = { format: FORMAT_NAME, version: FORMAT_VERSION, preferences, itemIds };
  return encodeJson(manifestSchema.parse(manifest));
}

export function decodeManifest(bytes: Uint8Array) {
  try {
    const manifest = decodeJson(bytes);
    if (headerSchema.parse(manifest).version <= FORMAT_VERSION) {
      return manifestSchema.parse(manifest);
    }
  } catch (cause) {
    throw new UserError(NOT_A_BACKUP_MESSAGE, { cause });
  }
  throw new UserError('This backup is from a newer version of the app. Update the app first.');
}

export function encodeBackupItem(item: Item): Uint8Array {
  return encodeJson(backupItemSchema.parse(item));
}

export function decodeBackupItem(bytes: Uint8Array): BackupItem {
  return backupItemSchema.parse(decodeJson(bytes));
}

export function* encodeVertexLines(vertices: readonly Vertex[]): Iterable<Uint8Array> {
  for (const batch of splitIntoBatches(vertices, VERTICES_PER_LINE)) {
    yield strToU8(`${encodeVertices(batch)}\n`);
  }
}

export async function decodeVertexLines(bytes: Uint8Array, checkpoint: Checkpoint) {
  let vertices: Vertex[] = [];
  let lineStart = 0;
  do {
    await checkpoint(lineStart / bytes.length);
    const lineEnd = bytes.indexOf(NEWLINE_BYTE, lineStart);
    if (lineEnd === -1) throw new Error(`The line at byte ${lineStart} is unterminated`);
    const batch = decodeVertices(strFromU8(bytes.subarray(lineStart, lineEnd)));
    if (!batch.every(isValidVertex)) throw new Error(`Invalid vertex after byte ${lineStart}`);
    vertices = vertices.concat(batch);
    lineStart = lineEnd + 1;
  } while (lineStart < bytes.length && vertices.length <= MAX_VERTEX_COUNT);

  if (vertices.length === 0 || vertices.length > MAX_VERTEX_COUNT) {
    throw new RangeError(`Vertex count ${vertices.length} is outside 1..${MAX_VERTEX_COUNT}`);
  }
  return vertices;
}
