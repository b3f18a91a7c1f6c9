import type { SqlExecutor } from '../../database/database';
import { selectValidRows, upsertRows } from '../../database/tables';
import {
  findLastBackup,
  type LastBackup,
} from '../../domain/backup/backupStatus';
import type { DriveArchive } from '../../domain/backup/driveArchive';
import {
  findChain,
  groupDriveBackups,
  knownDriveFileSchema,
  type KnownDriveFile,
} from '../../domain/backup/driveBackups';
import { listLastBackups, writeLastBackup } from './backupRepository';

export async function loadKnownDriveFiles(
  sql: SqlExecutor,
): Promise<Map<string, KnownDriveFile>> {
  const files = await selectValidRows(
    sql,
    knownDriveFileSchema,
    'SELECT data FROM drive_files',
  );
  return new Map(files.map(file => [file.id, file]));
}

/** More than one file needs a transaction. */
export function writeKnownDriveFiles(
  sql: SqlExecutor,
  files: readonly KnownDriveFile[],
): Promise<void> {
  return upsertRows(
    sql,
    'drive_files',
    files.map(file => ({ id: file.id, data: file })),
  );
}

/** With fileId, it does nothing unless the last backup is that file. */
export async function deleteLastDriveBackup(
  sql: SqlExecutor,
  fileId: string | null = null,
): Promise<void> {
  await sql.execute(
    "DELETE FROM last_backups WHERE destination = 'drive' AND (?1 IS NULL OR drive_file_id = ?1)",
    [fileId],
  );
}

/** Sets the last Drive backup to the most complete one that archives, Drive's whole list, can restore. */
export async function correctDriveStatus(
  sql: SqlExecutor,
  archives: readonly DriveArchive[],
): Promise<void> {
  const knownFiles = await loadKnownDriveFiles(sql);
  const recordedBackup = findLastBackup(await listLastBackups(sql), 'drive');
  const lastBackup = groupDriveBackups(archives)
    .flatMap(({ parts }) => parts)
    .flatMap(({ fileId, summary: { createdAt } }): LastBackup[] => {
      const revision = knownFiles.get(fileId)?.revision;
      return revision === undefined
        ? []
        : [{ destination: 'drive', createdAt, revision, driveFileId: fileId }];
    })
    .concat(recordedBackup ?? [])
    .sort((first, second) => second.revision - first.revision)
    .find(({ driveFileId }) => findChain(archives, driveFileId));
  await (lastBackup
    ? writeLastBackup(sql, lastBackup)
    : deleteLastDriveBackup(sql));
}
