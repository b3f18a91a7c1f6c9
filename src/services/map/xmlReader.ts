import { parse, toContentString, type TNode } from 'txml/txml';
import { cacheResults } from '../../domain/collections';
import { assertWellFormed, type TextCursor } from './textCursor';

/**
 * A tag, or the start of a comment or CDATA section. It does not match their ends, because Hermes
 * runs `[^]*?` to the end of the document for each match.
 */
const TAG_PATTERN =
  /<(?:(\/?)(?:[\w.-]+:)?([^\s<>/!?]+)((?:"[^"<]*"|'[^'<]*'|[^"'<>])*>)?|!--|!\[CDATA\[)/g;
const CDATA_START = '<![CDATA[';
/** txml never returns from one of these elements when its end tag is missing. */
const END_TAG_GUARD = '</script></style>';
/** A piece of a long text ends within this many characters of the loaded text's end. */
const BOUNDARY_SEARCH_LENGTH = 1024;

export type XmlReader = ReturnType<typeof createXmlReader>;

/** Returns the children of element whose name, without a namespace prefix, is name. */
export function listChildren(element: TNode, name: string): TNode[] {
  return element.children.filter(
    (child): child is TNode =>
      typeof child !== 'string' &&
      child.tagName.slice(child.tagName.indexOf(':') + 1) === name,
  );
}

export function getChildText(element: TNode, name: string): string {
  return toContentString(listChildren(element, name));
}

function parseAttributes(attributeText: string, decodeEntities = true) {
  const [element] = parse(`<a${attributeText}`, { decodeEntities });
  return (element as TNode).attributes;
}

/**
 * Returns a reader at the root element. The caller enters large elements and hands small ones to
 * txml, so no tree of the document is built and the caller can pause anywhere.
 */
export function createXmlReader(cursor: TextCursor) {
  const tagPattern = new RegExp(TAG_PATTERN);
  // Each placemark repeats the same few start tags.
  const parseRepeatedAttributes = cacheResults(parseAttributes);

  function readTag() {
    for (;;) {
      const { text } = cursor;
      tagPattern.lastIndex = cursor.offset;
      const match = tagPattern.exec(text);
      if (match?.[3]) {
        cursor.offset = tagPattern.lastIndex;
        return {
          name: match[2]!,
          text: match[0],
          isEnd: match[1] === '/',
          isEmpty: match[3].endsWith('/>'),
          attributeText: match[3],
          isRead: false,
        };
      }
      if (!match) {
        cursor.offset = Math.max(
          cursor.offset,
          text.length - CDATA_START.length,
        );
      } else if (match[2]) {
        // Only the last tag of the loaded text can be incomplete.
        assertWellFormed(!text.includes('<', tagPattern.lastIndex));
      } else {
        const endText = match[0] === CDATA_START ? ']]>' : '-->';
        const end = text.indexOf(endText, tagPattern.lastIndex);
        if (end >= 0) {
          cursor.offset = end;
          continue;
        }
      }
      assertWellFormed(cursor.loadText());
    }
  }

  let tag = readTag();

  function skipElement(parent: typeof tag): void {
    parent.isRead = true;
    while (!parent.isEmpty) {
      const child = readTag();
      if (child.isEnd) {
        return assertWellFormed(child.name === parent.name);
      }
      skipElement(child);
    }
  }

  function parseElement(decodeEntities = true): TNode {
    const content = cursor.captureText(() => skipElement(tag));
    return parse(tag.text + content + END_TAG_GUARD, {
      parseNode: true,
      selfClosingTags: [],
      decodeEntities,
    }) as unknown as TNode;
  }

  function readText(): string {
    const { text, offset } = cursor;
    const end = text.indexOf('<', offset);
    const content = text.slice(offset, end);
    // Most elements hold plain text, which needs no parser.
    if (
      tag.isEmpty ||
      end < 0 ||
      content.includes('&') ||
      !text.startsWith(`</${tag.name}>`, end)
    ) {
      return toContentString(parseElement());
    }
    tag.isRead = true;
    cursor.offset = text.indexOf('>', end);
    return content.trim();
  }

  /** Like readText, but cuts a long text after the first character of a match of boundaryPattern. */
  function* readTextPieces(boundaryPattern: RegExp): Generator<string> {
    while (!tag.isEmpty && !cursor.text.includes('<', cursor.offset)) {
      const { text, offset } = cursor;
      const start = Math.max(offset, text.length - BOUNDARY_SEARCH_LENGTH);
      const index = text.slice(start).search(boundaryPattern);
      if (index >= 0 && !text.includes('&', offset)) {
        yield text.slice(offset, (cursor.offset = start + index + 1));
      }
      assertWellFormed(cursor.loadText());
    }
    yield readText();
  }

  /** Yields the unprefixed name of each child, with the cursor on it. Unread ones are skipped. */
  function* enterElement(): Generator<string> {
    const parent = tag;
    parent.isRead = true;
    while (!parent.isEmpty) {
      const child = (tag = readTag());
      if (child.isEnd) {
        return assertWellFormed(child.name === parent.name);
      }
      yield child.name;
      if (!child.isRead) {
        skipElement(child);
      }
    }
  }

  return {
    rootName: tag.name,
    enterElement,
    parseElement,
    readText,
    readTextPieces,
    /** Leaves entities as they are. */
    readAttributes: () => parseAttributes(tag.attributeText, false),
    getNameAttribute: () =>
      parseRepeatedAttributes(tag.attributeText).name ?? '',
    getFraction: cursor.getFraction,
  };
}
