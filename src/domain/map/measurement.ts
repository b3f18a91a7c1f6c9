import { kinks } from '@turf/kinks';
import { z } from 'zod';
import { calculateDistanceM } from '../location/distance';
import { canBeSamePoint } from '../location/gpsLocation';
import {
  locationSchema,
  type Coordinates,
  type Location,
} from '../location/location';
import {
  convertPosition,
  type OverlayGeometry,
  type OverlayPosition,
} from './mapOverlay';

export const MEASUREMENT_KINDS = ['area', 'length', 'point'] as const;
/** Nearer than this, a new point is an earlier one again. */
const MIN_POINT_DISTANCE_M = 0.1;

/** A shape that the user is marking out, one point at a time. */
export const measurementSchema = z.object({
  kind: z.enum(MEASUREMENT_KINDS),
  name: z.string(),
  points: z.array(locationSchema),
});

export type Measurement = z.infer<typeof measurementSchema>;

function toPosition({ lat, lng }: Coordinates): OverlayPosition {
  return [lng, lat];
}

function createPolygon(points: readonly Coordinates[]) {
  const ring = [...points, ...points.slice(0, 1)].map(toPosition);
  return { type: 'Polygon' as const, coordinates: [ring] };
}

function listCrossings(points: readonly Coordinates[]): Coordinates[] {
  return kinks(createPolygon(points)).features.map(({ geometry }) =>
    convertPosition(geometry.coordinates as OverlayPosition),
  );
}

/** Two fixes of one corner can cross its sides within their accuracy. The second is then left out. */
function listCorners(points: readonly Location[]): Location[] {
  const crossings = listCrossings(points);
  return points.filter(
    (point, index) =>
      !crossings.some(crossing =>
        [points[index - 1], point].every(
          fix =>
            fix?.accuracyM &&
            calculateDistanceM(fix, crossing) <= fix.accuracyM,
        ),
      ),
  );
}

/** The lobes of such an outline cancel each other, so it has no meaningful area. */
export function isSelfIntersecting(measurement: Measurement): boolean {
  const { kind, points } = measurement;
  return (
    kind === 'area' &&
    points.length >= 3 &&
    !createMeasuredGeometry(measurement)
  );
}

/** Returns null when point repeats the last point, or only closes the outline of an area. */
export function addMeasuredPoint(
  measurement: Measurement,
  point: Location,
): Measurement | null {
  const { kind, points } = measurement;
  const [firstPoint] = points;
  const lastPoint = points[points.length - 1];
  if (kind === 'point' || !firstPoint || !lastPoint) {
    return { ...measurement, points: [point] };
  }
  const extended = { ...measurement, points: [...points, point] };
  const repeatsPoint = (other: Location) =>
    calculateDistanceM(other, point) < MIN_POINT_DISTANCE_M;
  // A walk that ends at its first corner gets a slightly different fix, which can overshoot it.
  const closesOutline =
    kind === 'area' &&
    (repeatsPoint(firstPoint) ||
      (canBeSamePoint(firstPoint, point) && isSelfIntersecting(extended)));
  return repeatsPoint(lastPoint) || closesOutline ? null : extended;
}

/** Returns null while measurement has too few points, or intersects itself. */
export function createMeasuredGeometry(
  measurement: Measurement,
): OverlayGeometry | null {
  const { kind, points } = measurement;
  switch (kind) {
    case 'point':
      return points[0]
        ? { type: 'Point', coordinates: toPosition(points[0]) }
        : null;
    case 'length':
      return points.length >= 2
        ? { type: 'LineString', coordinates: points.map(toPosition) }
        : null;
    case 'area': {
      const corners = listCorners(points);
      return corners.length >= 3 && listCrossings(corners).length === 0
        ? createPolygon(corners)
        : null;
    }
  }
}
