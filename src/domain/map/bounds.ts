import { z } from 'zod';
import {
  latitudeSchema,
  longitudeSchema,
  type Coordinates,
} from '../location/location';

/** A rectangle in degrees, with west <= east. */
export const boundsSchema = z.object({
  west: longitudeSchema,
  south: latitudeSchema,
  east: longitudeSchema,
  north: latitudeSchema,
});

export type Bounds = z.infer<typeof boundsSchema>;

/** points must not be empty. */
export function calculateBounds(points: readonly Coordinates[]): Bounds {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** boundsList must not be empty. */
export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  return calculateBounds(
    boundsList.flatMap(({ west, south, east, north }) => [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ]),
  );
}

export function isInBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lng >= bounds.west &&
    lng <= bounds.east
  );
}

export function hasIntersection(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}
