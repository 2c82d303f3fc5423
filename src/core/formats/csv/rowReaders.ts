import { wktToGeoJSON } from 'betterknown';
import { UserError } from '../../userError';
import { createAttributeReader } from '../attributes';
import { createFeature, type FileContent, type FilePoint } from '../feature';
import { collectGeoJsonGeometry } from '../geojson/readGeoJsonGeometry';
import type { Layout } from './findLayout';
import { createPointReader, getCell } from './readRowPoint';
import { FORMULA_PATTERN } from './recordLayout';

/** Adds one row to the content. Returns the reason if the row could not be used as it is. */
type RowReader = (row: readonly string[]) => string | undefined;

const INVALID_POINT: FilePoint = { lat: NaN, lon: NaN, altitudeM: null, time: '' };

function createRowAttributeReader({ header, columns }: Layout) {
  const { item, kind, seq, ...geometryColumns } = columns;
  const usedIndexes = Object.values(geometryColumns);
  const readValues = createAttributeReader(
    header.map((key, index) => (usedIndexes.includes(index) ? '' : key.trim())),
  );
  return (row: readonly string[]) => readValues(row.map((cell) => cell.trim()));
}

/** Each row is one point. */
export function createPlainRowReader(layout: Layout, content: FileContent): RowReader {
  const readPoint = createPointReader(layout);
  const readAttributes = createRowAttributeReader(layout);
  return (row) => {
    const point = readPoint(row);
    if (!point.ok) return `${point.error}.`;
    const { name, notes } = readAttributes(row);
    content.features.push(createFeature({ name, notes, points: [point.value] }));
  };
}

function parseWkt(text: string): unknown {
  try {
    return wktToGeoJSON(text);
  } catch {
    return null;
  }
}

/** Each row has a geometry in well-known text, as QGIS and Google My Maps export it. */
export function createWktRowReader(layout: Layout, content: FileContent): RowReader {
  const readAttributes = createRowAttributeReader(layout);
  return (row) => {
    const geometry = parseWkt(getCell(row, layout.columns.wkt));
    if (!geometry) return 'Its geometry is not well-known text (WKT) in WGS 84.';
    const feature = createFeature(readAttributes(row));
    collectGeoJsonGeometry(geometry, getCell(row, layout.columns.time), feature);
    content.features.push(feature);
  };
}

function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** The app's own layout: a summary row ends each Item, and `seq` restarts with each part. */
export function createRecordRowReader(layout: Layout, content: FileContent): RowReader {
  const { columns } = layout;
  const readPoint = createPointReader(layout);
  let current: { name: string; kind: string; parts: FilePoint[][] } | null = null;
  let previousSeq = -1;

  function appendToShape(name: string, kind: string, seq: number, point: FilePoint): void {
    if (current?.name !== name || current.kind !== kind) {
      const parts: FilePoint[][] = [];
      current = { name, kind, parts };
      content.features.push(
        createFeature(kind === 'area' ? { name, polygons: [parts] } : { name, lines: parts }),
      );
    }
    if (seq === 0 || current.parts.length === 0) current.parts.push([]);
    current.parts.at(-1)?.push(point);
  }

  return (row) => {
    const kind = getCell(row, columns.kind).toLowerCase();
    if (kind === 'summary') {
      current = null;
      return;
    }
    const name = unescapeFormula(getCell(row, columns.item));
    const seq = parseFloat(getCell(row, columns.seq));
    const isInSequence = seq === 0 || seq === previousSeq + 1;
    previousSeq = seq;
    const point = readPoint(row);

    if (kind === 'path' || kind === 'area') {
      appendToShape(name, kind, seq, point.ok ? point.value : INVALID_POINT);
    } else if (kind === 'point') {
      if (point.ok) content.features.push(createFeature({ name, points: [point.value] }));
    } else if (point.ok) {
      // The row may be a corner of an area, which would measure wrongly without it.
      throw new UserError(`In "${name}", the kind "${kind}" is not path, area or point.`);
    }

    if (!point.ok) return `${point.error}.`;
    if (!isInSequence)
      return 'Its seq does not follow the row above. Rows may be missing or out of order.';
  };
}
