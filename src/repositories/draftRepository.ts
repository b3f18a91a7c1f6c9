import type { SqlExecutor } from '../database/database';
import type { Draft } from '../domain/forms/draft';
import { selectJsonRows } from './selectJsonRows';

export async function writeDraft(
  sql: SqlExecutor,
  draft: Draft,
): Promise<void> {
  await sql.execute(
    'INSERT OR REPLACE INTO drafts (record_id, data) VALUES (?, ?)',
    [draft.recordId, JSON.stringify(draft)],
  );
}

export async function loadDraft(
  sql: SqlExecutor,
  recordId: string,
): Promise<Draft | null> {
  const [draft] = await selectJsonRows<Draft>(
    sql,
    'SELECT data FROM drafts WHERE record_id = ?',
    [recordId],
  );
  return draft ?? null;
}

/** Returns all drafts, the most recently written first. */
export function listDrafts(sql: SqlExecutor): Promise<Draft[]> {
  return selectJsonRows<Draft>(
    sql,
    'SELECT data FROM drafts ORDER BY rowid DESC',
  );
}

/** Deletes the draft of recordId, and returns the ids of its photos. */
export async function deleteDraftRow(
  sql: SqlExecutor,
  recordId: string,
): Promise<string[]> {
  const [draft] = await selectJsonRows<Draft>(
    sql,
    'DELETE FROM drafts WHERE record_id = ? RETURNING data',
    [recordId],
  );
  return draft?.photos.map(({ id }) => id) ?? [];
}
