import { calculateDistanceM } from '../../location/distance';
import type { Coordinates } from '../../location/location';
import type { ParseResult } from '../parseResult';

export type PointResult = ParseResult<Coordinates>;

/** One point in two notations differs by rounding: a tenth of a second is 3 m. */
const SAME_POINT_TOLERANCE_M = 5;

export function isPointList(result: PointResult): boolean {
  return !result.ok && result.errorCode === 'coordinatesMultiple';
}

/** Returns the one point among results, whatever else failed, or else the first failure. */
export function mergeResults(results: readonly PointResult[]): PointResult {
  const [value, ...others] = results.flatMap(result =>
    result.ok ? result.value : [],
  );
  const isOtherPoint = (point: Coordinates) =>
    value && calculateDistanceM(value, point) > SAME_POINT_TOLERANCE_M;
  if (results.some(isPointList) || others.some(isOtherPoint)) {
    return { ok: false, errorCode: 'coordinatesMultiple' };
  }
  return value
    ? { ok: true, value }
    : (results[0] ?? { ok: false, errorCode: 'coordinatesUnreadable' });
}
