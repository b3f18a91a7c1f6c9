import type { SqlValue } from '../../src/adapters/sql';
import type { SqlExecutor } from '../../src/database/database';

/** Runs statement and parses the JSON in its `data` column without validating it. */
export async function selectJsonRows<Row>(
  sql: SqlExecutor,
  statement: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  const rows = await sql.execute<{ data: string }>(statement, parameters);
  return rows.map(({ data }) => JSON.parse(data));
}
