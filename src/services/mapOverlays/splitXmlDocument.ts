/** Bounds the time for which the synchronous XML parser blocks the UI. */
const PART_ELEMENT_COUNT = 2000;
const CONTAINER_PATTERN = /^(kml:)?(kml|Document|Folder|gpx|trk|trkseg)$/;
const FEATURE_PATTERN = /^((kml:)?Placemark|wpt|rte|trk)$/;
// CDATA sections and comments are matched whole, so the markup inside them is skipped.
const TAG_PATTERN =
  /<!\[CDATA\[[\s\S]*?(?:\]\]>|$)|<!--[\s\S]*?(?:-->|$)|<(\/?)([^\s<>/!?"']+)(?=[\s/>])(?:"[^"<]*"|'[^'<]*'|[^"'<>])*>/g;

export interface DocumentPart {
  text: string;
  /** True when the part starts with the last track point of the previous part. */
  continuesTrack?: boolean;
}

/**
 * Cuts KML or GPX between features or track points into small documents. Each repeats the open
 * tags and their names, so a part is well-formed only if that range of text is.
 */
export function* splitXmlDocument(text: string): Generator<DocumentPart> {
  const ancestors: { name: string; head: string; index: number }[] = [];
  let part = { head: '', startIndex: 0, continuesTrack: false };
  let elementCount = 0;
  let pointIndexes: number[] = [];

  for (const match of text.matchAll(TAG_PATTERN)) {
    const { 0: tag, 1: endMark, 2: name, index } = match;
    if (endMark) {
      const element = ancestors.pop();
      const parent = ancestors.at(-1);
      if (parent && element?.name === 'name') {
        parent.head += text.slice(element.index, index) + tag;
      }
    }
    if (endMark || !name) {
      continue;
    }
    // Both sides of a cut need two points to form a line.
    const continuesTrack = name === 'trkpt' && pointIndexes.length >= 2;
    if (
      ++elementCount > PART_ELEMENT_COUNT &&
      (continuesTrack || FEATURE_PATTERN.test(name)) &&
      ancestors.every(ancestor => CONTAINER_PATTERN.test(ancestor.name))
    ) {
      const endTags = ancestors
        .map(ancestor => `</${ancestor.name}>`)
        .reverse();
      yield {
        text: part.head + text.slice(part.startIndex, index) + endTags.join(''),
        continuesTrack: part.continuesTrack,
      };
      part = {
        head: ancestors.map(ancestor => ancestor.head).join(''),
        startIndex: (continuesTrack && pointIndexes.at(-1)) || index,
        continuesTrack,
      };
      elementCount = 0;
    }
    if (name === 'trkseg') {
      pointIndexes = [];
    } else if (name === 'trkpt') {
      pointIndexes.push(index);
    }
    if (!tag.endsWith('/>')) {
      ancestors.push({ name, head: tag, index });
    }
  }
  yield {
    text: part.head + text.slice(part.startIndex),
    continuesTrack: part.continuesTrack,
  };
}
