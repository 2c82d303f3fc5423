import { isSamePosition } from '../geo/position';
import { getMissingPointCount } from '../items/minimumPoints';
import { MAX_VERTEX_COUNT, type ItemKind } from '../items/model';
import { formatCount } from '../units/formatNumber';
import { PROJECTED_REASON, type FilePoint, type Geometry } from './feature';

/** The geometry of one Item. */
export interface Shape {
  kind: ItemKind;
  parts: FilePoint[][];
}

export type ReportProblem = (reason: string) => void;

const VERTEX_LIMIT = formatCount(MAX_VERTEX_COUNT, 'point');

/** Longitudes up to 360 occur in Pacific data and in shapes drawn across the antimeridian. */
function isUsable({ lat, lon }: FilePoint): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 360;
}

function findUnusablePoint(parts: FilePoint[][]): FilePoint | undefined {
  return parts.find((part) => !part.every(isUsable))?.find((point) => !isUsable(point));
}

function explainUnusable({ lat, lon }: FilePoint): string {
  if (!Number.isFinite(lat + lon)) return 'A coordinate is missing or is not a number.';
  if (Math.abs(lat) > 360 || Math.abs(lon) > 360) return PROJECTED_REASON;
  return 'A latitude is beyond 90°. Latitude and longitude may be swapped.';
}

function validatePoint(point: FilePoint, report: ReportProblem): Shape[] {
  if (isUsable(point)) return [{ kind: 'point', parts: [[point]] }];
  report(explainUnusable(point));
  return [];
}

/** Consecutive pieces share a point, so that their lengths add up to the whole. */
function splitAtVertexLimit(segments: FilePoint[][]): Shape[] {
  const shapes: Shape[] = [];
  let freeCount = 0;
  for (const segment of segments) {
    let start = 0;
    do {
      if (freeCount < Math.min(2, segment.length)) {
        shapes.push({ kind: 'path', parts: [] });
        freeCount = MAX_VERTEX_COUNT;
      }
      const piece = segment.slice(start, start + freeCount);
      shapes.at(-1)?.parts.push(piece);
      freeCount -= piece.length;
      start += piece.length - 1;
    } while (start < segment.length - 1);
  }
  return shapes;
}

function validatePath(lines: FilePoint[][], report: ReportProblem): Shape[] {
  const unusablePoint = findUnusablePoint(lines);
  const usableLines = unusablePoint ? lines.map((line) => line.filter(isUsable)) : lines;
  const segments = usableLines.filter((line) => line.length > 0);
  const isTooShort = getMissingPointCount('path', segments.flat()) > 0;
  if (isTooShort) {
    report(unusablePoint ? explainUnusable(unusablePoint) : 'A path needs 2 different points.');
    return [];
  }
  if (unusablePoint) report('Points with missing or impossible coordinates were left out.');
  const shapes = splitAtVertexLimit(segments);
  if (shapes.length > 1) {
    report(`It was split into ${shapes.length} paths, because a record holds ${VERTEX_LIMIT}.`);
  }
  return shapes;
}

function openRing(ring: FilePoint[]): FilePoint[] {
  const [first] = ring;
  return first
    ? ring.slice(0, ring.findLastIndex((point) => !isSamePosition(point, first)) + 1)
    : ring;
}

/** An area with a bad corner is skipped whole: without that corner it would measure wrongly. */
function validateArea(closedRings: FilePoint[][], report: ReportProblem): Shape[] {
  const unusablePoint = findUnusablePoint(closedRings);
  const rings = closedRings.map(openRing);
  const parts = rings.filter((ring) => getMissingPointCount('area', ring) === 0);
  if (unusablePoint) {
    report(explainUnusable(unusablePoint));
  } else if (parts.length === 0 || parts[0] !== rings[0]) {
    report('An area needs 3 different corners.');
  } else if (parts.flat().length > MAX_VERTEX_COUNT) {
    report(`An area holds at most ${VERTEX_LIMIT}. Simplify it and import it again.`);
  } else {
    if (parts.length < rings.length) report('A hole with fewer than 3 corners was left out.');
    return [{ kind: 'area', parts }];
  }
  return [];
}

/** Returns the shapes that can be stored, and reports whatever is skipped or changed. */
export function validateShapes(
  { points, lines, polygons }: Geometry,
  report: ReportProblem,
): Shape[] {
  if (points.length + lines.length + polygons.length === 0)
    report('It has no point, line or polygon.');
  return [
    ...polygons.flatMap((rings) => validateArea(rings, report)),
    ...(lines.length > 0 ? validatePath(lines, report) : []),
    ...points.flatMap((point) => validatePoint(point, report)),
  ];
}
