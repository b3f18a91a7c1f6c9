import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { gu } from 'date-fns/locale/gu';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '../../i18n/messages';
import type { DateRange } from './dateRange';
import { getLocalDate, getLocalTime } from './dateTime';

export const NUMERIC_DATE_PATTERN = 'dd/MM/yyyy';

/** Formats localDate (`yyyy-MM-dd`) with a date-fns pattern; the default is day first. */
export function formatDate(
  localDate: string,
  language: Language,
  pattern = 'd MMM yyyy',
): string {
  // A register has a date in each row, for which date-fns would take a sixth of its time.
  if (pattern === NUMERIC_DATE_PATTERN) {
    return localDate.split('-').reverse().join('/');
  }
  return format(parseISO(localDate), pattern, {
    locale: language === 'gu' ? gu : enUS,
  });
}

/** Formats the local date and time at which dateTime was entered. */
export function formatDateTime(
  dateTime: string,
  language: Language,
  datePattern?: string,
): string {
  const dateText = formatDate(getLocalDate(dateTime), language, datePattern);
  const time = getLocalTime(dateTime);
  return time ? `${dateText}, ${time}` : dateText;
}

export function formatDateRange(
  { startDate, endDate }: DateRange,
  language: Language,
  pattern?: string,
): string {
  return [...new Set([startDate, endDate])]
    .map(date => formatDate(date, language, pattern))
    .join(' – ');
}
