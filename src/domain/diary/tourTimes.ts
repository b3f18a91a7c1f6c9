import type { FormValues } from '../records/definition';
import { getLocalTime, toDateTime, toLocalDate } from '../time/dateTime';
import { shiftDate } from './calendarDates';
import { getInputKind } from './dayKinds';

export const TIME_NAMES = [
  'date',
  'startTime',
  'endTime',
  'endsNextDay',
] as const;

export type TourTimes = Pick<FormValues, (typeof TIME_NAMES)[number]>;

/** From the start of startDate to the end of the minute endTime (`HH:mm`) on endDate. */
export interface TourPeriod {
  startDate: string;
  endDate: string;
  endTime: string;
}

/** The end time is empty in a tour that version 1 started, and in a patrol that ran for days. */
export function isTourRunning(values: FormValues): boolean {
  return (
    Boolean(values.startTime) &&
    values.endTime === '' &&
    getInputKind(values) === 'tour'
  );
}

/** True when "Ends next day" is on, or the times need it. */
export function canBeOvernight({
  startTime = '',
  endTime,
  endsNextDay,
}: FormValues): boolean {
  return Boolean(endsNextDay || (endTime && endTime < startTime));
}

/** Returns null when now is neither on the tour's date nor on the next, which an entry cannot hold. */
export function createTourEndValues(
  { date }: FormValues,
  now: Date,
): FormValues | null {
  const today = toLocalDate(now);
  const endsNextDay = today === shiftDate(String(date), 1);
  return endsNextDay || today === date
    ? { endTime: getLocalTime(toDateTime(now)), endsNextDay }
    : null;
}

/** Returns the entry's whole day and, for a night tour, the next day up to its end. */
export function getTourPeriod(values: TourTimes): TourPeriod {
  const startDate = String(values.date);
  return values.endsNextDay && values.endTime
    ? {
        startDate,
        endDate: shiftDate(startDate, 1),
        endTime: String(values.endTime),
      }
    : { startDate, endDate: startDate, endTime: '23:59' };
}
