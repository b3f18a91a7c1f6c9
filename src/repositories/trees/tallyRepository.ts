import type { SqlExecutor } from '../../database/database';
import { selectValidRows } from '../../database/tables';
import type { FieldRecord } from '../../domain/records/record';
import {
  createEmptyTally,
  tallyHeadingSchema,
  type Tally,
} from '../../domain/trees/tally';
import { hasVolumeDifference } from '../../domain/trees/volume';
import { calculateVolumeTotals } from '../../domain/trees/volumeTotals';
import { NO_LIMIT } from '../records/recordListRepository';
import { selectRecords } from '../records/recordRepository';
import { loadPinnedMethods, loadVolumeMethods } from './volumeRepository';

const LAST_TREE_COUNT = 5;

interface TallyRow {
  id: string;
  /** A JSON array, in the order of each compartment's last tree. */
  compartments: string;
  treeCount: number;
  /** Null when no tree has a readable date. */
  startDate: string | null;
  endDate: string | null;
}

/** Returns a tally for each of ids, in their order. */
async function loadTallies(
  sql: SqlExecutor,
  ids: readonly string[],
): Promise<Tally[]> {
  const parameters = [JSON.stringify(ids)];
  const headings = await selectValidRows(
    sql,
    tallyHeadingSchema,
    'SELECT data FROM tallies WHERE id IN (SELECT value FROM json_each(?))',
    parameters,
  );
  const rows = await sql.execute<TallyRow>(
    `SELECT tree_groups.id, sum(tree_count) AS treeCount, min(start_date) AS startDate, max(end_date) AS endDate,
      json_group_array(data ->> 'compartment' ORDER BY last_row_id)
        FILTER (WHERE compartment_key <> '' AND json_valid(data)) AS compartments
    FROM (
      SELECT tally_id AS id, count(*) AS tree_count, max(row_id) AS last_row_id,
        min(nullif(local_date, '')) AS start_date, max(nullif(local_date, '')) AS end_date
      FROM records WHERE tally_id IN (SELECT value FROM json_each(?)) GROUP BY tally_id, compartment_key
    ) AS tree_groups CROSS JOIN records ON row_id = last_row_id
    GROUP BY tree_groups.id`,
    parameters,
  );
  const headingsById = new Map(headings.map(heading => [heading.id, heading]));
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return ids.map(id => {
    const emptyTally = createEmptyTally(headingsById.get(id) ?? { id });
    const row = rowsById.get(id);
    if (!row) {
      return emptyTally;
    }
    const { compartments, treeCount, startDate, endDate } = row;
    return {
      ...emptyTally,
      compartments: JSON.parse(compartments).filter(Boolean),
      treeCount,
      dateRange: startDate && endDate ? { startDate, endDate } : null,
    };
  });
}

/** Returns all tallies, or the first limit of them. Empty ones come first, then the last one added to. */
export async function listTallies(
  sql: SqlExecutor,
  limit = NO_LIMIT,
): Promise<Tally[]> {
  // The recursion seeks once for each tally, where DISTINCT would read each tree.
  const rows = await sql.execute<{ id: string }>(
    `WITH RECURSIVE filled (id) AS (
      SELECT min(tally_id) FROM records WHERE tally_id IS NOT NULL
      UNION ALL
      SELECT (SELECT min(tally_id) FROM records WHERE tally_id > filled.id) FROM filled WHERE id IS NOT NULL
    )
    SELECT id FROM (SELECT id FROM filled WHERE id IS NOT NULL UNION SELECT id FROM tallies) AS tally
    ORDER BY (SELECT max(row_id) FROM records WHERE tally_id = tally.id) DESC NULLS FIRST,
      (SELECT rowid FROM tallies WHERE id = tally.id) DESC
    LIMIT ?`,
    [limit],
  );
  return loadTallies(
    sql,
    rows.map(({ id }) => id),
  );
}

export async function loadTally(sql: SqlExecutor, id: string): Promise<Tally> {
  const [tally] = await loadTallies(sql, [id]);
  return tally as Tally;
}

/** Returns the villages of all headings, the newest first. */
export async function listTallyVillages(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.execute<{ village: string }>(
    `SELECT data ->> 'village' AS village FROM tallies
    WHERE json_type(data, '$.village') = 'text' AND village <> ''
    GROUP BY village ORDER BY max(rowid) DESC`,
  );
  return rows.map(({ village }) => village);
}

/** Returns the tally of the last tree of localDate that is in one. */
export async function loadTallyOfDate(
  sql: SqlExecutor,
  localDate: string,
): Promise<Tally | null> {
  const [row] = await sql.execute<{ tallyId: string }>(
    `SELECT tally_id AS tallyId FROM records
    WHERE type = 'tree' AND local_date = ? AND tally_id IS NOT NULL
    ORDER BY local_time DESC, row_id DESC LIMIT 1`,
    [localDate],
  );
  return row ? loadTally(sql, row.tallyId) : null;
}

/** Returns what the form of the next tree shows: the tally, and its last few trees, newest first. */
export async function loadTallyProgress(sql: SqlExecutor, tallyId: string) {
  return {
    tally: await loadTally(sql, tallyId),
    lastTrees: await selectRecords<FieldRecord<'tree'>>(
      sql,
      `WHERE row_id IN (SELECT row_id FROM records WHERE tally_id = ? ORDER BY row_id DESC LIMIT ?)
      ORDER BY row_id DESC`,
      [tallyId, LAST_TREE_COUNT],
    ),
  };
}

/** Returns what the screen and the statement of a tally show. */
export async function loadTallyDetails(sql: SqlExecutor, tallyId: string) {
  const tally = await loadTally(sql, tallyId);
  const trees = await selectRecords<FieldRecord<'tree'>>(
    sql,
    'WHERE tally_id = ? ORDER BY row_id',
    [tallyId],
  );
  const currentMethods = await loadVolumeMethods(sql);
  const pinnedMethods = await loadPinnedMethods(sql, tallyId);
  const methods = pinnedMethods ?? currentMethods;
  return {
    tally,
    trees,
    methods,
    totals: calculateVolumeTotals(trees, methods),
    /** Null unless the current methods would change the statement. */
    currentTotals:
      pinnedMethods && hasVolumeDifference(trees, pinnedMethods, currentMethods)
        ? calculateVolumeTotals(trees, currentMethods)
        : null,
  };
}
