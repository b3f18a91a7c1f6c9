import type { Coordinates } from '../location/location';

/** A fix that is accurate enough for a track. */
export interface TrackFix extends Coordinates {
  accuracyM: number;
  timestampMs: number;
}

/** East and north components. */
export interface Vector {
  x: number;
  y: number;
}

/**
 * Returns target - origin in metres, on the plane that touches the WGS 84 ellipsoid between them.
 * It runs for every fix, and is within 0.01% of the far slower geodesic up to 50 km.
 */
export function calculateOffsetM(
  origin: Coordinates,
  target: Coordinates,
): Vector {
  const cosine = Math.cos(((origin.lat + target.lat) * Math.PI) / 360);
  const cosineSquared = cosine * cosine;
  return {
    x: (target.lng - origin.lng) * cosine * (111693.3 - 374 * cosineSquared),
    y: (target.lat - origin.lat) * (111692.8 - 1119.6 * cosineSquared),
  };
}

export function calculateLength({ x, y }: Vector): number {
  return Math.sqrt(x * x + y * y);
}

export function calculateStepM(
  origin: Coordinates,
  target: Coordinates,
): number {
  return calculateLength(calculateOffsetM(origin, target));
}
