import type { SqlExecutor } from '../../database/database';
import { selectValidRows } from '../../database/tables';
import type { Draft } from '../../domain/forms/draft';
import { draftSchema } from '../../domain/forms/draftSchema';

export async function writeDraft(
  sql: SqlExecutor,
  draft: Draft,
): Promise<void> {
  // REPLACE assigns a new rowid, by which listDrafts sorts.
  await sql.execute('INSERT OR REPLACE INTO drafts (id, data) VALUES (?, ?)', [
    draft.recordId,
    JSON.stringify(draft),
  ]);
}

export async function loadDraft(
  sql: SqlExecutor,
  recordId: string,
): Promise<Draft | null> {
  const [draft] = await selectValidRows(
    sql,
    draftSchema,
    'SELECT data FROM drafts WHERE id = ?',
    [recordId],
  );
  return draft ?? null;
}

/** Returns all drafts, the most recently written first. */
export function listDrafts(sql: SqlExecutor): Promise<Draft[]> {
  return selectValidRows(
    sql,
    draftSchema,
    'SELECT data FROM drafts ORDER BY rowid DESC',
  );
}
