import { MINIMUM_POINT_COUNTS } from '../items/minimumPoints';
import type { ItemKind } from '../items/model';
import { createFeature, type Feature, type FilePoint } from './feature';

interface RowGroup {
  name: string;
  points: FilePoint[];
}

function groupByName(rows: readonly Feature[]): RowGroup[] {
  const groups: RowGroup[] = [];
  for (const { name, points } of rows) {
    const group = groups.at(-1);
    if (group?.name === name) group.points.push(...points);
    else groups.push({ name, points: [...points] });
  }
  return groups;
}

/** Rows with names of their own are probably places; others are probably a GPS log. */
export function suggestTableKind(rows: readonly Feature[]): ItemKind {
  return groupByName(rows).some((group) => group.points.length === 1) ? 'point' : 'path';
}

/** Joins a plain table's rows: one shape per run of equal names, or else one for the table. */
export function joinTableRows(rows: Feature[], kind: ItemKind): Feature[] {
  if (kind === 'point' || rows.length === 0) return rows;
  const groups = groupByName(rows);
  const isShapePerName = groups.every(({ points }) => points.length >= MINIMUM_POINT_COUNTS[kind]);
  const shapes = isShapePerName
    ? groups
    : [{ name: '', points: rows.flatMap((row) => row.points) }];
  return shapes.map(({ name, points }) =>
    createFeature(kind === 'area' ? { name, polygons: [[points]] } : { name, lines: [points] }),
  );
}
