import Papa from 'papaparse';
import { Readable } from 'node:stream';
import { parseTotal, type Total } from './parseTotal';

export interface Position {
  lat: number;
  lon: number;
}

export interface ParsedItem {
  name: string;
  kind: string;
  /** A path's segments, or an area's rings. */
  parts: Position[][];
  pointCount: number;
  totals: Total[];
  /** Maps a photo's file name to the number, from 1, of the point that it was taken at. */
  photoPointNumbers: Map<string, number>;
}

/** These bound the work for a file that the app did not write; they exceed the app's own limits. */
const MAX_ROW_COUNT = 100_000;
const MAX_PHOTO_COUNT = 200;
const MAX_CELL_LENGTH = 120;

/** The apostrophe that keeps a spreadsheet from running a name as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@\t\r])/;

function addRow(item: ParsedItem, cells: string[]): void {
  const [name = '', kind = '', seq, latCell = '', lonCell = '', , , , photoFiles] = cells;
  if (kind === 'summary') item.totals = cells.slice(2, 8).flatMap(parseTotal);
  const position = { lat: parseFloat(latCell), lon: parseFloat(lonCell) };
  const isPointRow = Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180;
  if (!isPointRow) return;

  if (item.pointCount === 0) {
    item.name = name.slice(0, MAX_CELL_LENGTH).replace(FORMULA_ESCAPE_PATTERN, '');
    item.kind = kind;
  }
  if (seq === '0' || item.pointCount === 0) item.parts.push([]);
  item.parts.at(-1)?.push(position);
  item.pointCount++;
  if (!photoFiles) return;
  for (const fileName of photoFiles.split(';', MAX_PHOTO_COUNT - item.photoPointNumbers.size)) {
    item.photoPointNumbers.set(fileName.slice(0, MAX_CELL_LENGTH), item.pointCount);
  }
}

/** Reads an Item's CSV. Rows that are neither a point nor the summary are ignored. */
export async function parseItemCsv(content: AsyncIterable<Buffer>): Promise<ParsedItem> {
  const item: ParsedItem = {
    name: 'Shared record',
    kind: '',
    parts: [],
    pointCount: 0,
    totals: [],
    photoPointNumbers: new Map(),
  };
  const stream = Readable.from(content, { objectMode: false, encoding: 'utf8' });
  await new Promise((resolve, reject) => {
    Papa.parse<string[]>(stream, {
      delimiter: ',',
      preview: MAX_ROW_COUNT,
      chunk({ data: rows }, parser) {
        // A chunk in which no row ends belongs to a row far longer than any that the app writes.
        if (rows.length === 0) parser.abort();
        for (const row of rows) addRow(item, row);
      },
      complete: resolve,
      error: reject,
    });
  }).finally(() => stream.destroy());
  return item;
}
