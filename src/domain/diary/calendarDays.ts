import type { FieldRecord } from '../records/record';
import { isDamaged, type DamagedRecord } from '../storage/storedRecord';
import { getDateKind, type DayKind } from './dayKinds';

/** A date without an entry is `missing` up to today, and `future` after it. */
export type DayStatus = DayKind | 'damaged' | 'missing' | 'future';

export interface CalendarDay {
  date: string;
  status: DayStatus;
  items: { record: FieldRecord | DamagedRecord; firstPhotoId: string | null }[];
}

/** The dates of a period that have no entry. */
export interface MissingDates {
  dateCount: number;
  firstDate: string;
}

export function getDayStatus(
  { date, items }: Omit<CalendarDay, 'status'>,
  today: string,
): DayStatus {
  if (items.length === 0) {
    return date > today ? 'future' : 'missing';
  }
  const entryKinds = items.map(({ record }) =>
    !isDamaged(record) && record.type === 'tourDiary'
      ? record.dayKind
      : undefined,
  );
  return getDateKind(entryKinds) ?? 'damaged';
}

export function canMarkDay({ status }: CalendarDay): boolean {
  return status !== 'tour' && status !== 'damaged';
}
