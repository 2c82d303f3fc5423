import { scaleCheckpoint, type Checkpoint } from '../../longTask';
import type { Feature, FileContent } from '../feature';
import { findLayout, type Layout } from './findLayout';
import { parseRows, removePadding } from './parseRows';
import { createPlainRowReader, createRecordRowReader, createWktRowReader } from './rowReaders';

const ROWS_PER_CHECKPOINT = 200;
const ZONELESS_TIME_PATTERN = /^\d{4}.\d\d.\d\d[T ][\d:.]+$/;

function isRecordLayout({ columns }: Layout): boolean {
  return columns.item !== -1 && columns.kind !== -1 && columns.seq !== -1;
}

function selectRowReader(layout: Layout) {
  if (isRecordLayout(layout)) return createRecordRowReader;
  return layout.columns.wkt === -1 ? createPlainRowReader : createWktRowReader;
}

function isSinglePoint({ points, lines, polygons }: Feature): boolean {
  return points.length === 1 && lines.length + polygons.length === 0;
}

/** Reads the app's own CSV, a table of points, or a table with a WKT column. */
export async function readCsv(csv: string, checkpoint: Checkpoint): Promise<FileContent> {
  const layout = findLayout(csv);
  const text = removePadding(csv, layout.delimiter);
  const rows = await parseRows(text, layout.delimiter, scaleCheckpoint(checkpoint, 0, 0.2));
  const content: FileContent = { features: [], notices: [] };
  const readRow = selectRowReader(layout)(layout, content);
  const rowCheckpoint = scaleCheckpoint(checkpoint, 0.2, 1);

  for (let index = layout.headerIndex + 1; index < rows.length; index++) {
    if (index % ROWS_PER_CHECKPOINT === 0) await rowCheckpoint(index / rows.length);
    const row = rows[index];
    const reason = row?.some((cell) => cell.trim() !== '') && readRow(row);
    if (reason) content.notices.push({ subject: `Row ${index + 1}`, reason });
  }

  const timeHeader = layout.header[layout.columns.time] ?? '';
  const firstTime = content.features[0]?.points[0]?.time ?? '';
  if (ZONELESS_TIME_PATTERN.test(firstTime) && !/utc|gmt/i.test(timeHeader)) {
    content.notices.push({
      subject: 'Times',
      reason: 'They have no time zone and were read as UTC.',
    });
  }
  return {
    ...content,
    isPlainTable: !isRecordLayout(layout) && content.features.every(isSinglePoint),
  };
}
