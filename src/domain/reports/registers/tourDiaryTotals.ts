import { minutesInHour } from 'date-fns/constants';
import { countDates } from '../../diary/calendarDates';
import { getDateKind, type DayKind } from '../../diary/dayKinds';
import { getTourSpan, type DiaryEntry } from '../../records/tourDiary';
import { getRecordAuthor } from '../../staff/staffRecord';
import type { DateRange } from '../../time/dateRange';
import { getRecordAmounts } from '../recordAmounts';
import type { LabeledText } from '../reportDocument';
import type { ReportContext } from '../reportRequest';
import { createGroupColumn, createTotals } from '../totals';
import type { RegisterTotals } from './register';

/**
 * Each date counts as one kind and each minute once, which needs the entries oldest first.
 * dueRange holds the dates that need an entry.
 */
export function createTourDiaryTotals(
  context: ReportContext,
  dueRange: DateRange | null,
): RegisterTotals<DiaryEntry> {
  const { t } = context;
  const modeTotals = createTotals('tourDiary', 'mode', context);
  const dateKinds = new Map<string, DayKind | undefined>();
  const endMinutesByAuthor = new Map<string | undefined, number>();
  const { getTotal } = modeTotals;

  /** Gives time that two tours share to the earlier one. */
  function countTourMinutes(tour: DiaryEntry) {
    const staffId = getRecordAuthor(tour)?.staffId;
    const { startMinute, endMinute } = getTourSpan(tour);
    const previousEndMinute = endMinutesByAuthor.get(staffId) ?? startMinute;
    endMinutesByAuthor.set(staffId, Math.max(previousEndMinute, endMinute));
    const overlapMinuteCount = Math.max(
      Math.min(previousEndMinute, endMinute) - startMinute,
      0,
    );
    return {
      minuteCount: endMinute - startMinute - overlapMinuteCount,
      overlapMinuteCount,
    };
  }

  const countDays = (dayKind: DayKind) =>
    [...dateKinds.values()].filter(kind => kind === dayKind).length;

  const countMissingDays = (range: DateRange) =>
    countDates(range) -
    [...dateKinds.keys()].filter(date => date <= range.endDate).length;

  const formatDuration = (minuteCount: number) =>
    t('reports.duration', {
      hours: Math.floor(minuteCount / minutesInHour),
      minutes: minuteCount % minutesInHour,
    });

  const describeOverlap = (minuteCount: number) =>
    minuteCount > 0
      ? t('diaryTotals.overlapNote', { duration: formatDuration(minuteCount) })
      : undefined;

  function listFacts(): LabeledText[] {
    const counts: [label: string, count: number][] = [
      [t('reports.tourDays'), getTotal('tourDayCount')],
      [t('diaryTotals.headquartersDays'), countDays('headquarters')],
      [t('diaryTotals.holidays'), countDays('holiday')],
      [t('reports.leaveDays'), countDays('leave')],
      [t('reports.nightHalts'), getTotal('nightHaltCount')],
      [t('reports.holidayDutyDays'), getTotal('holidayDutyCount')],
      [t('diaryTotals.toursWithoutKm'), getTotal('unknownDistanceCount')],
    ];
    const unknownTimeCount = getTotal('unknownTimeCount');
    if (unknownTimeCount > 0) {
      counts.push([t('diaryTotals.toursWithoutTimes'), unknownTimeCount]);
    }
    if (dueRange && countDates(dueRange) > 0) {
      counts.push([t('diaryTotals.missingDays'), countMissingDays(dueRange)]);
    }
    return counts.map(([label, count]) => ({ label, text: String(count) }));
  }

  return {
    addRecord(entry) {
      dateKinds.set(
        entry.date,
        getDateKind([dateKinds.get(entry.date), entry.dayKind]),
      );
      if (entry.dayKind === 'tour') {
        modeTotals.addRecord(entry, {
          ...getRecordAmounts(entry),
          ...countTourMinutes(entry),
        });
      }
    },
    buildBlocks: () => [
      { kind: 'facts', title: t('reports.totals'), facts: listFacts() },
      modeTotals.buildTable({
        title: t('reports.totalsByMode'),
        note: describeOverlap(getTotal('overlapMinuteCount')),
        groupColumns: [createGroupColumn(t('fields.mode'), 25)],
        measures: [
          { key: 'journeyCount', heading: t('reports.journeys') },
          {
            key: 'minuteCount',
            heading: t('reports.tourHours'),
            formatAmount: formatDuration,
          },
          { key: 'distanceKm', heading: t('fields.distanceKm') },
        ],
      }),
    ],
  };
}
