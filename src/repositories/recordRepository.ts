import type { SqlExecutor } from '../database/database';
import {
  getRecordDateTime,
  getRecordStatus,
  RECORD_TYPES,
  type FieldRecord,
  type RecordType,
} from '../domain/records/record';
import { getLocalDate } from '../domain/time/dateTime';
import type { Photo } from '../domain/photo';
import { loadRecordPhotos } from './photoRepository';
import { selectJsonRows } from './selectJsonRows';
import { indexRecords } from './searchIndexRepository';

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
    JSON.stringify(record),
  ];
}

/** Inserts or replaces validated records and indexes them for search. Needs a transaction. */
export async function writeRecords(
  sql: SqlExecutor,
  records: readonly FieldRecord[],
): Promise<void> {
  await sql.execute('UPDATE revision_counter SET revision = revision + 1');
  await sql.execute(
    `INSERT INTO records (id, type, local_date, local_time, lat, lng, status, data, revision)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
      value ->> 6, value ->> 7, (SELECT revision FROM revision_counter)
    FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET
      local_date = excluded.local_date, local_time = excluded.local_time,
      lat = excluded.lat, lng = excluded.lng, status = excluded.status,
      data = excluded.data, revision = excluded.revision`,
    [JSON.stringify(records.map(toColumnValues))],
  );
  await indexRecords(sql, records);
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

/** Deletes the record; its photo rows and search terms follow by cascade. */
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
    'SELECT type, record_count FROM record_counts',
  );
  return Object.fromEntries(
    RECORD_TYPES.map(type => [
      type,
      rows.find(row => row.type === type)?.record_count ?? 0,
    ]),
  ) as Record<RecordType, number>;
}
