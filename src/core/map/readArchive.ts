import { strFromU8 } from 'fflate';
import { bytesToHeader, Compression, PMTiles, TileType, type Header } from 'pmtiles';
import * as z from 'zod/mini';
import { isValidPosition } from '../geo/position';
import { UserError } from '../userError';
import type { ArchiveInfo } from './archive';

interface ArchiveFile {
  name: string;
  sizeBytes: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

const MAGIC = 'PMTiles';
const SPEC_VERSION = 3;
const HEADER_SIZE_BYTES = 127;
const MAX_METADATA_BYTES = 16_000_000;
const MAX_CREDIT_LENGTH = 120;
const RASTER_TILE_TYPES = [TileType.Png, TileType.Jpeg, TileType.Webp];
const UNSUPPORTED_COMPRESSIONS = [Compression.Brotli, Compression.Zstd];

const metadataSchema = z.object({
  attribution: z.catch(z.string(), ''),
  vector_layers: z.catch(z.array(z.object({ id: z.string() })), []),
});

async function readBuffer(file: ArchiveFile, offset: number, length: number) {
  return new Uint8Array(await file.readRange(offset, length)).buffer;
}

/** Returns the rest of a sentence that starts with the file's name, or null for a good header. */
function findHeaderProblem(header: Header, sizeBytes: number): string | null {
  const { minLon, minLat, maxLon, maxLat, tileType } = header;
  if (header.tileDataOffset + (header.tileDataLength ?? 0) > sizeBytes) {
    return 'is incomplete. Download it again.';
  }
  if (tileType !== TileType.Mvt && !RASTER_TILE_TYPES.includes(tileType)) {
    return 'holds a kind of tile that the app cannot draw. Use PNG, JPEG, WebP or MVT tiles.';
  }
  const compressions = [header.internalCompression, header.tileCompression];
  if (compressions.some((compression) => UNSUPPORTED_COMPRESSIONS.includes(compression))) {
    return 'uses Brotli or Zstandard compression. Use a file with gzip or no compression.';
  }
  if (!header.tileDataLength) return 'holds no tiles.';
  const hasValidCorners =
    isValidPosition({ lat: minLat, lon: minLon }) && isValidPosition({ lat: maxLat, lon: maxLon });
  if (!hasValidCorners || minLon >= maxLon || minLat >= maxLat) {
    return 'does not say which region it covers.';
  }
  return header.jsonMetadataLength > MAX_METADATA_BYTES ? 'is damaged. Download it again.' : null;
}

async function readMetadata(file: ArchiveFile) {
  const archive = new PMTiles({
    getKey: () => file.name,
    getBytes: async (offset, length) => ({ data: await readBuffer(file, offset, length) }),
  });
  try {
    return metadataSchema.parse(await archive.getMetadata());
  } catch (cause) {
    throw new UserError(`${file.name} is damaged. Download it again.`, { cause });
  }
}

function toPlainCredit(attributionHtml: string): string {
  const text = attributionHtml.replace(/<[^<>]*>/g, '').replaceAll('&copy;', '©');
  return text.trim().slice(0, MAX_CREDIT_LENGTH);
}

/** Reads only the header, root directory and metadata. Throws UserError for an unusable file. */
export async function readArchiveInfo(file: ArchiveFile): Promise<ArchiveInfo> {
  const headerBuffer = await readBuffer(file, 0, HEADER_SIZE_BYTES);
  const signature = strFromU8(new Uint8Array(headerBuffer.slice(0, MAGIC.length)), true);
  if (headerBuffer.byteLength < HEADER_SIZE_BYTES || signature !== MAGIC) {
    throw new UserError(`${file.name} is not a PMTiles file. Choose a .pmtiles file.`);
  }
  if (new Uint8Array(headerBuffer)[MAGIC.length] !== SPEC_VERSION) {
    throw new UserError(`${file.name} is not PMTiles version ${SPEC_VERSION}. Convert it first.`);
  }

  const header = bytesToHeader(headerBuffer);
  const problem = findHeaderProblem(header, file.sizeBytes);
  if (problem) throw new UserError(`${file.name} ${problem}`);

  const metadata = await readMetadata(file);
  const isVector = header.tileType === TileType.Mvt;
  if (isVector && metadata.vector_layers.length === 0) {
    throw new UserError(`${file.name} does not list its layers, so the app cannot draw it.`);
  }
  return {
    name: file.name,
    sizeBytes: file.sizeBytes,
    tileKind: isVector ? 'vector' : 'raster',
    vectorLayerIds: [...new Set(metadata.vector_layers.map((layer) => layer.id))],
    bounds: {
      west: header.minLon,
      south: header.minLat,
      east: header.maxLon,
      north: header.maxLat,
    },
    credit: toPlainCredit(metadata.attribution),
  };
}
