import { AppError } from '../../domain/errors';
import type {
  OverlayGeometry,
  OverlayPosition,
} from '../../domain/map/mapOverlay';

export function readArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) {
    throw new AppError(
      'overlayDamaged',
      `Expected an array, received ${typeof value}`,
    );
  }
  return value;
}

/** Spreadsheet converters write numbers as strings. */
function readNumber(value: unknown): number {
  const number =
    typeof value === 'string' && value.trim() ? Number(value) : value;
  if (typeof number !== 'number' || !Number.isFinite(number)) {
    throw new AppError(
      'overlayBadCoordinates',
      `A coordinate must be a finite number, received ${typeof value}`,
    );
  }
  return number;
}

function readPosition(value: unknown): OverlayPosition {
  const values = readArray(value);
  const lng = readNumber(values[0]);
  const lat = readNumber(values[1]);
  if (Math.abs(lng) > 180 || Math.abs(lat) > 90) {
    throw new AppError(
      'overlayNotWgs84',
      'lng must be within ±180 and lat within ±90',
    );
  }
  return [lng, lat];
}

function readRing(value: unknown): OverlayPosition[] {
  const ring = readArray(value).map(readPosition);
  const [first] = ring;
  if (first && String(first) !== String(ring[ring.length - 1])) {
    ring.push(first);
  }
  return ring;
}

function createLineOrPoint(positions: OverlayPosition[]): OverlayGeometry[] {
  return positions.length > 1
    ? [{ type: 'LineString', coordinates: positions }]
    : positions.map(coordinates => ({ type: 'Point', coordinates }));
}

/** Validates a geometry whose type is in lower case, and splits it into simple 2D geometries. */
export function normalizeGeometry(
  type: string,
  coordinates: unknown,
): OverlayGeometry[] {
  switch (type) {
    case 'point':
      return readArray(coordinates).length > 0
        ? [{ type: 'Point', coordinates: readPosition(coordinates) }]
        : [];
    case 'linestring':
      return createLineOrPoint(readArray(coordinates).map(readPosition));
    case 'polygon': {
      const [outerRing = [], ...holes] = readArray(coordinates).map(readRing);
      return outerRing.length < 4
        ? createLineOrPoint(outerRing)
        : [
            {
              type: 'Polygon',
              coordinates: [
                outerRing,
                ...holes.filter(({ length }) => length >= 4),
              ],
            },
          ];
    }
    case 'multipoint':
    case 'multilinestring':
    case 'multipolygon':
      return readArray(coordinates).flatMap(part =>
        normalizeGeometry(type.replace('multi', ''), part),
      );
    default:
      throw new AppError(
        'overlayUnsupported',
        `type must be a GeoJSON type, received "${type}"`,
      );
  }
}
