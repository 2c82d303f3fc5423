import { splitIntoBatches } from '../../batches';
import type { FilePoint, Geometry } from '../feature';
import { assertPointCount, MAX_IMPORT_POINT_COUNT } from '../limits';
import { parseOptionalNumber } from '../values';
import { findDescendants, getChildText, type XmlElement } from '../xml/parseXml';

function createPoint(tuple: string[], time = ''): FilePoint {
  return {
    lat: parseOptionalNumber(tuple[1]) ?? NaN,
    lon: parseOptionalNumber(tuple[0]) ?? NaN,
    altitudeM: parseOptionalNumber(tuple[2]),
    time,
  };
}

/** Like Google Earth, accepts spaces around commas, and commas between three-value tuples. */
function splitIrregularTuples(words: string[]): string[][] {
  const hasOnlyWholeTuples = words.every((word) => /[^,],[^,]/.test(word));
  const tuples = hasOnlyWholeTuples ? words : words.join(' ').replace(/ ?, ?/g, ',').split(' ');
  return tuples.flatMap((tuple) => {
    const values = tuple.replace(/^,|,$/g, '').split(',');
    if (values.length <= 3) return [values];
    // Without any decimal point, the extra commas may be decimal commas: the tuple is unreadable.
    if (!tuple.includes('.')) return [[]];
    return values.length === 4 ? [values] : splitIntoBatches(values, 3);
  });
}

function isRegularTuple(values: string[]): boolean {
  return (values.length === 2 || values.length === 3) && !values.includes('');
}

function splitTuples(text: string): string[][] {
  const words = text === '' ? [] : text.split(/\s+/, MAX_IMPORT_POINT_COUNT + 1);
  assertPointCount(words.length);
  const tuples = words.map((word) => word.split(',', 4));
  return tuples.every(isRegularTuple) ? tuples : splitIrregularTuples(words);
}

function readCoordinates(element: XmlElement): FilePoint[] {
  const points = splitTuples(getChildText(element, 'coordinates')).map((tuple) =>
    createPoint(tuple),
  );
  // Google Earth writes an altitude of 0 for every shape that is drawn on the ground.
  const isOnGround = getChildText(element, 'altitudemode') !== 'absolute';
  if (isOnGround && points.every((point) => point.altitudeM === 0)) {
    for (const point of points) point.altitudeM = null;
  }
  return points;
}

function readTrack(track: XmlElement): FilePoint[] {
  const times = findDescendants(track, 'when');
  return findDescendants(track, 'coord').flatMap((coord, index) => {
    const text = coord.text.trim();
    // An empty gx:coord marks a time for which there is no position.
    return text ? createPoint(text.split(/[\s,]+/), times[index]?.text.trim()) : [];
  });
}

/** Real files omit outerBoundaryIs, or have several outer rings, which each become a polygon. */
function readPolygons({ children }: XmlElement): FilePoint[][][] {
  const outlines: FilePoint[][] = [];
  const holes: FilePoint[][] = [];
  for (const child of children) {
    const rings = child.name === 'linearring' ? [child] : findDescendants(child, 'linearring');
    const target = child.name === 'innerboundaryis' ? holes : outlines;
    for (const ring of rings) target.push(readCoordinates(ring));
  }
  const [outline = [], ...otherOutlines] = outlines;
  return [[outline, ...holes], ...otherOutlines.map((ring) => [ring])];
}

/** Adds the geometries among the children of `parent` to `geometry`. */
export function collectKmlGeometry(parent: XmlElement, geometry: Geometry): void {
  for (const element of parent.children) {
    switch (element.name) {
      case 'point':
        geometry.points.push(...readCoordinates(element).slice(0, 1));
        break;
      case 'linestring':
      case 'linearring':
        geometry.lines.push(readCoordinates(element));
        break;
      case 'track':
        geometry.lines.push(readTrack(element));
        break;
      case 'polygon':
        for (const rings of readPolygons(element)) geometry.polygons.push(rings);
        break;
      default:
        if (/^multi|^geometrycollection$/.test(element.name)) collectKmlGeometry(element, geometry);
    }
  }
}
