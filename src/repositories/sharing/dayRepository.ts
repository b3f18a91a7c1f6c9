import type { SqlExecutor } from '../../database/database';
import { RECORD_TYPES } from '../../domain/records/record';
import { selectStoredRecords } from '../records/recordRepository';

/** The index records_by_time starts with the type. The outcome of a rescue, and its shift to care, belong to their own days. */
const DAY_CONDITION = `row_id IN (
  SELECT row_id FROM records WHERE type IN ('${RECORD_TYPES.join("','")}') AND local_date = ?1
  UNION ALL
  SELECT row_id FROM records WHERE care_end_date = ?1
  UNION ALL
  SELECT row_id FROM records WHERE shift_date = ?1 AND care_end_date > ?1)`;

export async function countDayRecords(
  sql: SqlExecutor,
  localDate: string,
): Promise<number> {
  const [row] = await sql.execute<{ record_count: number }>(
    `SELECT count(*) AS record_count FROM records WHERE ${DAY_CONDITION}`,
    [localDate],
  );
  return row?.record_count ?? 0;
}

/** Returns the records of localDate and the rescues that were shifted or ended on it, oldest first. */
export function listDayRecords(sql: SqlExecutor, localDate: string) {
  return selectStoredRecords(
    sql,
    `WHERE ${DAY_CONDITION}
    ORDER BY local_date, local_time, row_id`,
    [localDate],
  );
}
