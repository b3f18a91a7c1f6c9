import type { FileSystem } from '../../../adapters/files';
import { DATA_DIRECTORY_PATH } from '../../../domain/backup/archiveLayout';
import {
  assertArchiveValid,
  METADATA_TABLE_NAMES,
  summarizeManifest,
} from '../../../domain/backup/archiveManifest';
import type { BackupTask } from '../../../domain/backup/backupTask';
import { AppError, type ErrorCode } from '../../../domain/errors';
import {
  parseFileWithKind,
  type FileWithKind,
} from '../../../domain/storage/storedFile';
import type { StoredRow } from '../../../domain/storage/storedRow';
import { isRowValid } from '../../../repositories/storage/userRowRepository';
import { type UserTable } from '../../../repositories/storage/userTables';
import type { UnpackedArchive } from './unpackedArchive';

/** Returns the files that row describes validly. */
export function listRowFiles(
  { files }: UserTable,
  { data }: StoredRow,
): FileWithKind[] {
  const rowFiles: FileWithKind[] = [];
  for (const property in files) {
    if (data[property]) {
      for (const value of [data[property]].flat()) {
        const file = parseFileWithKind({
          ...value,
          kind: files[property],
        }).data;
        if (file) {
          rowFiles.push(file);
        }
      }
    }
  }
  return rowFiles;
}

/** Collects the files of an archive's rows as they are written or read. A repeated id throws errorCode. */
export function createRowScanner(errorCode: ErrorCode) {
  const idsByTable = new Map<string, Set<string>>();
  const recordPhotoIds = new Set<string>();
  const filesById = new Map<string, FileWithKind>();

  function scanRows(table: UserTable, rows: readonly StoredRow[]) {
    const { tableName } = table;
    const ids = idsByTable.get(tableName) ?? new Set();
    idsByTable.set(tableName, ids);
    for (const row of rows) {
      if (ids.has(row.id)) {
        throw new AppError(errorCode, `Each id of ${tableName} must be unique`);
      }
      ids.add(row.id);
      for (const file of listRowFiles(table, row)) {
        filesById.set(file.id, file);
        if (tableName === 'records' && file.kind === 'photo') {
          recordPhotoIds.add(file.id);
        }
      }
    }
  }

  return {
    scanRows,
    countPhotos: () => recordPhotoIds.size,
    listFiles: () => [...filesById.values()],
  };
}

/** Returns whether the data files are exactly those that the app wrote. */
async function areTablesUnchanged(
  files: FileSystem,
  { directory, manifest }: UnpackedArchive,
): Promise<boolean> {
  const dataDirectory = `${directory}/${DATA_DIRECTORY_PATH}`;
  for (const name of await files.listDirectory(dataDirectory)) {
    const expectedHash = manifest.dataHashes?.[name];
    if (
      !expectedHash ||
      (await files.hashFile(`${dataDirectory}/${name}`, 'sha256')) !==
        expectedHash
    ) {
      return false;
    }
  }
  return true;
}

/**
 * Checks the rows against the manifest, and returns the files that they reference. A damaged or
 * surplus row is accepted only in unchanged tables, where the phone already had it.
 */
export async function verifyArchiveRows(
  files: FileSystem,
  archive: UnpackedArchive,
  { onProgress }: BackupTask,
): Promise<FileWithKind[]> {
  const { manifest } = archive;
  for (const archiveName of METADATA_TABLE_NAMES) {
    assertArchiveValid(
      archiveName === 'deletedRows' ||
        (manifest.rowCounts[archiveName] ?? 0) <= 1,
      `${archiveName} must have at most 1 row`,
    );
    await archive.readMetadataTable(archiveName, () => undefined);
  }
  const acceptsDamagedRows = await areTablesUnchanged(files, archive);
  const scanner = createRowScanner('archiveDamaged');
  await archive.readUserTables((table, rows, fraction) => {
    const { archiveName, merge } = table;
    scanner.scanRows(table, rows);
    const hasSurplusRow =
      merge === 'singleRow' && (manifest.rowCounts[archiveName] ?? 0) > 1;
    assertArchiveValid(
      acceptsDamagedRows ||
        (!hasSurplusRow && rows.every(row => isRowValid(table, row))),
      `${archiveName} must have no damaged or surplus row`,
    );
    onProgress?.({ phase: 'preparing', fraction });
  });
  assertArchiveValid(
    scanner.countPhotos() === summarizeManifest(manifest, 0).photoCount,
    `photoCount ${scanner.countPhotos()} differs from that of the manifest`,
  );
  return scanner.listFiles();
}
