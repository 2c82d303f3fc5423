import { gzipSync } from 'node:zlib';
import { Compression, TileType, zxyToTileId } from 'pmtiles';

const HEADER_SIZE_BYTES = 127;

function encodeVarint(value) {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

/** A PMTiles version 3 archive in which every tile up to `maxZoom` has the same content. */
export function createPmtiles({
  tile = Buffer.from('tile'),
  tileType = TileType.Png,
  tileCompression = Compression.None,
  metadata = {},
  bounds = [9.9, 44.9, 10.1, 45.1],
  maxZoom = 12,
  version = 3,
} = {}) {
  // One entry: count, first tile ID, run length, tile length, and offset plus one.
  const entry = [1, 0, zxyToTileId(maxZoom + 1, 0, 0), tile.length, 1];
  const rootDirectory = gzipSync(Buffer.from(entry.flatMap(encodeVarint)));
  const leafDirectories = Buffer.alloc(0);
  const sections = [rootDirectory, gzipSync(JSON.stringify(metadata)), leafDirectories, tile];

  const header = Buffer.alloc(HEADER_SIZE_BYTES);
  header.write('PMTiles');
  header[7] = version;
  let offset = HEADER_SIZE_BYTES;
  sections.forEach((section, index) => {
    header.writeBigUInt64LE(BigInt(offset), 8 + 16 * index);
    header.writeBigUInt64LE(BigInt(section.length), 16 + 16 * index);
    offset += section.length;
  });
  header.set([1, Compression.Gzip, tileCompression, tileType, 0, maxZoom], 96);
  bounds.forEach((degrees, index) =>
    header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * index),
  );
  return Buffer.concat([header, ...sections]);
}
