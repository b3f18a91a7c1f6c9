import { gpxGen, kmlGen } from '@tmcw/togeojson';
import { DOMParser, type Document } from '@xmldom/xmldom';
import type { Feature, Geometry } from 'geojson';
import { AppError } from '../../domain/errors';

// GIS programs write these prefixes without declaring them.
const KNOWN_NAMESPACES = {
  atom: 'http://www.w3.org/2005/Atom',
  gx: 'http://www.google.com/kml/ext/2.2',
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
};

function parseXml(text: string): Document {
  return new DOMParser({
    locator: false,
    xmlns: KNOWN_NAMESPACES,
    onError(level, message) {
      // An unknown entity or a bare ampersand stays in the text and affects no geometry.
      if (level !== 'warning' && !/^entity/i.test(message)) {
        throw new Error(message);
      }
    },
    // togeojson finds KML elements only by their unprefixed names.
  }).parseFromString(text.replace(/<(\/?)kml:/g, '<$1'), 'text/xml');
}

function listElements(document: Document, ...tagNames: string[]) {
  return tagNames.flatMap(tagName =>
    Array.from(document.getElementsByTagName(tagName)),
  );
}

/** togeojson skips or truncates a malformed number, which would silently move a boundary. */
function assertPosition(values: readonly (string | null)[]): void {
  const isNumeric = values.every(
    value => value?.trim() && Number.isFinite(Number(value)),
  );
  if (!isNumeric || values.length < 2 || values.length > 3) {
    throw new AppError(
      'overlayBadCoordinates',
      `A position must be 2 or 3 numbers, received ${values.length} values`,
    );
  }
}

function normalizeKmlCoordinates(document: Document): void {
  for (const element of listElements(document, 'coordinates')) {
    // Google Earth accepts spaces around the commas of a tuple.
    const text = (element.textContent ?? '')
      .replace(/\s+/g, ' ')
      .replace(/ , ?|, /g, ',')
      .trim();
    if (text) {
      text.split(' ').forEach(tuple => assertPosition(tuple.split(',')));
    }
    element.textContent = text;
  }
  for (const element of listElements(document, 'gx:coord', 'coord')) {
    const values = element.textContent?.match(/\S+/g);
    if (values) {
      assertPosition(values);
      element.textContent = values.join(' ');
    } else {
      // An empty element marks a time at which the track had no fix.
      element.parentNode?.removeChild(element);
    }
  }
}

/** Yields the features of a KML or GPX document. Nothing that it links to is read. */
export function* readXmlFeatures(
  text: string,
): Generator<Feature<Geometry | null>> {
  const document = parseXml(text);
  const rootName = document.documentElement?.tagName ?? '';
  if (rootName === 'gpx') {
    for (const point of listElements(document, 'wpt', 'rtept', 'trkpt')) {
      assertPosition([point.getAttribute('lon'), point.getAttribute('lat')]);
    }
    yield* gpxGen(document);
  } else if (['kml', 'Document', 'Folder', 'Placemark'].includes(rootName)) {
    normalizeKmlCoordinates(document);
    for (const feature of kmlGen(document)) {
      // This property marks the frame of a linked image or file, which is not a boundary.
      if (!feature.properties?.['@geometry-type']) {
        yield feature;
      }
    }
  } else {
    throw new AppError(
      'overlayUnsupported',
      `The root element must be kml or gpx, received ${rootName}`,
    );
  }
}
