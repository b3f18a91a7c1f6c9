import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import type { Language } from '../../i18n/messages';
import { AppError } from '../errors';
import type { DateRange } from '../time/dateRange';
import { toLocalDate } from '../time/dateTime';
import { formatDate } from '../time/formatDate';

/** The chosen period and the same dates a year earlier, in the order of their bars. */
export const SERIES_NAMES = ['previous', 'current'] as const;

export type SeriesName = (typeof SERIES_NAMES)[number];
export type BySeries<Value> = Record<SeriesName, Value>;

export function mapSeries<Value>(
  getValue: (series: SeriesName) => Value,
): BySeries<Value> {
  return { previous: getValue('previous'), current: getValue('current') };
}

/** A whole February stays whole, in a leap year too. */
function addPreviousYear(current: DateRange): BySeries<DateRange> {
  const end = parseISO(current.endDate);
  const previousEnd = subYears(end, 1);
  return {
    current,
    previous: {
      startDate: toLocalDate(subYears(parseISO(current.startDate), 1)),
      endDate: toLocalDate(
        isLastDayOfMonth(end) ? endOfMonth(previousEnd) : previousEnd,
      ),
    },
  };
}

/** A running period ends today in both years, so that a part is never compared with a whole. */
export function getComparedPeriods(
  { startDate, endDate }: DateRange,
  today: string,
): BySeries<DateRange> {
  const isRunning = startDate <= today && today < endDate;
  const periods = addPreviousYear({
    startDate,
    endDate: isRunning ? today : endDate,
  });
  if (periods.previous.endDate >= startDate) {
    throw new AppError(
      'summaryPeriodTooLong',
      `${startDate} to ${endDate} overlaps the year before`,
    );
  }
  return periods;
}

/** The first and the last month are cut to dateRange. */
export function listComparedMonths({
  startDate,
  endDate,
}: DateRange): BySeries<DateRange>[] {
  return eachMonthOfInterval({
    start: parseISO(startDate),
    end: parseISO(endDate),
  }).map((month, index, { length }) =>
    addPreviousYear({
      startDate: index === 0 ? startDate : toLocalDate(month),
      endDate: index === length - 1 ? endDate : toLocalDate(endOfMonth(month)),
    }),
  );
}

/** Returns days such as `1–8`, or an empty string for a whole month. */
export function formatPartialDays(
  { startDate, endDate }: DateRange,
  language: Language,
): string {
  const days = [startDate, endDate].map(date =>
    formatDate(date, language, 'd'),
  );
  return days[0] === '1' && isLastDayOfMonth(parseISO(endDate))
    ? ''
    : [...new Set(days)].join('–');
}

function formatYears({ startDate, endDate }: DateRange): string {
  const startYear = startDate.slice(0, 4);
  return endDate.startsWith(startYear)
    ? startYear
    : `${startYear}–${endDate.slice(2, 4)}`;
}

/** Returns `2026` or `2026–27`. A running financial year has the latter before January too. */
export function formatSeriesLabels(dateRange: DateRange): BySeries<string> {
  const periods = addPreviousYear(dateRange);
  return mapSeries(series => formatYears(periods[series]));
}
