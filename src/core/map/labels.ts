import { getDistanceM } from '../geo/distance';
import type { Position } from '../geo/position';
import type { UnitSystem } from '../settings';
import { formatLength } from '../units/format';
import type { ShapeSide } from './drawShapes';
import type { MapMarker } from './scene';
import {
  CONTROLS_WIDTH_PX,
  isOnScreen,
  toScreenPoint,
  type ScreenPoint,
  type ScreenSize,
  type Viewport,
} from './viewport';

export const MAX_NAME_WIDTH_PX = 168;
export const PIN_SIZE_PX = 48;

/** Each label is a platform view, which costs far more than a feature in a layer. */
const MAX_LABEL_COUNT = 40;
const MAX_UNCROWDED_MARKER_COUNT = 8;
const LABEL_MARGIN_PX = 48;
const CHARACTER_WIDTH_PX = 7.5;
const LINE_HEIGHT_PX = 19;
/** Keeps a side's label off its line and its midpoint handle. */
const SIDE_CLEARANCE_PX = 9;
const NO_OFFSET = { x: 0, y: 0 };

export type LabelContent =
  MapMarker | { kind: 'side'; id: string; position: Position; label: string };

export interface MapLabel {
  content: LabelContent;
  /** From `content.position` to the label's centre. */
  offset: ScreenPoint;
}

interface LabelCandidate extends ScreenSize {
  content: LabelContent;
  /** In order of preference. */
  offsets: ScreenPoint[];
}

type Box = ScreenPoint & ScreenSize;

function createMarkerCandidate(
  content: MapMarker,
  fontScale: number,
  nameRows: number[],
): LabelCandidate {
  if (content.kind === 'name') {
    const textWidthPx = content.label.length * CHARACTER_WIDTH_PX * fontScale;
    const widthPx = Math.min(MAX_NAME_WIDTH_PX, textWidthPx + 36);
    const heightPx = LINE_HEIGHT_PX * fontScale + 12;
    const offsets = nameRows.map((row) => ({ x: 0, y: row * heightPx }));
    return { content, widthPx, heightPx, offsets };
  }
  // A pin's tip is at the bottom of its box.
  const offset = content.kind === 'crossing' ? NO_OFFSET : { x: 0, y: -PIN_SIZE_PX / 2 };
  return { content, widthPx: 32, heightPx: 32, offsets: [offset] };
}

function createSideCandidate(
  side: ShapeSide,
  units: UnitSystem,
  fontScale: number,
): LabelCandidate {
  const label = formatLength(getDistanceM(side.start, side.end), units);
  const widthPx = label.length * CHARACTER_WIDTH_PX * fontScale + 8;
  const heightPx = LINE_HEIGHT_PX * fontScale;
  const lengthPx = Math.hypot(side.vector.x, side.vector.y);
  const normal = { x: side.vector.y / lengthPx, y: -side.vector.x / lengthPx };
  const halfExtentPx = (Math.abs(normal.x) * widthPx + Math.abs(normal.y) * heightPx) / 2;
  const distancePx = halfExtentPx + SIDE_CLEARANCE_PX;
  const id = `${side.shapeId}:${side.startIndex}`;
  return {
    content: { kind: 'side', id, position: side.midpoint, label },
    widthPx,
    heightPx,
    offsets: [distancePx, -distancePx].map((signedPx) => ({
      x: Math.round(normal.x * signedPx),
      y: Math.round(normal.y * signedPx),
    })),
  };
}

function doBoxesOverlap(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) < (a.widthPx + b.widthPx) / 2 - 1 &&
    Math.abs(a.y - b.y) < (a.heightPx + b.heightPx) / 2 - 1
  );
}

/** True when `box` is whole on screen and clear of the buttons along the right edge. */
function isUnobstructed({ x, y, widthPx, heightPx }: Box, size: ScreenSize): boolean {
  const freeSize = {
    widthPx: size.widthPx - CONTROLS_WIDTH_PX - widthPx,
    heightPx: size.heightPx - heightPx,
  };
  return isOnScreen({ x: x - widthPx / 2, y: y - heightPx / 2 }, freeSize);
}

/**
 * Gives each label the first offset that overlaps no earlier label. A label with no free offset
 * is left out until the user zooms in.
 */
export function layOutLabels(
  { markers, sides }: { markers: readonly MapMarker[]; sides: readonly ShapeSide[] },
  viewport: Viewport,
  { units, fontScale }: { units: UnitSystem; fontScale: number },
): MapLabel[] {
  // Among many shapes, a name two rows from its own would seem to belong to another.
  const nameRows = markers.length > MAX_UNCROWDED_MARKER_COUNT ? [-1, 1] : [-1, 1, -2, 2];
  const candidates = [
    ...markers.map((marker) => createMarkerCandidate(marker, fontScale, nameRows)),
    ...sides.map((side) => createSideCandidate(side, units, fontScale)),
  ];
  const labels: MapLabel[] = [];
  const occupiedBoxes: Box[] = [];

  for (const { content, offsets, ...size } of candidates) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const anchor = toScreenPoint(content.position, viewport);
    if (!isOnScreen(anchor, viewport, LABEL_MARGIN_PX)) continue;
    const freeBoxes = offsets
      .map((offset) => ({ ...size, offset, x: anchor.x + offset.x, y: anchor.y + offset.y }))
      .filter((box) => !occupiedBoxes.some((occupied) => doBoxesOverlap(box, occupied)));
    const box = freeBoxes.find((freeBox) => isUnobstructed(freeBox, viewport)) ?? freeBoxes[0];
    if (!box) continue;
    occupiedBoxes.push(box);
    labels.push({ content, offset: box.offset });
  }
  return labels;
}
