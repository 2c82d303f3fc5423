import Papa from 'papaparse';
import { parseDecimal } from '../../coordinates/parseAngle';
import { truncateText } from '../../items/names';
import { UserError } from '../../userError';
import { PROJECTED_REASON } from '../feature';
import { findColumns, findNamedAxisColumns, hasAxisColumns, type Columns } from './columns';
import { removePadding } from './parseRows';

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
    const rows = Papa.parse<string[]>(removePadding(sample, delimiter), {
      delimiter,
      newline: '\n',
      preview: SAMPLE_ROW_COUNT,
    }).data;
    for (const [headerIndex, row] of rows.slice(0, MAX_HEADER_INDEX + 1).entries()) {
      const header = row.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.slice(0, MAX_HEADER_LENGTH));
      // A row of WKT is data, although "POINT" is also a plausible column name.
      if (/\(-?[\d.]+ -?\d/.test(header.join(' '))) continue;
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

/** For columns with the right names and no usable sample: they are empty so far, or wrong. */
function acceptEmptyColumns(candidate: Candidate): Layout {
  const [lat = -1, lon = -1] = findNamedAxisColumns(candidate.header);
  const cells = candidate.sampleRows
    .map((row) => [lat, lon].map((index) => truncateText(row[index]?.trim() ?? '', 30)))
    .find((pair) => pair.every((cell) => /\d/.test(cell)));
  if (!cells) return { ...candidate, columns: { ...candidate.columns, lat, lon } };
  if (cells.every((cell) => Math.abs(parseDecimal(cell)) > 360))
    throw new UserError(PROJECTED_REASON);
  throw new UserError(
    `Latitude "${cells[0]}" and longitude "${cells[1]}" are not a position. ` +
      'Check the numbers, and that the columns are not swapped.',
  );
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
  const namedLayout = candidates.find(({ header }) => findNamedAxisColumns(header).length > 0);
  if (!namedLayout) throw new UserError(NO_COLUMNS_MESSAGE);
  return acceptEmptyColumns(namedLayout);
}
