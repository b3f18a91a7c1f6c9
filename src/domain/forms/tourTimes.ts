import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { FormValues } from '../records/definition';
import { getLocalTime, toDateTime, toLocalDate } from '../time/dateTime';

/** From the start of startDate to the end of the minute endTime (`HH:mm`) on endDate. */
export interface TourPeriod {
  startDate: string;
  endDate: string;
  endTime: string;
}

function getNextDate(localDate: string): string {
  return toLocalDate(addDays(parseISO(localDate), 1));
}

/** Only "Start tour" empties the end time, so a draft needs no other state. */
export function isTourRunning({ endTime, isLeave }: FormValues): boolean {
  return endTime === '' && !isLeave;
}

/** False once the times differ, because "Start tour" would overwrite them. */
export function canStartTour(values: FormValues): boolean {
  const { startTime, endTime, endsNextDay, isLeave } = values;
  return startTime === endTime && !endsNextDay && !isLeave;
}

export function createTourStartValues(now: Date): FormValues {
  return {
    date: toLocalDate(now),
    startTime: getLocalTime(toDateTime(now)),
    endTime: '',
    endsNextDay: false,
  };
}

/** Returns null when now is neither on the tour's date nor on the next, which an entry cannot hold. */
export function createTourEndValues(
  { date }: FormValues,
  now: Date,
): FormValues | null {
  const today = toLocalDate(now);
  const endsNextDay = today === getNextDate(String(date));
  return endsNextDay || today === date
    ? { endTime: getLocalTime(toDateTime(now)), endsNextDay }
    : null;
}

/** Returns the entry's whole day and, for a night tour, the next day up to its end. */
export function getTourPeriod(values: FormValues): TourPeriod {
  const startDate = String(values.date);
  return values.endsNextDay && values.endTime
    ? {
        startDate,
        endDate: getNextDate(startDate),
        endTime: String(values.endTime),
      }
    : { startDate, endDate: startDate, endTime: '23:59' };
}
