import { scaleProgress, type Steps } from '../../domain/tasks/task';
import { resolveCrsName } from './coordinateSystems';
import type { FeatureCollector } from './featureCollector';
import { createJsonReader } from './jsonReader';
import {
  readArray,
  readGeoJsonObject,
  type PositionConverter,
} from './normalizeGeometry';
import { assertOverlayLimit } from './overlayLimits';
import type { TextCursor } from './textCursor';

/** The share of the work that finds the features of a collection. */
const SCANNING_SHARE = 0.2;
/** A geometry has one of these for each vertex after its first. */
const ARRAY_SEPARATOR_PATTERN = /\]\s*,\s*\[/g;

/** value is parsed JSON, or a function that parses it. Frees each feature once it is read. */
function* readObject(
  value: unknown,
  collector: FeatureCollector,
  parentReproject?: PositionConverter,
): Steps {
  const json = typeof value === 'function' ? value() : value;
  const object = readGeoJsonObject(
    Array.isArray(json) ? { type: 'FeatureCollection', features: json } : json,
  );
  const crs = Object(object.crs).properties ?? { name: object.crs };
  const reproject = object.crs
    ? resolveCrsName(String(crs.name ?? crs.code ?? crs.href))
    : parentReproject;
  if (object.type === 'featurecollection') {
    const features = readArray(object.features);
    for (let index = 0; index < features.length; index++) {
      yield* readObject(features[index], collector, reproject);
      features[index] = null;
      yield SCANNING_SHARE + ((1 - SCANNING_SHARE) * index) / features.length;
    }
    return;
  }
  const geometry = object.type === 'feature' ? object.geometry : object;
  const { name, ...attributes } = Object(object.properties);
  if (geometry) {
    yield* collector.addFeature({
      name,
      attributes: Object.entries(attributes),
      geometry,
      reproject,
    });
  }
}

/** Reads one GeoJSON object, an array of features, or a sequence of objects. */
export function* readGeoJson(
  cursor: TextCursor,
  collector: FeatureCollector,
): Steps {
  let vertexCount = 0;
  const reader = createJsonReader(cursor, {
    // The features wait as text, because GeoServer writes `crs` after them.
    *reviveFeature(parseFeature) {
      return parseFeature;
    },
    // Refuses a long geometry before its positions exhaust memory.
    parsePiece(json) {
      vertexCount += json.match(ARRAY_SEPARATOR_PATTERN)?.length ?? 0;
      assertOverlayLimit('vertexCount', vertexCount);
      return JSON.parse(json);
    },
  });
  while (reader.hasValue()) {
    const root = yield* scaleProgress(reader.readRoot(), SCANNING_SHARE);
    yield* readObject(root, collector);
    yield cursor.getFraction();
  }
}
