import type { SqlExecutor } from '../../../database/database';
import { loadCurrentRevision } from '../../../database/tables';
import { MANIFEST_PATH } from '../../../domain/backup/archiveLayout';
import {
  ARCHIVE_APPLICATION,
  ARCHIVE_SCHEMA_VERSION,
  type ArchiveManifest,
  type MetadataRow,
} from '../../../domain/backup/archiveManifest';
import { findLastBackup } from '../../../domain/backup/backupStatus';
import type { BackupTask } from '../../../domain/backup/backupTask';
import type { StoredRow } from '../../../domain/storage/storedRow';
import { toDateTime } from '../../../domain/time/dateTime';
import { listLastBackups } from '../../../repositories/backup/backupRepository';
import { loadProfile } from '../../../repositories/profile/profileRepository';
import { loadPreferences } from '../../../repositories/settings/preferencesRepository';
import { loadLogicalTime } from '../../../repositories/staff/sentRecordRepository';
import { listReferencedFiles } from '../../../repositories/storage/fileRepository';
import {
  listDeletedRows,
  readUserTables,
} from '../../../repositories/storage/userRowRepository';
import { type UserTable } from '../../../repositories/storage/userTables';
import type { AppServices } from '../../appServices';
import { createRowScanner } from '../restore/verifyArchiveRows';
import { openTableWriter } from './tableWriter';

async function loadBackupMeta(
  sql: SqlExecutor,
): Promise<MetadataRow<'backupMeta'>> {
  const lastBackups = await listLastBackups(sql);
  const driveBackup = findLastBackup(lastBackups, 'drive');
  const [generation] = await loadLogicalTime(sql);
  return {
    generation,
    lastBackupAt: driveBackup?.createdAt ?? null,
    lastFileBackupAt: findLastBackup(lastBackups, 'file')?.createdAt ?? null,
    driveFileId: driveBackup?.driveFileId ?? null,
    schemaVersion: ARCHIVE_SCHEMA_VERSION,
  };
}

/** Writes `data/` into directory from one transaction, and then `manifest.json`. */
export async function writeSnapshot(
  { database, adapters }: AppServices,
  directory: string,
  recordCount: number,
  { signal, onProgress }: BackupTask,
) {
  const { files } = adapters;
  const writer = await openTableWriter(files, directory, signal);
  const scanner = createRowScanner('databaseDamaged');
  let writtenCount = 0;

  async function appendRows(table: UserTable, rows: StoredRow[]) {
    scanner.scanRows(table, rows);
    await writer.appendUserRows(table, rows);
    writtenCount += rows.length;
    const fraction = writtenCount / Math.max(recordCount, writtenCount);
    onProgress?.({ phase: 'preparing', fraction });
  }

  const { revision, profile, localFiles } = await database.runTransaction(
    async sql => {
      await readUserTables(sql, appendRows);
      await writer.appendRows('deletedRows', await listDeletedRows(sql));
      await writer.appendRows('backupMeta', [await loadBackupMeta(sql)]);
      return {
        revision: await loadCurrentRevision(sql),
        profile: await loadProfile(sql),
        localFiles: await listReferencedFiles(sql),
      };
    },
  );
  const preferences = await loadPreferences(adapters.preferences);
  await writer.appendRows('preferences', [preferences]);
  const manifest: ArchiveManifest = {
    application: ARCHIVE_APPLICATION,
    schemaVersion: ARCHIVE_SCHEMA_VERSION,
    createdAt: toDateTime(new Date()),
    rowCounts: writer.rowCounts,
    photoCount: scanner.countPhotos(),
    dataHashes: writer.dataHashes,
  };
  await files.writeText(
    `${directory}/${MANIFEST_PATH}`,
    JSON.stringify(manifest, null, 2),
  );
  // A row that can no longer be read keeps its files, which the scanner does not find.
  const filesById = new Map(
    [...localFiles, ...scanner.listFiles()].map(file => [file.id, file]),
  );
  return {
    manifest,
    referencedFiles: [...filesById.values()],
    ownerName: profile?.name,
    revision,
  };
}
