import type { ErrorCode } from '../../errors';
import { isInGujarat, roundCoordinates } from '../../location/location';
import { convertToDegrees, readAngle, type Angle } from './angle';
import { mergeResults, type PointResult } from './pointResult';
import { hasLongFraction, isNumber, type Token } from './tokens';

/** Twice the tokens of the longest notation; it bounds the search for a split. */
const MAX_TOKEN_COUNT = 40;

/** Loose notation is accepted only in Gujarat, where its other readings are on other continents. */
function findLooseNotation(...angles: Angle[]): ErrorCode | null {
  if (angles.filter(({ axes }) => axes.length > 0).length === 1) {
    return 'coordinatesHemisphere';
  }
  const hasUnclearSign = angles.some(
    ({ components, sign }) => components[0]?.prefix === 'dash' && !sign,
  );
  return hasUnclearSign ? 'coordinatesDash' : null;
}

/** "21.1243, 70" and "21°07'N 70°" were cut short, yet are in Gujarat, so Save would ask nothing. */
function findTruncation(first: Angle, second: Angle): ErrorCode | null {
  const missingCount = first.components.length - second.components.length;
  const ends = [first, second].flatMap(angle => angle.components.slice(-1));
  const isTruncated =
    missingCount === 0
      ? ends.some(hasLongFraction) && ends.some(end => end.decimalCount === 0)
      : missingCount > 0 && !second.endsWithMarker && !ends[1]?.decimalCount;
  return isTruncated ? 'coordinatesTruncated' : null;
}

/** Latitude comes first unless labels or hemispheres say otherwise. */
function resolvePoint(first: Angle, second: Angle): PointResult {
  const firstAxis = first.axes[0] ?? 'lat';
  if (firstAxis === (second.axes[0] ?? 'lng')) {
    return { ok: false, errorCode: 'coordinatesHemisphere' };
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
    return { ok: false, errorCode: 'coordinatesLatitudeRange' };
  }
  if (Math.abs(lng.value) > 180) {
    return { ok: false, errorCode: 'coordinatesLongitudeRange' };
  }
  const value = roundCoordinates({ lat: lat.value, lng: lng.value });
  const findError = isInGujarat(value) ? findTruncation : findLooseNotation;
  const errorCode = findError(first, second);
  return errorCode ? { ok: false, errorCode } : { ok: true, value };
}

/** In "12 21.1243, 70.8242" the 12 is not degrees, so two notations need all their unit marks. */
function hasConsistentNotation(first: Angle, second: Angle): boolean {
  return (
    first.components.length === second.components.length ||
    [first, second].every(({ components }) =>
      components.every(
        ({ unitIndex, decimalCount }) =>
          unitIndex !== null || (components.length === 1 && decimalCount > 0),
      ),
    )
  );
}

function listReadings(tokens: readonly Token[]): PointResult[] {
  // The second label of a heading such as "Lat/Long:" belongs to the second angle.
  const heading = tokens.slice(0, tokens.findIndex(isNumber));
  const headingLabels = heading.filter(({ kind }) => kind === 'label').slice(1);
  const bodyTokens = tokens.filter(token => !headingLabels.includes(token));
  return bodyTokens.flatMap((_, index) => {
    const first = readAngle(bodyTokens.slice(0, index));
    const second =
      first && readAngle([...headingLabels, ...bodyTokens.slice(index)]);
    return first && second && hasConsistentNotation(first, second)
      ? [resolvePoint(first, second)]
      : [];
  });
}

/** Tries every split of tokens into two angles, and accepts them only if one point results. */
export function parseCoordinatePair(tokens: readonly Token[]): PointResult {
  const numbers = tokens.filter(isNumber);
  if (numbers.some(number => number.isMistyped || number.digits[0] === '.')) {
    return { ok: false, errorCode: 'coordinatesMistyped' };
  }
  if (numbers.some(({ digits }) => digits.split('.').length > 2)) {
    return { ok: false, errorCode: 'coordinatesTwoPoints' };
  }
  // "21 08.123" is a latitude alone, not 21, 8.123.
  const singleAngle = readAngle(tokens);
  if (numbers.length < 2 || (singleAngle && convertToDegrees(singleAngle).ok)) {
    return { ok: false, errorCode: 'coordinatesIncomplete' };
  }
  // A split on the wrong side of a hemisphere fails too, which must not hide the real cause.
  const readings = tokens.length > MAX_TOKEN_COUNT ? [] : listReadings(tokens);
  return mergeResults([
    ...readings.filter(
      result => result.ok || result.errorCode !== 'coordinatesHemisphere',
    ),
    readings[0] ?? { ok: false, errorCode: 'coordinatesAmbiguous' },
  ]);
}
