// RFC 7946, section 3.1.9: a geometry that crosses the antimeridian is cut in two there.
import { isPointInPolygon } from 'geolib';
import { interpolatePosition } from '../../geo/distance';
import { isSamePosition, type Position } from '../../geo/position';

type Line = Position[];

const BISECTION_STEP_COUNT = 40;
const BORDER_LENGTH_DEG = 360;
/** The map's corners, by their offset along its border (see `getBorderOffsetDeg`). */
const POLAR_EDGES = [
  {
    offsetDeg: 180,
    corners: [
      { lat: 90, lon: 180 },
      { lat: 90, lon: -180 },
    ],
  },
  {
    offsetDeg: 360,
    corners: [
      { lat: -90, lon: -180 },
      { lat: -90, lon: 180 },
    ],
  },
];

const isOffAntimeridian = ({ lon }: Position) => Math.abs(lon) !== 180;

function findCrossingLat(start: Position, end: Position): number {
  if (!isOffAntimeridian(start)) return start.lat;
  let [near, far] = [start, end];
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = interpolatePosition(near, far, 0.5);
    if (Math.sign(middle.lon) === Math.sign(start.lon)) near = middle;
    else far = middle;
  }
  return near.lat;
}

/** A position on the antimeridian stays on the side of the one before it, or of `predecessor`. */
export function cutLine(line: Line, predecessor = line.find(isOffAntimeridian)): Line[] {
  let piece: Line = [];
  const pieces = [piece];
  for (const original of line) {
    const previous = piece.at(-1);
    const borderLon = ((previous ?? predecessor)?.lon ?? 0) < 0 ? -180 : 180;
    const position = isOffAntimeridian(original) ? original : { ...original, lon: borderLon };
    if (previous && Math.abs(position.lon - previous.lon) > 180) {
      const crossing = { lat: findCrossingLat(previous, position), lon: borderLon };
      if (!isSamePosition(previous, crossing)) piece.push(crossing);
      piece = [{ lat: crossing.lat, lon: -borderLon }];
      pieces.push(piece);
    }
    piece.push(position);
  }
  return pieces;
}

/** Counterclockwise along the map's border: north along 180°, then south along -180°. */
function getBorderOffsetDeg(position: Position | undefined): number {
  if (!position) return 0;
  return position.lon > 0 ? 90 + position.lat : 270 - position.lat;
}

/** Closes arcs, which have the interior on their left, into rings along the map's border. */
function joinArcs(arcs: Line[]): Line[] {
  const unusedArcs = new Set(arcs);
  const rings: Line[] = [];
  for (const firstArc of unusedArcs) {
    let ring: Line = [];
    let arc = firstArc;
    do {
      const endDeg = getBorderOffsetDeg(arc.at(-1));
      const getGapDeg = (offsetDeg: number) =>
        (offsetDeg - endDeg + BORDER_LENGTH_DEG) % BORDER_LENGTH_DEG;
      const getArcGapDeg = (other: Line) => getGapDeg(getBorderOffsetDeg(other[0]));
      const nextArc = [...unusedArcs].reduce((a, b) => (getArcGapDeg(b) < getArcGapDeg(a) ? b : a));
      const passedEdges = POLAR_EDGES.filter(
        (edge) => getGapDeg(edge.offsetDeg) < getArcGapDeg(nextArc),
      );
      ring = ring.concat(arc, ...passedEdges.map((edge) => edge.corners));
      unusedArcs.delete(nextArc);
      arc = nextArc;
    } while (arc !== firstArc);
    rings.push(ring.concat(ring.slice(0, 1)));
  }
  return rings;
}

/** Cuts a valid polygon, given as closed rings with a counterclockwise outline and clockwise holes. */
export function cutPolygon(rings: Line[]): Line[][] {
  const wholeRings: Line[] = [];
  const arcs: Line[] = [];
  for (const ring of rings) {
    const [firstPiece = [], ...pieces] = cutLine(ring, ring.filter(isOffAntimeridian).at(-1));
    const lastPiece = pieces.pop();
    if (lastPiece) arcs.push(lastPiece.concat(firstPiece.slice(1)), ...pieces);
    else wholeRings.push(firstPiece);
  }
  if (arcs.length === 0) return [wholeRings];

  const isInside = (hole: Line, outline: Line) =>
    hole.slice(0, 2).some((position) => isPointInPolygon(position, outline));
  return joinArcs(arcs).map((outline) => [
    outline,
    ...wholeRings.filter((hole) => isInside(hole, outline)),
  ]);
}
