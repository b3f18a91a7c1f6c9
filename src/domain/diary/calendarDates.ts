import { addMonths } from 'date-fns/addMonths';
import { daysInWeek, millisecondsInDay } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { getPresetDateRange, type DateRange } from '../time/dateRange';
import { getLocalDate } from '../time/dateTime';

/** Counts in UTC, where every day has the same length. */
export function shiftDate(localDate: string, dayCount: number): string {
  const timeMs = Date.parse(localDate) + dayCount * millisecondsInDay;
  return getLocalDate(new Date(timeMs).toISOString());
}

/** Returns 0 when endDate is before startDate. */
export function countDates({ startDate, endDate }: DateRange): number {
  const durationMs = Date.parse(endDate) - Date.parse(startDate);
  return Math.max(0, durationMs / millisecondsInDay + 1);
}

export function listDates(dateRange: DateRange): string[] {
  return Array.from({ length: countDates(dateRange) }, (_, index) =>
    shiftDate(dateRange.startDate, index),
  );
}

/** Returns the part of dateRange up to today, in which each date needs a diary entry. It can be empty. */
export function getDueRange(
  { startDate, endDate }: DateRange,
  today: string,
): DateRange {
  return { startDate, endDate: endDate < today ? endDate : today };
}

/** Returns the month that is monthOffset months after that of localDate. */
export function getMonthRange(localDate: string, monthOffset = 0): DateRange {
  const date = addMonths(parseISO(localDate), monthOffset);
  return getPresetDateRange('thisMonth', date);
}

/** Returns the weeks, Sunday to Saturday, that hold a date of the range. */
export function listWeeks({ startDate, endDate }: DateRange): string[][] {
  const weeks = [];
  let sunday = shiftDate(startDate, -new Date(startDate).getUTCDay());
  while (sunday <= endDate) {
    const saturday = shiftDate(sunday, daysInWeek - 1);
    weeks.push(listDates({ startDate: sunday, endDate: saturday }));
    sunday = shiftDate(saturday, 1);
  }
  return weeks;
}
