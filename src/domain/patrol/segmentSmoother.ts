import {
  calculateSpreadM,
  createCluster,
  createPoint,
  mergeClusters,
  mergeIntoParts,
  type Cluster,
} from './fixCluster';
import type { TrackPoint } from './track';
import { calculateStepM, type TrackFix } from './trackFix';

/** A sample is the mean of 8 s of fixes, or of as few as 3 s at a vehicle's speed. */
const MAX_SAMPLE_DURATION_MS = 8000;
const MIN_SAMPLE_DURATION_MS = 3000;
const MAX_SAMPLE_RADIUS_M = 12;

/** The noise estimate averages about 30 samples. */
const NOISE_SMOOTHING = 0.03;
const INITIAL_NOISE_PER_ACCURACY = 0.4;
/** A larger change between two steps is a real change of speed. */
const MAX_NOISE_PER_ACCURACY = 1.5;

/** Fitted on simulated routes, so that the length that noise adds equals what bends lose. */
const BASE_RADIUS_M = 3.5;
const RADIUS_PER_ACCURACY = 0.27;
const RADIUS_PER_NOISE = 2.7;

/** A cluster that lasts this long is a rest, with a radius that drift does not reach. */
const REST_DURATION_MS = 120000;
const MIN_REST_RADIUS_M = 40;
const REST_RADIUS_PER_ACCURACY = 5;

/**
 * A walk also stays inside a rest's radius for minutes when it is slow or the accuracy is poor.
 * Its spread is about 0.58 of the radius, and that of drift at most 0.28.
 */
const MIN_TRAVEL_SPREAD_RATIO = 0.36;
const UNIFORM_SPREAD_RATIO = 0.58;
/** About 30 minutes. A longer cluster is a rest, which bounds the cost of a fix. */
const MAX_SAMPLE_COUNT = 225;

/** The samples within a radius. Its radii are those that applied to its last sample. */
interface SampleGroup {
  mean: Cluster;
  /** The first MAX_SAMPLE_COUNT. */
  samples: Cluster[];
  radiusM: number;
  movingRadiusM: number;
}

/** A rest is two points at one position: the arrival and the departure. */
function resolveGroup({ mean, samples, radiusM, movingRadiusM }: SampleGroup) {
  const { startMs, endMs } = mean;
  const spreadM =
    samples.length < MAX_SAMPLE_COUNT ? calculateSpreadM(mean, samples) : 0;
  const isTravel = spreadM > MIN_TRAVEL_SPREAD_RATIO * radiusM;
  if (!isTravel && endMs - startMs >= REST_DURATION_MS) {
    return {
      isRest: true,
      points: [startMs, endMs].map(ms => createPoint(mean, ms)),
    };
  }
  const parts = isTravel
    ? mergeIntoParts(
        samples,
        Math.round(spreadM / UNIFORM_SPREAD_RATIO / movingRadiusM),
      )
    : [mean];
  return { isRest: false, points: parts.map(part => createPoint(part)) };
}

export type SegmentSmoother = ReturnType<typeof createSegmentSmoother>;

/**
 * Turns an unbroken run of fixes into points, each the mean of the fixes within a radius.
 * Receivers differ in what their accuracy means, so the radius mostly follows the measured noise:
 * error has no direction, and along the path it shows as a change of speed between samples.
 */
export function createSegmentSmoother(firstFix: TrackFix) {
  let lastFix = firstFix;
  let sample = createCluster(firstFix);
  let previousSample: Cluster | undefined;
  let previousSpeed = 0;
  let noiseM = INITIAL_NOISE_PER_ACCURACY * firstFix.accuracyM;
  let group: SampleGroup | undefined;
  let isFirstGroup = true;

  function updateNoise() {
    if (previousSample) {
      const durationMs = sample.timestampMs - previousSample.timestampMs;
      const stepM = calculateStepM(previousSample, sample);
      const changeM = Math.min(
        Math.abs(stepM - previousSpeed * durationMs),
        MAX_NOISE_PER_ACCURACY * sample.accuracyM,
      );
      noiseM += (changeM - noiseM) * NOISE_SMOOTHING;
      previousSpeed = stepM / durationMs;
    }
    previousSample = sample;
  }

  function calculateRadii(mean: Cluster) {
    const accuracyM = Math.max(mean.accuracyM, sample.accuracyM);
    const restRadiusM = Math.max(
      MIN_REST_RADIUS_M,
      REST_RADIUS_PER_ACCURACY * accuracyM,
    );
    const movingRadiusM =
      BASE_RADIUS_M +
      RADIUS_PER_ACCURACY * accuracyM +
      RADIUS_PER_NOISE * noiseM;
    const restFraction = Math.min(
      ((sample.startMs - mean.startMs) / REST_DURATION_MS) ** 2,
      1,
    );
    const radiusM =
      movingRadiusM + Math.max(restRadiusM - movingRadiusM, 0) * restFraction;
    return { radiusM, movingRadiusM };
  }

  /** A mean lies inside its cluster, so the fix at a moving end restores the segment's length. */
  function closeGroup(closedGroup: SampleGroup, isFirst: boolean) {
    const { isRest, points } = resolveGroup(closedGroup);
    if (isFirst && !isRest && closedGroup.mean.endMs > firstFix.timestampMs) {
      points.unshift(createPoint(firstFix));
    }
    return { isRest, points };
  }

  /** Returns the points that sample makes final, and the group that then holds sample. */
  function assignSample(): [TrackPoint[], SampleGroup] {
    const createGroup = () => ({
      mean: sample,
      samples: [sample],
      ...calculateRadii(sample),
    });
    if (!group) {
      return [[], createGroup()];
    }
    const radii = calculateRadii(group.mean);
    if (calculateStepM(group.mean, sample) > radii.radiusM) {
      return [closeGroup(group, isFirstGroup).points, createGroup()];
    }
    const mean = mergeClusters(group.mean, sample);
    const samples =
      group.samples.length < MAX_SAMPLE_COUNT
        ? group.samples.concat(sample)
        : group.samples;
    return [[], { mean, samples, ...radii }];
  }

  return {
    /** Returns the points that fix makes final. */
    addFix(fix: TrackFix): TrackPoint[] {
      lastFix = fix;
      const durationMs = fix.timestampMs - sample.startMs;
      if (
        durationMs < MIN_SAMPLE_DURATION_MS ||
        (durationMs < MAX_SAMPLE_DURATION_MS &&
          calculateStepM(sample, fix) <= MAX_SAMPLE_RADIUS_M)
      ) {
        sample = mergeClusters(sample, createCluster(fix));
        return [];
      }
      updateNoise();
      const [points, openGroup] = assignSample();
      group = openGroup;
      isFirstGroup &&= points.length === 0;
      sample = createCluster(fix);
      return points;
    },
    /** Returns the points that would follow the final ones if the segment ended now. */
    listTailPoints(): TrackPoint[] {
      const [points, lastGroup] = assignSample();
      const tail = closeGroup(lastGroup, isFirstGroup && points.length === 0);
      points.push(...tail.points);
      return tail.isRest || lastGroup.mean.startMs === lastFix.timestampMs
        ? points
        : [...points, createPoint(lastFix)];
    },
  };
}
