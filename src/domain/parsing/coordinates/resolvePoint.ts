import type { ErrorCode } from '../../errors';
import { isInGujarat, roundCoordinates } from '../../geo/location';
import { convertToDegrees, findHemisphere, type Angle } from './angle';
import { createFailure, type PointResult } from './pointResult';
import { hasFraction, hasLongFraction } from './tokens';

/** Loose notation is accepted only in Gujarat, where its other readings are on other continents. */
function findLooseNotation(angles: readonly Angle[]): ErrorCode | null {
  if (angles.filter(({ markers }) => markers.length > 0).length === 1) {
    return 'coordinatesHemisphere';
  }
  const hasUnclearSign = angles.some(
    angle => angle.components[0]?.prefix === 'dash' && !findHemisphere(angle),
  );
  return hasUnclearSign ? 'coordinatesDash' : null;
}

/** "21.1243, 70" was cut short, yet it is in Gujarat, so Save would ask nothing. */
function findTruncation(angles: readonly Angle[]): ErrorCode | null {
  const components = angles.flatMap(angle => angle.components);
  const isTruncated =
    components.length === 2 &&
    components.some(hasLongFraction) &&
    !components.every(hasFraction);
  return isTruncated ? 'coordinatesTruncated' : null;
}

/** Latitude comes first unless labels or hemispheres say otherwise. */
export function resolvePoint(first: Angle, second: Angle): PointResult {
  const firstAxis = first.markers[0]?.axis ?? 'lat';
  if (firstAxis === (second.markers[0]?.axis ?? 'lng')) {
    return createFailure('coordinatesHemisphere');
  }
  const lat = convertToDegrees(firstAxis === 'lat' ? first : second);
  const lng = convertToDegrees(firstAxis === 'lat' ? second : first);
  if (!lat.ok) {
    return lat;
  }
  if (!lng.ok) {
    return lng;
  }
  if (Math.abs(lat.value) > 90) {
    return createFailure('coordinatesLatitudeRange');
  }
  if (Math.abs(lng.value) > 180) {
    return createFailure('coordinatesLongitudeRange');
  }
  const value = roundCoordinates({ lat: lat.value, lng: lng.value });
  const findError = isInGujarat(value) ? findTruncation : findLooseNotation;
  const errorCode = findError([first, second]);
  return errorCode ? createFailure(errorCode) : { ok: true, value };
}
