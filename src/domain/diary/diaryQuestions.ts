import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import type { FormatContext } from '../formatContext';
import type { SaveAttempt, SaveQuestion } from '../forms/saveQuestions';
import { formatElapsedTime } from '../patrol/describeTrack';
import { formatRecordTime, summarizeRecord } from '../records/formatRecord';
import {
  calculateTourMinutes,
  getTourSpan,
  type DiaryEntry,
  type TourDiaryFields,
} from '../records/tourDiary';
import { formatDate } from '../time/formatDate';
import { listSummarizedTypes } from './summarizeWork';
import { TIME_NAMES } from './tourTimes';

type DiaryAttempt = Pick<
  SaveAttempt<TourDiaryFields>,
  'fields' | 'savedFields'
>;

function hasChanged(
  { fields, savedFields }: DiaryAttempt,
  names: readonly (keyof TourDiaryFields)[],
): boolean {
  return names.some(name => fields[name] !== savedFields?.[name]);
}

function hasNewTourTimes(attempt: DiaryAttempt): boolean {
  return (
    attempt.fields.dayKind === 'tour' &&
    hasChanged(attempt, ['dayKind', ...TIME_NAMES])
  );
}

/** Asks about a tour of no length or of more than a day. */
export function listTimeQuestions(
  attempt: DiaryAttempt,
  hasTrack: boolean,
  { t }: FormatContext,
): SaveQuestion[] {
  const { startTime, endTime, workDone } = attempt.fields;
  if (!hasNewTourTimes(attempt)) {
    return [];
  }
  if (startTime && startTime === endTime) {
    const title = t('tour.equalTimesTitle');
    const message = t('tour.equalTimes', { startTime });
    return [{ code: 'equalTimes', title, message }];
  }
  const minuteCount = calculateTourMinutes(attempt.fields);
  if (minuteCount <= minutesInDay) {
    return [];
  }
  const duration = formatElapsedTime(minuteCount * millisecondsInMinute, t);
  return [
    {
      code: 'longTour',
      title: t('tour.longTourTitle'),
      message: t('tour.longTour', { startTime, endTime, duration }),
      // A track's km and a summary of records follow the times only in the form.
      correction:
        hasTrack || listSummarizedTypes(workDone).length > 0
          ? null
          : { label: t('tour.endSameDay'), changes: { endsNextDay: false } },
    },
  ];
}

/** Asks when the tour shares time with any of otherTours. An end may equal the next start. */
export function listOverlapQuestions(
  attempt: DiaryAttempt,
  otherTours: readonly DiaryEntry[],
  context: FormatContext,
): SaveQuestion[] {
  const { t } = context;
  const { startMinute, endMinute } = getTourSpan(attempt.fields);
  const tourTexts = otherTours
    .filter(tour => {
      const span = getTourSpan(tour);
      return (
        Math.max(startMinute, span.startMinute) <
        Math.min(endMinute, span.endMinute)
      );
    })
    .map(
      tour =>
        `${summarizeRecord(tour, context).title}\n${formatRecordTime(tour, context)}`,
    );
  const message = [...tourTexts, t('tour.overlap')].join('\n\n');
  return tourTexts.length > 0 && hasNewTourTimes(attempt)
    ? [{ code: 'overlappingTour', title: t('tour.overlapTitle'), message }]
    : [];
}

/** Asks about each of dateEntries that contradicts the entry. Only tours can share a date. */
export function listConflictQuestions(
  attempt: DiaryAttempt,
  dateEntries: readonly DiaryEntry[],
  { t, language }: FormatContext,
): SaveQuestion[] {
  if (!hasChanged(attempt, ['date', 'dayKind'])) {
    return [];
  }
  const date = formatDate(attempt.fields.date, language);
  const marks = dateEntries.filter(({ dayKind }) => dayKind !== 'tour');
  const questions: SaveQuestion[] = [];
  if (marks[0]) {
    const kind = t(`options.${marks[0].dayKind}`);
    questions.push({
      code: 'markedDate',
      title: t('tour.markedDateTitle', { date, kind }),
      message: t('tour.markedDate', { kind }),
      correction: {
        label: t('tour.removeMark', { kind }),
        changes: { replacedIds: marks.map(({ id }) => id) },
      },
    });
  }
  if (attempt.fields.dayKind !== 'tour' && dateEntries.length > marks.length) {
    const title = t('tour.tourDateTitle', { date });
    questions.push({ code: 'tourDate', title, message: t('tour.tourDate') });
  }
  return questions;
}
