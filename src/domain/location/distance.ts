import getDistance from 'geolib/es/getDistance';
import getGreatCircleBearing from 'geolib/es/getGreatCircleBearing';
import getPreciseDistance from 'geolib/es/getPreciseDistance';
import type { Coordinates } from './location';

const RESOLUTION_M = 0.001;

/** Returns the length of the geodesic between two points on the WGS 84 ellipsoid. */
export function calculateDistanceM(
  origin: Coordinates,
  target: Coordinates,
): number {
  const distanceM = getPreciseDistance(origin, target, RESOLUTION_M);
  // Vincenty's iteration does not converge for nearly antipodal points.
  return Number.isNaN(distanceM) ? getDistance(origin, target) : distanceM;
}

/** Returns the initial bearing from origin to target, clockwise from true north, in [0, 360). */
export function calculateBearingDeg(
  origin: Coordinates,
  target: Coordinates,
): number {
  return getGreatCircleBearing(origin, target);
}

/** The points of the compass, clockwise from a bearing of 0. */
export const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
