import type { TFunction } from 'i18next';
import { calculateBearingDeg, calculateDistanceM } from '../geo/distance';
import { formatDistance } from '../geo/formatDistance';
import type { Coordinates } from '../geo/location';
import { roundNumber } from '../numbers';

const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
/** Below this, rounding to whole metres would be off by more than 0.5%. */
const DECIMAL_LIMIT_M = 100;

/** Returns the distance and direction from origin to target, as numbers and as text. */
export function describeCourse(
  origin: Coordinates,
  target: Coordinates,
  t: TFunction,
) {
  const distanceM = calculateDistanceM(origin, target);
  const bearingDeg = calculateBearingDeg(origin, target);
  return {
    distanceM,
    bearingDeg: Math.round(bearingDeg) % 360,
    distance:
      distanceM < DECIMAL_LIMIT_M
        ? `${roundNumber(distanceM, 1)} ${t('units.m')}`
        : formatDistance(distanceM, t),
    direction: t(`map.${DIRECTIONS[Math.round(bearingDeg / 45)] ?? 'north'}`),
  };
}
