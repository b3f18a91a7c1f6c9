import type { GpsReading } from '../../adapters/location';
import { createGpsFix, type GpsFix } from '../location/gpsFix';
import { isPoorAccuracy } from '../location/location';
import {
  createJumpFilter,
  MAX_JUMP_DURATION_MS,
  type FilteredFix,
} from './jumpFilter';
import { createSegmentSmoother, type SegmentSmoother } from './segmentSmoother';
import {
  calculatePathDistanceM,
  MAX_SILENCE_MS,
  type BreakKind,
  type TrackPoint,
} from './track';
import { calculateStepM } from './trackFix';

/** Used for a receiver that reports no accuracy. */
const DEFAULT_ACCURACY_M = 10;
/** A silence below MAX_SILENCE_MS is a gap only when it exceeds both values. */
const MIN_GAP_DURATION_MS = 60000;
const MIN_GAP_DISTANCE_M = 100;

function isGap(origin: TrackPoint, target: TrackPoint): boolean {
  const durationMs = target.timestampMs - origin.timestampMs;
  return (
    durationMs > MAX_SILENCE_MS ||
    (durationMs > MIN_GAP_DURATION_MS &&
      calculateStepM(origin, target) > MIN_GAP_DISTANCE_M)
  );
}

/**
 * Turns fixes into track points, in constant time and memory for each fix. To continue a track,
 * pass its lastPoint. After a pause, pass the time from which a silence counts as resumedAtMs.
 */
export function createTrackFilter(
  lastPoint?: TrackPoint,
  resumedAtMs?: number,
) {
  const filterFix = createJumpFilter();
  let previousPoint = lastPoint;
  let smoother: SegmentSmoother | undefined;
  let segmentStartMs = 0;
  let hasFinalPoints = false;
  /** What separates the current segment from the previous one. */
  let breakKind: BreakKind | undefined =
    resumedAtMs === undefined ? undefined : 'pause';

  function markBreak(points: TrackPoint[]): TrackPoint[] {
    if (points[0] && breakKind && !hasFinalPoints) {
      points[0].breakKind = breakKind;
    }
    return points;
  }

  /** Returns the points that would follow the final ones if the track ended now. */
  function listTailPoints(): TrackPoint[] {
    return markBreak(smoother?.listTailPoints() ?? []);
  }

  function addFilteredFix({ fix, isRelocated }: FilteredFix): TrackPoint[] {
    const isBroken =
      isRelocated ||
      (previousPoint ? isGap(previousPoint, fix) : breakKind === 'pause');
    previousPoint = fix;
    if (smoother && !isBroken) {
      const points = markBreak(smoother.addFix(fix));
      hasFinalPoints ||= points.length > 0;
      return points;
    }
    // A receiver's first fixes can be far off; they are discarded once it relocates.
    const isStartInvalid =
      isRelocated &&
      !hasFinalPoints &&
      fix.timestampMs - segmentStartMs <= MAX_JUMP_DURATION_MS;
    const points = isStartInvalid ? [] : listTailPoints();
    const endsPause =
      !smoother &&
      fix.timestampMs - (resumedAtMs ?? -Infinity) <= MAX_SILENCE_MS;
    if (isBroken && !isStartInvalid && !endsPause) {
      breakKind = 'gap';
    }
    smoother = createSegmentSmoother(fix);
    segmentStartMs = fix.timestampMs;
    hasFinalPoints = false;
    return points;
  }

  return {
    listTailPoints,
    /** Returns the points that fix makes final. */
    addFix({ lat, lng, accuracyM, timestampMs }: GpsFix): TrackPoint[] {
      return isPoorAccuracy(accuracyM) || !Number.isFinite(timestampMs)
        ? []
        : filterFix({
            lat,
            lng,
            accuracyM: accuracyM ?? DEFAULT_ACCURACY_M,
            timestampMs,
          }).flatMap(addFilteredFix);
    },
  };
}

export function filterReadings(readings: readonly GpsReading[]): TrackPoint[] {
  const filter = createTrackFilter();
  const points = readings.flatMap(reading => {
    const fix = createGpsFix(reading, 0);
    return fix ? filter.addFix(fix) : [];
  });
  return points.concat(filter.listTailPoints());
}

/** Returns the distance that the live recorder gives for readings. Gaps are not part of it. */
export function calculateTrackDistanceM(
  readings: readonly GpsReading[],
): number {
  return calculatePathDistanceM(filterReadings(readings));
}
