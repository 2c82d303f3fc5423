import type { Item, LoadedItem, Vertex } from '../../items/model';
import { splitIntoParts } from '../../items/parts';
import { getClosedRings } from '../exportShapes';
import { formatDecimal, formatInChunks, formatMetres, formatUtcTime } from '../text';
import { formatTextElement, XML_DECLARATION } from '../xml/writeXml';
import { AREA_TRACK_TYPE } from './areaTrackType';

function formatPoint(tag: 'wpt' | 'trkpt', vertex: Vertex, details = ''): string {
  // The schema's longitude range excludes 180.
  const lon = formatDecimal(vertex.lon === 180 ? -180 : vertex.lon);
  const altitude = vertex.altitudeM === null ? '' : `<ele>${formatMetres(vertex.altitudeM)}</ele>`;
  const time = vertex.recordedAt === null ? '' : `<time>${formatUtcTime(vertex.recordedAt)}</time>`;
  return `<${tag} lat="${formatDecimal(vertex.lat)}" lon="${lon}">${altitude}${time}${details}</${tag}>\n`;
}

function formatDetails(item: Item): string {
  return formatTextElement('name', item.name) + formatTextElement('desc', item.notes);
}

function* generateTrack({ item, vertices }: LoadedItem): Generator<string> {
  const isArea = item.kind === 'area';
  yield `<trk>${formatDetails(item)}${isArea ? formatTextElement('type', AREA_TRACK_TYPE) : ''}\n`;
  for (const segment of isArea ? getClosedRings(vertices) : splitIntoParts(vertices)) {
    yield '<trkseg>\n';
    yield* formatInChunks(segment, (vertex) => formatPoint('trkpt', vertex));
    yield '</trkseg>\n';
  }
  yield '</trk>\n';
}

export function* generateGpx(loadedItems: readonly LoadedItem[]): Generator<string> {
  yield XML_DECLARATION;
  yield '<gpx version="1.1" creator="Gps Area Mapping" xmlns="http://www.topografix.com/GPX/1/1">\n';
  // The schema requires every waypoint to precede the tracks.
  for (const { item, vertices } of loadedItems) {
    if (item.kind === 'point')
      yield* vertices.map((vertex) => formatPoint('wpt', vertex, formatDetails(item)));
  }
  for (const loadedItem of loadedItems) {
    if (loadedItem.item.kind !== 'point') yield* generateTrack(loadedItem);
  }
  yield '</gpx>\n';
}
