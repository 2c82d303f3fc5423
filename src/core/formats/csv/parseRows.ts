import Papa from 'papaparse';
import type { Checkpoint } from '../../longTask';
import { UserError } from '../../userError';
import { assertPointCount } from '../limits';

const CHUNK_LENGTH = 256 * 1024;

/** Removes the spaces that would hide an opening quote from the parser, or make empty cells. */
export function removePadding(text: string, delimiter: string): string {
  if (delimiter === ' ') return text.replace(/ {2,}/g, ' ').replace(/^ /gm, '');
  return text.replace(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"');
}

/** Splits `text`, whose line ends are LF, into rows of cells. */
export function parseRows(
  text: string,
  delimiter: string,
  checkpoint: Checkpoint,
): Promise<string[][]> {
  const rows: string[][] = [];

  async function collectChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    // After a stray quote, the parser would take the following rows as the text of one cell.
    if (errors[0]) {
      const rowNumber = rows.length + (errors[0].row ?? 0) + 1;
      throw new UserError(`Row ${rowNumber} has a stray or unclosed quotation mark.`);
    }
    for (const row of data) rows.push(row);
    assertPointCount(rows.length);
    await checkpoint(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        collectChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    });
  });
}
