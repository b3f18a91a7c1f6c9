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

/** After a larger step in the receiver's time, its offset from the phone's clock is measured again. */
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
  let lastFixMs =
    finalPoints.at(-1)?.timestampMs ?? Date.parse(patrol.startedAt);

  /** Records and the diary use the phone's clock, and only the receiver's gives exact intervals. */
  function toPhoneTimeMs(receiverMs: number): number {
    if (
      clockOffsetMs === undefined ||
      Math.abs(receiverMs + clockOffsetMs - lastFixMs) > MAX_CLOCK_STEP_MS
    ) {
      clockOffsetMs = Math.max(Date.now(), lastFixMs + 1) - receiverMs;
    }
    lastFixMs = receiverMs + clockOffsetMs;
    return lastFixMs;
  }

  function calculateSilenceMs(lastPoint: TrackPoint | undefined): number {
    if (patrol.status === 'paused' || !lastPoint) {
      return patrol.silenceMs;
    }
    const startMs = Math.max(lastPoint.timestampMs, resumedAtMs ?? 0);
    return Math.max(Date.now() - startMs, 0);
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
        resumedAtMs = Date.now() - patrol.silenceMs;
        filter = restartFilter([]);
      }
      patrol.status = status;
    },

    addFix(fix: GpsFix): void {
      patrol.isMocked ||= fix.isMocked;
      const timestampMs = toPhoneTimeMs(fix.timestampMs);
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
