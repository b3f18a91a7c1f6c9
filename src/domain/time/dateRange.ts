import { parseISO } from 'date-fns/parseISO';
import { toLocalDate } from './dateTime';

/** Local dates (`yyyy-MM-dd`); both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export type DateRangePreset =
  | 'today'
  | 'last7Days'
  | 'thisMonth'
  | 'lastMonth'
  | 'financialYear'
  | 'lastFinancialYear';

/** What a screen holds. A preset stays relative to today; a range is fixed. */
export type Period = DateRangePreset | DateRange;

const APRIL_MONTH_INDEX = 3;

function createDateRange(start: Date, end: Date): DateRange {
  return { startDate: toLocalDate(start), endDate: toLocalDate(end) };
}

function createMonthRange(
  year: number,
  monthIndex: number,
  monthCount: number,
): DateRange {
  return createDateRange(
    new Date(year, monthIndex, 1),
    new Date(year, monthIndex + monthCount, 0),
  );
}

export function getPresetDateRange(
  preset: DateRangePreset,
  now: Date,
): DateRange {
  const year = now.getFullYear();
  const monthIndex = now.getMonth();
  const financialYear = monthIndex < APRIL_MONTH_INDEX ? year - 1 : year;
  switch (preset) {
    case 'today':
      return createDateRange(now, now);
    case 'last7Days':
      return createDateRange(
        new Date(year, monthIndex, now.getDate() - 6),
        now,
      );
    case 'thisMonth':
      return createMonthRange(year, monthIndex, 1);
    case 'lastMonth':
      return createMonthRange(year, monthIndex - 1, 1);
    case 'financialYear':
      return createMonthRange(financialYear, APRIL_MONTH_INDEX, 12);
    case 'lastFinancialYear':
      return createMonthRange(financialYear - 1, APRIL_MONTH_INDEX, 12);
  }
}

export function resolvePeriod(period: Period, today: string): DateRange {
  return typeof period === 'string'
    ? getPresetDateRange(period, parseISO(today))
    : period;
}
