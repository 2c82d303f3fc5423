import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';
import * as z from 'zod/mini';
import { createRasterStyle, type ColorScheme, type RasterTileSet } from '../../core/map/baseStyle';
import type { Files } from '../../ports/files';
import type { TileSource } from '../../ports/tileSource';

export interface TileSourceConfig {
  streetStyleUrls: Record<ColorScheme, string>;
  streetCredit: string;
  satelliteTileSets: RasterTileSet[];
  satelliteCredit: string;
}

const STYLE_DIRECTORY = 'maps/styles';
const STYLE_TIMEOUT_MS = 15_000;
const STYLE_MAX_AGE_MS = 7 * 24 * 3_600_000;
const OPENFREEMAP_TILEJSON_URL = 'https://tiles.openfreemap.org/planet';

const styleSchema = z.looseObject({
  version: z.literal(8),
  sources: z.record(z.string(), z.looseObject({ type: z.string() })),
  layers: z.array(z.looseObject({ id: z.string(), type: z.string() })),
});

/**
 * OpenFreeMap's TileJSON names a new directory each week, which would orphan every cached tile.
 * The `latest` directory serves the same tiles at a constant address.
 */
function pinTileAddresses(style: StyleSpecification): StyleSpecification {
  const sources = { ...style.sources };
  for (const [id, source] of Object.entries(sources)) {
    if (source.type !== 'vector' || source.url !== OPENFREEMAP_TILEJSON_URL) continue;
    sources[id] = { type: 'vector', tiles: [`${source.url}/latest/{z}/{x}/{y}.pbf`], maxzoom: 14 };
  }
  return { ...style, sources };
}

function parseStyle(bytes: Uint8Array): StyleSpecification {
  return pinTileAddresses(styleSchema.parse(JSON.parse(strFromU8(bytes))) as StyleSpecification);
}

/** Keeps a copy of each street style in `files`, so that cached tiles can be drawn offline. */
export function createHttpTileSource(files: Files, config: TileSourceConfig): TileSource {
  async function downloadStyle(url: string, path: string): Promise<StyleSpecification> {
    const response = await fetch(url, { signal: AbortSignal.timeout(STYLE_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`Map style responded with status ${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    const style = parseStyle(bytes);
    // On a full disk the map still draws; the style is downloaded again next time.
    await files.writeFile(path, bytes).catch(() => files.removeFile(path));
    return style;
  }

  async function loadStreetStyle(url: string): Promise<StyleSpecification> {
    const path = `${STYLE_DIRECTORY}/${bytesToHex(sha256(strToU8(url)))}.json`;
    const storedCopy = (await files.listFiles(STYLE_DIRECTORY)).find((file) => file.path === path);
    if (!storedCopy) return downloadStyle(url, path);

    const style = await files
      .readFile(path)
      .then(parseStyle)
      .catch(() => downloadStyle(url, path));
    // The refresh serves the next map. If it fails, the stored copy stays in use.
    if (Date.now() - storedCopy.modifiedAtMs > STYLE_MAX_AGE_MS) {
      downloadStyle(url, path).catch(() => style);
    }
    return style;
  }

  return {
    async loadStyle(mapStyle, scheme) {
      if (mapStyle === 'satellite') {
        const style = createRasterStyle(config.satelliteTileSets);
        return { style, credit: config.satelliteCredit };
      }
      const style = await loadStreetStyle(config.streetStyleUrls[scheme]);
      return { style, credit: config.streetCredit };
    },
  };
}
