import type { SqlExecutor } from '../../database/database';
import {
  countDates,
  getDueRange,
  listDates,
  shiftDate,
} from '../../domain/diary/calendarDates';
import {
  getDayStatus,
  type CalendarDay,
  type MissingDates,
} from '../../domain/diary/calendarDays';
import { WORK_RECORD_TYPES } from '../../domain/diary/summarizeWork';
import {
  filterTourRecords,
  getWorkDateTime,
  isInTourPeriod,
  type Tour,
} from '../../domain/diary/tourRecords';
import { getTourPeriod, type TourPeriod } from '../../domain/diary/tourTimes';
import type { FieldRecord } from '../../domain/records/record';
import type { DiaryEntry } from '../../domain/records/tourDiary';
import type { DateRange } from '../../domain/time/dateRange';
import { loadRecordPage, NO_LIMIT } from '../records/recordListRepository';
import { selectRecords } from '../records/recordRepository';

/** Returns the latest tour up to date, or else the first one after it. */
export async function loadLastTour(
  sql: SqlExecutor,
  date: string,
): Promise<DiaryEntry | null> {
  // Only a tour has a place.
  const selectTour = async (operator: '<=' | '>', order: 'ASC' | 'DESC') => {
    const [tour] = await selectRecords<DiaryEntry>(
      sql,
      `WHERE type = 'tourDiary' AND local_date ${operator} ?
        AND iif(json_valid(data), data ->> 'toPlace', '') <> ''
      ORDER BY local_date ${order}, local_time ${order}, row_id ${order} LIMIT 1`,
      [date],
    );
    return tour;
  };
  return (
    (await selectTour('<=', 'DESC')) ?? (await selectTour('>', 'ASC')) ?? null
  );
}

/** Returns the entries from startDate to endDate, in the order in which they were first saved. */
export function listDiaryEntries(
  sql: SqlExecutor,
  startDate: string,
  endDate = startDate,
): Promise<DiaryEntry[]> {
  return selectRecords(
    sql,
    `WHERE type = 'tourDiary' AND local_date BETWEEN ? AND ? ORDER BY row_id`,
    [startDate, endDate],
  );
}

/** Returns the tours that can overlap one of date. */
export async function listAdjacentTours(
  sql: SqlExecutor,
  date: string,
): Promise<DiaryEntry[]> {
  const entries = await listDiaryEntries(
    sql,
    shiftDate(date, -1),
    shiftDate(date, 1),
  );
  return entries.filter(({ dayKind }) => dayKind === 'tour');
}

export async function listCalendarDays(
  sql: SqlExecutor,
  dateRange: DateRange,
  today: string,
): Promise<CalendarDay[]> {
  const allItems = await loadRecordPage(
    sql,
    { type: 'tourDiary', dateRange },
    { limit: NO_LIMIT, order: 'oldestFirst' },
  );
  return listDates(dateRange).map(date => {
    const items = allItems.filter(
      ({ cursor: [localDate] }) => localDate === date,
    );
    return { date, items, status: getDayStatus({ date, items }, today) };
  });
}

/** Returns the records other than diary entries whose work was done in period, oldest first. */
export async function listWorkRecords(
  sql: SqlExecutor,
  period: TourPeriod,
): Promise<FieldRecord[]> {
  // The expression of the visit's date is that of the index claims_by_visit_date.
  const records = await selectRecords(
    sql,
    `WHERE row_id IN (
      SELECT row_id FROM records
      WHERE type IN (SELECT value FROM json_each(?1)) AND local_date BETWEEN ?2 AND ?3
      UNION ALL
      SELECT row_id FROM records WHERE type = 'livestockKill'
        AND substr(iif(json_valid(data), data ->> 'visitedAt', NULL), 1, 10) BETWEEN ?2 AND ?3
    ) ORDER BY local_date, local_time, row_id`,
    [JSON.stringify(WORK_RECORD_TYPES), period.startDate, period.endDate],
  );
  return records.filter(record =>
    isInTourPeriod(getWorkDateTime(record), period),
  );
}

/** Returns the records of the day of tour that belong to no other tour, oldest first. */
export async function listTourRecords(
  sql: SqlExecutor,
  tour: Tour,
): Promise<FieldRecord[]> {
  const period = getTourPeriod(tour);
  return filterTourRecords(
    await listWorkRecords(sql, period),
    tour,
    await listAdjacentTours(sql, period.startDate),
  );
}

/** Describes the dates of dateRange, up to today, that have no diary entry. Returns null without one. */
export async function summarizeMissingDates(
  sql: SqlExecutor,
  dateRange: DateRange,
  today: string,
): Promise<MissingDates | null> {
  const dueRange = getDueRange(dateRange, today);
  const rows = await sql.execute<{ date: string; nextDate: string }>(
    `SELECT local_date AS date, date(local_date, '+1 day') AS nextDate FROM records
    WHERE type = 'tourDiary' AND local_date BETWEEN ? AND ? GROUP BY local_date ORDER BY local_date`,
    [dueRange.startDate, dueRange.endDate],
  );
  const dateCount = countDates(dueRange) - rows.length;
  const firstDate = rows.reduce(
    (candidate, { date, nextDate }) =>
      date === candidate ? nextDate : candidate,
    dueRange.startDate,
  );
  return dateCount > 0 ? { dateCount, firstDate } : null;
}
