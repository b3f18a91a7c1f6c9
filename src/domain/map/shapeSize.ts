import type { TFunction } from 'i18next';
import type { Coordinates } from '../location/location';
import { roundNumber } from '../numbers';
import type { Steps } from '../tasks/task';
import { convertPosition } from './mapOverlay';
import type { OverlayIndex, OverlayShape } from './overlayIndex';
import { FULL_DETAIL_ZOOM, listPathPositions } from './overlayPaths';

const RADIANS_PER_DEGREE = Math.PI / 180;
// The WGS 84 ellipsoid.
const EQUATOR_METRES_PER_DEGREE = 6378137 * RADIANS_PER_DEGREE;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const AUTHALIC_RADIUS_M = 6371007.181;
const AUTHALIC_COEFFICIENT = 0.0022392;
const SQUARE_METRES_PER_HECTARE = 10_000;

/** Returns the ground metres in one degree of longitude (x) and of latitude (y) at lat. */
export function calculateMetresPerDegree(lat: number) {
  const cosine = Math.cos(lat * RADIANS_PER_DEGREE);
  const weight = 1 - ECCENTRICITY_SQUARED * (1 - cosine * cosine);
  const normalScale = EQUATOR_METRES_PER_DEGREE / Math.sqrt(weight);
  return {
    x: normalScale * cosine,
    y: (normalScale * (1 - ECCENTRICITY_SQUARED)) / weight,
  };
}

/** Returns tan(β / 2), where β is the latitude on the sphere that preserves areas. */
function calculateAuthalicTangent(lat: number): number {
  const angle = lat * RADIANS_PER_DEGREE;
  return Math.tan((angle - AUTHALIC_COEFFICIENT * Math.sin(2 * angle)) / 2);
}

function sumSegments(
  line: readonly Coordinates[],
  measureSegment: (start: Coordinates, end: Coordinates) => number,
): number {
  return line.reduce(
    (sum, end, index) => sum + measureSegment(line[index - 1] ?? end, end),
    0,
  );
}

/** Returns the signed area between line and the equator. The parts of a ring sum to its area. */
function calculateSignedAreaM2(line: readonly Coordinates[]): number {
  const sphericalExcess = sumSegments(line, (start, end) => {
    const startTangent = calculateAuthalicTangent(start.lat);
    const endTangent = calculateAuthalicTangent(end.lat);
    const halfSpan = ((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2;
    return (
      2 *
      Math.atan2(
        Math.tan(halfSpan) * (startTangent + endTangent),
        1 + startTangent * endTangent,
      )
    );
  });
  return sphericalExcess * AUTHALIC_RADIUS_M ** 2;
}

/** ring may be open or closed and wind either way, but must not cross itself. */
export function calculateAreaM2(ring: readonly Coordinates[]): number {
  return Math.abs(calculateSignedAreaM2([...ring, ...ring.slice(0, 1)]));
}

export function calculateLengthM(line: readonly Coordinates[]): number {
  return sumSegments(line, (start, end) => {
    const { x, y } = calculateMetresPerDegree((start.lat + end.lat) / 2);
    return Math.hypot((end.lng - start.lng) * x, (end.lat - start.lat) * y);
  });
}

/** Returns hectares with two decimals, or four (whole square metres) below 1 ha. */
export function formatArea(areaM2: number, t: TFunction): string {
  const hectares = areaM2 / SQUARE_METRES_PER_HECTARE;
  return t('overlays.hectares', {
    hectares: roundNumber(hectares, hectares < 1 ? 4 : 2),
  });
}

export interface ShapeSize {
  /** Without the holes. It has no meaning for a line. */
  areaM2: number;
  /** Of a line, or of a polygon's outer ring. */
  lengthM: number;
}

function* measurePart({ paths }: OverlayShape): Steps<ShapeSize> {
  const size = { areaM2: 0, lengthM: 0 };
  for (const path of paths) {
    const isHole = path !== paths[0];
    let signedAreaM2 = 0;
    for (const section of path) {
      const line = listPathPositions([section], FULL_DETAIL_ZOOM).map(
        convertPosition,
      );
      signedAreaM2 += calculateSignedAreaM2(line);
      size.lengthM += isHole ? 0 : calculateLengthM(line);
      yield;
    }
    size.areaM2 += Math.abs(signedAreaM2) * (isHole ? -1 : 1);
  }
  return size;
}

/** Measures shape, and all parts of its feature that have the same type. */
export function* measureShape(
  index: OverlayIndex,
  shape: OverlayShape,
): Steps<{ part: ShapeSize; total: ShapeSize; partCount: number }> {
  const parts = index
    .listParts(shape)
    .filter(({ type }) => type === shape.type);
  const part = yield* measurePart(shape);
  const total = { areaM2: 0, lengthM: 0 };
  for (const other of parts) {
    const size = other === shape ? part : yield* measurePart(other);
    total.areaM2 += size.areaM2;
    total.lengthM += size.lengthM;
  }
  return { part, total, partCount: parts.length };
}
