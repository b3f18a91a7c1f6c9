import type { SqlExecutor } from '../database/database';
import type { Photo } from '../domain/photo';

export interface PhotoRow extends Photo {
  recordId: string;
  /** Orders the photos of one record. */
  sortIndex: number;
}

/** Takes at most 4,000 rows, which is SQLite's limit of 32,766 bound parameters. */
export async function insertPhotoRows(
  sql: SqlExecutor,
  rows: readonly PhotoRow[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  // Coordinates are bound as numbers: SQLite's text-to-real conversion can change the last bit.
  await sql.execute(
    `INSERT INTO photos (id, record_id, sort_index, lat, lng, taken_at, size_bytes, sha256)
    VALUES ${rows.map(() => '(?, ?, ?, ?, ?, ?, ?, ?)').join()}`,
    rows.flatMap(row => [
      row.id,
      row.recordId,
      row.sortIndex,
      row.lat,
      row.lng,
      row.takenAt,
      row.sizeBytes,
      row.sha256,
    ]),
  );
}

/** Replaces the photo rows of recordId, and returns the ids of the earlier rows. */
export async function replacePhotoRows(
  sql: SqlExecutor,
  recordId: string,
  photos: readonly Photo[],
): Promise<string[]> {
  const deletedRows = await sql.execute<{ id: string }>(
    'DELETE FROM photos WHERE record_id = ? RETURNING id',
    [recordId],
  );
  await insertPhotoRows(
    sql,
    photos.map((photo, sortIndex) => ({ ...photo, recordId, sortIndex })),
  );
  return deletedRows.map(({ id }) => id);
}

export function loadRecordPhotos(
  sql: SqlExecutor,
  recordId: string,
): Promise<Photo[]> {
  return sql.execute<Photo>(
    `SELECT id, lat, lng, taken_at AS takenAt, size_bytes AS sizeBytes, sha256
    FROM photos WHERE record_id = ? ORDER BY sort_index`,
    [recordId],
  );
}

/** Returns those of photoIds that neither a record nor a draft references. */
export async function selectUnreferencedPhotoIds(
  sql: SqlExecutor,
  photoIds: readonly string[],
): Promise<string[]> {
  const rows = await sql.execute<{ value: string }>(
    `SELECT value FROM json_each(?)
    WHERE value NOT IN (SELECT id FROM photos)
      AND value NOT IN (SELECT photo.value ->> 'id' FROM drafts, json_each(drafts.data, '$.photos') AS photo)`,
    [JSON.stringify(photoIds)],
  );
  return rows.map(({ value }) => value);
}

/** Counts the photo rows whose id is not in photoIds. */
export async function countPhotosExcept(
  sql: SqlExecutor,
  photoIds: readonly string[],
): Promise<number> {
  const [row] = await sql.execute<{ photo_count: number }>(
    'SELECT count(*) AS photo_count FROM photos WHERE id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(photoIds)],
  );
  return row?.photo_count ?? 0;
}
