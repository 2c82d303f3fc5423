import { LRUCache } from 'lru-cache';
import type { FileRepository, StoredFile } from '../database/fileRepository';
import { createOutline, type Outline } from './outline';
import { parseItemCsv } from './parseItemCsv';
import type { Total } from './parseTotal';

const MAX_CACHE_BYTES = 16_000_000;
const OVERVIEW_BASE_BYTES = 16_000;

const KINDS = new Map([
  ['area', { label: 'Area', totalLabels: ['area', 'perimeter'] }],
  ['path', { label: 'Path', totalLabels: ['length'] }],
  ['point', { label: 'Point', totalLabels: [] }],
]);

/** What the share page shows of an Item's CSV. */
export interface Overview {
  name: string;
  description: string;
  isArea: boolean;
  totals: Total[];
  firstPoint: { label: string; coordinates: string } | null;
  outline: Outline | null;
  photoPointNumbers: Map<string, number>;
}

export async function createOverview(csv: AsyncIterable<Buffer>): Promise<Overview> {
  const { name, kind, parts, pointCount, totals, photoPointNumbers } = await parseItemCsv(csv);
  const { label = 'Record', totalLabels } = KINDS.get(kind) ?? {};
  const isArea = kind === 'area';
  const position = parts[0]?.[0];
  return {
    name,
    description: pointCount > 1 ? `${label} · ${pointCount.toLocaleString('en-US')} points` : label,
    isArea,
    totals: totals.filter((total) => totalLabels?.includes(total.label)),
    firstPoint: position
      ? {
          label: pointCount > 1 ? 'First point' : 'Position',
          coordinates: `${position.lat.toFixed(6)}, ${position.lon.toFixed(6)}`,
        }
      : null,
    outline: position ? createOutline(parts, isArea) : null,
    photoPointNumbers,
  };
}

/** Parses each revision of a CSV once, however often and concurrently its page is opened. */
export function createOverviewLoader(files: FileRepository) {
  const cache = new LRUCache<string, Overview, StoredFile>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ outline }) => OVERVIEW_BASE_BYTES + (outline?.pathData.length ?? 0),
    ignoreFetchAbort: true,
    // The clone detaches substrings, which would otherwise keep the whole CSV in memory.
    fetchMethod: async (_revision, _staleValue, { context: csvFile }) =>
      structuredClone(await createOverview(files.readContent(csvFile))),
  });
  return (csvFile: StoredFile) => cache.forceFetch(csvFile.revision, { context: csvFile });
}
