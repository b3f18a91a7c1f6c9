import type { SqlExecutor } from '../database/database';
import type { DataCounts } from '../domain/backup/backupTask';
import type { RecordType } from '../domain/records/record';
import type { PhotoRow } from './photoRepository';

/** The tables that users fill, and those that triggers derive from them. Children come first. */
const USER_DATA_TABLES = [
  'term_bigrams',
  'search_terms',
  'record_terms',
  'record_counts',

  'value_history',
  'map_cells',
  'photos',
  'records',
  'drafts',
  'profiles',
  'postings',
  'map_overlays',
  'last_backups',
  'pending_operations',
];

export interface LocalDataSize extends DataCounts {
  /** The estimated size of an archive. */
  sizeBytes: number;
}

export async function measureLocalData(
  sql: SqlExecutor,
): Promise<LocalDataSize> {
  // A photo's row and its two zip headers take about 500 bytes.
  const [row] = await sql.execute<LocalDataSize>(
    `SELECT (SELECT count(*) FROM records) AS recordCount,
      (SELECT count(*) FROM photos) AS photoCount,
      (SELECT total(size_bytes + 500) FROM photos)
      + (SELECT total(photo.value ->> 'sizeBytes') FROM drafts, json_each(drafts.data, '$.photos') AS photo)
      + (SELECT total(octet_length(data)) FROM records)
      + (SELECT total(octet_length(data)) FROM profiles)
      + (SELECT total(octet_length(geo_json)) FROM map_overlay_geometries) AS sizeBytes`,
  );
  return row ?? { recordCount: 0, photoCount: 0, sizeBytes: 0 };
}

/** Returns the next records of type in insertion order, as JSON text without `type`. */
export function listRecordJson(
  sql: SqlExecutor,
  type: RecordType,
  afterRowId: number,
  rowCount: number,
): Promise<{ rowId: number; json: string }[]> {
  // The unary plus keeps SQLite on the primary key; the type index would sort for each batch.
  return sql.execute(
    `SELECT row_id AS rowId, json_remove(data, '$.type') AS json FROM records
    WHERE +type = ? AND row_id > ? ORDER BY row_id LIMIT ?`,
    [type, afterRowId, rowCount],
  );
}

/** Returns the photo rows that follow previousRow, each record's in display order. */
export function listPhotoRows(
  sql: SqlExecutor,
  previousRow: PhotoRow | undefined,
  rowCount: number,
): Promise<(PhotoRow & { recordType: RecordType })[]> {
  return sql.execute(
    `SELECT photos.id, record_id AS recordId, type AS recordType, sort_index AS sortIndex,
      photos.lat, photos.lng, taken_at AS takenAt, size_bytes AS sizeBytes, sha256
    FROM photos CROSS JOIN records ON records.id = record_id
    WHERE (record_id, sort_index) > (?, ?) ORDER BY record_id, sort_index LIMIT ?`,
    [previousRow?.recordId ?? '', previousRow?.sortIndex ?? 0, rowCount],
  );
}

/** Needs a transaction. */
export async function deleteAllUserData(sql: SqlExecutor): Promise<void> {
  // Triggers would update the derived tables for each row. A rollback restores them too.
  const triggers = await sql.execute<{ name: string; definition: string }>(
    "SELECT name, sql AS definition FROM sqlite_schema WHERE type = 'trigger' ORDER BY rowid",
  );
  for (const statement of [
    ...triggers.map(({ name }) => `DROP TRIGGER ${name}`),
    ...USER_DATA_TABLES.map(table => `DELETE FROM ${table}`),
    ...triggers.map(({ definition }) => definition),
  ]) {
    await sql.execute(statement);
  }
}
