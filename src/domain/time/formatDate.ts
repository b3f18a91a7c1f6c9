import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { gu } from 'date-fns/locale/gu';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '../../i18n/messages';
import type { DateRange } from './dateRange';
import { getLocalDate, getLocalTime } from './dateTime';

/** Formats localDate (`yyyy-MM-dd`) with a date-fns pattern; the default is day first. */
export function formatDate(
  localDate: string,
  language: Language,
  pattern = 'd MMM yyyy',
): string {
  return format(parseISO(localDate), pattern, {
    locale: language === 'gu' ? gu : enUS,
  });
}

/** Formats the local date and time at which dateTime was entered. */
export function formatDateTime(dateTime: string, language: Language): string {
  return `${formatDate(getLocalDate(dateTime), language)}, ${getLocalTime(dateTime)}`;
}

export function formatDateRange(
  { startDate, endDate }: DateRange,
  language: Language,
): string {
  return [...new Set([startDate, endDate])]
    .map(date => formatDate(date, language))
    .join(' – ');
}
