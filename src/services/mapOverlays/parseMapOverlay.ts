import { strFromU8 } from 'fflate';
import { AppError } from '../../domain/errors';
import { swapIntoGujarat } from '../../domain/geo/location';
import {
  listVertices,
  type OverlayCollection,
  type OverlayFeature,
} from '../../domain/map/mapOverlay';
import type { ParseResult } from '../../domain/parsing/parseResult';
import { yieldToUi } from '../tasks/yieldToUi';
import { normalizeFeatures } from './normalizeFeatures';
import { assertElementCount } from './overlayLimits';
import { readXmlFeatures } from './readXmlFeatures';
import { splitXmlDocument, type DocumentPart } from './splitXmlDocument';
import { unpackOverlayFile } from './unpackOverlayFile';

export const OVERLAY_EXTENSION_PATTERN =
  /\.(kml|kmz|gpx|geojson|json)(\.\w+)?$/i;
const FEATURE_BATCH_LENGTH = 250;
const HALF_PROGRESS_STEP_COUNT = 10;

export interface OverlayTaskOptions {
  /** fraction rises from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

function isXml(text: string): boolean {
  return text.startsWith('<');
}

/** The content selects the parser, because chat apps change or drop a file's extension. */
function readGeoJsonObjects(fileName: string, text: string): Iterable<unknown> {
  const hasMapExtension = OVERLAY_EXTENSION_PATTERN.test(fileName);
  if (hasMapExtension && /[<{]\0/.test(text.slice(0, 8))) {
    throw new AppError('overlayNotUtf8', `${fileName} is not UTF-8 text`);
  }
  if (isXml(text)) {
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

/** Appends continuation to the last line that ends at its start. Returns false when none does. */
function extendLine(
  features: readonly OverlayFeature[],
  { geometry: continuation }: OverlayFeature,
): boolean {
  for (const { geometry } of [...features].reverse()) {
    if (
      geometry.type === 'LineString' &&
      continuation.type === 'LineString' &&
      String(geometry.coordinates.at(-1)) ===
        String(continuation.coordinates[0])
    ) {
      geometry.coordinates = geometry.coordinates.concat(
        continuation.coordinates.slice(1),
      );
      return true;
    }
  }
  return false;
}

function assertAxisOrder(collection: OverlayCollection): void {
  const vertices = listVertices(collection);
  if (vertices.length > 0 && vertices.every(swapIntoGujarat)) {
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
  const { features } = collection;
  let stepCount = 0;

  function completeStep(): Promise<void> {
    // The number of features is unknown until the end, so the fraction only approaches 1.
    stepCount += 1;
    onProgress?.(stepCount / (stepCount + HALF_PROGRESS_STEP_COUNT));
    return yieldToUi(signal);
  }

  async function addFeatures({ text, continuesTrack }: DocumentPart) {
    let isContinuation = continuesTrack;
    await completeStep();
    for (const geoJsonObject of readGeoJsonObjects(fileName, text)) {
      for (const feature of normalizeFeatures(geoJsonObject)) {
        const isJoined = isContinuation && extendLine(features, feature);
        isContinuation = false;
        if (!isJoined && features.push(feature) % FEATURE_BATCH_LENGTH === 1) {
          await completeStep();
        }
      }
    }
  }

  try {
    // trim also removes a byte order mark.
    const texts = unpackOverlayFile(bytes).map(document =>
      strFromU8(document).trim(),
    );
    await completeStep();
    assertElementCount(texts.filter(isXml));
    for (const text of texts) {
      for (const part of isXml(text) ? splitXmlDocument(text) : [{ text }]) {
        await addFeatures(part);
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
