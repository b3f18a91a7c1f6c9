import type { SqlExecutor } from '../../database/database';
import {
  parseFileWithKind,
  type FileWithKind,
  type StoredFile,
} from '../../domain/storage/storedFile';

/** Queues those of fileIds that no row references for deletion. */
export async function insertUnreferencedFiles(
  sql: SqlExecutor,
  fileIds: readonly string[],
): Promise<void> {
  await sql.execute(
    `INSERT OR IGNORE INTO unreferenced_files
    SELECT value FROM json_each(?) WHERE value NOT IN (SELECT file_id FROM file_references)`,
    [JSON.stringify(fileIds)],
  );
}

export async function listUnreferencedFileIds(
  sql: SqlExecutor,
): Promise<string[]> {
  const rows = await sql.execute<{ id: string }>(
    'SELECT id FROM unreferenced_files',
  );
  return rows.map(({ id }) => id);
}

/** Returns each file that a row of user data describes validly. */
export async function listReferencedFiles(
  sql: SqlExecutor,
): Promise<FileWithKind[]> {
  const rows = await sql.execute(
    `SELECT DISTINCT file_id AS id, kind, size_bytes AS sizeBytes, sha256 FROM file_references
    WHERE table_name <> 'undo_rows'`,
  );
  return rows.flatMap(row => parseFileWithKind(row).data ?? []);
}

/** Returns fileId as a row describes it, or null when none references it. */
export async function loadReferencedFile(
  sql: SqlExecutor,
  fileId: string,
): Promise<StoredFile | null> {
  const [file] = await sql.execute<StoredFile>(
    'SELECT file_id AS id, size_bytes AS sizeBytes, sha256 FROM file_references WHERE file_id = ? LIMIT 1',
    [fileId],
  );
  return file ?? null;
}

/** A copy has one row for each part. The first has the file's id, and the others add `/<offset>`. */
function getPartId(fileId: string, offset: number): string {
  return offset > 0 ? `${fileId}/${offset}` : fileId;
}

export async function writeUnsyncedPart(
  sql: SqlExecutor,
  { id, kind, sizeBytes, sha256 }: FileWithKind,
  offset: number,
  base64: string,
): Promise<void> {
  await sql.execute(
    'INSERT OR REPLACE INTO unsynced_files VALUES (?, ?, ?, ?, ?, ?)',
    [getPartId(id, offset), kind, sizeBytes, sha256, Date.now(), base64],
  );
}

/** A time in the future counts as an age too, so that a corrected clock keeps no copy for good. */
export function listUnsyncedFiles(sql: SqlExecutor, minAgeMs: number) {
  return sql.execute<FileWithKind & { ageMs: number }>(
    `SELECT id, kind, size_bytes AS sizeBytes, sha256, abs(? - written_at_ms) AS ageMs
    FROM unsynced_files WHERE ageMs >= ? AND instr(id, '/') = 0`,
    [Date.now(), minAgeMs],
  );
}

/** Returns the empty string when no part starts at offset. */
export async function loadUnsyncedPart(
  sql: SqlExecutor,
  fileId: string,
  offset: number,
): Promise<string> {
  const [row] = await sql.execute<{ base64: string }>(
    'SELECT base64 FROM unsynced_files WHERE id = ?',
    [getPartId(fileId, offset)],
  );
  return row?.base64 ?? '';
}

export async function deleteUnsyncedFiles(
  sql: SqlExecutor,
  fileIds: readonly string[],
): Promise<void> {
  if (fileIds.length > 0) {
    await sql.execute(
      `DELETE FROM unsynced_files
      WHERE substr(id, 1, instr(id || '/', '/') - 1) IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(fileIds)],
    );
  }
}

/** Returns the bytes of the database, and of the referenced files of each kind. */
export async function measureStoredData(sql: SqlExecutor) {
  const [sizes] = await sql.execute<
    Record<'records' | 'photos' | 'geometry', number>
  >(
    `SELECT (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS records,
      total(size_bytes) FILTER (WHERE kind = 'photo') AS photos,
      total(size_bytes) FILTER (WHERE kind <> 'photo') AS geometry
    FROM (SELECT DISTINCT file_id, kind, size_bytes FROM file_references)`,
  );
  return sizes ?? { records: 0, photos: 0, geometry: 0 };
}
