import type { SqlExecutor } from '../../database/database';
import { AppError } from '../../domain/errors';
import {
  findChangeIssue,
  planChange,
  type BulkChange,
} from '../../domain/records/bulkChange';
import { getFieldValue, type RecordType } from '../../domain/records/record';
import type { TaskControls } from '../../domain/tasks/task';
import { toDateTime } from '../../domain/time/dateTime';
import {
  listDamagedRecordIds,
  loadValidRecords,
} from '../../repositories/records/recordRepository';
import type { AppServices } from '../../services/appServices';
import {
  applyRecordInputs,
  type RecordInput,
} from '../../services/records/applyRecordInputs';
import { deleteRecordRows } from '../../services/records/deleteRecordRows';
import { runUndoableTransaction } from '../../services/storage/undo';
import { yieldToUi } from '../../services/tasks/cancellation';

/** Bounds both the memory in use and the time between two yields to the UI. */
const BATCH_LENGTH = 250;

/** Passes recordIds to handleBatch inside one transaction, and returns the id of its Undo. */
async function runBatchTransaction(
  { database, draftWriter }: AppServices,
  recordIds: readonly string[],
  { signal, onProgress }: TaskControls,
  handleBatch: (sql: SqlExecutor, batchIds: string[]) => Promise<void>,
): Promise<string> {
  await draftWriter.flushWrites();
  return runUndoableTransaction(database, async sql => {
    for (let index = 0; index < recordIds.length; index += BATCH_LENGTH) {
      onProgress?.(index / recordIds.length);
      await handleBatch(sql, recordIds.slice(index, index + BATCH_LENGTH));
      await yieldToUi(signal);
    }
  });
}

interface BulkChangeInput {
  type: RecordType;
  recordIds: readonly string[];
  change: BulkChange;
}

export interface BulkChangeResult {
  /** Null when no record changed. */
  undoId: string | null;
  /** Includes linkedCount. */
  changedCount: number;
  /** The changed claims that were not selected, but share an incident with one that was. */
  linkedCount: number;
  damagedCount: number;
  conflictIds: string[];
}

/**
 * Sets one field of the records of recordIds. Their unsaved edits take the
 * value too. A failure or a cancellation changes nothing.
 */
export async function changeRecords(
  services: AppServices,
  { type, recordIds, change }: BulkChangeInput,
  controls: TaskControls = {},
): Promise<BulkChangeResult> {
  const issue = findChangeIssue(type, change, new Date());
  if (issue) {
    throw new AppError(
      issue.errorCode,
      `change.${issue.property} is not valid`,
    );
  }
  const now = toDateTime(new Date());
  const changedIds = new Set<string>();
  const conflictIds: string[] = [];
  let damagedCount = 0;

  async function changeBatch(sql: SqlExecutor, batchIds: string[]) {
    const savedById = await loadValidRecords(sql, batchIds);
    const unreadIds = batchIds.filter(id => !savedById.has(id));
    damagedCount += (await listDamagedRecordIds(sql, unreadIds)).length;
    const inputs: RecordInput[] = [];
    for (const [id, { record }] of savedById) {
      const plan = planChange(record, change, now);
      if (plan === 'conflict') {
        conflictIds.push(id);
      } else if (plan !== 'unchanged') {
        inputs.push({ id, type: record.type, fields: plan });
      }
    }
    for (const record of await applyRecordInputs(sql, inputs, savedById)) {
      const previous = savedById.get(record.id)?.record ?? {};
      if (getFieldValue(record, change) !== getFieldValue(previous, change)) {
        changedIds.add(record.id);
      }
    }
  }

  const undoId = await runBatchTransaction(
    services,
    recordIds,
    controls,
    changeBatch,
  );
  const changedCount = changedIds.size;
  return {
    undoId: changedCount > 0 ? undoId : null,
    changedCount,
    linkedCount:
      changedCount - recordIds.filter(id => changedIds.has(id)).length,
    damagedCount,
    conflictIds,
  };
}

/** Deletes a record with its draft, and returns the id of the Undo, which holds their photos. */
export function deleteRecord(
  { database, draftWriter }: AppServices,
  recordId: string,
): Promise<string> {
  return draftWriter.runAndDropWrites(recordId, () =>
    runUndoableTransaction(database, sql => deleteRecordRows(sql, [recordId])),
  );
}

/** Deletes all records of recordIds, damaged ones too, or none. Returns the id of the Undo. */
export function deleteRecords(
  services: AppServices,
  recordIds: readonly string[],
  controls: TaskControls = {},
): Promise<string> {
  return runBatchTransaction(services, recordIds, controls, deleteRecordRows);
}
