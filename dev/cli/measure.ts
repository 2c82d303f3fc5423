import { mkdir, open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createDrafts } from '../../src/core/formats/createDrafts';
import type { FileContent } from '../../src/core/formats/feature';
import { FILE_FORMATS, type FileFormat } from '../../src/core/formats/fileFormats';
import { formatNotice } from '../../src/core/formats/notices';
import { readGeoFile } from '../../src/core/formats/readGeoFile';
import { writeGeoFile } from '../../src/core/formats/writeGeoFile';
import { createItemFromDraft } from '../../src/core/items/applyEdit';
import { ITEM_COLORS } from '../../src/core/items/colors';
import type { ItemKind, LoadedItem } from '../../src/core/items/model';
import { createCheckpoint } from '../../src/core/longTask';

interface Conversion {
  format: FileFormat;
  outputDirectory: string;
}

const USAGE = `Usage: npm run -s measure -- [--to ${Object.keys(FILE_FORMATS).join('|')} --out DIR] FILE...`;

const checkpoint = createCheckpoint();

async function readContent(file: string): Promise<FileContent> {
  const handle = await open(file);
  async function readRange(offset: number, length: number): Promise<Uint8Array> {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  }
  try {
    return await readGeoFile({ sizeBytes: (await handle.stat()).size, readRange }, checkpoint);
  } finally {
    await handle.close();
  }
}

async function convertItems(
  loadedItems: LoadedItem[],
  fileName: string,
  { format, outputDirectory }: Conversion,
) {
  const blocks: Uint8Array[] = [];
  await writeGeoFile(loadedItems, format, {
    append: (bytes) => Promise.resolve(void blocks.push(bytes)),
    readPhoto: (photo) => readFile(photo.localUri),
    checkpoint,
  });
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${fileName}.${format}`), blocks);
}

async function measureFile(file: string, conversion: Conversion | null) {
  const fileName = path.basename(file);
  const { drafts, notices } = await createDrafts(await readContent(file), {
    fileName,
    tableKind: 'point',
    checkpoint,
  });
  const loadedItems = drafts.map((draft) => ({
    item: createItemFromDraft(draft, ITEM_COLORS[0].hex, new Date()),
    vertices: draft.vertices,
  }));
  if (conversion) await convertItems(loadedItems, fileName, conversion);

  const items = loadedItems.map(({ item }) => item);
  const filterByKind = (kind: ItemKind) => items.filter((item) => item.kind === kind);
  return {
    file,
    names: items.map((item) => item.name),
    points: filterByKind('point').length,
    lengthM: filterByKind('path').reduce((sum, item) => sum + item.lengthM, 0),
    areaM2: filterByKind('area').reduce((sum, item) => sum + (item.areaM2 ?? 0), 0),
    skipped: notices.map(formatNotice),
  };
}

function parseCommandLine(): { files: string[]; conversion: Conversion | null } {
  const { values, positionals: files } = parseArgs({
    options: { to: { type: 'string' }, out: { type: 'string' } },
    allowPositionals: true,
  });
  const { to, out } = values;
  if (files.length === 0) throw new Error('At least one FILE is required');
  if (to === undefined && out === undefined) return { files, conversion: null };
  if (!to || !out) throw new Error('--to and --out must be given together');
  if (!Object.hasOwn(FILE_FORMATS, to)) throw new Error(`Unknown --to format: ${to}`);
  return { files, conversion: { format: to as FileFormat, outputDirectory: out } };
}

async function main(): Promise<void> {
  const { files, conversion } = parseCommandLine();
  for (const file of files) {
    try {
      console.log(JSON.stringify(await measureFile(file, conversion)));
    } catch (error) {
      console.log(JSON.stringify({ file, error: (error as Error).message }));
      process.exitCode = 1;
    }
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
