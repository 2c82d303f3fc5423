import { fitDrawing, type DrawingPoint } from '../geo/drawing';
import { getSignedAreaM2, sumRingEdges } from '../geo/edgeSums';
import { RADIANS_PER_DEGREE } from '../geo/ellipsoid';
import type { Bounds } from '../geo/position';
import type { LoadedItem } from '../items/model';
import { splitIntoParts } from '../items/parts';
import { getScaleBar } from '../map/scaleBar';
import type { UnitSystem } from '../settings';
import { formatLength } from '../units/format';
import type { Corner } from './corners';

const FRAME = { width: 700, height: 400, padding: 44 };
const MAX_SCALE_BAR_WIDTH = 150;
const BADGE_DIAMETER = 19;
const LABEL_OFFSET = 13;
const LABEL_WIDTH = 52;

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
  const { label, widthPx } = getScaleBar(metersPerUnit, units, MAX_SCALE_BAR_WIDTH);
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
    scaleBar: { label, width: widthPx, halfWidth: widthPx / 2 },
  };
}
