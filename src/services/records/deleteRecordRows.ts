import type { SqlExecutor } from '../../database/database';
import { deleteRows } from '../../database/tables';
import { readClaimLines, removeLine } from '../../domain/incidents/claimLines';
import {
  listDrafts,
  writeDraft,
} from '../../repositories/forms/draftRepository';
import { deleteInputDrafts } from '../../repositories/forms/inputDraftRepository';

/**
 * Deletes records with their drafts. A deleted claim also leaves the unsaved edit of its incident,
 * which would otherwise save it again. Needs a transaction.
 */
export async function deleteRecordRows(
  sql: SqlExecutor,
  recordIds: readonly string[],
): Promise<void> {
  await deleteRows(sql, 'records', recordIds);
  await deleteRows(sql, 'drafts', recordIds);
  await deleteInputDrafts(sql, recordIds);
  for (const draft of await listDrafts(sql)) {
    const { recordId, values } = draft;
    const { ids } = readClaimLines(draft);
    const deletedIds = ids.filter(id => recordIds.includes(id));
    if (deletedIds.length === ids.length) {
      await deleteRows(sql, 'drafts', [recordId]);
    } else {
      for (const id of deletedIds) {
        Object.assign(values, removeLine(readClaimLines(draft), values, id));
        await writeDraft(sql, draft);
      }
    }
  }
}
