import { decodeHTMLStrict } from 'entities/decode';
import { Parser } from 'saxen';
import type { Checkpoint } from '../../longTask';
import { UserError } from '../../userError';
import { assertNestingDepth } from '../limits';

export interface XmlElement {
  /** Lower case and without a prefix: real files misspell namespaces or leave them undeclared. */
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

/** Called as each element closes. Returning true drops the element, which bounds memory. */
type ElementConsumer = (element: XmlElement, parent: XmlElement) => boolean;

const CHUNK_LENGTH = 64 * 1024;

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export function getChildText(element: XmlElement | undefined, name: string): string {
  return findChild(element, name)?.text.trim() ?? '';
}

export function findDescendants(element: XmlElement, name: string): XmlElement[] {
  return element.children.flatMap((child) =>
    child.name === name ? child : findDescendants(child, name),
  );
}

/** Also decodes HTML's named entities, which hand-written files use without declaring them. */
export function decodeEntities(text: string): string {
  return text.includes('&') ? decodeHTMLStrict(text) : text;
}

function createTreeParser(consumeElement: ElementConsumer): Parser {
  const ancestors: XmlElement[] = [];
  let current: XmlElement = { name: '', attributes: {}, text: '', children: [] };
  return new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      ancestors.push(current);
      assertNestingDepth(ancestors.length);
      const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
      current = { name, attributes: getAttributes(), text: '', children: [] };
    })
    .on('text', (text) => (current.text += decodeEntities(text)))
    .on('cdata', (text) => (current.text += text))
    .on('closeTag', () => {
      const element = current;
      current = ancestors.pop() ?? element;
      if (!consumeElement(element, current)) current.children.push(element);
    });
}

/** Ignores the DTD, so that no entity is expanded and nothing is fetched. */
export async function parseXml(
  xml: string,
  consumeElement: ElementConsumer,
  checkpoint: Checkpoint,
): Promise<void> {
  let start = 0;
  const parser = createTreeParser(consumeElement).on('error', (cause, getContext) => {
    if (start === xml.length) {
      throw new UserError('This file is incomplete: it ends in the middle of its XML.', { cause });
    }
    const lineNumber = xml.slice(0, start).split('\n').length + getContext().line;
    throw new UserError(`This file is damaged: invalid XML near line ${lineNumber}.`, { cause });
  });

  while (start < xml.length) {
    await checkpoint(start / xml.length);
    // The parser rescans an unfinished text node on every write, so each chunk ends after one.
    const tagIndex = xml.indexOf('<', start + CHUNK_LENGTH);
    const end = tagIndex === -1 ? xml.length : tagIndex + 1;
    parser.write(xml.slice(start, end));
    start = end;
  }
  parser.end();
}
