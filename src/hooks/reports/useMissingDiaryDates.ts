import type { DateRange } from '../../domain/time/dateRange';
import { toLocalDate } from '../../domain/time/dateTime';
import { listDatesWithoutDiaryEntry } from '../../repositories/diaryDateRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

/** Returns no date while loading, or when dateRange is null. */
export function useMissingDiaryDates(dateRange: DateRange | null): string[] {
  const { data = [] } = useDatabaseQuery(
    'missingDiaryDates',
    async (sql, range: DateRange | null, today: string) =>
      range ? listDatesWithoutDiaryEntry(sql, range, today) : [],
    dateRange,
    toLocalDate(new Date()),
  );
  return data;
}
