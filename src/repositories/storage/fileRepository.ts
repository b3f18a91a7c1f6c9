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

export async function writeUnsyncedFile(
  sql: SqlExecutor,
  { id, kind, sizeBytes, sha256 }: FileWithKind,
  base64: string,
): Promise<void> {
  await sql.execute(
    'INSERT OR REPLACE INTO unsynced_files VALUES (?, ?, ?, ?, ?, ?)',
    [id, kind, sizeBytes, sha256, Date.now(), base64],
  );
}

/** A time in the future counts as an age too, so that a corrected clock keeps no copy for good. */
export function listUnsyncedFiles(sql: SqlExecutor, minAgeMs: number) {
  return sql.execute<FileWithKind & { ageMs: number }>(
    `SELECT id, kind, size_bytes AS sizeBytes, sha256, abs(? - written_at_ms) AS ageMs
    FROM unsynced_files WHERE ageMs >= ?`,
    [Date.now(), minAgeMs],
  );
}

export async function loadUnsyncedBase64(
  sql: SqlExecutor,
  fileId: string,
): Promise<string> {
  const [row] = await sql.execute<{ base64: string }>(
    'SELECT base64 FROM unsynced_files WHERE id = ?',
    [fileId],
  );
  return row?.base64 ?? '';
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
