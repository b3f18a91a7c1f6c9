import type { SqlExecutor } from '../../database/database';
import { advanceRevision } from '../../database/tables';
import type {
  BackupChanges,
  BackupStatus,
  LastBackup,
} from '../../domain/backup/backupStatus';
import {
  PENDING_OPERATION_SCHEMAS,
  type OperationName,
  type PendingOperation,
} from '../../domain/backup/pendingOperations';
import { parseJsonObject } from '../../domain/storage/storedRow';
import { USER_TABLE_NAMES } from '../storage/userTables';

/** Returns null when there is no such operation or it is damaged. */
export async function loadPendingOperation<Name extends OperationName>(
  sql: SqlExecutor,
  name: Name,
) {
  const [row] = await sql.execute<{ data: string }>(
    'SELECT data FROM pending_operations WHERE name = ?',
    [name],
  );
  // Unlike selectValidRows, this evaluates no schema at a launch that has no pending operation.
  const result =
    row && PENDING_OPERATION_SCHEMAS[name].safeParse(parseJsonObject(row.data));
  return (result?.data ?? null) as PendingOperation<Name> | null;
}

export async function writePendingOperation<Name extends OperationName>(
  sql: SqlExecutor,
  name: Name,
  operation: PendingOperation<Name>,
): Promise<void> {
  await sql.execute(
    'INSERT OR REPLACE INTO pending_operations (name, data) VALUES (?, ?)',
    [name, JSON.stringify(operation)],
  );
}

export async function deletePendingOperation(
  sql: SqlExecutor,
  name: OperationName,
): Promise<void> {
  await sql.execute('DELETE FROM pending_operations WHERE name = ?', [name]);
}

const BACKUP_COLUMNS =
  'destination, created_at AS createdAt, revision, drive_file_id AS driveFileId';
const BACKUP_ORDER = 'revision DESC, unixepoch(created_at) DESC';

/** Returns the last backup of each destination, the most complete one first. */
export function listLastBackups(sql: SqlExecutor): Promise<LastBackup[]> {
  return sql.execute<LastBackup>(
    `SELECT ${BACKUP_COLUMNS} FROM last_backups ORDER BY ${BACKUP_ORDER}`,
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

/** A row that was both created and deleted after the SQL expression revision, as most drafts are, is no change. */
function buildChangeCondition(revision: string): string {
  return `EXISTS (SELECT 1 FROM row_states
    WHERE revision > ${revision} AND NOT (is_deleted AND created_revision > ${revision}))`;
}

/**
 * Records a change that no trigger sees, to the preferences or a stored file, and advances the
 * revision by 1. Its state is that of a deleted row, so it does not count as user data.
 */
export async function recordExternalChange(sql: SqlExecutor): Promise<void> {
  await advanceRevision(sql);
  await sql.execute(
    "INSERT OR REPLACE INTO row_states SELECT 'external', '', 0, revision, true, '' FROM revision_counter",
  );
}

export async function hasChangedSince(
  sql: SqlExecutor,
  revision: number,
): Promise<boolean> {
  const rows = await sql.execute(
    `SELECT 1 WHERE ${buildChangeCondition('?1')}`,
    [revision],
  );
  return rows.length > 0;
}

type ChangeRow = Record<keyof BackupChanges, number>;

/** Before the first backup, the profile, postings and drafts without a file are nothing to protect. */
async function loadUnprotectedData(sql: SqlExecutor) {
  const [records] = await sql.execute<ChangeRow>(
    'SELECT (SELECT count(*) FROM records) AS changedRecordCount, EXISTS (SELECT 1 FROM records) AS hasChanges',
  );
  // Reading USER_TABLE_NAMES evaluates the schema of every table, which would slow start-up.
  if (records?.hasChanges) {
    return records;
  }
  const conditions = ['file_references', ...USER_TABLE_NAMES]
    .filter(name => !['profiles', 'postings', 'drafts'].includes(name))
    .map(name => `EXISTS (SELECT 1 FROM ${name})`);
  const [otherData] = await sql.execute<ChangeRow>(
    `SELECT 0 AS changedRecordCount, ${conditions.join(' OR ')} AS hasChanges`,
  );
  return otherData;
}

export async function loadBackupStatus(
  sql: SqlExecutor,
): Promise<BackupStatus> {
  const backupRows = await sql.execute<LastBackup & ChangeRow>(
    `SELECT ${BACKUP_COLUMNS}, ${buildChangeCondition('last_backups.revision')} AS hasChanges,
      (SELECT count(*) FROM row_states INDEXED BY row_states_by_revision
      WHERE revision > last_backups.revision AND table_name = 'records' AND NOT is_deleted) AS changedRecordCount
    FROM last_backups ORDER BY ${BACKUP_ORDER}`,
  );
  const changes = backupRows[0] ?? (await loadUnprotectedData(sql));
  const pendingUpload = await loadPendingOperation(sql, 'upload');
  return {
    lastBackups: backupRows.map(row => ({
      ...row,
      hasChanges: Boolean(row.hasChanges),
    })),
    changedRecordCount: changes?.changedRecordCount ?? 0,
    hasChanges: Boolean(changes?.hasChanges),
    pendingArchive: pendingUpload?.archive ?? null,
  };
}
