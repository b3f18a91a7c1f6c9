import type { Steps } from '../../domain/tasks/task';
import { resolveCrsName } from './coordinateSystems';
import type { FeatureCollector } from './featureCollector';
import {
  readArray,
  readGeoJsonObject,
  type PositionConverter,
} from './normalizeGeometry';
import { assertOverlayLimit } from './overlayLimits';

const STEP_ARRAY_COUNT = 20_000;
const RECORD_SEPARATOR = '\u001E';

/** Refuses text before JSON.parse exhausts memory. At least every second array is a position. */
function* assertArrayCount(text: string): Steps {
  let offset = text.indexOf('[');
  for (let arrayCount = 1; offset >= 0; arrayCount++) {
    offset = text.indexOf('[', offset + 1);
    if (arrayCount % STEP_ARRAY_COUNT === 0) {
      assertOverlayLimit('vertexCount', arrayCount / 2);
      yield;
    }
  }
}

function* readObject(
  value: unknown,
  collector: FeatureCollector,
  parentReproject?: PositionConverter,
): Steps {
  const object = readGeoJsonObject(
    Array.isArray(value)
      ? { type: 'FeatureCollection', features: value }
      : value,
  );
  const crs = Object(object.crs).properties ?? { name: object.crs };
  const reproject = object.crs
    ? resolveCrsName(String(crs.name ?? crs.code ?? crs.href))
    : parentReproject;
  if (object.type === 'featurecollection') {
    const features = readArray(object.features);
    for (let index = 0; index < features.length; index++) {
      yield* readObject(features[index], collector, reproject);
      yield index / features.length;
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

/** Reads one GeoJSON object, or a sequence with one on each line. */
export function* readGeoJson(text: string, collector: FeatureCollector): Steps {
  yield* assertArrayCount(text);
  // In a single JSON value, `}` is never followed by `{`.
  const lineEnd = text.indexOf('\n', text.indexOf('{'));
  const isSequence = /\}[\s\p{Cc}]+\{/u.test(
    text.substring(lineEnd - 4, lineEnd + 8),
  );
  const documents = isSequence ? text.split('\n') : [text];
  for (const [index, document] of documents.entries()) {
    const json = document.replace(RECORD_SEPARATOR, '').trim();
    yield index / documents.length;
    if (json) {
      yield* readObject(JSON.parse(json), collector);
    }
  }
}
