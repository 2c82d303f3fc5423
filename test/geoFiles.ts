import { createReadableFile } from '../dev/standIns/memoryFiles';
import { createDrafts } from '../src/core/formats/createDrafts';
import { formatNotice } from '../src/core/formats/notices';
import { readGeoFile } from '../src/core/formats/readGeoFile';
import { writeGeoFile } from '../src/core/formats/writeGeoFile';
import { createItemFromDraft } from '../src/core/items/applyEdit';
import { createVertex } from '../src/core/items/createVertex';

export const FORMATS = ['csv', 'gpx', 'kml', 'kmz', 'geojson'];

const checkpoint = async () => {};

function toLoadedItem(draft) {
  return { item: createItemFromDraft(draft, '#E05E00', new Date(0)), vertices: draft.vertices };
}

/** `parts` holds arrays of [lat, lon, otherVertexFields]. */
export function createLoadedItem(kind, parts, details = {}) {
  const vertices = parts.flatMap((points, part) =>
    points.map(([lat, lon, fields]) => createVertex({ lat, lon, part, source: 'gps', ...fields })),
  );
  return toLoadedItem({ kind, name: 'Sample', vertices, ...details });
}

export function createFile(content, name = 'sample') {
  return createReadableFile(name, new Uint8Array(Buffer.from(content)));
}

/** `item` and `vertices` are those of the first imported Item. */
export async function importFile(content, { fileName = 'sample', tableKind = 'point' } = {}) {
  const fileContent = await readGeoFile(createFile(content), checkpoint);
  const { drafts, notices } = await createDrafts(fileContent, { fileName, tableKind, checkpoint });
  const loadedItems = drafts.map(toLoadedItem);
  const items = loadedItems.map(({ item }) => item);
  const names = items.map((item) => item.name);
  return { ...loadedItems[0], loadedItems, items, names, notices: notices.map(formatNotice) };
}

export async function exportFile(loadedItems, format) {
  const blocks = [];
  const append = async (bytes) => void blocks.push(bytes);
  const readPhoto = async (photo) => Buffer.from(photo.localUri);
  await writeGeoFile(loadedItems, format, { append, readPhoto, checkpoint });
  return Buffer.concat(blocks);
}
