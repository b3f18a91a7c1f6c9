import type { Database } from '../../database/database';
import { toAppError } from '../../domain/errors';
import type { GpsFix } from '../../domain/location/gpsFix';
import type {
  Patrol,
  PatrolState,
  PatrolStatus,
} from '../../domain/patrol/patrol';
import {
  calculatePathDistanceM,
  type TrackPoint,
} from '../../domain/patrol/track';
import { createTrackFilter } from '../../domain/patrol/trackFilter';
import { writePatrol } from '../../repositories/patrol/patrolRepository';
import { getMonotonicTimeMs } from '../location/clock';

/**
 * After a larger step in the receiver's time that the monotonic clock does not confirm, its offset
 * from the phone's clock is measured again.
 */
const MAX_CLOCK_STEP_MS = 60000;

function countGaps(points: readonly TrackPoint[]): number {
  return points.filter(({ breakKind }) => breakKind === 'gap').length;
}

export type PatrolRecording = ReturnType<typeof createPatrolRecording>;

/** Holds one patrol in memory, and stores it on request. storedPoints are its stored final points. */
export function createPatrolRecording(
  database: Database,
  initialPatrol: Patrol,
  storedPoints: readonly TrackPoint[],
) {
  const patrol = { ...initialPatrol };
  const startMs = Date.parse(patrol.startedAt);
  const finalPoints: TrackPoint[] = [];
  let storedCount = storedPoints.length;
  let finalDistanceM = 0;
  let finalGapCount = 0;
  let writeError: unknown = null;
  let clockOffsetMs: number | undefined;
  /** The end of the last pause, moved back by the silence that preceded it. */
  let resumedAtMs: number | undefined;

  function appendPoints(points: readonly TrackPoint[]) {
    finalDistanceM += calculatePathDistanceM([
      ...finalPoints.slice(-1),
      ...points,
    ]);
    finalGapCount += countGaps(points);
    points.forEach(point => finalPoints.push(point));
  }

  /** Makes tailPoints final, and returns the filter for the fixes that follow them. */
  function restartFilter(tailPoints: readonly TrackPoint[]) {
    appendPoints(tailPoints);
    clockOffsetMs = undefined;
    return createTrackFilter(finalPoints.at(-1), resumedAtMs);
  }

  appendPoints(storedPoints);
  let filter = restartFilter(patrol.tailPoints);
  let lastFixMs = finalPoints.at(-1)?.timestampMs ?? startMs;
  let lastReceivedAtMs = getMonotonicTimeMs();

  /** Returns the phone's time, or the track's own after the phone's clock was set back. */
  function getTrackTimeMs(): number {
    const elapsedMs = Math.round(getMonotonicTimeMs() - lastReceivedAtMs);
    return Math.max(Date.now(), lastFixMs + Math.max(elapsedMs, 1));
  }

  /** Records and the diary use the phone's clock, and only the receiver's gives exact intervals. */
  function toTrackTimeMs({ timestampMs, receivedAtMs }: GpsFix): number {
    const expectedStepsMs = [0, receivedAtMs - lastReceivedAtMs];
    const isContinuous = (timeMs: number) =>
      expectedStepsMs.some(
        stepMs => Math.abs(timeMs - lastFixMs - stepMs) <= MAX_CLOCK_STEP_MS,
      );
    if (
      clockOffsetMs === undefined ||
      !isContinuous(timestampMs + clockOffsetMs)
    ) {
      clockOffsetMs = getTrackTimeMs() - timestampMs;
    }
    lastFixMs = timestampMs + clockOffsetMs;
    lastReceivedAtMs = receivedAtMs;
    return lastFixMs;
  }

  function calculateSilenceMs(lastPoint: TrackPoint | undefined): number {
    if (patrol.status === 'paused') {
      return patrol.silenceMs;
    }
    const silenceStartMs = Math.max(
      lastPoint?.timestampMs ?? startMs,
      resumedAtMs ?? 0,
    );
    return Math.max(getTrackTimeMs() - silenceStartMs, 0);
  }

  return {
    listPoints: () => finalPoints.concat(filter.listTailPoints()),

    getState(): PatrolState {
      const { id, startedAt, status, isMocked } = patrol;
      const tailPoints = filter.listTailPoints();
      const lastPoints = [...finalPoints.slice(-1), ...tailPoints];
      return {
        id,
        startedAt,
        status,
        isMocked,
        writeError,
        silenceMs: calculateSilenceMs(lastPoints.at(-1)),
        distanceM: finalDistanceM + calculatePathDistanceM(lastPoints),
        gapCount: finalGapCount + countGaps(tailPoints),
        lastPoint: lastPoints.at(-1),
      };
    },

    setStatus(status: PatrolStatus): void {
      if (status === 'paused') {
        filter = restartFilter(filter.listTailPoints());
        patrol.silenceMs = calculateSilenceMs(finalPoints.at(-1));
      } else if (patrol.status === 'paused') {
        resumedAtMs = getTrackTimeMs() - patrol.silenceMs;
        filter = restartFilter([]);
      }
      patrol.status = status;
    },

    addFix(fix: GpsFix): void {
      patrol.isMocked ||= fix.isMocked;
      const timestampMs = toTrackTimeMs(fix);
      const points = filter.addFix({ ...fix, timestampMs });
      if (points.length > 0) {
        appendPoints(points);
      }
    },

    /** Calls must not overlap. After a failure, the next call stores this one's points too. */
    async storeChanges(): Promise<void> {
      const newPoints = finalPoints.slice(storedCount);
      const snapshot = { ...patrol, tailPoints: filter.listTailPoints() };
      try {
        await database.runTransaction(sql =>
          writePatrol(sql, snapshot, newPoints),
        );
        storedCount += newPoints.length;
        writeError = null;
      } catch (error) {
        writeError = toAppError(error);
      }
    },
  };
}
