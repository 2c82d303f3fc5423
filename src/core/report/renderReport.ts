import { format } from 'date-fns/format';
import Mustache from 'mustache';
import { splitIntoBatches } from '../batches';
import { formatPosition } from '../coordinates/formatPosition';
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../disclaimer';
import { formatMeasurement, getPartHeading, KIND_LABELS } from '../items/describe';
import type { ItemKind, LoadedItem } from '../items/model';
import { formatBearing } from '../items/sides';
import type { Preferences } from '../settings';
import { formatAreaMargin, formatLengthIn } from '../units/format';
import { formatCount } from '../units/formatNumber';
import { listCorners, type Corner } from './corners';
import { createPhotoFigures, type ReportPhoto } from './photoFigures';
import { createPlan } from './plan';
import { REPORT_TEMPLATE } from './template';
import { getReportTotals } from './totals';

const PHOTOS_PER_ROW = 3;

type ReportPreferences = Pick<Preferences, 'units' | 'coordinateFormat'>;

function createCornerRows(kind: ItemKind, corners: Corner[], preferences: ReportPreferences) {
  return corners.map(({ number, partIndex, vertex, side }, index) => ({
    partHeading:
      partIndex > (corners[index - 1]?.partIndex ?? 0) && getPartHeading(kind, partIndex),
    number,
    position: formatPosition(vertex, preferences.coordinateFormat),
    meters: side && formatLengthIn(side.lengthM, 'm'),
    feet: side && formatLengthIn(side.lengthM, 'ft'),
    bearing: side && formatBearing(side.bearingDeg),
  }));
}

/** A self-contained HTML document, laid out for A4 and Letter pages. */
export function renderReport(
  loadedItem: LoadedItem,
  photos: ReportPhoto[],
  preferences: ReportPreferences,
): string {
  const { item, vertices } = loadedItem;
  const { kind, bounds, areaM2, areaMarginM2 } = item;
  const { units } = preferences;
  const corners = listCorners(loadedItem);
  const figures = createPhotoFigures(photos, { vertices, corners, units });

  return Mustache.render(REPORT_TEMPLATE, {
    name: item.name,
    notes: item.notes,
    kindLabel: KIND_LABELS[kind],
    date: format(item.createdAt, 'd MMMM yyyy'),
    pointCount: formatCount(vertices.length, 'point'),
    measurement: formatMeasurement(item, preferences),
    margin: areaM2 && areaMarginM2 && formatAreaMargin(areaMarginM2, areaM2, units),
    plan: kind !== 'point' && bounds && createPlan(loadedItem, { bounds, corners, units }),
    totals: getReportTotals(loadedItem, units),
    isSimplified: corners.length < vertices.length,
    cornerRows: createCornerRows(kind, corners, preferences),
    hasPhotos: figures.length > 0,
    photoRows: splitIntoBatches(figures, PHOTOS_PER_ROW).map((row) => ({ figures: row })),
    disclaimer: { title: DISCLAIMER_TITLE, text: DISCLAIMER_TEXT },
  });
}
