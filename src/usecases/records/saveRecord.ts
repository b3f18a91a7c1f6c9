import isEqual from 'fast-deep-equal';
import { deleteRows } from '../../database/tables';
import { AppError, toAppError } from '../../domain/errors';
import type { FieldRecord, RecordFields } from '../../domain/records/record';
import { deleteInputDrafts } from '../../repositories/forms/inputDraftRepository';
import { loadValidRecord } from '../../repositories/records/recordRepository';
import type { AppServices } from '../../services/appServices';
import {
  applyRecordInputs,
  type RecordInput,
} from '../../services/records/applyRecordInputs';
import { runUndoableTransaction } from '../../services/storage/undo';

interface FormSave {
  draftId: string;
  /** At least one. */
  inputs: readonly RecordInput[];
  deletedIds?: readonly string[];
}

/** Writes the records of one form and removes its draft, in one transaction. Returns the first record. */
export async function saveFormRecords(
  { database, draftWriter, fileStore }: AppServices,
  { draftId, inputs, deletedIds = [] }: FormSave,
): Promise<FieldRecord> {
  try {
    const [record] = await draftWriter.runAndDropWrites(draftId, () =>
      database.runTransaction(async sql => {
        await deleteRows(sql, 'drafts', [draftId, ...deletedIds]);
        await deleteRows(sql, 'records', deletedIds);
        await deleteInputDrafts(sql, deletedIds);
        return applyRecordInputs(sql, inputs);
      }),
    );
    await fileStore.deleteUnreferencedFiles();
    return record as FieldRecord;
  } catch (error) {
    throw toAppError(error, 'saveFailed');
  }
}

/** Creates or updates a record with its photos, and removes its draft, in one transaction. */
export function saveRecord(
  services: AppServices,
  input: RecordInput,
): Promise<FieldRecord> {
  return saveFormRecords(services, { draftId: input.id, inputs: [input] });
}

interface RecordUpdate {
  record: FieldRecord;
  /** Null when the record already had the values. */
  undoId: string | null;
}

/**
 * Changes some fields of a saved record outside its form, such as its status. An unsaved edit of
 * the record is kept, and takes the new values.
 */
export async function updateRecord(
  { database, draftWriter }: AppServices,
  { recordId, fields }: { recordId: string; fields: Partial<RecordFields> },
): Promise<RecordUpdate> {
  await draftWriter.flushWrites();
  let previous: FieldRecord | undefined;
  let records: FieldRecord[] = [];
  const undoId = await runUndoableTransaction(database, async sql => {
    previous = (await loadValidRecord(sql, recordId))?.record;
    if (!previous) {
      throw new AppError(
        'invalidRecord',
        `recordId ${recordId} names no valid record`,
      );
    }
    records = await applyRecordInputs(sql, [
      { id: recordId, type: previous.type, fields },
    ]);
  });
  const record = records[0] as FieldRecord;
  return { record, undoId: isEqual(record, previous) ? null : undoId };
}
