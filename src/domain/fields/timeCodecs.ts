import { millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { findDateReadings, parseDate } from '../parsing/parseDate';
import type { ParseResult } from '../parsing/parseResult';
import { parseTime } from '../parsing/parseTime';
import {
  getLocalDate,
  getLocalTime,
  replaceLocalTime,
  toDateTime,
  toLocalDate,
} from '../time/dateTime';
import { formatDate, formatDateTime } from '../time/formatDate';
import type { CellContext, FieldCodec } from './codec';
import { stringCodec } from './textCodecs';

const ZONED_TIME_PATTERN =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:[\d.]+(Z|[+-]\d\d:?\d\d)$/;

function parseDateTimeCell(
  text: string,
  { parts, dateOrder, ignoresMidnight }: CellContext,
): ParseResult<string> {
  const instant = ZONED_TIME_PATTERN.test(text) && parseISO(text);
  if (instant && !Number.isNaN(instant.getTime())) {
    return { ok: true, value: toDateTime(instant) };
  }
  const dateResult = parseDate(text, dateOrder);
  if (!dateResult.ok) {
    return text ? dateResult : { ok: false, errorCode: 'required' };
  }
  const { date } = dateResult.value;
  const timeText = parts.time ?? dateResult.value.timeText;
  if (timeText === '') {
    return { ok: true, value: date };
  }
  const result = parseTimeCell(timeText);
  if (!result.ok) {
    return result;
  }
  const isUnknown = ignoresMidnight && !parts.time && result.value === '00:00';
  return {
    ok: true,
    value: isUnknown ? date : replaceLocalTime(date, result.value),
  };
}

/** A spreadsheet can keep a date in a cell that shows only its time. */
function parseTimeCell(text: string): ParseResult<string> {
  return parseTime(findDateReadings(text)?.timeText || text);
}

/** `yyyy-MM-dd`. */
export const dateCodec: FieldCodec<string, string> = {
  ...stringCodec,
  control: { type: 'date' },
  parseCell(text, { dateOrder }) {
    const result = parseDate(text, dateOrder);
    return result.ok ? { ok: true, value: result.value.date } : result;
  },
  formatValue: (date, { language, datePattern }) =>
    formatDate(date, language, datePattern),
  listExportColumns: column => [
    { ...column, valueType: 'date', getValue: date => date },
  ],
  getCurrentValue: toLocalDate,
  isInFuture: (date, now) => date > toLocalDate(now),
};

/** `HH:mm`. */
export const timeCodec: FieldCodec<string, string> = {
  ...stringCodec,
  control: { type: 'time' },
  parseCell: parseTimeCell,
  listExportColumns: column => [{ ...column, valueType: 'time' }],
  getCurrentValue: now => getLocalTime(toDateTime(now)),
};

/** ISO 8601 with the offset at entry, or only `yyyy-MM-dd` when the time is unknown. */
export const dateTimeCodec: FieldCodec<string, string> = {
  ...stringCodec,
  control: { type: 'dateTime' },
  partNames: ['time'],
  parseCell: parseDateTimeCell,
  formatValue: (dateTime, { language, datePattern }) =>
    formatDateTime(dateTime, language, datePattern),
  listExportColumns: column => [
    {
      ...column,
      valueType: 'dateTime',
      getValue: dateTime =>
        `${getLocalDate(dateTime)} ${getLocalTime(dateTime)}`.trim(),
    },
  ],
  getCurrentValue: toDateTime,
  isInFuture: (dateTime, now) =>
    parseISO(dateTime).getTime() > now.getTime() + millisecondsInMinute,
};
