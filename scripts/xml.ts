import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';

/** Returns the root element of the file at path, and throws when it is malformed. */
export function readXml(path: string): Element {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readFileSync(path, 'utf8').trim(), 'text/xml')
    .documentElement!;
}

export function findElements(parent: Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}
