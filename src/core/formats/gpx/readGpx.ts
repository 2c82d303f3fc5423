import type { Checkpoint } from '../../longTask';
import {
  createFeature,
  type Feature,
  type FileContent,
  type FilePoint,
  type Geometry,
  type Notice,
} from '../feature';
import { parseOptionalNumber } from '../values';
import { getChildText, parseXml, type XmlElement } from '../xml/parseXml';
import { AREA_TRACK_TYPE } from './areaTrackType';

const POINT_TAG_PATTERN = /<(?:\w+:)?(?:wpt|trkpt|rtept)\s[^<>]*>/gi;
const CALCULATED_ROUTE_REASON =
  'Its stops are joined by straight lines. To follow the roads, export it as a track.';

/** The XML parser drops an attribute with a space beside its `=`, or none after its value. */
function normalizePointAttributes(xml: string): string {
  if (!/l(?:at|on)(?:\s+=|=\s)|["']l(?:at|on)=/i.test(xml)) return xml;
  return xml.replace(POINT_TAG_PATTERN, (tag) =>
    tag.replace(/\b\s*=\s*("[^"]*"|'[^']*')/g, '=$1 '),
  );
}

function readCoordinate({ attributes }: XmlElement, name: 'lat' | 'lon'): number {
  const key =
    name in attributes ? name : Object.keys(attributes).find((key) => key.toLowerCase() === name);
  return parseOptionalNumber(key && attributes[key]) ?? NaN;
}

function readPoint(element: XmlElement): FilePoint {
  return {
    lat: readCoordinate(element, 'lat'),
    lon: readCoordinate(element, 'lon'),
    altitudeM: parseOptionalNumber(getChildText(element, 'ele')),
    time: getChildText(element, 'time'),
  };
}

function readFeature(element: XmlElement, geometry: Partial<Geometry>): Feature {
  const texts = new Set([getChildText(element, 'desc'), getChildText(element, 'cmt')]);
  const notes = [...texts].join('\n');
  return createFeature({ name: getChildText(element, 'name'), notes, ...geometry });
}

/** Reads the waypoints, routes and tracks of GPX 1.0 or 1.1. */
export async function readGpx(xml: string, checkpoint: Checkpoint): Promise<FileContent> {
  const features: Feature[] = [];
  const notices: Notice[] = [];
  const pendingPoints: FilePoint[] = [];
  const pendingSegments: FilePoint[][] = [];
  let hasCalculatedRoute = false;

  function closeSegment(): void {
    if (pendingPoints.length > 0) pendingSegments.push(pendingPoints.splice(0));
  }

  function consumeElement(element: XmlElement, parent: XmlElement): boolean {
    if (parent.name === 'extensions') return true;
    switch (element.name) {
      case 'trkpt':
      case 'rtept':
        pendingPoints.push(readPoint(element));
        return true;
      // Garmin's extension for the roads that it calculated between two route points.
      case 'rpt':
        hasCalculatedRoute = true;
        return true;
      case 'trkseg':
        closeSegment();
        return true;
      case 'trk':
      case 'rte': {
        closeSegment();
        const lines = pendingSegments.splice(0);
        const isArea = getChildText(element, 'type') === AREA_TRACK_TYPE;
        const feature = readFeature(element, isArea ? { polygons: [lines] } : { lines });
        features.push(feature);
        if (hasCalculatedRoute) {
          notices.push({ subject: feature.name || 'Route', reason: CALCULATED_ROUTE_REASON });
        }
        hasCalculatedRoute = false;
        return true;
      }
      case 'wpt':
        features.push(readFeature(element, { points: [readPoint(element)] }));
        return true;
      default:
        return false;
    }
  }

  await parseXml(normalizePointAttributes(xml), consumeElement, checkpoint);
  return { features, notices };
}
