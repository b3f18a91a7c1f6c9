import type { SqlExecutor } from '../../database/database';
import { advanceRevision } from '../../database/tables';
import { parseJsonObject } from '../../domain/storage/storedRow';
import type { UserTable } from '../storage/userTables';

/** Returns the ancestry of each of ids that tableName holds or once held. */
export async function loadAncestries(
  sql: SqlExecutor,
  tableName: string,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const states = await sql.execute<{ id: string; ancestry: string }>(
    'SELECT id, ancestry FROM row_states WHERE table_name = ? AND id IN (SELECT value FROM json_each(?))',
    [tableName, JSON.stringify(ids)],
  );
  return new Map(states.map(({ id, ancestry }) => [id, ancestry]));
}

/** Returns the unparsed data of each of ids that tableName holds. */
export async function loadRowTexts(
  sql: SqlExecutor,
  tableName: string,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const rows = await sql.execute<{ id: string; data: string }>(
    `SELECT id, data FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map(({ id, data }) => [id, data]));
}

/** Returns a row unchecked, with empty data when there is none. */
export async function loadUserRow(
  sql: SqlExecutor,
  { tableName }: UserTable,
  id: string,
) {
  const [row] = await sql.execute<{ data: string; ancestry: string }>(
    `SELECT data, ifnull(ancestry, '') AS ancestry FROM ${tableName} AS source
    LEFT JOIN row_states AS state ON table_name = ? AND state.id = source.id WHERE source.id = ?`,
    [tableName, id],
  );
  const { data = '{}', ancestry = '' } = row ?? {};
  return { id, ancestry, data: parseJsonObject(data) };
}

export function listRowRevisions(
  sql: SqlExecutor,
  { tableName, recordType }: UserTable,
) {
  return sql.execute<{ id: string; revision: number }>(
    `SELECT state.id, state.revision FROM ${tableName} AS source
    CROSS JOIN row_states AS state ON table_name = ? AND state.id = source.id
    WHERE ${recordType ? `type = '${recordType}'` : 'true'}`,
    [tableName],
  );
}

export async function writeAncestry(
  sql: SqlExecutor,
  tableName: string,
  id: string,
  ancestry: string,
): Promise<void> {
  await sql.execute(
    'UPDATE row_states SET ancestry = ? WHERE table_name = ? AND id = ?',
    [ancestry, tableName, id],
  );
}

/** Makes rows count as changed since every backup so far, and gives them no new version. */
export async function markRowsChanged(
  sql: SqlExecutor,
  rows: readonly { table: UserTable; id: string }[],
): Promise<void> {
  await advanceRevision(sql);
  await sql.execute(
    `UPDATE row_states SET revision = (SELECT revision FROM revision_counter)
    WHERE (table_name, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(rows.map(({ table, id }) => [table.tableName, id]))],
  );
}

export async function hasUserData(sql: SqlExecutor): Promise<boolean> {
  const rows = await sql.execute(
    'SELECT 1 FROM row_states WHERE NOT is_deleted LIMIT 1',
  );
  return rows.length > 0;
}
