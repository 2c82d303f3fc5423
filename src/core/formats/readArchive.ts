import { scaleCheckpoint, type Checkpoint } from '../longTask';
import { formatCount } from '../units/formatNumber';
import { UserError } from '../userError';
import type { FileContent, Notice } from './feature';
import { MAX_TEXT_BYTES } from './limits';
import { readTextFile, SUPPORTED_FORMATS_HINT } from './readTextFile';
import type { ByteSource } from './zip/zipDirectory';
import { openZip } from './zip/zipReader';

/** In order of preference. Only one format is read, since a bundle repeats its data in each. */
const MAP_FILE_PATTERNS = [/\.kml$/i, /\.gpx$/i, /\.geojson$/i, /\.csv$/i];
const MAX_MAP_FILE_COUNT = 1000;
const MACOS_METADATA_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

const OTHER_ARCHIVES = [
  { pattern: /\.shp$/i, message: 'This is a shapefile. Export it as KML or GeoJSON first.' },
  {
    pattern: /^(xl\/|content\.xml$)/,
    message: 'This is a spreadsheet. Save it as "CSV UTF-8" first.',
  },
  { pattern: /^backup\.json$/, message: 'This looks like a backup. Restore it in Settings.' },
  { pattern: /\.(kmz|zip)$/i, message: 'This archive holds another archive. Unzip it first.' },
];

function selectMapFiles(paths: string[]): string[] {
  const mapPaths = MAP_FILE_PATTERNS.map((pattern) =>
    paths.filter((path) => pattern.test(path)),
  ).find((matches) => matches.length > 0);
  if (!mapPaths) {
    const archive = OTHER_ARCHIVES.find(({ pattern }) => paths.some((path) => pattern.test(path)));
    throw new UserError(
      archive?.message ?? `This archive holds no map file. ${SUPPORTED_FORMATS_HINT}`,
    );
  }
  if (mapPaths.length > MAX_MAP_FILE_COUNT) {
    throw new UserError(
      `This archive holds more than ${formatCount(MAX_MAP_FILE_COUNT, 'map file')}.`,
    );
  }
  return mapPaths;
}

function reportUnreadFiles(paths: string[]): Notice[] {
  const photoCount = paths.filter((path) => /\.jpe?g$/i.test(path)).length;
  const notices = paths
    .filter((path) => /\.(gpx|geojson|csv|kmz|zip)$/i.test(path))
    .map((subject) => ({ subject, reason: 'Unzip the archive to import this file too.' }));
  if (photoCount > 0)
    notices.push({ subject: formatCount(photoCount, 'photo'), reason: 'Photos are not imported.' });
  return notices;
}

/** Reads a KMZ, or a zip of files in another supported format. */
export async function readArchive(
  source: ByteSource,
  checkpoint: Checkpoint,
): Promise<FileContent> {
  const zip = await openZip(source);
  const paths = [...zip.entries.keys()].filter((path) => !MACOS_METADATA_PATTERN.test(path));
  const mapPaths = selectMapFiles(paths);
  const unzippedBytes = mapPaths.reduce(
    (sum, path) => sum + (zip.entries.get(path)?.sizeBytes ?? 0),
    0,
  );
  if (unzippedBytes > MAX_TEXT_BYTES) {
    throw new UserError(`This file is larger than ${MAX_TEXT_BYTES / 1e6} MB when unzipped.`);
  }

  const contents: FileContent[] = [];
  for (const [index, path] of mapPaths.entries()) {
    const entryCheckpoint = scaleCheckpoint(
      checkpoint,
      index / mapPaths.length,
      (index + 1) / mapPaths.length,
    );
    try {
      const bytes = await zip.readFile(path, {
        maxBytes: MAX_TEXT_BYTES,
        checkpoint: scaleCheckpoint(entryCheckpoint, 0, 0.3),
      });
      contents.push(await readTextFile(bytes, scaleCheckpoint(entryCheckpoint, 0.3, 1), mapPaths));
    } catch (error) {
      if (!(error instanceof UserError) || mapPaths.length === 1) throw error;
      contents.push({ features: [], notices: [{ subject: path, reason: error.message }] });
    }
  }
  const readPaths = new Set(mapPaths);
  return {
    features: contents.flatMap((content) => content.features),
    notices: contents
      .flatMap((content) => content.notices)
      .concat(reportUnreadFiles(paths.filter((path) => !readPaths.has(path)))),
    isPlainTable: contents.length === 1 && contents[0]?.isPlainTable,
  };
}
