import { format } from 'date-fns/format';
import type { LoadedItem } from '../items/model';
import type { UnitSystem } from '../settings';
import { formatAreaMargin, formatAreaWithSecondUnit, formatLength } from '../units/format';
import { formatCount } from '../units/formatNumber';
import { CROSSING_WARNING } from '../geo/crossings';
import type { ShareLink } from './cloudCopy';

function formatMeasurements({ item, vertices }: LoadedItem, units: UnitSystem): string {
  const { kind, areaM2, areaMarginM2, lengthM, perimeterM, hasCrossing } = item;
  if (kind === 'point') {
    return vertices.map(({ lat, lon }) => `${lat.toFixed(6)}, ${lon.toFixed(6)}`).join();
  }
  const pointCount = formatCount(vertices.length, 'point');
  if (areaM2 === null || perimeterM === null) {
    return `length ${formatLength(lengthM, units)}, ${pointCount}`;
  }
  const area = formatAreaWithSecondUnit(areaM2, units);
  const margin = areaMarginM2 === null ? '' : ` ${formatAreaMargin(areaMarginM2, areaM2, units)}`;
  const warning = hasCrossing ? ` (${CROSSING_WARNING})` : '';
  return `area ${area}${margin}, perimeter ${formatLength(perimeterM, units)}, ${pointCount}${warning}`;
}

export function formatSubject(loadedItems: readonly LoadedItem[]): string {
  const [first, second] = loadedItems;
  return first && !second ? first.item.name : formatCount(loadedItems.length, 'record');
}

export function formatLinkExpiry(link: ShareLink): string {
  return `Expires ${format(link.expiresAt, 'd MMM yyyy')}`;
}

/** One paragraph per Item. `links` is keyed by Item ID. */
export function formatSummary(
  loadedItems: readonly LoadedItem[],
  units: UnitSystem,
  links?: ReadonlyMap<string, ShareLink>,
): string {
  const paragraphs = loadedItems.map((loadedItem) => {
    const line = `${loadedItem.item.name}: ${formatMeasurements(loadedItem, units)}`;
    const link = links?.get(loadedItem.item.id);
    return link ? `${line}\n${link.url}\n${formatLinkExpiry(link)}` : line;
  });
  return [...paragraphs, 'Measurements are approximate.'].join('\n\n');
}
