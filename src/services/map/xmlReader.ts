import { parse, toContentString, type TNode } from 'txml/txml';
import { cacheResults } from '../../domain/collections';
import { AppError } from '../../domain/errors';

/**
 * A tag, or the start of a comment or CDATA section. It does not match their ends, because Hermes
 * runs `[^]*?` to the end of the document for each match.
 */
const TAG_PATTERN =
  /<(?:(\/?)(?:[\w.-]+:)?([^\s<>/!?]+)((?:"[^"<]*"|'[^'<]*'|[^"'<>])*>)?|!--|!\[CDATA\[)/g;
/** txml never returns from one of these elements when its end tag is missing. */
const END_TAG_GUARD = '</script></style>';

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

/**
 * Returns a cursor at the root element of text. The caller enters large elements and hands small
 * ones to txml, so no tree of the document is built and the caller can pause anywhere.
 */
export function createXmlReader(text: string) {
  const source = text + END_TAG_GUARD;
  const tagPattern = new RegExp(TAG_PATTERN);
  // Each placemark repeats the same few start tags.
  const parseNameAttribute = cacheResults((attributeText: string) => {
    const [element] = parse(`<a${attributeText}`, { decodeEntities: true });
    return (element as TNode).attributes.name ?? '';
  });
  let offset = 0;

  function assertWellFormed(condition: unknown): asserts condition {
    if (!condition) {
      throw new AppError('overlayDamaged', `Malformed XML at offset ${offset}`);
    }
  }

  function readTag() {
    let match: RegExpExecArray | null;
    tagPattern.lastIndex = offset;
    while ((match = tagPattern.exec(source)) && !match[2]) {
      const endText = match[0] === '<!--' ? '-->' : ']]>';
      tagPattern.lastIndex = source.indexOf(endText, tagPattern.lastIndex);
      assertWellFormed(tagPattern.lastIndex >= 0);
    }
    assertWellFormed(match?.[2] && match[3]);
    offset = tagPattern.lastIndex;
    return {
      name: match[2],
      start: match.index,
      isEnd: match[1] === '/',
      isEmpty: match[3].endsWith('/>'),
      attributeText: match[3],
      isRead: false,
    };
  }

  let tag = readTag();

  function parseElement(decodeEntities = true): TNode {
    const element = parse(source, {
      pos: tag.start,
      parseNode: true,
      setPos: true,
      selfClosingTags: [],
      decodeEntities,
    }) as unknown as TNode & { pos: number };
    assertWellFormed(element.pos > tag.start);
    tag.isRead = true;
    offset = element.pos;
    return element;
  }

  function readText(): string {
    const end = source.indexOf('<', offset);
    const content = source.slice(offset, end);
    // Most elements hold plain text, which needs no parser.
    if (
      tag.isEmpty ||
      content.includes('&') ||
      !source.startsWith(`</${tag.name}>`, end)
    ) {
      return toContentString(parseElement());
    }
    tag.isRead = true;
    offset = source.indexOf('>', end);
    return content.trim();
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
      if (!child.isRead && !child.isEmpty) {
        parseElement(false);
      }
    }
  }

  return {
    rootName: tag.name,
    enterElement,
    parseElement,
    readText,
    getNameAttribute: () => parseNameAttribute(tag.attributeText),
    getFraction: (unreadLength = 0) => (offset - unreadLength) / source.length,
  };
}
