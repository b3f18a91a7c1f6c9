import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { parse, type TNode } from 'txml/txml';
import { assertAtMost } from '../../domain/errors';
import { scaleProgress, type Steps } from '../../domain/tasks/task';
import { unpackEntry, type PackedEntry } from '../map/zipEntries';

/** 50,000 rows of 40 long cells. A larger part is no register within the limits. */
const MAX_PART_BYTES = 150 * 1024 * 1024;
const STEP_BYTES = 32 * 1024;
/** The share of unpacking in the time of reading a part. */
const UNPACK_FRACTION = 0.3;
const PREFIX_PATTERN = /<(\/?)\w+:/g;

export function parseElement(xml: string): TNode {
  return parse(xml, {
    keepWhitespace: true,
    decodeEntities: xml.includes('&'),
    selfClosingTags: [],
  })[0] as TNode;
}

/**
 * Passes the XML of each element of entry that has one of names to handleElement, without tag
 * prefixes. The part's text is never whole in memory.
 */
export function* forEachElement(
  entry: PackedEntry | undefined,
  names: readonly string[],
  handleElement: (xml: string) => unknown,
): Steps {
  if (!entry) {
    return;
  }
  assertAtMost('registerTooLarge', entry.path, entry.sizeBytes, MAX_PART_BYTES);
  const bytes = yield* scaleProgress(unpackEntry(entry), UNPACK_FRACTION);
  const decoder = new TextDecoder();
  const startPattern = new RegExp(
    `<(?:\\w+:)?(?:${names.join('|')})(?=[\\s/>])`,
    'g',
  );
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += STEP_BYTES) {
    text += decoder.decode(bytes.subarray(offset, offset + STEP_BYTES), {
      stream: true,
    });
    let readLength = 0;
    startPattern.lastIndex = 0;
    for (
      let start;
      (start = startPattern.exec(text));
      startPattern.lastIndex = readLength
    ) {
      const isEmpty = text[text.indexOf('>', start.index) - 1] === '/';
      const endText = isEmpty ? '/>' : `</${start[0].slice(1)}>`;
      const endIndex = text.indexOf(endText, start.index);
      if (endIndex < 0) {
        break;
      }
      readLength = endIndex + endText.length;
      const xml = text.slice(start.index, readLength);
      handleElement(
        start[0].includes(':') ? xml.replace(PREFIX_PATTERN, '<$1') : xml,
      );
    }
    text = text.slice(readLength);
    yield UNPACK_FRACTION + ((1 - UNPACK_FRACTION) * offset) / bytes.length;
  }
}

function joinTextNodes({ tagName, children }: TNode): string {
  let text = '';
  for (const child of children) {
    if (typeof child === 'string') {
      text += tagName === 't' || tagName === 'v' ? child : '';
    } else if (child.tagName !== 'rPh') {
      text += joinTextNodes(child);
    }
  }
  return text;
}

/** Returns the text of a cell or a shared string, with its runs joined, and without a formula or a phonetic guide. */
export function readElementText(xml: string): string {
  // Excel writes a character that XML cannot hold as _xHHHH_.
  return joinTextNodes(parseElement(xml))
    .replace(/_x([\da-f]{4})_/gi, (_match, code) =>
      String.fromCharCode(parseInt(code, 16)),
    )
    .replace(/\r\n?/g, '\n');
}
