import { roundCoordinates, type Coordinates } from '../location/location';
import { sumBy, sumNumbers } from '../numbers';
import { calculateStepM } from './trackFix';

/** A longer time without a fix is a gap, even when the position is the same after it. */
export const MAX_SILENCE_MS = 300000;
/** 12.6 km/h, which nobody keeps up on foot. */
const MIN_VEHICLE_SPEED_MPS = 3.5;
/** Covers moving about a house or a camp. */
const IDLE_RADIUS_M = 100;
const MIN_FINAL_IDLE_MS = 30 * 60000;
/** Longer than a midday halt, so that movement after it is probably another day's. */
const MIN_INTERMEDIATE_IDLE_MS = 5 * 3600000;

export type BreakKind = 'gap' | 'pause';

export interface TrackPoint extends Coordinates {
  timestampMs: number;
  /** Present when the way from the previous point, or from the start, was not recorded. */
  breakKind?: BreakKind;
}

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** The recorded route of a patrol. All its times are on the phone's clock. */
export interface Track extends TimeSpan {
  points: readonly TrackPoint[];
  isMocked: boolean;
  /** The time from endMs to the end of the patrol, for which it was paused. */
  finalPauseMs?: number;
}

interface TrackStep {
  origin: TrackPoint;
  target: TrackPoint;
  distanceM: number;
  durationMs: number;
}

function listSteps(points: readonly TrackPoint[]): TrackStep[] {
  return points.slice(1).map((target, index) => {
    const origin = points[index] ?? target;
    return {
      origin,
      target,
      distanceM: calculateStepM(origin, target),
      durationMs: target.timestampMs - origin.timestampMs,
    };
  });
}

function sumDistanceM(steps: readonly TrackStep[]): number {
  return sumBy(steps, step => step.distanceM);
}

function listRecordedSteps(points: readonly TrackPoint[]): TrackStep[] {
  return listSteps(points).filter(({ target }) => !target.breakKind);
}

export function calculatePathDistanceM(points: readonly TrackPoint[]): number {
  return sumDistanceM(listRecordedSteps(points));
}

/** Returns the unbroken runs of points. */
export function splitSegments(points: readonly TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    const segment = segments[segments.length - 1];
    if (segment && !point.breakKind) {
      segment.push(point);
    } else {
      segments.push([point]);
    }
  }
  return segments;
}

/** A silence before the first point or after the last is a gap too, with no known distance. */
export function summarizeGaps({ points, startMs, endMs }: Track) {
  const steps = listSteps(points).filter(
    ({ target }) => target.breakKind === 'gap',
  );
  const durationsMs = [
    (points[0]?.timestampMs ?? endMs) - startMs,
    endMs - (points[points.length - 1]?.timestampMs ?? endMs),
  ]
    .filter(durationMs => durationMs > MAX_SILENCE_MS)
    .concat(steps.map(({ durationMs }) => durationMs));
  return {
    gapCount: durationsMs.length,
    gapDistanceM: Math.round(sumDistanceM(steps)),
    gapDurationMs: sumNumbers(durationsMs),
  };
}

/** Returns where a track that is cut at timestampMs ends, inside the step from origin to target. */
function cutStep(
  origin: TrackPoint | undefined,
  target: TrackPoint | undefined,
  timestampMs: number,
): TrackPoint[] {
  if (!origin || !target || target.breakKind) {
    return [];
  }
  const fraction =
    (timestampMs - origin.timestampMs) /
    (target.timestampMs - origin.timestampMs);
  const coordinates = roundCoordinates({
    lat: origin.lat + (target.lat - origin.lat) * fraction,
    lng: origin.lng + (target.lng - origin.lng) * fraction,
  });
  return [{ ...coordinates, timestampMs }];
}

/** Returns the part of track inside span. A cut through a rest or a pause leaves no gap. */
export function trimTrack(track: Track, span: TimeSpan): Track {
  const startMs = Math.max(track.startMs, span.startMs);
  const endMs = Math.min(track.endMs, span.endMs);
  const { points } = track;
  const startIndex = points.filter(point => point.timestampMs < startMs).length;
  const endIndex = points.filter(point => point.timestampMs <= endMs).length;
  const [first, last, next] = [
    points[startIndex],
    points[endIndex - 1],
    points[endIndex],
  ];
  return {
    ...track,
    startMs: first?.breakKind === 'pause' ? first.timestampMs : startMs,
    endMs: last && next?.breakKind === 'pause' ? last.timestampMs : endMs,
    points: [
      ...cutStep(points[startIndex - 1], first, startMs),
      ...points.slice(startIndex, endIndex),
      ...cutStep(last, next, endMs),
    ],
  };
}

/** Returns the mode that covered most of the distance. */
export function inferTravelMode(
  points: readonly TrackPoint[],
): 'foot' | 'vehicle' {
  const steps = listRecordedSteps(points);
  const vehicleSteps = steps.filter(
    ({ distanceM, durationMs }) =>
      distanceM > (MIN_VEHICLE_SPEED_MPS * durationMs) / 1000,
  );
  return sumDistanceM(vehicleSteps) > sumDistanceM(steps) / 2
    ? 'vehicle'
    : 'foot';
}

/** Returns the start of the long rest at which a forgotten patrol probably ended, or null. */
export function findIdleStartMs({ points, endMs }: Track): number | null {
  let arrival = points[0];
  if (!arrival) {
    return null;
  }
  for (const point of points) {
    if (calculateStepM(arrival, point) > IDLE_RADIUS_M) {
      arrival = point;
    } else if (
      point.timestampMs - arrival.timestampMs >=
      MIN_INTERMEDIATE_IDLE_MS
    ) {
      return arrival.timestampMs;
    }
  }
  return endMs - arrival.timestampMs >= MIN_FINAL_IDLE_MS
    ? arrival.timestampMs
    : null;
}
