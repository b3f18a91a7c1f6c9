import type { SqlExecutor } from '../database/database';
import type { OptionValue } from '../domain/records/definition';
import type { RecordType } from '../domain/records/record';

export async function countRecordsWithStatus(
  sql: SqlExecutor,
  type: RecordType,
  statuses: readonly OptionValue[],
): Promise<number> {
  const [row] = await sql.execute<{ record_count: number | null }>(
    `SELECT sum(record_count) AS record_count FROM record_counts
    WHERE type = ? AND status IN (SELECT value FROM json_each(?))`,
    [type, JSON.stringify(statuses)],
  );
  return row?.record_count ?? 0;
}
