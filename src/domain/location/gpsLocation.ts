import { roundNumber } from '../numbers';
import { calculateDistanceM } from './distance';
import type { GpsFix } from './gpsFix';
import { roundCoordinates, type Location } from './location';

type Measurement = Pick<Location, 'lat' | 'lng' | 'accuracyM' | 'isMocked'>;

/** Stands in for an unknown accuracy when two positions are compared. */
const DEFAULT_RADIUS_M = 10;

export function createGpsLocation(measurement: Measurement): Location {
  const { accuracyM, isMocked } = measurement;
  return {
    ...roundCoordinates(measurement),
    // Rounded up to a decimetre, after removing the noise of Android's 32-bit float.
    accuracyM: accuracyM && Math.ceil(roundNumber(accuracyM * 10, 3)) / 10,
    source: 'gps',
    ...(isMocked && { isMocked }),
  };
}

/** Any known accuracy is better than an unknown one. */
export function isMoreAccurate(
  candidate: Measurement,
  current: Measurement,
): boolean {
  return (candidate.accuracyM ?? Infinity) < (current.accuracyM ?? Infinity);
}

/**
 * True when fix is more accurate than current and inside the accuracy circle of first. The
 * circle does not move with each refinement, so the location cannot follow a walking user.
 */
export function canRefineLocation(
  first: Measurement,
  current: Measurement,
  fix: GpsFix,
): boolean {
  return (
    (!fix.isMocked || Boolean(current.isMocked)) &&
    isMoreAccurate(fix, current) &&
    calculateDistanceM(first, fix) <= (first.accuracyM ?? DEFAULT_RADIUS_M)
  );
}

/** True when the accuracy circles overlap, so that both may be measurements of one point. */
export function canBeSamePoint(
  first: Measurement,
  second: Measurement,
): boolean {
  return (
    calculateDistanceM(first, second) <=
    (first.accuracyM ?? DEFAULT_RADIUS_M) +
      (second.accuracyM ?? DEFAULT_RADIUS_M)
  );
}
