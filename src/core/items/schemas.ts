import * as z from 'zod/mini';
import { isValidPosition } from '../geo/position';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, MAX_PHOTO_COUNT, MAX_VERTEX_COUNT } from './model';
import type { Item, Vertex, VertexSource } from './model';

const VERTEX_SOURCES = new Set<VertexSource>(['gps', 'manual', 'search', 'map', 'import']);
/** `Date.parse` alone accepts arbitrary text that contains a year. */
const ISO_CHARACTERS = /^[\d:.TZ+-]+$/;

/** Not a zod schema, which takes seconds for 50,000 vertices without a JIT compiler. */
export function isValidVertex(vertex: Vertex): boolean {
  return (
    typeof vertex.id === 'string' &&
    typeof vertex.lat === 'number' &&
    typeof vertex.lon === 'number' &&
    isValidPosition(vertex) &&
    Number.isInteger(vertex.part) &&
    vertex.part >= 0 &&
    (vertex.accuracyM === null || Number.isFinite(vertex.accuracyM)) &&
    (vertex.altitudeM === null || Number.isFinite(vertex.altitudeM)) &&
    (vertex.recordedAt === null || isTimestamp(vertex.recordedAt)) &&
    VERTEX_SOURCES.has(vertex.source) &&
    typeof vertex.followsGap === 'boolean'
  );
}

function isTimestamp(value: unknown): boolean {
  return (
    typeof value === 'string' && ISO_CHARACTERS.test(value) && !Number.isNaN(Date.parse(value))
  );
}

/** With a fixed precision, times compare correctly as strings. */
const sortableTimeSchema = z.iso.datetime({ precision: 3 });

export const photoSchema = z.object({
  id: z.string(),
  vertexId: z.nullable(z.string()),
  localUri: z.string(),
  width: z.int().check(z.positive()),
  height: z.int().check(z.positive()),
  takenAt: z.iso.datetime(),
  remoteKey: z.nullable(z.string()),
  uploadState: z.enum(['local', 'uploading', 'uploaded', 'failed']),
});

/** `z.number()` rejects NaN and Infinity, which JSON would store as null. */
export const itemSchema = z.object({
  id: z.string(),
  kind: z.enum(['path', 'area', 'point']),
  name: z.string().check(z.regex(/\S/), z.maxLength(MAX_NAME_LENGTH)),
  notes: z.string().check(z.maxLength(MAX_NOTES_LENGTH)),
  status: z.enum(['recording', 'paused', 'saved']),
  color: z.string().check(z.regex(/^#[0-9a-f]{6}$/i)),
  deedAreaM2: z.nullable(z.number().check(z.positive())),
  photos: z.array(photoSchema).check(z.maxLength(MAX_PHOTO_COUNT)),
  target: z.optional(z.object({ itemId: z.string(), mode: z.enum(['extend', 'exclusion']) })),
  cursor: z.optional(z.object({ nextPart: z.int(), pinnedCount: z.int() })),
  createdAt: sortableTimeSchema,
  updatedAt: sortableTimeSchema,
  areaM2: z.nullable(z.number()),
  lengthM: z.number(),
  perimeterM: z.nullable(z.number()),
  vertexCount: z.int().check(z.gte(0), z.lte(MAX_VERTEX_COUNT)),
  areaMarginM2: z.nullable(z.number()),
  hasCrossing: z.boolean(),
  bounds: z.nullable(
    z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  ),
  preview: z.array(z.array(z.object({ lat: z.number(), lon: z.number() }))),
}) satisfies z.ZodMiniType<Item>;
