import { cacheResults } from '../../collections';
import {
  countDates,
  getDueRange,
  listDates,
  shiftDate,
} from '../../diary/calendarDates';
import type { DiaryEntry } from '../../records/tourDiary';
import type { DateRange } from '../../time/dateRange';
import { toLocalDate } from '../../time/dateTime';
import { formatDate } from '../../time/formatDate';
import type { PeriodSelection, ReportContext } from '../reportRequest';
import { createColumnFactory, DATE_WIDTH_PERCENT } from './columnFactory';
import type { Register, RegisterColumn } from './register';
import { createTourDiaryTotals } from './tourDiaryTotals';

/** A longer run of dates without an entry is one row, so that a mistyped year prints no thousands of pages. */
const MAX_LISTED_GAP_DAYS = 366;

/** A day without a tour stores placeholder times and a mode, which must not be printed. */
function restrictToTours(
  column: RegisterColumn<DiaryEntry>,
): RegisterColumn<DiaryEntry> {
  return {
    ...column,
    formatCell: entry =>
      entry.dayKind === 'tour' ? column.formatCell(entry) : '',
  };
}

export function createTourDiaryRegister(
  context: ReportContext,
  selection: PeriodSelection,
): Register<DiaryEntry> {
  const { t, language } = context;
  const { createColumn, formatField, formatLocalDate } = createColumnFactory(
    'tourDiary',
    context,
  );
  const formatWeekday = cacheResults(
    (date: string) => formatDate(date, language, 'EEEE'),
    date => new Date(date).getUTCDay(),
  );
  const journeyColumns: RegisterColumn<DiaryEntry>[] = [
    createColumn(['fromPlace', 'startTime'], {
      heading: t('reports.departure'),
      widthPercent: 12.5,
    }),
    {
      heading: t('reports.arrival'),
      widthPercent: 12.5,
      fieldNames: ['toPlace', 'endTime', 'endsNextDay'],
      formatCell: ({ toPlace, endTime, endsNextDay }) => [
        toPlace,
        endTime,
        endsNextDay ? t('reports.nextDay') : '',
      ],
    },
    createColumn(['mode'], { heading: t('reports.mode'), widthPercent: 8.5 }),
    createColumn(['distanceKm'], {
      heading: t('units.km'),
      widthPercent: 6.5,
      style: 'number',
    }),
    createColumn(['nightHaltPlace'], { widthPercent: 11 }),
  ];
  // Entries that the user chose print without the dates between them.
  const dueRange = selection.recordIds
    ? null
    : getDueRange(selection.dateRange, toLocalDate(new Date()));
  let nextDate = selection.dateRange.startDate;

  function listGapCells(gap: DateRange): string[][] {
    return countDates(gap) > MAX_LISTED_GAP_DAYS
      ? [[`${formatLocalDate(gap.startDate)} –`, formatLocalDate(gap.endDate)]]
      : listDates(gap).map(date => [
          formatLocalDate(date),
          formatWeekday(date),
        ]);
  }

  function takeFillerRows(entry?: DiaryEntry) {
    if (!dueRange || nextDate > dueRange.endDate) {
      return [];
    }
    const isEntryDue = entry && entry.date <= dueRange.endDate;
    const gapCells = listGapCells({
      startDate: nextDate,
      endDate: isEntryDue ? shiftDate(entry.date, -1) : dueRange.endDate,
    });
    nextDate = shiftDate(isEntryDue ? entry.date : dueRange.endDate, 1);
    const journeyCells = journeyColumns.map(() => '');
    return gapCells.map(dateCell => ({
      cells: ['', dateCell, ...journeyCells, ['', t('calendar.noEntry')]],
    }));
  }

  return {
    columns: [
      {
        heading: t('fields.date'),
        widthPercent: DATE_WIDTH_PERCENT,
        fieldNames: ['date', 'isHolidayDuty'],
        formatCell: ({ date, isHolidayDuty }) => [
          formatLocalDate(date),
          formatWeekday(date),
          isHolidayDuty ? t('fields.isHolidayDuty') : '',
        ],
      },
      ...journeyColumns.map(restrictToTours),
      {
        heading: t('reports.purposeAndWork'),
        style: 'narrative',
        fieldNames: ['dayKind', 'isLeave', 'purpose', 'workDone', 'location'],
        formatCell: entry => [
          entry.dayKind === 'tour'
            ? entry.purpose
            : formatField(entry, 'dayKind'),
          entry.workDone,
          formatField(entry, 'location'),
        ],
      },
    ],
    totals: createTourDiaryTotals(context, dueRange),
    takeFillerRows,
    hasDueDates: dueRange !== null && countDates(dueRange) > 0,
  };
}
