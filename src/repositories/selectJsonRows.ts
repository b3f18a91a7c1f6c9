import type { SqlValue } from '../adapters/sql';
import type { SqlExecutor } from '../database/database';

/** Runs statement and parses the JSON in its `data` column, which was validated when written. */
export async function selectJsonRows<Row>(
  sql: SqlExecutor,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  const rows = await sql.execute<{ data: string }>(statement, parameters);
  return rows.map(({ data }) => JSON.parse(data));
}
