import type { LoadedItem, Photo } from '../items/model';
import type { Checkpoint } from '../longTask';
import { generateCsv } from './csv/writeCsv';
import type { FileFormat } from './fileFormats';
import { generateGeoJson } from './geojson/writeGeoJson';
import { generateGpx } from './gpx/writeGpx';
import { generateKml, getKmzPhotoPath } from './kml/writeKml';
import { createZipWriter } from './zip/zipWriter';

interface Output {
  append: (bytes: Uint8Array) => Promise<void>;
  readPhoto: (photo: Photo) => Promise<Uint8Array>;
  checkpoint: Checkpoint;
}

const TEXT_GENERATORS = {
  csv: generateCsv,
  gpx: generateGpx,
  kml: generateKml,
  geojson: generateGeoJson,
};
const BLOCK_LENGTH = 64 * 1024;
/** Typical output sizes, which serve only to estimate progress. */
const BYTES_PER_VERTEX = { csv: 90, gpx: 110, kml: 40, kmz: 15, geojson: 65 };
const BYTES_PER_ITEM = 150;
const BYTES_PER_PHOTO = 700_000;

/** Joins small chunks into UTF-8 blocks, so that each write to storage is worth its cost. */
function* encodeInBlocks(chunks: Iterable<string>): Generator<Uint8Array> {
  const encoder = new TextEncoder();
  let block = '';
  for (const chunk of chunks) {
    block += chunk;
    if (block.length < BLOCK_LENGTH) continue;
    yield encoder.encode(block);
    block = '';
  }
  yield encoder.encode(block);
}

export async function writeGeoFile(
  loadedItems: readonly LoadedItem[],
  format: FileFormat,
  { append, readPhoto, checkpoint }: Output,
): Promise<void> {
  const photos = format === 'kmz' ? loadedItems.flatMap(({ item }) => item.photos) : [];
  const estimatedBytes = loadedItems.reduce(
    (sum, { vertices }) => sum + BYTES_PER_ITEM + vertices.length * BYTES_PER_VERTEX[format],
    photos.length * BYTES_PER_PHOTO,
  );
  let writtenBytes = 0;
  async function writeBlock(bytes: Uint8Array): Promise<void> {
    await append(bytes);
    writtenBytes += bytes.length;
    await checkpoint(Math.min(1, writtenBytes / estimatedBytes));
  }

  if (format !== 'kmz') {
    for (const block of encodeInBlocks(TEXT_GENERATORS[format](loadedItems)))
      await writeBlock(block);
    return;
  }
  const zip = createZipWriter(writeBlock);
  await zip.addFile('doc.kml', encodeInBlocks(generateKml(loadedItems, { hasPhotoFiles: true })));
  for (const photo of photos) {
    await zip.addFile(getKmzPhotoPath(photo), await readPhoto(photo), { compress: false });
  }
  await zip.finish();
}
