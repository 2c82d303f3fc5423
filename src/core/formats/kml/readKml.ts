import type { Checkpoint } from '../../longTask';
import { createEntryReader } from '../attributes';
import { createFeature, type Feature, type FileContent } from '../feature';
import {
  decodeEntities,
  findChild,
  findDescendants,
  getChildText,
  parseXml,
  type XmlElement,
} from '../xml/parseXml';
import { convertHtmlToText } from './description';
import { collectKmlGeometry } from './readKmlGeometry';

const HTML_ELEMENT_PATTERN =
  /^([abipu]|br|div|span|font|em|strong|center|h\d|[ou]l|li|table|tbody|t[rdh]|html|body)$/;
const LINK_REASON = 'It only links to another file, and links are never opened.';
const OVERLAY_REASON = 'It is a picture, not a shape.';

function readExtendedData(placemark: XmlElement): [string, string][] {
  const data = findChild(placemark, 'extendeddata');
  if (!data) return [];
  return [...findDescendants(data, 'data'), ...findDescendants(data, 'simpledata')].map((field) => [
    decodeEntities(field.attributes.name ?? ''),
    (findChild(field, 'value') ?? field).text.trim(),
  ]);
}

/** `siblingPaths` are the other files of the same archive; a link to one of them is no loss. */
export async function readKml(
  xml: string,
  checkpoint: Checkpoint,
  siblingPaths: readonly string[],
): Promise<FileContent> {
  const content: FileContent = { features: [], notices: [] };
  const readEntries = createEntryReader();
  const placemarkNames = new Set(['placemark']);

  function readPlacemark(placemark: XmlElement): Feature {
    const attributes = readEntries(readExtendedData(placemark));
    const feature = createFeature({
      name: getChildText(placemark, 'name') || attributes.name,
      notes: convertHtmlToText(getChildText(placemark, 'description')) || attributes.notes,
    });
    collectKmlGeometry(placemark, feature);
    const time = getChildText(findChild(placemark, 'timestamp'), 'when');
    for (const point of feature.points) point.time = time;
    return feature;
  }

  /** Before KML 2.2, a schema with a parent declared an element to use in place of Placemark. */
  function registerSchema(schema: XmlElement): void {
    const getField = (name: string) => schema.attributes[name] ?? getChildText(schema, name);
    if (getField('parent')) placemarkNames.add(getField('name').toLowerCase());
  }

  function isSiblingLink(link: XmlElement): boolean {
    const href = findDescendants(link, 'href')[0]
      ?.text.trim()
      .replace(/^[./]+/, '');
    return !!href && siblingPaths.some((path) => path.endsWith(href));
  }

  function reportSkipped(element: XmlElement, defaultSubject: string, reason: string): void {
    content.notices.push({ subject: getChildText(element, 'name') || defaultSubject, reason });
  }

  function consumeElement(element: XmlElement, parent: XmlElement): boolean {
    if (placemarkNames.has(element.name)) {
      // With a targetId, it is a tour's change to another placemark.
      if (!element.attributes.targetId) content.features.push(readPlacemark(element));
      return true;
    }
    switch (element.name) {
      case 'schema':
        registerSchema(element);
        return true;
      case 'networklink':
        if (!isSiblingLink(element)) reportSkipped(element, 'Network link', LINK_REASON);
        return true;
      case 'groundoverlay':
      case 'photooverlay':
        reportSkipped(element, 'Overlay', OVERLAY_REASON);
        return true;
      default:
        if (!HTML_ELEMENT_PATTERN.test(element.name)) return false;
        // HTML in a description that is neither escaped nor in a CDATA section.
        parent.text += `<${element.name}>${element.text}</${element.name}>`;
        return true;
    }
  }

  await parseXml(xml, consumeElement, checkpoint);
  return content;
}
