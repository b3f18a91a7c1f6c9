import { millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns date as ISO 8601 in the phone's current offset, such as 2027-03-31T23:59:00+05:30. */
export function toDateTime(date: Date): string {
  return formatISO(date);
}

/** Returns the `yyyy-MM-dd` of date in the phone's current zone. */
export function toLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the `yyyy-MM-dd` of dateTime as it was entered, whatever the phone's zone is now. */
export function getLocalDate(dateTime: string): string {
  return dateTime.slice(0, 10);
}

/** Returns the `HH:mm` of dateTime as it was entered, or an empty string when it is only a date. */
export function getLocalTime(dateTime: string): string {
  return dateTime.slice(11, 16);
}

/** Returns dateTime on localDate, with the same time and offset. */
export function replaceLocalDate(dateTime: string, localDate: string): string {
  return localDate + dateTime.slice(10);
}

/** Returns dateTime at localTime (`HH:mm`), with the same date and offset. A date alone takes the phone's offset. */
export function replaceLocalTime(dateTime: string, localTime: string): string {
  return getLocalTime(dateTime)
    ? dateTime.replace(/T[\d:.]+/, `T${localTime}:00`)
    : toDateTime(parseISO(`${dateTime}T${localTime}`));
}

/** Compares whole minutes, because the time picker cannot set seconds, or days when either has no time. True for null. */
export function isAtOrAfter(
  dateTime: string | null,
  earliestDateTime: string,
): boolean {
  if (dateTime === null) {
    return true;
  }
  if (!getLocalTime(dateTime) || !getLocalTime(earliestDateTime)) {
    return getLocalDate(dateTime) >= getLocalDate(earliestDateTime);
  }
  return (
    Math.floor(Date.parse(dateTime) / millisecondsInMinute) >=
    Math.floor(Date.parse(earliestDateTime) / millisecondsInMinute)
  );
}
