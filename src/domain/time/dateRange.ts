import { toLocalDate } from './dateTime';

/** Local dates (`yyyy-MM-dd`); both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export type DateRangePreset =
  'today' | 'last7Days' | 'thisMonth' | 'lastMonth' | 'financialYear';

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
      return createMonthRange(
        monthIndex < APRIL_MONTH_INDEX ? year - 1 : year,
        APRIL_MONTH_INDEX,
        12,
      );
  }
}
