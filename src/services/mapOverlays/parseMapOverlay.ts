import { strFromU8 } from 'fflate';
import { AppError } from '../../domain/errors';
import { isInGujarat } from '../../domain/geo/location';
import {
  listVertices,
  type OverlayCollection,
} from '../../domain/map/mapOverlay';
import type { ParseResult } from '../../domain/parsing/parseResult';
import { yieldToUi } from '../tasks/yieldToUi';
import { normalizeFeatures } from './normalizeFeatures';
import { assertElementCount } from './overlayLimits';
import { readXmlFeatures } from './readXmlFeatures';
import { unpackOverlayFile } from './unpackOverlayFile';

export const OVERLAY_EXTENSION_PATTERN =
  /\.(kml|kmz|gpx|geojson|json)(\.\w+)?$/i;
const FEATURE_BATCH_LENGTH = 250;

export interface OverlayTaskOptions {
  /** fraction rises from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** The content selects the parser, because chat apps change or drop a file's extension. */
function readGeoJsonObjects(fileName: string, text: string): Iterable<unknown> {
  const hasMapExtension = OVERLAY_EXTENSION_PATTERN.test(fileName);
  if (hasMapExtension && /[<{]\0/.test(text.slice(0, 8))) {
    throw new AppError('overlayNotUtf8', `${fileName} is not UTF-8 text`);
  }
  if (text.startsWith('<')) {
    return readXmlFeatures(text);
  }
  if (/^[{[]/.test(text)) {
    return [JSON.parse(text)].flat();
  }
  throw new AppError(
    hasMapExtension ? 'overlayDamaged' : 'overlayUnsupported',
    `${fileName} is neither XML nor JSON`,
  );
}

function assertAxisOrder(collection: OverlayCollection): void {
  const vertices = listVertices(collection);
  if (
    vertices.length > 0 &&
    vertices.every(({ lat, lng }) => isInGujarat({ lat: lng, lng: lat }))
  ) {
    throw new AppError(
      'overlayAxesSwapped',
      'Positions must be [lng, lat], received [lat, lng]',
    );
  }
}

/** Reads a KML, KMZ, GPX or GeoJSON file. A valid file without geometry gives no features. */
export async function parseMapOverlay(
  fileName: string,
  bytes: Uint8Array,
  { onProgress, signal }: OverlayTaskOptions = {},
): Promise<ParseResult<OverlayCollection>> {
  const collection: OverlayCollection = {
    type: 'FeatureCollection',
    features: [],
  };
  let stepCount = 0;

  function completeStep(): Promise<void> {
    // The number of features is unknown until the end, so the fraction only approaches 1.
    stepCount += 1;
    onProgress?.(stepCount / (stepCount + 3));
    return yieldToUi(signal);
  }

  async function addFeatures(geoJsonObject: unknown) {
    for (const feature of normalizeFeatures(geoJsonObject)) {
      if (collection.features.push(feature) % FEATURE_BATCH_LENGTH === 1) {
        await completeStep();
      }
    }
  }

  try {
    // trim also removes a byte order mark.
    const texts = unpackOverlayFile(bytes).map(document =>
      strFromU8(document).trim(),
    );
    await completeStep();
    assertElementCount(texts.filter(text => text.startsWith('<')));
    for (const text of texts) {
      await completeStep();
      for (const geoJsonObject of readGeoJsonObjects(fileName, text)) {
        await addFeatures(geoJsonObject);
      }
    }
    assertAxisOrder(collection);
    onProgress?.(1);
    return { ok: true, value: collection };
  } catch (error) {
    return {
      ok: false,
      errorCode: error instanceof AppError ? error.code : 'overlayDamaged',
    };
  }
}
