import type { TFunction } from 'i18next';
import { z } from 'zod';
import { formatDistance } from '../location/describeLocation';
import {
  calculateBearingDeg,
  calculateDistanceM,
  DIRECTIONS,
} from '../location/distance';
import type { GpsFix } from '../location/gpsFix';
import {
  coordinatesSchema,
  isPoorAccuracy,
  type Coordinates,
} from '../location/location';
import { clampNumber, roundNumber } from '../numbers';
import type { Size } from '../pixels';
import type { FieldRecord } from '../records/record';
import { idSchema } from '../schemas';
import { calculateBounds } from './bounds';
import { fitCamera, POINT_ZOOM } from './camera';
import { calculateOffset, type MapCamera } from './viewport';

/** The arrival radius is the accuracy of the fix, within these limits. */
const MIN_ARRIVAL_RADIUS_M = 8;
const MAX_ARRIVAL_RADIUS_M = 25;
/** After an arrival the radius grows by this factor, so that GPS noise does not end it. */
const DEPARTURE_FACTOR = 2;
/** Below this speed a receiver's course is noise. */
const MIN_COURSE_SPEED_MPS = 0.5;
const MAX_GUIDANCE_ZOOM = 18;
/** Each camera change redraws the map, so smaller steps leave it in position. */
const FOLLOW_TOLERANCE_PX = 12;

/** A record is stored by reference, so that the target follows a corrected location. */
export const guidanceTargetSchema = z.union([
  coordinatesSchema,
  z.object({ recordId: idSchema, isRelease: z.boolean() }),
]);

export type GuidanceTarget = z.infer<typeof guidanceTargetSchema>;

/** Returns the location of record, or with isRelease the release location of a rescue. */
export function getPinLocation(
  record: FieldRecord,
  isRelease: boolean,
): Coordinates | null {
  return isRelease && record.type === 'rescue'
    ? record.releaseLocation
    : record.location;
}

/** A fix of poor accuracy proves no arrival. wasArrived is the result for the previous fix. */
export function hasArrived(
  fix: GpsFix,
  target: Coordinates,
  wasArrived: boolean,
): boolean {
  const radiusM = clampNumber(
    fix.accuracyM ?? 0,
    MIN_ARRIVAL_RADIUS_M,
    MAX_ARRIVAL_RADIUS_M,
  );
  return (
    !isPoorAccuracy(fix.accuracyM) &&
    calculateDistanceM(fix, target) <=
      radiusM * (wasArrived ? DEPARTURE_FACTOR : 1)
  );
}

/** Returns the direction of travel, or null while the user stands. */
export function getCourseDeg({
  courseDeg = 0,
  speedMps = 0,
}: GpsFix): number | null {
  return courseDeg > 0 && speedMps >= MIN_COURSE_SPEED_MPS ? courseDeg : null;
}

/** Returns the closest camera at a whole zoom that is centred on position and shows target. */
export function getGuidanceCamera(
  position: Coordinates | null,
  target: Coordinates,
  size: Size,
): MapCamera {
  if (!position) {
    return { center: target, zoom: POINT_ZOOM };
  }
  const mirroredTarget = {
    lat: 2 * position.lat - target.lat,
    lng: 2 * position.lng - target.lng,
  };
  const { zoom } = fitCamera(calculateBounds([target, mirroredTarget]), size);
  return {
    center: position,
    zoom: Math.min(Math.floor(zoom), MAX_GUIDANCE_ZOOM),
  };
}

export function isOffCenter(position: Coordinates, camera: MapCamera): boolean {
  const { x, y } = calculateOffset(camera, position);
  return Math.hypot(x, y) > FOLLOW_TOLERANCE_PX;
}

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
