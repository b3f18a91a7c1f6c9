import type { SqlValue } from '../../adapters/sql';
import type { SqlExecutor } from '../../database/database';
import { loadCurrentRevision, upsertRows } from '../../database/tables';
import { getIncidentId } from '../../domain/incidents/incident';
import { toIdentifierKey } from '../../domain/parsing/normalizeText';
import {
  getRecordDateTime,
  getRecordStatus,
  RECORD_TYPES,
  type FieldRecord,
  type RecordType,
} from '../../domain/records/record';
import { listCarePeriods } from '../../domain/rescues/rescueHistory';
import { createTermLister } from '../../domain/search/searchTerms';
import {
  isDamaged,
  parseStoredRecord,
  type DamagedRecord,
  type RecordWithPhotos,
  type StoredRecord,
} from '../../domain/storage/storedRecord';
import {
  parseJsonObject,
  type StoredRow,
} from '../../domain/storage/storedRow';
import { getLocalDate } from '../../domain/time/dateTime';
import { indexRecords } from '../search/searchIndexRepository';

/** Returns the indexed columns. A damaged record stays where its valid values put it. */
export function deriveColumns(source: FieldRecord | DamagedRecord) {
  const [record, dateTime] = isDamaged(source)
    ? [source.remainder, source.dateTime ?? '']
    : [source, getRecordDateTime(source)];
  const isTree = record.type === 'tree';
  const rescue = record.type === 'rescue' ? record : null;
  const releasedAt = rescue?.action === 'treated_released' && rescue.releasedAt;
  const carePeriods = rescue && dateTime ? listCarePeriods(rescue) : null;
  return {
    type: record.type,
    local_date: getLocalDate(dateTime),
    local_time: dateTime.slice(11, 19),
    lat: record.location?.lat,
    lng: record.location?.lng,
    status: getRecordStatus(record),
    compartment_key: isTree ? toIdentifierKey(record.compartment) : null,
    tree_number_key: isTree ? toIdentifierKey(record.treeNumber) : null,
    tally_id: isTree ? record.tallyId : null,
    shift_date: rescue?.shiftedAt ? getLocalDate(rescue.shiftedAt) : null,
    release_date: releasedAt ? getLocalDate(releasedAt) : null,
    release_lat: rescue?.releaseLocation?.lat,
    release_lng: rescue?.releaseLocation?.lng,
    care_periods: carePeriods && JSON.stringify(carePeriods),
    care_end_date: carePeriods?.at(-1)?.endDate,
    incident_id: record.type === 'livestockKill' ? getIncidentId(record) : null,
  };
}

async function writeIndexedRows(
  sql: SqlExecutor,
  rows: readonly (StoredRow & { record: FieldRecord | DamagedRecord })[],
): Promise<void> {
  const nextRevision = (await loadCurrentRevision(sql)) + 1;
  const listRecordTerms = createTermLister();
  const indexedRows = rows.map(({ id, data, rowId, revision, record }) => ({
    id,
    data,
    rowid: rowId,
    revision: revision ?? nextRevision,
    ...deriveColumns(record),
    terms: listRecordTerms(isDamaged(record) ? record.remainder : record),
  }));
  const rowsById = new Map(indexedRows.map(row => [row.id, row]));
  await upsertRows(sql, 'records', indexedRows, writtenRows =>
    indexRecords(
      sql,
      writtenRows.flatMap(({ id, rowId }) => {
        const row = rowsById.get(id);
        return row ? { rowId, type: row.type, terms: row.terms } : [];
      }),
    ),
  );
}

/** Inserts or replaces any number of validated records, and indexes them. Needs a transaction. */
export function writeRecords(
  sql: SqlExecutor,
  records: readonly StoredRecord[],
): Promise<void> {
  return writeIndexedRows(
    sql,
    records.map(record => ({ id: record.id, data: record, record })),
  );
}

/** Like writeRecords, for rows that were stored before and can be damaged. */
export function writeRecordRows(
  sql: SqlExecutor,
  type: RecordType,
  rows: readonly StoredRow[],
): Promise<void> {
  return writeIndexedRows(
    sql,
    rows.map(row => {
      const { record } = parseStoredRecord(type, row.id, row.data);
      // SQL that reads `data` then also finds the defaults of absent fields.
      const data = isDamaged(record) ? row.data : { ...row.data, ...record };
      return { ...row, data, record };
    }),
  );
}

export interface RecordRow {
  id: string;
  type: RecordType;
  data: string;
}

export function parseRecordRow({ id, type, data }: RecordRow) {
  return parseStoredRecord(type, id, parseJsonObject(data));
}

/** Like selectRecords, with the photos and the damaged records. */
export async function selectStoredRecords(
  sql: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[],
) {
  const rows = await sql.execute<RecordRow>(
    `SELECT id, type, data FROM records ${clauses}`,
    parameters,
  );
  return rows.map(parseRecordRow);
}

/** Returns the records that clauses, the SQL after `FROM records`, selects. Damaged ones are left out. */
export async function selectRecords<Row extends FieldRecord = FieldRecord>(
  sql: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  return (await selectStoredRecords(sql, clauses, parameters))
    .map(({ record }) => record)
    .filter(record => !isDamaged(record)) as Row[];
}

export async function loadRecordWithPhotos(
  sql: SqlExecutor,
  recordId: string,
): Promise<RecordWithPhotos<FieldRecord | DamagedRecord> | null> {
  const [stored] = await selectStoredRecords(sql, 'WHERE id = ?', [recordId]);
  return stored ?? null;
}

/** Like loadRecordWithPhotos, but also returns null for a damaged record. */
export async function loadValidRecord(
  sql: SqlExecutor,
  recordId: string,
): Promise<RecordWithPhotos | null> {
  return (await loadValidRecords(sql, [recordId])).get(recordId) ?? null;
}

function listRecordsById(sql: SqlExecutor, recordIds: readonly string[]) {
  return selectStoredRecords(
    sql,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(recordIds)],
  );
}

/** Returns the records of recordIds by id, without missing and damaged ones. */
export async function loadValidRecords(
  sql: SqlExecutor,
  recordIds: readonly string[],
): Promise<Map<string, RecordWithPhotos>> {
  return new Map(
    (await listRecordsById(sql, recordIds)).flatMap(({ record, photos }) =>
      isDamaged(record) ? [] : [[record.id, { record, photos }] as const],
    ),
  );
}

export async function listDamagedRecordIds(
  sql: SqlExecutor,
  recordIds: readonly string[],
): Promise<string[]> {
  return (await listRecordsById(sql, recordIds))
    .filter(({ record }) => isDamaged(record))
    .map(({ record }) => record.id);
}

export async function countRecordsByType(
  sql: SqlExecutor,
): Promise<Record<RecordType, number>> {
  const counts = RECORD_TYPES.map(
    type => `(SELECT count(*) FROM records WHERE type = '${type}') AS ${type}`,
  );
  const [row] = await sql.execute(`SELECT ${counts.join()}`);
  return row as Record<RecordType, number>;
}
