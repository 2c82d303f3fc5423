import { scaleCheckpoint, type Checkpoint } from '../longTask';
import { UserError } from '../userError';
import { readCsv } from './csv/readCsv';
import { decodeText } from './decodeText';
import type { FileContent } from './feature';
import { readGeoJson } from './geojson/readGeoJson';
import { readGpx } from './gpx/readGpx';
import { readKml } from './kml/readKml';

export const SUPPORTED_FORMATS_HINT = 'Use GPX, KML, KMZ, GeoJSON or CSV.';

/** Also after a comment or a code fence, so that the error is about JSON and not about tables. */
const JSON_START_PATTERN = /^\s*((```|\/[/*]).*\n\s*)?(\{|\[\s*[[\]{])/;

/** Binary files that users are likely to try, by the bytes at an offset. */
const UNSUPPORTED_SIGNATURES = [
  { offset: 0, signature: "\0\0'\n", description: 'a shapefile' },
  { offset: 0, signature: 'SQLite format', description: 'a GeoPackage or database' },
  { offset: 8, signature: '.FIT', description: 'a Garmin FIT file' },
  { offset: 0, signature: '\xd0\xcf\x11\xe0', description: 'an Excel or Word file' },
  { offset: 0, signature: '\x1f\x8b', description: 'a gzip archive' },
  { offset: 0, signature: '%PDF', description: 'a PDF' },
  { offset: 0, signature: '\xff\xd8\xff', description: 'a photo' },
  { offset: 0, signature: '\x89PNG', description: 'a picture' },
  { offset: 0, signature: 'PMTiles', description: 'an offline map, which you can add in Settings' },
];

function assertNotBinary(bytes: Uint8Array): void {
  const head = String.fromCharCode(...bytes.subarray(0, 16));
  const match = UNSUPPORTED_SIGNATURES.find(({ offset, signature }) =>
    head.startsWith(signature, offset),
  );
  if (match) throw new UserError(`This is ${match.description}. ${SUPPORTED_FORMATS_HINT}`);
}

/** Chooses the reader by content, because mail and messaging apps often drop the extension. */
export async function readTextFile(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
  siblingPaths: readonly string[] = [],
): Promise<FileContent> {
  assertNotBinary(bytes);
  const decodedText = await decodeText(bytes, scaleCheckpoint(checkpoint, 0, 0.1));
  const text = decodedText.replace(/\r\n?/g, '\n');
  const readerCheckpoint = scaleCheckpoint(checkpoint, 0.1, 1);

  if (!/\S/.test(text)) throw new UserError('This file is empty.');
  if (JSON_START_PATTERN.test(text)) return readGeoJson(text, readerCheckpoint);
  if (!/^\s*</.test(text)) return readCsv(text, readerCheckpoint);

  const rootName = /<(?:\w+:)?(gpx|kml|Document|Folder|Placemark)[\s>/]/i.exec(text)?.[1];
  if (!rootName)
    throw new UserError(`This is a web page or another kind of XML. ${SUPPORTED_FORMATS_HINT}`);
  return rootName.toLowerCase() === 'gpx'
    ? readGpx(text, readerCheckpoint)
    : readKml(text, readerCheckpoint, siblingPaths);
}
