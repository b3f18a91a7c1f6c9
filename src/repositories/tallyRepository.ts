import type { SqlExecutor } from '../database/database';
import { toIdentifierKey } from '../domain/parsing/normalizeText';
import type { FieldRecord } from '../domain/records/record';
import { getLocalDate } from '../domain/time/dateTime';
import { selectJsonRows } from './selectJsonRows';

const LAST_TREE_COUNT = 5;
const HAS_SAME_NUMBER = 'compartment_key = ? AND tree_number_key = ?';

/**
 * Returns true when saving tree would newly repeat a number in its compartment. Numbering
 * without a compartment restarts at each site, so such trees are compared within one day.
 */
export async function isTreeNumberDuplicate(
  sql: SqlExecutor,
  { id, compartment, treeNumber, observedAt }: FieldRecord<'tree'>,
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

/** Counts those of recordIds that still exist, and returns the last few, newest first. */
export async function loadTallyProgress(
  sql: SqlExecutor,
  recordIds: readonly string[],
) {
  const source = 'FROM records WHERE id IN (SELECT value FROM json_each(?))';
  const idList = JSON.stringify(recordIds);
  const [row] = await sql.execute<{ tree_count: number }>(
    `SELECT count(*) AS tree_count ${source}`,
    [idList],
  );
  const lastTrees = await selectJsonRows<FieldRecord<'tree'>>(
    sql,
    `SELECT data ${source} ORDER BY row_id DESC LIMIT ?`,
    [idList, LAST_TREE_COUNT],
  );
  return { treeCount: row?.tree_count ?? 0, lastTrees };
}
