import type {
  MapOverlay,
  OverlayCollection,
  OverlayGeometry,
  OverlayPosition,
} from '../../domain/map/mapOverlay';
import { getShapeLabel } from '../../domain/map/overlayIndex';
import { escapeMarkup, XML_DECLARATION } from '../reports/escapeMarkup';
import { PIECE_VERTEX_COUNT } from './writeTextPieces';

/**
 * Colours are aabbggrr. Without a style a polygon is opaque white, and the default balloon would
 * render the name and the data values as HTML.
 */
const STYLE =
  '<Style id="shape"><LineStyle><color>ffaf1ca2</color><width>3</width></LineStyle>' +
  '<PolyStyle><color>33af1ca2</color></PolyStyle>' +
  '<BalloonStyle><text>$[description]</text></BalloonStyle></Style>';

function* serializePositions(tagName: string, positions: OverlayPosition[]) {
  yield `<${tagName}><coordinates>`;
  for (let start = 0; start < positions.length; start += PIECE_VERTEX_COUNT) {
    yield (
      (start > 0 ? ' ' : '') +
      positions.slice(start, start + PIECE_VERTEX_COUNT).join(' ')
    );
  }
  yield `</coordinates></${tagName}>`;
}

function* serializeGeometry({ type, coordinates }: OverlayGeometry) {
  if (type !== 'Polygon') {
    yield* serializePositions(
      type,
      type === 'Point' ? [coordinates] : coordinates,
    );
    return;
  }
  yield '<Polygon>';
  for (const [index, ring] of coordinates.entries()) {
    const tagName = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    yield `<${tagName}>`;
    yield* serializePositions('LinearRing', ring);
    yield `</${tagName}>`;
  }
  yield '</Polygon>';
}

function serializeAttributes(attributes: Record<string, string>): string {
  const entries = Object.entries(attributes).map(entry =>
    entry.map(escapeMarkup),
  );
  const descriptionHtml = entries
    .map(([key, text]) => `<b>${key}:</b> ${text}`)
    .join('<br/>');
  const dataXml = entries
    .map(([key, text]) => `<Data name="${key}"><value>${text}</value></Data>`)
    .join('');
  // Escaped text holds no ">", so it cannot end the CDATA section.
  return `<description><![CDATA[${descriptionHtml}]]></description><styleUrl>#shape</styleUrl><ExtendedData>${dataXml}</ExtendedData>`;
}

/** Yields a KML document in short pieces. Each part of a split feature is a placemark. */
export function* serializeOverlayKml(
  overlay: MapOverlay,
  { features }: OverlayCollection,
) {
  yield `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${escapeMarkup(overlay.name)}</name>${STYLE}\n`;
  for (const [index, { properties, geometry }] of features.entries()) {
    const firstPart = features[index - (properties.partIndex ?? 0)] ?? {
      properties,
    };
    const name = getShapeLabel(overlay, firstPart);
    yield `<Placemark><name>${escapeMarkup(name)}</name>${serializeAttributes(firstPart.properties.attributes ?? {})}`;
    yield* serializeGeometry(geometry);
    yield '</Placemark>\n';
  }
  yield '</Document></kml>\n';
}
