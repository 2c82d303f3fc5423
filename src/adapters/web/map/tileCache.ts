import { Dexie, type EntityTable } from 'dexie';
import { MAX_TILE_CACHE_BYTES, type TileCache } from '../../../ports/tileCache';

interface CachedTile {
  url: string;
  body: ArrayBuffer;
  sizeBytes: number;
  usedAtMs: number;
  expiresAtMs: number;
  /** The server forbids use after `expiresAtMs`, even offline. */
  mustRevalidate: boolean;
}

export interface WebTileCache extends TileCache {
  /** An HTTP failure rejects with an error that has its `status`. */
  loadTile(url: string, signal: AbortSignal): Promise<ArrayBuffer>;
}

const HOUR_MS = 3_600_000;
const DEFAULT_MAX_AGE_S = 86_400;

function readCachePolicy(headers: Headers) {
  const cacheControl = headers.get('Cache-Control')?.toLowerCase() ?? '';
  const maxAgeS = Number(/\bmax-age=(\d+)/.exec(cacheControl)?.[1] ?? DEFAULT_MAX_AGE_S);
  return {
    isStorable: !/no-store|no-cache/.test(cacheControl),
    expiresAtMs: Date.now() + maxAgeS * 1000,
    mustRevalidate: cacheControl.includes('must-revalidate'),
  };
}

/** The map must draw even when the cache cannot be read or written, as on a full disk. */
function warnAboutCache(error: unknown): undefined {
  console.warn('Tile cache access failed', error);
}

/** An LRU cache in IndexedDB. The browser's own cache cannot be measured, cleared or relied on. */
export function createWebTileCache(maxSizeBytes = MAX_TILE_CACHE_BYTES): WebTileCache {
  const database = new Dexie('map-tiles') as Dexie & { tiles: EntityTable<CachedTile, 'url'> };
  // The compound index gives the eviction order and the sizes without reading any body.
  database.version(1).stores({ tiles: 'url, [usedAtMs+sizeBytes]' });
  const orderByUse = () => database.tiles.orderBy('[usedAtMs+sizeBytes]');
  /** How much may be stored before the total has to be checked again. */
  let headroomBytes = 0;

  async function listSizesBytes(): Promise<number[]> {
    const keys = (await orderByUse().keys()) as unknown as [number, number][];
    return keys.map(([, sizeBytes]) => sizeBytes);
  }

  /** Frees a tenth of the limit, so that this does not run for every tile. */
  async function evictOldTiles(): Promise<void> {
    const sizesBytes = await listSizesBytes();
    let keptBytes = 0;
    while (keptBytes + (sizesBytes.at(-1) ?? Infinity) <= maxSizeBytes * 0.9) {
      keptBytes += sizesBytes.pop() ?? 0;
    }
    await database.tiles.bulkDelete(await orderByUse().limit(sizesBytes.length).primaryKeys());
    headroomBytes = maxSizeBytes - keptBytes;
  }

  async function storeTile(url: string, body: ArrayBuffer, headers: Headers): Promise<void> {
    const { isStorable, ...expiry } = readCachePolicy(headers);
    if (!isStorable) return database.tiles.delete(url);
    const sizeBytes = url.length + body.byteLength;
    await database.tiles.put({ url, body, sizeBytes, usedAtMs: Date.now(), ...expiry });
    headroomBytes -= sizeBytes;
    if (headroomBytes < 0) await database.transaction('rw', database.tiles, evictOldTiles);
  }

  async function downloadTile(url: string, signal?: AbortSignal): Promise<ArrayBuffer> {
    const response = await fetch(url, { signal });
    if (!response.ok) {
      const { status } = response;
      throw Object.assign(new Error(`Tile server responded with status ${status}`), { status });
    }
    const body = await response.arrayBuffer();
    await storeTile(url, body, response.headers).catch(warnAboutCache);
    return body;
  }

  return {
    getSizeBytes: async () => (await listSizesBytes()).reduce((sum, size) => sum + size, 0),
    clearTiles: () => database.tiles.clear(),

    async loadTile(url, signal) {
      const nowMs = Date.now();
      const tile = await database.tiles.get(url).catch(warnAboutCache);
      const isExpired = !tile || tile.expiresAtMs <= nowMs;
      if (!tile || (isExpired && tile.mustRevalidate)) return downloadTile(url, signal);

      if (nowMs - tile.usedAtMs > HOUR_MS) {
        await database.tiles.update(url, { usedAtMs: nowMs }).catch(warnAboutCache);
      }
      // An expired tile shows at once, since a weak signal could hold its refresh for minutes.
      if (isExpired) downloadTile(url).catch(() => tile.body);
      return tile.body;
    },
  };
}
