import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DateTimeInputProps } from '../platform';

type Mode = DateTimeInputProps['mode'];

const VALUE_FORMATS: Record<Mode, string> = {
  date: 'yyyy-MM-dd',
  time: 'HH:mm',
};

/** Returns the Date at which the picker opens: value, or the current time when it is unset. */
export function parseInputValue(mode: Mode, value: string): Date {
  const now = new Date();
  if (value === '') {
    return now;
  }
  return parseISO(
    mode === 'date' ? value : `${formatInputValue('date', now)}T${value}`,
  );
}

export function formatInputValue(mode: Mode, date: Date): string {
  return format(date, VALUE_FORMATS[mode]);
}
