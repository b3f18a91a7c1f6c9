import { AppError } from '../../domain/errors';
import type {
  OverlayGeometry,
  OverlayPosition,
} from '../../domain/map/mapOverlay';
import type { Steps } from '../../domain/tasks/task';

const STEP_VERTEX_COUNT = 1000;

/** Receives the finite coordinates of each vertex, and returns them in WGS 84. */
export type PositionConverter = (position: OverlayPosition) => OverlayPosition;

export function readArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) {
    throw new AppError(
      'overlayDamaged',
      `Expected an array, received ${typeof value}`,
    );
  }
  return value;
}

/** Returns the members of a GeoJSON object, with its type in lower case. */
export function readGeoJsonObject(
  value: unknown,
): Record<string, unknown> & { type: string } {
  const members: Record<string, unknown> = Object(value);
  return { ...members, type: String(members.type).trim().toLowerCase() };
}

/** XML and spreadsheet converters write numbers as strings. */
export function readNumber(value: unknown): number {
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

/** Converts value in place, so a large file is never in memory twice. */
function* readLine(
  value: unknown,
  convertPosition: PositionConverter,
): Steps<OverlayPosition[]> {
  const line = readArray(value);
  for (let index = 0; index < line.length; index++) {
    const values = readArray(line[index]);
    line[index] = convertPosition(
      values.length === 2 &&
        typeof values[0] === 'number' &&
        typeof values[1] === 'number'
        ? (values as OverlayPosition)
        : [readNumber(values[0]), readNumber(values[1])],
    );
    if (index % STEP_VERTEX_COUNT === 0) {
      yield;
    }
  }
  return line as OverlayPosition[];
}

function createLineOrPoint(positions: OverlayPosition[]): OverlayGeometry[] {
  return positions.length > 1
    ? [{ type: 'LineString', coordinates: positions }]
    : positions.map(coordinates => ({ type: 'Point', coordinates }));
}

/** Validates a GeoJSON geometry, and splits it into simple 2D geometries. */
export function* normalizeGeometry(
  value: unknown,
  convertPosition: PositionConverter,
): Steps<OverlayGeometry[]> {
  const { type, coordinates, geometries } = readGeoJsonObject(value);
  switch (type) {
    case 'point':
    case 'linestring': {
      const isPoint = type === 'point' && readArray(coordinates).length > 0;
      return createLineOrPoint(
        yield* readLine(isPoint ? [coordinates] : coordinates, convertPosition),
      );
    }
    case 'polygon': {
      const rings: OverlayPosition[][] = [];
      for (const member of readArray(coordinates)) {
        const ring = yield* readLine(member, convertPosition);
        if (ring[0]?.some((number, axis) => number !== ring.at(-1)?.[axis])) {
          ring.push(ring[0]);
        }
        if (ring.length >= 4) {
          rings.push(ring);
        } else if (rings.length === 0) {
          return createLineOrPoint(ring);
        }
      }
      return rings.length > 0 ? [{ type: 'Polygon', coordinates: rings }] : [];
    }
    case 'geometrycollection':
    case 'multipoint':
    case 'multilinestring':
    case 'multipolygon': {
      const parts: OverlayGeometry[][] = [];
      for (const member of readArray(geometries ?? coordinates)) {
        const part = geometries
          ? member
          : { type: type.replace('multi', ''), coordinates: member };
        parts.push(yield* normalizeGeometry(part, convertPosition));
      }
      return parts.flat();
    }
    default:
      throw new AppError(
        'overlayUnsupported',
        `type must be a GeoJSON type, received "${type}"`,
      );
  }
}
