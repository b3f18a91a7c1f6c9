import { roundNumber, sumBy } from '../numbers';
import type { TrackPoint } from './track';
import { calculateStepM, type TrackFix } from './trackFix';

/** The inverse-variance mean of consecutive fixes. */
export interface Cluster extends TrackFix {
  weight: number;
  startMs: number;
  endMs: number;
}

export function createCluster(fix: TrackFix): Cluster {
  const { lat, lng, accuracyM, timestampMs } = fix;
  return {
    lat,
    lng,
    accuracyM,
    timestampMs,
    weight: 1 / (accuracyM * accuracyM),
    startMs: timestampMs,
    endMs: timestampMs,
  };
}

export function mergeClusters(first: Cluster, second: Cluster): Cluster {
  const weight = first.weight + second.weight;
  const getMean = (key: keyof TrackFix) =>
    first[key] + ((second[key] - first[key]) * second.weight) / weight;
  return {
    lat: getMean('lat'),
    lng: getMean('lng'),
    accuracyM: getMean('accuracyM'),
    timestampMs: getMean('timestampMs'),
    weight,
    startMs: first.startMs,
    endMs: second.endMs,
  };
}

/** Six decimals are about 10 cm. */
export function createPoint(
  fix: TrackFix,
  timestampMs = fix.timestampMs,
): TrackPoint {
  return {
    lat: roundNumber(fix.lat, 6),
    lng: roundNumber(fix.lng, 6),
    timestampMs: Math.round(timestampMs),
  };
}

/** Returns the root mean square distance of samples from mean, which is their cluster. */
export function calculateSpreadM(
  mean: Cluster,
  samples: readonly Cluster[],
): number {
  return Math.sqrt(
    sumBy(
      samples,
      sample => sample.weight * calculateStepM(mean, sample) ** 2,
    ) / mean.weight,
  );
}

/** Merges samples into at most partCount consecutive clusters of about equal length. */
export function mergeIntoParts(
  samples: readonly Cluster[],
  partCount: number,
): Cluster[] {
  const count = Math.min(partCount, samples.length);
  const getStartIndex = (partIndex: number) =>
    Math.round((partIndex * samples.length) / count);
  return Array.from({ length: count }, (_, index) =>
    samples
      .slice(getStartIndex(index), getStartIndex(index + 1))
      .reduce(mergeClusters),
  );
}
