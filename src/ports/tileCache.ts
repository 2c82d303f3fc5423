export const MAX_TILE_CACHE_BYTES = 250_000_000;

/** The tiles that MapView has downloaded. The least recently used ones are evicted first. */
export interface TileCache {
  getSizeBytes(): Promise<number>;
  clearTiles(): Promise<void>;
}
