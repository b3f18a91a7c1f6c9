import type { FieldRecord } from '../../records/record';
import { formatDate } from '../../time/formatDate';
import { cacheResults } from '../reportFields';
import type { ReportContext } from '../reportRequest';
import { createColumnFactory, DATE_WIDTH_PERCENT } from './columnFactory';
import type { Register, RegisterColumn } from './register';
import { createTourDiaryTotals } from './tourDiaryTotals';

type DiaryEntry = FieldRecord<'tourDiary'>;

/** A leave day stores placeholder times and a mode, which must not be printed. */
function clearOnLeave(
  column: RegisterColumn<DiaryEntry>,
): RegisterColumn<DiaryEntry> {
  return {
    ...column,
    formatCell: entry => (entry.isLeave ? '' : column.formatCell(entry)),
  };
}

export function createTourDiaryRegister(
  context: ReportContext,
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
      ...journeyColumns.map(clearOnLeave),
      {
        heading: t('reports.purposeAndWork'),
        style: 'narrative',
        fieldNames: ['isLeave', 'purpose', 'workDone', 'location'],
        formatCell: entry => [
          entry.isLeave ? t('fields.isLeave') : entry.purpose,
          entry.workDone,
          formatField(entry, 'location'),
        ],
      },
    ],
    totals: createTourDiaryTotals(context),
  };
}
