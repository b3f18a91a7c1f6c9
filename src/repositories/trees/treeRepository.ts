import type { SqlExecutor } from '../../database/database';
import { compareLabels } from '../../domain/collections';
import {
  normalizeText,
  toIdentifierKey,
} from '../../domain/parsing/normalizeText';
import type { RecordFields } from '../../domain/records/record';
import type { DateRange } from '../../domain/time/dateRange';
import { getLocalDate } from '../../domain/time/dateTime';

const HAS_SAME_NUMBER = 'compartment_key = ? AND tree_number_key = ?';

/**
 * Returns true when saving tree would newly repeat a number in its compartment. Numbering
 * without a compartment restarts at each site, so such trees are compared within one day.
 */
export async function isTreeNumberDuplicate(
  sql: SqlExecutor,
  {
    id,
    compartment,
    treeNumber,
    observedAt,
  }: RecordFields<'tree'> & { id: string },
): Promise<boolean> {
  if (!treeNumber) {
    return false;
  }
  const keys = [compartment, treeNumber].map(toIdentifierKey);
  const rows = await sql.execute(
    `SELECT 1 FROM records INDEXED BY trees_by_number
    WHERE type = 'tree' AND ${HAS_SAME_NUMBER} ${compartment ? '' : 'AND local_date = ?'}
      AND NOT EXISTS (SELECT 1 FROM records WHERE id = ? AND ${HAS_SAME_NUMBER})
    LIMIT 1`,
    [...keys, ...(compartment ? [] : [getLocalDate(observedAt)]), id, ...keys],
  );
  return rows.length > 0;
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
        AND iif(json_valid(data), json_type(data, '$.compartment'), NULL) = 'text'
      GROUP BY compartment_key)`,
    [dateRange.startDate, dateRange.endDate],
  );
  return rows.map(({ name }) => normalizeText(name)).sort(compareLabels);
}
