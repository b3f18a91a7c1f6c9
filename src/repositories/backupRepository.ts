import type { SqlExecutor } from '../database/database';
import type {
  BackupStatus,
  LastBackup,
  PendingUpload,
} from '../domain/backup/backupStatus';
import type { Preferences } from '../domain/preferences';
import { selectJsonRows } from './selectJsonRows';

interface PendingOperations {
  upload: PendingUpload;
  /** Restored preferences, until they have been copied to the preference store. */
  preferences: Preferences;
}

export async function loadPendingOperation<
  Name extends keyof PendingOperations,
>(sql: SqlExecutor, name: Name): Promise<PendingOperations[Name] | null> {
  const [operation] = await selectJsonRows<PendingOperations[Name]>(
    sql,
    'SELECT data FROM pending_operations WHERE name = ?',
    [name],
  );
  return operation ?? null;
}

export async function writePendingOperation<
  Name extends keyof PendingOperations,
>(
  sql: SqlExecutor,
  name: Name,
  operation: PendingOperations[Name],
): Promise<void> {
  await sql.execute(
    'INSERT OR REPLACE INTO pending_operations (name, data) VALUES (?, ?)',
    [name, JSON.stringify(operation)],
  );
}

export async function deletePendingOperation(
  sql: SqlExecutor,
  name: keyof PendingOperations,
): Promise<void> {
  await sql.execute('DELETE FROM pending_operations WHERE name = ?', [name]);
}

/** Returns the last backup of each destination, the most complete one first. */
export function listLastBackups(sql: SqlExecutor): Promise<LastBackup[]> {
  return sql.execute<LastBackup>(
    `SELECT destination, created_at AS createdAt, revision, drive_file_id AS driveFileId
    FROM last_backups ORDER BY revision DESC, unixepoch(created_at) DESC`,
  );
}

export async function writeLastBackup(
  sql: SqlExecutor,
  { destination, createdAt, revision, driveFileId }: LastBackup,
): Promise<void> {
  await sql.execute(
    'INSERT OR REPLACE INTO last_backups (destination, created_at, revision, drive_file_id) VALUES (?, ?, ?, ?)',
    [destination, createdAt, revision, driveFileId],
  );
}

export async function loadCurrentRevision(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.execute<{ revision: number }>(
    'SELECT revision FROM revision_counter',
  );
  return row?.revision ?? 0;
}

export async function loadBackupStatus(
  sql: SqlExecutor,
): Promise<BackupStatus> {
  const lastBackups = await listLastBackups(sql);
  // Without a backup every record counts, and the maintained totals avoid a scan on Home.
  const [row] = await sql.execute<{ record_count: number | null }>(
    `SELECT CASE WHEN ?1 = 0 THEN (SELECT sum(record_count) FROM record_counts)
      ELSE (SELECT count(*) FROM records WHERE revision > ?1) END AS record_count`,
    [lastBackups[0]?.revision ?? 0],
  );
  const pendingUpload = await loadPendingOperation(sql, 'upload');
  return {
    lastBackups,
    changedRecordCount: row?.record_count ?? 0,
    pendingArchive: pendingUpload?.archive ?? null,
  };
}
