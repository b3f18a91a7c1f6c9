import type { ErrorCode } from '../../errors';
import { convertToDegrees, readAngle, type Angle } from './angle';
import { createFailure, mergeResults, type PointResult } from './pointResult';
import { resolvePoint } from './resolvePoint';
import { hasFraction, isMarker, isNumber, type Token } from './tokens';

/** Twice the tokens of the longest notation; it bounds the search for a split. */
const MAX_TOKEN_COUNT = 40;

function findTokenError(tokens: readonly Token[]): ErrorCode | null {
  const numbers = tokens.filter(isNumber);
  if (numbers.some(number => number.isMistyped || number.digits[0] === '.')) {
    return 'coordinatesMistyped';
  }
  if (numbers.some(({ digits }) => digits.split('.').length > 2)) {
    return 'coordinatesTwoPoints';
  }
  if (numbers.length < 2) {
    return 'coordinatesIncomplete';
  }
  if (
    numbers.filter(hasFraction).length >= 4 ||
    tokens.filter(({ kind }) => kind === 'hemisphere').length >= 4
  ) {
    return 'coordinatesMultiple';
  }
  return tokens.length > MAX_TOKEN_COUNT ? 'coordinatesAmbiguous' : null;
}

/** In "12 21.1243, 70.8242" the 12 is not degrees, so two notations need all their unit marks. */
function hasConsistentNotation(first: Angle, second: Angle): boolean {
  return (
    first.components.length === second.components.length ||
    [first, second].every(({ components }) =>
      components.every(
        component =>
          component.unitIndex !== null ||
          (components.length === 1 && hasFraction(component)),
      ),
    )
  );
}

/** Returns the second label of a heading such as "Lat/Long:", which belongs to the second angle. */
function findHeadingLabels(tokens: readonly Token[]): Token[] {
  const markers = tokens.slice(0, tokens.findIndex(isNumber)).filter(isMarker);
  return markers.filter(({ kind }) => kind === 'label').slice(1);
}

function listReadings(tokens: readonly Token[]): PointResult[] {
  const headingLabels = findHeadingLabels(tokens);
  const bodyTokens = tokens.filter(token => !headingLabels.includes(token));
  return bodyTokens.flatMap((_, index) => {
    const first = readAngle(bodyTokens.slice(0, index));
    const second = readAngle([...headingLabels, ...bodyTokens.slice(index)]);
    return first && second && hasConsistentNotation(first, second)
      ? [resolvePoint(first, second)]
      : [];
  });
}

/** Tries every split of tokens into two angles, and accepts them only if one point results. */
export function parseCoordinatePair(tokens: readonly Token[]): PointResult {
  const errorCode = findTokenError(tokens);
  if (errorCode) {
    return createFailure(errorCode);
  }
  // "21 08.123" is a latitude alone, not 21, 8.123.
  const singleAngle = readAngle(tokens);
  if (singleAngle && convertToDegrees(singleAngle).ok) {
    return createFailure('coordinatesIncomplete');
  }
  const readings = listReadings(tokens);
  const points = readings.filter(reading => reading.ok);
  return points.length > 0
    ? mergeResults(points)
    : (readings[0] ?? createFailure('coordinatesAmbiguous'));
}
