import { AppError } from '../../domain/errors';
import { swapIntoGujarat } from '../../domain/location/location';
import {
  convertPosition,
  type OverlayFeature,
} from '../../domain/map/mapOverlay';
import { assignDefaultLabels } from '../../domain/map/overlayColumns';
import { createAttributePacker } from '../../domain/map/packAttributes';
import type { Steps } from '../../domain/tasks/task';
import { normalizeGeometry, type PositionConverter } from './normalizeGeometry';
import {
  appendFeature,
  createSerializedOverlay,
  type SerializedOverlay,
} from './overlayJson';
import { assertOverlayLimit } from './overlayLimits';

const MAX_TEXT_LENGTH = 1000;
/** Matches whatever cleanText could change; most values have none of it. */
const UNCLEAN_PATTERN = /[^ -~]| {2}|\.0000|<null>/i;

/** One feature as a file states it. */
export interface SourceFeature {
  /** The feature's own name, as opposed to a column. */
  name?: unknown;
  attributes: Iterable<readonly [key: string, value: unknown]>;
  /** An unchecked GeoJSON geometry. */
  geometry: unknown;
  /** Absent when the coordinates are in WGS 84. */
  reproject?: PositionConverter;
  isHidden?: boolean;
}

export interface ParsedOverlay extends SerializedOverlay {
  /** The number of features that the file hides, and that were left out. */
  hiddenCount: number;
}

export type FeatureCollector = ReturnType<typeof createFeatureCollector>;

function cleanText(value: unknown): string {
  if (typeof value === 'number') {
    return String(value);
  }
  const text = (
    value && typeof value === 'object'
      ? JSON.stringify(value)
      : String(value ?? '').trim()
  ).slice(0, MAX_TEXT_LENGTH);
  return UNCLEAN_PATTERN.test(text)
    ? text
        .normalize('NFC')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        // GIS programs write an empty cell as <Null>, and 41 as 41.000000.
        .replace(/^<null>$|^(\d+)\.0{4,}$/i, '$1')
    : text;
}

function cleanProperties(source: SourceFeature): OverlayFeature['properties'] {
  const name = cleanText(source.name);
  const properties: OverlayFeature['properties'] = name ? { name } : {};
  for (const entry of source.attributes) {
    const key = cleanText(entry[0]);
    const text = cleanText(entry[1]);
    if (key && text) {
      (properties.attributes ??= {})[key] = text;
    }
  }
  return properties;
}

/** Validates and counts the features that the format readers add. */
export function createFeatureCollector() {
  const visibleOverlay = createSerializedOverlay();
  const hiddenOverlay = createSerializedOverlay();
  const packAttributes = createAttributePacker();
  let featureCount = 0;
  let hiddenCount = 0;
  let vertexCount = 0;
  let areAxesSwapped = true;

  function* addFeature(source: SourceFeature): Steps {
    const { reproject, isHidden } = source;
    const geometries = yield* normalizeGeometry(source.geometry, values => {
      const position = reproject ? reproject(values) : values;
      const { 0: lng, 1: lat } = position;
      if (!(lng >= -180 && lng <= 180 && lat >= -90 && lat <= 90)) {
        throw new AppError(
          'overlayNotWgs84',
          'lng must be within ±180 and lat within ±90',
        );
      }
      areAxesSwapped &&= swapIntoGujarat(convertPosition(position)) !== null;
      vertexCount++;
      return position;
    });
    assertOverlayLimit('vertexCount', vertexCount);
    const properties = packAttributes(cleanProperties(source));
    hiddenCount += isHidden && geometries.length > 0 ? 1 : 0;
    for (const [partIndex, geometry] of geometries.entries()) {
      // A point costs as much as a feature, also inside a MultiPoint.
      if (partIndex === 0 || geometry.type === 'Point') {
        assertOverlayLimit('featureCount', ++featureCount);
      }
      yield* appendFeature(isHidden ? hiddenOverlay : visibleOverlay, {
        properties: partIndex === 0 ? properties : { partIndex },
        geometry,
      });
    }
  }

  function* buildOverlay(): Steps<ParsedOverlay> {
    if (vertexCount > 0 && areAxesSwapped) {
      throw new AppError(
        'overlayAxesSwapped',
        'Positions must be [lng, lat], received [lat, lng]',
      );
    }
    // Google Earth hides everything in a file that is saved from an unticked folder.
    const isAllHidden = visibleOverlay.features.length === 0;
    const overlay = isAllHidden ? hiddenOverlay : visibleOverlay;
    const { features } = overlay;
    yield* assignDefaultLabels(features);
    if (
      features.some(({ properties }) => properties.name?.includes('\uFFFD'))
    ) {
      throw new AppError('overlayNotUtf8', 'A label could not be decoded');
    }
    return { ...overlay, hiddenCount: isAllHidden ? 0 : hiddenCount };
  }

  return { addFeature, buildOverlay };
}
