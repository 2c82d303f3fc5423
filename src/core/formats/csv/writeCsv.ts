import Papa from 'papaparse';
import type { Item, LoadedItem, Vertex } from '../../items/model';
import { splitIntoParts } from '../../items/parts';
import { AREA_UNITS_M2, LENGTH_UNITS_M } from '../../units/units';
import { getPhotoFileName } from '../fileName';
import { formatDecimal, formatInChunks, formatMetres, formatUtcTime } from '../text';
import { CSV_HEADER, FORMULA_PATTERN } from './recordLayout';

/** Semicolons and tabs are quoted too, for spreadsheets that use them as the separator. */
function formatTextCell(text: string): string {
  return Papa.unparse([[text]], { escapeFormulae: FORMULA_PATTERN, quotes: /[;\t]/.test(text) });
}

function formatAreaCell(areaM2: number | null): string {
  if (areaM2 === null) return '';
  return `area: ${areaM2.toFixed(2)} sq m (${(areaM2 / AREA_UNITS_M2.acres).toFixed(4)} acres)`;
}

function formatLengthCell(label: string, lengthM: number | null): string {
  if (lengthM === null) return '';
  return `${label}: ${lengthM.toFixed(2)} m (${(lengthM / LENGTH_UNITS_M.ft).toFixed(2)} ft)`;
}

function groupPhotoFiles(item: Item): Map<string | null, string> {
  const filesByVertexId = new Map<string | null, string>();
  for (const photo of item.photos) {
    const earlierFiles = filesByVertexId.get(photo.vertexId);
    const fileName = getPhotoFileName(photo);
    filesByVertexId.set(photo.vertexId, earlierFiles ? `${earlierFiles};${fileName}` : fileName);
  }
  return filesByVertexId;
}

function* generateItemRows({ item, vertices }: LoadedItem): Generator<string> {
  const nameCell = formatTextCell(item.name);
  const photoFiles = groupPhotoFiles(item);
  const formatVertexRow = (vertex: Vertex, seq: number) =>
    [
      nameCell,
      item.kind,
      seq,
      formatDecimal(vertex.lat),
      formatDecimal(vertex.lon),
      vertex.altitudeM === null ? '' : formatMetres(vertex.altitudeM),
      vertex.accuracyM === null ? '' : formatMetres(vertex.accuracyM),
      formatUtcTime(vertex.recordedAt ?? ''),
      photoFiles.get(vertex.id) ?? '',
    ].join(',') + '\r\n';

  for (const part of splitIntoParts(vertices)) yield* formatInChunks(part, formatVertexRow);

  // seq, lat and lon stay empty, so that GIS tools keep treating those columns as numbers.
  const totalCells = [
    formatAreaCell(item.areaM2),
    formatLengthCell('length', item.lengthM),
    formatLengthCell('perimeter', item.perimeterM),
  ];
  yield `${nameCell},summary,,,,${totalCells.join(',')},${photoFiles.get(null) ?? ''}\r\n`;
}

export function* generateCsv(loadedItems: readonly LoadedItem[]): Generator<string> {
  // Excel needs a BOM to decode UTF-8; a pure ASCII file is safer for other tools without one.
  const needsBom = loadedItems.some(({ item }) => /[\u0080-\uffff]/.test(item.name));
  yield `${needsBom ? '\ufeff' : ''}${CSV_HEADER}\r\n`;
  for (const loadedItem of loadedItems) yield* generateItemRows(loadedItem);
}
