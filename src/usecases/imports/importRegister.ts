import type { SqlExecutor } from '../../database/database';
import { excludeStoredRows } from '../../database/tables';
import { cacheResults, splitIntoChunks } from '../../domain/collections';
import { toAppError } from '../../domain/errors';
import {
  parseRecord,
  type FieldRecord,
  type RecordType,
} from '../../domain/records/record';
import { UNKNOWN_LOGICAL_TIME } from '../../domain/staff/logicalTime';
import { getMemberId, type RecordAuthor } from '../../domain/staff/staffRecord';
import type { TaskControls } from '../../domain/tasks/task';
import { toDateTime } from '../../domain/time/dateTime';
import { writeReceipt } from '../../repositories/staff/staffMemberRepository';
import { writeReceivedCopies } from '../../repositories/staff/staffRecordRepository';
import type { AppServices } from '../../services/appServices';
import { applyRecordInputs } from '../../services/records/applyRecordInputs';
import { runUndoableTransaction } from '../../services/storage/undo';
import { yieldToUi } from '../../services/tasks/cancellation';
import type { ImportPreview, ImportRow } from './previewImport';

/** Bounds the time between two yields to the UI. */
const BATCH_LENGTH = 200;

async function addOwnRows(
  sql: SqlExecutor,
  type: RecordType,
  rows: readonly ImportRow[],
) {
  // An input with the id of a record that was stored since the preview would edit it.
  const newRows = await excludeStoredRows(sql, 'records', rows);
  await applyRecordInputs(
    sql,
    newRows.map(({ id, fields }) => ({ id, type, fields })),
  );
}

/**
 * Files one batch of a spreadsheet's rows under their authors, and returns how many were new.
 * It skips each known record. A staff file replaces such a row. Needs a transaction.
 */
export async function addImportedStaffRecords(
  sql: SqlExecutor,
  rows: readonly { record: FieldRecord; author: RecordAuthor }[],
): Promise<number> {
  const logicalTime = UNKNOWN_LOGICAL_TIME;
  const getCachedMemberId = cacheResults(getMemberId);
  const authors = new Map<string, RecordAuthor>();
  const copies = rows.map(({ record, author: { name, ...details } }) => {
    const author = { name: name || details.staffId, ...details };
    const memberId = getCachedMemberId(author.staffId);
    authors.set(memberId, author);
    const copy = { versions: '', logicalTime, content: { record, author } };
    return { memberId, recordId: record.id, copy };
  });
  for (const author of authors.values()) {
    const sender = { ...author, designation: null };
    await writeReceipt(sql, { sender, logicalTime, period: null });
  }
  const outcomes = await writeReceivedCopies(sql, copies, {
    skipsKnownRecords: true,
  });
  return outcomes.filter(outcome => outcome === 'added').length;
}

async function addStaffRows(
  sql: SqlExecutor,
  type: RecordType,
  rows: readonly ImportRow[],
) {
  const createdAt = toDateTime(new Date());
  await addImportedStaffRecords(
    sql,
    rows.flatMap(({ id, fields, author }) =>
      author
        ? {
            author,
            record: parseRecord(type, {
              ...fields,
              id,
              createdAt,
              updatedAt: createdAt,
            }),
          }
        : [],
    ),
  );
}

/** Adds the rows of a preview in one transaction, which a cancellation rolls back. Returns the id of its Undo. */
export async function importRegister(
  { database }: AppServices,
  { type, newRows, staffRows }: ImportPreview,
  { signal, onProgress }: TaskControls,
): Promise<string> {
  const parts = [
    { rows: newRows, addRows: addOwnRows },
    { rows: staffRows, addRows: addStaffRows },
  ];
  let addedCount = 0;
  try {
    return await runUndoableTransaction(database, async sql => {
      for (const { rows, addRows } of parts) {
        for (const batch of splitIntoChunks(rows, BATCH_LENGTH)) {
          await addRows(sql, type, batch);
          addedCount += batch.length;
          onProgress?.(addedCount / (newRows.length + staffRows.length));
          await yieldToUi(signal);
        }
      }
    });
  } catch (error) {
    throw toAppError(error, 'importFailed');
  }
}
