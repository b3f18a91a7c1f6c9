import type { SqlExecutor } from '../database/database';
import { toIdentifierKey } from '../domain/parsing/normalizeText';
import {
  getRecordDateTime,
  getRecordStatus,
  RECORD_TYPES,
  type FieldRecord,
  type RecordType,
} from '../domain/records/record';
import { listRecordTerms } from '../domain/search/searchTerms';
import { getLocalDate } from '../domain/time/dateTime';
import type { Photo } from '../domain/photo';
import { loadRecordPhotos } from './photoRepository';
import { selectJsonRows } from './selectJsonRows';
import { indexCurrentRevision } from './searchIndexRepository';

/** Every column that an edit can change, in the order of toColumnValues. */
const EDITABLE_COLUMNS = [
  'local_date',
  'local_time',
  'lat',
  'lng',
  'status',
  'compartment_key',
  'tree_number_key',
  'terms',
  'data',
  'revision',
];

// MATERIALIZED parses each row once; json_each renders `value` again for every use.
const INSERT_RECORDS = `WITH input AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
  INSERT INTO records (id, type, ${EDITABLE_COLUMNS.join()})
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
    value ->> 7, value ->> 8, value -> 9, value -> 10, (SELECT revision FROM revision_counter)
  FROM input WHERE true`;

function toColumnValues(record: FieldRecord) {
  const dateTime = getRecordDateTime(record);
  return [
    record.id,
    record.type,
    getLocalDate(dateTime),
    dateTime.slice(11, 19),
    record.location?.lat ?? null,
    record.location?.lng ?? null,
    getRecordStatus(record),
    ...(record.type === 'tree'
      ? [record.compartment, record.treeNumber].map(toIdentifierKey)
      : [null, null]),
    listRecordTerms(record),
    record,
  ];
}

/** Inserts or replaces validated records and indexes them for search. Needs a transaction. */
export async function writeRecords(
  sql: SqlExecutor,
  records: readonly FieldRecord[],
): Promise<void> {
  await sql.execute('UPDATE revision_counter SET revision = revision + 1');
  const rowsJson = JSON.stringify(records.map(toColumnValues));
  // An upsert alone would compile the update triggers for every new record too.
  const insertedRows = await sql.execute(
    `${INSERT_RECORDS} ON CONFLICT (id) DO NOTHING RETURNING row_id`,
    [rowsJson],
  );
  if (insertedRows.length < records.length) {
    await sql.execute(
      `${INSERT_RECORDS} ON CONFLICT (id) DO UPDATE SET
        ${EDITABLE_COLUMNS.map(column => `${column} = excluded.${column}`).join()}`,
      [rowsJson],
    );
  }
  await indexCurrentRevision(sql);
}

export async function loadRecord(
  sql: SqlExecutor,
  recordId: string,
): Promise<FieldRecord | null> {
  const [record] = await selectJsonRows<FieldRecord>(
    sql,
    'SELECT data FROM records WHERE id = ?',
    [recordId],
  );
  return record ?? null;
}

export interface RecordWithPhotos {
  record: FieldRecord;
  photos: Photo[];
}

export async function loadRecordWithPhotos(
  sql: SqlExecutor,
  recordId: string,
): Promise<RecordWithPhotos | null> {
  const record = await loadRecord(sql, recordId);
  return record && { record, photos: await loadRecordPhotos(sql, recordId) };
}

/** Deletes the record; its photo rows and search terms follow by cascade and trigger. */
export async function deleteRecordRow(
  sql: SqlExecutor,
  recordId: string,
): Promise<void> {
  await sql.execute('DELETE FROM records WHERE id = ?', [recordId]);
}

export async function countRecordsByType(
  sql: SqlExecutor,
): Promise<Record<RecordType, number>> {
  const rows = await sql.execute<{ type: RecordType; record_count: number }>(
    'SELECT type, sum(record_count) AS record_count FROM record_counts GROUP BY type',
  );
  return Object.fromEntries(
    RECORD_TYPES.map(type => [
      type,
      rows.find(row => row.type === type)?.record_count ?? 0,
    ]),
  ) as Record<RecordType, number>;
}
