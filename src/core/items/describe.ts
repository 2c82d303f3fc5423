import { formatPosition } from '../coordinates/formatPosition';
import type { Preferences } from '../settings';
import { formatAreaWithSecondUnit, formatLength } from '../units/format';
import type { Item, ItemKind } from './model';

export const KIND_LABELS: Record<ItemKind, string> = { path: 'Path', area: 'Area', point: 'Point' };

/** An area's area, a path's length or a point's coordinates. */
export function formatMeasurement(
  item: Pick<Item, 'kind' | 'areaM2' | 'lengthM' | 'preview'>,
  { units, coordinateFormat }: Pick<Preferences, 'units' | 'coordinateFormat'>,
): string {
  const position = item.preview[0]?.[0];
  if (item.kind === 'point' && position) return formatPosition(position, coordinateFormat);
  if (item.areaM2 !== null) return formatAreaWithSecondUnit(item.areaM2, units);
  return formatLength(item.lengthM, units);
}

/** Names a part after the first. */
export function getPartHeading(kind: ItemKind, part: number): string {
  return kind === 'area' ? `Exclusion ${part}` : `Segment ${part + 1}`;
}
