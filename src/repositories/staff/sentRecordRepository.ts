import type { SqlExecutor } from '../../database/database';
import { shiftDate } from '../../domain/diary/calendarDates';
import { PENDING_COMPENSATION_STATUSES } from '../../domain/records/livestockKill';
import type { LogicalTime } from '../../domain/staff/logicalTime';
import type { DateRange } from '../../domain/time/dateRange';
import { listMatchingIds } from '../records/recordListRepository';

/** An undone import leaves as many ids as it had rows, and those must not fill every later file. */
const MAX_DELETION_COUNT = 20_000;

/**
 * Returns the own records outside dateRange that its file holds: those changed since they were
 * sent, and the earlier claims and rescues that the registers of dateRange list.
 */
export async function listExtraRecordIds(
  sql: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<string[]> {
  const correctedRows = await sql.execute<{ id: string }>(
    `SELECT sent.id FROM sent_records AS sent
    CROSS JOIN row_states AS state ON table_name = 'records' AND state.id = sent.id
    CROSS JOIN records ON records.id = sent.id
    WHERE state.ancestry <> sent.ancestry AND local_date NOT BETWEEN ? AND ?`,
    [startDate, endDate],
  );
  const claimIds = await listMatchingIds(sql, {
    type: 'livestockKill',
    statuses: PENDING_COMPENSATION_STATUSES,
    dateRange: { startDate: '', endDate: shiftDate(startDate, -1) },
  });
  const rescueIds = await listMatchingIds(sql, {
    type: 'rescue',
    carryOverRange: { startDate, endDate },
  });
  const correctedIds = correctedRows.map(({ id }) => id);
  return [...new Set([...correctedIds, ...claimIds, ...rescueIds])];
}

/** Returns the deleted own records: first those that this phone has sent, then the latest. */
export function listDeletions(sql: SqlExecutor) {
  return sql.execute<{ deletedId: string; versions: string; revision: number }>(
    `SELECT id AS deletedId, ancestry AS versions, revision FROM row_states
    WHERE table_name = 'records' AND is_deleted
    ORDER BY id IN (SELECT id FROM sent_records) DESC, revision DESC LIMIT ${MAX_DELETION_COUNT}`,
  );
}

export type SentRecord = [id: string, ancestry: string];

/**
 * Records a file that may never be opened. When the officer can then hold either of two states of
 * a record, its ancestry becomes empty, so later files repeat it even if a restore returns to one.
 */
export async function markRecordsOffered(
  sql: SqlExecutor,
  records: readonly SentRecord[],
): Promise<void> {
  await sql.execute(
    `INSERT INTO sent_records SELECT value ->> 0, value ->> 1 FROM json_each(?)
    UNION ALL SELECT id, '' FROM sent_records WHERE id NOT IN (SELECT id FROM records)
    ON CONFLICT DO UPDATE SET ancestry = '' WHERE ancestry <> excluded.ancestry`,
    [JSON.stringify(records)],
  );
}

/** Stops files of other periods from repeating records, until they change again. */
export async function markRecordsSent(
  sql: SqlExecutor,
  records: readonly SentRecord[],
): Promise<void> {
  await sql.execute(
    'INSERT OR REPLACE INTO sent_records SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(records)],
  );
}

export async function loadLogicalTime(sql: SqlExecutor): Promise<LogicalTime> {
  const [row] = await sql.execute<{ logicalTime: string }>(
    'SELECT json_array(generation, started_at_ms, revision) AS logicalTime FROM revision_counter',
  );
  return JSON.parse(String(row?.logicalTime));
}

/** Makes this phone's logical time follow both its own and that of the backup that it takes in. */
export async function startGeneration(
  sql: SqlExecutor,
  backupGeneration: number,
): Promise<void> {
  await sql.execute(
    'UPDATE revision_counter SET generation = max(generation, ?) + 1, started_at_ms = ?',
    [backupGeneration, Date.now()],
  );
}
