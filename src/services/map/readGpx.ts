import type { TNode } from 'txml/txml';
import type { OverlayPosition } from '../../domain/map/mapOverlay';
import type { Steps } from '../../domain/tasks/task';
import type { FeatureCollector, SourceFeature } from './featureCollector';
import { readNumber } from './normalizeGeometry';
import { assertOverlayLimit } from './overlayLimits';
import type { TextCursor } from './textCursor';
import {
  createXmlReader,
  getChildText,
  listChildren,
  type XmlReader,
} from './xmlReader';

/** The attribute key for each element of a waypoint, route or track. */
const ATTRIBUTE_KEYS = new Map([
  ['desc', 'Description'],
  ['cmt', 'Comment'],
  ['type', 'Type'],
  ['sym', 'Symbol'],
  ['time', 'Time'],
]);

function readPosition(attributes: TNode['attributes']): OverlayPosition {
  return [readNumber(attributes.lon), readNumber(attributes.lat)];
}

/** Garmin stores the bends between two route points inside the first of them. */
function listRoutePoints(routePoint: TNode): TNode[] {
  return [
    routePoint,
    ...listChildren(routePoint, 'extensions')
      .flatMap(element => listChildren(element, 'RoutePointExtension'))
      .flatMap(element => listChildren(element, 'rpt')),
  ];
}

function* readRouteOrTrack(reader: XmlReader): Steps<SourceFeature> {
  const route: OverlayPosition[] = [];
  const lines = [route];
  const attributes: [string, string][] = [];
  let name = '';
  for (const childName of reader.enterElement()) {
    const key = ATTRIBUTE_KEYS.get(childName);
    if (key) {
      attributes.push([key, reader.readText()]);
    } else if (childName === 'name') {
      name = reader.readText();
    } else if (childName === 'rtept') {
      for (const point of listRoutePoints(reader.parseElement(false))) {
        route.push(readPosition(point.attributes));
      }
    } else if (childName === 'trkseg') {
      const segment: OverlayPosition[] = [];
      lines.push(segment);
      for (const pointName of reader.enterElement()) {
        if (pointName === 'trkpt') {
          segment.push(readPosition(reader.readAttributes()));
          assertOverlayLimit('vertexCount', segment.length);
        }
        yield reader.getFraction();
      }
    }
    yield reader.getFraction();
  }
  const geometry = { type: 'MultiLineString', coordinates: lines };
  return { name, attributes, geometry };
}

/** Adds the routes and tracks of a GPX document, and then its waypoints. */
export function* readGpx(
  cursor: TextCursor,
  collector: FeatureCollector,
): Steps {
  const reader = createXmlReader(cursor);
  const waypoints: SourceFeature[] = [];
  for (const name of reader.enterElement()) {
    if (name === 'rte' || name === 'trk') {
      yield* collector.addFeature(yield* readRouteOrTrack(reader));
    } else if (name === 'wpt') {
      const element = reader.parseElement();
      waypoints.push({
        name: getChildText(element, 'name'),
        attributes: Array.from(ATTRIBUTE_KEYS, ([childName, key]) => [
          key,
          getChildText(element, childName),
        ]),
        geometry: {
          type: 'Point',
          coordinates: readPosition(element.attributes),
        },
      });
      assertOverlayLimit('featureCount', waypoints.length);
    }
    yield reader.getFraction();
  }
  for (const waypoint of waypoints) {
    yield* collector.addFeature(waypoint);
  }
}
