import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import type {
  LocationAdapters,
  ServiceNotification,
} from '../../adapters/location';
import type { Unsubscribe } from '../../adapters/platform';
import type { Database } from '../../database/database';
import type { GpsFix } from '../../domain/location/gpsFix';
import type { PatrolState } from '../../domain/patrol/patrol';
import type { TrackPoint } from '../../domain/patrol/track';
import { toDateTime } from '../../domain/time/dateTime';
import { loadPatrol } from '../../repositories/patrol/patrolRepository';
import type { GpsTracker } from '../location/createGpsTracker';
import { createPatrolRecording, type PatrolRecording } from './patrolRecording';

/** With the 20 s for which the filter can withhold fixes, a process kill loses at most 30 s. */
const STORE_INTERVAL_MS = 10000;

/** The one patrol that can run. It lives outside React, which Android unmounts meanwhile. */
export interface PatrolRecorder {
  /** Returns null when no patrol is running. */
  getState(): PatrolState | null;
  listPoints(): TrackPoint[];
  subscribe(listener: () => void): Unsubscribe;
  /** Does nothing while a patrol is running. Without notification, only the times are kept. */
  startPatrol(notification: ServiceNotification | null): Promise<void>;
  /** Records the route from now on. Opens the phone's settings when only they can allow it. */
  resumePatrol(notification: ServiceNotification): Promise<void>;
  pausePatrol(): Promise<void>;
  /** Stores the points that are still only in memory. */
  storePatrol(): Promise<void>;
  /**
   * storeEntry must delete the stored patrol. If it rejects, the patrol runs on.
   * Returns its result, or null when no patrol is running.
   */
  endPatrol<Result>(
    storeEntry: (state: PatrolState, points: TrackPoint[]) => Promise<Result>,
  ): Promise<Result | null>;
  /** Releases the receiver and the service, and leaves the patrol stored. */
  close(): Promise<void>;
}

/** Recording never starts by itself: a patrol that was recording opens as interrupted. */
export async function openPatrolRecorder(
  { gps, backgroundLocation }: LocationAdapters,
  database: Database,
  gpsTracker: GpsTracker,
): Promise<PatrolRecorder> {
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  const stored = await loadPatrol(database);
  let recording =
    stored &&
    createPatrolRecording(database, stored.patrol, stored.finalPoints);
  if (stored?.patrol.status === 'recording') {
    recording?.setStatus('interrupted');
  }
  let state = recording?.getState() ?? null;
  let releaseWatch: Unsubscribe | undefined;
  let previousFix: GpsFix | null = null;
  let storedFixMs = 0;
  let isStoreQueued = false;

  /** Runs change alone, then stores and publishes what it leaves. */
  function runChange<Result>(change: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        return await change();
      } finally {
        await recording?.storeChanges();
        state = recording?.getState() ?? null;
        listeners.forEach(listener => listener());
      }
    });
  }

  /** Stores from the receiver's callback, which runs with the screen off where a timer may not. */
  function handleGpsState() {
    const { fix } = gpsTracker.getState();
    if (fix === previousFix) {
      return;
    }
    previousFix = fix;
    if (fix) {
      recording?.addFix(fix);
    }
    const isStoreDue =
      !fix || Math.abs(fix.timestampMs - storedFixMs) >= STORE_INTERVAL_MS;
    if (isStoreDue && !isStoreQueued) {
      isStoreQueued = true;
      runChange(async () => {
        isStoreQueued = false;
        storedFixMs = previousFix?.timestampMs ?? 0;
      });
    }
  }

  async function startRecording(
    patrolRecording: PatrolRecording,
    notification: ServiceNotification,
  ): Promise<{ isBlocked: boolean }> {
    const { isBlocked } = await gps.requestPermission();
    if (!(await backgroundLocation.startUpdates(notification))) {
      patrolRecording.setStatus('denied');
      return { isBlocked };
    }
    patrolRecording.setStatus('recording');
    const releases = [
      gpsTracker.subscribe(handleGpsState),
      gpsTracker.acquireWatch({ runsInBackground: true }),
    ];
    releaseWatch = () => releases.forEach(release => release());
    return { isBlocked: false };
  }

  async function stopRecording() {
    if (releaseWatch) {
      releaseWatch();
      releaseWatch = undefined;
      await backgroundLocation.stopUpdates();
    }
  }

  return {
    getState: () => state,
    listPoints: () => recording?.listPoints() ?? [],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    startPatrol: notification =>
      runChange(async () => {
        if (recording) {
          return;
        }
        recording = createPatrolRecording(
          database,
          {
            id: createUuid(),
            startedAt: toDateTime(new Date()),
            status: 'timesOnly',
            isMocked: false,
            tailPoints: [],
            silenceMs: 0,
          },
          [],
        );
        if (notification) {
          // The process can end during a permission prompt.
          await recording.storeChanges();
          await startRecording(recording, notification);
        }
      }),

    resumePatrol: notification =>
      runChange(async () => {
        if (recording && !releaseWatch) {
          const { isBlocked } = await startRecording(recording, notification);
          if (isBlocked) {
            await gps.openPermissionSettings();
          }
        }
      }),

    pausePatrol: () =>
      runChange(async () => {
        if (releaseWatch) {
          recording?.setStatus('paused');
          await stopRecording();
        }
      }),

    storePatrol: () => runChange(async () => undefined),

    endPatrol: storeEntry =>
      runChange(async () => {
        const result =
          recording &&
          (await storeEntry(recording.getState(), recording.listPoints()));
        recording = null;
        await stopRecording();
        return result;
      }),

    close: () => runChange(stopRecording),
  };
}
