import {
  millisecondsInDay,
  millisecondsInSecond,
  secondsInDay,
} from 'date-fns/constants';

/** Day 0 of Excel's 1900 date system. */
export const EPOCH_DATE = '1899-12-30';
const EPOCH_MS = Date.parse(EPOCH_DATE);
const SERIAL_DATE_SCALE = 1e10;

/** A cell has no time zone, so the local time is read as UTC and stays as it was entered. */
export function toSerialDate(localDate: string, localTime: string): number {
  const timeMs = Date.parse(`${localDate}T${localTime}:00Z`);
  const dayCount = (timeMs - EPOCH_MS) / millisecondsInDay;
  // Rounded up, or a reader that truncates would show 00:15 as 00:14:59.999.
  return Math.ceil(dayCount * SERIAL_DATE_SCALE) / SERIAL_DATE_SCALE;
}

/** Returns `yyyy-MM-dd HH:mm`. */
export function formatSerialDate(serialDate: number): string {
  const elapsedMs =
    Math.round(serialDate * secondsInDay) * millisecondsInSecond;
  return new Date(EPOCH_MS + elapsedMs)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
}
