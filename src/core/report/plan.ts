import { fitDrawing, type DrawingPoint } from '../geo/drawing';
import { getSignedAreaM2, sumRingEdges } from '../geo/edgeSums';
import { RADIANS_PER_DEGREE } from '../geo/ellipsoid';
import type { Bounds } from '../geo/position';
import type { LoadedItem } from '../items/model';
import { splitIntoParts } from '../items/parts';
import type { UnitSystem } from '../settings';
import { formatLength } from '../units/format';
import { getSmallLengthUnit, LENGTH_UNITS_M, selectLengthUnit } from '../units/units';
import type { Corner } from './corners';

const FRAME = { width: 700, height: 400, padding: 44 };
const MAX_SCALE_BAR_WIDTH = 150;
const BADGE_DIAMETER = 19;
const LABEL_OFFSET = 13;
const LABEL_WIDTH = 52;

/** The longest bar that fits and stands for 1, 2 or 5 times a power of ten. */
function createScaleBar(metersPerUnit: number, units: UnitSystem) {
  const maxLengthM = MAX_SCALE_BAR_WIDTH * metersPerUnit;
  const largeUnit = selectLengthUnit(maxLengthM, units);
  const unit = maxLengthM >= LENGTH_UNITS_M[largeUnit] ? largeUnit : getSmallLengthUnit(units);
  const maxLength = maxLengthM / LENGTH_UNITS_M[unit];
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  const width = (length * LENGTH_UNITS_M[unit]) / metersPerUnit;
  return { width, halfWidth: width / 2, label: `${Number(length.toPrecision(1))} ${unit}` };
}

function isClearOf(point: DrawingPoint, others: DrawingPoint[], minDistance: number): boolean {
  return others.every(({ x, y }) => Math.hypot(x - point.x, y - point.y) >= minDistance);
}

/** Keeps each point that is at least `minDistance` from those kept before it. */
function removeOverlaps<T extends DrawingPoint>(points: T[], minDistance: number): T[] {
  const keptPoints: T[] = [];
  for (const point of points) {
    if (isClearOf(point, keptPoints, minDistance)) keptPoints.push(point);
  }
  return keptPoints;
}

export function createPlan(
  { item, vertices }: LoadedItem,
  { bounds, corners, units }: { bounds: Bounds; corners: Corner[]; units: UnitSystem },
) {
  const { toPoint, toPathData, metersPerUnit } = fitDrawing(bounds, FRAME);
  const parts = splitIntoParts(vertices);
  const outwardTurnsDeg = parts.map((part) => (getSignedAreaM2(sumRingEdges(part)) > 0 ? 90 : -90));
  const dots = corners.map(({ vertex, number }) => ({ ...toPoint(vertex), number }));

  const sideLabels = corners.flatMap(({ side, partIndex }) => {
    if (!side) return [];
    const { x, y } = toPoint(side.middle);
    const outwardRad = (side.bearingDeg + (outwardTurnsDeg[partIndex] ?? 0)) * RADIANS_PER_DEGREE;
    return {
      x: x + LABEL_OFFSET * Math.sin(outwardRad),
      y: y - LABEL_OFFSET * Math.cos(outwardRad),
      rotationDeg: (Math.round(side.bearingDeg) % 180) - 90,
      text: formatLength(side.lengthM, units),
    };
  });

  return {
    pathData: toPathData(parts, item.kind === 'area'),
    fillOpacity: item.kind === 'area' ? 0.12 : 0,
    fillRule: parts.length > 1 ? 'evenodd' : 'nonzero',
    dots,
    badges: removeOverlaps(dots, BADGE_DIAMETER),
    sideLabels: removeOverlaps(
      sideLabels.filter((label) => isClearOf(label, dots, LABEL_WIDTH / 2)),
      LABEL_WIDTH,
    ),
    scaleBar: createScaleBar(metersPerUnit, units),
  };
}
