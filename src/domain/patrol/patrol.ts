import type { TrackPoint } from './track';

/**
 * `timesOnly` has no route by the user's choice, and `denied` for lack of permission.
 * `interrupted` was recording when its process ended.
 */
export type PatrolStatus =
  'recording' | 'paused' | 'timesOnly' | 'denied' | 'interrupted';

/** The patrol that has been started and not yet ended. */
export interface Patrol {
  /** Becomes the id of its diary entry. */
  id: string;
  startedAt: string;
  status: PatrolStatus;
  isMocked: boolean;
  /** The points after the final ones. Further fixes replace them. */
  tailPoints: TrackPoint[];
  /** The time since the last point, without that of pauses. */
  silenceMs: number;
}

/** What the screens show of a patrol. */
export interface PatrolState extends Omit<Patrol, 'tailPoints'> {
  distanceM: number;
  gapCount: number;
  lastPoint: TrackPoint | undefined;
  /** Why the latest points are only in memory; null when all are stored. */
  writeError: unknown;
}

/** Nothing is known after an interruption. A clock that was set back must not cut the route. */
export function getPatrolEndMs(
  { status, startedAt, lastPoint }: PatrolState,
  nowMs: number,
): number {
  return status === 'interrupted' && lastPoint
    ? lastPoint.timestampMs
    : Math.max(nowMs, lastPoint?.timestampMs ?? Date.parse(startedAt));
}
