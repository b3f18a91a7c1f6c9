import { AppError } from '../domain/errors';
import type { OptionValue } from '../domain/records/definition';
import { getDefinition, type FieldRecord } from '../domain/records/record';
import { loadDraft, writeDraft } from '../repositories/draftRepository';
import { loadRecord, writeRecords } from '../repositories/recordRepository';
import type { AppServices } from '../services/appServices';
import { buildRecord } from './saveRecord';

/**
 * Sets a rescue's status or a kill's compensation status. An unsaved edit of the record is kept,
 * and takes the new status, so that saving it later does not undo this change.
 */
export async function changeRecordStatus(
  { database, draftWriter }: AppServices,
  { recordId, status }: { recordId: string; status: OptionValue },
): Promise<FieldRecord> {
  await draftWriter.flushWrites();
  return database.runTransaction(async sql => {
    const savedRecord = await loadRecord(sql, recordId);
    const name = savedRecord && getDefinition(savedRecord.type).status?.name;
    if (!name) {
      throw new AppError(
        'invalidRecord',
        `recordId ${recordId} names no record that has a status`,
      );
    }
    const fields = { [name]: status };
    const record = buildRecord(
      { id: recordId, type: savedRecord.type, fields },
      savedRecord,
    );
    await writeRecords(sql, [record]);
    const draft = await loadDraft(sql, recordId);
    if (draft && name in draft.values) {
      await writeDraft(sql, {
        ...draft,
        values: { ...draft.values, ...fields },
      });
    }
    return record;
  });
}
