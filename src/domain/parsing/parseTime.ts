import { minutesInDay } from 'date-fns/constants';
import { toComparisonKey } from './normalizeText';
import type { ParseResult } from './parseResult';

const FILLER_PATTERN = /\b(hrs?|hours|at|ist)\b\.?|કલાકે?|વાગ્યે|વાગે|સમય/g;
const PERIOD_PATTERN =
  /(a\.? ?m\b\.?|સવારે)|(p\.? ?m\b\.?|સાંજે)|(બપોરે)|(રાત્રે|રાતે)/;
const CLOCK_PATTERN =
  /^(\d{1,2})(?: ?([:.,-]) ?(\d{1,2})(?::\d\d(?:\.\d+)?)?|(\d\d))?$/;
/** A time cell that has lost its number format. */
const DAY_FRACTION_PATTERN = /^0\.\d{3,}$/;
/** Either 06:00 or 18:00 as such a fraction, or minutes after midnight. */
const QUARTER_DAY_PATTERN = /^0\.[27]5$/;

export function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `HH:mm`. */
function formatMinuteOfDay(minuteOfDay: number): string {
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
}

/** The afternoon starts at 11, and the night runs from 6 in the evening to 6 in the morning. */
function convertTo24Hours(hour: number, period: RegExpExecArray): number {
  const [, , evening, afternoon, night] = period;
  const isAfterNoon =
    evening || (afternoon && hour !== 11) || (night && hour >= 6 && hour < 12);
  return (hour % 12) + (isAfterNoon ? 12 : 0);
}

/** True when text says am, pm or a part of the day. */
export function hasDayPeriod(text: string): boolean {
  return PERIOD_PATTERN.test(toComparisonKey(text));
}

/** Reads a time of day on the 24-hour clock, or with a period in English or Gujarati, as `HH:mm`. */
export function parseTime(text: string): ParseResult<string> {
  const key = toComparisonKey(text).replace(FILLER_PATTERN, '');
  if (DAY_FRACTION_PATTERN.test(key)) {
    const minuteOfDay = Math.round(Number(key) * minutesInDay) % minutesInDay;
    return { ok: true, value: formatMinuteOfDay(minuteOfDay) };
  }
  const period = PERIOD_PATTERN.exec(key);
  const [, hourText, separator, separatedMinutes, joinedMinutes] =
    CLOCK_PATTERN.exec(key.replace(PERIOD_PATTERN, '').trim()) ?? [];
  const minuteText = separatedMinutes ?? joinedMinutes ?? '0';
  // A spreadsheet stores 10.30 as the number 10.3, but 10.5 can also be half past ten.
  const isNumber = separator === '.' || separator === ',';
  if ((isNumber && minuteText === '5') || QUARTER_DAY_PATTERN.test(key)) {
    return { ok: false, errorCode: 'ambiguousTime' };
  }
  const minute = Number(isNumber ? minuteText.padEnd(2, '0') : minuteText);
  const clockHour = Number(hourText);
  const hour =
    period && clockHour <= 12 ? convertTo24Hours(clockHour, period) : clockHour;
  return hour < 24 && minute < 60
    ? { ok: true, value: formatMinuteOfDay(hour * 60 + minute) }
    : { ok: false, errorCode: 'notATime' };
}
