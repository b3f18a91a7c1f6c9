import { calculateMedian, sumBy } from '../numbers';
import { calculateDistanceM } from './distance';
import type { GpsFix } from './gpsFix';
import { createGpsLocation } from './gpsLocation';
import type { Location } from './location';

/** A fix is an outlier beyond this multiple of the median distance from the median point. */
const OUTLIER_FACTOR = 3;
/** A stationary receiver often repeats one position, which makes the median distance 0. */
const MIN_OUTLIER_DISTANCE_M = 3;

type MeasuredFix = GpsFix & { accuracyM: number };

function removeOutliers(fixes: MeasuredFix[]): MeasuredFix[] {
  const center = {
    lat: calculateMedian(fixes.map(fix => fix.lat)),
    lng: calculateMedian(fixes.map(fix => fix.lng)),
  };
  const getOffsetM = (fix: GpsFix) => calculateDistanceM(center, fix);
  const maxOffsetM = Math.max(
    MIN_OUTLIER_DISTANCE_M,
    OUTLIER_FACTOR * calculateMedian(fixes.map(getOffsetM)),
  );
  return fixes.filter(fix => getOffsetM(fix) <= maxOffsetM);
}

function calculateWeightedMean(
  fixes: MeasuredFix[],
  getValue: (fix: GpsFix) => number,
): number {
  const getWeight = (fix: MeasuredFix) => 1 / fix.accuracyM ** 2;
  const weightedSum = sumBy(fixes, fix => getWeight(fix) * getValue(fix));
  return weightedSum / sumBy(fixes, getWeight);
}

/**
 * Returns the inverse-variance mean of fixes without outliers, or null when none has an accuracy.
 * Consecutive fixes share their errors, so the accuracy is that of the best fix, or the RMS
 * spread when that is larger.
 */
export function averageFixes(fixes: readonly GpsFix[]): Location | null {
  const inliers = removeOutliers(
    fixes.filter((fix): fix is MeasuredFix => fix.accuracyM !== null),
  );
  if (inliers.length === 0) {
    return null;
  }
  const mean = {
    lat: calculateWeightedMean(inliers, fix => fix.lat),
    lng: calculateWeightedMean(inliers, fix => fix.lng),
  };
  const spreadM = Math.sqrt(
    calculateWeightedMean(inliers, fix => calculateDistanceM(mean, fix) ** 2),
  );
  const bestAccuracyM = Math.min(...inliers.map(fix => fix.accuracyM));
  return createGpsLocation({
    ...mean,
    accuracyM: Math.max(bestAccuracyM, spreadM),
    isMocked: inliers.some(fix => fix.isMocked),
  });
}
