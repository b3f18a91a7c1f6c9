import type { SqlExecutor } from '../../database/database';
import { forEachRowBatch } from '../../database/tables';
import { writeUserRows } from './userRowRepository';
import { USER_TABLES, type UserTable } from './userTables';

/** Makes the triggers record the following writes under undoId, or stop when it is null. */
export async function setRecordingUndoId(
  sql: SqlExecutor,
  undoId: string | null,
): Promise<void> {
  await sql.execute('UPDATE revision_counter SET undo_id = ?', [undoId]);
}

/** Forgets the Undo undoId, or every Undo when it is null, and releases its files. */
export async function deleteUndoRows(
  sql: SqlExecutor,
  undoId: string | null,
): Promise<void> {
  await sql.execute(
    'DELETE FROM undo_rows WHERE undo_id = ifnull(?, undo_id)',
    [undoId],
  );
  await sql.execute(
    "DELETE FROM file_references WHERE table_name = 'undo_rows' AND owner_id = ifnull(?, owner_id)",
    [undoId],
  );
}

/** A row that was written again afterwards keeps that later state. */
const IS_REVERTIBLE = `undo_id = ? AND revision = (
  SELECT revision FROM row_states WHERE table_name = source.table_name AND id = source.id)`;

async function revertTable(sql: SqlExecutor, undoId: string, table: UserTable) {
  const { tableName, recordType = null } = table;
  const condition = `table_name = ? AND record_type IS ? AND ${IS_REVERTIBLE}`;
  const parameters = [tableName, recordType, undoId];
  await sql.execute(
    `DELETE FROM ${tableName} WHERE id IN (SELECT id FROM undo_rows AS source WHERE data IS NULL AND ${condition})`,
    parameters,
  );
  const query = {
    tableName: 'undo_rows',
    // A deleted row returns to its position, unless a newer row has taken its rowid.
    columns: `iif(original_row_id IN (SELECT rowid FROM ${tableName}), NULL, original_row_id) AS rowId`,
    condition: `data IS NOT NULL AND ${condition}`,
    parameters,
  };
  await forEachRowBatch(sql, query, rows =>
    // A rowid that SQLite assigns must not be one that a later row of the batch asks for.
    writeUserRows(sql, table, [
      ...rows.filter(({ rowId }) => rowId),
      ...rows.filter(({ rowId }) => !rowId),
    ]),
  );
}

/** Reverts the writes of undoId, and returns whether there were any to revert. Needs a transaction. */
export async function revertUndoRows(
  sql: SqlExecutor,
  undoId: string,
): Promise<boolean> {
  const changedTables = await sql.execute<{ table_name: string }>(
    `SELECT DISTINCT table_name FROM undo_rows AS source WHERE ${IS_REVERTIBLE}`,
    [undoId],
  );
  for (const table of USER_TABLES) {
    if (changedTables.some(row => row.table_name === table.tableName)) {
      await revertTable(sql, undoId, table);
    }
  }
  await deleteUndoRows(sql, undoId);
  return changedTables.length > 0;
}

export async function hasUndoRows(
  sql: SqlExecutor,
  undoId: string,
): Promise<boolean> {
  const rows = await sql.execute(
    'SELECT 1 FROM undo_rows WHERE undo_id = ? LIMIT 1',
    [undoId],
  );
  return rows.length > 0;
}
