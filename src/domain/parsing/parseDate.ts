import type { Month } from 'date-fns';
import { isExists } from 'date-fns/isExists';
import { enUS } from 'date-fns/locale/en-US';
import { gu } from 'date-fns/locale/gu';
import { formatSerialDate } from '../time/serialDate';
import { createLabelIndex } from './labelIndex';
import { toComparisonKey } from './normalizeText';
import type { ParseResult } from './parseResult';
import { padNumber } from './parseTime';

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
/** A two-digit year from this one on is in the 1900s. */
const PIVOT_YEAR = 60;
const MAX_TEXT_LENGTH = 80;

/** A date cell from 1982 to 2064 that has lost its number format. */
const SERIAL_DATE_PATTERN = /^[3-5]\d{4}(\.\d+)?$/;
const FILLER_PATTERN =
  /^(તારીખ|તા|dated?|dt)[ .:-]*|\(?(\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|[\u0A80-\u0AFF]+વાર)[).,]*/g;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th|મી|લી|જી|થી|ઠ્ઠી)( of)?/;
const SEPARATOR = String.raw`[ ,./\\|'’–-]`;
const MONTH_NAME = '[a-z\u0A80-\u0AFF]+';
const PATTERNS = {
  yearFirst: `(\\d{4})${SEPARATOR}+(\\d\\d?|${MONTH_NAME})${SEPARATOR}+(\\d\\d?)`,
  compact: '((?:19|20)\\d\\d)([01]\\d)(\\d\\d)',
  numeric: `(\\d\\d?)${SEPARATOR}+(\\d\\d?)${SEPARATOR}+(\\d{4}|\\d\\d)`,
  dayFirst: `(\\d\\d?)${SEPARATOR}*(${MONTH_NAME})${SEPARATOR}*(\\d{4}|\\d\\d)`,
  monthFirst: `(${MONTH_NAME})${SEPARATOR}*(\\d\\d?)${SEPARATOR}+(\\d{4})`,
};
export type DateNotation = keyof typeof PATTERNS;

/** The groups of each pattern that hold the year, the month and the day. */
const GROUP_INDEXES: Record<DateNotation, number[]> = {
  yearFirst: [1, 2, 3],
  compact: [1, 2, 3],
  numeric: [3, 2, 1],
  dayFirst: [3, 2, 1],
  monthFirst: [3, 1, 2],
};
const NOTATIONS = Object.entries(PATTERNS).map(([notation, source]) => ({
  notation: notation as DateNotation,
  pattern: new RegExp(`^${source}(?:(?:t|[ ,.][ -]*)(.*))?$`),
}));

const findMonthIndex = createLabelIndex(
  Array.from({ length: 12 }, (_, index) => index as Month),
  month =>
    [enUS, gu].flatMap(({ localize }) => {
      const name = localize.month(month, { width: 'wide' });
      const abbreviation = localize.month(month, { width: 'abbreviated' });
      return [name, name.slice(0, 4), abbreviation];
    }),
);

export interface DateReadings {
  notation: DateNotation;
  /** `yyyy-MM-dd`, or null when there is no such date. Numbers are read day first. */
  date: string | null;
  /** The same with day and month exchanged. */
  swappedDate: string | null;
  /** What follows the date. */
  timeText: string;
}

/** Says that the dates of one notation may have day and month exchanged. */
export interface DateOrder {
  notation: DateNotation;
  /** Null until the user says. */
  isSwapped: boolean | null;
}

function buildDate(year: number, month: number, day: number): string | null {
  return year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day)
    ? `${year}-${padNumber(month)}-${padNumber(day)}`
    : null;
}

/** Returns null when text does not start like a date. */
export function findDateReadings(text: string): DateReadings | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const key = toComparisonKey(text)
    .replace(FILLER_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .trim()
    .replace(SERIAL_DATE_PATTERN, serialDate =>
      formatSerialDate(Number(serialDate)).replace(' 00:00', ''),
    );
  for (const { notation, pattern } of NOTATIONS) {
    const match = pattern.exec(key);
    if (match) {
      const [yearText = '', monthText = '', dayText] = GROUP_INDEXES[
        notation
      ].map(index => match[index]);
      const century = Number(yearText) < PIVOT_YEAR ? '20' : '19';
      const year = Number(yearText.padStart(4, century));
      const month = Number(monthText) || (findMonthIndex(monthText) ?? NaN) + 1;
      return {
        notation,
        date: buildDate(year, month, Number(dayText)),
        swappedDate: buildDate(year, Number(dayText), month),
        timeText: match[4] ?? '',
      };
    }
  }
  return null;
}

export function isAmbiguousDate({ date, swappedDate }: DateReadings): boolean {
  return date !== null && swappedDate !== null && date !== swappedDate;
}

/** Reads the date at the start of text, in numbers or with an English or Gujarati month. */
export function parseDate(
  text: string,
  order?: DateOrder | null,
): ParseResult<{ date: string; timeText: string }> {
  const readings = findDateReadings(text);
  if (!readings) {
    return { ok: false, errorCode: 'notADate' };
  }
  if (findDateReadings(readings.timeText.replace(/^\D+/, ''))?.date) {
    return { ok: false, errorCode: 'severalDates' };
  }
  const isSwapped = order?.notation === readings.notation && order.isSwapped;
  if (isSwapped === null && isAmbiguousDate(readings)) {
    return { ok: false, errorCode: 'ambiguousDate' };
  }
  const date = (isSwapped !== false && readings.swappedDate) || readings.date;
  return date
    ? { ok: true, value: { date, timeText: readings.timeText } }
    : { ok: false, errorCode: 'notADate' };
}
