import type { SqlExecutor } from '../database/database';
import type { HistoryCategory } from '../domain/records/definition';

/** Bounds the values that are searched in memory on each keystroke. */
export const RECENT_VALUE_LIMIT = 200;
const PREFIX_MATCH_LIMIT = 5;

/** Returns the distinct values of category in saved records, the last entered first. */
export async function listRecentValues(
  sql: SqlExecutor,
  category: HistoryCategory,
): Promise<string[]> {
  const rows = await sql.execute<{ value: string }>(
    'SELECT value FROM value_history WHERE category = ? ORDER BY revision DESC, used_at DESC LIMIT ?',
    [category, RECENT_VALUE_LIMIT],
  );
  return rows.map(({ value }) => value);
}

/** Finds values of any age, including those beyond RECENT_VALUE_LIMIT. */
export async function listValuesWithPrefix(
  sql: SqlExecutor,
  category: HistoryCategory,
  prefix: string,
): Promise<string[]> {
  const rows = await sql.execute<{ value: string }>(
    'SELECT value FROM value_history WHERE category = ? AND value >= ? AND value < ? LIMIT ?',
    [category, prefix, `${prefix}\uFFFF`, PREFIX_MATCH_LIMIT],
  );
  return rows.map(({ value }) => value);
}
