import type { SqlExecutor } from '../../../database/database';
import type { LastBackup } from '../../../domain/backup/backupStatus';
import type { BackupTask } from '../../../domain/backup/backupTask';
import { postingSchema } from '../../../domain/profile/profile';
import type { Preferences } from '../../../domain/settings/preferences';
import {
  listLastBackups,
  writeLastBackup,
  writePendingOperation,
} from '../../../repositories/backup/backupRepository';
import {
  loadProfile,
  writePosting,
  writeProfile,
} from '../../../repositories/profile/profileRepository';
import { startGeneration } from '../../../repositories/staff/sentRecordRepository';
import {
  deleteAllUserData,
  insertDeletedRows,
  writeUserRows,
} from '../../../repositories/storage/userRowRepository';
import { type UserTable } from '../../../repositories/storage/userTables';
import type { UnpackedArchive } from './unpackedArchive';

/** Writes the rows of a verified archive that isRowTaken selects, and remembers its deleted rows. */
export async function writeArchiveRows(
  sql: SqlExecutor,
  archive: UnpackedArchive,
  { onProgress }: BackupTask,
  isRowTaken: (table: UserTable, id: string) => boolean,
): Promise<void> {
  onProgress?.({ phase: 'restoring', fraction: 0 });
  await archive.readUserTables(async (table, rows, fraction) => {
    const takenRows = rows.filter(({ id }) => isRowTaken(table, id));
    if (takenRows.length > 0) {
      await writeUserRows(sql, table, takenRows);
    }
    onProgress?.({ phase: 'restoring', fraction });
  });
  await archive.readMetadataTable('deletedRows', rows =>
    insertDeletedRows(sql, rows),
  );
  await archive.readMetadataTable('backupMeta', ([meta]) =>
    startGeneration(sql, meta?.generation ?? 0),
  );
}

/** Keeps the time of each destination's last backup. Revision 0 claims nothing about its content. */
async function writeBackupTimes(
  sql: SqlExecutor,
  archive: UnpackedArchive,
  localBackups: readonly LastBackup[],
) {
  const backups: Omit<LastBackup, 'revision'>[] = [];
  await archive.readMetadataTable('backupMeta', ([meta]) => {
    if (meta?.lastBackupAt) {
      const { lastBackupAt: createdAt, driveFileId } = meta;
      backups.push({ destination: 'drive', createdAt, driveFileId });
    }
    if (meta?.lastFileBackupAt) {
      const createdAt = meta.lastFileBackupAt;
      backups.push({ destination: 'file', createdAt, driveFileId: null });
    }
  });
  // The archive knows only the backups that preceded it, so this phone's own overwrite those.
  for (const backup of [...backups, ...localBackups]) {
    await writeLastBackup(sql, { ...backup, revision: 0 });
  }
}

/**
 * Replaces every row of user data with those of a verified archive. The phone keeps its profile
 * and localLanguage when the archive has none. Needs a transaction.
 */
export async function replaceUserData(
  sql: SqlExecutor,
  archive: UnpackedArchive,
  localLanguage: Preferences['language'],
  task: BackupTask,
): Promise<void> {
  const { rowCounts } = archive.manifest;
  const localBackups = await listLastBackups(sql);
  const keptProfile = rowCounts.profiles ? null : await loadProfile(sql);
  await deleteAllUserData(sql);
  await writeArchiveRows(sql, archive, task, () => true);
  if (keptProfile) {
    await writeProfile(sql, keptProfile);
  }
  // Reports print under a posting, so an archive without one gets the profile's.
  const profile = rowCounts.postings ? null : await loadProfile(sql);
  if (profile) {
    await writePosting(sql, postingSchema.parse(profile));
  }
  await archive.readMetadataTable(
    'preferences',
    ([preferences]) =>
      preferences &&
      writePendingOperation(sql, 'preferences', {
        ...preferences,
        language: preferences.language ?? localLanguage,
      }),
  );
  await writeBackupTimes(sql, archive, localBackups);
}
