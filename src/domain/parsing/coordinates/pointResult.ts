import type { ErrorCode } from '../../errors';
import { calculateDistanceM } from '../../geo/distance';
import type { Coordinates } from '../../geo/location';
import type { ParseResult } from '../parseResult';

export type PointResult = ParseResult<Coordinates>;

/** One point in two notations differs by rounding: a tenth of a second is 3 m. */
const SAME_POINT_TOLERANCE_M = 5;

export function createFailure(errorCode: ErrorCode) {
  return { ok: false, errorCode } as const;
}

/** Returns the first failure, or else the point on which all results agree. */
export function mergeResults(results: readonly PointResult[]): PointResult {
  const first =
    results.find(result => !result.ok) ??
    results[0] ??
    createFailure('coordinatesUnreadable');
  const hasOtherPoint = results
    .slice(1)
    .some(
      result =>
        first.ok &&
        result.ok &&
        calculateDistanceM(first.value, result.value) > SAME_POINT_TOLERANCE_M,
    );
  return hasOtherPoint ? createFailure('coordinatesMultiple') : first;
}
