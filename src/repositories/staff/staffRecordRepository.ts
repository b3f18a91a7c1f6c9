import type { SqlExecutor } from '../../database/database';
import { selectValidRows, upsertRows } from '../../database/tables';
import {
  getStaffRowId,
  mergeCopies,
  staffRowSchema,
  type RecordCopy,
} from '../../domain/staff/staffRecord';
import { parseStoredRecord } from '../../domain/storage/storedRecord';
import {
  parseJsonObject,
  type StoredRow,
} from '../../domain/storage/storedRow';
import { deriveColumns, type RecordRow } from '../records/recordRepository';

export interface ReceivedCopy {
  memberId: string;
  recordId: string;
  copy: RecordCopy;
}

/** What a copy did to the record that is shown. */
export type CopyOutcome = 'added' | 'updated' | 'deleted' | 'unchanged';

function toTableRow({ id, data, rowId }: StoredRow, shownCopy?: RecordCopy) {
  const record = shownCopy?.content?.record;
  const columns = record && deriveColumns(record);
  return {
    id,
    data,
    rowid: rowId,
    record_id: record?.id,
    type: columns?.type,
    local_date: columns?.local_date,
    local_time: columns?.local_time,
    status: columns?.status,
    compartment_key: columns?.compartment_key,
    tally_id: columns?.tally_id,
    care_periods: columns?.care_periods,
    care_end_date: columns?.care_end_date,
  };
}

/** Writes rows that were stored before, and can be damaged. */
export function writeStaffRows(
  sql: SqlExecutor,
  rows: readonly StoredRow[],
): Promise<void> {
  return upsertRows(
    sql,
    'staff_records',
    rows.map(row =>
      toTableRow(row, staffRowSchema.safeParse(row.data).data?.copies[0]),
    ),
  );
}

/** Like parseRecordRow. getRecordAuthor gives the author of the result. */
export function parseStaffRow({ id, type, data }: RecordRow) {
  const row = staffRowSchema.safeParse(parseJsonObject(data)).data;
  const content = row?.copies[0]?.content;
  return content
    ? { record: { ...content.record, author: content.author }, photos: [] }
    : parseStoredRecord(type, id, {});
}

function getOutcome(previous?: RecordCopy, next?: RecordCopy): CopyOutcome {
  if (!previous?.content) {
    return next?.content ? 'added' : 'unchanged';
  }
  if (!next?.content) {
    return 'deleted';
  }
  return JSON.stringify(previous.content) === JSON.stringify(next.content)
    ? 'unchanged'
    : 'updated';
}

/** Merges one batch of copies, of distinct records, with the stored ones. Needs a transaction. */
export async function writeReceivedCopies(
  sql: SqlExecutor,
  receivedCopies: readonly ReceivedCopy[],
  { skipsKnownRecords = false } = {},
): Promise<CopyOutcome[]> {
  const copiesById = new Map(
    receivedCopies.map(({ memberId, recordId, copy }) => [
      getStaffRowId(memberId, recordId),
      copy,
    ]),
  );
  const storedRows = await selectValidRows(
    sql,
    staffRowSchema,
    'SELECT data FROM staff_records WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...copiesById.keys()])],
  );
  const storedCopies = new Map(storedRows.map(row => [row.id, row.copies]));
  const outcomes: CopyOutcome[] = [];
  const rows = [...copiesById].map(([id, copy]) => {
    const previousCopies = storedCopies.get(id);
    const copies =
      skipsKnownRecords && previousCopies
        ? previousCopies
        : mergeCopies([...(previousCopies ?? []), copy]);
    outcomes.push(getOutcome(previousCopies?.[0], copies[0]));
    return toTableRow({ id, data: { id, copies } }, copies[0]);
  });
  await upsertRows(sql, 'staff_records', rows);
  return outcomes;
}
