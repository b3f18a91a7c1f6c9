import { z } from 'zod';
import { AppError } from '../../domain/errors';
import type { OverlayFeature } from '../../domain/map/mapOverlay';
import { normalizeGeometry, readArray } from './normalizeGeometry';

const MAX_NAME_LENGTH = 200;
const WGS84_PATTERN = /CRS:?84|\b(4326|4979)\b/i;
/** In order of preference; the last matches GIS columns such as BEAT_NAME. */
const NAME_KEY_PATTERNS = [/^name$/i, /^(title|label)$/i, /name$/i];

const geoJsonObjectSchema = z.object({
  type: z.string().trim().toLowerCase().default(''),
  crs: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).catch({}),
  features: z.unknown().optional(),
  geometry: z.unknown().optional(),
  geometries: z.unknown().optional(),
  coordinates: z.unknown().optional(),
});

function findName(properties: Record<string, unknown>): string | undefined {
  const entries = Object.entries(properties).filter(
    ([, value]) =>
      typeof value === 'number' || (typeof value === 'string' && value.trim()),
  );
  // Several matching columns, such as RANGE_NAME and BEAT_NAME, identify no name.
  const value = NAME_KEY_PATTERNS.map(pattern =>
    entries.filter(([key]) => pattern.test(key)),
  ).find(matches => matches.length === 1)?.[0]?.[1];
  if (value === undefined) {
    return undefined;
  }
  const name = String(value)
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (name.includes('\uFFFD')) {
    throw new AppError('overlayNotUtf8', 'A feature name is not valid UTF-8');
  }
  return name.slice(0, MAX_NAME_LENGTH);
}

/** Yields the simple features of any GeoJSON object. Of their properties only a name is kept. */
export function* normalizeFeatures(
  value: unknown,
  name?: string,
): Generator<OverlayFeature> {
  const object = geoJsonObjectSchema.parse(value);
  const crsText = object.crs ? JSON.stringify(object.crs) : null;
  if (crsText && !WGS84_PATTERN.test(crsText)) {
    throw new AppError(
      'overlayNotWgs84',
      `crs must be WGS84, received ${crsText}`,
    );
  }
  if (
    object.type === 'featurecollection' ||
    object.type === 'geometrycollection'
  ) {
    for (const member of readArray(object.features ?? object.geometries)) {
      yield* normalizeFeatures(member, name);
    }
  } else if (object.type !== 'feature') {
    for (const geometry of normalizeGeometry(object.type, object.coordinates)) {
      yield { type: 'Feature', properties: name ? { name } : {}, geometry };
    }
  } else if (object.geometry) {
    yield* normalizeFeatures(object.geometry, findName(object.properties));
  }
}
