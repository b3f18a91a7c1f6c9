import type { SqlExecutor } from '../database/database';
import type { DateRange } from '../domain/time/dateRange';

/** Returns the dates of dateRange, up to today, that have no tour diary entry, oldest first. */
export async function listDatesWithoutDiaryEntry(
  sql: SqlExecutor,
  { startDate, endDate }: DateRange,
  today: string,
): Promise<string[]> {
  const lastDate = endDate < today ? endDate : today;
  if (lastDate < startDate) {
    return [];
  }
  const rows = await sql.execute<{ calendar_date: string }>(
    `WITH RECURSIVE calendar (calendar_date) AS (
      SELECT ? UNION ALL SELECT date(calendar_date, '+1 day') FROM calendar WHERE calendar_date < ?
    )
    SELECT calendar_date FROM calendar
    WHERE NOT EXISTS (SELECT 1 FROM records WHERE type = 'tourDiary' AND local_date = calendar_date)
    ORDER BY calendar_date`,
    [startDate, lastDate],
  );
  return rows.map(row => row.calendar_date);
}
