import {
  createTourEndValues,
  getTourPeriod,
} from '../../domain/diary/tourTimes';
import { toAppError } from '../../domain/errors';
import type { FormatContext } from '../../domain/formatContext';
import { createBlankDraft } from '../../domain/forms/draft';
import { getPatrolEndMs, type PatrolState } from '../../domain/patrol/patrol';
import { createPatrolInputs } from '../../domain/patrol/patrolEntry';
import { findIdleStartMs, type Track } from '../../domain/patrol/track';
import type { FormValues } from '../../domain/records/definition';
import { getLocalDate, getLocalTime } from '../../domain/time/dateTime';
import { listWorkRecords } from '../../repositories/diary/diaryRepository';
import { writeDraft } from '../../repositories/forms/draftRepository';
import {
  deletePatrol,
  loadUsualFromPlace,
} from '../../repositories/patrol/patrolRepository';
import { loadProfile } from '../../repositories/profile/profileRepository';
import type { AppServices } from '../../services/appServices';
import { addTrack } from '../../services/patrol/trackStore';

/** Returns null when no point was recorded. */
function createTrack(
  { startedAt, silenceMs, isMocked, lastPoint }: PatrolState,
  points: Track['points'],
  patrolEndMs: number,
): Track | null {
  if (!lastPoint) {
    return null;
  }
  const startMs = Date.parse(startedAt);
  // The time of a pause is no gap.
  const endMs = Math.min(patrolEndMs, lastPoint.timestampMs + silenceMs);
  return {
    startMs,
    endMs,
    finalPauseMs: patrolEndMs - endMs,
    isMocked,
    points,
  };
}

/**
 * An entry cannot end after the next day. A patrol forgotten for longer ends at its long rest,
 * and without one the user must enter the end.
 */
function createEntryTimes(
  { startedAt }: PatrolState,
  track: Track | null,
  endMs: number,
): FormValues {
  const start = {
    date: getLocalDate(startedAt),
    startTime: getLocalTime(startedAt),
  };
  const idleStartMs = track && findIdleStartMs({ ...track, endMs });
  const end =
    createTourEndValues(start, new Date(endMs)) ??
    createTourEndValues(start, new Date(idleStartMs ?? endMs));
  return { ...start, endTime: '', ...end };
}

/**
 * Replaces the running patrol with the draft of its diary entry, in one transaction.
 * Returns the draft's recordId, or null when no patrol is running.
 */
export function endPatrol(
  services: AppServices,
  context: FormatContext,
): Promise<string | null> {
  const { database, patrolRecorder } = services;
  return patrolRecorder
    .endPatrol(async (patrol, points) => {
      const { id: recordId, startedAt } = patrol;
      const endMs = getPatrolEndMs(patrol, Date.now());
      const track = createTrack(patrol, points, endMs);
      const times = createEntryTimes(patrol, track, endMs);
      const records = await listWorkRecords(database, getTourPeriod(times));
      const fromPlace =
        (await loadUsualFromPlace(database, getLocalDate(startedAt))) ||
        (await loadProfile(database))?.headquarters;
      const draft = {
        ...createBlankDraft('tourDiary', context.girthUnit, {
          ...times,
          ...createPatrolInputs({ startedAt, track, records }, times, context),
          fromPlace: fromPlace ?? '',
        }),
        recordId,
        track: track ? await addTrack(services, track, startedAt) : undefined,
      };
      await database.runTransaction(async sql => {
        await writeDraft(sql, draft);
        await deletePatrol(sql);
      });
      return recordId;
    })
    .catch(error => {
      throw toAppError(error, 'patrolNotEnded');
    });
}
