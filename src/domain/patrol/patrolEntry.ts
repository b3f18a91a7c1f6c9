import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import {
  listSummarizedTypes,
  mergeWorkSummary,
  WORK_RECORD_TYPES,
} from '../diary/summarizeWork';
import { getWorkDateTime } from '../diary/tourRecords';
import { TIME_NAMES, type TourTimes } from '../diary/tourTimes';
import type { FormatContext } from '../formatContext';
import type { FormValues } from '../records/definition';
import type { FieldRecord } from '../records/record';
import { replaceLocalDate, replaceLocalTime } from '../time/dateTime';
import { toDiaryKm } from './describeTrack';
import {
  calculatePathDistanceM,
  inferTravelMode,
  MAX_SILENCE_MS,
  trimTrack,
  type TimeSpan,
  type Track,
} from './track';

/** What a patrol knows, before its entry's times trim it. */
export interface PatrolData {
  startedAt: string;
  track: Track | null;
  /** At least the records made during the patrol. */
  records: readonly FieldRecord[];
}

/** Includes the whole last minute, and has no end without endTime. startedAt gives the offset. */
export function getEntrySpan(times: TourTimes, startedAt: string): TimeSpan {
  const dateTime = replaceLocalDate(startedAt, String(times.date));
  const parseTimeMs = (time: unknown) =>
    Date.parse(replaceLocalTime(dateTime, String(time)));
  return {
    startMs: parseTimeMs(times.startTime),
    endMs: times.endTime
      ? parseTimeMs(times.endTime) +
        (times.endsNextDay ? millisecondsInDay : 0) +
        (millisecondsInMinute - 1)
      : Infinity,
  };
}

/**
 * Trims track to span, and extends it over the minutes of span outside the patrol, which are gaps.
 * Times that miss the track altogether correct a wrong clock, and so keep all of it.
 */
export function fitTrackToEntry(track: Track, span: TimeSpan): Track {
  const isOverlapping =
    Math.max(span.startMs, track.startMs) <= Math.min(span.endMs, track.endMs);
  const firstMinuteMs = track.startMs - (track.startMs % millisecondsInMinute);
  const startMs = isOverlapping ? span.startMs : firstMinuteMs;
  const endMs = startMs + span.endMs - span.startMs;
  const unpausedEndMs = endMs - (track.finalPauseMs ?? 0);
  const lastPointMs = track.points.at(-1)?.timestampMs ?? track.endMs;
  const addsFinalGap =
    Number.isFinite(endMs) &&
    unpausedEndMs - track.endMs >= millisecondsInMinute &&
    unpausedEndMs - lastPointMs > MAX_SILENCE_MS;
  return {
    ...(isOverlapping ? trimTrack(track, span) : track),
    ...(startMs < firstMinuteMs && { startMs }),
    ...(addsFinalGap && { endMs }),
  };
}

function listPatrolRecords(
  { startedAt, records }: PatrolData,
  times: TourTimes,
): FieldRecord[] {
  const { startMs, endMs } = getEntrySpan(times, startedAt);
  return records.filter(record => {
    const timeMs = Date.parse(getWorkDateTime(record));
    return timeMs >= startMs && timeMs <= endMs;
  });
}

function createTravelInputs(
  { startedAt, track }: PatrolData,
  times: TourTimes,
) {
  const span = getEntrySpan(times, startedAt);
  const points = track && fitTrackToEntry(track, span).points;
  return {
    distanceKm: points ? String(toDiaryKm(calculatePathDistanceM(points))) : '',
    mode: points ? inferTravelMode(points) : '',
  };
}

/** Returns the inputs that the patrol gives an entry with these times. */
export function createPatrolInputs(
  patrol: PatrolData,
  times: TourTimes,
  context: FormatContext,
) {
  return {
    ...createTravelInputs(patrol, times),
    workDone: mergeWorkSummary('', listPatrolRecords(patrol, times), context),
  };
}

/**
 * Returns the workDone of values for new times. On the same date a line changes only when one of its
 * records enters or leaves the patrol, because the user can have added the day's other records to it.
 */
function deriveWorkDone(
  patrol: PatrolData,
  values: FormValues,
  times: TourTimes,
  context: FormatContext,
): string {
  const workDone = String(values.workDone);
  const previousRecords = new Set(listPatrolRecords(patrol, values));
  const records = new Set(listPatrolRecords(patrol, times));
  const changedTypes = WORK_RECORD_TYPES.filter(
    type =>
      times.date !== values.date ||
      patrol.records.some(
        record =>
          record.type === type &&
          previousRecords.has(record) !== records.has(record),
      ),
  );
  const isSummaryDeleted =
    previousRecords.size > 0 && listSummarizedTypes(workDone).length === 0;
  return isSummaryDeleted
    ? workDone
    : mergeWorkSummary(workDone, [...records], context, changedTypes);
}

/** An end that moves back from after midnight to the evening is no longer on the next day. */
function correctEndDate(
  patrol: PatrolData,
  changes: FormValues,
  times: TourTimes,
): FormValues {
  const { startMs, endMs } = getEntrySpan(times, patrol.startedAt);
  return 'endTime' in changes &&
    endMs - startMs > millisecondsInDay &&
    endMs > (patrol.track?.endMs ?? Infinity) + millisecondsInMinute
    ? { endsNextDay: false }
    : {};
}

/** Returns the inputs that follow a change of the times. What the user has corrected stays. */
export function derivePatrolInputs(
  patrol: PatrolData,
  changes: FormValues,
  values: FormValues,
  context: FormatContext,
): FormValues {
  if (!TIME_NAMES.some(name => name in changes)) {
    return {};
  }
  const inputs = correctEndDate(patrol, changes, { ...values, ...changes });
  const times = { ...values, ...inputs, ...changes };
  const previous = createTravelInputs(patrol, values);
  const next = createTravelInputs(patrol, times);
  for (const name of ['distanceKm', 'mode'] as const) {
    if (values[name] === previous[name]) {
      inputs[name] = next[name];
    }
  }
  return {
    ...inputs,
    workDone: deriveWorkDone(patrol, values, times, context),
  };
}
