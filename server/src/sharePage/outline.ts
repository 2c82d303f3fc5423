import type { Position } from './parseItemCsv';

const WIDTH = 480;
const HEIGHT = 360;
const PADDING = 56;
const MIN_POINT_DISTANCE = 1;
const MAX_CORNER_DOT_COUNT = 40;
const MAX_SCALE_BAR_WIDTH = 140;
const METERS_PER_DEGREE = 111_195;

interface Point {
  x: number;
  y: number;
}

/** SVG geometry, north up. */
export interface Outline {
  viewBox: string;
  pathData: string;
  dots: Point[];
  /** Null for a shape without extent. */
  scaleBar: { width: number; label: string } | null;
}

function getRange(values: number[]) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { center: (min + max) / 2, span: max - min };
}

/** Equirectangular metres. Longitudes are unwrapped, so a shape across ±180° stays in one piece. */
function projectParts(parts: Position[][]): Point[][] {
  const centerLat = getRange(parts.flat().map(({ lat }) => lat)).center;
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((centerLat * Math.PI) / 180);
  let unwrappedLon = 0;
  return parts.map((part) =>
    part.map(({ lat, lon }) => {
      unwrappedLon = lon + 360 * Math.round((unwrappedLon - lon) / 360);
      return { x: unwrappedLon * metersPerLonDegree, y: -lat * METERS_PER_DEGREE };
    }),
  );
}

/** Drops points that are too close to the last kept point to be visible. */
function thinPoints(points: Point[]): Point[] {
  let keptPoint = { x: Infinity, y: Infinity };
  return points.filter((point) => {
    if (Math.hypot(point.x - keptPoint.x, point.y - keptPoint.y) < MIN_POINT_DISTANCE) return false;
    keptPoint = point;
    return true;
  });
}

function createScaleBar(unitsPerMeter: number): Outline['scaleBar'] {
  const maxLengthM = MAX_SCALE_BAR_WIDTH / unitsPerMeter;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxLengthM));
  const factor = [5, 2].find((candidate) => candidate * magnitudeM <= maxLengthM) ?? 1;
  const lengthM = Number((factor * magnitudeM).toPrecision(1));
  return {
    width: Math.round(lengthM * unitsPerMeter),
    label: lengthM >= 1000 ? `${lengthM / 1000} km` : `${lengthM} m`,
  };
}

/** `parts` must hold at least one position. */
export function createOutline(parts: Position[][], isClosed: boolean): Outline {
  const projectedParts = projectParts(parts);
  const xRange = getRange(projectedParts.flat().map(({ x }) => x));
  const yRange = getRange(projectedParts.flat().map(({ y }) => y));
  const hasExtent = xRange.span > 0 || yRange.span > 0;
  const scale = hasExtent
    ? Math.min((WIDTH - 2 * PADDING) / xRange.span, (HEIGHT - 2 * PADDING) / yRange.span)
    : 1;
  const fitPoint = ({ x, y }: Point) => ({
    x: Math.round(10 * (WIDTH / 2 + (x - xRange.center) * scale)) / 10,
    y: Math.round(10 * (HEIGHT / 2 + (y - yRange.center) * scale)) / 10,
  });
  const fittedParts = projectedParts.map((part) => part.map(fitPoint));
  const points = fittedParts.flat();
  const subpaths = fittedParts.map((part) => {
    const coordinates = thinPoints(part).map(({ x, y }) => `${x} ${y}`);
    return `M${coordinates.join('L')}${isClosed ? 'Z' : ''}`;
  });
  return {
    viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
    pathData: subpaths.join(''),
    dots: points.length <= MAX_CORNER_DOT_COUNT ? points : [],
    scaleBar: hasExtent ? createScaleBar(scale) : null,
  };
}
