import type { SqlExecutor } from '../../database/database';
import { selectValidRows } from '../../database/tables';
import {
  storedInputDraftSchema,
  type InputDraft,
} from '../../domain/forms/inputDraft';

/** Returns the drafts of formName, by the id of the row that each edits. */
export async function loadInputDrafts(
  sql: SqlExecutor,
  formName: string,
): Promise<Record<string, InputDraft | undefined>> {
  const rows = await selectValidRows(
    sql,
    storedInputDraftSchema,
    'SELECT data FROM pending_operations WHERE instr(name, ?) = 1',
    [`input/${formName}/`],
  );
  return Object.fromEntries(rows.map(({ rowId, draft }) => [rowId, draft]));
}

/** An undefined draft is deleted. No backup holds `pending_operations`, and a replacing restore clears it. */
export async function writeInputDraft(
  sql: SqlExecutor,
  formName: string,
  rowId: string,
  draft: InputDraft | undefined,
): Promise<void> {
  const name = `input/${formName}/${rowId}`;
  await (draft
    ? sql.execute('INSERT OR REPLACE INTO pending_operations VALUES (?, ?)', [
        name,
        JSON.stringify({ rowId, draft }),
      ])
    : sql.execute('DELETE FROM pending_operations WHERE name = ?', [name]));
}

export async function deleteInputDrafts(
  sql: SqlExecutor,
  rowIds: readonly string[],
): Promise<void> {
  if (rowIds.length > 0) {
    await sql.execute(
      "DELETE FROM pending_operations WHERE data ->> 'rowId' IN (SELECT value FROM json_each(?))",
      [JSON.stringify(rowIds)],
    );
  }
}
