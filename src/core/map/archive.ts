import * as z from 'zod/mini';

/** What the map needs to know about a PMTiles archive without opening it. */
export const archiveInfoSchema = z.object({
  name: z.string(),
  sizeBytes: z.number(),
  tileKind: z.enum(['raster', 'vector']),
  vectorLayerIds: z.array(z.string()),
  bounds: z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() }),
  credit: z.string(),
});

export type ArchiveInfo = z.infer<typeof archiveInfoSchema>;
