import type { LoadedItem, Photo, Vertex } from '../../items/model';
import { getLineStrings, getOrientedRings, getTotalAttributes } from '../exportShapes';
import { getPhotoFileName } from '../fileName';
import { formatDecimal, formatInChunks, formatMetres, formatUtcTime } from '../text';
import { formatTextElement, XML_DECLARATION } from '../xml/writeXml';
import { convertTextToHtml } from './description';

const BALLOON_PHOTO_WIDTH_PX = 400;

export function getKmzPhotoPath(photo: Photo): string {
  return `files/${getPhotoFileName(photo)}`;
}

function formatTuple({ lat, lon, altitudeM }: Vertex): string {
  const altitude = altitudeM === null ? '' : `,${formatMetres(altitudeM)}`;
  return `${formatDecimal(lon)},${formatDecimal(lat)}${altitude}`;
}

function* generateCoordinates(vertices: readonly Vertex[]): Generator<string> {
  yield '<coordinates>';
  yield* formatInChunks(vertices, formatTuple, ' ');
  yield '</coordinates>';
}

function* generatePoint(vertices: readonly Vertex[]): Generator<string> {
  yield '<Point>';
  yield* generateCoordinates(vertices);
  yield '</Point>\n';
}

function* generatePath(vertices: readonly Vertex[]): Generator<string> {
  const lines = getLineStrings(vertices);
  if (lines.length > 1) yield '<MultiGeometry>\n';
  for (const line of lines) {
    yield '<LineString><tessellate>1</tessellate>';
    yield* generateCoordinates(line);
    yield '</LineString>\n';
  }
  if (lines.length > 1) yield '</MultiGeometry>\n';
}

function* generateArea(vertices: readonly Vertex[]): Generator<string> {
  yield '<Polygon><tessellate>1</tessellate>\n';
  for (const [index, ring] of getOrientedRings(vertices).entries()) {
    const boundary = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    yield `<${boundary}><LinearRing>`;
    yield* generateCoordinates(ring);
    yield `</LinearRing></${boundary}>\n`;
  }
  yield '</Polygon>\n';
}

const GEOMETRY_GENERATORS = { point: generatePoint, path: generatePath, area: generateArea };

function formatDescription({ item, vertices }: LoadedItem, hasPhotoFiles: boolean): string {
  const notes = convertTextToHtml(item.notes);
  if (!hasPhotoFiles || item.photos.length === 0) return notes;
  const images = item.photos.map((photo) => {
    const vertexIndex = vertices.findIndex((vertex) => vertex.id === photo.vertexId);
    const title = vertexIndex === -1 ? '' : ` title="Point ${vertexIndex + 1}"`;
    return `<p><img src="${getKmzPhotoPath(photo)}" width="${BALLOON_PHOTO_WIDTH_PX}"${title}></p>`;
  });
  return notes.replaceAll('\n', '<br>') + images.join('');
}

/** KML orders a color's channels as alpha, blue, green, red. */
function formatStyle(color: string): string {
  const bgr = (color.slice(5, 7) + color.slice(3, 5) + color.slice(1, 3)).toLowerCase();
  const lineStyle = `<LineStyle><color>ff${bgr}</color><width>4</width></LineStyle>`;
  return `<Style>${lineStyle}<PolyStyle><color>33${bgr}</color></PolyStyle></Style>\n`;
}

function* generatePlacemark(loadedItem: LoadedItem, hasPhotoFiles: boolean): Generator<string> {
  const { item, vertices } = loadedItem;
  yield `<Placemark>${formatTextElement('name', item.name)}\n`;
  yield formatTextElement('description', formatDescription(loadedItem, hasPhotoFiles));
  if (item.kind === 'point') {
    const time = vertices[0]?.recordedAt;
    if (time) yield `<TimeStamp><when>${formatUtcTime(time)}</when></TimeStamp>`;
  } else {
    const fields = Object.entries(getTotalAttributes(item)).map(
      ([name, value]) => `<Data name="${name}"><value>${value}</value></Data>`,
    );
    yield `${formatStyle(item.color)}<ExtendedData>${fields.join('')}</ExtendedData>\n`;
  }
  yield* GEOMETRY_GENERATORS[item.kind](vertices);
  yield '</Placemark>\n';
}

/** With `hasPhotoFiles`, descriptions show the photos that a KMZ holds at `getKmzPhotoPath`. */
export function* generateKml(
  loadedItems: readonly LoadedItem[],
  { hasPhotoFiles = false } = {},
): Generator<string> {
  yield `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n`;
  for (const loadedItem of loadedItems) yield* generatePlacemark(loadedItem, hasPhotoFiles);
  yield '</Document></kml>\n';
}
