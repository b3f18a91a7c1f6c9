import { parse, toContentString } from 'txml/txml';
import type { Steps } from '../../domain/tasks/task';
import type { FeatureCollector, SourceFeature } from './featureCollector';
import { readKmlGeometries } from './readKmlGeometries';
import type { TextCursor } from './textCursor';
import { createXmlReader, type XmlReader } from './xmlReader';

type Attribute = [key: string, value: string];

const MAX_DESCRIPTION_LENGTH = 50_000;
const TABLE_ROW_PATTERN =
  /<t[dh]\b[^<>]*>([^<]*)<\/t[dh]>\s*<td\b[^<>]*>([^<]*)<\/td>\s*<\/tr>/gi;

function decodeHtmlText(text: string): string {
  return text.includes('&')
    ? toContentString(
        parse(text.replaceAll('&nbsp;', ' '), { decodeEntities: true }),
      )
    : text;
}

/** ArcGIS exports a layer's columns only as an HTML table in each description. */
function readDescription(description: string): Attribute[] {
  const html = description.slice(0, MAX_DESCRIPTION_LENGTH);
  const rows = Array.from(
    html.matchAll(TABLE_ROW_PATTERN),
    ({ 1: key = '', 2: value = '' }): Attribute => [
      decodeHtmlText(key),
      decodeHtmlText(value),
    ],
  );
  if (rows.length > 0) {
    return rows;
  }
  const text = html.replace(/<[a-z/!][^<>]*>/gi, ' ').replaceAll('<', '&lt;');
  return [['Description', decodeHtmlText(text)]];
}

/** Appends the columns below the cursor to attributes. key is the name of the enclosing Data. */
function readColumns(reader: XmlReader, attributes: Attribute[], key = '') {
  for (const name of reader.enterElement()) {
    if (name === 'SimpleData' || name === 'value') {
      attributes.push([reader.getNameAttribute() || key, reader.readText()]);
    } else if (name === 'SchemaData' || name === 'Data') {
      readColumns(reader, attributes, reader.getNameAttribute());
    }
  }
}

function readIsHidden(reader: XmlReader): boolean {
  return ['0', 'false'].includes(reader.readText());
}

function* readPlacemark(
  reader: XmlReader,
  isHidden: boolean,
): Steps<SourceFeature> {
  const geometries: object[] = [];
  let name = '';
  const attributes: Attribute[] = [];
  for (const childName of reader.enterElement()) {
    if (childName === 'name') {
      name = reader.readText();
    } else if (childName === 'visibility') {
      isHidden ||= readIsHidden(reader);
    } else if (childName === 'description') {
      attributes.push(...readDescription(reader.readText()));
    } else if (childName === 'ExtendedData') {
      readColumns(reader, attributes);
    } else {
      yield* readKmlGeometries(reader, childName, geometries);
    }
  }
  return {
    name,
    attributes,
    geometry: { type: 'GeometryCollection', geometries },
    isHidden,
  };
}

/** Adds the placemarks of a KML document. Nothing that it links to is read. */
export function* readKml(
  cursor: TextCursor,
  collector: FeatureCollector,
): Steps {
  const reader = createXmlReader(cursor);

  function* readElement(name: string, isHidden: boolean): Steps {
    if (name === 'Placemark') {
      yield* collector.addFeature(yield* readPlacemark(reader, isHidden));
    } else if (name === 'kml' || name === 'Document' || name === 'Folder') {
      for (const childName of reader.enterElement()) {
        isHidden ||= childName === 'visibility' && readIsHidden(reader);
        yield* readElement(childName, isHidden);
      }
    }
    yield reader.getFraction();
  }

  yield* readElement(reader.rootName, false);
}
