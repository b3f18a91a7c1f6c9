import type { SqlExecutor } from '../database/database';
import type { TourPeriod } from '../domain/forms/tourTimes';
import { WORK_RECORD_TYPES } from '../domain/records/summarizeWork';
import type { FieldRecord } from '../domain/records/record';
import { selectJsonRows } from './selectJsonRows';

/** Returns where the latest tour ended, or an empty string. A leave day has no place and is skipped. */
export async function loadLastToPlace(sql: SqlExecutor): Promise<string> {
  const [row] = await sql.execute<{ to_place: string }>(
    `SELECT data ->> 'toPlace' AS to_place FROM records WHERE type = 'tourDiary' AND to_place <> ''
    ORDER BY local_date DESC, local_time DESC, row_id DESC LIMIT 1`,
  );
  return row?.to_place ?? '';
}

/** Returns the records in period other than diary entries, oldest first. */
export function listWorkRecords(
  sql: SqlExecutor,
  { startDate, endDate, endTime }: TourPeriod,
): Promise<FieldRecord[]> {
  return selectJsonRows<FieldRecord>(
    sql,
    `SELECT data FROM records
    WHERE type IN (SELECT value FROM json_each(?)) AND local_date BETWEEN ? AND ?
      AND local_date || local_time <= ?
    ORDER BY local_date, local_time, row_id`,
    [
      JSON.stringify(WORK_RECORD_TYPES),
      startDate,
      endDate,
      `${endDate}${endTime}:59`,
    ],
  );
}
