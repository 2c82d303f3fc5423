import Papa from 'papaparse';
import { parseDecimal } from '../../coordinates/parseAngle';
import { truncateText } from '../../items/names';
import { UserError } from '../../userError';
import { PROJECTED_REASON } from '../feature';
import { findColumns, findNamedAxisColumns, hasAxisColumns, type Columns } from './columns';

export interface Layout {
  delimiter: string;
  headerIndex: number;
  header: string[];
  columns: Columns;
}

interface Candidate extends Layout {
  sampleRows: string[][];
}

const DELIMITERS = [',', ';', '\t', '|', ' '];
const MAX_HEADER_INDEX = 50;
const MAX_COLUMN_COUNT = 500;
const MAX_HEADER_LENGTH = 100;
const SAMPLE_ROW_COUNT = 1000;
const SAMPLE_LENGTH = 500_000;

const NO_COLUMNS_MESSAGE =
  'No coordinates were found. A table needs a header row with columns named "latitude" and ' +
  '"longitude"; addresses alone are not enough. Other files must be GPX, KML, KMZ or GeoJSON.';

/** Every combination of a delimiter and a header row, since titles may precede the table. */
function* generateCandidates(text: string): Generator<Candidate> {
  const sample = text.slice(0, SAMPLE_LENGTH);
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(sample, {
      delimiter,
      newline: '\n',
      preview: SAMPLE_ROW_COUNT,
    }).data;
    for (const [headerIndex, row] of rows.slice(0, MAX_HEADER_INDEX + 1).entries()) {
      const header = row.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.slice(0, MAX_HEADER_LENGTH));
      const sampleRows = rows.slice(headerIndex + 1);
      yield {
        delimiter,
        headerIndex,
        header,
        sampleRows,
        columns: findColumns(header, sampleRows),
      };
    }
  }
}

function explainUnreadableColumns({ header, sampleRows }: Candidate): string | null {
  const indexes = findNamedAxisColumns(header);
  if (indexes.length === 0) return null;
  const cells = sampleRows
    .map((row) => indexes.map((index) => row[index]?.trim() ?? ''))
    .find((pair) => pair.every((cell) => /\d/.test(cell)));
  if (!cells) return 'The table has no rows with a latitude and a longitude.';
  if (cells.every((cell) => Math.abs(parseDecimal(cell)) > 360)) return PROJECTED_REASON;
  const [lat, lon] = cells.map((cell) => truncateText(cell, 30));
  return `Latitude "${lat}" and longitude "${lon}" are not a position. Check the numbers, and that the columns are not swapped.`;
}

/** Finds the delimiter and header row under which the table yields coordinates. */
export function findLayout(text: string): Layout {
  const candidates: Candidate[] = [];
  for (const candidate of generateCandidates(text)) {
    if (hasAxisColumns(candidate.columns)) return candidate;
    candidates.push(candidate);
  }
  // With the wrong delimiter a whole row is one cell, which may also start like a geometry.
  const layouts = candidates.filter(({ columns }) => columns.wkt !== -1 || columns.position !== -1);
  const layout = layouts.find(({ header }) => header.length > 1) ?? layouts[0];
  if (layout) return layout;
  throw new UserError(candidates.map(explainUnreadableColumns).find(Boolean) ?? NO_COLUMNS_MESSAGE);
}
