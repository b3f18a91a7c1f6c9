import type { SqlExecutor } from '../database/database';
import { normalizeText } from '../domain/parsing/normalizeText';
import type { DateRange } from '../domain/time/dateRange';

const SORT_DIGIT_COUNT = 10;

/** Pads numbers, so that compartment 2 sorts before 12. */
function toSortKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(SORT_DIGIT_COUNT, '0'));
}

/** Returns one name for each compartment that has a tree in dateRange, in natural order. */
export async function listCompartments(
  sql: SqlExecutor,
  dateRange: DateRange,
): Promise<string[]> {
  const rows = await sql.execute<{ name: string }>(
    `SELECT data ->> 'compartment' AS name FROM records WHERE row_id IN (
      SELECT max(row_id) FROM records
      WHERE type = 'tree' AND local_date BETWEEN ? AND ? AND compartment_key <> ''
      GROUP BY compartment_key)`,
    [dateRange.startDate, dateRange.endDate],
  );
  return rows
    .map(({ name }) => normalizeText(name))

    .sort((first, second) => (toSortKey(first) < toSortKey(second) ? -1 : 1));
}
